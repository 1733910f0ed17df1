import { DateTime } from 'luxon';
import type { TaskDates } from '../../database/tables/tasks.js';

function formatValue(isoText: string, format: string): string {
  return DateTime.fromISO(isoText, { zone: 'utc', locale: 'en-US' }).toFormat(format);
}

/** Formats "Mon, Feb 8 – Wed, Feb 10", "Starts Mon, Feb 8" or "Due Fri, Jan 15 at 10:00 AM". */
export function formatDates({ startDate, dueDate, dueTime }: TaskDates): string {
  const start = startDate && formatValue(startDate, 'ccc, MMM d');
  const time = dueTime ? ` at ${formatValue(dueTime, 'h:mm a')}` : '';
  const due = dueDate && formatValue(dueDate, 'ccc, MMM d') + time;
  if (!start) return due ? `Due ${due}` : 'No date yet';
  if (!due) return `Starts ${start}`;
  return startDate === dueDate ? due : `${start} – ${due}`;
}

/** Formats "Feb 1 – 3", "Jan 30 – Feb 2" or "Jan 15 at 10:00 AM". */
export function formatShortDates({ startDate, dueDate, dueTime }: TaskDates): string {
  const [first = '', last] = new Set([startDate, dueDate].filter(date => date !== null));
  const isSameMonth = first.slice(0, 7) === last?.slice(0, 7);
  const end = last ? ` – ${formatValue(last, isSameMonth ? 'd' : 'MMM d')}` : '';
  const time = dueTime ? ` at ${formatValue(dueTime, 'h:mm a')}` : '';
  return formatValue(first, 'MMM d') + end + time;
}

/** Formats an instant as "Jan 7" in `zone`. */
export function formatDay(timestamp: string, zone: string): string {
  return DateTime.fromISO(timestamp, { zone, locale: 'en-US' }).toFormat('MMM d');
}
