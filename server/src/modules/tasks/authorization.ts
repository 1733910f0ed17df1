import type { TaskRow } from '../../database/tables/tasks.js';
import { authorize, authorizeNewItem } from '../../policy.js';
import type { Member } from '../members/access.js';
import type { CreateTaskInput, TaskFields, UpdateTaskInput } from './schemas.js';

/** The fields of a change order that the team edits as on any task, so that a move can include it. */
const SCHEDULING_FIELDS = ['startDate', 'dueDate', 'dueTime', 'tags', 'pin'];

type AssignedTask = Pick<TaskRow, 'createdBy' | 'assigneeId' | 'isAssignedToClients'>;

function authorizeAssignment(member: Member, task: AssignedTask, fields: TaskFields): void {
  const isOthersAssignment = [task, fields].some(
    ({ assigneeId, isAssignedToClients }) =>
      isAssignedToClients || (assigneeId && assigneeId !== member.userId),
  );
  authorize(member, isOthersAssignment ? 'assignTask' : 'assignSelf', { ownerId: task.createdBy });
}

function hasPrices(options: TaskFields['options'] = []): boolean {
  return options.some(option => typeof option.priceCents === 'number');
}

export function authorizeTaskCreation(member: Member, input: CreateTaskInput): void {
  const { status = 'open', visibility = 'everyone' } = input;
  const emptyTask = { createdBy: member.userId, assigneeId: null, isAssignedToClients: false };
  authorizeNewItem(member, visibility);
  authorizeAssignment(member, emptyTask, input);
  if (input.type === 'change_order') authorize(member, 'writeChangeOrder');
  if (hasPrices(input.options)) authorize(member, 'setOptionPrice');
  if (status !== 'open') authorize(member, 'changeTaskStatus', input);
}

export function authorizeTaskUpdate(member: Member, task: TaskRow, input: UpdateTaskInput): void {
  const { base: _base, performedAt: _performedAt, fixCommentId: _fixCommentId, ...changes } = input;
  const { status, assigneeId, isAssignedToClients, visibility, ...fields } = changes;
  const ownership = { ...task, ownerId: task.createdBy };
  const changedFields = Object.keys(changes);
  if (Object.keys(fields).length > 0 || changedFields.length === 0)
    authorize(member, 'editTask', ownership);
  if (task.type === 'change_order' && changedFields.some(name => !SCHEDULING_FIELDS.includes(name)))
    authorize(member, 'writeChangeOrder');
  if (fields.options && hasPrices([...fields.options, ...task.options]))
    authorize(member, 'setOptionPrice');
  if (assigneeId !== undefined || isAssignedToClients !== undefined)
    authorizeAssignment(member, task, changes);
  if (visibility) authorize(member, 'setVisibility', ownership);
  if (status)
    authorize(member, 'changeTaskStatus', {
      ...ownership,
      assigneeId: assigneeId ?? task.assigneeId,
    });
}
