import { getDateOfDayIndex, getDayIndex, getWeekdayOfDayIndex } from './calendarDates';

/** A project has these fields. */
export interface WorkCalendar {
  /** ISO weekdays, from 1 for Monday to 7 for Sunday. It is never empty. */
  workingDays: number[];
  daysOff: string[];
}

export interface TaskDates {
  startDate: string | null;
  dueDate: string | null;
}

export const DEFAULT_CALENDAR: WorkCalendar = { workingDays: [1, 2, 3, 4, 5], daysOff: [] };

function isWorkingIndex({ workingDays, daysOff }: WorkCalendar, dayIndex: number): boolean {
  return (
    workingDays.includes(getWeekdayOfDayIndex(dayIndex)) &&
    (daysOff.length === 0 || !daysOff.includes(getDateOfDayIndex(dayIndex)))
  );
}

export function isWorkingDay(calendar: WorkCalendar, date: string): boolean {
  return isWorkingIndex(calendar, getDayIndex(date));
}

/** Returns the `dayCount`th working day after `date`, or before it when `dayCount` is negative. */
export function addWorkingDays(calendar: WorkCalendar, date: string, dayCount: number): string {
  let dayIndex = getDayIndex(date);
  let remainingCount = Math.abs(dayCount);
  while (remainingCount > 0) {
    dayIndex += Math.sign(dayCount);
    if (isWorkingIndex(calendar, dayIndex)) remainingCount--;
  }
  return getDateOfDayIndex(dayIndex);
}

/** Returns `date` if it is a working day, and otherwise the next one in `direction`. */
export function roundToWorkingDay(calendar: WorkCalendar, date: string, direction: 1 | -1): string {
  return isWorkingDay(calendar, date) ? date : addWorkingDays(calendar, date, direction);
}

/** Counts the working days from `firstDate` to `lastDate`, both included. */
export function countWorkingDays(
  calendar: WorkCalendar,
  firstDate: string,
  lastDate: string,
): number {
  const lastIndex = getDayIndex(lastDate);
  let dayCount = 0;
  for (let dayIndex = getDayIndex(firstDate); dayIndex <= lastIndex; dayIndex++)
    if (isWorkingIndex(calendar, dayIndex)) dayCount++;
  return dayCount;
}

/** Returns the first and last day of a task, or undefined when it has no date. */
export function getDateRange({ startDate, dueDate }: TaskDates) {
  const firstDate = startDate ?? dueDate;
  return firstDate ? { firstDate, lastDate: dueDate ?? firstDate } : undefined;
}

/** Moves a weekend date to the same weekday, if the moved weekend has it and it is no day off. */
function findMovedWeekendDate(calendar: WorkCalendar, date: string, dayCount: number) {
  const weekday = getWeekdayOfDayIndex(getDayIndex(date));
  if (calendar.workingDays.includes(weekday)) return undefined;
  const previousDate = addWorkingDays(calendar, roundToWorkingDay(calendar, date, -1), dayCount);
  for (let index = getDayIndex(previousDate) + 1; !isWorkingIndex(calendar, index); index++) {
    const candidate = getDateOfDayIndex(index);
    if (getWeekdayOfDayIndex(index) === weekday && !calendar.daysOff.includes(candidate))
      return candidate;
  }
  return undefined;
}

/**
 * Moves a task by `dayCount` working days and preserves its length in working days. A weekend date
 * that moves by whole weeks stays on its weekday; any other date ends on a working day.
 */
export function moveDates(calendar: WorkCalendar, dates: TaskDates, dayCount: number): TaskDates {
  const { startDate, dueDate } = dates;
  const range = getDateRange(dates);
  if (!range || dayCount === 0) return { startDate, dueDate };
  const hasWorkingDay = roundToWorkingDay(calendar, range.firstDate, 1) <= range.lastDate;
  const moveDate = (date: string, inward: 1 | -1) =>
    findMovedWeekendDate(calendar, date, dayCount) ??
    addWorkingDays(
      calendar,
      hasWorkingDay ? roundToWorkingDay(calendar, date, inward) : date,
      dayCount,
    );
  // Without a working day between them, one date can stay on the weekend while the other leaves it.
  const [firstDate, lastDate] = [moveDate(range.firstDate, 1), moveDate(range.lastDate, -1)].sort();
  return { startDate: startDate && firstDate!, dueDate: dueDate && lastDate! };
}
