import { createContext, useContext } from 'react';
import type { User } from '../api/types';
import { useServices } from '../ports/services';
import type { SyncClient } from '../sync/syncClient';
import { getSessionManager, type SessionManager } from './sessionManager';

export const SessionContext = createContext<{ user: User; sync: SyncClient } | null>(null);

function useSession() {
  const session = useContext(SessionContext);
  if (!session) throw new Error('useSession requires a signed-in SessionContext provider');
  return session;
}

export function useSessionManager(): SessionManager {
  return getSessionManager(useServices());
}

export function useCurrentUser(): User {
  return useSession().user;
}

export function useSync(): SyncClient {
  return useSession().sync;
}
