import type { Task } from '../../../shared/api/types';
import { countCalendarDays, DAYS_PER_WEEK } from '../../../shared/calendar/calendarDates';
import { formatClockTime } from '../../../shared/calendar/clockTimes';
import { formatFullDate, formatWeekday } from '../../../shared/calendar/dateFormats';
import { formatForeignZone } from '../../projects';

/** The time at which a task without `dueTime` is due. */
export const DEFAULT_DUE_TIME = '17:00';

const relativeDayNames: Record<number, string> = { [-1]: 'Yesterday', 0: 'Today', 1: 'Tomorrow' };

/** Formats "2:30 PM", or "2:30 PM Denver time" on a phone in another zone than the project. */
export function formatDueTime(dueTime: string, timeZone: string): string {
  return [formatClockTime(dueTime), formatForeignZone(timeZone)].filter(Boolean).join(' ');
}

function formatShortDate(date: string, today: string): string {
  const dayCount = countCalendarDays(today, date);
  if (dayCount > 1 && dayCount < 7) return formatWeekday(date);
  return relativeDayNames[dayCount] ?? formatFullDate(date, today);
}

function formatDateInSentence(date: string, today: string): string {
  return (
    relativeDayNames[countCalendarDays(today, date)]?.toLowerCase() ?? formatFullDate(date, today)
  );
}

type Dates = Pick<Task, 'startDate' | 'dueDate' | 'dueTime'>;

/** Formats "Tomorrow", "Today – Thu" or "Fri, Mar 12, 2:30 PM" for a list row. */
export function formatDueLabel(dates: Dates, today: string, timeZone: string): string | undefined {
  const { startDate, dueDate, dueTime } = dates;
  if (!dueDate) return formatStartSentence(dates, today);
  // "Wed – Mon, Mar 22" would read as two days of one week.
  const formatDate =
    countCalendarDays(today, dueDate) < DAYS_PER_WEEK ? formatShortDate : formatFullDate;
  const start = startDate && startDate < dueDate ? `${formatDate(startDate, today)} – ` : '';
  const days = `${start}${formatShortDate(dueDate, today)}`;
  return dueTime ? `${days}, ${formatDueTime(dueTime, timeZone)}` : days;
}

/** Formats "Starts tomorrow", or "From Fri, Mar 12" for a date in the past. */
export function formatStartSentence({ startDate }: Dates, today: string): string | undefined {
  if (!startDate) return undefined;
  return `${startDate < today ? 'From' : 'Starts'} ${formatDateInSentence(startDate, today)}`;
}

/** Formats "Due tomorrow" or "Due Fri, Mar 12 at 2:30 PM". */
export function formatDueSentence(
  { dueDate, dueTime }: Dates,
  today: string,
  timeZone: string,
): string | undefined {
  if (!dueDate) return undefined;
  const day = formatDateInSentence(dueDate, today);
  return dueTime ? `Due ${day} at ${formatDueTime(dueTime, timeZone)}` : `Due ${day}`;
}

export function isOverdue({ status, dueDate }: Pick<Task, 'status' | 'dueDate'>, today: string) {
  return status !== 'done' && dueDate !== null && dueDate < today;
}
