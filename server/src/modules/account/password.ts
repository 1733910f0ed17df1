import { eq, ne, sql } from 'drizzle-orm';
import type { Context } from '../../context.js';
import { passwordResets, sessions, users } from '../../database/tables/auth.js';
import { runWrite } from '../../database/write.js';
import type { Caller } from '../../http/route.js';
import { createWrongPasswordError } from '../auth/errors.js';
import { hashPassword } from '../auth/passwords.js';
import { revokeMailedLinks } from '../auth/revocation.js';
import { assertSessionActive, endSessions } from '../auth/sessions.js';
import { getUser } from '../auth/users.js';
import type { ChangePasswordInput } from './schemas.js';

async function isCallerPassword(context: Context, { userId }: Caller, password: string) {
  const { email } = getUser(context, userId);
  return Boolean(
    email && (await context.authenticator.verifyCredentials(context, { email, password })),
  );
}

/** Throws 401 unless `password` is the caller's. `field` names the input. */
export async function verifyCallerPassword(
  context: Context,
  caller: Caller,
  field: string,
  password: string,
): Promise<void> {
  if (!(await isCallerPassword(context, caller, password))) throw createWrongPasswordError(field);
}

/** Sets a new password, and revokes the reset links and every session except the caller's. */
export async function changePassword(
  context: Context,
  caller: Caller,
  { currentPassword, newPassword }: ChangePasswordInput,
): Promise<void> {
  const { userId, sessionId = '' } = caller;
  if (!(await isCallerPassword(context, caller, currentPassword))) {
    // A repetition after a lost reply finds the new password in effect, and has nothing to do.
    return verifyCallerPassword(context, caller, 'currentPassword', newPassword);
  }
  const passwordHash = await hashPassword(newPassword);
  runWrite(context, caller, write => {
    assertSessionActive(write, caller);
    write.database.update(users).set({ passwordHash }).where(eq(users.id, userId)).run();
    revokeMailedLinks(write, passwordResets, eq(passwordResets.userId, userId));
    endSessions(write, sql`${eq(sessions.userId, userId)} and ${ne(sessions.id, sessionId)}`);
  });
}
