import { eq } from 'drizzle-orm';
import type { Context } from '../../context.js';
import { pendingThumbnails, type MediaRow } from '../../database/tables/media.js';
import { runWrite, type Write } from '../../database/write.js';
import type { Job } from '../../jobs/job.js';
import { runDecodingJob } from '../images/decodingQueue.js';
import { PDF_MEMORY_BYTES, renderPdfPage } from '../images/pdfRendering.js';
import { FEED_LONGEST_SIDE, writeThumbnails, type ThumbnailPaths } from '../images/thumbnails.js';
import { findRow, updateRow } from '../sync/rows.js';
import { BlobBatch, listBlobKeys, removeBlobs } from './blobs.js';

/** Resolves with null for a PDF that is locked, damaged or over the time or memory limit. */
function renderThumbnails(context: Context, row: MediaRow) {
  const request = {
    userId: row.revisedBy ?? row.uploaderId,
    priority: 'background',
    memoryBytes: PDF_MEMORY_BYTES,
    signal: context.backgroundTasks.shutdownSignal,
  } as const;
  return runDecodingJob(request, async signal => {
    // The file can be replaced, moved or purged while it waits.
    if (findRow(context, 'media', row.id)?.storageKey !== row.storageKey) return null;
    const sourcePath = context.blobStore.getPath(row.storageKey);
    const page = await renderPdfPage({ sourcePath, longestSide: FEED_LONGEST_SIDE }, signal).catch(
      (error: unknown) => {
        signal.throwIfAborted();
        context.logger.info(
          { mediaId: row.id, reason: String(error) },
          'The PDF has no thumbnails',
        );
        return null;
      },
    );
    return page && writeThumbnails(context, page);
  });
}

async function storeThumbnails(context: Context, source: MediaRow, paths: ThumbnailPaths | null) {
  const unusedKeys = await BlobBatch.run(context, async batch => {
    const keys = await batch.storeThumbnails(paths);
    return runWrite(context, null, write => {
      const row = findRow(write, 'media', source.id);
      if (row?.storageKey !== source.storageKey) return listBlobKeys(keys);
      write.database.delete(pendingThumbnails).where(eq(pendingThumbnails.mediaId, row.id)).run();
      if (paths) updateRow(write, 'media', row, keys);
      return [];
    });
  });
  await removeBlobs(context, unusedKeys);
}

function findPendingFile(context: Context, mediaId: string): MediaRow | undefined {
  const isOfFile = eq(pendingThumbnails.mediaId, mediaId);
  const pendingRow = context.database.select().from(pendingThumbnails).where(isOfFile).get();
  return pendingRow && findRow(context, 'media', mediaId);
}

function startRendering(context: Context, mediaId: string): void {
  void context.backgroundTasks.run(`thumbnails/${mediaId}`, async () => {
    // A file that changed during the rendering is still pending afterwards.
    for (let row; (row = findPendingFile(context, mediaId));) {
      await storeThumbnails(context, row, await renderThumbnails(context, row));
    }
  });
}

/** Renders a PDF's thumbnails after the commit. Call it when a file's content is set. */
export function queueThumbnails(write: Write, { id: mediaId, mime, feedThumbnailKey }: MediaRow) {
  if (mime !== 'application/pdf' || feedThumbnailKey) {
    write.database.delete(pendingThumbnails).where(eq(pendingThumbnails.mediaId, mediaId)).run();
    return;
  }
  write.database.insert(pendingThumbnails).values({ mediaId }).onConflictDoNothing().run();
  write.afterCommit(() => startRendering(write, mediaId));
}

/** Resumes the renderings that a restart or a full disk interrupted. */
export const thumbnailJob: Job = {
  name: 'PDF thumbnails',
  schedule: '*/15 * * * *',
  run(context) {
    const rows = context.database.select().from(pendingThumbnails).all();
    for (const { mediaId } of rows) startRendering(context, mediaId);
  },
};
