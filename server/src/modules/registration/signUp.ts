import { and, eq, gt } from 'drizzle-orm';
import { getTimestamp, type Context } from '../../context.js';
import { users, type UserRow } from '../../database/tables/auth.js';
import { invites } from '../../database/tables/invites.js';
import { runWrite } from '../../database/write.js';
import { HttpError } from '../../http/errors.js';
import { sendConfirmationLink } from '../auth/confirmation/service.js';
import { hashPassword } from '../auth/passwords.js';
import type { SignUpInput } from '../auth/schemas.js';
import { insertSession } from '../auth/sessions.js';
import { findUserByEmail, insertUser } from '../auth/users.js';
import { getInviteStatus } from '../invites/rows.js';
import { findInviteByToken } from '../invites/tokens.js';
import { sendTakeoverLink } from './takeover.js';

/**
 * Whether `email` has a pending invite that exempts it from the sign-up limit. An unconfirmed
 * account that was itself invited exempts no one, or a chain of invites would have no limit.
 */
export function isInvitedAddress(context: Context, email: string): boolean {
  const { database } = context;
  const wasInvited = (inviter: UserRow) =>
    database
      .select()
      .from(invites)
      .where(eq(invites.email, inviter.email ?? ''))
      .get() !== undefined;
  return database
    .select({ inviter: users })
    .from(invites)
    .innerJoin(users, eq(users.id, invites.invitedBy))
    .where(
      and(
        eq(invites.email, email),
        eq(invites.status, 'pending'),
        gt(invites.expiresAt, getTimestamp(context)),
      ),
    )
    .all()
    .some(({ inviter }) => inviter.isEmailConfirmed || !wasInvited(inviter));
}

/** Returns how `inviteToken` was delivered, if it belongs to a pending invite for `email`. */
function findInviteChannel(context: Context, { email, inviteToken = '' }: SignUpInput) {
  const match = findInviteByToken(context, inviteToken);
  if (!match || match.isReplaced || match.invite.email !== email) return undefined;
  return getInviteStatus(context, match.invite) === 'pending' ? match.channel : undefined;
}

/** The first account of an invite-only server needs no invite. */
function assertSignUpOpen(context: Context, input: SignUpInput): void {
  if (!context.config.isSignUpInviteOnly || findInviteChannel(context, input)) return;
  if (!context.database.select().from(users).get()) return;
  throw new HttpError(403, {
    code: 'invite_required',
    message: `inviteToken names no pending invite for email "${input.email}"`,
    userMessage:
      'New accounts here need an invite. Open your invite link, and sign up with the address that it was sent to.',
  });
}

function createEmailTakenError({ email, isEmailConfirmed }: UserRow): HttpError {
  return new HttpError(409, {
    code: 'email_taken',
    message: `An account with email "${email}" exists`,
    userMessage: isEmailConfirmed
      ? 'This e-mail already has an account. Sign in instead.'
      : "This e-mail already has an account. If it isn't yours, open the link that we just sent to take the address over.",
    field: 'email',
  });
}

export async function signUp(context: Context, input: SignUpInput) {
  const { email, name, password } = input;
  assertSignUpOpen(context, input);
  const passwordHash = await hashPassword(password);
  const holder = findUserByEmail(context, email);
  if (holder) {
    if (!holder.isEmailConfirmed) sendTakeoverLink(context, holder.id, email);
    throw createEmailTakenError(holder);
  }
  return runWrite(context, null, write => {
    const isEmailConfirmed = findInviteChannel(write, input) === 'email';
    const user = insertUser(write, { email, name, passwordHash, isEmailConfirmed });
    sendConfirmationLink(write, user);
    return insertSession(write, user);
  });
}
