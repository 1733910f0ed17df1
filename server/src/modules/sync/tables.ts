import { index, integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { visibilities } from '../../policy.js';
import { projects } from '../projects/tables.js';
import { audiences, collections } from './collections.js';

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
    collection: text({ enum: collections }).notNull(),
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

/** The columns of every synchronized table. */
export function createSyncedColumns() {
  return {
    /** Insertion order, which is the keyset of the lists. */
    sequence: integer().primaryKey({ autoIncrement: true }),
    id: text().notNull().unique(),
    projectId: text()
      .notNull()
      .references(() => projects.id),
    /** The project revision that last changed the row. */
    version: integer().notNull(),
    /** For comments and attachments, a copy of the parent's visibility. */
    visibility: text({ enum: visibilities }).notNull(),
    /** False for a deleted row, a row whose parent is deleted, and an unclaimed attachment. */
    isListed: integer({ mode: 'boolean' }).notNull(),
    createdAt: text().notNull(),
    deletedAt: text(),
  };
}

export function createStringListColumn() {
  return text({ mode: 'json' }).$type<string[]>().notNull();
}

/** The columns of a table whose rows carry photos and documents. */
export function createAttachmentColumns() {
  return {
    mediaIds: createStringListColumn(),
    /** The referenced files that are team-only, which a client's copy of the row omits. */
    teamMediaIds: createStringListColumn(),
  };
}
