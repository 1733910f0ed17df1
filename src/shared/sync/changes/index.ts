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

const deletionTypes = {
  posts: 'post.delete',
  tasks: 'task.delete',
  comments: 'comment.delete',
  media: 'media.delete',
} as const;

/** Returns the change that deletes the row of `change`. */
export function createDeletion(change: Change): Change {
  const { projectId, rowId } = change;
  return { type: deletionTypes[getHandler(change).collection], projectId, rowId, body: null };
}
