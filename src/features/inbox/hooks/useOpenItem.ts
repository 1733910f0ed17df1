import { useCallback } from 'react';
import { getUserMessage } from '../../../shared/api/errors';
import { logError } from '../../../shared/logging/logError';
import { useAppNavigation } from '../../../shared/navigation/useAppNavigation';
import type { NotificationTarget } from '../../../shared/ports/systemNotifications';
import { showToast } from '../../../shared/ui';
import { getDetailRoute, type ItemReference } from '../domain/detailRoute';
import { useInboxClient } from './useInbox';

function showError(error: unknown): void {
  logError('inbox.markRead', error);
  showToast(getUserMessage(error));
}

/** Returns the function that opens a notification's item and marks the notification as read. */
export function useOpenNotification() {
  const navigation = useAppNavigation();
  const inbox = useInboxClient();
  return useCallback(
    (target: NotificationTarget) => {
      inbox.markRead([target.id]).catch(showError);
      navigation.navigate(getDetailRoute(target));
    },
    [inbox, navigation],
  );
}

/** Like `useOpenNotification`, for an e-mail's link, which names the item and not the notification. */
export function useOpenLinkedItem() {
  const navigation = useAppNavigation();
  const inbox = useInboxClient();
  return useCallback(
    (reference: ItemReference) => {
      inbox.markReadByReference(reference.refId).catch(showError);
      navigation.navigate(getDetailRoute(reference));
    },
    [inbox, navigation],
  );
}
