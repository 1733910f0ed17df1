import { and, eq, gt } from 'drizzle-orm';
import type { z } from 'zod';
import type { Context } from '../../context.js';
import { emailConfirmations, passwordResets } from '../../database/tables/auth.js';
import { projects } from '../../database/tables/projects.js';
import { runWrite } from '../../database/write.js';
import { createConflictError } from '../../http/errors.js';
import { eraseAccount, listSoleProProjects } from '../account/deletion.js';
import { createTakeoverMail } from '../auth/passwordReset/content.js';
import { queueResetLink, requireUserByResetToken } from '../auth/passwordReset/service.js';
import { hashPassword } from '../auth/passwords.js';
import { RESET_REQUESTS_PER_HOUR } from '../auth/rateLimits.js';
import { revokeMailedLinks } from '../auth/revocation.js';
import type { takeoverSchema } from '../auth/schemas.js';
import { insertSession } from '../auth/sessions.js';
import { insertUser } from '../auth/users.js';

/**
 * Mails a reset link to an address that an unconfirmed account holds. It revokes the account's
 * confirmation links, with which the address's owner could confirm a stranger's account.
 */
export function sendTakeoverLink(context: Context, holderId: string, email: string): void {
  runWrite(context, null, write => {
    revokeMailedLinks(write, emailConfirmations, eq(emailConfirmations.userId, holderId));
    const validLinks = write.database
      .select()
      .from(passwordResets)
      .where(and(eq(passwordResets.userId, holderId), gt(passwordResets.expiresAt, write.now)))
      .all();
    if (validLinks.length >= RESET_REQUESTS_PER_HOUR) return;
    queueResetLink(write, holderId, token => createTakeoverMail(write.config, email, token));
  });
}

/** Closes the unconfirmed account of a reset token, and gives its address to a new account. */
export async function takeOverAddress(
  context: Context,
  { token, name, password }: z.infer<typeof takeoverSchema>,
) {
  const passwordHash = await hashPassword(password);
  return runWrite(context, null, write => {
    const holder = requireUserByResetToken(write, token);
    if (holder.isEmailConfirmed) {
      throw createConflictError(
        'email_confirmed',
        `User "${holder.id}" has a confirmed email, which cannot be taken over`,
        'This address was confirmed in the meantime. Open the link again to reset its password.',
      );
    }
    for (const { id } of listSoleProProjects(write, holder.id))
      write.database.update(projects).set({ archived: true }).where(eq(projects.id, id)).run();
    eraseAccount(write, holder.id);
    const { email } = holder;
    const user = insertUser(write, { email, name, passwordHash, isEmailConfirmed: true });
    return insertSession(write, user);
  });
}
