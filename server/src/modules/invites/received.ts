import { and, eq, gt, isNull } from 'drizzle-orm';
import { getTimestamp, type Context } from '../../context.js';
import { invites, type InviteRow } from '../../database/tables/invites.js';
import { projects } from '../../database/tables/projects.js';
import type { Write } from '../../database/write.js';
import { findUserByEmail, getUser } from '../auth/users.js';

/**
 * Lists the pending invites to a user's address. An unconfirmed address may be someone else's, so
 * its account gets none and needs the link.
 */
export function listReceivedInvites(context: Context, userId: string): InviteRow[] {
  const { email, isEmailConfirmed } = getUser(context, userId);
  if (!email || !isEmailConfirmed) return [];
  return context.database
    .select({ invite: invites })
    .from(invites)
    .innerJoin(projects, eq(projects.id, invites.projectId))
    .where(
      and(
        eq(invites.email, email),
        eq(invites.status, 'pending'),
        gt(invites.expiresAt, getTimestamp(context)),
        isNull(projects.deletedAt),
      ),
    )
    .orderBy(invites.expiresAt)
    .all()
    .map(row => row.invite);
}

/** Emits `invite:received` to the confirmed account of the invited address. */
export function publishReceivedInvite(write: Write, { id, email }: InviteRow): void {
  const user = findUserByEmail(write, email);
  if (!user?.isEmailConfirmed) return;
  write.afterCommit(() => write.realtime.emitToUser(user.id, 'invite:received', { id }));
}
