import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { roles } from '../../policy.js';
import { users } from './auth.js';
import { projects } from './projects.js';

export const invites = sqliteTable(
  'invites',
  {
    id: text().primaryKey(),
    projectId: text()
      .notNull()
      .references(() => projects.id),
    email: text().notNull(),
    role: text({ enum: roles }).notNull(),
    /** A pending invite past `expiresAt` is reported as expired. */
    status: text({ enum: ['pending', 'accepted', 'revoked'] }).notNull(),
    expiresAt: text().notNull(),
    /** The Pro who sent it last. */
    invitedBy: text()
      .notNull()
      .references(() => users.id),
  },
  table => [
    index('invites_by_project').on(table.projectId, table.email),
    index('invites_by_email').on(table.email),
  ],
);

export type InviteRow = typeof invites.$inferSelect;

/** Only hashes are stored, so sharing an invite issues another token beside the e-mailed one. */
export const inviteTokens = sqliteTable(
  'invite_tokens',
  {
    tokenHash: text().primaryKey(),
    inviteId: text()
      .notNull()
      .references(() => invites.id, { onDelete: 'cascade' }),
    channel: text({ enum: ['email', 'share'] }).notNull(),
    /** True once the invite was resent, or `createdBy` stopped being a Pro. */
    isReplaced: integer({ mode: 'boolean' }).notNull().default(false),
    createdBy: text()
      .notNull()
      .references(() => users.id),
    createdAt: text().notNull(),
  },
  table => [
    index('invite_tokens_by_invite').on(table.inviteId),
    index('invite_tokens_by_creator').on(table.createdBy, table.createdAt),
  ],
);

export type InviteTokenRow = typeof inviteTokens.$inferSelect;
