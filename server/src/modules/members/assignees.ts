import type { Context } from '../../context.js';
import type { TaskRow } from '../../database/tables/tasks.js';
import { createValidationError } from '../../http/errors.js';
import { canRead, type Role, type Visibility } from '../../policy.js';
import { findMember } from './access.js';
import { findActiveContact, findContact } from './contacts.js';
import { listMembers } from './directory.js';
import { assertUsersCanRead } from './mentions.js';

/**
 * Returns the role that decides which tasks a member or contact can be assigned, or undefined for
 * anyone else. A contact counts as the team, unless it is invited in another role.
 */
export function findAssigneeRole(
  context: Context,
  projectId: string,
  assigneeId: string,
): Role | undefined {
  const member = findMember(context, projectId, assigneeId);
  if (member) return member.role;
  const contact = findActiveContact(context, projectId, assigneeId);
  return contact && (contact.invitedRole ?? 'team');
}

/**
 * Returns the id to store for `assigneeId`, or throws 400 when that person cannot be assigned.
 * A write that was queued before a contact joined goes to the member.
 */
export function requireAssigneeId(
  context: Context,
  task: { projectId: string; visibility: Visibility },
  assigneeId: string,
): string {
  const contact = findActiveContact(context, task.projectId, assigneeId);
  if (!contact) {
    const userId = findContact(context, assigneeId)?.joinedUserId ?? assigneeId;
    assertUsersCanRead(context, task, 'assigneeId', [userId]);
    return userId;
  }
  if (contact.invitedRole && !canRead(contact.invitedRole, task.visibility)) {
    throw createValidationError(
      'assigneeId',
      `assigneeId names invited client "${assigneeId}", but visibility is "team"`,
      "A client can't be assigned to a team-only item.",
    );
  }
  return assigneeId;
}

/** Lists the task's assignee, or the clients who can read a task that is assigned to all of them. */
export function listAssigneeIds(context: Context, task: TaskRow): string[] {
  if (!task.isAssignedToClients) return task.assigneeId ? [task.assigneeId] : [];
  return listMembers(context, task.projectId)
    .filter(({ role }) => role === 'client' && canRead(role, task.visibility))
    .map(client => client.userId);
}
