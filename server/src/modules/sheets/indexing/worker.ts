// These tasks run in worker threads. See images/workerThread.ts.
import type { Region } from '../../../database/tables/sheetColumns.js';
import type { Bitmap } from '../../images/worker.js';
import { openDocument, withPage, type PdfPage } from '../pdf/pdfium.js';
import type { PdfiumCode } from '../pdf/pdfiumCode.js';
import { renderPage } from '../pdf/rendering.js';
import { readTextRuns } from '../pdf/textRuns.js';
import { findDateRegions } from '../titleBlocks/dateRegions.js';
import { readTitleBlock, type TitleBlock } from '../titleBlocks/titleBlocks.js';

export interface PageTask {
  code: PdfiumCode;
  sourcePath: string;
  pageNumber: number;
}

export interface PageReading {
  pageNumber: number;
  /** In points. */
  width: number;
  height: number;
  text: string;
  titleBlock: TitleBlock | null;
  dateRegions: Region[];
}

export interface PageBatch {
  pageCount: number;
  pages: PageReading[];
}

/** Android decodes a larger image at half its size. */
const SHEET_LONGEST_SIDE = 4096;
const BATCH_DURATION_MS = 2000;
/** One batch is stored in one transaction, which must be short. */
const BATCH_CHARACTER_COUNT = 200_000;
const BATCH_PAGE_COUNT = 200;

function readPage(page: PdfPage, pageNumber: number): PageReading {
  const { width, height } = page;
  const pageText = { width, height, runs: readTextRuns(page) };
  return {
    pageNumber,
    width,
    height,
    // NFKC replaces ligatures such as "ﬂ" with their letters.
    text: pageText.runs
      .map(run => run.text)
      .join(' ')
      .normalize('NFKC'),
    titleBlock: readTitleBlock(pageText),
    dateRegions: findDateRegions(pageText),
  };
}

/** Reads a batch of pages that starts at `pageNumber`. */
export async function readPages({
  code,
  sourcePath,
  pageNumber: firstPageNumber,
}: PageTask): Promise<PageBatch> {
  const document = await openDocument(code, sourcePath);
  const lastPageNumber = Math.min(document.pageCount, firstPageNumber + BATCH_PAGE_COUNT - 1);
  const deadline = performance.now() + BATCH_DURATION_MS;
  const pages: PageReading[] = [];
  let characterCount = 0;
  for (let pageNumber = firstPageNumber; pageNumber <= lastPageNumber; pageNumber++) {
    const reading = withPage(document, pageNumber, page => readPage(page, pageNumber));
    pages.push(reading);
    characterCount += reading.text.length;
    if (characterCount > BATCH_CHARACTER_COUNT || performance.now() > deadline) break;
  }
  return { pageCount: document.pageCount, pages };
}

export async function renderSheet({ code, sourcePath, pageNumber }: PageTask): Promise<Bitmap> {
  const document = await openDocument(code, sourcePath);
  return withPage(document, pageNumber, page => renderPage(page, SHEET_LONGEST_SIDE));
}
