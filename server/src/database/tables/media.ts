import { isNotNull } from 'drizzle-orm';
import { index, integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { users } from './auth.js';
import { createAudienceLockColumn, createSyncedColumns } from './columns.js';
import { createPinColumn, type SheetSet } from './sheetColumns.js';

export const parentTypes = ['post', 'task', 'comment'] as const;
export type ParentType = (typeof parentTypes)[number];

export const mediaKinds = ['photo', 'document'] as const;

/** The columns that describe one stored version of a file. */
function createContentColumns() {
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
    /** When the photo was captured. Null if that is unknown. */
    takenAt: text(),
    caption: text(),
    versionNumber: integer().notNull().default(1),
    /** Who uploaded the current version, and when. Null for the first version. */
    revisedBy: text().references(() => users.id),
    revisedAt: text(),
    /** What the current version changed, in its uploader's words. */
    versionNote: text(),
    /** Whether someone chose to use the file as a plan, or not to. Null leaves it to detection. */
    planChoice: integer({ mode: 'boolean' }),
    /** Null unless the file is a plan. */
    sheetSet: text({ mode: 'json' }).$type<SheetSet>(),
    pin: createPinColumn(),
    /** True once someone other than the uploader has added a version. */
    hasOthersVersions: integer({ mode: 'boolean' }).notNull().default(false),
    /** True for an attachment that no post, task or comment has claimed. */
    isUnclaimed: integer({ mode: 'boolean' }).notNull().default(false),
    /** True for a file that a decision keeps, which is never deleted, moved or hidden. */
    isLocked: integer({ mode: 'boolean' }).notNull().default(false),
    isAudienceLocked: createAudienceLockColumn(),
    /** Whether every job link of the project lists the file. */
    isSharedWithTrades: integer({ mode: 'boolean' }).notNull().default(false),
    /** The item that claimed the attachment. */
    parentType: text({ enum: parentTypes }),
    parentId: text(),
  },
  table => [
    index('media_by_project').on(table.projectId),
    index('media_by_version').on(table.projectId, table.version),
    index('media_by_deletion')
      .on(table.projectId, table.deletedAt)
      .where(isNotNull(table.deletedAt)),
    index('media_by_kind').on(table.projectId, table.kind),
    index('media_by_parent').on(table.parentId),
    index('media_by_uploader').on(table.uploaderId),
    index('media_by_reviser').on(table.revisedBy),
  ],
);

export type MediaRow = typeof media.$inferSelect;

export type BlobKeys = Pick<MediaRow, 'storageKey' | 'feedThumbnailKey' | 'gridThumbnailKey'>;
export type Content = Pick<MediaRow, keyof ReturnType<typeof createContentColumns>>;

/** The versions of a document that a later one has replaced. */
export const mediaVersions = sqliteTable(
  'media_versions',
  {
    ...createContentColumns(),
    mediaId: text()
      .notNull()
      .references(() => media.id, { onDelete: 'cascade' }),
    versionNumber: integer().notNull(),
    versionNote: text(),
    fileName: text().notNull(),
    uploaderId: text()
      .notNull()
      .references(() => users.id),
    createdAt: text().notNull(),
  },
  table => [
    primaryKey({ columns: [table.mediaId, table.versionNumber] }),
    index('media_versions_by_uploader').on(table.uploaderId),
  ],
);

export type MediaVersionRow = typeof mediaVersions.$inferSelect;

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

/** PDFs whose thumbnails are not rendered yet. */
export const pendingThumbnails = sqliteTable('pending_thumbnails', {
  mediaId: text()
    .primaryKey()
    .references(() => media.id, { onDelete: 'cascade' }),
});
