import type { Schemas } from '../api/types';

export type NotificationPermission = 'undetermined' | 'granted' | 'denied';

/** The Inbox item behind a system notification, and the item that it opens. */
export type NotificationTarget = Pick<
  Schemas['Notification'],
  'id' | 'projectId' | 'refType' | 'refId' | 'commentId'
>;

export interface SystemNotification {
  title: string;
  body: string;
  target: NotificationTarget;
}

/** Notifications outside the app. Each is identified by its Inbox id. */
export interface SystemNotifications {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  /** Opens the system's settings, where a denied permission can be granted. */
  openSettings(): Promise<void>;
  display(notification: SystemNotification): Promise<void>;
  dismissAllExcept(ids: string[]): Promise<void>;
  /** Sets the number on the app's icon. */
  setBadgeCount(count: number): Promise<void>;
  /** Reports each press once, including one from before the call, such as a cold start's. */
  subscribeToPresses(listener: (target: NotificationTarget) => void): () => void;
}
