import { index, integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { roles } from '../../policy.js';
import { users } from './auth.js';
import { projects } from './projects.js';

function createMemberColumns() {
  return {
    projectId: text()
      .notNull()
      .references(() => projects.id),
    userId: text()
      .notNull()
      .references(() => users.id),
  };
}

export const memberships = sqliteTable(
  'memberships',
  {
    ...createMemberColumns(),
    role: text({ enum: roles }).notNull(),
    /** The project revision at which the member joined or last changed role. */
    version: integer().notNull(),
    joinedAt: text().notNull(),
    lastReadAt: text().notNull(),
    /** What the project knew of the member while they were a contact. */
    trade: text(),
    contactPhone: text(),
  },
  table => [
    primaryKey({ columns: [table.projectId, table.userId] }),
    index('memberships_by_user').on(table.userId),
  ],
);

/** People who left a project, whose posts stay under their name. */
export const formerMembers = sqliteTable('former_members', createMemberColumns(), table => [
  primaryKey({ columns: [table.projectId, table.userId] }),
  index('former_members_by_user').on(table.userId),
]);
