import { rm, writeFile } from 'node:fs/promises';
import type { Context } from '../../context.js';

export function removeTemporaryFile(temporaryPath: string): Promise<void> {
  return rm(temporaryPath, { force: true });
}

/** Returns the path of a new temporary file. A failure leaves no partial file. */
export async function writeTemporaryFile({ blobStore }: Context, bytes: Buffer): Promise<string> {
  const temporaryPath = blobStore.createTemporaryPath();
  try {
    await writeFile(temporaryPath, bytes);
    return temporaryPath;
  } catch (error) {
    await removeTemporaryFile(temporaryPath);
    throw error;
  }
}
