import { and, count, eq, gt } from 'drizzle-orm';
import { DAY_MS, getTimestamp, type Context } from '../../context.js';
import { jobTokens } from '../../database/tables/contacts.js';
import { invites, inviteTokens, type InviteTokenRow } from '../../database/tables/invites.js';
import type { Write } from '../../database/write.js';
import { HttpError } from '../../http/errors.js';
import { limits } from '../../limits.js';
import { generateToken, hashToken } from '../../tokens.js';
import { getUser } from '../auth/users.js';

/** Stores a new token of the invite and returns its link. */
export function issueInviteUrl(
  write: Write,
  values: Pick<InviteTokenRow, 'inviteId' | 'channel' | 'createdBy'>,
): string {
  const token = generateToken();
  write.database
    .insert(inviteTokens)
    .values({ ...values, tokenHash: hashToken(token), createdAt: write.now })
    .run();
  return `${write.config.publicUrl}/invite/${token}`;
}

/** Invalidates the invite's tokens, or only those that the user `createdBy` issued. */
export function invalidateTokens({ database }: Write, inviteId: string, createdBy?: string): void {
  database
    .update(inviteTokens)
    .set({ isReplaced: true })
    .where(
      and(
        eq(inviteTokens.inviteId, inviteId),
        createdBy ? eq(inviteTokens.createdBy, createdBy) : undefined,
      ),
    )
    .run();
}

export function findInviteByToken({ database }: Context, token: string) {
  return database
    .select({ invite: invites, channel: inviteTokens.channel, isReplaced: inviteTokens.isReplaced })
    .from(inviteTokens)
    .innerJoin(invites, eq(invites.id, inviteTokens.inviteId))
    .where(eq(inviteTokens.tokenHash, hashToken(token)))
    .get();
}

/**
 * Returns the invites and job e-mails that a user caused in 24 hours, with their limit. It counts
 * e-mailed tokens in the database, so that a restart does not reset the limit.
 */
function getDailyMailUsage(context: Context, userId: string) {
  const countMailedTokens = (table: typeof inviteTokens | typeof jobTokens) =>
    context.database
      .select({ tokenCount: count() })
      .from(table)
      .where(
        and(
          eq(table.createdBy, userId),
          eq(table.channel, 'email'),
          gt(table.createdAt, getTimestamp(context, -DAY_MS)),
        ),
      )
      .get()!.tokenCount;
  const { isEmailConfirmed } = getUser(context, userId);
  return {
    sentCount: countMailedTokens(inviteTokens) + countMailedTokens(jobTokens),
    limit: isEmailConfirmed ? limits.dailyInviteCount : limits.unconfirmedDailyInviteCount,
    isEmailConfirmed,
  };
}

export function hasDailyMailAllowance(context: Context, userId: string): boolean {
  const { sentCount, limit } = getDailyMailUsage(context, userId);
  return sentCount < limit;
}

export function assertBelowDailyLimit(context: Context, userId: string): void {
  const { sentCount, limit, isEmailConfirmed } = getDailyMailUsage(context, userId);
  if (sentCount >= limit) {
    throw new HttpError(429, {
      code: 'rate_limited',
      message: `User "${userId}" caused ${sentCount} e-mails in the last 24 hours`,
      userMessage: isEmailConfirmed
        ? `You can send up to ${limit} invites a day. Try again tomorrow.`
        : `You can send ${limit} invites a day until you confirm your e-mail. Open the link that we sent, or get a new one in Account.`,
    });
  }
}
