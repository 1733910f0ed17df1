import type { Context } from '../context.js';
import { createStorageFullError } from '../http/errors.js';

const MAX_RESERVE_BYTES = 1_000_000_000;
/** Applies to a disk under 10 GB. */
const RESERVE_FRACTION = 0.1;

/** Whether `byteCount` more bytes fit above the reserve that the database needs. */
export async function hasFreeSpace({ blobStore }: Context, byteCount: number): Promise<boolean> {
  const { totalBytes, freeBytes } = await blobStore.getDiskSpace();
  return freeBytes - byteCount >= Math.min(MAX_RESERVE_BYTES, totalBytes * RESERVE_FRACTION);
}

/** Throws 507 when the free space has reached the reserve. */
export async function assertFreeSpace(context: Context): Promise<void> {
  if (!(await hasFreeSpace(context, 0))) throw createStorageFullError();
}
