import { useEffect } from 'react';
import { useServices } from '../../../shared/ports/services';
import { useInboxClient } from '../hooks/useInbox';
import { useIsAppActive } from '../hooks/useIsAppActive';
import { useOpenNotification } from '../hooks/useOpenItem';
import { runBackgroundSync } from '../sync/backgroundSync';

/** Keeps the Inbox current while the app is open, and opens pressed system notifications. */
export function NotificationHandler() {
  const services = useServices();
  const inbox = useInboxClient();
  const isAppActive = useIsAppActive();
  const openNotification = useOpenNotification();

  useEffect(() => inbox.start(), [inbox]);

  useEffect(() => {
    if (!isAppActive) return;
    void inbox.refresh();
    // The user may have allowed background activity since the app was launched.
    void services.backgroundFetch.schedule(() => runBackgroundSync(services));
  }, [inbox, isAppActive, services]);

  useEffect(
    () => services.systemNotifications.subscribeToPresses(openNotification),
    [openNotification, services],
  );

  return null;
}
