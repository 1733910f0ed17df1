import { eq, lte } from 'drizzle-orm';
import { getTimestamp, HOUR_MS, MINUTE_MS, type Context } from '../context.js';
import type { Database } from '../database/database.js';
import type { Write } from '../database/write.js';
import { queuedMail } from './tables.js';
import type { MailMessage } from './transport.js';

const latestRuns = new WeakMap<Database, Promise<void>>();

async function sendDueMail(context: Context): Promise<void> {
  const { database } = context;
  const selectDueMessage = () =>
    database
      .select()
      .from(queuedMail)
      .where(lte(queuedMail.nextAttemptAt, getTimestamp(context)))
      .get();
  for (let message = selectDueMessage(); message; message = selectDueMessage()) {
    const { to, subject, text, html, sequence, attemptCount } = message;
    try {
      await context.mailTransport.send({ to, subject, text, html });
      database.delete(queuedMail).where(eq(queuedMail.sequence, sequence)).run();
    } catch (error) {
      context.logger.warn({ err: error, attemptCount }, 'SMTP delivery failed');
      const nextAttemptAt = getTimestamp(context, Math.min(MINUTE_MS * 2 ** attemptCount, HOUR_MS));
      database
        .update(queuedMail)
        .set({ attemptCount: attemptCount + 1, nextAttemptAt })
        .where(eq(queuedMail.sequence, sequence))
        .run();
    }
  }
}

/** Sends the messages that are due. Runs are sequential, so no message is sent twice. */
export function flushMailQueue(context: Context): Promise<void> {
  const run = (latestRuns.get(context.database) ?? Promise.resolve())
    .then(() => sendDueMail(context))
    .catch((error: unknown) => context.logger.error({ err: error }, 'The mail queue failed'));
  latestRuns.set(context.database, run);
  return run;
}

/** Stores a message in the write's transaction and sends it after the commit. */
export function queueMail(write: Write, referenceId: string, message: MailMessage): void {
  write.database
    .insert(queuedMail)
    .values({ ...message, referenceId, nextAttemptAt: write.now })
    .run();
  write.afterCommit(() => void flushMailQueue(write));
}

/** Removes the unsent messages about a record. */
export function cancelMail(write: Write, referenceId: string): void {
  write.database.delete(queuedMail).where(eq(queuedMail.referenceId, referenceId)).run();
}
