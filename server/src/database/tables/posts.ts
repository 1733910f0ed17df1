import { isNotNull } from 'drizzle-orm';
import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { users } from './auth.js';
import {
  createAttachmentColumns,
  createAudienceLockColumn,
  createPerformedAtColumn,
  createStringListColumn,
  createSyncedColumns,
} from './columns.js';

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
  },
  table => [
    index('posts_by_project').on(table.projectId),
    index('posts_by_version').on(table.projectId, table.version),
    index('posts_by_deletion')
      .on(table.projectId, table.deletedAt)
      .where(isNotNull(table.deletedAt)),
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
