import { and, eq, gt } from 'drizzle-orm';
import { DAY_MS, getTimestamp, type Context } from '../../../context.js';
import { emailConfirmations, users, type UserRow } from '../../../database/tables/auth.js';
import { runWrite, type Write } from '../../../database/write.js';
import { HttpError } from '../../../http/errors.js';
import type { Caller } from '../../../http/route.js';
import { queueMail } from '../../../mail/queue.js';
import { generateToken, hashToken } from '../../../tokens.js';
import { getUser } from '../users.js';
import { CONFIRMATION_LIFETIME_DAYS, createConfirmationMail } from './content.js';

/** Queues a confirmation link, unless the address is confirmed. Earlier links stay valid. */
export function sendConfirmationLink(write: Write, { id, email, isEmailConfirmed }: UserRow): void {
  if (isEmailConfirmed || !email) return;
  const token = generateToken();
  const tokenHash = hashToken(token);
  const expiresAt = getTimestamp(write, CONFIRMATION_LIFETIME_DAYS * DAY_MS);
  write.database.insert(emailConfirmations).values({ tokenHash, userId: id, expiresAt }).run();
  queueMail(write, tokenHash, createConfirmationMail(write.config, email, token), {
    isUrgent: true,
  });
}

export function resendConfirmationLink(context: Context, caller: Caller): void {
  runWrite(context, caller, write => sendConfirmationLink(write, getUser(write, caller.userId)));
}

/** Records that the user opened a link that was mailed to their address. */
export function markEmailConfirmed({ database }: Write, userId: string): void {
  database.update(users).set({ isEmailConfirmed: true }).where(eq(users.id, userId)).run();
}

export function findUserByConfirmationToken(context: Context, token: string): UserRow | undefined {
  const confirmation = context.database
    .select()
    .from(emailConfirmations)
    .where(
      and(
        eq(emailConfirmations.tokenHash, hashToken(token)),
        gt(emailConfirmations.expiresAt, getTimestamp(context)),
      ),
    )
    .get();
  return confirmation && getUser(context, confirmation.userId);
}

/** The token stays valid until it expires, so that a repeated request gets the same reply. */
export function confirmEmail(context: Context, token: string): void {
  runWrite(context, null, write => {
    const user = findUserByConfirmationToken(write, token);
    if (!user) {
      throw new HttpError(410, {
        code: 'confirmation_token_invalid',
        message: 'token is unknown, revoked or expired',
        userMessage: 'This link has expired. Ask for a new one in Account.',
      });
    }
    markEmailConfirmed(write, user.id);
  });
}
