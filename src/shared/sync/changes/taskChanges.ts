import { unwrapReply } from '../../api/client';
import type { Schemas } from '../../api/types';
import type { TaskRow } from '../collections';
import {
  createProjectRequest,
  createRowRequest,
  removeMediaId,
  type ApplyContext,
  type ChangeHandler,
} from './handler';

/** The phone gives every option its id, so that an approval can be queued behind the task. */
export type TaskFields = Omit<Schemas['UpdateTask'], 'options'> & {
  options?: Schemas['SelectionOption'][];
};

export interface TaskChangeBodies {
  'task.create': TaskFields & { title: string };
  'task.update': TaskFields;
  /** `id` is the id of the new decision. */
  'task.decide': { id?: string; optionId: string };
  'task.delete': null;
}

function applyFields(
  task: TaskRow,
  fields: TaskFields,
  { userId, createdAt }: ApplyContext,
): TaskRow {
  const row = { ...task, ...fields };
  if (row.dueDate === null) row.dueTime = null;
  // Only the server computes the due instant.
  if (row.dueDate !== task.dueDate || row.dueTime !== task.dueTime) row.dueAt = null;
  if (row.dueDate !== task.dueDate) row.reminderSentAt = null;
  if (row.status !== task.status) {
    row.completedAt = row.status === 'done' ? createdAt : null;
    row.completedBy = row.status === 'done' ? userId : null;
  }
  return row;
}

function createEmptyTask({ rowId, projectId, userId, createdAt }: ApplyContext): TaskRow {
  return {
    id: rowId,
    projectId,
    number: 0,
    title: '',
    notes: null,
    type: 'task',
    status: 'open',
    assigneeId: null,
    dueDate: null,
    dueTime: null,
    dueAt: null,
    tags: [],
    roomId: null,
    mediaIds: [],
    options: [],
    decisions: [],
    visibility: 'everyone',
    commentCount: 0,
    createdBy: userId,
    createdAt,
    completedAt: null,
    completedBy: null,
    reminderSentAt: null,
  };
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
    getTitle: () => 'New task',
    listTypedTexts,
    detachFile,
    send: (body, context) =>
      unwrapReply(context.api.POST('/projects/{id}/tasks', createProjectRequest(context, body))),
    apply: (row, body, context) => row ?? applyFields(createEmptyTask(context), body, context),
    getReferencedIds: getMediaIds,
  },
  'task.update': {
    collection: 'tasks',
    effect: 'update',
    relatedCollections: ['media'],
    isMergeable: true,
    getTitle: getUpdateTitle,
    listTypedTexts,
    detachFile,
    send: (body, context) =>
      unwrapReply(context.api.PATCH('/tasks/{id}', { ...createRowRequest(context), body })),
    apply: (row, body, context) => row && applyFields(row, body, context),
    getReferencedIds: getMediaIds,
  },
  'task.decide': {
    collection: 'tasks',
    effect: 'update',
    relatedCollections: ['media'],
    getTitle: () => 'Approved selection',
    send: (body, context) =>
      unwrapReply(
        context.api.POST('/tasks/{id}/decisions', { ...createRowRequest(context), body }),
      ),
    apply(row, { optionId, id = optionId }, context) {
      const option = row?.options.find(candidate => candidate.id === optionId);
      if (!row || !option || row.status === 'done') return row;
      // A pull can deliver the decision while its operation is still in the outbox.
      if (row.decisions.some(decision => decision.id === id)) return row;
      // The server records the approver's name; until then it is empty.
      const decision = {
        ...option,
        id,
        optionId,
        decidedBy: context.userId,
        decidedByName: '',
        decidedAt: context.createdAt,
      };
      return {
        ...applyFields(row, { status: 'done' }, context),
        decisions: [...row.decisions, decision],
      };
    },
  },
  'task.delete': {
    collection: 'tasks',
    effect: 'delete',
    relatedCollections: ['comments', 'media'],
    getTitle: () => 'Deleted task',
    send: (_body, context) =>
      unwrapReply(context.api.DELETE('/tasks/{id}', createRowRequest(context))),
    apply: () => undefined,
  },
};
