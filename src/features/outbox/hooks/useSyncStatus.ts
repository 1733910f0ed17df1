import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useSync } from '../../../shared/session/hooks';
import { useIsOffline } from '../../../shared/sync/hooks';
import { listUnsentChanges } from '../../../shared/sync/unsentChanges';
import type { SyncStatus } from '../domain/bannerText';

export function useSyncStatus(): SyncStatus {
  const isOffline = useIsOffline();
  const counts = useStore(
    useSync().outbox.store,
    useShallow(({ operations }) => {
      const changes = listUnsentChanges(operations);
      const waitingCount = changes.filter(change => change.operation.state === 'waiting').length;
      return { waitingCount, failedCount: changes.length - waitingCount };
    }),
  );
  return useMemo(() => ({ isOffline, ...counts }), [isOffline, counts]);
}
