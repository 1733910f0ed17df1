import { and, eq, exists, inArray, not, or, type SQL } from 'drizzle-orm';
import { collectionTables, type CollectionTable } from '../../database/tables/collections.js';
import { memberships } from '../../database/tables/members.js';
import {
  groupedKinds,
  notifications,
  notificationTasks,
} from '../../database/tables/notifications.js';
import type { ReminderKind } from '../../database/tables/reminders.js';
import type { Write } from '../../database/write.js';
import { getAudience, matchReadable, roles, type Audience, type Role } from '../../policy.js';
import { findMember } from '../members/access.js';
import { listTaskEntries } from './taskEntries.js';

function announceChange(write: Write, userId: string): void {
  write.afterCommit(() => write.realtime.emitToUser(userId, 'notification:changed', {}));
}

function deleteNotifications(write: Write, condition: SQL | undefined): void {
  const deletedRows = write.database
    .delete(notifications)
    .where(condition)
    .returning({ userId: notifications.userId })
    .all();
  for (const userId of new Set(deletedRows.map(row => row.userId))) announceChange(write, userId);
}

/** Like `deleteNotifications`, but one with another readable task opens that task. */
function withdrawNotifications(write: Write, condition: SQL | undefined): void {
  const isGrouped = and(condition, inArray(notifications.kind, groupedKinds));
  for (const { id, userId, projectId } of write.database
    .select()
    .from(notifications)
    .where(isGrouped)
    .all()) {
    const member = findMember(write, projectId, userId);
    const taskId = member && listTaskEntries(write, [id], getAudience(member.role))[0]?.task.id;
    if (!taskId) continue;
    write.database
      .update(notifications)
      .set({ refId: taskId, sourceId: taskId })
      .where(eq(notifications.id, id))
      .run();
    announceChange(write, userId);
  }
  deleteNotifications(write, condition);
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
  const isUnreadCompletion = and(
    eq(notifications.kind, 'completed'),
    eq(notifications.read, false),
  );
  const isParent = eq(notifications.id, notificationTasks.notificationId);
  write.database
    .delete(notificationTasks)
    .where(
      and(
        eq(notificationTasks.taskId, taskId),
        exists(
          write.database.select().from(notifications).where(and(isParent, isUnreadCompletion)),
        ),
      ),
    )
    .run();
  withdrawNotifications(write, and(eq(notifications.sourceId, taskId), isUnreadCompletion));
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

/** Removes the unread reminders to write a weekly update: of one user, or else of all. */
export function removeUpdateReminders(write: Write, projectId: string, userId?: string): void {
  deleteNotifications(
    write,
    and(
      eq(notifications.sourceId, projectId),
      eq(notifications.kind, 'update_due'),
      eq(notifications.read, false),
      userId ? eq(notifications.userId, userId) : undefined,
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
  withdrawNotifications(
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
  const isInProject = and(eq(notifications.userId, userId), eq(notifications.projectId, projectId));
  if (!role) return deleteNotifications(write, isInProject);
  if (role !== 'pro') removeUpdateReminders(write, projectId, userId);
  const audience = getAudience(role);
  const matchUnreadableItem = (table: CollectionTable) =>
    exists(
      write.database
        .select({ id: table.id })
        .from(table)
        .where(and(eq(table.id, notifications.refId), not(matchReadable(audience, table)))),
    );
  const isUnreadable = or(...Object.values(collectionTables).map(matchUnreadableItem));
  withdrawNotifications(write, and(isInProject, isUnreadable));
}
