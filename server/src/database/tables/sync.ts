import { index, integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { audiences } from '../../policy.js';
import type { Collection } from './collections.js';
import { projects } from './projects.js';

export const revisions = sqliteTable(
  'revisions',
  {
    projectId: text()
      .notNull()
      .references(() => projects.id),
    version: integer().notNull(),
    /** Distinguishes this revision from one with the same version that a restore rolled back. */
    id: text().notNull(),
  },
  table => [primaryKey({ columns: [table.projectId, table.version] })],
);

/** Rows that an audience could read and cannot read now. */
export const tombstones = sqliteTable(
  'tombstones',
  {
    projectId: text()
      .notNull()
      .references(() => projects.id),
    collection: text().$type<Collection>().notNull(),
    audience: text({ enum: audiences }).notNull(),
    rowId: text().notNull(),
    version: integer().notNull(),
  },
  table => [
    primaryKey({ columns: [table.rowId, table.projectId, table.collection, table.audience] }),
    index('tombstones_by_version').on(
      table.projectId,
      table.collection,
      table.audience,
      table.version,
    ),
  ],
);
