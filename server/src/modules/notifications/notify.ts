import { randomUUID } from 'node:crypto';
import { getTimestamp, MINUTE_MS, type Context } from '../../context.js';
import {
  notifications,
  type NotificationKind,
  type NotificationRow,
} from '../../database/tables/notifications.js';
import type { Write } from '../../database/write.js';
import { canRead, type Visibility } from '../../policy.js';
import { findMember } from '../members/access.js';
import { getPreferences } from './preferences.js';

/** How long a notification stays unread before it is e-mailed. */
export const EMAIL_DELAY_MS = 10 * MINUTE_MS;

const EMAILED_KINDS: NotificationKind[] = [
  'mention',
  'assigned',
  'starts_soon',
  'due_soon',
  'overdue',
  'decision',
  'reopened',
  'declined',
];

export interface Notice {
  kind: NotificationKind;
  refType: NotificationRow['refType'];
  item: { id: string; projectId: string; visibility: Visibility };
  commentId?: string;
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

/**
 * Adds an Inbox item for each recipient who can read the item, except the actor. One write
 * notifies a person at most once, so the most specific kind must be sent first.
 */
export function notifyUsers(write: Write, recipientIds: (string | null)[], notice: Notice): void {
  const { kind, refType, item, commentId, note } = notice;
  for (const userId of recipientIds) {
    if (!userId || userId === write.actorId || write.notifiedUserIds.has(userId)) continue;
    const member = findMember(write, item.projectId, userId);
    if (!member || !canRead(member.role, item.visibility)) continue;
    const id = randomUUID();
    const isKindEnabled = getPreferences(write, userId)[kind];
    const isEmailed = isKindEnabled && EMAILED_KINDS.includes(kind);
    write.notifiedUserIds.add(userId);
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
    write.afterCommit(() => {
      write.realtime.emitToUser(userId, 'notification:new', { id });
      if (isKindEnabled) void sendPush(write, userId, id);
    });
  }
}
