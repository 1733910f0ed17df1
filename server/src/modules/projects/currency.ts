import { and, eq, inArray } from 'drizzle-orm';
import type { Context } from '../../context.js';
import { tasks } from '../../database/tables/tasks.js';
import { createConflictError } from '../../http/errors.js';
import { getProjectRow } from '../members/access.js';

/** Throws 409 when a stored price, also of a deleted task, would be read in another currency. */
export function assertCurrencyChangeable(context: Context, projectId: string, currency: string) {
  if (currency === getProjectRow(context, projectId).currency) return;
  const pricedTask = context.database
    .select()
    .from(tasks)
    .where(and(eq(tasks.projectId, projectId), inArray(tasks.type, ['selection', 'change_order'])))
    .all()
    .find(task =>
      [task, ...task.options, ...task.decisions].some(item => item.priceCents !== null),
    );
  if (pricedTask) {
    throw createConflictError(
      'currency_locked',
      `currency cannot change to "${currency}", because task "${pricedTask.id}" has a price`,
      "This project already has prices, so its currency can't change.",
    );
  }
}
