import { and, desc, eq, sql } from 'drizzle-orm';
import type { Context } from '../../../context.js';
import { media, type MediaRow } from '../../../database/tables/media.js';
import { pdfIndexes, sheets, type PdfIndexRow } from '../../../database/tables/sheets.js';
import { runWrite, type Write } from '../../../database/write.js';
import type { Job } from '../../../jobs/job.js';
import { findRow } from '../../sync/rows.js';
import { deleteSheets, listVersionSheets, matchVersion, updateSheetRow } from '../rows.js';
import { publishSheetSet } from '../sheetSets.js';
import { identifySheets } from './identification.js';
import { SourceChangedError, UnreadablePdfError, type IndexTarget } from './pdfTasks.js';
import { readVersion } from './reading.js';
import { renderNextSheets } from './rendering.js';

/** A literal, because SQLite uses the partial index only for a constant. */
const isPending = sql`${pdfIndexes.status} = 'pending'`;

/** A user's latest upload goes first. A file's versions go in order, because each builds on the last. */
function findNextTarget({ database }: Context, userId: string): IndexTarget | undefined {
  const file = database
    .select({ mediaId: pdfIndexes.mediaId })
    .from(pdfIndexes)
    .crossJoin(media)
    .where(and(isPending, eq(media.id, pdfIndexes.mediaId), eq(media.uploaderId, userId)))
    .orderBy(desc(pdfIndexes.queuedAt))
    .limit(1)
    .get();
  const index =
    file &&
    database
      .select()
      .from(pdfIndexes)
      .where(and(isPending, eq(pdfIndexes.mediaId, file.mediaId)))
      .orderBy(pdfIndexes.versionNumber)
      .get();
  return index && { mediaId: index.mediaId, versionNumber: index.versionNumber, userId };
}

function finishIndex(
  write: Write,
  target: IndexTarget,
  result: Pick<PdfIndexRow, 'status' | 'failure'>,
) {
  write.database.update(pdfIndexes).set(result).where(matchVersion(pdfIndexes, target)).run();
  const file = findRow(write, 'media', target.mediaId);
  if (file) publishSheetSet(write, file);
}

/** Does the next part of a version's work. What remains follows from the stored rows. */
async function advanceIndex(context: Context, target: IndexTarget): Promise<void> {
  const storedSheets = listVersionSheets(context, target);
  if (storedSheets.some(sheet => !sheet.imageKey)) return renderNextSheets(context, target);
  if (storedSheets.length === 0 && (await readVersion(context, target))) return;
  const identifiedSheets = await identifySheets(context, target);
  runWrite(context, null, write => {
    for (const sheet of identifiedSheets) {
      const { id, number, title, change } = sheet;
      updateSheetRow(write, sheet, { id, number, title, change });
    }
    finishIndex(write, target, { status: 'ready', failure: null });
  });
}

async function failIndex(
  context: Context,
  target: IndexTarget,
  { failure, message }: UnreadablePdfError,
) {
  context.logger.info({ ...target, failure, reason: message }, 'The PDF has no sheets');
  const blobKeys = runWrite(context, null, write => {
    finishIndex(write, target, { status: 'failed', failure });
    return deleteSheets(write, matchVersion(sheets, target));
  });
  for (const key of blobKeys) await context.blobStore.remove(key);
}

/** Works through the pending PDFs that `userId` owns. Any other error leaves them to `indexingJob`. */
function startIndexing(context: Context, userId: string): void {
  void context.backgroundTasks.run(`pdfIndexes/${userId}`, async () => {
    for (let target; (target = findNextTarget(context, userId));) {
      try {
        await advanceIndex(context, target);
      } catch (error) {
        if (error instanceof UnreadablePdfError) await failIndex(context, target, error);
        else if (!(error instanceof SourceChangedError)) throw error;
      }
    }
  });
}

/**
 * Reads a PDF's words and sheets after the commit, unless its current version has its sheets. Call
 * it when a file's content or `planChoice` is set. Returns the updated row.
 */
export function queueIndexing(write: Write, file: MediaRow): MediaRow {
  if (file.kind !== 'document') return file;
  const key = { mediaId: file.id, versionNumber: file.versionNumber };
  if (file.mime === 'application/pdf' && listVersionSheets(write, key).length === 0) {
    const state = { status: 'pending', failure: null, queuedAt: write.now } as const;
    write.database
      .insert(pdfIndexes)
      .values({ ...key, ...state })
      .onConflictDoUpdate({ target: [pdfIndexes.mediaId, pdfIndexes.versionNumber], set: state })
      .run();
    write.afterCommit(() => startIndexing(write, file.uploaderId));
  }
  return publishSheetSet(write, file);
}

/** Resumes the work that a restart or a full disk interrupted, or that a migration queued. */
export const indexingJob: Job = {
  name: 'PDF indexes',
  schedule: '*/15 * * * *',
  run(context) {
    const owners = context.database
      .selectDistinct({ userId: media.uploaderId })
      .from(pdfIndexes)
      .innerJoin(media, eq(media.id, pdfIndexes.mediaId))
      .where(isPending)
      .all();
    for (const { userId } of owners) startIndexing(context, userId);
  },
};
