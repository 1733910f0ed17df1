import { eq, inArray } from 'drizzle-orm';
import type { Context } from '../../context.js';
import { users } from '../../database/tables/auth.js';
import { contactNotices, contacts, type ContactRow } from '../../database/tables/contacts.js';
import type { Write } from '../../database/write.js';
import { createConflictError } from '../../http/errors.js';
import { listContacts } from '../members/contacts.js';
import { recordProjectChange } from '../sync/revisions.js';
import { unassignUnreadableTasks } from '../tasks/rows.js';
import { revokeJobTokens } from './jobTokens.js';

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

export function deleteContactNotices({ database }: Write, contactId: string): void {
  database.delete(contactNotices).where(eq(contactNotices.contactId, contactId)).run();
}

/** Ends a contact's access, unassigns its open tasks and erases all but its name. */
export function removeContactRow(write: Write, contact: ContactKey, joinedUserId?: string): void {
  updateContactRow(write, contact, {
    trade: null,
    phone: null,
    email: null,
    joinedUserId,
    removedAt: write.now,
  });
  revokeJobTokens(write, contact.id, 'all');
  deleteContactNotices(write, contact.id);
  unassignUnreadableTasks(write, contact.projectId, contact.id, null);
}

/** The `users` rows stay, because a file that was moved to another project still names its uploader. */
export function eraseContactNames({ database }: Write, projectId: string): void {
  const contactIds = database
    .select({ id: contacts.id })
    .from(contacts)
    .where(eq(contacts.projectId, projectId));
  database.update(users).set({ name: 'Former contact' }).where(inArray(users.id, contactIds)).run();
}
