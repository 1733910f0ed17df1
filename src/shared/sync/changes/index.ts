import { getDefinition } from '../collectionDefinitions';
import type { Collection } from '../collections';
import { calendarChangeHandler, type CalendarEdit } from './calendarChanges';
import { commentChangeHandlers, type CommentChangeBodies } from './commentChanges';
import { confirmationChangeHandlers, type ConfirmationChangeBodies } from './confirmationChanges';
import type { ChangeHandler, ChangeTarget } from './handler';
import { mediaChangeHandlers, type MediaChangeBodies } from './mediaChanges';
import { postChangeHandlers, type PostChangeBodies } from './postChanges';
import { listBatchParts, taskBatchHandler, type TaskBatch } from './taskBatches';
import { taskChangeHandlers, type TaskChangeBodies } from './taskChanges';

export type ChangeBodies = PostChangeBodies &
  TaskChangeBodies &
  ConfirmationChangeBodies &
  CommentChangeBodies &
  MediaChangeBodies & { 'task.batch': TaskBatch; 'calendar.update': CalendarEdit };

/** A write that goes through the outbox. */
export type Change = {
  [Type in keyof ChangeBodies]: ChangeTarget & { type: Type; body: ChangeBodies[Type] };
}[keyof ChangeBodies];

const handlers = {
  ...postChangeHandlers,
  ...taskChangeHandlers,
  ...confirmationChangeHandlers,
  'task.batch': taskBatchHandler,
  'calendar.update': calendarChangeHandler,
  ...commentChangeHandlers,
  ...mediaChangeHandlers,
};

export function getHandler(change: Change): ChangeHandler<Collection, Change['body']> {
  return handlers[change.type];
}

const batchParts = new WeakMap<Change, Change[]>();

/** Lists the changes to single rows that `change` consists of. The result has a stable identity for a batch. */
export function listParts(change: Change): Change[] {
  if (change.type !== 'task.batch') return [change];
  const parts = batchParts.get(change) ?? listBatchParts(change.projectId, change.body);
  batchParts.set(change, parts);
  return parts;
}

/** Lists the rows that `change` creates, modifies or deletes. */
export function listRowIds(change: Change): string[] {
  return listParts(change).map(part => part.rowId);
}

export function listCreatedIds(change: Change): string[] {
  return listParts(change)
    .filter(part => getHandler(part).effect === 'create')
    .map(part => part.rowId);
}

/** Returns the change that deletes the rows which `change` creates. */
export function createDeletion(change: Change): Change {
  if (change.type === 'task.batch')
    return { ...change, body: { deletions: listCreatedIds(change) } };
  const { collection } = getHandler(change);
  const { deletionType } = getDefinition(collection);
  if (!deletionType) throw new Error(`The collection "${collection}" has no deletionType`);
  return { type: deletionType, projectId: change.projectId, rowId: change.rowId, body: null };
}
