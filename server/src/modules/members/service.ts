import { and, eq } from 'drizzle-orm';
import type { Context } from '../../context.js';
import { runWrite, type Write } from '../../database/write.js';
import { createConflictError, createNotFoundError } from '../../http/errors.js';
import type { Caller } from '../../http/route.js';
import { limits } from '../../limits.js';
import { authorize, type Role } from '../../policy.js';
import { revokeInvitesOfInviter } from '../invites/revocation.js';
import { removeUnreadableNotifications } from '../notifications/removal.js';
import { recordProjectChange } from '../sync/revisions.js';
import { unassignUnreadableTasks } from '../tasks/rows.js';
import { findMember, requireMember, type Member } from './access.js';
import { listMembers } from './directory.js';
import { formerMembers, memberships } from './tables.js';

function matchMember(
  table: typeof memberships | typeof formerMembers,
  projectId: string,
  userId: string,
) {
  return and(eq(table.projectId, projectId), eq(table.userId, userId));
}

export function addMember(write: Write, projectId: string, userId: string, role: Role): void {
  if (listMembers(write, projectId).length >= limits.memberCount) {
    throw createConflictError(
      'member_limit',
      `Project "${projectId}" has ${limits.memberCount} members`,
      `A project can have up to ${limits.memberCount} members.`,
    );
  }
  const version = recordProjectChange(write, projectId);
  write.database
    .insert(memberships)
    .values({ projectId, userId, role, version, joinedAt: write.now, lastReadAt: write.now })
    .run();
  write.database
    .delete(formerMembers)
    .where(matchMember(formerMembers, projectId, userId))
    .run();
  write.afterCommit(() => write.realtime.updateMembership(projectId, userId, role));
}

/** Gives the member `role`, or removes them for null, and withdraws the access that they lose. */
export function setMemberRole(
  write: Write,
  { projectId, userId }: Member,
  role: Role | null,
): void {
  const version = recordProjectChange(write, projectId);
  const isMember = matchMember(memberships, projectId, userId);
  if (role) {
    write.database.update(memberships).set({ role, version }).where(isMember).run();
  } else {
    write.database.delete(memberships).where(isMember).run();
    write.database.insert(formerMembers).values({ projectId, userId }).run();
  }
  if (role !== 'pro') revokeInvitesOfInviter(write, projectId, userId);
  unassignUnreadableTasks(write, projectId, userId, role);
  removeUnreadableNotifications(write, projectId, userId, role);
  write.afterCommit(() => write.realtime.updateMembership(projectId, userId, role));
}

export function isOnlyPro(context: Context, { projectId, role }: Member): boolean {
  return (
    role === 'pro' &&
    listMembers(context, projectId).filter(member => member.role === 'pro').length === 1
  );
}

/** Changes a member's role, or removes them for null. Every member may remove themselves. */
export function changeMembership(
  context: Context,
  caller: Caller,
  projectId: string,
  userId: string,
  role: Role | null,
): void {
  runWrite(context, caller, write => {
    const actor = requireMember(write, projectId, caller.userId);
    const isLeaving = role === null && userId === caller.userId;
    if (!isLeaving) authorize(actor, 'manageProject');
    const member = findMember(write, projectId, userId);
    if (!member) throw createNotFoundError('member', userId);
    if (member.role === role) return;
    if (isOnlyPro(write, member)) {
      throw createConflictError(
        'last_pro',
        `User "${userId}" is the only Pro of project "${projectId}"`,
        'A project needs at least one Pro. Make someone else a Pro first.',
      );
    }
    setMemberRole(write, member, role);
  });
}
