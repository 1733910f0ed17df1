import { and, eq } from 'drizzle-orm';
import type { Context } from '../../../context.js';
import { mediaVersions } from '../../../database/tables/media.js';
import type { SheetFailure } from '../../../database/tables/sheetColumns.js';
import { MEGABYTE, runDecodingJob } from '../../images/decodingQueue.js';
import { PDF_HEAP_BYTES, PDF_MEMORY_BYTES } from '../../images/pdfRendering.js';
import type { Bitmap } from '../../images/worker.js';
import { resolveWorkerModule, runInWorker } from '../../images/workerThread.js';
import { findRow } from '../../sync/rows.js';
import { pdfErrorMessages } from '../pdf/pdfium.js';
import { compilePdfium } from '../pdf/pdfiumCode.js';
import type { VersionKey } from '../rows.js';
import type { PageBatch } from './worker.js';

const TASK_TIMEOUT_MS = 30_000;
/** One page renders while the previous page's bitmap is encoded. */
const INDEXING_MEMORY_BYTES = PDF_MEMORY_BYTES + 60 * MEGABYTE;

/** One version of a PDF, and the user whose share of the decoding queue its work takes. */
export interface IndexTarget extends VersionKey {
  userId: string;
}

interface TaskResults {
  readPages: PageBatch;
  renderSheet: Bitmap;
}

/** The PDF itself is the reason that it has no sheets, so that another attempt would fail too. */
export class UnreadablePdfError extends Error {
  constructor(
    readonly failure: SheetFailure,
    message: string,
  ) {
    super(message);
  }
}

/** The file was moved or purged during a task. */
export class SourceChangedError extends Error {}

function findSourceKey(context: Context, { mediaId, versionNumber }: VersionKey) {
  const file = findRow(context, 'media', mediaId);
  if (file?.versionNumber === versionNumber) return file.storageKey;
  return context.database
    .select()
    .from(mediaVersions)
    .where(and(eq(mediaVersions.mediaId, mediaId), eq(mediaVersions.versionNumber, versionNumber)))
    .get()?.storageKey;
}

export function getFailure(message: string): SheetFailure {
  if (message === pdfErrorMessages.locked) return 'locked';
  return /timeoutMs|out of memory/i.test(message) ? 'too_complex' : 'damaged';
}

export function runIndexingJob<Result>(
  { backgroundTasks }: Context,
  { userId }: IndexTarget,
  job: (signal: AbortSignal) => Promise<Result>,
): Promise<Result> {
  const signal = backgroundTasks.shutdownSignal;
  return runDecodingJob(
    { userId, priority: 'background', memoryBytes: INDEXING_MEMORY_BYTES, signal },
    job,
  );
}

/** Runs a task of worker.ts, from within an indexing job. */
export async function runPdfTask<Name extends keyof TaskResults>(
  context: Context,
  name: Name,
  page: VersionKey & { pageNumber: number },
  signal: AbortSignal,
): Promise<TaskResults[Name]> {
  const code = await compilePdfium();
  const sourceKey = findSourceKey(context, page);
  if (!sourceKey) throw new SourceChangedError();
  const input = {
    code,
    sourcePath: context.blobStore.getPath(sourceKey),
    pageNumber: page.pageNumber,
  };
  const moduleUrl = resolveWorkerModule('worker', import.meta.url);
  try {
    return await runInWorker<TaskResults[Name]>(
      { moduleUrl, name, input, heapBytes: PDF_HEAP_BYTES },
      { signal, timeoutMs: TASK_TIMEOUT_MS },
    );
  } catch (error) {
    signal.throwIfAborted();
    if (findSourceKey(context, page) !== sourceKey) throw new SourceChangedError();
    const { message } = error as Error;
    throw new UnreadablePdfError(getFailure(message), message);
  }
}
