import { addCalendarDays, getWeekStart } from '../../../shared/calendar/calendarDates';
import type { TaskRow } from '../../../shared/sync/collections';
import type { ProjectView } from '../../projects';
import { DEFAULT_DUE_TIME } from './dueDates';
import { groupBy } from './groupBy';

const DUE_SOON_DAY_COUNT = 7;

const taskGroups = ['overdue', 'dueSoon', 'later', 'done'] as const;
export type TaskGroup = (typeof taskGroups)[number];

export const groupLabels: Record<TaskGroup, string> = {
  overdue: 'Overdue',
  dueSoon: 'Due soon',
  later: 'Later',
  done: 'Done',
};

/** Tasks of one project, with the current date in its time zone. */
export interface ProjectTasks {
  project: ProjectView;
  today: string;
  tasks: TaskRow[];
}

export interface TaskEntry {
  task: TaskRow;
  project: ProjectView;
  today: string;
}

export type TaskRowItem = { kind: 'task'; isFirst: boolean; isLast: boolean } & TaskEntry;

export type TaskListItem =
  | { kind: 'header'; group: TaskGroup; count: number; isFirst: boolean }
  /** A heading inside Later. `weekStart` is null for the tasks without a due date. */
  | { kind: 'week'; weekStart: string | null; today: string }
  | TaskRowItem;

/** Returns a function that gives the group of a task on the calendar date `today`. */
export function createGroupResolver(today: string) {
  const lastDueSoonDate = addCalendarDays(today, DUE_SOON_DAY_COUNT);
  return function resolveGroup({ status, dueDate }: TaskRow): TaskGroup {
    if (status === 'done') return 'done';
    if (!dueDate || dueDate > lastDueSoonDate) return 'later';
    return dueDate < today ? 'overdue' : 'dueSoon';
  };
}

export function compareStrings(first: string, second: string): number {
  return Number(first > second) - Number(first < second);
}

export function compareByDue({ task: first }: TaskEntry, { task: second }: TaskEntry): number {
  return (
    Number(!first.dueDate) - Number(!second.dueDate) ||
    compareStrings(first.dueDate ?? '', second.dueDate ?? '') ||
    compareStrings(first.dueTime ?? DEFAULT_DUE_TIME, second.dueTime ?? DEFAULT_DUE_TIME) ||
    compareStrings(first.createdAt, second.createdAt)
  );
}

function compareByCompletion(first: TaskEntry, second: TaskEntry): number {
  return compareStrings(second.task.completedAt ?? '', first.task.completedAt ?? '');
}

/** Returns the rows of one card. */
export function createRowItems(entries: TaskEntry[]): TaskRowItem[] {
  return entries.map((entry, index) => ({
    kind: 'task',
    isFirst: index === 0,
    isLast: index === entries.length - 1,
    ...entry,
  }));
}

/** Returns one card for each week, under its heading. `entries` must be sorted by due date. */
function createWeekItems(entries: TaskEntry[]): TaskListItem[] {
  if (!entries[0]?.task.dueDate) return createRowItems(entries);
  const { today } = entries[0];
  const weeks = groupBy(entries, ({ task }) => task.dueDate && getWeekStart(task.dueDate));
  return [...weeks].flatMap(([weekStart, weekEntries]) => [
    { kind: 'week', weekStart, today },
    ...createRowItems(weekEntries),
  ]);
}

/** Returns the headers and rows of a task list. Empty groups are omitted. */
export function createTaskListItems(sources: ProjectTasks[]): TaskListItem[] {
  const groups: Record<TaskGroup, TaskEntry[]> = { overdue: [], dueSoon: [], later: [], done: [] };
  for (const { project, today, tasks } of sources) {
    const resolveGroup = createGroupResolver(today);
    for (const task of tasks) groups[resolveGroup(task)].push({ task, project, today });
  }
  const listedGroups = taskGroups.filter(group => groups[group].length > 0);
  return listedGroups.flatMap((group, groupIndex): TaskListItem[] => {
    const entries = groups[group].sort(group === 'done' ? compareByCompletion : compareByDue);
    const rows = group === 'later' ? createWeekItems(entries) : createRowItems(entries);
    return [{ kind: 'header', group, count: entries.length, isFirst: groupIndex === 0 }, ...rows];
  });
}
