import { DateTime } from 'luxon';
import { DAY_MS } from '../../context.js';
import type { ReminderKind } from '../../database/tables/reminders.js';
import type { TaskRow } from '../../database/tables/tasks.js';

/** The local hour of the reminders that depend on a date alone. */
const MORNING_HOUR = 9;

export interface Reminder {
  kind: ReminderKind;
  userId: string;
  /** The earliest time to send it. A past time means that the job's next run sends it. */
  sendAt: string;
}

interface ScheduleState {
  /** The recipient. */
  userId: string;
  timeZone: string;
  isArchived: boolean;
  /** The kinds that the recipient has received for the current dates. */
  sentKinds: ReminderKind[];
  now: string;
}

function getMorningTimestamp(day: DateTime): string {
  return day.set({ hour: MORNING_HOUR }).toJSDate().toISOString();
}

function computeStartReminder(
  { startDate, assigneeId, status }: TaskRow,
  { timeZone, sentKinds, now }: ScheduleState,
): Reminder | null {
  if (!startDate || !assigneeId || status !== 'open' || sentKinds.includes('starts_soon'))
    return null;
  const startDay = DateTime.fromISO(startDate, { zone: timeZone });
  if (Date.parse(now) > startDay.endOf('day').toMillis()) return null;
  const sendAt = getMorningTimestamp(startDay.minus({ days: 1 }));
  return { kind: 'starts_soon', userId: assigneeId, sendAt };
}

function computeDueReminder(
  task: TaskRow,
  { userId, timeZone, sentKinds, now }: ScheduleState,
): Reminder | null {
  const { dueDate, dueAt } = task;
  if (!dueDate || !dueAt) return null;
  const followingDay = DateTime.fromISO(dueDate, { zone: timeZone })
    .plus({ days: 1 })
    .startOf('day');
  if (!sentKinds.includes('due_soon') && Date.parse(now) < followingDay.toMillis()) {
    return { kind: 'due_soon', userId, sendAt: new Date(Date.parse(dueAt) - DAY_MS).toISOString() };
  }
  if (sentKinds.includes('overdue')) return null;
  return { kind: 'overdue', userId, sendAt: getMorningTimestamp(followingDay) };
}

/** The reminder rule. Returns the task's next reminder, or null when none can follow. */
export function computeNextReminder(task: TaskRow, state: ScheduleState): Reminder | null {
  if (task.status === 'done' || !task.isListed || state.isArchived) return null;
  const start = computeStartReminder(task, state);
  const due = computeDueReminder(task, state);
  return start && due && due.sendAt < start.sendAt ? due : (start ?? due);
}
