import type { Context } from '../../context.js';
import type { Answer, TaskRow } from '../../database/tables/tasks.js';
import { createConflictError, createValidationError } from '../../http/errors.js';
import { authorize } from '../../policy.js';
import { getUser } from '../auth/users.js';
import type { Member } from '../members/access.js';
import { findChangedOfferField } from './decisions.js';
import type { CreateDecisionInput } from './schemas.js';

function assertAnswerable(task: TaskRow): void {
  const [decision] = task.decisions;
  if (decision) {
    throw createConflictError(
      'already_approved',
      `Change order "${task.id}" is already ${decision.answer}`,
      `This change order was already ${decision.answer} by ${decision.decidedByName}.`,
    );
  }
  if (task.visibility === 'team') {
    throw createConflictError(
      'not_shared',
      `Change order "${task.id}" cannot be answered while visibility is "team"`,
      'Show this change order to the client before you record their answer.',
    );
  }
}

/** Authorizes and validates an answer. A Pro's answer is recorded under the Pro's own name. */
export function resolveChangeOrderAnswer(
  context: Context,
  member: Member,
  task: TaskRow,
  { answer, signedName, note }: CreateDecisionInput,
): Answer {
  authorize(member, 'answerChangeOrder', task);
  const isInPerson = member.role === 'pro';
  if (!answer) {
    throw createValidationError(
      'answer',
      'answer is missing, but type is "change_order"',
      'Approve or decline this change order.',
    );
  }
  if (answer === 'approved' && !isInPerson && !signedName) {
    throw createValidationError(
      'signedName',
      'signedName is empty, but answer is "approved"',
      'Type your name to sign.',
    );
  }
  assertAnswerable(task);
  return {
    optionId: null,
    name: task.title,
    detail: null,
    mediaId: null,
    priceCents: task.priceCents,
    addedDayCount: task.addedDayCount,
    answer,
    signedName: isInPerson ? getUser(context, member.userId).name : signedName || null,
    note: note || null,
    isInPerson,
  };
}

function assertNoChangeOrderFields({ type, priceCents, addedDayCount }: TaskRow): void {
  if (priceCents === null && addedDayCount === 0) return;
  const field = priceCents === null ? 'addedDayCount' : 'priceCents';
  throw createValidationError(
    field,
    `${field} is set, but type is "${type}"`,
    'Only a change order has a price and added days.',
  );
}

/** Throws when `task`, or its transition from `previous`, breaks a rule of change orders. */
export function assertChangeOrderRules(task: TaskRow, previous = task): void {
  if ((task.type === 'change_order') !== (previous.type === 'change_order')) {
    throw createValidationError(
      'type',
      `type cannot change from "${previous.type}" to "${task.type}"`,
      "A change order can't become another kind of task, or the other way round.",
    );
  }
  if (task.type !== 'change_order') return assertNoChangeOrderFields(task);
  if (task.priceCents === null) {
    throw createValidationError(
      'priceCents',
      'priceCents is null, but type is "change_order"',
      'Enter a price, or 0 for no charge.',
    );
  }
  if (task.decisions.length === 0 && task.status === 'done') {
    throw createConflictError(
      'approval_required',
      `Change order "${task.id}" has no decision, so status cannot be set to "done"`,
      'A change order is complete once the client has answered it.',
    );
  }
  const field = task.status === 'done' ? findChangedOfferField(previous, task) : 'status';
  if (task.decisions.length > 0 && field) {
    throw createConflictError(
      'decision_locked',
      `${field} of change order "${task.id}" cannot change after its decision`,
      'This change order was answered and is permanent. Write a new one to correct it.',
    );
  }
}
