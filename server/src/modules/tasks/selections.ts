import type { Context } from '../../context.js';
import type { TaskRow } from '../../database/tables/tasks.js';
import { runWrite } from '../../database/write.js';
import { createConflictError } from '../../http/errors.js';
import type { Caller } from '../../http/route.js';
import { authorize } from '../../policy.js';
import { loadWritableRow } from '../sync/access.js';
import { recordDecision } from './decisions.js';
import { serializeTask, type CreateDecisionInput, type Task } from './schemas.js';

export function isApproved(task: TaskRow): boolean {
  return task.status === 'done' && task.options.length > 0;
}

export function approveOption(
  context: Context,
  caller: Caller,
  taskId: string,
  { optionId, ...input }: CreateDecisionInput,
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
    const task = recordDecision(write, member, row, { ...option, optionId }, input);
    return serializeTask(task, member.role);
  });
}
