import { eq } from 'drizzle-orm';
import { getTimestamp, type Context } from '../../context.js';
import { users, type UserRow } from '../../database/tables/auth.js';
import { limits } from '../../limits.js';
import { getUser } from '../auth/users.js';

function getUtcDate(context: Context): string {
  return getTimestamp(context).slice(0, 'YYYY-MM-DD'.length);
}

function countMailToday(context: Context, user: UserRow): number {
  return user.mailCountDate === getUtcDate(context) ? user.mailCount : 0;
}

/** An unconfirmed address may be a stranger's, so its digests and weekly updates are limited. */
export function canReceiveMail(context: Context, user: UserRow): boolean {
  return user.isEmailConfirmed || countMailToday(context, user) < limits.unconfirmedDailyMailCount;
}

/** Counts one e-mail towards the limit of `canReceiveMail`. */
export function recordReceivedMail(context: Context, userId: string): void {
  const user = getUser(context, userId);
  if (user.isEmailConfirmed) return;
  context.database
    .update(users)
    .set({ mailCount: countMailToday(context, user) + 1, mailCountDate: getUtcDate(context) })
    .where(eq(users.id, userId))
    .run();
}
