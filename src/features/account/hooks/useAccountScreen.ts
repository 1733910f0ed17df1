import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { AppState } from 'react-native';
import { unwrapReply } from '../../../shared/api/client';
import { logRejection } from '../../../shared/logging/logError';
import { useCurrentUser, useSessionManager, useSync } from '../../../shared/session/hooks';
import { withErrorToast } from '../../../shared/ui';
import { useSignOut } from './useSignOut';

export function useAccountScreen() {
  const sessionManager = useSessionManager();
  const { api } = useSync();
  const signOut = useSignOut();

  // The profile can change on another phone, and the address is confirmed in a browser.
  useFocusEffect(
    useCallback(() => {
      function refreshUser() {
        unwrapReply(api.GET('/me'))
          .then(user => sessionManager.updateUser(user))
          .catch(logRejection('account.refresh'));
      }
      refreshUser();
      const subscription = AppState.addEventListener('change', state => {
        if (state === 'active') refreshUser();
      });
      return () => subscription.remove();
    }, [api, sessionManager]),
  );

  return { user: useCurrentUser(), signOut: withErrorToast(signOut) };
}
