import type { Context } from '../../context.js';
import type { MediaRow } from '../../database/tables/media.js';
import { readCaptureTime } from './captureTime.js';
import { runDecodingJob, type DecodingRequest } from './decodingQueue.js';
import { throwDecodingError } from './errors.js';
import { inspectImage, normalizeImage, openImage } from './normalization.js';
import { createTemporaryFile } from './temporaryFiles.js';
import { decodeForThumbnails, writeThumbnails, type ThumbnailPaths } from './thumbnails.js';

export interface FileType {
  mime: string;
  extension: string;
  /** True for a TIFF image with several pages, which is a document. */
  isMultiPage?: boolean;
}

export function getMediaKind({ mime, isMultiPage }: FileType): MediaRow['kind'] {
  return mime.startsWith('image/') && !isMultiPage ? 'photo' : 'document';
}

/** Temporary files that are ready for the blob store. The caller stores or removes them. */
export interface ProcessedFile extends FileType {
  contentPath: string;
  width: number | null;
  height: number | null;
  thumbnailPaths: ThumbnailPaths | null;
  /** From the metadata that the content no longer has. */
  captureTime?: string;
}

/** The uploader, and the signal that aborts when they disconnect. */
export type Requester = Pick<DecodingRequest, 'userId' | 'signal'>;

const JPEG_TYPE: FileType = { mime: 'image/jpeg', extension: 'jpg' };

async function processImage(
  context: Context,
  sourcePath: string,
  type: FileType,
  requester: Requester,
): Promise<ProcessedFile> {
  const source = await inspectImage(sourcePath, type.mime);
  const { header, memoryBytes } = source;
  return runDecodingJob({ ...requester, priority: 'interactive', memoryBytes }, signal =>
    createTemporaryFile(context, async contentPath => {
      const captureTime = await readCaptureTime(sourcePath);
      await normalizeImage(source, contentPath, signal);
      // This also proves that bytes which were not re-encoded can be decoded.
      const feedImage = await decodeForThumbnails(openImage(contentPath)).catch(throwDecodingError);
      const { width, height } = await openImage(contentPath).metadata();
      const thumbnailPaths = await writeThumbnails(context, feedImage).catch((error: unknown) => {
        context.logger.info({ reason: String(error) }, 'The photo is stored without thumbnails');
        return null;
      });
      const storedType = ['heif', 'tiff'].includes(header.format) ? JPEG_TYPE : type;
      return { ...storedType, width, height, contentPath, thumbnailPaths, captureTime };
    }),
  );
}

/** Makes an image upright, removes its metadata and renders thumbnails. A document is unchanged. */
export async function processFile(
  context: Context,
  sourcePath: string,
  type: FileType,
  requester: Requester,
): Promise<ProcessedFile> {
  if (getMediaKind(type) === 'photo') return processImage(context, sourcePath, type, requester);
  return { ...type, contentPath: sourcePath, width: null, height: null, thumbnailPaths: null };
}
