import { isDeepStrictEqual } from 'node:util';
import { z } from 'zod';
import type { TaskDates } from '../../database/tables/tasks.js';

export const taskDatesSchema = z
  .object({
    startDate: z.iso.date().nullable(),
    dueDate: z.iso.date().nullable(),
    dueTime: z.string().nullable(),
  })
  .meta({ id: 'TaskDates' });

export function getTaskDates({ startDate, dueDate, dueTime }: TaskDates): TaskDates {
  return { startDate, dueDate, dueTime };
}

export function hasDates({ startDate, dueDate }: TaskDates): boolean {
  return startDate !== null || dueDate !== null;
}

export function haveSameDates(first: TaskDates, second: TaskDates): boolean {
  return isDeepStrictEqual(getTaskDates(first), getTaskDates(second));
}
