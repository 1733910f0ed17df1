import { foreignKey, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { memberships } from './members.js';

/** How far a member has read one post or task with its comments, beyond their `lastReadAt`. */
export const threadReads = sqliteTable(
  'thread_reads',
  {
    projectId: text().notNull(),
    userId: text().notNull(),
    threadId: text().notNull(),
    readAt: text().notNull(),
  },
  table => [
    primaryKey({ columns: [table.projectId, table.userId, table.threadId] }),
    foreignKey({
      columns: [table.projectId, table.userId],
      foreignColumns: [memberships.projectId, memberships.userId],
    }).onDelete('cascade'),
  ],
);
