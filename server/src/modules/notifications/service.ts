import { and, count, eq, inArray, lt, lte, or, sql, type Placeholder } from 'drizzle-orm';
import type { Context } from '../../context.js';
import { cacheStatement } from '../../database/database.js';
import { notifications } from '../../database/tables/notifications.js';
import { runWrite } from '../../database/write.js';
import type { Caller } from '../../http/route.js';
import { findQuietHoursEnd } from './quietHours.js';
import { selectNotifications, serializeNotifications } from './reading.js';
import type { MarkReadInput, NotificationPage, NotificationQuery } from './schemas.js';

function matchUnread(userId: string | Placeholder) {
  return and(eq(notifications.userId, userId), eq(notifications.read, false));
}

const selectUnreadCount = cacheStatement(database =>
  database
    .select({ count: count() })
    .from(notifications)
    .where(matchUnread(sql.placeholder('userId')))
    .prepare(),
);

const selectPage = cacheStatement(database =>
  selectNotifications(
    database,
    and(
      eq(notifications.userId, sql.placeholder('userId')),
      lt(notifications.sequence, sql.placeholder('beforeSequence')),
    ),
  )
    .limit(sql.placeholder('limit'))
    .prepare(),
);

export function listNotifications(
  context: Context,
  userId: string,
  { cursor, limit }: NotificationQuery,
): NotificationPage {
  const beforeSequence = cursor ? Number(cursor) : Number.MAX_SAFE_INTEGER;
  const rows = selectPage(context.database).all({ userId, beforeSequence, limit: limit + 1 });
  const pageRows = rows.slice(0, limit);
  return {
    items: serializeNotifications(context, userId, pageRows),
    unreadCount: selectUnreadCount(context.database).get({ userId })!.count,
    isQuiet: findQuietHoursEnd(context, userId) !== undefined,
    nextCursor: rows.length > limit ? String(pageRows.at(-1)!.row.sequence) : null,
  };
}

/** Ids that are unknown or belong to another user are ignored, so a queued request never fails. */
export function markNotificationsRead(
  context: Context,
  caller: Caller,
  { ids = [], createdUntil }: MarkReadInput,
): void {
  const isMarked = or(
    inArray(notifications.id, ids),
    createdUntil ? lte(notifications.createdAt, new Date(createdUntil).toISOString()) : undefined,
  );
  runWrite(context, caller, write => {
    const { changes } = write.database
      .update(notifications)
      .set({ read: true, emailCheckAt: null })
      .where(and(matchUnread(caller.userId), isMarked))
      .run();
    if (changes > 0)
      write.afterCommit(() => write.realtime.emitToUser(caller.userId, 'notification:changed', {}));
  });
}
