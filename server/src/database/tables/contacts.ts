import { index, integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { users } from './auth.js';
import { projects } from './projects.js';
import { tasks } from './tasks.js';

/**
 * People who work on a project without being members. Each has a `users` row without an address or
 * credentials, which holds the name and lets them be an assignee, an author and an uploader.
 */
export const contacts = sqliteTable(
  'contacts',
  {
    id: text()
      .primaryKey()
      .references(() => users.id),
    projectId: text()
      .notNull()
      .references(() => projects.id, { onDelete: 'cascade' }),
    trade: text(),
    phone: text(),
    email: text(),
    /** True for a contact that only represents an open invite. It gets no job link and no e-mail. */
    isInvitee: integer({ mode: 'boolean' }).notNull().default(false),
    /** When the current job link was issued. Null before the first one and after a revocation. */
    linkIssuedAt: text(),
    /** True from a revocation until the next link, so that no e-mail issues a link meanwhile. */
    isLinkRevoked: integer({ mode: 'boolean' }).notNull().default(false),
    isMailStopped: integer({ mode: 'boolean' }).notNull().default(false),
    lastMailedAt: text(),
    /** The Pro who added the contact or last changed `email`. */
    managedBy: text()
      .notNull()
      .references(() => users.id),
    /** The member that the contact became, who receives late assignments. */
    joinedUserId: text().references(() => users.id),
    /** A removed contact keeps only the name, for the work that it did. */
    removedAt: text(),
  },
  table => [
    index('contacts_by_project').on(table.projectId),
    index('contacts_by_email').on(table.email),
  ],
);

export type ContactRow = typeof contacts.$inferSelect;

function createContactIdColumn() {
  return text()
    .notNull()
    .references(() => contacts.id, { onDelete: 'cascade' });
}

/** Only hashes are stored, so each e-mail carries another token beside the shared one. */
export const jobTokens = sqliteTable(
  'job_tokens',
  {
    tokenHash: text().primaryKey(),
    contactId: createContactIdColumn(),
    channel: text({ enum: ['email', 'share'] }).notNull(),
    /** A revoked token can still stop the e-mails. */
    isRevoked: integer({ mode: 'boolean' }).notNull().default(false),
    createdBy: text()
      .notNull()
      .references(() => users.id),
    createdAt: text().notNull(),
  },
  table => [
    index('job_tokens_by_contact').on(table.contactId),
    index('job_tokens_by_creator').on(table.createdBy, table.createdAt),
  ],
);

/** What a contact's next e-mail reports. */
export const contactNotices = sqliteTable(
  'contact_notices',
  {
    contactId: createContactIdColumn(),
    taskId: text()
      .notNull()
      .references(() => tasks.id, { onDelete: 'cascade' }),
    kind: text({ enum: ['assigned', 'moved', 'reminder', 'sent_back'] }).notNull(),
    /** True when a date within two days changed, which lifts the limit of one e-mail a day. */
    isUrgent: integer({ mode: 'boolean' }).notNull(),
    createdAt: text().notNull(),
  },
  table => [
    primaryKey({ columns: [table.contactId, table.taskId, table.kind] }),
    index('contact_notices_by_task').on(table.taskId),
  ],
);

export type ContactNoticeRow = typeof contactNotices.$inferSelect;
