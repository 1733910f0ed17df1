import { z } from 'zod';
import { limits } from '../../../shared/api/generated/rules';
import { formatCount, formatList } from '../../../shared/format/text';
import type { WorkCalendar } from '../../../shared/calendar/workingDays';

/** The index is the ISO weekday minus 1. */
export const weekdayNames = [
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
  'Sunday',
];

export const workCalendarSchema = z.object({
  workingDays: z.array(z.number()).min(1, 'Choose at least one working day.'),
  daysOff: z
    .array(z.string())
    .max(limits.dayOffCount, `A project can have up to ${limits.dayOffCount} days off.`),
});

/** Formats "Mon – Fri" or "Mon, Wed and Fri · 2 days off". `workingDays` must be sorted. */
export function formatWorkCalendar({ workingDays, daysOff }: WorkCalendar): string {
  const names = workingDays.map(weekday => weekdayNames[weekday - 1]!.slice(0, 3));
  const isRange = names.length > 2 && workingDays.at(-1)! - workingDays[0]! === names.length - 1;
  const week = isRange ? `${names[0]} – ${names.at(-1)}` : formatList(names);
  return daysOff.length > 0 ? `${week} · ${formatCount(daysOff.length, 'day')} off` : week;
}
