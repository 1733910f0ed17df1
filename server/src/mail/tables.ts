import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { MailAttachment } from './transport.js';

/** Messages that SMTP has not accepted yet. A row is deleted once it is sent. */
export const queuedMail = sqliteTable(
  'queued_mail',
  {
    sequence: integer().primaryKey({ autoIncrement: true }),
    /** The id of the invite, user or other record that the message is about. */
    referenceId: text().notNull(),
    to: text().notNull(),
    subject: text().notNull(),
    text: text().notNull(),
    html: text().notNull(),
    attachments: text({ mode: 'json' }).$type<MailAttachment[]>().notNull().default([]),
    /** True for a message that its recipient is waiting for, such as a password reset. */
    isUrgent: integer({ mode: 'boolean' }).notNull().default(false),
    attemptCount: integer().notNull().default(0),
    nextAttemptAt: text().notNull(),
    queuedAt: text().notNull(),
  },
  table => [
    index('queued_mail_by_next_attempt').on(table.nextAttemptAt),
    index('queued_mail_by_reference').on(table.referenceId),
  ],
);

/** Records whose latest message was abandoned. The message is not kept, because it can hold a token. */
export const undeliveredMail = sqliteTable('undelivered_mail', {
  referenceId: text().primaryKey(),
});
