import { useIsFocused } from '@react-navigation/native';
import { startOfMinute } from 'date-fns/startOfMinute';
import { useEffect, useMemo, useState } from 'react';
import { useAppNavigation } from '../../../shared/navigation/useAppNavigation';
import { useSync } from '../../../shared/session/hooks';
import { withErrorToast } from '../../../shared/ui';
import { createInboxRows } from '../domain/inboxRows';
import { useInbox, useInboxClient } from './useInbox';
import { useIsAppActive } from './useIsAppActive';
import { useOpenNotification } from './useOpenItem';

export function useInboxScreen() {
  const navigation = useAppNavigation();
  const sync = useSync();
  const inbox = useInboxClient();
  const { page, error } = useInbox();
  const [isRefreshing, setIsRefreshing] = useState(false);
  const isFocused = useIsFocused();
  const isVisible = useIsAppActive() && isFocused;

  useEffect(() => {
    inbox.setScreenVisible(isVisible);
    return () => inbox.setScreenVisible(false);
  }, [inbox, isVisible]);

  const nowMs = startOfMinute(new Date()).getTime();
  const items = page?.items;
  const rows = useMemo(() => items && createInboxRows(items, new Date(nowMs)), [items, nowMs]);

  function refresh() {
    setIsRefreshing(true);
    void sync.resume();
    void inbox.refresh().finally(() => setIsRefreshing(false));
  }

  return {
    rows,
    error,
    hasUnread: (page?.unreadCount ?? 0) > 0,
    hasOlderItems: Boolean(page?.nextCursor),
    isRefreshing,
    refresh,
    loadOlderItems: withErrorToast(() => inbox.loadOlderItems()),
    markAllRead: withErrorToast(() => inbox.markAllRead()),
    openNotification: useOpenNotification(),
    openProjects: () => navigation.navigate('Tabs', { screen: 'Projects' }),
  };
}
