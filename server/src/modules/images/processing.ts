import sharp from 'sharp';
import type { Context } from '../../context.js';
import { createValidationError } from '../../http/errors.js';
import { limits } from '../../limits.js';
import type { FileType } from '../media/fileTypes.js';

/** Temporary files that are ready for the blob store. The caller stores or removes them. */
export interface ProcessedFile extends FileType {
  contentPath: string;
  width: number | null;
  height: number | null;
  thumbnailPaths: { feed: string; grid: string } | null;
}

const THUMBNAIL_SIZES = { feed: 1080, grid: 400 };

/** Makes an image upright, removes its metadata and renders thumbnails. A document is unchanged. */
export async function processFile(
  context: Context,
  sourcePath: string,
  type: FileType,
): Promise<ProcessedFile> {
  if (!type.mime.startsWith('image/')) {
    return { ...type, contentPath: sourcePath, width: null, height: null, thumbnailPaths: null };
  }
  const image = sharp(sourcePath, { autoOrient: true, limitInputPixels: limits.imagePixels });
  const contentPath = context.blobStore.createTemporaryPath();
  const { width, height } = await image
    .clone()
    .toFile(contentPath)
    .catch((error: unknown) => {
      throw createValidationError(
        'file',
        `file cannot be decoded: ${String(error)}`,
        "This photo is damaged and can't be opened.",
      );
    });

  async function renderThumbnail(size: number): Promise<string> {
    const thumbnailPath = context.blobStore.createTemporaryPath();
    await image
      .clone()
      .resize(size, size, { fit: 'inside', withoutEnlargement: true })
      .jpeg()
      .toFile(thumbnailPath);
    return thumbnailPath;
  }

  const thumbnailPaths = {
    feed: await renderThumbnail(THUMBNAIL_SIZES.feed),
    grid: await renderThumbnail(THUMBNAIL_SIZES.grid),
  };
  return { ...type, contentPath, width, height, thumbnailPaths };
}
