import type { Context } from '../../context.js';
import type { TaskRow } from '../../database/tables/tasks.js';
import type { Write } from '../../database/write.js';
import { canPerform } from '../../policy.js';
import { findMember } from '../members/access.js';
import { listMembers } from '../members/directory.js';
import { queueContactNotice } from '../notifications/contactNotices.js';
import { getTaskDates, hasDates, haveSameDates } from '../notifications/taskDates.js';

/** Returns what follows from `changes`: a move or a new assignee clears the confirmation. */
export function getAssignmentChanges(
  write: Write,
  row: TaskRow,
  changes: Partial<TaskRow>,
): Partial<TaskRow> {
  const { assigneeId = row.assigneeId } = changes;
  const { startDate = row.startDate, dueDate = row.dueDate, dueTime = row.dueTime } = changes;
  if (assigneeId !== row.assigneeId) {
    return { assignedBy: assigneeId && write.actorId, confirmation: null, movedFrom: null };
  }
  if (!assigneeId || haveSameDates(row, { startDate, dueDate, dueTime })) return {};
  const movedFrom = { ...getTaskDates(row), isTeamOnly: row.visibility === 'team' };
  return { confirmation: null, movedFrom: hasDates(row) ? movedFrom : null };
}

/** Adds a new assignment or a move to the next e-mail of an assignee who is a contact. */
export function queueAssignmentNotices(write: Write, task: TaskRow, previous?: TaskRow): void {
  if (task.assigneeId !== previous?.assigneeId) {
    queueContactNotice(write, task, 'assigned');
  } else if (!haveSameDates(task, previous)) {
    const changedDates = (['startDate', 'dueDate'] as const)
      .filter(field => task[field] !== previous[field])
      .flatMap(field => [task[field], previous[field]]);
    if (task.dueTime !== previous.dueTime) changedDates.push(task.dueDate);
    queueContactNotice(write, task, 'moved', changedDates);
  }
}

/** Returns who assigned the task, or the Pros when that person has left or is a client. */
export function listAssignerIds(context: Context, task: TaskRow): string[] {
  const assigner = findMember(context, task.projectId, task.assignedBy ?? task.createdBy);
  if (assigner && canPerform(assigner, 'assignTask')) return [assigner.userId];
  return listMembers(context, task.projectId)
    .filter(member => member.role === 'pro')
    .map(member => member.userId);
}
