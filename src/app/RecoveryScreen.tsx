import type { FallbackProps } from 'react-error-boundary';
import { useStore } from 'zustand';
import { useSignOut } from '../features/account';
import { useSessionManager } from '../shared/session/hooks';
import { Button, EmptyState, Screen, withErrorToast } from '../shared/ui';

/**
 * Replaces the app after a render error. The outbox and the drafts are in storage, so they remain.
 * Signing out erases the cache, which ends an error that cached data causes at every reopening.
 */
export function RecoveryScreen({ resetErrorBoundary }: FallbackProps) {
  const isSignedIn = useStore(useSessionManager().store, ({ status }) => status === 'signedIn');
  const signOut = useSignOut();
  const signOutAndReopen = withErrorToast(async () => {
    if (await signOut()) resetErrorBoundary();
  });
  return (
    <Screen>
      <EmptyState
        illustration="error"
        title="Something went wrong"
        message="Your drafts and unsent changes are safe on this phone."
      >
        <Button label="Reopen Kingpost" onPress={resetErrorBoundary} />
        {isSignedIn && (
          <Button label="Still stuck? Sign out" variant="link" onPress={signOutAndReopen} />
        )}
      </EmptyState>
    </Screen>
  );
}
