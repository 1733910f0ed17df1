import type { BackgroundTask } from '../ports/backgroundFetch';
import type { NotificationServices } from '../ports/notificationServices';
import { nativeBackgroundFetch, registerLaunchTask } from './backgroundFetch';
import { NativeSystemNotifications } from './systemNotifications';

const systemNotifications = new NativeSystemNotifications();

export const notificationServices: NotificationServices = {
  systemNotifications,
  backgroundFetch: nativeBackgroundFetch,
};

/** The entry point calls this, because the system can launch the app without any screen. */
export function registerBackgroundHandlers(task: BackgroundTask): void {
  systemNotifications.registerEventHandlers();
  registerLaunchTask(task);
}
