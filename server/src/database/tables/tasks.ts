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

export const taskTypes = ['task', 'selection', 'punch', 'change_order'] as const;
export const taskStatuses = ['open', 'in_progress', 'done'] as const;

export interface SelectionOption {
  id: string;
  name: string;
  detail: string | null;
  mediaId: string | null;
  priceCents: number | null;
}

export const decisionAnswers = ['approved', 'declined'] as const;

/** What the approver chose. For a change order, `name` is its title and `optionId` is null. */
export interface Answer extends Omit<SelectionOption, 'id'> {
  optionId: string | null;
  answer: (typeof decisionAnswers)[number];
  addedDayCount: number;
  signedName: string | null;
  note: string | null;
  /** Whether a Pro recorded the answer that a client gave to a change order in person. */
  isInPerson: boolean;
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

export const confirmationAnswers = ['confirmed', 'declined'] as const;

/** The assignee's answer to the current dates. */
export interface Confirmation {
  answer: (typeof confirmationAnswers)[number];
  note: string | null;
  /** Whether a client's copy omits `note`, which a trade or the crew wrote for the builder. */
  isNoteTeamOnly: boolean;
  answeredBy: string;
  answeredAt: string;
}

export const reviewResults = ['accepted', 'sent_back'] as const;

/** A Pro's verdict on one fix of a punch item. */
export interface Review {
  result: (typeof reviewResults)[number];
  fixNumber: number;
  note: string | null;
  /** Whether a client's copy omits `note`, which was written for a trade or the crew. */
  isNoteTeamOnly: boolean;
  reviewedBy: string;
  reviewedAt: string;
}

export interface TaskDates {
  startDate: string | null;
  dueDate: string | null;
  dueTime: string | null;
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
    /** Assigns the task to every client, in place of `assigneeId`. */
    isAssignedToClients: integer({ mode: 'boolean' }).notNull().default(false),
    /** Who chose the assignee. Null for a task that 1.0.0 assigned. */
    assignedBy: text().references(() => users.id),
    confirmation: text({ mode: 'json' }).$type<Confirmation>(),
    /** The dates before the last move, until the assignee answers or changes. */
    movedFrom: text({ mode: 'json' }).$type<TaskDates & { isTeamOnly?: boolean }>(),
    startDate: text(),
    dueDate: text(),
    dueTime: text(),
    dueAt: text(),
    tags: createStringListColumn(),
    roomId: text(),
    pin: createPinColumn(),
    /** The post that the task was made from. */
    sourcePostId: text(),
    /** Whether that post is team-only, so that a client's copy omits its id. */
    isSourceTeamOnly: integer({ mode: 'boolean' }).notNull().default(false),
    /** In minor units of the project's currency. Null unless the task is a change order. */
    priceCents: integer(),
    addedDayCount: integer().notNull().default(0),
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
    /** Counts the completions of a punch item, so that a review names the fix that it judges. */
    fixNumber: integer().notNull().default(0),
    /** The comment with the photos and the note of the current fix. */
    fixCommentId: text(),
    isToCheck: integer({ mode: 'boolean' }).notNull().default(false),
    review: text({ mode: 'json' }).$type<Review>(),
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
    // Covers the open and overdue counts, also those of one client.
    index('tasks_by_status').on(
      table.projectId,
      table.status,
      table.isListed,
      table.visibility,
      table.dueDate,
      table.assigneeId,
      table.isAssignedToClients,
    ),
    index('tasks_by_source_post').on(table.sourcePostId).where(isNotNull(table.sourcePostId)),
    index('tasks_by_assignee').on(table.assigneeId, table.projectId),
    index('tasks_by_reminder_check')
      .on(table.reminderCheckAt)
      .where(isNotNull(table.reminderCheckAt)),
  ],
);

export type TaskRow = typeof tasks.$inferSelect;
