import { getDefinition } from '../collectionDefinitions';
import type { Collection } from '../collections';
import { commentChangeHandlers, type CommentChangeBodies } from './commentChanges';
import type { ChangeHandler, ChangeTarget } from './handler';
import { mediaChangeHandlers, type MediaChangeBodies } from './mediaChanges';
import { postChangeHandlers, type PostChangeBodies } from './postChanges';
import { taskChangeHandlers, type TaskChangeBodies } from './taskChanges';

export type ChangeBodies = PostChangeBodies &
  TaskChangeBodies &
  CommentChangeBodies &
  MediaChangeBodies;

/** A write that goes through the outbox. */
export type Change = {
  [Type in keyof ChangeBodies]: ChangeTarget & { type: Type; body: ChangeBodies[Type] };
}[keyof ChangeBodies];

const handlers = {
  ...postChangeHandlers,
  ...taskChangeHandlers,
  ...commentChangeHandlers,
  ...mediaChangeHandlers,
};

export function getHandler(change: Change): ChangeHandler<Collection, Change['body']> {
  return handlers[change.type];
}

/** Returns the change that deletes the row of `change`. */
export function createDeletion(change: Change): Change {
  const { collection } = getHandler(change);
  const { deletionType } = getDefinition(collection);
  if (!deletionType) throw new Error(`The collection "${collection}" has no deletionType`);
  return { type: deletionType, projectId: change.projectId, rowId: change.rowId, body: null };
}
