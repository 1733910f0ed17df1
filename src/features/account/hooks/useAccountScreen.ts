import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { unwrapReply } from '../../../shared/api/client';
import { useCurrentUser, useSessionManager, useSync } from '../../../shared/session/hooks';
import { useIsOffline } from '../../../shared/sync/hooks';
import { listUnsentChanges } from '../../../shared/sync/unsentChanges';
import { requestConfirmation, withErrorToast } from '../../../shared/ui';
import { getSignOutWarning } from '../domain/signOutWarning';

export function useAccountScreen() {
  const sessionManager = useSessionManager();
  const { api, outbox } = useSync();
  const isOffline = useIsOffline();

  // The profile can change on another phone. The stored one stays when the request fails.
  useFocusEffect(
    useCallback(() => {
      unwrapReply(api.GET('/me'))
        .then(user => sessionManager.updateUser(user))
        .catch(() => undefined);
    }, [api, sessionManager]),
  );

  const signOut = withErrorToast(async () => {
    const warning = getSignOutWarning(listUnsentChanges(outbox.operations).length, isOffline);
    if (!warning || (await requestConfirmation(warning))) await sessionManager.signOut();
  });

  return { user: useCurrentUser(), signOut };
}
