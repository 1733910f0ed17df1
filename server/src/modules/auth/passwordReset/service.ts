import { and, eq, gt } from 'drizzle-orm';
import { getTimestamp, HOUR_MS, type Context } from '../../../context.js';
import { passwordResets, users, type UserRow } from '../../../database/tables/auth.js';
import { runWrite, type Write } from '../../../database/write.js';
import { HttpError } from '../../../http/errors.js';
import { queueMail } from '../../../mail/queue.js';
import type { MailMessage } from '../../../mail/transport.js';
import { generateToken, hashToken } from '../../../tokens.js';
import { markEmailConfirmed } from '../confirmation/service.js';
import { hashPassword } from '../passwords.js';
import { revokeCredentials } from '../revocation.js';
import type { ResetPasswordInput } from '../schemas.js';
import { insertSession } from '../sessions.js';
import { findUserByEmail, getUser } from '../users.js';
import { createResetMail } from './content.js';

const RESET_TOKEN_LIFETIME_MS = HOUR_MS;

/** Stores a new reset token of the user, and queues the e-mail that carries it. */
export function queueResetLink(
  write: Write,
  userId: string,
  createMail: (token: string) => MailMessage,
): void {
  const token = generateToken();
  const tokenHash = hashToken(token);
  const expiresAt = getTimestamp(write, RESET_TOKEN_LIFETIME_MS);
  write.database.insert(passwordResets).values({ tokenHash, userId, expiresAt }).run();
  queueMail(write, tokenHash, createMail(token), { isUrgent: true });
}

/** Queues the reset e-mail. An unknown address is ignored. */
export function requestPasswordReset(context: Context, email: string): void {
  runWrite(context, null, write => {
    const user = findUserByEmail(write, email);
    if (!user) return;
    const recipient = { email, name: user.name };
    queueResetLink(write, user.id, token => createResetMail(write.config, recipient, token));
  });
}

export function findUserByResetToken(context: Context, token: string): UserRow | undefined {
  const reset = context.database
    .select()
    .from(passwordResets)
    .where(
      and(
        eq(passwordResets.tokenHash, hashToken(token)),
        gt(passwordResets.expiresAt, getTimestamp(context)),
      ),
    )
    .get();
  return reset && getUser(context, reset.userId);
}

export function requireUserByResetToken(context: Context, token: string): UserRow {
  const user = findUserByResetToken(context, token);
  if (user) return user;
  throw new HttpError(410, {
    code: 'reset_token_invalid',
    message: 'token is unknown, used or expired',
    userMessage: 'This link has expired. Ask for a new one.',
  });
}

/** Sets the password, confirms the address, revokes other credentials and starts a session. */
export async function resetPassword(context: Context, { token, password }: ResetPasswordInput) {
  const passwordHash = await hashPassword(password);
  return runWrite(context, null, write => {
    const user = requireUserByResetToken(write, token);
    write.database.update(users).set({ passwordHash }).where(eq(users.id, user.id)).run();
    markEmailConfirmed(write, user.id);
    revokeCredentials(write, user.id);
    return insertSession(write, getUser(write, user.id));
  });
}
