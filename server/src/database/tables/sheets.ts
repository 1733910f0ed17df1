import { eq, sql } from 'drizzle-orm';
import { blob, index, integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { media } from './media.js';
import { sheetChanges, sheetFailures, sheetSetStatuses, type Region } from './sheetColumns.js';

function createVersionColumns() {
  return {
    mediaId: text()
      .notNull()
      .references(() => media.id, { onDelete: 'cascade' }),
    versionNumber: integer().notNull(),
  };
}

/** The state of the background work on one version of a PDF. */
export const pdfIndexes = sqliteTable(
  'pdf_indexes',
  {
    ...createVersionColumns(),
    status: text({ enum: sheetSetStatuses }).notNull(),
    failure: text({ enum: sheetFailures }),
    /** Whether the pages' size or title blocks make this version a plan set. */
    isPlanDetected: integer({ mode: 'boolean' }).notNull().default(false),
    queuedAt: text().notNull(),
  },
  table => [
    primaryKey({ columns: [table.mediaId, table.versionNumber] }),
    index('pdf_indexes_pending')
      .on(table.queuedAt)
      .where(eq(table.status, sql`'pending'`)),
  ],
);

export type PdfIndexRow = typeof pdfIndexes.$inferSelect;

/** The words of a PDF's pages. Triggers copy them to the FTS5 table `pdf_page_words`. */
export const pdfPages = sqliteTable(
  'pdf_pages',
  {
    id: integer().primaryKey(),
    ...createVersionColumns(),
    pageNumber: integer().notNull(),
    text: text().notNull(),
  },
  table => [index('pdf_pages_by_media').on(table.mediaId)],
);

/** One page of one version of a plan set. It is visible once that version's index is `ready`. */
export const sheets = sqliteTable(
  'sheets',
  {
    ...createVersionColumns(),
    pageNumber: integer().notNull(),
    /** The same for one sheet in every version. */
    id: text().notNull(),
    /** The id before a corrected number joined the sheet to an earlier one. Late pins still use it. */
    formerId: text(),
    number: text(),
    title: text(),
    /** What the title block says, before any correction. */
    printedNumber: text(),
    printedTitle: text(),
    change: text({ enum: sheetChanges }),
    /** Where the title block prints dates, which are no change to the drawing. */
    dateRegions: text({ mode: 'json' }).$type<Region[]>().notNull(),
    /** The rest is null or 0 until the page is rendered. */
    imageKey: text(),
    thumbnailKey: text(),
    width: integer().notNull().default(0),
    height: integer().notNull().default(0),
    fingerprint: blob({ mode: 'buffer' }),
  },
  table => [
    primaryKey({ columns: [table.mediaId, table.versionNumber, table.pageNumber] }),
    index('sheets_by_id').on(table.id),
  ],
);

export type SheetRow = typeof sheets.$inferSelect;
