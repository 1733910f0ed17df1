import { readdir } from 'node:fs/promises';
import path from 'node:path';
import type Sqlite from 'better-sqlite3';

const BLOB_KEY_PATTERN = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;

/** Lists the names of the files in a blob directory. */
export async function listStoredKeys(blobDirectory: string): Promise<string[]> {
  const entries = await readdir(blobDirectory, { withFileTypes: true });
  const keyLists: string[][] = [];
  for (const entry of entries) {
    if (entry.isDirectory()) keyLists.push(await readdir(path.join(blobDirectory, entry.name)));
  }
  return keyLists.flat().filter(name => BLOB_KEY_PATTERN.test(name));
}

/**
 * Lists the blobs that rows refer to: the UUIDs in columns named `*_key`. The columns come from the
 * database itself, so this works on any release's schema and cannot omit a new table.
 */
export function listReferencedKeys(client: Sqlite.Database): Set<string> {
  const selects = client
    .prepare<[], string>(
      `select printf('select "%w" from "%w"', columns.name, tables.name)
       from sqlite_schema as tables, pragma_table_info(tables.name) as columns
       where tables.type = 'table' and columns.name glob '*_key'`,
    )
    .pluck()
    .all();
  const values = selects.flatMap(select => client.prepare(select).pluck().all());
  return new Set(values.map(String).filter(value => BLOB_KEY_PATTERN.test(value)));
}
