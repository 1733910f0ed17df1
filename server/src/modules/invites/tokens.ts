import { and, count, eq, gt } from 'drizzle-orm';
import { DAY_MS, getTimestamp, type Context } from '../../context.js';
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

/** Counts e-mailed tokens in the database, so that a restart does not reset the limit. */
export function assertBelowDailyLimit(context: Context, userId: string): void {
  const { sentCount } = context.database
    .select({ sentCount: count() })
    .from(inviteTokens)
    .where(
      and(
        eq(inviteTokens.createdBy, userId),
        eq(inviteTokens.channel, 'email'),
        gt(inviteTokens.createdAt, getTimestamp(context, -DAY_MS)),
      ),
    )
    .get()!;
  const { isEmailConfirmed } = getUser(context, userId);
  const limit = isEmailConfirmed ? limits.dailyInviteCount : limits.unconfirmedDailyInviteCount;
  if (sentCount >= limit) {
    throw new HttpError(429, {
      code: 'rate_limited',
      message: `User "${userId}" sent ${sentCount} invites in the last 24 hours`,
      userMessage: isEmailConfirmed
        ? `You can send up to ${limit} invites a day. Try again tomorrow.`
        : `You can send ${limit} invites a day until you confirm your e-mail. Open the link that we sent, or get a new one in Account.`,
    });
  }
}
