import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { formatTime } from '../format/dates';

/** Returns an `HH:mm` time on a day without a clock change, where every time exists. */
export function parseClockTime(clockTime: string): Date {
  return parseISO(`2020-01-15T${clockTime}`);
}

export function serializeClockTime(date: Date): string {
  return format(date, 'HH:mm');
}

export function formatClockTime(clockTime: string): string {
  return formatTime(parseClockTime(clockTime));
}
