import { useState } from 'react';
import { unwrapReply } from '../../../shared/api/client';
import { useSync } from '../../../shared/session/hooks';
import { useUserResource } from '../../../shared/sync/useUserResource';
import { withErrorToast } from '../../../shared/ui';
import type { NotificationKind } from '../domain/types';

type PendingChanges = Partial<Record<NotificationKind, boolean>>;

export function useNotificationPreferences() {
  const { api } = useSync();
  const { value, error, reload, pull } = useUserResource('notificationPreferences', () =>
    unwrapReply(api.GET('/me/notification-preferences')),
  );
  const [pendingChanges, setPendingChanges] = useState<PendingChanges>({});

  /** Shows the change at once, and reverts it if the request fails. */
  async function savePreference(kind: NotificationKind, isEnabled: boolean) {
    if (pendingChanges[kind] !== undefined) return;
    setPendingChanges(changes => ({ ...changes, [kind]: isEnabled }));
    try {
      await unwrapReply(api.PATCH('/me/notification-preferences', { body: { [kind]: isEnabled } }));
      await pull();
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
