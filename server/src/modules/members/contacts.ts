import { and, eq, getTableColumns, isNotNull, isNull } from 'drizzle-orm';
import type { Context } from '../../context.js';
import { users } from '../../database/tables/auth.js';
import { contacts, type ContactRow } from '../../database/tables/contacts.js';
import { invites } from '../../database/tables/invites.js';
import type { TaskRow } from '../../database/tables/tasks.js';
import { canPerform, type Role } from '../../policy.js';
import type { Member } from './access.js';
import type { Contact } from './schemas.js';

export interface NamedContact extends ContactRow {
  name: string;
  /** The role of the open invite to `email`. */
  invitedRole: Role | null;
}

function selectContacts({ database }: Context) {
  return database
    .select({ ...getTableColumns(contacts), name: users.name, invitedRole: invites.role })
    .from(contacts)
    .innerJoin(users, eq(users.id, contacts.id))
    .leftJoin(
      invites,
      and(
        eq(invites.projectId, contacts.projectId),
        eq(invites.email, contacts.email),
        eq(invites.status, 'pending'),
      ),
    );
}

/** Returns a contact, also one that was removed or has joined. */
export function findContact(context: Context, contactId: string): NamedContact | undefined {
  return selectContacts(context).where(eq(contacts.id, contactId)).get();
}

export function findActiveContact(context: Context, projectId: string, contactId: string) {
  const contact = findContact(context, contactId);
  return contact?.projectId === projectId && !contact.removedAt ? contact : undefined;
}

export function listContacts(context: Context, projectId: string): NamedContact[] {
  return selectContacts(context)
    .where(and(eq(contacts.projectId, projectId), isNull(contacts.removedAt)))
    .orderBy(users.name)
    .all();
}

export function listFormerContacts(context: Context, projectId: string): NamedContact[] {
  return selectContacts(context)
    .where(and(eq(contacts.projectId, projectId), isNotNull(contacts.removedAt)))
    .all();
}

/** A client receives the name and the trade. An invitee's address is for Pros, as the invite is. */
export function serializeContact(contact: NamedContact, reader: Member): Contact {
  const { id, projectId, name, trade, isInvitee } = contact;
  const isDetailed = canPerform(reader, 'readContactDetails');
  const isEmailShown = isInvitee ? canPerform(reader, 'manageProject') : isDetailed;
  return {
    id,
    projectId,
    name,
    trade,
    isInvitee,
    phone: isDetailed ? contact.phone : null,
    email: isEmailShown ? contact.email : null,
    invitedRole: isDetailed ? contact.invitedRole : null,
    linkIssuedAt: isDetailed ? contact.linkIssuedAt : null,
    receivesMail: isDetailed && receivesMail(contact),
  };
}

export function receivesMail(contact: ContactRow): boolean {
  const { email, isInvitee, isMailStopped, isLinkRevoked } = contact;
  return email !== null && !isInvitee && !isMailStopped && !isLinkRevoked;
}

/** Selections and change orders hold choices and prices, which a job link does not show. */
export const JOB_TASK_TYPES: TaskRow['type'][] = ['task', 'punch'];

export function isJobTask({ type }: TaskRow): boolean {
  return JOB_TASK_TYPES.includes(type);
}
