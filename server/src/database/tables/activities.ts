import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { users } from './auth.js';
import { createPerformedAtColumn, createSyncedColumns } from './columns.js';
import { tasks } from './tasks.js';

export const activityFields = [
  'title',
  'notes',
  'assigneeId',
  'startDate',
  'dueDate',
  'dueTime',
  'status',
] as const;
export type ActivityField = (typeof activityFields)[number];

/** One changed field of a task. The rows of one edit share `actorId` and `createdAt`. */
export const activities = sqliteTable(
  'activities',
  {
    ...createSyncedColumns(),
    taskId: text()
      .notNull()
      .references(() => tasks.id, { onDelete: 'cascade' }),
    actorId: text().references(() => users.id),
    field: text({ enum: activityFields }).notNull(),
    oldValue: text(),
    newValue: text(),
    reason: text(),
    /** True when the actor never saw `oldValue`. */
    isOverwrite: integer({ mode: 'boolean' }).notNull(),
    /** True for a row that stays team-only when its task is shown to everyone. */
    isAlwaysTeamOnly: integer({ mode: 'boolean' }).notNull(),
    performedAt: createPerformedAtColumn(),
  },
  table => [
    index('activities_by_project').on(table.projectId),
    index('activities_by_version').on(table.projectId, table.version),
    index('activities_by_task').on(table.taskId),
  ],
);

export type ActivityRow = typeof activities.$inferSelect;
