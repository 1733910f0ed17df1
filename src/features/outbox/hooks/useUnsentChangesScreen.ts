import { useCallback, useMemo, useState } from 'react';
import { useStore } from 'zustand';
import { retryWithConfirmation } from '../../../shared/items/retryWithConfirmation';
import { useSync } from '../../../shared/session/hooks';
import { usePullToRefresh } from '../../../shared/sync/hooks';
import { isRejected, type Operation } from '../../../shared/sync/operations';
import { findBlockedIds } from '../../../shared/sync/sendOrder';
import { listUnsentChanges } from '../../../shared/sync/unsentChanges';
import { showToast, withErrorToast } from '../../../shared/ui';
import { isRetryable } from '../domain/reviews';

export function useUnsentChangesScreen() {
  const sync = useSync();
  const { operations, unreadableCount } = useStore(sync.outbox.store);
  const [isConnecting, setIsConnecting] = useState(false);
  // The sheet stays mounted after it closes, which keeps an unfinished edit.
  const [edit, setEdit] = useState<{ operation: Operation; isVisible: boolean }>();
  const { changes, rejectedCount } = useMemo(() => {
    const unsentChanges = listUnsentChanges(operations);
    const rejected = unsentChanges.filter(({ operation }) => isRejected(operation));
    const waiting = unsentChanges.filter(({ operation }) => !isRejected(operation));
    return { changes: [...rejected, ...waiting], rejectedCount: rejected.length };
  }, [operations]);
  const openEditor = useCallback(
    (operation: Operation) => setEdit({ operation, isVisible: true }),
    [],
  );

  const retryableIds = changes
    .filter(({ operation }) => isRetryable(operation))
    .map(({ operation }) => operation.id);

  async function retryAll() {
    for (const id of retryableIds) await retryWithConfirmation(sync, id);
  }

  async function reconnect() {
    setIsConnecting(true);
    const isReachable = await sync.transport.reachability.probe();
    setIsConnecting(false);
    if (!isReachable) showToast('Still no connection. Kingpost keeps trying.');
  }

  return {
    changes,
    rejectedCount,
    unreadableCount,
    blockedIds: useMemo(() => findBlockedIds(operations), [operations]),
    retryAll: retryableIds.length > 1 ? withErrorToast(retryAll) : undefined,
    ...useStore(sync.transport.connection),
    isConnecting,
    reconnect: () => void reconnect(),
    refreshProps: usePullToRefresh(),
    edit,
    openEditor,
    closeEditor: () => setEdit(current => current && { ...current, isVisible: false }),
  };
}
