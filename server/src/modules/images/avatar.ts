import sharp from 'sharp';
import type { Context } from '../../context.js';
import { createValidationError } from '../../http/errors.js';

/** Renders a square 512-pixel JPEG and returns its temporary path. The caller stores or removes it. */
export async function renderAvatar(context: Context, sourcePath: string): Promise<string> {
  const outputPath = context.blobStore.createTemporaryPath();
  await sharp(sourcePath, { autoOrient: true })
    .resize(512, 512)
    .jpeg()
    .toFile(outputPath)
    .catch((error: unknown) => {
      throw createValidationError(
        'file',
        `file cannot be decoded: ${String(error)}`,
        "This photo is damaged and can't be opened.",
      );
    });
  return outputPath;
}
