import { and, eq, exists, inArray, or, type SQL } from 'drizzle-orm';
import type { Write } from '../../database/write.js';
import type { Role } from '../../policy.js';
import { media } from '../media/tables.js';
import { memberships } from '../members/tables.js';
import { posts } from '../posts/tables.js';
import type { Audience } from '../sync/collections.js';
import { tasks } from '../tasks/tables.js';
import { notifications } from './tables.js';

function deleteNotifications(write: Write, condition: SQL | undefined): void {
  const deletedRows = write.database
    .delete(notifications)
    .where(condition)
    .returning({ userId: notifications.userId })
    .all();
  for (const userId of new Set(deletedRows.map(row => row.userId))) {
    write.afterCommit(() => write.realtime.emitToUser(userId, 'notification:changed', {}));
  }
}

/** Removes the `mention` notifications that the post or comment `sourceId` gave `userIds`. */
export function removeMentionNotifications(
  write: Write,
  sourceId: string,
  userIds: string[],
): void {
  if (userIds.length === 0) return;
  deleteNotifications(
    write,
    and(
      eq(notifications.sourceId, sourceId),
      eq(notifications.kind, 'mention'),
      inArray(notifications.userId, userIds),
    ),
  );
}

/** Removes the unread `completed` notifications of a task that is open again. */
export function removeCompletedNotifications(write: Write, taskId: string): void {
  deleteNotifications(
    write,
    and(
      eq(notifications.sourceId, taskId),
      eq(notifications.kind, 'completed'),
      eq(notifications.read, false),
    ),
  );
}

/** Removes an item's notifications from the members of an audience that can no longer read it. */
export function removeNotificationsOfItem(
  write: Write,
  projectId: string,
  itemId: string,
  audience: Audience,
): void {
  const audienceUserIds = write.database
    .select({ userId: memberships.userId })
    .from(memberships)
    .where(
      and(
        eq(memberships.projectId, projectId),
        inArray(memberships.role, audience === 'client' ? ['client'] : ['pro', 'team']),
      ),
    );
  deleteNotifications(
    write,
    and(eq(notifications.sourceId, itemId), inArray(notifications.userId, audienceUserIds)),
  );
}

/** Removes the notifications that a user cannot read with `role`; null means no membership. */
export function removeUnreadableNotifications(
  write: Write,
  projectId: string,
  userId: string,
  role: Role | null,
): void {
  if (role === 'pro' || role === 'team') return;
  const isTeamOnly = or(
    ...[posts, tasks, media].map(table =>
      exists(
        write.database
          .select({ id: table.id })
          .from(table)
          .where(and(eq(table.id, notifications.refId), eq(table.visibility, 'team'))),
      ),
    ),
  );
  deleteNotifications(
    write,
    and(
      eq(notifications.userId, userId),
      eq(notifications.projectId, projectId),
      role === 'client' ? isTeamOnly : undefined,
    ),
  );
}
