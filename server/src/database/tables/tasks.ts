import { isNotNull } from 'drizzle-orm';
import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { users } from './auth.js';
import { createAttachmentColumns, createStringListColumn, createSyncedColumns } from './columns.js';

export const taskTypes = ['task', 'selection', 'punch'] as const;
export const taskStatuses = ['open', 'in_progress', 'done'] as const;

export interface SelectionOption {
  id: string;
  name: string;
  detail: string | null;
  mediaId: string | null;
}

/** An approval, with the option and the approver's name as they were at that time. */
export interface Decision extends SelectionOption {
  optionId: string;
  decidedBy: string;
  decidedByName: string;
  decidedAt: string;
}

export const tasks = sqliteTable(
  'tasks',
  {
    ...createSyncedColumns(),
    ...createAttachmentColumns(),
    number: integer().notNull(),
    title: text().notNull(),
    notes: text(),
    type: text({ enum: taskTypes }).notNull(),
    status: text({ enum: taskStatuses }).notNull(),
    assigneeId: text().references(() => users.id),
    dueDate: text(),
    dueTime: text(),
    dueAt: text(),
    tags: createStringListColumn(),
    roomId: text(),
    options: text({ mode: 'json' }).$type<SelectionOption[]>().notNull(),
    decisions: text({ mode: 'json' }).$type<Decision[]>().notNull(),
    commentCount: integer().notNull().default(0),
    createdBy: text()
      .notNull()
      .references(() => users.id),
    completedAt: text(),
    completedBy: text().references(() => users.id),
    reminderSentAt: text(),
    /** When the reminder job next examines the task. Null while no notice can follow. */
    reminderCheckAt: text(),
  },
  table => [
    index('tasks_by_project').on(table.projectId),
    index('tasks_by_version').on(table.projectId, table.version),
    index('tasks_by_deletion')
      .on(table.projectId, table.deletedAt)
      .where(isNotNull(table.deletedAt)),
    // Covers the open and overdue counts.
    index('tasks_by_status').on(
      table.projectId,
      table.status,
      table.isListed,
      table.visibility,
      table.dueDate,
    ),
    index('tasks_by_reminder_check')
      .on(table.reminderCheckAt)
      .where(isNotNull(table.reminderCheckAt)),
  ],
);

export type TaskRow = typeof tasks.$inferSelect;
