import { and, eq } from 'drizzle-orm';
import { getTimestamp, type Context } from '../../context.js';
import { invites, type InviteRow } from '../../database/tables/invites.js';
import type { Write } from '../../database/write.js';
import { cancelMail, getDeliveryStatus } from '../../mail/queue.js';
import { canPerform } from '../../policy.js';
import { removeInvitee } from '../contacts/invitees.js';
import { listMembers } from '../members/directory.js';
import { publishReceivedInvite } from './received.js';
import type { Invite } from './schemas.js';

export function getInviteStatus(context: Context, invite: InviteRow): Invite['status'] {
  const isExpired = invite.status === 'pending' && invite.expiresAt <= getTimestamp(context);
  return isExpired ? 'expired' : invite.status;
}

export function serializeInvite(context: Context, invite: InviteRow): Invite {
  return {
    ...invite,
    status: getInviteStatus(context, invite),
    deliveryStatus: getDeliveryStatus(context, invite.id),
  };
}

/** Lists the invites that are neither accepted nor revoked, including expired ones. */
export function listOpenInvites({ database }: Context, projectId: string): InviteRow[] {
  return database
    .select()
    .from(invites)
    .where(and(eq(invites.projectId, projectId), eq(invites.status, 'pending')))
    .orderBy(invites.email)
    .all();
}

/** Emits `invite:changed` to the Pros only. The project's rooms include the other roles. */
export function publishInviteChange(write: Write, projectId: string): void {
  write.afterCommit(() => {
    for (const member of listMembers(write, projectId)) {
      if (canPerform(member, 'manageProject'))
        write.realtime.emitToUser(member.userId, 'invite:changed', { projectId });
    }
  });
}

/** Gives an open invite its final status and cancels its unsent e-mail. */
export function closeInvite(write: Write, invite: InviteRow, status: 'accepted' | 'revoked'): void {
  write.database.update(invites).set({ status }).where(eq(invites.id, invite.id)).run();
  cancelMail(write, invite.id);
  if (status === 'revoked') removeInvitee(write, invite);
  publishInviteChange(write, invite.projectId);
  publishReceivedInvite(write, invite);
}
