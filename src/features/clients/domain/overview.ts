import type { Task, Visibility } from '../../../shared/api/types';
import { addCalendarDays, getWeekStart } from '../../../shared/calendar/calendarDates';
import { getDateRange } from '../../../shared/calendar/workingDays';
import { computeRunningTotal } from '../../../shared/money/runningTotal';
import { canRead, isAssignedTo } from '../../projects';
import { findFinishDate } from '../../tasks';

/** Follows every calendar date. */
const NO_DATE = '9999';

/** Keeps what a client can read. A Pro's phone also holds the team-only rows. */
export function selectClientRows<Row extends { visibility: Visibility }>(rows: Row[]): Row[] {
  return rows.filter(row => canRead('client', row.visibility));
}

/** Whether a task is a step of the job, and not a decision. */
export function isWork({ type }: Task): boolean {
  return type === 'task' || type === 'punch';
}

export function sortByDate(tasks: Task[]): Task[] {
  const getFirstDate = (task: Task) => getDateRange(task)?.firstDate ?? NO_DATE;
  return [...tasks].sort((first, second) =>
    getFirstDate(first).localeCompare(getFirstDate(second)),
  );
}

/** Whether the task's dates overlap the week that begins on `weekStart`. */
export function isInWeek(task: Task, weekStart: string): boolean {
  const range = getDateRange(task);
  return (
    range !== undefined &&
    range.lastDate >= weekStart &&
    range.firstDate <= addCalendarDays(weekStart, 6)
  );
}

/** Lists the open tasks that are assigned to one of `clientIds` or to all clients, earliest first. */
export function listClientTasks(tasks: Task[], clientIds: string[]): Task[] {
  const isForClient = (task: Task) =>
    task.isAssignedToClients ||
    clientIds.some(userId => isAssignedTo({ userId, role: 'client' }, task));
  return sortByDate(tasks.filter(task => task.status !== 'done' && isForClient(task)));
}

export type Overview = ReturnType<typeof computeOverview>;

export function computeOverview(allTasks: Task[], clientIds: string[], today: string) {
  const tasks = selectClientRows(allTasks);
  const steps = tasks.filter(isWork);
  const openSteps = steps.filter(task => task.status !== 'done');
  const weekStart = getWeekStart(today);
  return {
    finishDate: findFinishDate(tasks),
    stepCount: steps.length,
    doneStepCount: steps.length - openSteps.length,
    currentSteps: sortByDate(
      openSteps.filter(task => task.status === 'in_progress' || isInWeek(task, weekStart)),
    ),
    extras: computeRunningTotal(tasks),
    clientTasks: listClientTasks(tasks, clientIds),
  };
}
