import { fileTypeFromFile } from 'file-type';
import type { Context } from '../../context.js';
import { createValidationError } from '../../http/errors.js';
import { runDecodingJob } from './decodingQueue.js';
import { throwDecodingError } from './errors.js';
import { inspectImage, normalizeImage, openImage } from './normalization.js';
import type { Requester } from './processing.js';
import { removeTemporaryFile, writeTemporaryFile } from './temporaryFiles.js';

const AVATAR_SIDE = 512;
const IMAGE_EXTENSIONS = new Set(['jpg', 'png', 'webp', 'gif', 'heic']);

/** Renders a square 512-pixel JPEG and returns its temporary path. The caller stores or removes it. */
export async function renderAvatar(
  context: Context,
  sourcePath: string,
  requester: Requester,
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
  const avatar = await runDecodingJob(request, async signal => {
    await normalizeImage(source, uprightPath, signal);
    return openImage(uprightPath)
      .resize(AVATAR_SIDE, AVATAR_SIDE)
      .flatten({ background: 'white' })
      .jpeg({ quality: 85 })
      .toBuffer()
      .catch(throwDecodingError);
  }).finally(() => removeTemporaryFile(uprightPath));
  return writeTemporaryFile(context, avatar);
}
