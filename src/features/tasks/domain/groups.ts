import type { TaskRow } from '../../../shared/sync/collections';
import type { ProjectView } from '../../projects';
import { addCalendarDays, DEFAULT_DUE_TIME } from './dueDates';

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

interface TaskEntry {
  task: TaskRow;
  project: ProjectView;
  today: string;
}

export type TaskListItem =
  | { kind: 'header'; group: TaskGroup; count: number; isFirst: boolean }
  | ({ kind: 'task'; isFirst: boolean; isLast: boolean } & TaskEntry);

/** Returns a function that gives the group of a task on the calendar date `today`. */
export function createGroupResolver(today: string) {
  const lastDueSoonDate = addCalendarDays(today, DUE_SOON_DAY_COUNT);
  return function resolveGroup({ status, dueDate }: TaskRow): TaskGroup {
    if (status === 'done') return 'done';
    if (!dueDate || dueDate > lastDueSoonDate) return 'later';
    return dueDate < today ? 'overdue' : 'dueSoon';
  };
}

function compareStrings(first: string, second: string): number {
  return Number(first > second) - Number(first < second);
}

function compareByDue({ task: first }: TaskEntry, { task: second }: TaskEntry): number {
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
    const rows = entries.map((entry, index) => ({
      kind: 'task' as const,
      isFirst: index === 0,
      isLast: index === entries.length - 1,
      ...entry,
    }));
    return [{ kind: 'header', group, count: entries.length, isFirst: groupIndex === 0 }, ...rows];
  });
}
