import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import type { Task } from '../../../shared/api/types';
import { formatDay, formatTime } from '../../../shared/format/dates';
import { getPhoneTimeZone, getZoneCity } from '../../projects';

/** The time at which a task without `dueTime` is due. */
export const DEFAULT_DUE_TIME = '17:00';

const relativeDayNames: Record<number, string> = { [-1]: 'Yesterday', 0: 'Today', 1: 'Tomorrow' };

/** Returns local noon of a `YYYY-MM-DD` date, which no clock change moves to another day. */
export function parseCalendarDate(calendarDate: string): Date {
  return parseISO(`${calendarDate}T12:00`);
}

export function serializeCalendarDate(date: Date): string {
  return format(date, 'yyyy-MM-dd');
}

/** Returns an `HH:mm` time on a day without a clock change, where every time exists. */
export function parseClockTime(clockTime: string): Date {
  return parseISO(`2020-01-15T${clockTime}`);
}

export function serializeClockTime(date: Date): string {
  return format(date, 'HH:mm');
}

export function addCalendarDays(calendarDate: string, dayCount: number): string {
  return serializeCalendarDate(addDays(parseCalendarDate(calendarDate), dayCount));
}

function countDaysUntil(dueDate: string, today: string): number {
  return differenceInCalendarDays(parseCalendarDate(dueDate), parseCalendarDate(today));
}

/** Formats "Fri, Mar 12", with the year when it is not that of `today`. */
export function formatFullDate(calendarDate: string, today: string): string {
  const date = parseCalendarDate(calendarDate);
  return `${format(date, 'EEE')}, ${formatDay(date, parseCalendarDate(today))}`;
}

export function formatClockTime(clockTime: string): string {
  return formatTime(parseClockTime(clockTime));
}

function formatShortDate(dueDate: string, today: string): string {
  const dayCount = countDaysUntil(dueDate, today);
  const date = parseCalendarDate(dueDate);
  if (dayCount > 1 && dayCount < 7) return format(date, 'EEE');
  return relativeDayNames[dayCount] ?? formatDay(date, parseCalendarDate(today));
}

type Due = Pick<Task, 'dueDate' | 'dueTime'>;

/** Formats "Tomorrow", "Thu" or "Mar 12, 2:30 PM" for a list row. */
export function formatDueLabel({ dueDate, dueTime }: Due, today: string): string | undefined {
  if (!dueDate) return undefined;
  const day = formatShortDate(dueDate, today);
  return dueTime ? `${day}, ${formatClockTime(dueTime)}` : day;
}

/** Formats "Due tomorrow" or "Due Fri, Mar 12 at 2:30 PM". */
export function formatDueSentence({ dueDate, dueTime }: Due, today: string): string | undefined {
  if (!dueDate) return undefined;
  const relativeName = relativeDayNames[countDaysUntil(dueDate, today)];
  const day = relativeName?.toLowerCase() ?? formatFullDate(dueDate, today);
  return dueTime ? `Due ${day} at ${formatClockTime(dueTime)}` : `Due ${day}`;
}

/** Formats "Los Angeles time", or returns undefined when the phone is in `timeZone`. */
export function formatForeignZone(timeZone: string): string | undefined {
  return timeZone === getPhoneTimeZone() ? undefined : `${getZoneCity(timeZone)} time`;
}

export function isOverdue({ status, dueDate }: Pick<Task, 'status' | 'dueDate'>, today: string) {
  return status !== 'done' && dueDate !== null && dueDate < today;
}
