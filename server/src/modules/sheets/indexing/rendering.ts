import sharp from 'sharp';
import type { Context } from '../../../context.js';
import type { SheetRow } from '../../../database/tables/sheets.js';
import { assertFreeSpace } from '../../../storage/freeSpace.js';
import { writeTemporaryFile } from '../../images/temporaryFiles.js';
import type { Bitmap } from '../../images/worker.js';
import { openBitmap } from '../../images/workerThread.js';
import { createFingerprint } from '../revisions/fingerprints.js';
import { listVersionSheets, updateSheetRow } from '../rows.js';
import { runIndexingJob, runPdfTask, type IndexTarget } from './pdfTasks.js';

const THUMBNAIL_LONGEST_SIDE = 1024;
/** A higher effort takes half as long again, for files that are a fifth smaller. */
export const WEBP_OPTIONS = { quality: 80, effort: 0 };
/** After this time a job starts no further page, so that other users' jobs can run. */
const JOB_DURATION_MS = 4000;

async function storeImages(context: Context, sheet: SheetRow, bitmap: Bitmap): Promise<void> {
  const { blobStore } = context;
  await assertFreeSpace(context);
  const image = await openBitmap(bitmap).webp(WEBP_OPTIONS).toBuffer();
  const thumbnail = await sharp(image)
    .resize(THUMBNAIL_LONGEST_SIDE, THUMBNAIL_LONGEST_SIDE, { fit: 'inside' })
    .webp(WEBP_OPTIONS)
    .toBuffer();
  const fingerprint = await createFingerprint(thumbnail);
  const imageKey = await blobStore.store(await writeTemporaryFile(context, image));
  const thumbnailKey = await blobStore.store(await writeTemporaryFile(context, thumbnail));
  const { width, height } = bitmap;
  const isStored = updateSheetRow(context, sheet, {
    imageKey,
    thumbnailKey,
    width,
    height,
    fingerprint,
  });
  // The file can be purged during the rendering.
  if (!isStored) await Promise.all([imageKey, thumbnailKey].map(key => blobStore.remove(key)));
}

/** Renders some of the sheets that have no image yet. Each page is encoded while the next renders. */
export function renderNextSheets(context: Context, target: IndexTarget): Promise<void> {
  return runIndexingJob(context, target, async signal => {
    const deadline = performance.now() + JOB_DURATION_MS;
    let storage = Promise.resolve();
    try {
      for (const sheet of listVersionSheets(context, target).filter(row => !row.imageKey)) {
        const rendering = runPdfTask(context, 'renderSheet', sheet, signal);
        await Promise.allSettled([rendering, storage]);
        await storage;
        storage = storeImages(context, sheet, await rendering);
        if (performance.now() > deadline) break;
      }
    } finally {
      await storage;
    }
  });
}
