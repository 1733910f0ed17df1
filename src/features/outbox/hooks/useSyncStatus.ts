import { useEffect, useMemo, useState } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useSync } from '../../../shared/session/hooks';
import { listUnsentChanges } from '../../../shared/sync/unsentChanges';
import type { SyncStatus } from '../domain/bannerText';

const DELAY_THRESHOLD_MS = 4000;

function useIsDelayed(isWaiting: boolean): boolean {
  const [isDelayed, setIsDelayed] = useState(false);
  useEffect(() => {
    if (!isWaiting) return;
    const timer = setTimeout(() => setIsDelayed(true), DELAY_THRESHOLD_MS);
    return () => {
      clearTimeout(timer);
      setIsDelayed(false);
    };
  }, [isWaiting]);
  return isWaiting && isDelayed;
}

export function useSyncStatus(): SyncStatus {
  const connection = useStore(useSync().transport.connection);
  const counts = useStore(
    useSync().outbox.store,
    useShallow(({ operations }) => {
      const changes = listUnsentChanges(operations);
      const waitingCount = changes.filter(change => change.operation.state === 'waiting').length;
      return { waitingCount, failedCount: changes.length - waitingCount };
    }),
  );
  const isDelayed = useIsDelayed(counts.waitingCount > 0 && !connection.isOffline);
  return useMemo(() => ({ ...connection, isDelayed, ...counts }), [connection, isDelayed, counts]);
}
