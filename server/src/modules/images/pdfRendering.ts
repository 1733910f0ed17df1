import type { Sharp } from 'sharp';
import { MEGABYTE } from './decodingQueue.js';
import type { Bitmap, PdfTask } from './worker.js';
import { openBitmap, resolveWorkerModule, runInWorker } from './workerThread.js';

const PDF_TIMEOUT_MS = 15_000;
/** Holds a copy of the file, and the images of one page. */
export const PDF_HEAP_BYTES = 300 * MEGABYTE;
/** The heap, the file, the thread and the page's bitmap. */
export const PDF_MEMORY_BYTES = PDF_HEAP_BYTES + 120 * MEGABYTE;

/** Renders the first page, from within a decoding job of `PDF_MEMORY_BYTES`. */
export async function renderPdfPage(input: PdfTask, signal: AbortSignal): Promise<Sharp> {
  const moduleUrl = resolveWorkerModule('worker', import.meta.url);
  const task = { moduleUrl, name: 'renderPdfPage', input, heapBytes: PDF_HEAP_BYTES };
  return openBitmap(await runInWorker<Bitmap>(task, { signal, timeoutMs: PDF_TIMEOUT_MS }));
}
