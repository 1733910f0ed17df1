import { fileURLToPath } from 'node:url';
import Sqlite from 'better-sqlite3';
import { sql, type Column, type SQL } from 'drizzle-orm';
import { drizzle } from 'drizzle-orm/better-sqlite3';
import { migrate } from 'drizzle-orm/better-sqlite3/migrator';

export const DATABASE_FILE_NAME = 'kingpost.db';
const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../drizzle', import.meta.url));

export type Database = ReturnType<typeof openDatabase>;

export function openDatabase(filePath: string) {
  const client = new Sqlite(filePath);
  client.pragma('journal_mode = WAL');
  // A reopened WAL database defaults to NORMAL, which can lose a commit on power loss.
  client.pragma('synchronous = FULL');
  client.pragma('foreign_keys = ON');
  // Statement journals would otherwise spill to temporary files.
  client.pragma('temp_store = MEMORY');
  const database = drizzle({ client, casing: 'snake_case' });
  migrate(database, { migrationsFolder: MIGRATIONS_DIRECTORY });
  return database;
}

/**
 * Returns an accessor that runs `prepare` once per database and reuses the statement. It is for
 * authentication and page reads, which run most often. Other queries are built where they run.
 */
export function cacheStatement<Statement>(prepare: (database: Database) => Statement) {
  const statements = new WeakMap<Database, Statement>();
  return (database: Database): Statement => {
    const statement = statements.get(database) ?? prepare(database);
    statements.set(database, statement);
    return statement;
  };
}

/** Is `inArray` for a prepared statement, whose `ids` parameter takes a JSON array. */
export function matchAnyId(column: Column): SQL {
  return sql`${column} in (select value from json_each(${sql.placeholder('ids')}))`;
}
