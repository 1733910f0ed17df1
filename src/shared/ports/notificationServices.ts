import type { BackgroundFetch } from './backgroundFetch';
import type { SystemNotifications } from './systemNotifications';

export interface NotificationServices {
  systemNotifications: SystemNotifications;
  backgroundFetch: BackgroundFetch;
}
