import { eq, lte } from 'drizzle-orm';
import { DAY_MS, getTimestamp, HOUR_MS, MINUTE_MS, type Context } from '../context.js';
import type { Database } from '../database/database.js';
import { runWrite, type Write } from '../database/write.js';
import { collapseLines } from '../pages/layout.js';
import { queuedMail, undeliveredMail } from './tables.js';
import { isPermanentFailure, type MailMessage } from './transport.js';

const DELIVERY_TIMEOUT_MS = DAY_MS;

export const deliveryStatuses = ['sending', 'delayed', 'failed', 'sent'] as const;
type DeliveryStatus = (typeof deliveryStatuses)[number];

type QueuedMessage = typeof queuedMail.$inferSelect;

const latestRuns = new WeakMap<Database, Promise<void>>();

function scheduleRetry(context: Context, { sequence, attemptCount }: QueuedMessage): void {
  const nextAttemptAt = getTimestamp(context, Math.min(MINUTE_MS * 2 ** attemptCount, HOUR_MS));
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
  const { to, subject, text, html, sequence, attemptCount, queuedAt } = message;
  try {
    await context.mailTransport.send({ to, subject, text, html });
  } catch (error) {
    const isAbandoned =
      isPermanentFailure(error) || queuedAt <= getTimestamp(context, -DELIVERY_TIMEOUT_MS);
    context.logger.warn({ err: error, attemptCount, isAbandoned }, 'SMTP delivery failed');
    if (isAbandoned) abandonMessage(context, message);
    else scheduleRetry(context, message);
    return;
  }
  context.database.delete(queuedMail).where(eq(queuedMail.sequence, sequence)).run();
}

async function sendDueMail(context: Context): Promise<void> {
  const selectDueMessage = () =>
    context.database
      .select()
      .from(queuedMail)
      .where(lte(queuedMail.nextAttemptAt, getTimestamp(context)))
      .orderBy(queuedMail.nextAttemptAt, queuedMail.sequence)
      .get();
  for (let message = selectDueMessage(); message; message = selectDueMessage())
    await sendMessage(context, message);
}

/** Sends the messages that are due. Runs are sequential, so no message is sent twice. */
export function flushMailQueue(context: Context): Promise<void> {
  const run = (latestRuns.get(context.database) ?? Promise.resolve())
    .then(() => sendDueMail(context))
    .catch((error: unknown) => context.logger.error({ err: error }, 'The mail queue failed'));
  latestRuns.set(context.database, run);
  return run;
}

function clearFailure({ database }: Write, referenceId: string): void {
  database.delete(undeliveredMail).where(eq(undeliveredMail.referenceId, referenceId)).run();
}

/** Stores a message in the write's transaction and sends it after the commit. */
export function queueMail(write: Write, referenceId: string, message: MailMessage): void {
  clearFailure(write, referenceId);
  write.database
    .insert(queuedMail)
    .values({
      ...message,
      subject: collapseLines(message.subject),
      referenceId,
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
