import type { NotificationServices } from '../ports/notificationServices';

export const notificationServices: NotificationServices = {};
