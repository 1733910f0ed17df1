import { isNotNull, sql } from 'drizzle-orm';
import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { users } from './auth.js';
import {
  createAttachmentColumns,
  createAudienceLockColumn,
  createPerformedAtColumn,
  createStringListColumn,
  createSyncedColumns,
} from './columns.js';

export const postKinds = ['message', 'weekly_update'] as const;

export interface PostView {
  userId: string;
  seenAt: string;
}

export const posts = sqliteTable(
  'posts',
  {
    ...createSyncedColumns(),
    ...createAttachmentColumns(),
    authorId: text()
      .notNull()
      .references(() => users.id),
    text: text().notNull(),
    roomId: text().notNull(),
    categoryId: text().notNull(),
    mentionedUserIds: createStringListColumn(),
    commentCount: integer().notNull().default(0),
    isAudienceLocked: createAudienceLockColumn(),
    performedAt: createPerformedAtColumn(),
    editedAt: text(),
    kind: text({ enum: postKinds }).notNull().default('message'),
    notifiesClients: integer({ mode: 'boolean' }).notNull().default(false),
    /** The clients who have seen a post that notified them. */
    clientViews: text({ mode: 'json' }).$type<PostView[]>().notNull().default([]),
    /** True for a client's post until the team answers or dismisses it. */
    needsReply: integer({ mode: 'boolean' }).notNull().default(false),
    /** When a team-only post was last shown to everyone. */
    sharedAt: text(),
    /** What `createdAt` is for the team: the order of a client's feed and of their unread count. */
    clientArrivedAt: text().generatedAlwaysAs(sql`coalesce(shared_at, created_at)`),
  },
  table => [
    index('posts_by_project').on(table.projectId),
    index('posts_by_version').on(table.projectId, table.version),
    index('posts_by_deletion')
      .on(table.projectId, table.deletedAt)
      .where(isNotNull(table.deletedAt)),
    index('posts_needing_reply').on(table.projectId, table.needsReply),
    index('posts_by_client_arrival').on(table.projectId, table.clientArrivedAt),
    // Covers the unread count.
    index('posts_by_creation').on(
      table.projectId,
      table.createdAt,
      table.isListed,
      table.visibility,
      table.authorId,
    ),
  ],
);

export type PostRow = typeof posts.$inferSelect;
