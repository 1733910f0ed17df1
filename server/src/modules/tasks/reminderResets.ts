import { isDeepStrictEqual } from 'node:util';
import { and, eq, inArray } from 'drizzle-orm';
import {
  reminderKinds,
  reminderMarkers,
  type ReminderKind,
} from '../../database/tables/reminders.js';
import type { TaskRow } from '../../database/tables/tasks.js';
import type { Write } from '../../database/write.js';
import { listRecipientIds } from '../notifications/reminderMarkers.js';
import { removeUnreadReminders } from '../notifications/removal.js';

/** Lists the reminders that stated a time which the task no longer has. */
function listOutdatedKinds(previous: TaskRow, task: TaskRow): ReminderKind[] {
  const hasDueDateChanged = task.dueDate !== previous.dueDate;
  const isOutdated: Record<ReminderKind, boolean> = {
    starts_soon: task.startDate !== previous.startDate,
    due_soon: hasDueDateChanged || task.dueTime !== previous.dueTime,
    overdue: hasDueDateChanged,
  };
  return reminderKinds.filter(kind => isOutdated[kind]);
}

/** Withdraws the unread reminders that an edit outdates, and lets those of a moved task go out again. */
export function resetReminders(write: Write, previous: TaskRow, task: TaskRow): void {
  const outdatedKinds = listOutdatedKinds(previous, task);
  if (outdatedKinds.length > 0) {
    write.database
      .delete(reminderMarkers)
      .where(and(eq(reminderMarkers.taskId, task.id), inArray(reminderMarkers.kind, outdatedKinds)))
      .run();
  }
  const isSettled =
    task.status === 'done' ||
    !isDeepStrictEqual(listRecipientIds(write, task), listRecipientIds(write, previous));
  const withdrawnKinds = isSettled ? reminderKinds : outdatedKinds;
  if (withdrawnKinds.length > 0) removeUnreadReminders(write, task.id, withdrawnKinds);
}
