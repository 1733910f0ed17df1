import { DateTime } from 'luxon';
import { DAY_MS } from '../../context.js';
import type { ReminderKind } from '../../database/tables/reminders.js';
import type { TaskRow } from '../../database/tables/tasks.js';
import { getRecipientId } from '../notifications/reminderMarkers.js';

const OVERDUE_HOUR = 9;

export interface Reminder {
  kind: ReminderKind;
  userId: string;
  /** The earliest time to send it. A past time means that the job's next run sends it. */
  sendAt: string;
}

interface ScheduleState {
  timeZone: string;
  isArchived: boolean;
  /** The kinds that the recipient has received for the current due date. */
  sentKinds: ReminderKind[];
  now: string;
}

/** The reminder rule. Returns the task's next reminder, or null when none can follow. */
export function computeNextReminder(
  task: TaskRow,
  { timeZone, isArchived, sentKinds, now }: ScheduleState,
): Reminder | null {
  const { dueDate, dueAt } = task;
  if (!dueDate || !dueAt || task.status === 'done' || !task.isListed || isArchived) return null;
  const userId = getRecipientId(task);
  const followingDay = DateTime.fromISO(dueDate, { zone: timeZone })
    .plus({ days: 1 })
    .startOf('day');
  if (!sentKinds.includes('due_soon') && Date.parse(now) < followingDay.toMillis()) {
    return { kind: 'due_soon', userId, sendAt: new Date(Date.parse(dueAt) - DAY_MS).toISOString() };
  }
  if (sentKinds.includes('overdue')) return null;
  const sendAt = followingDay.set({ hour: OVERDUE_HOUR }).toJSDate().toISOString();
  return { kind: 'overdue', userId, sendAt };
}
