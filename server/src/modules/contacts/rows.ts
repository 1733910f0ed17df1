import { and, eq } from 'drizzle-orm';
import type { Context } from '../../context.js';
import { users } from '../../database/tables/auth.js';
import {
  contactNotices,
  contacts,
  jobTokens,
  type ContactRow,
} from '../../database/tables/contacts.js';
import type { Write } from '../../database/write.js';
import { createConflictError } from '../../http/errors.js';
import { cancelMail } from '../../mail/queue.js';
import { listContacts } from '../members/contacts.js';
import { recordProjectChange } from '../sync/revisions.js';
import { unassignUnreadableTasks } from '../tasks/rows.js';

type ContactKey = Pick<ContactRow, 'id' | 'projectId'>;

export function findContactByEmail(context: Context, projectId: string, email: string) {
  return listContacts(context, projectId).find(contact => contact.email === email);
}

export function insertContact(
  write: Write,
  { name, ...values }: typeof contacts.$inferInsert & { name: string },
): void {
  const { changes } = write.database
    .insert(users)
    .values({ id: values.id, name, createdAt: write.now })
    .onConflictDoNothing()
    .run();
  if (changes === 0) {
    throw createConflictError(
      'duplicate_id',
      `id "${values.id}" is already used by a person`,
      'This person was already added.',
    );
  }
  write.database.insert(contacts).values(values).run();
  recordProjectChange(write, values.projectId);
}

export function updateContactRow(
  write: Write,
  { id, projectId }: ContactKey,
  { name, ...changes }: Partial<ContactRow> & { name?: string },
): void {
  if (name) write.database.update(users).set({ name }).where(eq(users.id, id)).run();
  write.database
    .update(contacts)
    .set({ ...changes, projectId })
    .where(eq(contacts.id, id))
    .run();
  recordProjectChange(write, projectId);
}

/** Ends a contact's job links, or only the mailed ones, and the unsent e-mail that holds one. */
export function revokeJobTokens(write: Write, contactId: string, scope: 'all' | 'mailed'): void {
  write.database
    .update(jobTokens)
    .set({ isRevoked: true })
    .where(
      and(
        eq(jobTokens.contactId, contactId),
        scope === 'mailed' ? eq(jobTokens.channel, 'email') : undefined,
      ),
    )
    .run();
  cancelMail(write, getContactMailReference(contactId));
}

/** An invitee has the id of its invite, which is the reference of the invite's own e-mail. */
export function getContactMailReference(contactId: string): string {
  return `contact:${contactId}`;
}

export function deleteContactNotices({ database }: Write, contactId: string): void {
  database.delete(contactNotices).where(eq(contactNotices.contactId, contactId)).run();
}

/** Ends a contact's access, unassigns its open tasks and erases all but its name. */
export function removeContactRow(write: Write, contact: ContactKey, joinedUserId?: string): void {
  updateContactRow(write, contact, {
    trade: null,
    phone: null,
    email: null,
    linkIssuedAt: null,
    joinedUserId,
    removedAt: write.now,
  });
  revokeJobTokens(write, contact.id, 'all');
  deleteContactNotices(write, contact.id);
  unassignUnreadableTasks(write, contact.projectId, contact.id, null);
}
