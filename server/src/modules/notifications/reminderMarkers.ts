import { and, eq } from 'drizzle-orm';
import type { Context } from '../../context.js';
import { reminderMarkers, type ReminderKind } from '../../database/tables/reminders.js';
import type { TaskRow } from '../../database/tables/tasks.js';
import { listAssigneeIds } from '../members/assignees.js';

/** Lists the users who get the task's reminders. */
export function listRecipientIds(context: Context, task: TaskRow): string[] {
  const assigneeIds = listAssigneeIds(context, task);
  return assigneeIds.length > 0 ? assigneeIds : [task.createdBy];
}

/** Lists the kinds that a user has received for the task's current dates. */
export function listSentKinds(
  { database }: Context,
  taskId: string,
  userId: string,
): ReminderKind[] {
  return database
    .select()
    .from(reminderMarkers)
    .where(and(eq(reminderMarkers.taskId, taskId), eq(reminderMarkers.userId, userId)))
    .all()
    .map(marker => marker.kind);
}
