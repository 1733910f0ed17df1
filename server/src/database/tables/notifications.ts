import { isNotNull } from 'drizzle-orm';
import { index, integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { sessions, users } from './auth.js';
import { projects } from './projects.js';
import { tasks, type TaskDates } from './tasks.js';

export const notificationKinds = [
  'mention',
  'assigned',
  'rescheduled',
  'starts_soon',
  'due_soon',
  'overdue',
  'comment',
  'post',
  'update_due',
  'decision',
  'reopened',
  'confirmed',
  'declined',
  'completed',
  'sent_back',
  'overwritten',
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
    refType: text({ enum: ['post', 'task', 'media', 'project'] }).notNull(),
    refId: text().notNull(),
    /** The comment that caused the notification, or else `refId`. */
    sourceId: text().notNull(),
    actorId: text().references(() => users.id),
    /** Written by 1.0.0 only. A reminder is worded from its task when it is read. */
    dueText: text(),
    /** The actor's words about the change, such as what a new version changed. */
    note: text(),
    read: integer({ mode: 'boolean' }).notNull().default(false),
    /** When the digest job next examines the notification. Null once no e-mail can follow. */
    emailCheckAt: text(),
    createdAt: text().notNull(),
  },
  table => [
    index('notifications_by_user').on(table.userId),
    index('notifications_by_read_state').on(table.userId, table.read),
    index('notifications_by_project').on(table.projectId, table.userId),
    index('notifications_by_source').on(table.sourceId),
    index('notifications_by_email_check')
      .on(table.emailCheckAt)
      .where(isNotNull(table.emailCheckAt)),
  ],
);

export type NotificationRow = typeof notifications.$inferSelect;

/** The kinds for which one action on many tasks gives one notification. */
export const groupedKinds = ['assigned', 'rescheduled', 'completed'] as const;
export type GroupedKind = (typeof groupedKinds)[number];

/** The tasks of a notification of a grouped kind, including its `refId`. 1.0.0 wrote none. */
export const notificationTasks = sqliteTable(
  'notification_tasks',
  {
    notificationId: text()
      .notNull()
      .references(() => notifications.id, { onDelete: 'cascade' }),
    taskId: text()
      .notNull()
      .references(() => tasks.id, { onDelete: 'cascade' }),
    kind: text({ enum: groupedKinds }).notNull(),
    /** Null unless `kind` is `rescheduled`. */
    oldDates: text({ mode: 'json' }).$type<TaskDates>(),
    newDates: text({ mode: 'json' }).$type<TaskDates>().notNull(),
  },
  table => [
    primaryKey({ columns: [table.notificationId, table.taskId] }),
    index('notification_tasks_by_task').on(table.taskId),
  ],
);

/** The daily period, as local `HH:mm` times, in which a user gets no push and no e-mail. */
export const quietHours = sqliteTable('quiet_hours', {
  userId: text()
    .primaryKey()
    .references(() => users.id),
  startTime: text().notNull(),
  endTime: text().notNull(),
  timeZone: text().notNull(),
});

/** The kinds for which a user has turned off push and e-mail. */
export const mutedKinds = sqliteTable(
  'muted_notification_kinds',
  {
    userId: text()
      .notNull()
      .references(() => users.id),
    kind: text({ enum: notificationKinds }).notNull(),
  },
  table => [primaryKey({ columns: [table.userId, table.kind] })],
);

/** The phones that receive pushes. Ending a session unregisters its phone. */
export const pushDevices = sqliteTable('push_devices', {
  token: text().primaryKey(),
  sessionId: text()
    .notNull()
    .unique()
    .references(() => sessions.id, { onDelete: 'cascade' }),
});
