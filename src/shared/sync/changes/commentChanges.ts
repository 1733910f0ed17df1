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

export interface CommentChangeBodies {
  'comment.create': Omit<Schemas['CreateComment'], 'id'>;
  'comment.update': Schemas['UpdateComment'];
  'comment.delete': null;
}

export const commentChangeHandlers: {
  [Type in keyof CommentChangeBodies]: ChangeHandler<'comments', CommentChangeBodies[Type]>;
} = {
  'comment.create': {
    collection: 'comments',
    effect: 'create',
    relatedCollections: ['posts', 'tasks', 'media'],
    getTitle: () => 'New comment',
    listTypedTexts: body => [body.text],
    detachFile: removeMediaId,
    getParentId: body => body.parentId,
    send: (body, context) =>
      unwrapReply(
        context.api.POST(
          '/projects/{id}/comments',
          createProjectRequest(context, addPerformedAt(context, body)),
        ),
      ),
    apply: (row, { base: _base, ...fields }, { rowId, projectId, userId, createdAt }) =>
      row ?? {
        id: rowId,
        projectId,
        authorId: userId,
        performedAt: createdAt,
        createdAt,
        editedAt: null,
        mediaIds: [],
        mentionedUserIds: [],
        ...fields,
      },
    getReferencedIds: body => [body.parentId, ...(body.mediaIds ?? [])],
  },
  'comment.update': {
    collection: 'comments',
    effect: 'update',
    relatedCollections: ['media'],
    isMergeable: true,
    getTitle: () => 'Edited comment',
    listTypedTexts: body => [body.text],
    detachFile: removeMediaId,
    send: (body, context) =>
      unwrapReply(
        context.api.PATCH('/comments/{id}', {
          ...createRowRequest(context),
          body: addPerformedAt(context, body),
        }),
      ),
    apply: (row, { base, ...fields }, { createdAt }) =>
      row && {
        ...row,
        ...fields,
        mediaIds: mergeList(row.mediaIds, fields.mediaIds, base?.mediaIds),
        editedAt: createdAt,
      },
    getReferencedIds: body => body.mediaIds ?? [],
  },
  'comment.delete': {
    collection: 'comments',
    effect: 'delete',
    relatedCollections: ['posts', 'tasks', 'media'],
    getTitle: () => 'Deleted comment',
    send: (_body, context) =>
      unwrapReply(context.api.DELETE('/comments/{id}', createRowRequest(context))),
    apply: () => undefined,
  },
};
