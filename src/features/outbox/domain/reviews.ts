import type { Change } from '../../../shared/sync/changes';
import type { Item } from '../../../shared/sync/collections';
import type { Operation } from '../../../shared/sync/operations';

/** A refusal because the item is no longer as the author saw it. Sending it again cannot succeed. */
export interface Review {
  message: string;
  /** Absent when the author must answer again on the item's own screen. */
  confirmation?: { label: string; fields: object };
}

/** Returns the body's `base`, with `values` recorded as seen by the author. */
function extendBase({ body }: Change, values: object): object {
  return { base: { ...(body && 'base' in body && body.base), ...values } };
}

/** Whether a Pro's review arrived after the fix that it judges was reopened or replaced. */
export function isFixOutdated({ errorCode }: Operation): boolean {
  return errorCode === 'fix_changed' || errorCode === 'no_fix';
}

/** `item` is the changed row as the server has it now. */
export function getReview(operation: Operation, item: Item | undefined): Review | undefined {
  const { change, errorCode, userMessage = '' } = operation;
  const createReview = (message: string, label: string, values: object) => ({
    message,
    confirmation: { label, fields: extendBase(change, values) },
  });
  if (errorCode === 'audience_widened') {
    const message =
      'You wrote this for the team only. The item is now shown to everyone, so clients would see it.';
    return createReview(message, 'Send to everyone', { visibility: 'everyone' });
  }
  if (errorCode === 'version_changed' && item?.collection === 'media') {
    const { versionNumber } = item.row;
    return createReview(userMessage, 'Make mine current', { versionNumber });
  }
  if (
    errorCode === 'options_changed' &&
    change.type === 'task.update' &&
    item?.collection === 'tasks'
  ) {
    const { options } = item.row;
    const names = options.map(option => option.name).join(', ');
    const message = `Someone changed the options since your edit. They are now: ${names}.`;
    return createReview(message, 'Replace with mine', { options });
  }
  if (errorCode === 'content_unseen' || isFixOutdated(operation)) return { message: userMessage };
  const isOfferChanged = errorCode === 'options_changed' || errorCode === 'selection_changed';
  return isOfferChanged ? { message: userMessage } : undefined;
}

/** Whether the operation can be sent again without a decision of its author. */
export function isRetryable({ state, errorCode = '' }: Operation): boolean {
  const reviewCodes = [
    'audience_widened',
    'content_unseen',
    'fix_changed',
    'no_fix',
    'options_changed',
    'selection_changed',
    'version_changed',
  ];
  return state === 'failed' && !reviewCodes.includes(errorCode);
}
