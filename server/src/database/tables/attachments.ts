import { index, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { media, parentTypes } from './media.js';

/** Files that an item lists without owning them: documents chosen from Docs. */
export const mediaReferences = sqliteTable(
  'media_references',
  {
    mediaId: text()
      .notNull()
      .references(() => media.id, { onDelete: 'cascade' }),
    parentType: text({ enum: parentTypes }).notNull(),
    parentId: text().notNull(),
  },
  table => [
    primaryKey({ columns: [table.mediaId, table.parentType, table.parentId] }),
    index('media_references_by_parent').on(table.parentId),
  ],
);
