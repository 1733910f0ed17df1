import type { Write } from '../../database/write.js';
import { assertUsersCanRead } from '../members/mentions.js';
import { notifyUsers, type Notice } from './notify.js';
import { removeMentionNotifications } from './removal.js';

/**
 * Applies the difference between the mentions of a post or comment and its `previousUserIds`:
 * validates and notifies the added users, and removes the notifications of the removed ones.
 */
export function applyMentionChanges(
  write: Write,
  notice: Omit<Notice, 'kind'>,
  userIds: string[],
  previousUserIds: string[] = [],
): void {
  const addedUserIds = userIds.filter(userId => !previousUserIds.includes(userId));
  const removedUserIds = previousUserIds.filter(userId => !userIds.includes(userId));
  assertUsersCanRead(write, notice.item, 'mentionedUserIds', addedUserIds);
  notifyUsers(write, addedUserIds, { ...notice, kind: 'mention' });
  removeMentionNotifications(write, notice.commentId ?? notice.item.id, removedUserIds);
}
