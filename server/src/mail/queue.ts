import { randomUUID } from 'node:crypto';
import { and, eq, gt, lte, notInArray, or } from 'drizzle-orm';
import { getTimestamp, HOUR_MS, MINUTE_MS, type Context } from '../context.js';
import type { Database } from '../database/database.js';
import { runWrite, type Write } from '../database/write.js';
import { collapseLines } from '../pages/layout.js';
import { deliverMail, MAIL_CONCURRENCY, RETRY_PERIOD_MS } from './delivery.js';
import { queuedMail, undeliveredMail } from './tables.js';
import type { MailMessage } from './transport.js';

const MAX_RETRY_DELAY_MS = HOUR_MS;

export const deliveryStatuses = ['sending', 'delayed', 'failed', 'sent'] as const;
type DeliveryStatus = (typeof deliveryStatuses)[number];

type QueuedMessage = typeof queuedMail.$inferSelect;

/** The running deliveries, by the sequence number of their message. */
type Deliveries = Map<number, { isUrgent: boolean; completion: Promise<void> }>;

const deliveriesByDatabase = new WeakMap<Database, Deliveries>();

function scheduleRetry(context: Context, { sequence, attemptCount }: QueuedMessage): void {
  const nextAttemptAt = getTimestamp(
    context,
    Math.min(MINUTE_MS * 2 ** attemptCount, MAX_RETRY_DELAY_MS),
  );
  context.database
    .update(queuedMail)
    .set({ attemptCount: attemptCount + 1, nextAttemptAt })
    .where(eq(queuedMail.sequence, sequence))
    .run();
}

function abandonMessage(context: Context, { sequence, referenceId }: QueuedMessage): void {
  runWrite(context, null, ({ database }) => {
    const { changes } = database.delete(queuedMail).where(eq(queuedMail.sequence, sequence)).run();
    // A message that was cancelled during the attempt is not a failure of its record.
    if (changes > 0)
      database.insert(undeliveredMail).values({ referenceId }).onConflictDoNothing().run();
  });
}

async function sendMessage(context: Context, message: QueuedMessage): Promise<void> {
  const outcome = await deliverMail(context, message);
  if (outcome === 'sent') {
    context.database.delete(queuedMail).where(eq(queuedMail.sequence, message.sequence)).run();
  } else if (outcome === 'refused' || message.queuedAt <= getTimestamp(context, -RETRY_PERIOD_MS)) {
    abandonMessage(context, message);
  } else {
    scheduleRetry(context, message);
  }
}

/** Lists as many due messages of one urgency as can start now. */
function listDueMessages(context: Context, isUrgent: boolean, deliveries: Deliveries) {
  const runningCount = [...deliveries.values()].filter(entry => entry.isUrgent === isUrgent).length;
  const isDue = or(
    lte(queuedMail.nextAttemptAt, getTimestamp(context)),
    // Such a time was written while the clock was ahead.
    gt(queuedMail.nextAttemptAt, getTimestamp(context, MAX_RETRY_DELAY_MS)),
  );
  const isIdle = notInArray(queuedMail.sequence, [...deliveries.keys()]);
  return context.database
    .select()
    .from(queuedMail)
    .where(and(eq(queuedMail.isUrgent, isUrgent), isDue, isIdle))
    .orderBy(queuedMail.nextAttemptAt, queuedMail.sequence)
    .limit(MAIL_CONCURRENCY - runningCount)
    .all();
}

/** Urgent messages start first, and do not share their concurrency limit with the others. */
function startDeliveries(context: Context, deliveries: Deliveries): void {
  if (context.backgroundTasks.shutdownSignal.aborted) return;
  const messages = [true, false].flatMap(isUrgent =>
    listDueMessages(context, isUrgent, deliveries),
  );
  for (const message of messages) {
    const completion = context.backgroundTasks.run(`mail/${randomUUID()}`, async () => {
      await sendMessage(context, message).finally(() => deliveries.delete(message.sequence));
      startDeliveries(context, deliveries);
    });
    deliveries.set(message.sequence, { isUrgent: message.isUrgent, completion });
  }
}

/** Sends the messages that are due, and resolves when no delivery is running. */
export async function flushMailQueue(context: Context): Promise<void> {
  const deliveries = deliveriesByDatabase.get(context.database) ?? (new Map() as Deliveries);
  deliveriesByDatabase.set(context.database, deliveries);
  await context.backgroundTasks.run(`mail/${randomUUID()}`, async () => {
    startDeliveries(context, deliveries);
    while (deliveries.size > 0) {
      await Promise.all([...deliveries.values()].map(delivery => delivery.completion));
    }
  });
}

function clearFailure({ database }: Write, referenceId: string): void {
  database.delete(undeliveredMail).where(eq(undeliveredMail.referenceId, referenceId)).run();
}

/** Stores a message in the write's transaction and sends it after the commit. */
export function queueMail(
  write: Write,
  referenceId: string,
  message: MailMessage,
  { isUrgent = false } = {},
): void {
  clearFailure(write, referenceId);
  write.database
    .insert(queuedMail)
    .values({
      ...message,
      subject: collapseLines(message.subject),
      referenceId,
      isUrgent,
      queuedAt: write.now,
      nextAttemptAt: write.now,
    })
    .run();
  write.afterCommit(() => void flushMailQueue(write));
}

/** Removes the unsent messages about a record. */
export function cancelMail(write: Write, referenceId: string): void {
  clearFailure(write, referenceId);
  write.database.delete(queuedMail).where(eq(queuedMail.referenceId, referenceId)).run();
}

/** Returns the status of the message that was queued for a record. */
export function getDeliveryStatus({ database }: Context, referenceId: string): DeliveryStatus {
  const message = database
    .select({ attemptCount: queuedMail.attemptCount })
    .from(queuedMail)
    .where(eq(queuedMail.referenceId, referenceId))
    .get();
  if (message) return message.attemptCount === 0 ? 'sending' : 'delayed';
  const failure = database
    .select()
    .from(undeliveredMail)
    .where(eq(undeliveredMail.referenceId, referenceId))
    .get();
  return failure ? 'failed' : 'sent';
}
