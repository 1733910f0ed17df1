import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatDay, formatTime } from '../../../shared/format/dates';
import type { Reminder } from './types';

const relativeDays: Record<number, string> = { [-1]: 'yesterday', 0: 'today', 1: 'tomorrow' };

/** Formats "tomorrow at 5:00 PM" or "on Mar 12 at 9:00 AM" in the phone's time zone. */
function formatDayAndTime(date: Date, now: Date): string {
  const day = relativeDays[differenceInCalendarDays(date, now)] ?? `on ${formatDay(date, now)}`;
  return `${day} at ${formatTime(date)}`;
}

/** Formats the recipient and the send time of `reminder`. */
export function formatNextReminder(reminder: Reminder, recipientName: string, now: Date): string {
  const sendAt = new Date(reminder.sendAt);
  const subject = reminder.kind === 'overdue' ? 'Overdue reminder' : 'Reminder';
  const time = sendAt > now ? formatDayAndTime(sendAt, now) : 'within a minute';
  return `${subject} goes to ${recipientName} ${time}`;
}

export function formatLastReminder(sentAt: string, now: Date): string {
  return `Last reminder sent ${formatDayAndTime(new Date(sentAt), now)}`;
}
