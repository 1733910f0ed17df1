import { index, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { roles } from '../../policy.js';
import { users } from '../auth/tables.js';
import { projects } from '../projects/tables.js';

export const invites = sqliteTable(
  'invites',
  {
    id: text().primaryKey(),
    projectId: text()
      .notNull()
      .references(() => projects.id),
    email: text().notNull(),
    role: text({ enum: roles }).notNull(),
    tokenHash: text().notNull().unique(),
    /** A pending invite past `expiresAt` is reported as expired. */
    status: text({ enum: ['pending', 'accepted', 'revoked'] }).notNull(),
    expiresAt: text().notNull(),
    invitedBy: text()
      .notNull()
      .references(() => users.id),
  },
  table => [index('invites_by_project').on(table.projectId, table.email)],
);
