import { randomUUID } from 'node:crypto';
import { and, eq } from 'drizzle-orm';
import { activities } from '../../database/tables/activities.js';
import { contacts, type ContactRow } from '../../database/tables/contacts.js';
import type { InviteRow } from '../../database/tables/invites.js';
import { memberships } from '../../database/tables/members.js';
import { tasks } from '../../database/tables/tasks.js';
import type { Write } from '../../database/write.js';
import { requireMember } from '../members/access.js';
import { findContact } from '../members/contacts.js';
import { recordProjectChange } from '../sync/revisions.js';
import { updateRow } from '../sync/rows.js';
import { unassignUnreadableTasks } from '../tasks/rows.js';
import { findContactByEmail, insertContact, removeContactRow, updateContactRow } from './rows.js';

/** Replaces the part of the address that named an invitee, once the invite is over. */
const INVITEE_NAME = 'Invited person';

function closeContact(write: Write, contact: ContactRow, joinedUserId?: string): void {
  if (contact.isInvitee) updateContactRow(write, contact, { name: INVITEE_NAME });
  removeContactRow(write, contact, joinedUserId);
}

/** Makes an invited address assignable. A new contact takes the invite's id when that is free. */
export function addInvitee(write: Write, invite: InviteRow): void {
  const { projectId, email, role, invitedBy } = invite;
  const contact = findContactByEmail(write, projectId, email);
  if (contact) {
    unassignUnreadableTasks(write, projectId, contact.id, role);
    recordProjectChange(write, projectId);
    return;
  }
  insertContact(write, {
    id: findContact(write, invite.id) ? randomUUID() : invite.id,
    projectId,
    name: email.slice(0, email.indexOf('@')),
    email,
    isInvitee: true,
    managedBy: invitedBy,
  });
}

/** Removes the contact that only represented a revoked invite. */
export function removeInvitee(write: Write, { projectId, email }: InviteRow): void {
  const contact = findContactByEmail(write, projectId, email);
  if (contact?.isInvitee) closeContact(write, contact);
  else recordProjectChange(write, projectId);
}

/** Makes the assignments in the tasks' history name `userId` instead of `contact`. */
function replaceAssigneeInHistory(write: Write, contact: ContactRow, userId: string): void {
  for (const column of ['oldValue', 'newValue'] as const) {
    const isAssignment = and(
      eq(activities.projectId, contact.projectId),
      eq(activities.field, 'assigneeId'),
      eq(activities[column], contact.id),
    );
    for (const row of write.database.select().from(activities).where(isAssignment).all())
      updateRow(write, 'activities', row, { [column]: userId });
  }
}

/** Gives a new member the tasks, trade and phone of the contact with the invited address. */
export function mergeContactIntoMember(write: Write, invite: InviteRow, userId: string): void {
  const { projectId } = invite;
  const contact = findContactByEmail(write, projectId, invite.email);
  if (!contact) return;
  const assignedTasks = write.database
    .select()
    .from(tasks)
    .where(and(eq(tasks.assigneeId, contact.id), eq(tasks.projectId, projectId)))
    .all();
  // It is the same person, so this is no reassignment: answers stay and no one is notified.
  for (const task of assignedTasks) {
    updateRow(write, 'tasks', task, {
      assigneeId: userId,
      reminderCheckAt: task.dueDate && write.now,
    });
  }
  write.database
    .update(memberships)
    .set({ trade: contact.trade, contactPhone: contact.phone })
    .where(and(eq(memberships.projectId, projectId), eq(memberships.userId, userId)))
    .run();
  replaceAssigneeInHistory(write, contact, userId);
  closeContact(write, contact, userId);
  unassignUnreadableTasks(write, projectId, userId, requireMember(write, projectId, userId).role);
}

/** Erases a deleted account's address from the contacts, and the invitees that are named after it. */
export function eraseContactAddress(write: Write, email: string): void {
  const rows = write.database.select().from(contacts).where(eq(contacts.email, email)).all();
  for (const contact of rows) {
    if (contact.isInvitee) closeContact(write, contact);
    else updateContactRow(write, contact, { email: null });
  }
}
