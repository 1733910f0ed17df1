import type { NotificationServices } from '../../src/shared/ports/notificationServices';

export const notificationServices: NotificationServices = {};
