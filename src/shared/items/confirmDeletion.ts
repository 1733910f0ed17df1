import { findUnsentCreation } from '../sync/queueEdits';
import type { SyncClient } from '../sync/syncClient';
import { requestConfirmation } from '../ui/dialog';

interface Deletion {
  rowId: string;
  title: string;
  /** What the deletion does to a row of the server. */
  effect: string;
}

/** Asks before a deletion. Recently deleted is on the server, so it never gets an unsent row. */
export function confirmDeletion(
  { outbox }: Pick<SyncClient, 'outbox'>,
  { rowId, title, effect }: Deletion,
): Promise<boolean> {
  const isUnsent = findUnsentCreation(outbox.store.getState().operations, rowId) !== undefined;
  return requestConfirmation({
    title,
    message: isUnsent
      ? "It hasn't been sent, so it is only on this phone and can't be restored."
      : `${effect} You can restore it from Recently deleted for 30 days.`,
    confirmLabel: isUnsent ? 'Delete for good' : 'Delete',
    isDestructive: true,
  });
}
