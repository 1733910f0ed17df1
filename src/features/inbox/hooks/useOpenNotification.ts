import { useCallback } from 'react';
import { useAppNavigation } from '../../../shared/navigation/useAppNavigation';
import type { NotificationTarget } from '../../../shared/ports/systemNotifications';
import { withErrorToast } from '../../../shared/ui';
import { useInboxClient } from './useInbox';

/** Returns the function that opens a notification's item and marks the notification as read. */
export function useOpenNotification() {
  const navigation = useAppNavigation();
  const inbox = useInboxClient();
  return useCallback(
    ({ id, projectId, refType, refId }: NotificationTarget) => {
      withErrorToast(() => inbox.markRead(id))();
      if (refType === 'post') navigation.navigate('PostDetail', { projectId, postId: refId });
      else if (refType === 'task') navigation.navigate('TaskDetail', { projectId, taskId: refId });
      else navigation.navigate('DocumentViewer', { projectId, mediaId: refId });
    },
    [inbox, navigation],
  );
}
