import {
  addCalendarDays,
  countCalendarDays,
  DAYS_PER_WEEK,
  getWeekStart,
  listWeekDates,
} from '../../../shared/calendar/calendarDates';
import { formatMonthDay } from '../../../shared/calendar/dateFormats';
import {
  countWorkingDays,
  getDateRange,
  isWorkingDay,
  type WorkCalendar,
} from '../../../shared/calendar/workingDays';
import { formatCount } from '../../../shared/format/text';
import type { TaskRow } from '../../../shared/sync/collections';
import type { ProjectView } from '../../projects';
import {
  DEFAULT_DUE_TIME,
  formatDueSentence,
  formatDueTime,
  formatStartSentence,
  isOverdue,
} from './dueDates';
import { groupBy } from './groupBy';
import { compareStrings, createRowItems, type ProjectTasks, type TaskRowItem } from './groups';

export type AgendaItem =
  { kind: 'header'; label: string; count: number; isOverdue: boolean } | TaskRowItem;

/** A task in one week. The indexes refer to the week's columns. */
export interface WeekBar {
  task: TaskRow;
  firstIndex: number;
  lastIndex: number;
  isContinued: boolean;
  isContinuing: boolean;
}

const OVERDUE_LABEL = 'Overdue';
const UNDATED_LABEL = 'No dates';

export function compareByStart(first: TaskRow, second: TaskRow): number {
  return (
    compareStrings(
      first.startDate ?? first.dueDate ?? '',
      second.startDate ?? second.dueDate ?? '',
    ) ||
    compareStrings(first.dueDate ?? '', second.dueDate ?? '') ||
    compareStrings(first.dueTime ?? DEFAULT_DUE_TIME, second.dueTime ?? DEFAULT_DUE_TIME) ||
    compareStrings(first.createdAt, second.createdAt)
  );
}

/** A task occupies the working days of its range, and its first and last day in any case. */
export function isScheduledOn(calendar: WorkCalendar, task: TaskRow, date: string): boolean {
  const range = getDateRange(task);
  if (!range || date < range.firstDate || date > range.lastDate) return false;
  return date === range.firstDate || date === range.lastDate || isWorkingDay(calendar, date);
}

/** Formats "3 days · Kitchen", "10:00 AM", or the due date of work that began in an earlier week. */
export function formatAgendaDetail(project: ProjectView, task: TaskRow, today: string): string {
  const { startDate, dueDate, dueTime } = task;
  const dayCount = startDate && dueDate ? countWorkingDays(project, startDate, dueDate) : 0;
  const duration =
    dayCount > 1
      ? formatCount(dayCount, 'day')
      : dueTime && formatDueTime(dueTime, project.timeZone);
  const isFromEarlierWeek = (startDate ?? dueDate ?? today) < getWeekStart(today);
  const time = isFromEarlierWeek
    ? (formatDueSentence(task, today, project.timeZone) ?? formatStartSentence(task, today))
    : duration;
  return [time, project.getLabelName(task.roomId)].filter(Boolean).join(' · ');
}

function formatWeekLabel(weekStart: string, today: string): string {
  const weekCount = countCalendarDays(getWeekStart(today), weekStart) / DAYS_PER_WEEK;
  if (weekCount <= 0) return 'This week';
  return weekCount === 1 ? 'Next week' : `Week of ${formatMonthDay(weekStart, today)}`;
}

/** Returns the unfinished tasks under the week in which they begin. Running work is in this week. */
export function createAgendaItems({ project, today, tasks }: ProjectTasks): AgendaItem[] {
  const unfinished = tasks.filter(task => task.status !== 'done').sort(compareByStart);
  const upcoming = unfinished.filter(task => getDateRange(task) && !isOverdue(task, today));
  const weeks = groupBy(upcoming, task =>
    formatWeekLabel(getWeekStart(getDateRange(task)!.firstDate), today),
  );
  const sections: [string, TaskRow[]][] = [
    [OVERDUE_LABEL, unfinished.filter(task => isOverdue(task, today))],
    ...weeks,
    [UNDATED_LABEL, unfinished.filter(task => !getDateRange(task))],
  ];
  return sections
    .filter(([, sectionTasks]) => sectionTasks.length > 0)
    .flatMap(([label, sectionTasks]): AgendaItem[] => [
      { kind: 'header', label, count: sectionTasks.length, isOverdue: label === OVERDUE_LABEL },
      ...createRowItems(sectionTasks.map(task => ({ task, project, today }))),
    ]);
}

/** Puts each bar in the first lane that is free on its days. `bars` must be sorted by start. */
function packLanes(bars: WeekBar[]): WeekBar[][] {
  const lanes: WeekBar[][] = [];
  for (const bar of bars) {
    const lane = lanes.find(candidate => candidate.at(-1)!.lastIndex < bar.firstIndex);
    if (lane) lane.push(bar);
    else lanes.push([bar]);
  }
  return lanes;
}

/** Lays out one week. A weekend day has a column only when a task begins or ends on it. */
export function createWeekLayout(calendar: WorkCalendar, tasks: TaskRow[], weekStart: string) {
  const weekEnd = addCalendarDays(weekStart, DAYS_PER_WEEK - 1);
  const weekTasks = tasks
    .filter(task => {
      const range = getDateRange(task);
      return range && range.firstDate <= weekEnd && range.lastDate >= weekStart;
    })
    .sort(compareByStart);
  const dates = listWeekDates(weekStart).filter(
    (date, index) =>
      calendar.workingDays.includes(index + 1) ||
      weekTasks.some(task => isScheduledOn(calendar, task, date)),
  );
  const bars = weekTasks.map((task): WeekBar => {
    const { firstDate, lastDate } = getDateRange(task)!;
    return {
      task,
      firstIndex: dates.filter(date => date < firstDate).length,
      lastIndex: dates.filter(date => date <= lastDate).length - 1,
      isContinued: firstDate < weekStart,
      isContinuing: lastDate > weekEnd,
    };
  });
  return { dates, lanes: packLanes(bars) };
}
