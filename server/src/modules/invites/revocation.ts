import type { Write } from '../../database/write.js';
import { closeInvite, listOpenInvites } from './rows.js';

export function revokeInvitesOfInviter(write: Write, projectId: string, inviterId: string): void {
  for (const invite of listOpenInvites(write, projectId)) {
    if (invite.invitedBy === inviterId) closeInvite(write, invite, 'revoked');
  }
}
