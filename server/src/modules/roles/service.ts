import { and, eq } from 'drizzle-orm';
import type { Context } from '../../context.js';
import { formerMembers, memberships } from '../../database/tables/members.js';
import { runWrite, type Write } from '../../database/write.js';
import { createConflictError, createNotFoundError } from '../../http/errors.js';
import type { Caller } from '../../http/route.js';
import { authorize, type Role } from '../../policy.js';
import { revokeJobTokensOfIssuer } from '../contacts/jobTokens.js';
import { revokeInvitesOfInviter } from '../invites/revocation.js';
import { findMember, requireMember, type Member } from '../members/access.js';
import { listMembers } from '../members/directory.js';
import { removeUnreadableNotifications } from '../notifications/removal.js';
import { cancelWeeklyMail } from '../posts/weeklyMail.js';
import { recordProjectChange } from '../sync/revisions.js';
import { unassignUnreadableTasks } from '../tasks/rows.js';

/** Gives the member `role`, or removes them for null, and withdraws the access that they lose. */
export function setMemberRole(
  write: Write,
  { projectId, userId }: Member,
  role: Role | null,
): void {
  const version = recordProjectChange(write, projectId);
  const isMember = and(eq(memberships.projectId, projectId), eq(memberships.userId, userId));
  if (role) {
    write.database.update(memberships).set({ role, version }).where(isMember).run();
  } else {
    write.database.delete(memberships).where(isMember).run();
    write.database.insert(formerMembers).values({ projectId, userId }).run();
    cancelWeeklyMail(write, projectId, userId);
  }
  if (role !== 'pro') {
    revokeInvitesOfInviter(write, projectId, userId);
    revokeJobTokensOfIssuer(write, projectId, userId);
  }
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
