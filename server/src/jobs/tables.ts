import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** One row. See `createConfirmedTimeJob`. */
export const confirmedTime = sqliteTable('confirmed_time', {
  id: integer().primaryKey(),
  confirmedAt: text().notNull(),
});
