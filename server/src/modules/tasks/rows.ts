import { and, eq, isNotNull, ne, not, or } from 'drizzle-orm';
import { DateTime } from 'luxon';
import { tasks, type TaskRow } from '../../database/tables/tasks.js';
import type { Write } from '../../database/write.js';
import { getAudience, matchReadable, type Role } from '../../policy.js';
import { recordActivities, type ChangeOrigin } from '../activities/recording.js';
import { propagateToChildren } from '../attachments/inheritance.js';
import { updateRow } from '../sync/rows.js';
import { getAssignmentChanges } from './assignment.js';
import { resetReminders } from './reminderResets.js';

const DEFAULT_DUE_TIME = '17:00';

export function computeDueAt(
  { dueDate, dueTime }: Pick<TaskRow, 'dueDate' | 'dueTime'>,
  zone: string,
): string | null {
  return (
    dueDate &&
    DateTime.fromISO(`${dueDate}T${dueTime ?? DEFAULT_DUE_TIME}`, { zone })
      .toUTC()
      .toISO()
  );
}

/** Updates a task with its history, comments and attachments, and has the reminder job examine it. */
export function updateTaskRow(
  write: Write,
  row: TaskRow,
  changes: Partial<TaskRow>,
  origin: ChangeOrigin = {},
): TaskRow {
  const { startDate = row.startDate, dueDate = row.dueDate } = changes;
  const hasDueDateChanged = dueDate !== row.dueDate;
  const task = updateRow(write, 'tasks', row, {
    ...changes,
    ...getAssignmentChanges(write, row, changes),
    reminderSentAt: hasDueDateChanged ? null : undefined,
    reminderCheckAt: dueDate || startDate ? write.now : null,
  });
  resetReminders(write, row, task);
  recordActivities(write, row, task, origin);
  propagateToChildren(write, 'task', row, task);
  return task;
}

/** Recomputes the due instants of a project's tasks in `timeZone`. */
export function rescheduleTasks(write: Write, projectId: string, timeZone: string): void {
  const datedTasks = write.database
    .select()
    .from(tasks)
    .where(
      and(eq(tasks.projectId, projectId), or(isNotNull(tasks.startDate), isNotNull(tasks.dueDate))),
    )
    .all();
  for (const task of datedTasks)
    updateTaskRow(write, task, { dueAt: computeDueAt(task, timeZone) });
}

/** Unassigns the open tasks that a user cannot read with `role`; null means no membership. */
export function unassignUnreadableTasks(
  write: Write,
  projectId: string,
  userId: string,
  role: Role | null,
): void {
  const unreadableTasks = write.database
    .select()
    .from(tasks)
    .where(
      and(
        eq(tasks.projectId, projectId),
        eq(tasks.assigneeId, userId),
        role ? not(matchReadable(getAudience(role), tasks)) : ne(tasks.status, 'done'),
      ),
    )
    .all();
  for (const task of unreadableTasks) updateTaskRow(write, task, { assigneeId: null });
}
