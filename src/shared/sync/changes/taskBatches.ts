import { unwrapReply } from '../../api/client';
import type { Task } from '../../api/types';
import { formatCount } from '../../format/text';
import { addPerformedAt, type ChangeHandler } from './handler';
import type { TaskEdit, TaskFields } from './taskRows';

export type TaskCreation = TaskFields & { id: string; title: string };
export type TaskUpdate = TaskEdit & { id: string };

export interface TaskBatch {
  creations?: TaskCreation[];
  /** The tasks as they were before their deletion, which screens show until the server replies. */
  restorations?: Task[];
  updates?: TaskUpdate[];
  deletions?: string[];
  reason?: string;
}

function getBatchTitle({ creations, restorations, updates = [], deletions }: TaskBatch): string {
  const formatTitle = (verb: string, entries: unknown[]) =>
    `${verb} ${formatCount(entries.length, 'task')}`;
  if (creations?.length) return formatTitle('Added', creations);
  if (restorations?.length) return formatTitle('Restored', restorations);
  if (deletions?.length) return formatTitle('Deleted', deletions);
  if (updates.every(update => update.status === 'done')) return formatTitle('Completed', updates);
  if (updates.every(update => 'assigneeId' in update)) return formatTitle('Assigned', updates);
  return formatTitle(updates.every(update => 'dueDate' in update) ? 'Moved' : 'Edited', updates);
}

/** One request and one transaction for many tasks. The change's `rowId` identifies the batch. */
export const taskBatchHandler: ChangeHandler<'tasks', TaskBatch> = {
  collection: 'tasks',
  effect: 'update',
  relatedCollections: ['comments', 'media', 'activities'],
  getTitle: getBatchTitle,
  listTypedTexts: ({ creations = [], reason }) => [
    creations.map(({ title }) => title).join('\n'),
    reason,
  ],
  send({ restorations, ...body }, context) {
    const { api, projectId, headers, signal } = context;
    return unwrapReply(
      api.POST('/projects/{id}/tasks/batch', {
        params: { path: { id: projectId } },
        headers,
        signal,
        body: addPerformedAt(context, { ...body, restorations: restorations?.map(({ id }) => id) }),
      }),
    );
  },
  // Screens show the changes of `listBatchParts` instead.
  apply: row => row,
};

/** Returns `batch` without the updates and deletions of the tasks `taskIds`. */
export function removeBatchTasks(batch: TaskBatch, taskIds: string[]): TaskBatch {
  return {
    ...batch,
    updates: batch.updates?.filter(({ id }) => !taskIds.includes(id)),
    deletions: batch.deletions?.filter(id => !taskIds.includes(id)),
  };
}

/** Lists the changes to single tasks that `batch` equals, in the server's order. */
export function listBatchParts(projectId: string, batch: TaskBatch) {
  const { creations = [], restorations = [], updates = [], deletions = [] } = batch;
  const addedTasks: typeof creations = [...creations, ...restorations];
  return [
    ...addedTasks.map(({ id, ...body }) => ({
      type: 'task.create' as const,
      projectId,
      rowId: id,
      body,
    })),
    ...updates.map(({ id, ...body }) => ({
      type: 'task.update' as const,
      projectId,
      rowId: id,
      body,
    })),
    ...deletions.map(id => ({ type: 'task.delete' as const, projectId, rowId: id, body: null })),
  ];
}
