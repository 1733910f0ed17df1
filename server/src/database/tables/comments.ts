import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { users } from './auth.js';
import {
  createAttachmentColumns,
  createPerformedAtColumn,
  createStringListColumn,
  createSyncedColumns,
} from './columns.js';

export const comments = sqliteTable(
  'comments',
  {
    ...createSyncedColumns(),
    ...createAttachmentColumns(),
    parentType: text({ enum: ['post', 'task'] }).notNull(),
    parentId: text().notNull(),
    authorId: text()
      .notNull()
      .references(() => users.id),
    text: text().notNull(),
    mentionedUserIds: createStringListColumn(),
    performedAt: createPerformedAtColumn(),
    editedAt: text(),
    /** True for a client's comment until the team answers or dismisses it. */
    needsReply: integer({ mode: 'boolean' }).notNull().default(false),
  },
  table => [
    index('comments_by_project').on(table.projectId),
    index('comments_by_version').on(table.projectId, table.version),
    // Covers the unread count.
    index('comments_by_creation').on(
      table.projectId,
      table.createdAt,
      table.isListed,
      table.visibility,
      table.authorId,
    ),
    index('comments_needing_reply').on(table.projectId, table.needsReply),
    index('comments_by_parent').on(table.parentId),
  ],
);

export type CommentRow = typeof comments.$inferSelect;
