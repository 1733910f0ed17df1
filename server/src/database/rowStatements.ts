import { eq, getTableName, sql } from 'drizzle-orm';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';
import { LRUCache } from 'lru-cache';
import { cacheStatement, type Database } from './database.js';

type Values = Record<string, unknown>;

interface RowStatement {
  get(values: Values): unknown;
}

const MAX_STATEMENT_COUNT = 500;

const getStatements = cacheStatement(
  () => new LRUCache<string, RowStatement>({ max: MAX_STATEMENT_COUNT }),
);

/** Runs the statement for the defined keys of `values`, preparing it on the first use of those keys. */
function runForColumns(
  database: Database,
  name: string,
  values: Values,
  prepare: (placeholders: Values) => RowStatement,
): unknown {
  const columnNames = Object.keys(values).filter(columnName => values[columnName] !== undefined);
  const key = `${name} ${columnNames.join()}`;
  const statements = getStatements(database);
  let statement = statements.get(key);
  if (!statement) {
    statement = prepare(
      Object.fromEntries(columnNames.map(columnName => [columnName, sql.placeholder(columnName)])),
    );
    statements.set(key, statement);
  }
  return statement.get(values);
}

/** Inserts one row and returns it. Building the SQL would cost more than running it, so it is reused. */
export function insertPrepared<Table extends SQLiteTable>(
  database: Database,
  table: Table,
  values: Table['$inferInsert'],
) {
  return runForColumns(database, `insert ${getTableName(table)}`, values, placeholders =>
    database
      .insert(table as SQLiteTable)
      .values(placeholders)
      .returning()
      .prepare(),
  ) as Table['$inferSelect'];
}

/** Updates the row with the given sequence and returns it. Undefined values are ignored. */
export function updatePrepared(
  database: Database,
  table: SQLiteTable & { sequence: SQLiteColumn },
  sequence: number,
  changes: Values,
): unknown {
  return runForColumns(
    database,
    `update ${getTableName(table)}`,
    { ...changes, sequence },
    ({ sequence: _key, ...placeholders }) =>
      database
        .update(table)
        .set(placeholders)
        .where(eq(table.sequence, sql.placeholder('sequence')))
        .returning()
        .prepare(),
  );
}
