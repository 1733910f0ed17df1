import { getHandler } from '../sync/changes';
import { readRows } from '../sync/cascades';
import type { SyncClient } from '../sync/syncClient';
import { requestConfirmation } from '../ui';
import { findOverwrittenText } from './overwrittenText';

const EXCERPT_LENGTH = 200;

/** Queues a refused operation again. It asks first if that would replace newer text. */
export async function retryWithConfirmation(sync: SyncClient, operationId: string): Promise<void> {
  const change = sync.outbox.operations.find(({ id }) => id === operationId)?.change;
  if (!change) return;
  const serverRows = await readRows(
    sync.cache,
    [],
    change.projectId,
    getHandler(change).collection,
  );
  const row = serverRows.find(({ id }) => id === change.rowId);
  const newerText = row && findOverwrittenText(change, row);
  if (newerText && !(await confirmReplacing(newerText))) return;
  await sync.retryOperation(operationId);
}

function confirmReplacing(text: string): Promise<boolean> {
  const characters = [...text];
  const excerpt =
    characters.length > EXCERPT_LENGTH ? `${characters.slice(0, EXCERPT_LENGTH).join('')}…` : text;
  return requestConfirmation({
    title: 'Replace the newer text?',
    message: `Since your edit, it was changed to:\n\n“${excerpt}”`,
    confirmLabel: 'Replace with mine',
    isDestructive: true,
  });
}
