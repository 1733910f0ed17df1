import { index, sqliteTable, text } from 'drizzle-orm/sqlite-core';

export const users = sqliteTable('users', {
  id: text().primaryKey(),
  /** Trimmed and in lower case. Null after account deletion. */
  email: text().unique(),
  name: text().notNull(),
  passwordHash: text(),
  avatarKey: text(),
  createdAt: text().notNull(),
});

export type UserRow = typeof users.$inferSelect;

export const sessions = sqliteTable(
  'sessions',
  {
    id: text().primaryKey(),
    userId: text()
      .notNull()
      .references(() => users.id),
    refreshTokenHash: text().notNull().unique(),
    lastUsedAt: text().notNull(),
  },
  table => [index('sessions_by_user').on(table.userId)],
);

export const accessTokens = sqliteTable(
  'access_tokens',
  {
    tokenHash: text().primaryKey(),
    sessionId: text()
      .notNull()
      .references(() => sessions.id, { onDelete: 'cascade' }),
    expiresAt: text().notNull(),
  },
  table => [index('access_tokens_by_session').on(table.sessionId)],
);
