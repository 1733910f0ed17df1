import type { Schemas, Task } from '../../../shared/api/types';
import type { StatusBase } from '../../../shared/sync/changes/base';
import { canChangeAudience, type ProjectView } from '../../projects';

type Status = Task['status'];

/** A change order, or a selection with options, completes only by a decision. */
export function isApprovalRequired(task: Task): boolean {
  return task.type === 'change_order' || task.options.length > 0;
}

/** Returns the decision that completed the task, or undefined while it is not approved. */
export function getCurrentDecision(task: Task): Schemas['Decision'] | undefined {
  return task.status === 'done' && isApprovalRequired(task) ? task.decisions.at(-1) : undefined;
}

/** Lists the statuses that one write can set. A done task goes back only to `open`. */
export function listReachableStatuses(currentStatus: Status): Status[] {
  return currentStatus === 'done' ? ['open', 'done'] : ['open', 'in_progress', 'done'];
}

/** Returns the edits to send in order, passing through `open` where that is required. */
export function createStatusEdits(base: StatusBase, status: Status) {
  if (listReachableStatuses(base.status).includes(status)) return [{ status, base }];
  const reopenedBase: StatusBase = { ...base, status: 'open', completedBy: null };
  return [
    { status: reopenedBase.status, base },
    { status, base: reopenedBase },
  ];
}

/** A decision stays visible to the person who made it. */
export function canChangeTaskAudience(project: Pick<ProjectView, 'can'>, task: Task): boolean {
  const isDecisionVisible = task.decisions.length > 0 && task.visibility === 'everyone';
  if (task.type === 'change_order' && !project.can('writeChangeOrder')) return false;
  return !isDecisionVisible && canChangeAudience(project, task, task.createdBy);
}

export type TaskPermissions = ReturnType<typeof getTaskPermissions>;

export function getTaskPermissions(project: Pick<ProjectView, 'can'>, task: Task) {
  const ownership = { ...task, ownerId: task.createdBy };
  const isChangeOrder = task.type === 'change_order';
  const isDone = task.status === 'done';
  const canChangeStatus = !isChangeOrder && project.can('changeTaskStatus', ownership);
  return {
    canEdit: isChangeOrder
      ? !isDone && project.can('writeChangeOrder')
      : project.can('editTask', ownership),
    canDelete: task.decisions.length === 0 && project.can('manageItem', ownership),
    canChangeStatus,
    canReopen:
      isDone && canChangeStatus && (!isApprovalRequired(task) || project.can('reopenSelection')),
    canApprove:
      !isDone &&
      isApprovalRequired(task) &&
      project.can(isChangeOrder ? 'answerChangeOrder' : 'approveSelection', ownership),
  };
}
