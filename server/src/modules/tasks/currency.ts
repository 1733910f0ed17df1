import type { Context } from '../../context.js';
import { createConflictError } from '../../http/errors.js';
import { getProjectRow } from '../members/access.js';

/** Throws 409 when a price was typed in `currency`, and the project has had another one since. */
export function assertCurrencyUnchanged(
  context: Context,
  projectId: string,
  currency?: string,
): void {
  if (!currency) return;
  const currentCurrency = getProjectRow(context, projectId).currency;
  if (currency !== currentCurrency) {
    throw createConflictError(
      'currency_changed',
      `currency is "${currency}", but project "${projectId}" uses "${currentCurrency}"`,
      `This price is in ${currency}, but the project now uses ${currentCurrency}. Write it again.`,
    );
  }
}
