import { blob, index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

export const users = sqliteTable('users', {
  id: text().primaryKey(),
  /** Trimmed and in lower case. Null for a contact, and after account deletion. */
  email: text().unique(),
  /** Whether the user has opened a link that was mailed to `email`. */
  isEmailConfirmed: integer({ mode: 'boolean' }).notNull().default(false),
  /** The digests and weekly updates that an unconfirmed address got on `mailCountDate` (UTC). */
  mailCount: integer().notNull().default(0),
  mailCountDate: text(),
  name: text().notNull(),
  phone: text(),
  passwordHash: text(),
  avatarKey: text(),
  companyName: text(),
  companyLogoKey: text(),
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

/** Lets the phones of a deleted account learn why their session ended. It identifies no user. */
export const deletedAccountSessions = sqliteTable('deleted_account_sessions', {
  refreshTokenHash: text().primaryKey(),
  lastUsedAt: text().notNull(),
});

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

function createMailedLinkColumns() {
  return {
    tokenHash: text().primaryKey(),
    userId: text()
      .notNull()
      .references(() => users.id),
    expiresAt: text().notNull(),
  };
}

export const passwordResets = sqliteTable('password_resets', createMailedLinkColumns(), table => [
  index('password_resets_by_user').on(table.userId),
]);

export const emailConfirmations = sqliteTable(
  'email_confirmations',
  createMailedLinkColumns(),
  table => [index('email_confirmations_by_user').on(table.userId)],
);

export const passkeys = sqliteTable(
  'passkeys',
  {
    id: text().primaryKey(),
    userId: text()
      .notNull()
      .references(() => users.id),
    credentialId: text().notNull().unique(),
    publicKey: blob({ mode: 'buffer' }).notNull(),
    signatureCount: integer().notNull(),
    /** Identifies the credential provider, such as a password manager. */
    aaguid: text().notNull(),
    createdAt: text().notNull(),
    lastUsedAt: text(),
  },
  table => [index('passkeys_by_user').on(table.userId)],
);

export type PasskeyRow = typeof passkeys.$inferSelect;

export const passkeyChallenges = sqliteTable('passkey_challenges', {
  challengeHash: text().primaryKey(),
  /** The user who is adding a passkey, or null for a sign-in challenge. */
  userId: text().references(() => users.id),
  expiresAt: text().notNull(),
});
