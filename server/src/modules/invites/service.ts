import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { DAY_MS, getTimestamp, type Context } from '../../context.js';
import { invites, type InviteRow, type InviteTokenRow } from '../../database/tables/invites.js';
import { runWrite, type Write } from '../../database/write.js';
import { createConflictError, createNotFoundError, HttpError } from '../../http/errors.js';
import type { Caller } from '../../http/route.js';
import { limits } from '../../limits.js';
import { cancelMail, queueMail } from '../../mail/queue.js';
import { authorize } from '../../policy.js';
import { addInvitee } from '../contacts/invitees.js';
import {
  assertNotArchived,
  findMember,
  requireActiveManager,
  requireManager,
} from '../members/access.js';
import { findCompany } from '../members/company.js';
import { listMembers } from '../members/directory.js';
import { createInviteMail, INVITE_LIFETIME_DAYS } from './content.js';
import { getInviteSummary } from './preview.js';
import { publishReceivedInvite } from './received.js';
import {
  closeInvite,
  getInviteStatus,
  listOpenInvites,
  publishInviteChange,
  serializeInvite,
} from './rows.js';
import type { CreateInviteInput, Invite, InviteWithUrl } from './schemas.js';
import { assertBelowDailyLimit, invalidateTokens, issueInviteUrl } from './tokens.js';

type Invitation = Pick<InviteRow, 'id' | 'projectId' | 'email' | 'role'>;

/** Pending invites count towards the member limit, so that no invitee is refused on accepting. */
function assertCanJoin(context: Context, { projectId, email }: Invitation): void {
  const members = listMembers(context, projectId);
  if (members.some(member => member.email === email)) {
    throw new HttpError(409, {
      code: 'already_member',
      message: `email "${email}" belongs to a member of project "${projectId}"`,
      userMessage: `${email} is already in this project.`,
      field: 'email',
    });
  }
  const otherInviteCount = listOpenInvites(context, projectId).filter(
    invite => invite.email !== email && getInviteStatus(context, invite) === 'pending',
  ).length;
  if (members.length + otherInviteCount >= limits.memberCount) {
    throw createConflictError(
      'member_limit',
      `Project "${projectId}" has ${members.length} members and ${otherInviteCount} pending invites`,
      `A project can have up to ${limits.memberCount} members, counting pending invites.`,
    );
  }
}

/** Creates or renews the invite, replacing its earlier links and its unsent e-mail. */
function sendInvite(write: Write, inviterId: string, invitation: Invitation): InviteWithUrl {
  assertCanJoin(write, invitation);
  assertBelowDailyLimit(write, inviterId);
  const invite: InviteRow = {
    ...invitation,
    status: 'pending',
    invitedBy: inviterId,
    expiresAt: getTimestamp(write, INVITE_LIFETIME_DAYS * DAY_MS),
  };
  write.database
    .insert(invites)
    .values(invite)
    .onConflictDoUpdate({ target: invites.id, set: invite })
    .run();
  invalidateTokens(write, invite.id);
  cancelMail(write, invite.id);
  addInvitee(write, invite);
  const issueUrl = (channel: InviteTokenRow['channel']) =>
    issueInviteUrl(write, { inviteId: invite.id, channel, createdBy: inviterId });
  // The mailed link confirms the address, so the inviter receives another one.
  const mail = createInviteMail(
    getInviteSummary(write, invite),
    invite.email,
    issueUrl('email'),
    findCompany(write, invite.projectId),
  );
  queueMail(write, invite.id, mail);
  publishInviteChange(write, invite.projectId);
  publishReceivedInvite(write, invite);
  return { ...serializeInvite(write, invite), url: issueUrl('share') };
}

/** Returns an open invite and the membership of a caller who may manage it. */
function requireOpenInvite(context: Context, caller: Caller, inviteId: string) {
  const invite = context.database.select().from(invites).where(eq(invites.id, inviteId)).get();
  const member = invite && findMember(context, invite.projectId, caller.userId);
  if (!invite || !member) throw createNotFoundError('invite', inviteId);
  authorize(member, 'manageProject');
  if (invite.status !== 'pending') {
    throw createConflictError(
      'invite_closed',
      `Invite "${inviteId}" has status "${invite.status}"`,
      `This invite was already ${invite.status}.`,
    );
  }
  return { invite, member };
}

export function listInvites(context: Context, caller: Caller, projectId: string): Invite[] {
  requireManager(context, projectId, caller.userId);
  return listOpenInvites(context, projectId).map(invite => serializeInvite(context, invite));
}

/** An address that has an open invite gets that invite again, with the new role. */
export function createInvite(
  context: Context,
  caller: Caller,
  projectId: string,
  { email, role }: CreateInviteInput,
): InviteWithUrl {
  return runWrite(context, caller, write => {
    requireActiveManager(write, projectId, caller.userId);
    const openInvite = listOpenInvites(write, projectId).find(invite => invite.email === email);
    const id = openInvite?.id ?? randomUUID();
    return sendInvite(write, caller.userId, { id, projectId, email, role });
  });
}

export function resendInvite(context: Context, caller: Caller, inviteId: string): InviteWithUrl {
  return runWrite(context, caller, write => {
    const { invite, member } = requireOpenInvite(write, caller, inviteId);
    assertNotArchived(member);
    return sendInvite(write, caller.userId, invite);
  });
}

/** Issues another link to a pending invite. The e-mailed link stays valid. */
export function shareInvite(context: Context, caller: Caller, inviteId: string): InviteWithUrl {
  return runWrite(context, caller, write => {
    const { invite, member } = requireOpenInvite(write, caller, inviteId);
    assertNotArchived(member);
    if (getInviteStatus(write, invite) === 'expired') {
      throw createConflictError(
        'invite_expired',
        `Invite "${inviteId}" expired at ${invite.expiresAt}`,
        'This invite has expired. Resend it first.',
      );
    }
    const url = issueInviteUrl(write, { inviteId, channel: 'share', createdBy: caller.userId });
    return { ...serializeInvite(write, invite), url };
  });
}

export function revokeInvite(context: Context, caller: Caller, inviteId: string): void {
  runWrite(context, caller, write =>
    closeInvite(write, requireOpenInvite(write, caller, inviteId).invite, 'revoked'),
  );
}
