import { unwrapReply } from '../../api/client';
import type { Schemas } from '../../api/types';
import {
  addPerformedAt,
  createProjectRequest,
  createRowRequest,
  removeMediaId,
  type ChangeHandler,
} from './handler';
import {
  applyDecision,
  applyReview,
  applyTaskEdit,
  createEmptyTask,
  type TaskEdit,
  type TaskFields,
} from './taskRows';

export type { TaskEdit, TaskFields };

export interface TaskChangeBodies {
  'task.create': TaskFields & { title: string; sourcePostId?: string };
  'task.update': TaskEdit;
  /** `id` is the id of the new decision. */
  'task.decide': Schemas['CreateDecision'];
  'task.review': Schemas['CreateReview'];
  'task.delete': null;
}

function getMediaIds({ mediaIds = [], options = [] }: TaskFields): string[] {
  return [...mediaIds, ...options.flatMap(option => option.mediaId ?? [])];
}

function listTypedTexts({ title, notes, options = [] }: TaskFields) {
  const optionLines = options.map(({ name, detail }) => (detail ? `${name}: ${detail}` : name));
  return [title, notes, optionLines.join('\n')];
}

function detachFile<Body extends TaskFields>(body: Body, mediaId: string): Body {
  const options = body.options?.map(option =>
    option.mediaId === mediaId ? { ...option, mediaId: null } : option,
  );
  return { ...removeMediaId(body, mediaId), ...(options && { options }) };
}

const statusTitles = { open: 'Reopened task', in_progress: 'Started task', done: 'Completed task' };

const answerTitles = { approved: 'Approved change order', declined: 'Declined change order' };

function getUpdateTitle(body: TaskFields): string {
  const isStatusChange = Object.keys(body).every(name => name === 'status' || name === 'base');
  return body.status && isStatusChange ? statusTitles[body.status] : 'Edited task';
}

export const taskChangeHandlers: {
  [Type in keyof TaskChangeBodies]: ChangeHandler<'tasks', TaskChangeBodies[Type]>;
} = {
  'task.create': {
    collection: 'tasks',
    effect: 'create',
    relatedCollections: ['media'],
    getTitle: ({ type }) => (type === 'change_order' ? 'New change order' : 'New task'),
    listTypedTexts,
    detachFile,
    send: (body, context) =>
      unwrapReply(
        context.api.POST(
          '/projects/{id}/tasks',
          createProjectRequest(context, addPerformedAt(context, body)),
        ),
      ),
    apply: (row, body, context) => row ?? applyTaskEdit(createEmptyTask(context), body, context),
    getReferencedIds: getMediaIds,
  },
  'task.update': {
    collection: 'tasks',
    effect: 'update',
    relatedCollections: ['media', 'activities'],
    isMergeable: true,
    getTitle: getUpdateTitle,
    listTypedTexts,
    detachFile,
    send: (body, context) =>
      unwrapReply(
        context.api.PATCH('/tasks/{id}', {
          ...createRowRequest(context),
          body: addPerformedAt(context, body),
        }),
      ),
    apply: (row, body, context) => row && applyTaskEdit(row, body, context),
    // A fix waits for its comment, so that a Pro is not asked to check it without the photos.
    getReferencedIds: body => getMediaIds(body).concat(body.fixCommentId ?? []),
  },
  'task.decide': {
    collection: 'tasks',
    effect: 'update',
    relatedCollections: ['media', 'activities'],
    getTitle: ({ answer }) => (answer ? answerTitles[answer] : 'Approved selection'),
    listTypedTexts: ({ note }) => [note],
    send: (body, context) =>
      unwrapReply(
        context.api.POST('/tasks/{id}/decisions', {
          ...createRowRequest(context),
          body: addPerformedAt(context, body),
        }),
      ),
    apply: (row, body, context) => row && applyDecision(row, body, context),
  },
  'task.review': {
    collection: 'tasks',
    effect: 'update',
    relatedCollections: [],
    getTitle: body => (body.result === 'accepted' ? 'Accepted fix' : 'Fix sent back'),
    listTypedTexts: body => [body.note],
    send: (body, context) =>
      unwrapReply(
        context.api.POST('/tasks/{id}/reviews', {
          ...createRowRequest(context),
          body: addPerformedAt(context, body),
        }),
      ),
    apply: (row, body, context) => row && applyReview(row, body, context),
  },
  'task.delete': {
    collection: 'tasks',
    effect: 'delete',
    relatedCollections: ['comments', 'media', 'activities'],
    getTitle: () => 'Deleted task',
    send: (_body, context) =>
      unwrapReply(context.api.DELETE('/tasks/{id}', createRowRequest(context))),
    apply: () => undefined,
  },
};
