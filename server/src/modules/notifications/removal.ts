import { and, eq, exists, inArray, not, or, type SQL } from 'drizzle-orm';
import { collectionTables, type CollectionTable } from '../../database/tables/collections.js';
import { memberships } from '../../database/tables/members.js';
import { notifications } from '../../database/tables/notifications.js';
import type { ReminderKind } from '../../database/tables/reminders.js';
import type { Write } from '../../database/write.js';
import { getAudience, matchReadable, roles, type Audience, type Role } from '../../policy.js';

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

/** Removes a task's unread reminders of `kinds`, which no longer apply. */
export function removeUnreadReminders(
  write: Write,
  taskId: string,
  kinds: readonly ReminderKind[],
): void {
  deleteNotifications(
    write,
    and(
      eq(notifications.sourceId, taskId),
      inArray(notifications.kind, kinds),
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
        inArray(
          memberships.role,
          roles.filter(role => getAudience(role) === audience),
        ),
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
  const matchUnreadableItem = (audience: Audience, table: CollectionTable) =>
    exists(
      write.database
        .select({ id: table.id })
        .from(table)
        .where(and(eq(table.id, notifications.refId), not(matchReadable(audience, table)))),
    );
  const tables = Object.values(collectionTables);
  deleteNotifications(
    write,
    and(
      eq(notifications.userId, userId),
      eq(notifications.projectId, projectId),
      role ? or(...tables.map(table => matchUnreadableItem(getAudience(role), table))) : undefined,
    ),
  );
}
