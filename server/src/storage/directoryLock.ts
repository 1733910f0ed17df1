import { mkdirSync } from 'node:fs';
import path from 'node:path';
import Sqlite from 'better-sqlite3';

/** Covers a restart in which the previous process is still exiting. */
const LOCK_TIMEOUT_MS = 1000;

/** The garbage collector would otherwise close a connection, and release its lock. */
const heldLocks = new Set<Sqlite.Database>();

export class DirectoryLockedError extends Error {}

/**
 * Makes this process the directory's only `holder`, and returns the function that releases the
 * lock. SQLite takes the lock from the operating system, so it ends with the process.
 */
export function lockDirectory(
  directory: string,
  holder: 'server' | 'backup',
  timeoutMs = LOCK_TIMEOUT_MS,
): () => void {
  mkdirSync(directory, { recursive: true });
  const lock = new Sqlite(path.join(directory, `${holder}.lock`), { timeout: timeoutMs });
  try {
    lock.pragma('journal_mode = MEMORY');
    lock.exec('BEGIN EXCLUSIVE');
  } catch (error) {
    lock.close();
    if (!(error instanceof Sqlite.SqliteError && error.code === 'SQLITE_BUSY')) throw error;
    throw new DirectoryLockedError(`Another ${holder} is using the directory "${directory}"`);
  }
  heldLocks.add(lock);
  return () => void heldLocks.delete(lock.close());
}
