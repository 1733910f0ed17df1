import { stat } from 'node:fs/promises';
import type { Context } from '../../context.js';
import type { BlobKeys, Content } from '../../database/tables/media.js';
import type { ProcessedFile } from '../images/processing.js';
import { removeTemporaryFile } from '../images/temporaryFiles.js';

export function listBlobKeys({ storageKey, feedThumbnailKey, gridThumbnailKey }: BlobKeys) {
  return [storageKey, feedThumbnailKey, gridThumbnailKey].filter(key => key !== null);
}

/** Removes blobs that no row refers to. A failure is logged, because it does not affect the write. */
export async function removeBlobs({ blobStore, logger }: Context, keys: string[]): Promise<void> {
  for (const key of keys) {
    await blobStore
      .remove(key)
      .catch((error: unknown) => logger.error({ err: error, key }, 'Blob removal failed'));
  }
}

/** Creates the blobs of rows that are not committed yet. */
export class BlobBatch {
  private readonly createdKeys: string[] = [];

  private constructor(private readonly context: Context) {}

  /** Runs `commit` with a new batch, and removes the batch's blobs if it throws. */
  static async run<Result>(context: Context, commit: (batch: BlobBatch) => Promise<Result>) {
    const batch = new BlobBatch(context);
    try {
      return await commit(batch);
    } catch (error) {
      await removeBlobs(context, batch.createdKeys);
      throw error;
    }
  }

  /** Stores a processed file and its thumbnails. No temporary file of `file` remains. */
  async storeContent(file: ProcessedFile): Promise<Content> {
    const { mime, width, height, contentPath, thumbnailPaths } = file;
    const store = (filePath: string) => this.track(this.context.blobStore.store(filePath));
    try {
      return {
        mime,
        width,
        height,
        sizeBytes: (await stat(contentPath)).size,
        storageKey: await store(contentPath),
        feedThumbnailKey: thumbnailPaths && (await store(thumbnailPaths.feed)),
        gridThumbnailKey: thumbnailPaths && (await store(thumbnailPaths.grid)),
      };
    } finally {
      for (const filePath of [contentPath, thumbnailPaths?.feed, thumbnailPaths?.grid]) {
        if (filePath) await removeTemporaryFile(filePath);
      }
    }
  }

  async copyBlobs(source: BlobKeys): Promise<BlobKeys> {
    const copy = (key: string) => this.track(this.context.blobStore.copy(key));
    return {
      storageKey: await copy(source.storageKey),
      feedThumbnailKey: source.feedThumbnailKey && (await copy(source.feedThumbnailKey)),
      gridThumbnailKey: source.gridThumbnailKey && (await copy(source.gridThumbnailKey)),
    };
  }

  private async track(creation: Promise<string>): Promise<string> {
    const key = await creation;
    this.createdKeys.push(key);
    return key;
  }
}
