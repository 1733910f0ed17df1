import { randomUUID } from 'node:crypto';
import { getTimestamp, MINUTE_MS, type Context } from '../../context.js';
import {
  notifications,
  notificationTasks,
  type GroupedKind,
  type NotificationKind,
  type NotificationRow,
} from '../../database/tables/notifications.js';
import type { TaskRow } from '../../database/tables/tasks.js';
import type { Write } from '../../database/write.js';
import { canRead, type Visibility } from '../../policy.js';
import { findMember } from '../members/access.js';
import { getPreferences } from './preferences.js';
import { findQuietHoursEnd } from './quietHours.js';
import { getTaskDates } from './taskDates.js';
import { isGroupedKind } from './taskEntries.js';

/** How long a notification stays unread before it is e-mailed. */
export const EMAIL_DELAY_MS = 10 * MINUTE_MS;

const EMAILED_KINDS: NotificationKind[] = [
  'mention',
  'assigned',
  'rescheduled',
  'overwritten',
  'starts_soon',
  'due_soon',
  'overdue',
  'decision',
  'reopened',
  'declined',
  'sent_back',
];

export interface Notice {
  kind: NotificationKind;
  refType: NotificationRow['refType'];
  item: { id: string; projectId: string; visibility: Visibility };
  commentId?: string;
  /** Overrides whether the kind is e-mailed when it stays unread. */
  isEmailed?: boolean;
  note?: string | null;
}

/** A failed push is logged and not repeated: the Inbox item and the e-mail do not depend on it. */
async function sendPush(context: Context, userId: string, notificationId: string): Promise<void> {
  try {
    await context.pushGateway.send(userId, { notificationId });
  } catch (error) {
    context.logger.warn({ err: error, notificationId }, 'Push delivery failed');
  }
}

function listReaderIds(write: Write, userIds: (string | null)[], item: Notice['item']): string[] {
  return [...new Set(userIds)].flatMap(userId => {
    if (!userId || userId === write.actorId) return [];
    const member = findMember(write, item.projectId, userId);
    return member && canRead(member.role, item.visibility) ? [userId] : [];
  });
}

function insertNotification(write: Write, userId: string, notice: Notice) {
  const { kind, refType, item, commentId, note } = notice;
  const id = randomUUID();
  const isKindEnabled = getPreferences(write, userId)[kind];
  const isEmailed = isKindEnabled && (notice.isEmailed ?? EMAILED_KINDS.includes(kind));
  write.sentNotifications.set(userId, { id, kind });
  write.database
    .insert(notifications)
    .values({
      id,
      userId,
      projectId: item.projectId,
      kind,
      refType,
      refId: item.id,
      sourceId: commentId ?? item.id,
      actorId: write.actorId,
      note,
      emailCheckAt: isEmailed ? getTimestamp(write, EMAIL_DELAY_MS) : null,
      createdAt: write.now,
    })
    .run();
  const isPushed = isKindEnabled && !findQuietHoursEnd(write, userId);
  write.afterCommit(() => {
    write.realtime.emitToUser(userId, 'notification:new', { id });
    if (isPushed) void sendPush(write, userId, id);
  });
  return { id, kind };
}

/**
 * Adds an Inbox item for each recipient who can read the item, except the actor. One write
 * notifies a person at most once, so the most specific kind must be sent first.
 */
export function notifyUsers(write: Write, recipientIds: (string | null)[], notice: Notice): void {
  for (const userId of listReaderIds(write, recipientIds, notice.item)) {
    if (!write.sentNotifications.has(userId)) insertNotification(write, userId, notice);
  }
}

interface TaskNotice extends Pick<Notice, 'note'> {
  kind: GroupedKind;
  task: TaskRow;
  /** The task before a move. */
  previous?: TaskRow;
}

/** Like `notifyUsers`, but further tasks of the same write join each recipient's notification. */
export function notifyOfTask(
  write: Write,
  recipientIds: (string | null)[],
  { kind, task, previous, note }: TaskNotice,
): void {
  for (const userId of listReaderIds(write, recipientIds, task)) {
    const notification =
      write.sentNotifications.get(userId) ??
      insertNotification(write, userId, { kind, refType: 'task', item: task, note });
    if (!isGroupedKind(notification.kind)) continue;
    write.database
      .insert(notificationTasks)
      .values({
        notificationId: notification.id,
        taskId: task.id,
        kind,
        oldDates: previous && getTaskDates(previous),
        newDates: getTaskDates(task),
      })
      .onConflictDoNothing()
      .run();
  }
}
