import { randomUUID } from 'node:crypto';
import { and, eq, gt, lte, sql, type SQL } from 'drizzle-orm';
import { DAY_MS, getTimestamp, MINUTE_MS, type Context } from '../../context.js';
import { cacheStatement } from '../../database/database.js';
import { runWrite, type Write } from '../../database/write.js';
import { createUnauthorizedError } from '../../http/errors.js';
import { generateToken, hashToken } from '../../tokens.js';
import { accessTokens, sessions, type UserRow } from './tables.js';
import { serializeUser } from './users.js';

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

export function startSession(context: Context, user: UserRow) {
  return runWrite(context, null, write => {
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
  });
}

/** Issues a new access token. The refresh token does not rotate, so a lost reply is harmless. */
export function refreshSession(context: Context, refreshToken: string) {
  return runWrite(context, null, write => {
    const [session] = write.database
      .update(sessions)
      .set({ lastUsedAt: write.now })
      .where(
        and(
          eq(sessions.refreshTokenHash, hashToken(refreshToken)),
          gt(sessions.lastUsedAt, getTimestamp(write, -SESSION_IDLE_TIMEOUT_MS)),
        ),
      )
      .returning()
      .all();
    if (!session) throw createUnauthorizedError('refreshToken is unknown or expired');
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
