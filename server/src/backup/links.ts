import { existsSync } from 'node:fs';
import { link, mkdir, readdir, rm } from 'node:fs/promises';
import path from 'node:path';
import type { Job } from '../jobs/job.js';
import { listStoredKeys } from '../storage/blobInventory.js';
import { BLOB_DIRECTORY_NAME, getBlobPath } from '../storage/blobStore.js';
import { DirectoryLockedError, lockDirectory } from '../storage/directoryLock.js';

/** Release 1.0.0 appended its process id to this name. */
export const LINK_DIRECTORY_NAME = 'backup-links';

/** Makes a hard link to each blob, which keeps its bytes if the server removes it. */
export async function linkBlobs(dataDirectory: string): Promise<void> {
  const blobDirectory = path.join(dataDirectory, BLOB_DIRECTORY_NAME);
  for (const key of await listStoredKeys(blobDirectory)) {
    const blobPath = getBlobPath(blobDirectory, key);
    const linkPath = getBlobPath(path.join(dataDirectory, LINK_DIRECTORY_NAME), key);
    if (existsSync(linkPath)) continue;
    await mkdir(path.dirname(linkPath), { recursive: true });
    await link(blobPath, linkPath).catch((error: unknown) => {
      // The server removed the blob after it was listed, so no later snapshot refers to it.
      if (existsSync(blobPath)) throw error;
    });
  }
}

async function listLinkDirectories(dataDirectory: string): Promise<string[]> {
  const names = await readdir(dataDirectory);
  return names.filter(name => name.startsWith(LINK_DIRECTORY_NAME));
}

/** The caller holds the backup lock. */
export async function removeLinks(dataDirectory: string): Promise<void> {
  for (const name of await listLinkDirectories(dataDirectory)) {
    await rm(path.join(dataDirectory, name), { recursive: true });
  }
}

/** Removes the links of a killed backup, which would keep purged files on disk. */
export const backupLinkJob: Job = {
  name: 'backup links',
  schedule: '*/15 * * * *',
  async run({ config: { dataDirectory } }) {
    if ((await listLinkDirectories(dataDirectory)).length === 0) return;
    try {
      const unlock = lockDirectory(dataDirectory, 'backup', 0);
      await removeLinks(dataDirectory).finally(unlock);
    } catch (error) {
      if (!(error instanceof DirectoryLockedError)) throw error;
    }
  },
};
