import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { users } from '../auth/tables.js';
import { projects } from '../projects/tables.js';

export const notificationKinds = [
  'mention',
  'assigned',
  'due_soon',
  'overdue',
  'comment',
  'decision',
  'completed',
  'document_version',
] as const;
export type NotificationKind = (typeof notificationKinds)[number];

export const notifications = sqliteTable(
  'notifications',
  {
    sequence: integer().primaryKey({ autoIncrement: true }),
    id: text().notNull().unique(),
    userId: text()
      .notNull()
      .references(() => users.id),
    projectId: text()
      .notNull()
      .references(() => projects.id),
    kind: text({ enum: notificationKinds }).notNull(),
    /** The item that the notification opens. */
    refType: text({ enum: ['post', 'task', 'media'] }).notNull(),
    refId: text().notNull(),
    /** The comment that caused the notification, or else `refId`. */
    sourceId: text().notNull(),
    actorId: text().references(() => users.id),
    read: integer({ mode: 'boolean' }).notNull().default(false),
    createdAt: text().notNull(),
  },
  table => [
    index('notifications_by_user').on(table.userId),
    index('notifications_by_source').on(table.sourceId),
  ],
);

export type NotificationRow = typeof notifications.$inferSelect;
