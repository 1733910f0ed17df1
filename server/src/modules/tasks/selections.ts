import { randomUUID } from 'node:crypto';
import type { Context } from '../../context.js';
import type { SelectionOption, TaskRow } from '../../database/tables/tasks.js';
import { runWrite, type Write } from '../../database/write.js';
import { createConflictError } from '../../http/errors.js';
import type { Caller } from '../../http/route.js';
import { authorize } from '../../policy.js';
import { getUser } from '../auth/users.js';
import { updateMediaRow } from '../media/rows.js';
import { listMembers } from '../members/directory.js';
import { notifyUsers } from '../notifications/notify.js';
import { loadWritableRow } from '../sync/access.js';
import { findRow } from '../sync/rows.js';
import { updateTaskRow } from './rows.js';
import { serializeTask, type Task } from './schemas.js';

export function isApproved(task: TaskRow): boolean {
  return task.status === 'done' && task.options.length > 0;
}

/** Locks the option's photo and returns its id, or null when it is deleted, moved or absent. */
function lockPhoto(
  write: Write,
  { projectId }: TaskRow,
  { mediaId }: SelectionOption,
): string | null {
  const photo = mediaId ? findRow(write, 'media', mediaId) : undefined;
  if (!photo?.isListed || photo.projectId !== projectId) return null;
  return updateMediaRow(write, photo, { isLocked: true }).id;
}

export function approveOption(
  context: Context,
  caller: Caller,
  taskId: string,
  optionId: string,
  decisionId: string = randomUUID(),
): Task {
  return runWrite(context, caller, write => {
    const { row, member } = loadWritableRow(write, caller.userId, 'tasks', taskId);
    authorize(member, 'approveSelection', row);
    const option = row.options.find(candidate => candidate.id === optionId);
    if (!option) {
      throw createConflictError(
        'options_changed',
        `optionId "${optionId}" is not an option of task "${taskId}"`,
        'The options changed. Please choose again.',
      );
    }
    if (isApproved(row)) {
      throw createConflictError(
        'already_approved',
        `Task "${taskId}" is already approved`,
        'This selection was already approved.',
      );
    }
    if (row.decisions.some(({ id }) => id === decisionId)) {
      throw createConflictError(
        'duplicate_id',
        `id "${decisionId}" is already a decision of task "${taskId}"`,
        'This was already saved.',
      );
    }
    const decision = {
      ...option,
      id: decisionId,
      optionId,
      mediaId: lockPhoto(write, row, option),
      decidedBy: caller.userId,
      decidedByName: getUser(write, caller.userId).name,
      decidedAt: write.now,
    };
    const task = updateTaskRow(write, row, {
      decisions: [...row.decisions, decision],
      status: 'done',
      completedAt: write.now,
      completedBy: caller.userId,
    });
    const proIds = listMembers(write, task.projectId)
      .filter(({ role }) => role === 'pro')
      .map(pro => pro.userId);
    notifyUsers(write, [...proIds, task.createdBy], {
      kind: 'decision',
      refType: 'task',
      item: task,
    });
    return serializeTask(task, member.role);
  });
}
