import { useCallback, useMemo, useState } from 'react';
import { useStore } from 'zustand';
import { useSync } from '../../../shared/session/hooks';
import { useIsOffline, usePullToRefresh } from '../../../shared/sync/hooks';
import { isRejected, type Operation } from '../../../shared/sync/operations';
import { listUnsentChanges } from '../../../shared/sync/unsentChanges';
import { showToast } from '../../../shared/ui';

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
    isOffline: useIsOffline(),
    isConnecting,
    reconnect: () => void reconnect(),
    refreshProps: usePullToRefresh(),
    edit,
    openEditor,
    closeEditor: () => setEdit(current => current && { ...current, isVisible: false }),
  };
}
