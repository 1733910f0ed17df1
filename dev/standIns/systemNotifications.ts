import type {
  NotificationPermission,
  NotificationTarget,
  SystemNotifications,
} from '../../src/shared/ports/systemNotifications';
import { showToast } from '../../src/shared/ui';

const displayedNotifications = new Map<string, Notification>();
const pressListeners = new Set<(target: NotificationTarget) => void>();

function readPermission(): NotificationPermission {
  if (!('Notification' in window)) return 'denied';
  return Notification.permission === 'default' ? 'undetermined' : Notification.permission;
}

/** Shows the browser's own notifications. */
export const browserSystemNotifications: SystemNotifications = {
  getPermission: () => Promise.resolve(readPermission()),
  async requestPermission() {
    await Notification.requestPermission();
    return readPermission();
  },
  openSettings() {
    // A page cannot open the browser's settings.
    showToast("In the preview, allow notifications in the browser's site settings.");
    return Promise.resolve();
  },
  display({ title, body, target }) {
    const notification = new Notification(title, { body, tag: target.id });
    notification.addEventListener('click', () => {
      window.focus();
      notification.close();
      for (const listener of pressListeners) listener(target);
    });
    displayedNotifications.set(target.id, notification);
    return Promise.resolve();
  },
  dismissAllExcept(ids) {
    for (const [id, notification] of displayedNotifications) {
      if (ids.includes(id)) continue;
      notification.close();
      displayedNotifications.delete(id);
    }
    return Promise.resolve();
  },
  setBadgeCount(count) {
    const title = document.title.replace(/^\(\d+\) /, '');
    document.title = count > 0 ? `(${count}) ${title}` : title;
    return Promise.resolve();
  },
  subscribeToPresses(listener) {
    pressListeners.add(listener);
    return () => pressListeners.delete(listener);
  },
};
