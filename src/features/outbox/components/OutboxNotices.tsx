import { useEffect } from 'react';
import { useAppNavigation } from '../../../shared/navigation/useAppNavigation';
import { useSync } from '../../../shared/session/hooks';
import { isRejected, type Operation } from '../../../shared/sync/operations';
import { listUnsentChanges } from '../../../shared/sync/unsentChanges';
import { showToast, withErrorToast } from '../../../shared/ui';
import { getRecoverableContent } from '../domain/recovery';
import { useDraftRecovery } from '../hooks/useDraftRecovery';

const DELETED_MESSAGE = 'This item was deleted';

function listRejected(operations: Operation[]): Operation[] {
  if (!operations.some(isRejected)) return [];
  return listUnsentChanges(operations)
    .map(change => change.operation)
    .filter(isRejected);
}

/** Shows a toast when the server refuses a change, or when the change's item was deleted. */
export function OutboxNotices() {
  const navigation = useAppNavigation();
  const sync = useSync();
  const saveAsDraft = useDraftRecovery();

  useEffect(() => {
    function announceRejections(operations: Operation[], knownOperations: Operation[]) {
      const knownIds = new Set(knownOperations.filter(isRejected).map(({ id }) => id));
      // The oldest comes last, so that its toast, which covers its dependents, stays.
      for (const operation of listRejected(operations).reverse()) {
        if (knownIds.has(operation.id) || operation.isDraft) continue;
        if (operation.state === 'failed') {
          const onPress = () => navigation.navigate('UnsentChanges');
          showToast(`Not sent. ${operation.userMessage}`, { label: 'Review', onPress });
        } else if (getRecoverableContent(operations, operation)) {
          const onPress = withErrorToast(() => saveAsDraft(operation.id));
          showToast(DELETED_MESSAGE, { label: 'Save as draft', onPress });
        } else {
          showToast(DELETED_MESSAGE);
          withErrorToast(() => sync.discardOperation(operation.id))();
        }
      }
    }

    // A background task or an earlier run may have met a deleted item while no screen was open.
    const { operations } = sync.outbox;
    announceRejections(
      operations,
      operations.filter(({ state }) => state === 'failed'),
    );
    return sync.outbox.store.subscribe((state, previousState) =>
      announceRejections(state.operations, previousState.operations),
    );
  }, [navigation, saveAsDraft, sync]);

  return null;
}
