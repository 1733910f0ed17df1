import { randomUUID } from 'node:crypto';
import type { Context } from '../../context.js';
import { runWrite } from '../../database/write.js';
import { createConflictError, createNotFoundError, HttpError } from '../../http/errors.js';
import type { Caller } from '../../http/route.js';
import { limits } from '../../limits.js';
import { authorize } from '../../policy.js';
import {
  assertNotArchived,
  findMember,
  requireActiveManager,
  type Member,
} from '../members/access.js';
import { findContact, listContacts, serializeContact } from '../members/contacts.js';
import { listMembers } from '../members/directory.js';
import type { Contact } from '../members/schemas.js';
import { revokeJobTokens } from './jobTokens.js';
import { findContactByEmail, insertContact, removeContactRow, updateContactRow } from './rows.js';
import type { CreateContactInput, UpdateContactInput } from './schemas.js';

/** Returns a contact and the membership of a caller who may manage it. */
export function requireManagedContact(context: Context, caller: Caller, contactId: string) {
  const contact = findContact(context, contactId);
  const member = contact && findMember(context, contact.projectId, caller.userId);
  if (!contact || !member || contact.removedAt) throw createNotFoundError('contact', contactId);
  authorize(member, 'manageProject');
  return { contact, member };
}

function assertEmailAvailable(context: Context, projectId: string, email: string): void {
  const owner =
    findContactByEmail(context, projectId, email) ??
    listMembers(context, projectId).find(member => member.email === email);
  if (!owner) return;
  throw new HttpError(409, {
    code: 'email_in_project',
    message: `email "${email}" belongs to another person in project "${projectId}"`,
    userMessage: `${owner.name} already has this address in this project.`,
    field: 'email',
  });
}

function assertBelowContactLimit(context: Context, projectId: string): void {
  const contactCount = listContacts(context, projectId).filter(row => !row.isInvitee).length;
  if (contactCount < limits.contactCount) return;
  throw createConflictError(
    'contact_limit',
    `Project "${projectId}" has ${contactCount} contacts`,
    `A project can have up to ${limits.contactCount} contacts.`,
  );
}

/** An empty text clears its field, and an absent one leaves it. */
function normalizeDetails({ trade, phone, email }: UpdateContactInput) {
  const clearEmpty = (text: string | null | undefined) => (text === '' ? null : text);
  return { trade: clearEmpty(trade), phone: clearEmpty(phone), email: clearEmpty(email) };
}

function getContact(context: Context, member: Member, contactId: string): Contact {
  return serializeContact(findContact(context, contactId)!, member);
}

/** An address that has an open invite keeps its contact, and so its tasks, under the new name. */
export function createContact(
  context: Context,
  caller: Caller,
  projectId: string,
  { id = randomUUID(), ...input }: CreateContactInput,
): Contact {
  return runWrite(context, caller, write => {
    const member = requireActiveManager(write, projectId, caller.userId);
    assertBelowContactLimit(write, projectId);
    const values = { name: input.name, ...normalizeDetails(input), managedBy: caller.userId };
    const existing = input.email ? findContactByEmail(write, projectId, input.email) : undefined;
    if (existing?.isInvitee) {
      updateContactRow(write, existing, { ...values, isInvitee: false });
      return getContact(write, member, existing.id);
    }
    if (input.email) assertEmailAvailable(write, projectId, input.email);
    insertContact(write, { ...values, id, projectId });
    return getContact(write, member, id);
  });
}

function assertNotInvited(contact: { id: string; invitedRole: string | null }, action: string) {
  if (!contact.invitedRole) return;
  throw createConflictError(
    'contact_invited',
    `Contact "${contact.id}" has an open invite`,
    `This person has an open invite. Revoke it before you ${action}.`,
  );
}

export function updateContact(
  context: Context,
  caller: Caller,
  contactId: string,
  input: UpdateContactInput,
): Contact {
  return runWrite(context, caller, write => {
    const { contact, member } = requireManagedContact(write, caller, contactId);
    assertNotArchived(member);
    const { email = contact.email, ...details } = normalizeDetails(input);
    if (email !== contact.email) {
      assertNotInvited(contact, 'change their e-mail');
      if (email) assertEmailAvailable(write, contact.projectId, email);
      // The earlier address may have been someone else's.
      revokeJobTokens(write, contactId, 'mailed');
      updateContactRow(write, contact, {
        email,
        isMailStopped: false,
        lastMailedAt: null,
        managedBy: caller.userId,
      });
    }
    updateContactRow(write, contact, { name: input.name, ...details });
    return getContact(write, member, contactId);
  });
}

export function removeContact(context: Context, caller: Caller, contactId: string): void {
  runWrite(context, caller, write => {
    const { contact } = requireManagedContact(write, caller, contactId);
    assertNotInvited(contact, 'remove them');
    removeContactRow(write, contact);
  });
}
