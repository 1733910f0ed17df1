import { useCallback, useEffect, useState } from 'react';
import { unwrapReply } from '../../../shared/api/client';
import { logRejection } from '../../../shared/logging/logError';
import { useSync } from '../../../shared/session/hooks';
import { useCachedSource, useIsOffline } from '../../../shared/sync/hooks';
import { withErrorToast } from '../../../shared/ui';
import type { NotificationKind } from '../domain/types';

type PendingChanges = Partial<Record<NotificationKind, boolean>>;

export function useNotificationPreferences() {
  const { api, cache } = useSync();
  const isOffline = useIsOffline();
  const resource = cache.getUserResource('notificationPreferences', () =>
    unwrapReply(api.GET('/me/notification-preferences')),
  );
  const { value, error } = useCachedSource(resource);
  const [pendingChanges, setPendingChanges] = useState<PendingChanges>({});

  // The resource holds the error of a failed pull.
  const reload = useCallback(
    () => void resource.pull().catch(logRejection('notificationPreferences.pull')),
    [resource],
  );
  useEffect(reload, [reload, isOffline]);

  /** Shows the change at once, and reverts it if the request fails. */
  async function savePreference(kind: NotificationKind, isEnabled: boolean) {
    if (pendingChanges[kind] !== undefined) return;
    setPendingChanges(changes => ({ ...changes, [kind]: isEnabled }));
    try {
      await unwrapReply(api.PATCH('/me/notification-preferences', { body: { [kind]: isEnabled } }));
      await resource.pull();
    } finally {
      setPendingChanges(changes => ({ ...changes, [kind]: undefined }));
    }
  }

  return {
    isLoaded: value !== undefined,
    error,
    reload,
    isKindEnabled: (kind: NotificationKind) => pendingChanges[kind] ?? value?.[kind] ?? true,
    setKindEnabled: withErrorToast(savePreference),
  };
}
