import { randomUUID } from 'node:crypto';
import { setImmediate } from 'node:timers/promises';
import { eq, inArray } from 'drizzle-orm';
import type { Context } from '../../../context.js';
import { pdfIndexes, pdfPages, sheets } from '../../../database/tables/sheets.js';
import { runWrite } from '../../../database/write.js';
import { limits } from '../../../limits.js';
import { findRow } from '../../sync/rows.js';
import { matchVersion } from '../rows.js';
import { isPlan, publishSheetSet } from '../sheetSets.js';
import { isDisciplineNumber } from '../titleBlocks/sheetNumbers.js';
import { nameSheets, type SheetName } from '../titleBlocks/titleBlocks.js';
import { runIndexingJob, runPdfTask, UnreadablePdfError, type IndexTarget } from './pdfTasks.js';
import type { PageReading } from './worker.js';

type Page = Omit<PageReading, 'text'>;

/** 11 × 17 inches in points, less a margin that admits A3 and cropped scans. */
const MIN_SHORT_SIDE = 770;
const MIN_LONG_SIDE = 1180;
/** The part of a PDF's pages that must be large or numbered. A report may hold one drawing. */
const MIN_SHEET_FRACTION = 0.25;
const DELETION_BATCH_SIZE = 50;

function detectPlan(pages: (Page & SheetName)[]): boolean {
  const sheetPages = pages.filter(
    ({ width, height, number }) =>
      (Math.min(width, height) >= MIN_SHORT_SIDE && Math.max(width, height) >= MIN_LONG_SIDE) ||
      (number !== null && isDisciplineNumber(number)),
  );
  return sheetPages.length > 0 && sheetPages.length >= pages.length * MIN_SHEET_FRACTION;
}

/** Deletes the words of an earlier version or an interrupted reading, in short transactions. */
async function deleteWords({ database }: Context, mediaId: string): Promise<void> {
  const batch = database
    .select({ id: pdfPages.id })
    .from(pdfPages)
    .where(eq(pdfPages.mediaId, mediaId))
    .limit(DELETION_BATCH_SIZE);
  while (database.delete(pdfPages).where(inArray(pdfPages.id, batch)).run().changes > 0)
    await setImmediate();
}

/** Only the current version is searched. */
function storeWords(
  context: Context,
  { mediaId, versionNumber }: IndexTarget,
  pages: PageReading[],
) {
  if (findRow(context, 'media', mediaId)?.versionNumber !== versionNumber) return;
  const rows = pages
    .filter(page => page.text)
    .map(({ pageNumber, text }) => ({ mediaId, versionNumber, pageNumber, text }));
  if (rows.length > 0) context.database.insert(pdfPages).values(rows).run();
}

async function readAllPages(context: Context, target: IndexTarget): Promise<Page[]> {
  const pages: Page[] = [];
  for (let pageCount = 1; pages.length < Math.min(pageCount, limits.searchedPageCount);) {
    const firstPage = { ...target, pageNumber: pages.length + 1 };
    const batch = await runIndexingJob(context, target, signal =>
      runPdfTask(context, 'readPages', firstPage, signal),
    );
    storeWords(context, target, batch.pages);
    pages.push(...batch.pages.map(({ text, ...page }) => page));
    pageCount = batch.pageCount;
  }
  return pages;
}

/**
 * Stores a version's words. For a plan it also inserts the sheets, without images. Resolves with
 * whether it did.
 */
export async function readVersion(context: Context, target: IndexTarget): Promise<boolean> {
  const { mediaId, versionNumber } = target;
  await deleteWords(context, mediaId);
  const unnamedPages = await readAllPages(context, target);
  const names = nameSheets(unnamedPages.map(page => page.titleBlock));
  const pages = unnamedPages.map((page, index) => ({ ...page, ...names[index]! }));
  context.database
    .update(pdfIndexes)
    .set({ isPlanDetected: detectPlan(pages) })
    .where(matchVersion(pdfIndexes, target))
    .run();

  const file = findRow(context, 'media', mediaId);
  if (!file || !isPlan(context, file)) return false;
  if (pages.length === 0) throw new UnreadablePdfError('damaged', 'The PDF has no pages');
  if (pages.length > limits.sheetCount) {
    throw new UnreadablePdfError(
      'too_many_pages',
      `The PDF has more than ${limits.sheetCount} pages`,
    );
  }
  const rows = pages.map(({ pageNumber, number, title, dateRegions }) => ({
    mediaId,
    versionNumber,
    pageNumber,
    id: randomUUID(),
    printedNumber: number,
    printedTitle: title,
    dateRegions,
  }));
  runWrite(context, null, write => {
    write.database.insert(sheets).values(rows).run();
    publishSheetSet(write, file);
  });
  return true;
}
