import { sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { users } from './auth.js';

export const calendarLinks = sqliteTable('calendar_links', {
  userId: text()
    .primaryKey()
    .references(() => users.id),
  tokenHash: text().notNull().unique(),
  createdAt: text().notNull(),
});
