import {
  addCalendarDays,
  DAYS_PER_WEEK,
  getWeekStart,
  listWeekDates,
} from '../../../shared/calendar/calendarDates';
import { isWorkingDay, type WorkCalendar } from '../../../shared/calendar/workingDays';
import type { TaskRow } from '../../../shared/sync/collections';
import { isScheduledOn } from './schedule';

/** Returns the start of this week, or of the next one once no work can remain in this one. */
export function getCurrentWeekStart(
  calendar: WorkCalendar,
  tasks: TaskRow[],
  today: string,
): string {
  const weekStart = getWeekStart(today);
  const hasRemainingWork = listWeekDates(weekStart)
    .filter(date => date >= today)
    .some(
      date =>
        isWorkingDay(calendar, date) ||
        tasks.some(task => task.status !== 'done' && isScheduledOn(calendar, task, date)),
    );
  return hasRemainingWork ? weekStart : addCalendarDays(weekStart, DAYS_PER_WEEK);
}
