import type { Task } from '../../../shared/api/types';
import { countCalendarDays } from '../../../shared/calendar/calendarDates';
import { formatFullDate } from '../../../shared/calendar/dateFormats';
import {
  countWorkingDays,
  type TaskDates,
  type WorkCalendar,
} from '../../../shared/calendar/workingDays';
import { formatCount } from '../../../shared/format/text';

/** Formats "In 3 days" or "Overdue by 2 days", or the date when the sentence says "tomorrow". */
export function formatDueDistance(
  { status, dueDate }: Pick<Task, 'status' | 'dueDate'>,
  today: string,
) {
  if (!dueDate || status === 'done') return undefined;
  const dayCount = countCalendarDays(today, dueDate);
  if (dayCount < 0) return `Overdue by ${formatCount(-dayCount, 'day')}`;
  return dayCount > 1 ? `In ${dayCount} days` : formatFullDate(dueDate, today);
}

/** Formats "3 working days" for a task with both dates. */
export function formatWorkLength(calendar: WorkCalendar, { startDate, dueDate }: TaskDates) {
  const dayCount = startDate && dueDate ? countWorkingDays(calendar, startDate, dueDate) : 0;
  return dayCount > 0 ? formatCount(dayCount, 'working day') : undefined;
}
