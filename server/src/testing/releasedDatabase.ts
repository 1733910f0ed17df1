import { copyFileSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import Sqlite from 'better-sqlite3';
import { onTestFinished } from 'vitest';
import { openDatabase } from '../database/database.js';

const FIXTURE_URL = new URL('../tests/fixtures/1.0.0/data/kingpost.db', import.meta.url);

/** Runs `statements` on a copy of the 1.0.0 database, then migrates and opens it. */
export function migrateReleasedDatabase(statements: string) {
  const directory = mkdtempSync(path.join(tmpdir(), 'kingpost-migration-'));
  const filePath = path.join(directory, 'kingpost.db');
  copyFileSync(FIXTURE_URL, filePath);
  new Sqlite(filePath).exec(statements).close();
  const database = openDatabase(filePath);
  onTestFinished(() => {
    database.$client.close();
    rmSync(directory, { recursive: true });
  });
  return database;
}
