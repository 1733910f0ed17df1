import type { Context } from '../../context.js';
import type { InviteRow } from '../../database/tables/invites.js';
import { runWrite, type Write } from '../../database/write.js';
import { createNotFoundError, HttpError } from '../../http/errors.js';
import type { Caller } from '../../http/route.js';
import { markEmailConfirmed } from '../auth/confirmation/service.js';
import { getUser } from '../auth/users.js';
import { mergeContactIntoMember } from '../contacts/invitees.js';
import { findMember } from '../members/access.js';
import { addMember } from '../projects/addMember.js';
import type { Project } from '../projects/schemas.js';
import { getProject } from '../projects/summary.js';
import { NEW_INVITE_ADVICE } from './content.js';
import { previewInvite } from './preview.js';
import { listReceivedInvites } from './received.js';
import { closeInvite } from './rows.js';
import { findInviteByToken } from './tokens.js';

function joinProject(write: Write, invite: InviteRow, userId: string): Project {
  closeInvite(write, invite, 'accepted');
  if (!findMember(write, invite.projectId, userId))
    addMember(write, invite.projectId, userId, invite.role);
  mergeContactIntoMember(write, invite, userId);
  return getProject(write, invite.projectId, userId);
}

export function acceptInvite(context: Context, caller: Caller, token: string): Project {
  return runWrite(context, caller, write => {
    const preview = previewInvite(write, token);
    if (preview.status !== 'pending') {
      throw new HttpError(preview.status === 'unknown' ? 404 : 410, {
        code: `invite_${preview.status}`,
        message: `The invite of token has status "${preview.status}", expected "pending"`,
        userMessage: NEW_INVITE_ADVICE,
      });
    }
    const { invite, channel } = findInviteByToken(write, token)!;
    if (invite.email !== getUser(write, caller.userId).email) {
      throw new HttpError(403, {
        code: 'invite_wrong_address',
        message: `The invite of token is for "${preview.maskedEmail}", not the caller's email`,
        userMessage: `This invite is for ${preview.maskedEmail}. Sign in with that address to join.`,
      });
    }
    if (channel === 'email') markEmailConfirmed(write, caller.userId);
    return joinProject(write, invite, caller.userId);
  });
}

/** Accepts an invite that the caller's app lists, without its link. */
export function acceptReceivedInvite(context: Context, caller: Caller, inviteId: string): Project {
  return runWrite(context, caller, write => {
    const invite = listReceivedInvites(write, caller.userId).find(({ id }) => id === inviteId);
    if (!invite) throw createNotFoundError('invite', inviteId);
    return joinProject(write, invite, caller.userId);
  });
}
