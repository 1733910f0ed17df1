import { fileTypeFromFile } from 'file-type';
import type { Sharp } from 'sharp';
import type { Context } from '../../context.js';
import { createValidationError } from '../../http/errors.js';
import { runDecodingJob } from './decodingQueue.js';
import { throwDecodingError } from './errors.js';
import { inspectImage, normalizeImage, openImage } from './normalization.js';
import type { Requester } from './processing.js';
import { removeTemporaryFile, writeTemporaryFile } from './temporaryFiles.js';

const AVATAR_SIDE = 512;
const LOGO_SIZE = { width: 600, height: 200 };
const IMAGE_EXTENSIONS = new Set(['jpg', 'png', 'webp', 'gif', 'heic']);

export function encodeAvatar(image: Sharp): Sharp {
  return image
    .resize(AVATAR_SIDE, AVATAR_SIDE)
    .flatten({ background: 'white' })
    .jpeg({ quality: 85 });
}

/** A logo keeps its proportions, on the white of the paper that it was drawn for. */
export function encodeLogo(image: Sharp): Sharp {
  return image
    .resize(LOGO_SIZE.width, LOGO_SIZE.height, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .png({ palette: true });
}

/** Renders an uploaded image with `encode`, and returns a temporary path for the caller to remove. */
export async function renderProfileImage(
  context: Context,
  sourcePath: string,
  requester: Requester,
  encode: (image: Sharp) => Sharp,
): Promise<string> {
  const type = await fileTypeFromFile(sourcePath);
  if (!type || !IMAGE_EXTENSIONS.has(type.ext)) {
    throw createValidationError(
      'file',
      `file has the type "${type?.mime ?? 'unknown'}", which is not an accepted image type`,
      'Choose a photo (JPEG, PNG, WebP, GIF or HEIC).',
    );
  }
  const source = await inspectImage(sourcePath, type.mime);
  const request = {
    ...requester,
    priority: 'interactive',
    memoryBytes: source.memoryBytes,
  } as const;
  const uprightPath = context.blobStore.createTemporaryPath();
  const bytes = await runDecodingJob(request, async signal => {
    await normalizeImage(source, uprightPath, signal);
    return encode(openImage(uprightPath)).toBuffer().catch(throwDecodingError);
  }).finally(() => removeTemporaryFile(uprightPath));
  return writeTemporaryFile(context, bytes);
}
