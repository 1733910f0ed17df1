import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { formatDay } from '../format/dates';

/** Returns local noon of a `YYYY-MM-DD` date, which no clock change moves to another day. */
export function parseCalendarDate(calendarDate: string): Date {
  return parseISO(`${calendarDate}T12:00`);
}

export function serializeCalendarDate(date: Date): string {
  return format(date, 'yyyy-MM-dd');
}

/** Formats "Fri". */
export function formatWeekday(calendarDate: string): string {
  return format(parseCalendarDate(calendarDate), 'EEE');
}

export function getDayOfMonth(calendarDate: string): number {
  return Number(calendarDate.slice(8));
}

/** Formats "Mar 12", with the year when it is not that of `today`. */
export function formatMonthDay(calendarDate: string, today: string): string {
  return formatDay(parseCalendarDate(calendarDate), parseCalendarDate(today));
}

/** Formats "Fri, Mar 12", with the year when it is not that of `today`. */
export function formatFullDate(calendarDate: string, today: string): string {
  return `${formatWeekday(calendarDate)}, ${formatMonthDay(calendarDate, today)}`;
}

/** Formats "Mar 12", "Mar 12 – 16" or "Mar 30 – Apr 2". */
export function formatDateRange(firstDate: string, lastDate: string, today: string): string {
  const first = formatMonthDay(firstDate, today);
  if (firstDate === lastDate) return first;
  const isShort =
    firstDate.slice(0, 7) === lastDate.slice(0, 7) && lastDate.slice(0, 4) === today.slice(0, 4);
  return `${first} – ${isShort ? getDayOfMonth(lastDate) : formatMonthDay(lastDate, today)}`;
}
