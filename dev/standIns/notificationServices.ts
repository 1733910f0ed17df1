import type { NotificationServices } from '../../src/shared/ports/notificationServices';
import { browserBackgroundFetch } from './backgroundFetch';
import { browserSystemNotifications } from './systemNotifications';

export const notificationServices: NotificationServices = {
  systemNotifications: browserSystemNotifications,
  backgroundFetch: browserBackgroundFetch,
};
