import { useSessionManager } from '../../../shared/session/hooks';
import { listUnsentChanges } from '../../../shared/sync/unsentChanges';
import { requestConfirmation } from '../../../shared/ui';
import { getSignOutWarning } from '../domain/signOutWarning';

/**
 * Returns a function that signs out, after a confirmation when the phone is offline or has unsent
 * changes. It resolves false when the user cancels.
 */
export function useSignOut(): () => Promise<boolean> {
  const sessionManager = useSessionManager();
  return async () => {
    const session = sessionManager.store.getState();
    if (session.status !== 'signedIn') return true;
    const { outbox, transport } = session.sync;
    const warning = getSignOutWarning(
      listUnsentChanges(outbox.operations).length,
      transport.connection.getState().isOffline,
    );
    if (warning && !(await requestConfirmation(warning))) return false;
    await sessionManager.signOut();
    return true;
  };
}
