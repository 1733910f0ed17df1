import { Linking, Platform } from 'react-native';
import notifee, {
  AndroidImportance,
  AndroidStyle,
  AuthorizationStatus,
  EventType,
  type Event,
  type Notification,
  type NotificationSettings,
} from 'react-native-notify-kit';
import { z } from 'zod';
import type {
  NotificationPermission,
  NotificationTarget,
  SystemNotification,
  SystemNotifications,
} from '../ports/systemNotifications';
import palette from '../ui/palette.json';

const targetSchema = z.object({
  id: z.string(),
  projectId: z.string(),
  refType: z.enum(['post', 'task', 'media', 'project']),
  refId: z.string(),
  commentId: z.string().optional(),
});

function toPermission({ authorizationStatus }: NotificationSettings): NotificationPermission {
  if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) return 'undetermined';
  return authorizationStatus === AuthorizationStatus.DENIED ? 'denied' : 'granted';
}

/** Android parses a notification's title and body as HTML. */
function escapeText(text: string): string {
  if (Platform.OS !== 'android') return text;
  return text.replace(/&/g, '&amp;').replace(/</g, '&lt;').replace(/>/g, '&gt;');
}

export class NativeSystemNotifications implements SystemNotifications {
  private pressListener: ((target: NotificationTarget) => void) | undefined;
  private pendingTarget: NotificationTarget | undefined;
  private readonly pressedIds = new Set<string>();

  /** Must run before the first render, or the press that launched the app is lost. */
  registerEventHandlers(): void {
    notifee.onForegroundEvent(event => this.handleEvent(event));
    notifee.onBackgroundEvent(event => Promise.resolve(this.handleEvent(event)));
  }

  async getPermission(): Promise<NotificationPermission> {
    return toPermission(await notifee.getNotificationSettings());
  }

  async requestPermission(): Promise<NotificationPermission> {
    return toPermission(await notifee.requestPermission());
  }

  openSettings(): Promise<void> {
    return Platform.OS === 'android' ? notifee.openNotificationSettings() : Linking.openSettings();
  }

  async display({ title, body, target }: SystemNotification): Promise<void> {
    const channelId = await notifee.createChannel({
      id: 'inbox',
      name: 'Inbox',
      importance: AndroidImportance.HIGH,
    });
    await notifee.displayNotification({
      id: target.id,
      title: escapeText(title),
      body: escapeText(body),
      data: target,
      android: {
        channelId,
        smallIcon: 'ic_notification',
        color: palette.light.primary,
        pressAction: { id: 'default' },
        style: { type: AndroidStyle.BIGTEXT, text: escapeText(body) },
      },
      ios: { sound: 'default', threadId: target.projectId },
    });
  }

  async dismissAllExcept(ids: string[]): Promise<void> {
    const displayed = await notifee.getDisplayedNotifications();
    const dismissedIds = displayed.flatMap(({ id }) => (id && !ids.includes(id) ? [id] : []));
    if (dismissedIds.length > 0) await notifee.cancelDisplayedNotifications(dismissedIds);
  }

  setBadgeCount(count: number): Promise<void> {
    return notifee.setBadgeCount(count);
  }

  subscribeToPresses(listener: (target: NotificationTarget) => void): () => void {
    this.pressListener = listener;
    this.deliverPendingPress();
    void notifee.getInitialNotification().then(initial => this.handlePress(initial?.notification));
    return () => {
      this.pressListener = undefined;
    };
  }

  private handleEvent({ type, detail }: Event): void {
    if (type === EventType.PRESS) this.handlePress(detail.notification);
  }

  private handlePress(notification: Notification | undefined): void {
    const { data: target } = targetSchema.safeParse(notification?.data);
    // A cold start reports its press both as an event and as the initial notification.
    if (!target || this.pressedIds.has(target.id)) return;
    this.pressedIds.add(target.id);
    this.pendingTarget = target;
    this.deliverPendingPress();
  }

  private deliverPendingPress(): void {
    const { pressListener, pendingTarget } = this;
    if (!pressListener || !pendingTarget) return;
    this.pendingTarget = undefined;
    pressListener(pendingTarget);
  }
}
