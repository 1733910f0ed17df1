import { primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { tasks } from './tasks.js';

export const reminderKinds = ['starts_soon', 'due_soon', 'overdue'] as const;
export type ReminderKind = (typeof reminderKinds)[number];

/** The notices already sent for a task's current dates. */
export const reminderMarkers = sqliteTable(
  'reminder_markers',
  {
    taskId: text()
      .notNull()
      .references(() => tasks.id, { onDelete: 'cascade' }),
    userId: text().notNull(),
    kind: text({ enum: reminderKinds }).notNull(),
  },
  table => [primaryKey({ columns: [table.taskId, table.userId, table.kind] })],
);
