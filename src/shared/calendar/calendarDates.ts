// A calendar date is a `YYYY-MM-DD` string. Arithmetic is in UTC, which has no clock changes.

const DAY_MS = 86_400_000;
export const DAYS_PER_WEEK = 7;

/** Returns the number of days since 1970-01-01. */
export function getDayIndex(date: string): number {
  return Date.parse(date) / DAY_MS;
}

export function getDateOfDayIndex(dayIndex: number): string {
  return new Date(dayIndex * DAY_MS).toISOString().slice(0, 10);
}

/** Returns the ISO weekday, from 1 for Monday to 7 for Sunday. */
export function getWeekdayOfDayIndex(dayIndex: number): number {
  return new Date(dayIndex * DAY_MS).getUTCDay() || DAYS_PER_WEEK;
}

export function addCalendarDays(date: string, dayCount: number): string {
  return getDateOfDayIndex(getDayIndex(date) + dayCount);
}

/** Returns `endDate` minus `startDate` in days. */
export function countCalendarDays(startDate: string, endDate: string): number {
  return getDayIndex(endDate) - getDayIndex(startDate);
}

/** Returns the Monday of the week of `date`. */
export function getWeekStart(date: string): string {
  return addCalendarDays(date, 1 - getWeekdayOfDayIndex(getDayIndex(date)));
}

/** Lists the seven dates from `firstDate` on. */
export function listWeekDates(firstDate: string): string[] {
  return Array.from({ length: DAYS_PER_WEEK }, (_, index) => addCalendarDays(firstDate, index));
}
