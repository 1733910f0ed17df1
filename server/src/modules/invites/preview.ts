import type { Context } from '../../context.js';
import type { InviteRow } from '../../database/tables/invites.js';
import { getUser } from '../auth/users.js';
import { getProjectName } from '../projects/names.js';
import { getInviteStatus } from './rows.js';
import type { InvitePreview } from './schemas.js';
import { findInviteByToken } from './tokens.js';

/** Turns `pat.lee@example.com` into `pa•••@example.com`, showing at most half of the local part. */
export function maskEmail(email: string): string {
  const atIndex = email.lastIndexOf('@');
  return `${email.slice(0, Math.min(2, Math.floor(atIndex / 2)))}•••${email.slice(atIndex)}`;
}

export function getInviteSummary(context: Context, { projectId, invitedBy, role }: InviteRow) {
  return {
    projectName: getProjectName(context, projectId),
    inviterName: getUser(context, invitedBy).name,
    role,
  };
}

/** Describes the invite of a token without consuming it. An unusable token reveals no names. */
export function previewInvite(context: Context, token: string): InvitePreview {
  const match = findInviteByToken(context, token);
  if (!match) return { status: 'unknown' };
  const { invite, channel, isReplaced } = match;
  const status = getInviteStatus(context, invite);
  if (status === 'accepted') return { status, projectId: invite.projectId };
  if (status !== 'pending') return { status };
  if (isReplaced) return { status: 'replaced' };
  return {
    status,
    ...getInviteSummary(context, invite),
    maskedEmail: maskEmail(invite.email),
    // A shared link can reach the wrong person, who could then sign up under the address.
    email: channel === 'email' ? invite.email : null,
  };
}
