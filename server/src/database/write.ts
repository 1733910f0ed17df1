import { and, eq } from 'drizzle-orm';
import { getTimestamp, type Context } from '../context.js';
import type { Caller } from '../http/route.js';
import type { RowChange } from '../realtime/realtime.js';
import { idempotencyKeys } from './tables/idempotency.js';
import type { NotificationRow } from './tables/notifications.js';

/** The state of one transaction. */
export interface Write extends Context {
  /** The acting user, or null for a job. */
  actorId: string | null;
  now: string;
  /** The revision that this write appended, by project id. */
  projectVersions: Map<string, number>;
  rowChanges: RowChange[];
  /** This write's notifications by user id; one action notifies a person at most once. */
  sentNotifications: Map<string, Pick<NotificationRow, 'id' | 'kind'>>;
  afterCommit(callback: () => void): void;
}

/** Signals that a request's Idempotency-Key is already recorded. The reply is 204. */
export class RepeatedRequestError extends Error {}

export function assertNotRepeated({ database }: Context, { userId, idempotencyKey: key }: Caller) {
  if (!key) return;
  const isKey = and(eq(idempotencyKeys.userId, userId), eq(idempotencyKeys.key, key));
  if (database.select().from(idempotencyKeys).where(isKey).get()) throw new RepeatedRequestError();
}

/** Records a user's Idempotency-Key. Returns false when it was already recorded. */
export function insertIdempotencyKey({ database }: Context, userId: string, key: string): boolean {
  const { changes } = database
    .insert(idempotencyKeys)
    .values({ userId, key })
    .onConflictDoNothing()
    .run();
  return changes > 0;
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
    sentNotifications: new Map(),
    afterCommit: callback => callbacks.push(callback),
  };
  const transaction = context.database.$client.transaction(() => {
    if (
      caller?.idempotencyKey &&
      !insertIdempotencyKey(context, caller.userId, caller.idempotencyKey)
    ) {
      throw new RepeatedRequestError();
    }
    return apply(write);
  });
  const result = transaction.immediate();
  // Callbacks run first, because they move sockets between rooms after a membership change.
  for (const callback of callbacks) callback();
  context.realtime.publishChanges(write.rowChanges);
  return result;
}
