import { randomUUID } from 'node:crypto';
import type { Write } from '../../database/write.js';
import { canRead, type Visibility } from '../../policy.js';
import { findMember } from '../members/access.js';
import { notifications, type NotificationKind, type NotificationRow } from './tables.js';

export interface Notice {
  kind: NotificationKind;
  refType: NotificationRow['refType'];
  item: { id: string; projectId: string; visibility: Visibility };
  commentId?: string;
}

/**
 * Adds an Inbox item for each recipient who can read the item, except the actor. One write
 * notifies a person at most once, so the most specific kind must be sent first.
 */
export function notifyUsers(write: Write, recipientIds: (string | null)[], notice: Notice): void {
  const { kind, refType, item, commentId } = notice;
  for (const userId of recipientIds) {
    if (!userId || userId === write.actorId || write.notifiedUserIds.has(userId)) continue;
    const member = findMember(write, item.projectId, userId);
    if (!member || !canRead(member.role, item.visibility)) continue;
    const id = randomUUID();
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
        createdAt: write.now,
      })
      .run();
    write.afterCommit(() => write.realtime.emitToUser(userId, 'notification:new', { id }));
  }
}
