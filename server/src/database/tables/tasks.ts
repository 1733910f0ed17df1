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
import { createPinColumn } from './sheetColumns.js';

export const taskTypes = ['task', 'selection', 'punch'] as const;
export const taskStatuses = ['open', 'in_progress', 'done'] as const;

export interface SelectionOption {
  id: string;
  name: string;
  detail: string | null;
  mediaId: string | null;
}

/** What the approver chose. */
export interface Answer extends Omit<SelectionOption, 'id'> {
  optionId: string;
}

/** The version of an attached document that a decision keeps. */
export interface KeptDocument {
  mediaId: string;
  versionNumber: number;
  fileName: string;
  mime: string;
  sizeBytes: number;
}

/** An answer, with the offer and the names as they were at that time. It never changes. */
export interface Decision extends Answer {
  id: string;
  title: string;
  notes: string | null;
  roomId: string | null;
  roomName: string | null;
  mediaIds: string[];
  documents: KeptDocument[];
  decidedBy: string;
  decidedByName: string;
  decidedAt: string;
  receivedAt: string;
}

export interface Reopening {
  decisionId: string;
  reopenedBy: string;
  reopenedByName: string;
  reopenedAt: string;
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
    startDate: text(),
    dueDate: text(),
    dueTime: text(),
    dueAt: text(),
    tags: createStringListColumn(),
    roomId: text(),
    pin: createPinColumn(),
    options: text({ mode: 'json' }).$type<SelectionOption[]>().notNull(),
    decisions: text({ mode: 'json' }).$type<Decision[]>().notNull(),
    reopenings: text({ mode: 'json' }).$type<Reopening[]>().notNull().default([]),
    isAudienceLocked: createAudienceLockColumn(),
    performedAt: createPerformedAtColumn(),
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
