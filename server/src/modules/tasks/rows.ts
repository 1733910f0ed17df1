import { and, eq, inArray, isNotNull, ne, not, or, sql } from 'drizzle-orm';
import { DateTime } from 'luxon';
import { tasks, type TaskRow } from '../../database/tables/tasks.js';
import type { Write } from '../../database/write.js';
import { getAudience, matchReadable, type Role } from '../../policy.js';
import { recordActivities, type ChangeOrigin } from '../activities/recording.js';
import { propagateToChildren } from '../attachments/inheritance.js';
import { updateRow, updateRows } from '../sync/rows.js';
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

/** Has the reminder job examine a project's dated tasks. Phones do not read this column. */
export function recheckReminders({ database, now }: Write, projectId: string): void {
  database
    .update(tasks)
    .set({ reminderCheckAt: now })
    .where(
      and(eq(tasks.projectId, projectId), or(isNotNull(tasks.startDate), isNotNull(tasks.dueDate))),
    )
    .run();
}

/** Recomputes the due instants of a project's tasks in `timeZone`, once per date and time. */
export function recomputeDueInstants(write: Write, projectId: string, timeZone: string): void {
  const groups = write.database
    .select({
      dueDate: tasks.dueDate,
      dueTime: tasks.dueTime,
      sequences: sql`json_group_array(${tasks.sequence})`.mapWith(JSON.parse),
    })
    .from(tasks)
    .where(and(eq(tasks.projectId, projectId), isNotNull(tasks.dueDate)))
    .groupBy(tasks.dueDate, tasks.dueTime)
    .all();
  for (const group of groups) {
    const dueAt = computeDueAt(group, timeZone);
    updateRows(write, 'tasks', projectId, inArray(tasks.sequence, group.sequences as number[]), {
      dueAt,
    });
  }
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
