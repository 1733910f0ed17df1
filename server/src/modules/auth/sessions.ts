import { randomUUID } from 'node:crypto';
import { and, eq, gt, lte, sql, type SQL } from 'drizzle-orm';
import { DAY_MS, getTimestamp, MINUTE_MS, type Context } from '../../context.js';
import { cacheStatement } from '../../database/database.js';
import {
  accessTokens,
  deletedAccountSessions,
  sessions,
  type UserRow,
} from '../../database/tables/auth.js';
import { runWrite, type Write } from '../../database/write.js';
import { createUnauthorizedError, HttpError } from '../../http/errors.js';
import type { Caller } from '../../http/route.js';
import { applyConfirmedTime } from '../../jobs/confirmedTime.js';
import { generateToken, hashToken } from '../../tokens.js';
import { createWrongCredentialsError } from './errors.js';
import { getUser, serializeUser } from './users.js';

const ACCESS_TOKEN_LIFETIME_MS = 15 * MINUTE_MS;
const SESSION_IDLE_TIMEOUT_MS = 90 * DAY_MS;

const selectSessionByAccessToken = cacheStatement(database =>
  database
    .select({ userId: sessions.userId, sessionId: sessions.id })
    .from(accessTokens)
    .innerJoin(sessions, eq(sessions.id, accessTokens.sessionId))
    .where(
      and(
        eq(accessTokens.tokenHash, sql.placeholder('tokenHash')),
        gt(accessTokens.expiresAt, sql.placeholder('now')),
      ),
    )
    .prepare(),
);

export function authenticateAccessToken(context: Context, accessToken = '') {
  const session = selectSessionByAccessToken(context.database).get({
    tokenHash: hashToken(accessToken),
    now: getTimestamp(context),
  });
  if (!session) throw createUnauthorizedError('The access token is missing, unknown or expired');
  return session;
}

function issueAccessToken(write: Write, sessionId: string): string {
  const accessToken = generateToken();
  const expiresAt = getTimestamp(write, ACCESS_TOKEN_LIFETIME_MS);
  write.database
    .insert(accessTokens)
    .values({ tokenHash: hashToken(accessToken), sessionId, expiresAt })
    .run();
  return accessToken;
}

/** Throws 401 when the caller's session ended after the request was authenticated. */
export function assertSessionActive({ database }: Context, { sessionId = '' }: Caller): void {
  if (!database.select().from(sessions).where(eq(sessions.id, sessionId)).get()) {
    throw createUnauthorizedError('The session ended during the request');
  }
}

export function insertSession(write: Write, user: UserRow) {
  const id = randomUUID();
  const refreshToken = generateToken();
  write.database
    .insert(sessions)
    .values({
      id,
      userId: user.id,
      refreshTokenHash: hashToken(refreshToken),
      lastUsedAt: write.now,
    })
    .run();
  return { accessToken: issueAccessToken(write, id), refreshToken, user: serializeUser(user) };
}

/**
 * Starts a session for the row that the credentials were verified against. Verification is
 * asynchronous, so a password reset or an account deletion can commit in the meantime.
 */
export function startSession(context: Context, verifiedUser: UserRow) {
  return runWrite(context, null, write => {
    const user = getUser(write, verifiedUser.id);
    if (user.passwordHash !== verifiedUser.passwordHash) throw createWrongCredentialsError();
    return insertSession(write, user);
  });
}

function createRefreshError({ database }: Context, refreshToken: string): HttpError {
  const hasToken = eq(deletedAccountSessions.refreshTokenHash, hashToken(refreshToken));
  if (!database.select().from(deletedAccountSessions).where(hasToken).get()) {
    return createUnauthorizedError('refreshToken is unknown or expired');
  }
  return new HttpError(401, {
    code: 'account_deleted',
    message: 'refreshToken belongs to a deleted account',
    userMessage: 'This account was deleted.',
  });
}

/** Issues a new access token. The refresh token does not rotate, so a lost reply is harmless. */
export function refreshSession(context: Context, refreshToken: string) {
  return runWrite(context, null, write => {
    const [session] = write.database
      .update(sessions)
      // Neither a clock that is behind nor one that is ahead shortens a session.
      .set({ lastUsedAt: sql`max(${sessions.lastUsedAt}, ${write.now})` })
      .where(
        and(
          eq(sessions.refreshTokenHash, hashToken(refreshToken)),
          gt(
            sessions.lastUsedAt,
            getTimestamp(applyConfirmedTime(write), -SESSION_IDLE_TIMEOUT_MS),
          ),
        ),
      )
      .returning()
      .all();
    if (!session) throw createRefreshError(write, refreshToken);
    write.database
      .delete(accessTokens)
      .where(and(eq(accessTokens.sessionId, session.id), lte(accessTokens.expiresAt, write.now)))
      .run();
    return { accessToken: issueAccessToken(write, session.id), refreshToken };
  });
}

/** Deletes the sessions that match `condition` and disconnects their sockets. */
export function endSessions(write: Write, condition: SQL): void {
  for (const { id } of write.database.delete(sessions).where(condition).returning().all()) {
    write.afterCommit(() => write.realtime.disconnectSession(id));
  }
}

export function endSession(context: Context, refreshToken: string): void {
  runWrite(context, null, write =>
    endSessions(write, eq(sessions.refreshTokenHash, hashToken(refreshToken))),
  );
}

/** Records the user's sessions as those of a deleted account. Call it before they are ended. */
export function recordDeletedAccountSessions({ database }: Write, userId: string): void {
  const columns = { refreshTokenHash: sessions.refreshTokenHash, lastUsedAt: sessions.lastUsedAt };
  database
    .insert(deletedAccountSessions)
    .select(database.select(columns).from(sessions).where(eq(sessions.userId, userId)))
    .run();
}

export function deleteExpiredSessions(write: Write): void {
  const cutoff = getTimestamp(write, -SESSION_IDLE_TIMEOUT_MS);
  endSessions(write, lte(sessions.lastUsedAt, cutoff));
  write.database
    .delete(deletedAccountSessions)
    .where(lte(deletedAccountSessions.lastUsedAt, cutoff))
    .run();
  write.database.delete(accessTokens).where(lte(accessTokens.expiresAt, write.now)).run();
}
