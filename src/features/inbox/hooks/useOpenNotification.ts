import { useCallback } from 'react';
import { getUserMessage } from '../../../shared/api/errors';
import { useAppNavigation } from '../../../shared/navigation/useAppNavigation';
import type { NotificationTarget } from '../../../shared/ports/systemNotifications';
import { showToast } from '../../../shared/ui';
import { getDetailRoute } from '../domain/detailRoute';
import { useInboxClient } from './useInbox';

/** Returns the function that opens a notification's item and marks the notification as read. */
export function useOpenNotification() {
  const navigation = useAppNavigation();
  const inbox = useInboxClient();
  return useCallback(
    (target: NotificationTarget) => {
      inbox.markRead(target.id).catch((error: unknown) => showToast(getUserMessage(error)));
      navigation.navigate(getDetailRoute(target));
    },
    [inbox, navigation],
  );
}
