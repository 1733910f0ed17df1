import type { Context } from '../../context.js';
import type { TaskRow } from '../../database/tables/tasks.js';
import { runWrite, type Write } from '../../database/write.js';
import { createConflictError, createNotFoundError } from '../../http/errors.js';
import type { Caller } from '../../http/route.js';
import { authorize } from '../../policy.js';
import { serializeMedia, type Media } from '../media/schemas.js';
import { assertNotArchived, type Member } from '../members/access.js';
import { serializePost, type Post } from '../posts/schemas.js';
import { updatePostRow } from '../posts/service.js';
import { loadRowIncludingDeleted } from '../sync/access.js';
import { updateTaskRow } from '../tasks/rows.js';
import { serializeTask, type Task } from '../tasks/schemas.js';
import { isDeletedWithItem, restoreFileRow } from './files.js';
import { getRetentionCutoff } from './retention.js';

function authorizeRestore(
  write: Write,
  member: Member,
  { id, deletedAt }: { id: string; deletedAt: string | null },
  ownerId: string,
): void {
  if (deletedAt && deletedAt <= getRetentionCutoff(write)) {
    throw createNotFoundError('restorable item', id);
  }
  authorize(member, 'manageItem', { ownerId });
  assertNotArchived(member);
}

export function restorePost(context: Context, caller: Caller, postId: string): Post {
  return runWrite(context, caller, write => {
    const { row, member } = loadRowIncludingDeleted(write, caller.userId, 'posts', postId);
    authorizeRestore(write, member, row, row.authorId);
    const post = updatePostRow(write, row, { isListed: true, deletedAt: null });
    return serializePost(post, member.role);
  });
}

/** Authorizes and restores `row` inside `write`. */
export function applyTaskRestoration(write: Write, member: Member, row: TaskRow): TaskRow {
  authorizeRestore(write, member, row, row.createdBy);
  return updateTaskRow(write, row, { isListed: true, deletedAt: null });
}

export function restoreTask(context: Context, caller: Caller, taskId: string): Task {
  return runWrite(context, caller, write => {
    const { row, member } = loadRowIncludingDeleted(write, caller.userId, 'tasks', taskId);
    return serializeTask(applyTaskRestoration(write, member, row), member.role);
  });
}

export function restoreMedia(context: Context, caller: Caller, mediaId: string): Media {
  return runWrite(context, caller, write => {
    const { row, member } = loadRowIncludingDeleted(write, caller.userId, 'media', mediaId);
    authorizeRestore(write, member, row, row.uploaderId);
    if (isDeletedWithItem(write, row)) {
      throw createConflictError(
        'parent_deleted',
        `File "${mediaId}" is attached to the deleted ${row.parentType} "${row.parentId}"`,
        `The ${row.parentType} that this file is attached to was deleted.`,
      );
    }
    return serializeMedia(restoreFileRow(write, row), member.role);
  });
}
