import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useServices } from '../../../shared/ports/services';
import { withErrorToast } from '../../../shared/ui';
import { useIsAppActive } from './useIsAppActive';

const queryKey = ['notificationPermission'];

/** `permission` is undefined until the system has answered. */
export function useNotificationPermission() {
  const { systemNotifications } = useServices();
  const queryClient = useQueryClient();
  const isAppActive = useIsAppActive();
  const { data: permission, refetch } = useQuery({
    queryKey,
    queryFn: () => systemNotifications.getPermission(),
  });
  // The user may be returning from the system's settings.
  useEffect(() => {
    if (isAppActive) void refetch();
  }, [isAppActive, refetch]);
  return {
    permission,
    requestPermission: withErrorToast(async () =>
      queryClient.setQueryData(queryKey, await systemNotifications.requestPermission()),
    ),
    openSettings: withErrorToast(() => systemNotifications.openSettings()),
  };
}
