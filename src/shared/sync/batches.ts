import { v4 as generateUuid } from 'uuid';
import { limits } from '../api/generated/rules';
import type { Change } from './changes';
import type { TaskBatch } from './changes/taskBatches';
import { isUnsent } from './operations';
import type { Outbox } from './outbox';
import { discardOperation } from './queueEdits';

/** In the order in which the server applies them. */
const LIST_NAMES = ['creations', 'restorations', 'updates', 'deletions'] as const;

function splitBatch(batch: TaskBatch): TaskBatch[] {
  const size = limits.batchTaskCount;
  const entryCount = LIST_NAMES.reduce((count, name) => count + (batch[name]?.length ?? 0), 0);
  if (entryCount <= size) return [batch];
  return LIST_NAMES.flatMap(name => {
    const entries = batch[name] ?? [];
    return Array.from({ length: Math.ceil(entries.length / size) }, (_, index) => ({
      [name]: entries.slice(index * size, (index + 1) * size),
      reason: batch.reason,
    }));
  });
}

/** Returns one change, or several when `batch` has more entries than the server accepts at once. */
export function createBatchChanges(projectId: string, batch: TaskBatch): Change[] {
  return splitBatch(batch).map(body => ({
    type: 'task.batch',
    projectId,
    rowId: generateUuid(),
    body,
  }));
}

/** Removes `batches` from the outbox if the server has none of them, and returns whether it did. */
export async function cancelUnsentBatches(outbox: Outbox, batches: Change[]): Promise<boolean> {
  const batchIds = batches.map(({ rowId }) => rowId);
  let isCancelled = false;
  await outbox.mutate(operations => {
    const targets = operations.filter(
      operation => isUnsent(operation) && batchIds.includes(operation.change.rowId),
    );
    isCancelled = targets.length === batches.length;
    return isCancelled
      ? targets.reduce((queue, { id }) => discardOperation(queue, id), operations)
      : operations;
  });
  return isCancelled;
}
