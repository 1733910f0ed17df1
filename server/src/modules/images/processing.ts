import type { Context } from '../../context.js';
import { runDecodingJob } from './decodingQueue.js';
import { throwDecodingError } from './errors.js';
import { normalizeImage, openImage, readImageHeader } from './normalization.js';
import { writeTemporaryFile } from './temporaryFiles.js';
import {
  decodeForThumbnails,
  FEED_LONGEST_SIDE,
  writeThumbnails,
  type ThumbnailPaths,
} from './thumbnails.js';
import { renderPdfPage } from './workerPool.js';

export interface FileType {
  mime: string;
  extension: string;
}

/** Temporary files that are ready for the blob store. The caller stores or removes them. */
export interface ProcessedFile extends FileType {
  contentPath: string;
  width: number | null;
  height: number | null;
  thumbnailPaths: ThumbnailPaths | null;
}

const JPEG_TYPE: FileType = { mime: 'image/jpeg', extension: 'jpg' };

/** A file is stored even when its thumbnails fail, as they do for a locked PDF. */
function skipThumbnails(context: Context, { mime }: FileType, error: unknown): null {
  context.logger.info({ mime, reason: String(error) }, 'The file is stored without thumbnails');
  return null;
}

async function processImage(
  context: Context,
  sourcePath: string,
  type: FileType,
): Promise<ProcessedFile> {
  const header = await readImageHeader(sourcePath, type.mime);
  return runDecodingJob(async () => {
    const content = await normalizeImage(sourcePath, header);
    // This also proves that bytes which were not re-encoded can be decoded.
    const feedImage = await decodeForThumbnails(openImage(content)).catch(throwDecodingError);
    const { width, height } = await openImage(content).metadata();
    return {
      ...(header.format === 'heif' ? JPEG_TYPE : type),
      width,
      height,
      contentPath: await writeTemporaryFile(context, content),
      thumbnailPaths: await writeThumbnails(context, feedImage).catch((error: unknown) =>
        skipThumbnails(context, type, error),
      ),
    };
  });
}

function writePdfThumbnails(context: Context, sourcePath: string): Promise<ThumbnailPaths> {
  return runDecodingJob(async () =>
    writeThumbnails(context, await renderPdfPage({ sourcePath, longestSide: FEED_LONGEST_SIDE })),
  );
}

/** Makes an image upright, removes its metadata and renders thumbnails. A document is unchanged. */
export async function processFile(
  context: Context,
  sourcePath: string,
  type: FileType,
): Promise<ProcessedFile> {
  if (type.mime.startsWith('image/')) return processImage(context, sourcePath, type);
  const thumbnailPaths =
    type.mime === 'application/pdf'
      ? await writePdfThumbnails(context, sourcePath).catch((error: unknown) =>
          skipThumbnails(context, type, error),
        )
      : null;
  return { ...type, contentPath: sourcePath, width: null, height: null, thumbnailPaths };
}
