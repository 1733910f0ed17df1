import { useIsFocused } from '@react-navigation/native';
import { startOfMinute } from 'date-fns/startOfMinute';
import { useCallback, useEffect, useMemo, useState } from 'react';
import { logRejection } from '../../../shared/logging/logError';
import { useAppNavigation } from '../../../shared/navigation/useAppNavigation';
import { useSync } from '../../../shared/session/hooks';
import { withErrorToast } from '../../../shared/ui';
import { useProjectList, useQuestions } from '../../projects';
import { createInboxRows } from '../domain/inboxRows';
import type { InboxItem } from '../domain/types';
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

  const openNotification = useOpenNotification();
  // The item outlives `isVisible`, so that the sheet keeps its tasks while it closes.
  const [group, setGroup] = useState<{ isVisible: boolean; item: InboxItem }>();
  const openItem = useCallback(
    (item: InboxItem) => {
      if ((item.tasks?.length ?? 0) < 2) return openNotification(item);
      inbox.markRead([item.id]).catch(logRejection('inbox.markRead'));
      setGroup({ isVisible: true, item });
    },
    [inbox, openNotification],
  );

  function refresh() {
    setIsRefreshing(true);
    void sync.resume();
    void inbox.refresh().finally(() => setIsRefreshing(false));
  }

  return {
    ...useQuestions(useProjectList().value),
    rows,
    error,
    hasUnread: (page?.unreadCount ?? 0) > 0,
    hasOlderItems: Boolean(page?.nextCursor),
    isRefreshing,
    refresh,
    loadOlderItems: withErrorToast(() => inbox.loadOlderItems()),
    markAllRead: withErrorToast(() => inbox.markAllRead()),
    openItem,
    groupSheetProps: group && { ...group, onClose: () => setGroup({ ...group, isVisible: false }) },
    openProjects: () => navigation.navigate('Tabs', { screen: 'Projects' }),
  };
}
