import { existsSync, statSync } from 'node:fs';
import { copyFile, mkdir, readdir, rename, rm } from 'node:fs/promises';
import path from 'node:path';
import Sqlite from 'better-sqlite3';
import { DATABASE_FILE_NAME } from '../database/database.js';
import { listReferencedKeys, listStoredKeys } from '../storage/blobInventory.js';
import { BLOB_DIRECTORY_NAME, flushToDisk, getBlobPath } from '../storage/blobStore.js';
import { lockDirectory } from '../storage/directoryLock.js';
import { LINK_DIRECTORY_NAME, linkBlobs, removeLinks } from './links.js';

const PARTIAL_DATABASE_NAME = `${DATABASE_FILE_NAME}.partial`;
const PARTIAL_BLOB_NAME = 'blob.partial';
const PARTIAL_NAMES = [
  PARTIAL_DATABASE_NAME,
  `${PARTIAL_DATABASE_NAME}-journal`,
  PARTIAL_BLOB_NAME,
];
const BACKUP_ENTRY_NAMES = [DATABASE_FILE_NAME, BLOB_DIRECTORY_NAME, ...PARTIAL_NAMES];

function readDatabase<Result>(filePath: string, read: (client: Sqlite.Database) => Result): Result {
  if (!existsSync(filePath)) throw new Error(`The database "${filePath}" does not exist`);
  const client = new Sqlite(filePath, { readonly: true });
  try {
    return read(client);
  } finally {
    client.close();
  }
}

/** Creates `directory`, and throws if it has an entry other than `allowedNames`. */
async function prepareDirectory(directory: string, allowedNames: string[]): Promise<void> {
  await mkdir(directory, { recursive: true });
  const name = (await readdir(directory)).find(entry => !allowedNames.includes(entry));
  if (name) throw new Error(`The directory "${directory}" is not empty: it holds "${name}"`);
}

/** Keeps a wrong DATA_DIRECTORY from replacing the backup of another server. */
function assertSameServer(databasePath: string, previousPath: string): void {
  if (!existsSync(previousPath)) return;
  const [userIds, previousUserIds] = [databasePath, previousPath].map(filePath =>
    readDatabase(filePath, client => new Set(client.prepare('select id from users').pluck().all())),
  ) as [Set<unknown>, Set<unknown>];
  if (previousUserIds.size > 0 && ![...previousUserIds].some(id => userIds.has(id))) {
    throw new Error(
      `"${previousPath}" is not a backup of "${databasePath}": they share no account`,
    );
  }
}

function getFileSize(filePath: string): number | undefined {
  return statSync(filePath, { throwIfNoEntry: false })?.size;
}

/** Copies and flushes the blobs that `directory` lacks, and returns the keys that the source lacks. */
async function copyBlobs(keys: Set<string>, sourceBlobDirectory: string, directory: string) {
  const blobDirectory = path.join(directory, BLOB_DIRECTORY_NAME);
  const partialPath = path.join(directory, PARTIAL_BLOB_NAME);
  const changedDirectories = new Set([directory, blobDirectory]);
  const missingKeys: string[] = [];
  await mkdir(blobDirectory, { recursive: true });
  for (const key of keys) {
    const sourcePath = getBlobPath(sourceBlobDirectory, key);
    const targetPath = getBlobPath(blobDirectory, key);
    const sizeBytes = getFileSize(sourcePath);
    if (sizeBytes === undefined) missingKeys.push(key);
    // A blob never changes. A shorter copy is from an interrupted backup of release 1.0.0.
    if (sizeBytes === undefined || (getFileSize(targetPath) ?? -1) >= sizeBytes) continue;
    await copyFile(sourcePath, partialPath);
    await flushToDisk(partialPath);
    await mkdir(path.dirname(targetPath), { recursive: true });
    await rename(partialPath, targetPath);
    changedDirectories.add(path.dirname(targetPath));
  }
  for (const changedDirectory of changedDirectories) await flushToDisk(changedDirectory);
  return missingKeys;
}

/** Puts the partial database in place. Its blobs are durable by now. */
async function commitDatabase(directory: string): Promise<void> {
  const partialPath = path.join(directory, PARTIAL_DATABASE_NAME);
  await flushToDisk(partialPath);
  await rename(partialPath, path.join(directory, DATABASE_FILE_NAME));
  await flushToDisk(directory);
}

async function removeUnreferencedBlobs(directory: string, keys: Set<string>): Promise<void> {
  const blobDirectory = path.join(directory, BLOB_DIRECTORY_NAME);
  for (const key of await listStoredKeys(blobDirectory)) {
    if (!keys.has(key)) await rm(getBlobPath(blobDirectory, key));
  }
}

function assertNoneMissing(missingKeys: string[], directory: string): void {
  if (missingKeys.length === 0) return;
  const paths = missingKeys.map(key => getBlobPath(BLOB_DIRECTORY_NAME, key));
  throw new Error(
    `Everything else was copied, but "${directory}" lacks ${paths.length} of its blobs:\n${paths.join('\n')}`,
  );
}

/**
 * Copies the database and the blobs of a running server to a directory that is empty or holds an
 * earlier backup. The database is replaced last, so an interruption leaves the earlier backup whole.
 */
export async function createBackup(dataDirectory: string, backupDirectory: string): Promise<void> {
  const databasePath = path.join(dataDirectory, DATABASE_FILE_NAME);
  const partialPath = path.join(backupDirectory, PARTIAL_DATABASE_NAME);
  if (!existsSync(databasePath))
    throw new Error(`The directory "${dataDirectory}" has no ${DATABASE_FILE_NAME}`);
  const unlock = lockDirectory(dataDirectory, 'backup');
  try {
    await prepareDirectory(backupDirectory, BACKUP_ENTRY_NAMES);
    assertSameServer(databasePath, path.join(backupDirectory, DATABASE_FILE_NAME));
    for (const name of PARTIAL_NAMES) await rm(path.join(backupDirectory, name), { force: true });
    // Hard links made before the snapshot keep blobs that are purged during the backup, and those
    // made after it add the blobs that were uploaded in between.
    await linkBlobs(dataDirectory);
    readDatabase(databasePath, client => client.prepare('VACUUM INTO ?').run(partialPath));
    await linkBlobs(dataDirectory);
    const keys = readDatabase(partialPath, listReferencedKeys);
    const linkDirectory = path.join(dataDirectory, LINK_DIRECTORY_NAME);
    const missingKeys = await copyBlobs(keys, linkDirectory, backupDirectory);
    await commitDatabase(backupDirectory);
    await removeUnreferencedBlobs(backupDirectory, keys);
    assertNoneMissing(missingKeys, dataDirectory);
  } finally {
    await removeLinks(dataDirectory).finally(unlock);
  }
}

/** Copies a backup to an empty data directory, after checking the database's integrity. */
export async function restoreBackup(backupDirectory: string, dataDirectory: string): Promise<void> {
  const databasePath = path.join(backupDirectory, DATABASE_FILE_NAME);
  const keys = readDatabase(databasePath, client => {
    const integrity = String(client.pragma('integrity_check', { simple: true }));
    if (integrity !== 'ok')
      throw new Error(`The database in "${backupDirectory}" is damaged: ${integrity}`);
    return listReferencedKeys(client);
  });
  await prepareDirectory(dataDirectory, []);
  const blobDirectory = path.join(backupDirectory, BLOB_DIRECTORY_NAME);
  const missingKeys = await copyBlobs(keys, blobDirectory, dataDirectory);
  await copyFile(databasePath, path.join(dataDirectory, PARTIAL_DATABASE_NAME));
  await commitDatabase(dataDirectory);
  assertNoneMissing(missingKeys, backupDirectory);
}
