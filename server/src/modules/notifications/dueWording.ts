import { DateTime } from 'luxon';
import type { TaskRow } from '../../database/tables/tasks.js';

export interface DueContext {
  /** The current time in the project's time zone. */
  now: DateTime;
  /** Replaces "today" and "tomorrow" with the date. */
  isDated: boolean;
}

function formatDay(day: DateTime, { now, isDated }: DueContext): string {
  if (!isDated && day.hasSame(now, 'day')) return 'today';
  if (!isDated && day.hasSame(now.plus({ days: 1 }), 'day')) return 'tomorrow';
  return `on ${day.toFormat('MMM d')}`;
}

/** Formats "is due tomorrow at 9:00 AM" or "was due on Mar 15", from the task's current values. */
export function formatDuePhrase(task: TaskRow, context: DueContext): string {
  if (!task.dueAt) return 'no longer has a due date';
  const due = DateTime.fromISO(task.dueAt, { zone: context.now.zone, locale: 'en-US' });
  const isPast = task.status === 'done' || due.endOf('day') < context.now;
  const time = task.dueTime ? ` at ${due.toFormat('h:mm a')}` : '';
  return `${isPast ? 'was' : 'is'} due ${formatDay(due, context)}${time}`;
}

/** Formats "starts tomorrow" or "was to start on Mar 15", from the task's current values. */
export function formatStartPhrase(task: TaskRow, context: DueContext): string {
  if (!task.startDate) return 'no longer has a start date';
  const start = DateTime.fromISO(task.startDate, { zone: context.now.zone, locale: 'en-US' });
  const isPast = task.status === 'done' || start.endOf('day') < context.now;
  return `${isPast ? 'was to start' : 'starts'} ${formatDay(start, context)}`;
}
