import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { format } from 'date-fns/format';

/** Formats "Mar 12", with the year when it is not the current one. */
export function formatDay(date: Date, now = new Date()): string {
  return format(date, date.getFullYear() === now.getFullYear() ? 'MMM d' : 'MMM d, yyyy');
}

export function formatTime(date: Date): string {
  return format(date, 'h:mm a');
}

/** Formats "Mar 12 at 3:05 PM" in the phone's time zone. */
export function formatDateTime(timestamp: string): string {
  const date = new Date(timestamp);
  return `${formatDay(date)} at ${formatTime(date)}`;
}

/** Formats "Just now", "25 min ago", "2 h ago", "Yesterday" or a day. */
export function formatRelativeTime(timestamp: string, now = new Date()): string {
  const date = new Date(timestamp);
  const elapsedMinutes = differenceInMinutes(now, date);
  const elapsedDays = differenceInCalendarDays(now, date);
  if (elapsedMinutes < 1) return 'Just now';
  if (elapsedMinutes < 60) return `${elapsedMinutes} min ago`;
  if (elapsedDays === 0) return `${Math.floor(elapsedMinutes / 60)} h ago`;
  return elapsedDays === 1 ? 'Yesterday' : formatDay(date, now);
}

const zoneFormats = new Map<string, Intl.DateTimeFormat>();

function createZoneFormat(timeZone: string): Intl.DateTimeFormat {
  const options = { year: 'numeric', month: '2-digit', day: '2-digit' } as const;
  try {
    return new Intl.DateTimeFormat('en-US', { ...options, timeZone });
  } catch (error) {
    if (!(error instanceof RangeError)) throw error;
    // An older phone lacks recently named zones, such as Europe/Kyiv. Its own zone is the closest.
    return new Intl.DateTimeFormat('en-US', options);
  }
}

/** Returns the calendar date (`YYYY-MM-DD`) of an instant in an IANA time zone. */
export function getDateInZone(instant: Date, timeZone: string): string {
  const zoneFormat = zoneFormats.get(timeZone) ?? createZoneFormat(timeZone);
  zoneFormats.set(timeZone, zoneFormat);
  const [month, day, year] = zoneFormat.format(instant).split('/');
  return `${year}-${month}-${day}`;
}
