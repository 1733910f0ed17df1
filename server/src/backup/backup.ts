import { existsSync } from 'node:fs';
import { copyFile, link, mkdir, readdir, rename, rm } from 'node:fs/promises';
import path from 'node:path';
import Sqlite from 'better-sqlite3';
import { DATABASE_FILE_NAME } from '../database/database.js';
import { BLOB_DIRECTORY_NAME } from '../storage/blobStore.js';

async function listFiles(directory: string): Promise<string[]> {
  const entries = await readdir(directory, { recursive: true, withFileTypes: true });
  return entries
    .filter(entry => entry.isFile())
    .map(entry => path.relative(directory, path.join(entry.parentPath, entry.name)));
}

/** Applies `transferFile` to each file of `sourceDirectory` that `targetDirectory` lacks. */
async function transferMissingFiles(
  sourceDirectory: string,
  targetDirectory: string,
  transferFile: typeof link,
): Promise<void> {
  await mkdir(targetDirectory, { recursive: true });
  for (const relativePath of await listFiles(sourceDirectory)) {
    const [sourcePath, targetPath] = [
      path.join(sourceDirectory, relativePath),
      path.join(targetDirectory, relativePath),
    ];
    if (existsSync(targetPath)) continue;
    await mkdir(path.dirname(targetPath), { recursive: true });
    await transferFile(sourcePath, targetPath).catch((error: unknown) => {
      // The server removed the blob after it was listed, so no later snapshot refers to it.
      if (existsSync(sourcePath)) throw error;
    });
  }
}

async function assertEmptyDirectory(directory: string): Promise<void> {
  await mkdir(directory, { recursive: true });
  if ((await readdir(directory)).length > 0)
    throw new Error(`The directory "${directory}" is not empty`);
}

function openReadOnly(directory: string): Sqlite.Database {
  const filePath = path.join(directory, DATABASE_FILE_NAME);
  if (!existsSync(filePath))
    throw new Error(`The directory "${directory}" has no ${DATABASE_FILE_NAME}`);
  return new Sqlite(filePath, { readonly: true });
}

/**
 * Copies the database and the blobs of a running server to an empty directory. The database file
 * appears last, so an interrupted backup cannot be restored by mistake.
 */
export async function createBackup(dataDirectory: string, backupDirectory: string): Promise<void> {
  const database = openReadOnly(dataDirectory);
  const blobDirectory = path.join(dataDirectory, BLOB_DIRECTORY_NAME);
  const linkDirectory = path.join(dataDirectory, `backup-links-${process.pid}`);
  const partialPath = path.join(backupDirectory, `${DATABASE_FILE_NAME}.partial`);
  try {
    await assertEmptyDirectory(backupDirectory);
    // Hard links made before the snapshot keep blobs that are purged during the backup, and those
    // made after it add the blobs that were uploaded in between.
    await transferMissingFiles(blobDirectory, linkDirectory, link);
    database.prepare('VACUUM INTO ?').run(partialPath);
    await transferMissingFiles(blobDirectory, linkDirectory, link);
    await transferMissingFiles(
      linkDirectory,
      path.join(backupDirectory, BLOB_DIRECTORY_NAME),
      copyFile,
    );
    await rename(partialPath, path.join(backupDirectory, DATABASE_FILE_NAME));
  } finally {
    database.close();
    await rm(linkDirectory, { recursive: true, force: true });
  }
}

/** Copies a backup to an empty data directory, after checking the database's integrity. */
export async function restoreBackup(backupDirectory: string, dataDirectory: string): Promise<void> {
  const database = openReadOnly(backupDirectory);
  const integrity = String(database.pragma('integrity_check', { simple: true }));
  database.close();
  if (integrity !== 'ok')
    throw new Error(`The database in "${backupDirectory}" is damaged: ${integrity}`);
  await assertEmptyDirectory(dataDirectory);
  await transferMissingFiles(
    path.join(backupDirectory, BLOB_DIRECTORY_NAME),
    path.join(dataDirectory, BLOB_DIRECTORY_NAME),
    copyFile,
  );
  await copyFile(
    path.join(backupDirectory, DATABASE_FILE_NAME),
    path.join(dataDirectory, DATABASE_FILE_NAME),
  );
}
