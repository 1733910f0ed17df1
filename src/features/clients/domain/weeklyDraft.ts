import type { Post, Schemas, Task } from '../../../shared/api/types';
import {
  addCalendarDays,
  DAYS_PER_WEEK,
  getWeekStart,
} from '../../../shared/calendar/calendarDates';
import {
  formatDateRange,
  formatFullDate,
  formatMonthDay,
} from '../../../shared/calendar/dateFormats';
import { getDateRange } from '../../../shared/calendar/workingDays';
import type { MediaRow } from '../../../shared/sync/collections';
import { findFinishDate } from '../../tasks';
import { isInWeek, isWork, listClientTasks, selectClientRows, sortByDate } from './overview';

const WEEK_MS = 7 * 86_400_000;
/** With these, five sections of the longest titles fit in a post. */
const MAX_LINE_COUNT = 6;
const MAX_PHOTO_COUNT = 30;

type Activity = Schemas['Activity'];

export interface WeekRecords {
  tasks: Task[];
  /** Newest first. */
  activities: Activity[];
  clientIds: string[];
  /** The timestamp at which the reported period begins. */
  periodStart: string;
  today: string;
}

/** Returns the time of an update from the week before, so that nothing falls between two, or else a week ago. */
export function getPeriodStart(posts: Pick<Post, 'kind' | 'performedAt'>[], now: Date): string {
  const getTimestamp = (weekCount: number) =>
    new Date(now.getTime() - weekCount * WEEK_MS).toISOString();
  const [earliestAt, latestAt] = [getTimestamp(2), getTimestamp(0.5)];
  const previousUpdate = posts.find(
    ({ kind, performedAt }) =>
      kind === 'weekly_update' && performedAt >= earliestAt && performedAt <= latestAt,
  );
  return previousUpdate?.performedAt ?? getTimestamp(1);
}

/** Lists the photos of the period. An unsent photo is omitted, since its item decides its audience. */
export function listWeekPhotos(files: MediaRow[], periodStart: string): MediaRow[] {
  return selectClientRows(files)
    .filter(file => file.kind === 'photo' && !file.pending && file.createdAt >= periodStart)
    .slice(0, MAX_PHOTO_COUNT);
}

function formatDates(task: Task, today: string): string | undefined {
  const range = getDateRange(task);
  return range && formatDateRange(range.firstDate, range.lastDate, today);
}

function listMoveLines(tasks: Task[], { activities, periodStart, today }: WeekRecords): string[] {
  const earlierTasks = new Map(tasks.map(task => [task.id, task]));
  const reasons = new Map<string, string | null>();
  for (const { taskId, field, oldValue, reason, createdAt } of selectClientRows(activities)) {
    const task = earlierTasks.get(taskId);
    if (!task || createdAt < periodStart || (field !== 'startDate' && field !== 'dueDate'))
      continue;
    // A task that got its first date did not move.
    if (oldValue) earlierTasks.set(taskId, { ...task, [field]: oldValue });
    reasons.set(taskId, reasons.get(taskId) ?? reason);
  }
  const taskLines = sortByDate(tasks).flatMap(task => {
    const [dates, earlierDates] = [task, earlierTasks.get(task.id)!].map(version =>
      formatDates(version, today),
    );
    if (task.status === 'done' || !dates || dates === earlierDates) return [];
    const reason = reasons.get(task.id);
    return `${task.title}: now ${dates}, was ${earlierDates}${reason ? ` (${reason})` : ''}`;
  });
  const [finishDate, earlierFinishDate] = [tasks, [...earlierTasks.values()]].map(findFinishDate);
  if (!finishDate || !earlierFinishDate || finishDate === earlierFinishDate) return taskLines;
  const finishLine = `Expected finish: now ${formatFullDate(finishDate, today)}, was ${formatMonthDay(earlierFinishDate, today)}`;
  return [finishLine, ...taskLines];
}

function formatSection(heading: string, lines: string[]): string {
  const omittedCount = lines.length - MAX_LINE_COUNT;
  const shownLines =
    omittedCount > 1
      ? [...lines.slice(0, MAX_LINE_COUNT), `${omittedCount} more, under Tasks`]
      : lines;
  return [`${heading}:`, ...shownLines.map(line => `• ${line}`)].join('\n');
}

/** Drafts the update from what a client can read. A section without lines is omitted. */
export function createWeeklyText(records: WeekRecords): string {
  const { clientIds, periodStart, today } = records;
  const tasks = selectClientRows(records.tasks);
  const clientTasks = listClientTasks(tasks, clientIds);
  const steps = sortByDate(tasks.filter(isWork));
  const openSteps = steps.filter(task => task.status !== 'done' && !clientTasks.includes(task));
  const nextWeekStart = addCalendarDays(getWeekStart(today), DAYS_PER_WEEK);
  const isStillToCome = (task: Task) =>
    isInWeek(task, getWeekStart(today)) && !isInWeek(task, nextWeekStart);
  const formatStep = (task: Task) => `${task.title}, ${formatDates(task, today)}`;
  const sections = {
    Done: steps
      .filter(task => task.completedAt && task.completedAt >= periodStart)
      .map(task => task.title),
    'Still open this week': openSteps.filter(isStillToCome).map(formatStep),
    'Next week': openSteps.filter(task => isInWeek(task, nextWeekStart)).map(formatStep),
    'Dates that moved': listMoveLines(tasks, records),
    'What we need from you': clientTasks.map(({ title, dueDate }) =>
      dueDate ? `${title}, by ${formatFullDate(dueDate, today)}` : title,
    ),
  };
  return Object.entries(sections)
    .filter(([, lines]) => lines.length > 0)
    .map(([heading, lines]) => formatSection(heading, lines))
    .join('\n\n');
}
