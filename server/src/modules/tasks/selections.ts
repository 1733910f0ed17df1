import type { Answer, TaskRow } from '../../database/tables/tasks.js';
import { createConflictError, createValidationError } from '../../http/errors.js';
import { authorize } from '../../policy.js';
import type { Member } from '../members/access.js';
import type { CreateDecisionInput } from './schemas.js';

export function isApproved(task: TaskRow): boolean {
  return task.status === 'done' && task.options.length > 0;
}

/** Authorizes and validates the approval of an option. */
export function resolveSelectionAnswer(
  member: Member,
  task: TaskRow,
  { optionId }: CreateDecisionInput,
): Answer {
  authorize(member, 'approveSelection', task);
  if (!optionId) {
    throw createValidationError(
      'optionId',
      `optionId is missing, but type is "${task.type}"`,
      'Choose an option.',
    );
  }
  const option = task.options.find(candidate => candidate.id === optionId);
  if (!option) {
    throw createConflictError(
      'options_changed',
      `optionId "${optionId}" is not an option of task "${task.id}"`,
      'The options changed. Please choose again.',
    );
  }
  if (isApproved(task)) {
    throw createConflictError(
      'already_approved',
      `Task "${task.id}" is already approved`,
      'This selection was already approved.',
    );
  }
  return {
    ...option,
    optionId,
    answer: 'approved',
    addedDayCount: 0,
    signedName: null,
    note: null,
    isInPerson: false,
  };
}
