import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { users } from './auth.js';

export const projects = sqliteTable('projects', {
  id: text().primaryKey(),
  ownerId: text()
    .notNull()
    .references(() => users.id),
  name: text().notNull(),
  siteLabel: text(),
  /** Team-only, such as the lockbox code. */
  siteNotes: text(),
  timeZone: text().notNull(),
  /** An ISO 4217 code. */
  currency: text().notNull().default('USD'),
  /** ISO weekdays, from 1 for Monday to 7 for Sunday. */
  workingDays: text({ mode: 'json' }).$type<number[]>().notNull().default([1, 2, 3, 4, 5]),
  daysOff: text({ mode: 'json' }).$type<string[]>().notNull().default([]),
  archived: integer({ mode: 'boolean' }).notNull().default(false),
  /** The photo that a Pro chose as the cover. */
  coverMediaId: text(),
  /** The date of the latest reminder to write a weekly update. */
  updateReminderDate: text(),
  lastTaskNumber: integer().notNull().default(0),
  createdAt: text().notNull(),
  updatedAt: text().notNull(),
  /** While it is set, the project's memberships grant no access. */
  deletedAt: text(),
});

export const labelKinds = ['room', 'category'] as const;
export type LabelKind = (typeof labelKinds)[number];

/** Rooms and categories. */
export const labels = sqliteTable(
  'labels',
  {
    sequence: integer().primaryKey(),
    id: text().notNull().unique(),
    projectId: text()
      .notNull()
      .references(() => projects.id),
    kind: text({ enum: labelKinds }).notNull(),
    name: text().notNull(),
  },
  table => [index('labels_by_project').on(table.projectId, table.kind)],
);

/** A write that was queued before its room or category was deleted still names that label. */
export const deletedLabels = sqliteTable('deleted_labels', {
  id: text().primaryKey(),
  projectId: text()
    .notNull()
    .references(() => projects.id),
  kind: text({ enum: labelKinds }).notNull(),
  replacementId: text(),
});
