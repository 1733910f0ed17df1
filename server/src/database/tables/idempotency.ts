import { primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

export const idempotencyKeys = sqliteTable(
  'idempotency_keys',
  { userId: text().notNull(), key: text().notNull() },
  table => [primaryKey({ columns: [table.userId, table.key] })],
);
