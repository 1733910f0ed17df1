import { stat } from 'node:fs/promises';
import type { Context } from '../../context.js';
import type { BlobKeys, Content } from '../../database/tables/media.js';
import { assertFreeSpace } from '../../storage/freeSpace.js';
import type { ProcessedFile } from '../images/processing.js';
import { removeTemporaryFile } from '../images/temporaryFiles.js';
import type { ThumbnailPaths } from '../images/thumbnails.js';

export function listBlobKeys({
  storageKey,
  feedThumbnailKey,
  gridThumbnailKey,
}: Partial<BlobKeys>) {
  return [storageKey, feedThumbnailKey, gridThumbnailKey].filter(key => typeof key === 'string');
}

/** Removes blobs that no row refers to. A failure is logged, because it does not affect the write. */
export async function removeBlobs({ blobStore, logger }: Context, keys: string[]): Promise<void> {
  for (const key of keys) {
    await blobStore
      .remove(key)
      .catch((error: unknown) => logger.error({ err: error, key }, 'Blob removal failed'));
  }
}

async function removeTemporaryFiles(paths: (string | undefined)[]): Promise<void> {
  for (const filePath of paths) if (filePath) await removeTemporaryFile(filePath);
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
    try {
      const { size: sizeBytes } = await stat(contentPath);
      // A converted image can be far larger than its upload.
      await assertFreeSpace(this.context);
      const storageKey = await this.storeFile(contentPath);
      const thumbnailKeys = await this.storeThumbnails(thumbnailPaths);
      return { mime, width, height, sizeBytes, storageKey, ...thumbnailKeys };
    } finally {
      await removeTemporaryFiles([contentPath, thumbnailPaths?.feed, thumbnailPaths?.grid]);
    }
  }

  async storeThumbnails(paths: ThumbnailPaths | null): Promise<Omit<BlobKeys, 'storageKey'>> {
    try {
      return {
        feedThumbnailKey: paths && (await this.storeFile(paths.feed)),
        gridThumbnailKey: paths && (await this.storeFile(paths.grid)),
      };
    } finally {
      await removeTemporaryFiles([paths?.feed, paths?.grid]);
    }
  }

  storeFile(temporaryPath: string): Promise<string> {
    return this.track(this.context.blobStore.store(temporaryPath));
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
