import type { Write } from '../../database/write.js';
import { closeInvite, listOpenInvites } from './rows.js';
import { invalidateTokens } from './tokens.js';

/** Revokes the invites that a user sent, and the links that they shared to other Pros' invites. */
export function revokeInvitesOfInviter(write: Write, projectId: string, inviterId: string): void {
  for (const invite of listOpenInvites(write, projectId)) {
    if (invite.invitedBy === inviterId) closeInvite(write, invite, 'revoked');
    else invalidateTokens(write, invite.id, inviterId);
  }
}
