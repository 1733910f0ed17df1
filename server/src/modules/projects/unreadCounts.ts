import { and, count, desc, eq, gt, gte, max, ne, notExists, sql } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';
import type { Context } from '../../context.js';
import { cacheStatement, type Database } from '../../database/database.js';
import { comments } from '../../database/tables/comments.js';
import { posts } from '../../database/tables/posts.js';
import { threadReads } from '../../database/tables/threadReads.js';
import { getAudience, matchReadable } from '../../policy.js';
import type { Member } from '../members/access.js';
import { MAX_UNREAD_COUNT } from './schemas.js';

function prepareUnreadCount(
  database: Database,
  table: typeof posts | typeof comments,
  threadId: SQLiteColumn,
  arrivedAt: SQLiteColumn,
) {
  const threadRead = database
    .select({ readAt: threadReads.readAt })
    .from(threadReads)
    .where(
      and(
        eq(threadReads.projectId, table.projectId),
        eq(threadReads.userId, sql.placeholder('userId')),
        eq(threadReads.threadId, threadId),
        gte(threadReads.readAt, arrivedAt),
      ),
    );
  const unreadRows = database
    .select({ arrivedAt })
    .from(table)
    .where(
      and(
        eq(table.projectId, sql.placeholder('projectId')),
        eq(table.isListed, true),
        matchReadable(sql.placeholder('audience'), table),
        gt(arrivedAt, sql.placeholder('lastReadAt')),
        ne(table.authorId, sql.placeholder('userId')),
        notExists(threadRead),
      ),
    )
    .orderBy(desc(arrivedAt))
    .limit(MAX_UNREAD_COUNT)
    .as('unread_rows');
  return database
    .select({ count: count(), newestAt: max(unreadRows.arrivedAt).mapWith(String) })
    .from(unreadRows)
    .prepare();
}

/** These differ per member, so every read of the projects list runs them for each project. */
const getUnreadCountSelects = cacheStatement(database => ({
  posts: {
    team: prepareUnreadCount(database, posts, posts.id, posts.createdAt),
    client: prepareUnreadCount(database, posts, posts.id, posts.clientArrivedAt),
  },
  comments: prepareUnreadCount(database, comments, comments.parentId, comments.createdAt),
}));

/** Counts the posts and comments after both the member's `lastReadAt` and their thread's mark. */
export function countUnread({ database }: Context, member: Member) {
  const selects = getUnreadCountSelects(database);
  const audience = getAudience(member.role);
  const unreadPosts = selects.posts[audience].get({ ...member, audience })!;
  const unreadComments = selects.comments.get({ ...member, audience })!;
  return {
    unreadCount: Math.min(unreadPosts.count + unreadComments.count, MAX_UNREAD_COUNT),
    newestUnreadAt:
      [unreadPosts.newestAt, unreadComments.newestAt].filter(Boolean).sort().at(-1) ?? null,
  };
}
