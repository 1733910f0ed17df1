import {
  getDateRange,
  moveDates,
  type TaskDates,
  type WorkCalendar,
} from '../../../shared/calendar/workingDays';
import { formatCount } from '../../../shared/format/text';
import type { TaskRow } from '../../../shared/sync/collections';
import type { BatchAction } from './batches';
import { compareByStart } from './schedule';

export const MAX_MOVE_DAY_COUNT = 365;

export interface TaskMove {
  task: TaskRow;
  newDates: TaskDates;
}

/** Done and undated tasks stay. */
export function isMovable(task: TaskRow): boolean {
  return task.status !== 'done' && getDateRange(task) !== undefined;
}

/** Lists the movable tasks that begin on or after `firstDate`. */
export function listTasksFrom(tasks: TaskRow[], firstDate: string): TaskRow[] {
  return tasks.filter(task => isMovable(task) && getDateRange(task)!.firstDate >= firstDate);
}

export function findEarliestDate(tasks: TaskDates[]): string | undefined {
  return tasks.flatMap(task => getDateRange(task)?.firstDate ?? []).sort()[0];
}

/** Returns the last date of the unfinished `tasks`. */
export function findFinishDate(tasks: TaskRow[]): string | undefined {
  return tasks
    .filter(isMovable)
    .flatMap(task => getDateRange(task)?.lastDate ?? [])
    .sort()
    .at(-1);
}

/** Returns the moves of the movable `tasks`, in the order of their dates. */
export function planMoves(calendar: WorkCalendar, tasks: TaskRow[], dayCount: number): TaskMove[] {
  return tasks
    .filter(isMovable)
    .sort(compareByStart)
    .map(task => ({ task, newDates: moveDates(calendar, task, dayCount) }));
}

/** Returns the last date of a project's unfinished `tasks` before and after `moves`. */
export function getFinishDates(tasks: TaskRow[], moves: TaskMove[]) {
  const newDatesById = new Map(moves.map(({ task, newDates }) => [task.id, newDates]));
  return {
    oldDate: findFinishDate(tasks),
    newDate: findFinishDate(tasks.map(task => ({ ...task, ...newDatesById.get(task.id) }))),
  };
}

/** Formats "3 days later" or "2 weeks earlier". */
export function formatMoveDistance({ workingDays }: WorkCalendar, dayCount: number): string {
  const distance = Math.abs(dayCount);
  const weekCount = distance / workingDays.length;
  const amount = Number.isInteger(weekCount)
    ? formatCount(weekCount, 'week')
    : formatCount(distance, 'day');
  return `${amount} ${dayCount < 0 ? 'earlier' : 'later'}`;
}

/** The dates are absolute, so that the same move from two phones is one move. */
function createDateUpdate({ id, status }: TaskRow, { startDate, dueDate }: TaskDates) {
  return { id, startDate, dueDate, base: { status } };
}

export function createMoveAction(moves: TaskMove[], distance: string, reason: string): BatchAction {
  return {
    taskCount: moves.length,
    batch: {
      updates: moves.map(({ task, newDates }) => createDateUpdate(task, newDates)),
      reason: reason.trim() || undefined,
    },
    undoBatch: {
      updates: moves.map(({ task }) => createDateUpdate(task, task)),
      reason: 'Move undone',
    },
    message: `Moved ${formatCount(moves.length, 'task')} ${distance}`,
  };
}
