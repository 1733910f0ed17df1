import { isDeepStrictEqual } from 'node:util';
import type { TaskRow } from '../../database/tables/tasks.js';
import { createConflictError, createValidationError } from '../../http/errors.js';
import { assertChangeOrderRules } from './changeOrders.js';
import { findChangedOfferField } from './decisions.js';
import { isApproved } from './selections.js';

export function isDecisionType(type: TaskRow['type']): boolean {
  return type === 'selection' || type === 'change_order';
}

/** Throws 409 when a change would alter what was approved, or hide it from its approver. */
function assertDecisionsHold(task: TaskRow, previous: TaskRow): void {
  if (task.decisions.length > 0 && task.visibility === 'team' && previous.visibility !== 'team') {
    throw createConflictError(
      'has_decisions',
      `Task "${task.id}" has decisions, so visibility must stay "everyone"`,
      "An approval stays visible to the person who gave it, so this can't become team only.",
    );
  }
  const field = isApproved(previous) && isApproved(task) && findChangedOfferField(previous, task);
  if (field) {
    throw createConflictError(
      'decision_locked',
      `${field} of task "${task.id}" cannot change while it is approved`,
      'This was approved. Reopen it to change its title, notes, room or attachments.',
    );
  }
}

/** Throws when the fields of `task`, or its transition from `previous`, break a product rule. */
export function assertValidTask(task: TaskRow, previous?: TaskRow): void {
  if (task.startDate && task.dueDate && task.startDate > task.dueDate) {
    throw createValidationError(
      'startDate',
      `startDate "${task.startDate}" is after dueDate "${task.dueDate}"`,
      'Choose a start date on or before the due date.',
    );
  }
  if (task.dueTime && !task.dueDate) {
    throw createValidationError(
      'dueTime',
      `dueTime is "${task.dueTime}" without a dueDate`,
      'Choose a due date first.',
    );
  }
  if (task.type !== 'selection' && task.options.length > 0) {
    throw createValidationError(
      'options',
      `options is not empty, but type is "${task.type}"`,
      'Only a selection can have options.',
    );
  }
  assertChangeOrderRules(task, previous);
  if (task.isAssignedToClients && (task.assigneeId || !isDecisionType(task.type))) {
    throw createValidationError(
      'isAssignedToClients',
      `isAssignedToClients is true, but type is "${task.type}" and assigneeId is ${task.assigneeId}`,
      'Only a selection or change order can go to all clients, in place of one person.',
    );
  }
  if (!isDecisionType(task.type) && task.decisions.length > 0) {
    throw createConflictError(
      'has_decisions',
      `Task "${task.id}" has decisions, so type must stay "selection"`,
      'A selection with a decision stays a selection.',
    );
  }
  if (previous) assertDecisionsHold(task, previous);
  if (previous?.status === 'done' && task.status === 'in_progress') {
    throw createConflictError(
      'invalid_status_change',
      'status cannot change from "done" to "in_progress"',
      'This task is done. Reopen it first.',
    );
  }
  if (previous?.status === 'done' && task.status === 'done') {
    if (!isDeepStrictEqual(task.options, previous.options)) {
      throw createConflictError(
        'options_locked',
        `options of task "${task.id}" cannot change while status is "done"`,
        'Reopen this selection to change its options.',
      );
    }
  } else if (task.status === 'done' && task.options.length > 0) {
    throw createConflictError(
      'approval_required',
      `Task "${task.id}" has options, so status cannot be set to "done"`,
      'Approve an option to complete this selection.',
    );
  }
}
