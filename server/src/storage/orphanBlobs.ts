import path from 'node:path';
import type { Context } from '../context.js';
import { users } from '../database/tables/auth.js';
import { listReferencedKeys, listStoredKeys } from './blobInventory.js';
import { BLOB_DIRECTORY_NAME } from './blobStore.js';

/**
 * Removes the blobs that a killed server stored without their rows. Call it before the server
 * listens, because the blobs of a running upload have no row either.
 */
export async function removeOrphanBlobs({ config, database, blobStore, logger }: Context) {
  const referencedKeys = listReferencedKeys(database.$client);
  const storedKeys = await listStoredKeys(path.join(config.dataDirectory, BLOB_DIRECTORY_NAME));
  const orphanKeys = storedKeys.filter(key => !referencedKeys.has(key));
  if (orphanKeys.length === 0) return;
  const blobCount = orphanKeys.length;
  if (!database.select().from(users).get()) {
    logger.error({ blobCount }, 'DATA_DIRECTORY has blobs but a new database; the blobs are kept');
    return;
  }
  for (const key of orphanKeys) await blobStore.remove(key);
  logger.info({ blobCount }, 'Removed orphan blobs');
}
