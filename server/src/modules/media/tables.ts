import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { users } from '../auth/tables.js';
import { createSyncedColumns } from '../sync/tables.js';

export const parentTypes = ['post', 'task', 'comment'] as const;
export type ParentType = (typeof parentTypes)[number];

export const mediaKinds = ['photo', 'document'] as const;

/** The columns that describe one stored version of a file. */
export function createContentColumns() {
  return {
    mime: text().notNull(),
    sizeBytes: integer().notNull(),
    width: integer(),
    height: integer(),
    storageKey: text().notNull(),
    feedThumbnailKey: text(),
    gridThumbnailKey: text(),
  };
}

export const media = sqliteTable(
  'media',
  {
    ...createSyncedColumns(),
    ...createContentColumns(),
    uploaderId: text()
      .notNull()
      .references(() => users.id),
    fileName: text().notNull(),
    kind: text({ enum: mediaKinds }).notNull(),
    roomId: text(),
    categoryId: text(),
    versionNumber: integer().notNull().default(1),
    /** True for an attachment that no post, task or comment has claimed. */
    isUnclaimed: integer({ mode: 'boolean' }).notNull().default(false),
    /** True for the photo of a decision, which is never deleted, moved or replaced. */
    isLocked: integer({ mode: 'boolean' }).notNull().default(false),
    /** The item that claimed the attachment. */
    parentType: text({ enum: parentTypes }),
    parentId: text(),
  },
  table => [
    index('media_by_project').on(table.projectId),
    index('media_by_version').on(table.projectId, table.version),
    index('media_by_kind').on(table.projectId, table.kind),
    index('media_by_parent').on(table.parentId),
  ],
);

export type MediaRow = typeof media.$inferSelect;

export const shareLinks = sqliteTable(
  'share_links',
  {
    tokenHash: text().primaryKey(),
    mediaId: text()
      .notNull()
      .references(() => media.id, { onDelete: 'cascade' }),
    createdBy: text()
      .notNull()
      .references(() => users.id),
    expiresAt: text().notNull(),
  },
  table => [index('share_links_by_media').on(table.mediaId)],
);
