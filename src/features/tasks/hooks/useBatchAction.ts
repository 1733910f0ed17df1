import { useSync } from '../../../shared/session/hooks';
import { cancelUnsentBatches, createBatchChanges } from '../../../shared/sync/batches';
import { showToast, withErrorToast } from '../../../shared/ui';
import type { BatchAction } from '../domain/batches';

/** Returns the function that queues an action and shows its toast with Undo. */
export function useBatchAction(projectId: string) {
  const sync = useSync();
  return async function runAction({ taskCount, batch, undoBatch, message }: BatchAction) {
    if (taskCount === 0) return showToast(message);
    const changes = createBatchChanges(projectId, batch);
    await sync.enqueue(...changes);
    showToast(message, {
      label: 'Undo',
      onPress: withErrorToast(async () => {
        // A cancelled action notifies no one and leaves no history.
        const isCancelled = await cancelUnsentBatches(sync.outbox, changes);
        if (!isCancelled) await sync.enqueue(...createBatchChanges(projectId, undoBatch));
      }),
    });
  };
}
