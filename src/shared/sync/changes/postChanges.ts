import { unwrapReply } from '../../api/client';
import type { Schemas } from '../../api/types';
import { mergeList } from './base';
import {
  addPerformedAt,
  createProjectRequest,
  createRowRequest,
  removeMediaId,
  type ChangeHandler,
} from './handler';

export interface PostChangeBodies {
  'post.create': Omit<Schemas['CreatePost'], 'id'>;
  'post.update': Schemas['UpdatePost'];
  'post.delete': null;
}

export const postChangeHandlers: {
  [Type in keyof PostChangeBodies]: ChangeHandler<'posts', PostChangeBodies[Type]>;
} = {
  'post.create': {
    collection: 'posts',
    effect: 'create',
    relatedCollections: ['media'],
    isOrderedInProject: true,
    getTitle: () => 'New post',
    listTypedTexts: body => [body.text],
    detachFile: removeMediaId,
    send: (body, context) =>
      unwrapReply(
        context.api.POST(
          '/projects/{id}/posts',
          createProjectRequest(context, addPerformedAt(context, body)),
        ),
      ),
    apply: (row, body, { rowId, projectId, userId, createdAt }) =>
      row ?? {
        id: rowId,
        projectId,
        authorId: userId,
        performedAt: createdAt,
        createdAt,
        editedAt: null,
        text: '',
        mediaIds: [],
        mentionedUserIds: [],
        visibility: 'everyone',
        isAudienceLocked: false,
        kind: 'message',
        notifiesClients: false,
        clientViews: [],
        commentCount: 0,
        ...body,
      },
    getReferencedIds: body => body.mediaIds ?? [],
  },
  'post.update': {
    collection: 'posts',
    effect: 'update',
    relatedCollections: ['comments', 'media'],
    isMergeable: true,
    getTitle: () => 'Edited post',
    listTypedTexts: body => [body.text],
    detachFile: removeMediaId,
    send: (body, context) =>
      unwrapReply(
        context.api.PATCH('/posts/{id}', {
          ...createRowRequest(context),
          body: addPerformedAt(context, body),
        }),
      ),
    apply(row, { base, ...fields }, { createdAt }) {
      if (!row) return undefined;
      const hasContent = Object.keys(fields).some(
        field => field !== 'visibility' && field !== 'notifiesClients',
      );
      return {
        ...row,
        ...fields,
        mediaIds: mergeList(row.mediaIds, fields.mediaIds, base?.mediaIds),
        editedAt: hasContent ? createdAt : row.editedAt,
      };
    },
    getReferencedIds: body => body.mediaIds ?? [],
  },
  'post.delete': {
    collection: 'posts',
    effect: 'delete',
    relatedCollections: ['comments', 'media'],
    getTitle: () => 'Deleted post',
    send: (_body, context) =>
      unwrapReply(context.api.DELETE('/posts/{id}', createRowRequest(context))),
    apply: () => undefined,
  },
};
