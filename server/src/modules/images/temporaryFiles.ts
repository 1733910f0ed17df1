import { rm, writeFile } from 'node:fs/promises';
import type { Context } from '../../context.js';

export function removeTemporaryFile(temporaryPath: string): Promise<void> {
  return rm(temporaryPath, { force: true });
}

/** Passes an unused temporary path to `create`, and removes the file if `create` fails. */
export async function createTemporaryFile<Result>(
  { blobStore }: Context,
  create: (temporaryPath: string) => Promise<Result>,
): Promise<Result> {
  const temporaryPath = blobStore.createTemporaryPath();
  try {
    return await create(temporaryPath);
  } catch (error) {
    await removeTemporaryFile(temporaryPath);
    throw error;
  }
}

/** Returns the path of a new temporary file. A failure leaves no partial file. */
export function writeTemporaryFile(context: Context, bytes: Buffer): Promise<string> {
  return createTemporaryFile(context, async temporaryPath => {
    await writeFile(temporaryPath, bytes);
    return temporaryPath;
  });
}
