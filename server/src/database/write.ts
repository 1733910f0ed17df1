import { and, eq, sql } from 'drizzle-orm';
import { getTimestamp, type Context } from '../context.js';
import type { Caller } from '../http/route.js';
import type { RowChange } from '../realtime/realtime.js';
import { cacheStatement, runTransaction } from './database.js';
import { idempotencyKeys } from './tables.js';

/** The state of one transaction. */
export interface Write extends Context {
  /** The acting user, or null for a job. */
  actorId: string | null;
  now: string;
  /** The revision that this write appended, by project id. */
  projectVersions: Map<string, number>;
  rowChanges: RowChange[];
  /** Users that this write has notified; one action notifies a person at most once. */
  notifiedUserIds: Set<string>;
  afterCommit(callback: () => void): void;
}

/** Signals that a request's Idempotency-Key is already recorded. The reply is 204. */
export class RepeatedRequestError extends Error {}

const selectKey = cacheStatement(database =>
  database
    .select()
    .from(idempotencyKeys)
    .where(
      and(
        eq(idempotencyKeys.userId, sql.placeholder('userId')),
        eq(idempotencyKeys.key, sql.placeholder('key')),
      ),
    )
    .prepare(),
);

const insertKey = cacheStatement(database =>
  database
    .insert(idempotencyKeys)
    .values({ userId: sql.placeholder('userId'), key: sql.placeholder('key') })
    .onConflictDoNothing()
    .prepare(),
);

export function assertNotRepeated({ database }: Context, { userId, idempotencyKey: key }: Caller) {
  if (key && selectKey(database).get({ userId, key })) throw new RepeatedRequestError();
}

function recordIdempotencyKey({ database }: Context, { userId, idempotencyKey: key }: Caller) {
  if (key && insertKey(database).run({ userId, key }).changes === 0) {
    throw new RepeatedRequestError();
  }
}

/**
 * Runs `apply` in one transaction with the caller's Idempotency-Key, then publishes the changes.
 * `apply` must be synchronous: statements after an `await` would run outside the transaction.
 */
export function runWrite<Result>(
  context: Context,
  caller: Caller | null,
  apply: (write: Write) => Result,
): Result {
  const callbacks: (() => void)[] = [];
  const write: Write = {
    ...context,
    actorId: caller?.userId ?? null,
    now: getTimestamp(context),
    projectVersions: new Map(),
    rowChanges: [],
    notifiedUserIds: new Set(),
    afterCommit: callback => callbacks.push(callback),
  };
  const result = runTransaction(context.database, () => {
    if (caller) recordIdempotencyKey(context, caller);
    return apply(write);
  });
  context.commitQueue.runAfterCommit(() => {
    // Callbacks run first, because they move sockets between rooms after a membership change.
    for (const callback of callbacks) callback();
    context.realtime.publishChanges(write.rowChanges);
  });
  return result;
}
