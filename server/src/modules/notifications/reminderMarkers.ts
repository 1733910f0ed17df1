import { and, eq, sql } from 'drizzle-orm';
import type { Context } from '../../context.js';
import { cacheStatement } from '../../database/database.js';
import { reminderMarkers, type ReminderKind } from '../../database/tables/reminders.js';
import type { TaskRow } from '../../database/tables/tasks.js';
import { listAssigneeIds } from '../members/assignees.js';

/** Lists the users who get the task's reminders. */
export function listRecipientIds(context: Context, task: TaskRow): string[] {
  const assigneeIds = listAssigneeIds(context, task);
  return assigneeIds.length > 0 ? assigneeIds : [task.createdBy];
}

const selectMarkers = cacheStatement(database =>
  database
    .select({ kind: reminderMarkers.kind })
    .from(reminderMarkers)
    .where(
      and(
        eq(reminderMarkers.taskId, sql.placeholder('taskId')),
        eq(reminderMarkers.userId, sql.placeholder('userId')),
      ),
    )
    .prepare(),
);

/** Lists the kinds that a user has received for the task's current dates. */
export function listSentKinds(
  { database }: Context,
  taskId: string,
  userId: string,
): ReminderKind[] {
  return selectMarkers(database)
    .all({ taskId, userId })
    .map(marker => marker.kind);
}
