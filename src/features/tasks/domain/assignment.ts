import type { Task } from '../../../shared/api/types';
import type { ProjectView } from '../../projects';

export type Assignment = Pick<Task, 'assigneeId' | 'isAssignedToClients'>;

/** Whether a task of `type` asks for a decision, and so can go to all clients. */
export function isDecisionType(type: Task['type']): boolean {
  return type === 'selection' || type === 'change_order';
}

export function getAssigneeName(project: ProjectView, task: Assignment): string | undefined {
  if (task.isAssignedToClients) return 'all clients';
  return task.assigneeId ? project.getPerson(task.assigneeId).name : undefined;
}

/** A client can take a task of their own that no one else has, and give it up again. */
export function canChangeAssignee(
  project: ProjectView,
  task: Assignment & Pick<Task, 'createdBy'>,
): boolean {
  const isFree =
    !task.isAssignedToClients && (task.assigneeId ?? task.createdBy) === task.createdBy;
  return (
    project.can('assignTask') || (isFree && project.can('assignSelf', { ownerId: task.createdBy }))
  );
}
