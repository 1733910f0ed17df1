import { integer, text } from 'drizzle-orm/sqlite-core';
import { visibilities } from '../../policy.js';
import { projects } from './projects.js';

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

/** When the user acted, by the phone's clock. `createdAt` is the arrival. */
export function createPerformedAtColumn() {
  return text().notNull();
}

/** True for a team-only row that only a Pro can show to everyone. */
export function createAudienceLockColumn() {
  return integer({ mode: 'boolean' }).notNull().default(false);
}
