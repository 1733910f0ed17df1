import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { DAY_MS, getTimestamp, type Context } from '../../context.js';
import { runWrite } from '../../database/write.js';
import { HttpError } from '../../http/errors.js';
import type { Caller } from '../../http/route.js';
import { authorize, type Role } from '../../policy.js';
import { generateToken, hashToken } from '../../tokens.js';
import { getUser } from '../auth/users.js';
import { findMember, requireActiveMember } from '../members/access.js';
import { addMember } from '../members/service.js';
import { getProject } from '../projects/summary.js';
import { invites } from './tables.js';

const INVITE_LIFETIME_MS = 7 * DAY_MS;

export function createInvite(
  context: Context,
  caller: Caller,
  projectId: string,
  input: { email: string; role: Role },
) {
  return runWrite(context, caller, write => {
    authorize(requireActiveMember(write, projectId, caller.userId), 'manageProject');
    const token = generateToken();
    const invite = {
      ...input,
      id: randomUUID(),
      expiresAt: getTimestamp(write, INVITE_LIFETIME_MS),
    };
    write.database
      .insert(invites)
      .values({
        ...invite,
        projectId,
        tokenHash: hashToken(token),
        status: 'pending',
        invitedBy: caller.userId,
      })
      .run();
    return { ...invite, url: `${write.config.publicUrl}/invite/${token}` };
  });
}

export function acceptInvite(context: Context, caller: Caller, token: string) {
  return runWrite(context, caller, write => {
    const invite = write.database
      .select()
      .from(invites)
      .where(eq(invites.tokenHash, hashToken(token)))
      .get();
    const { email } = getUser(write, caller.userId);
    if (invite?.status !== 'pending' || invite.expiresAt <= write.now || invite.email !== email) {
      throw new HttpError(410, {
        code: 'invite_unavailable',
        message: "token matches no pending invite for the caller's address",
        userMessage: 'Ask the project owner for a new invite',
      });
    }
    write.database
      .update(invites)
      .set({ status: 'accepted' })
      .where(eq(invites.id, invite.id))
      .run();
    if (!findMember(write, invite.projectId, caller.userId)) {
      addMember(write, invite.projectId, caller.userId, invite.role);
    }
    return getProject(write, invite.projectId, caller.userId);
  });
}
