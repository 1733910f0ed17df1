import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useServices } from '../../../shared/ports/services';
import { useSync } from '../../../shared/session/hooks';
import { useCachedSource } from '../../../shared/sync/hooks';
import { applyReadSet } from '../domain/itemSet';
import { getInboxClient, type InboxClient } from '../sync/inboxClient';

export function useInboxClient(): InboxClient {
  return getInboxClient(useServices(), useSync());
}

/** Returns the cached Inbox with the unsent read marks applied. */
export function useInbox() {
  const inbox = useInboxClient();
  const { value, error } = useCachedSource(inbox.resource);
  const readSet = useStore(inbox.localState.store, state => state.readSet);
  const page = useMemo(() => value && applyReadSet(value, readSet), [value, readSet]);
  return { page, error };
}

export function useInboxUnreadCount(): number {
  return useInbox().page?.unreadCount ?? 0;
}
