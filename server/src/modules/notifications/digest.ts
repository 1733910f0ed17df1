import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { and, eq, inArray, isNotNull, lte } from 'drizzle-orm';
import pLimit from 'p-limit';
import { getTimestamp, HOUR_MS, type Context } from '../../context.js';
import { notifications } from '../../database/tables/notifications.js';
import { mapInSlices } from '../../jobs/timeSlices.js';
import { deliverMail, MAIL_CONCURRENCY, RETRY_PERIOD_MS } from '../../mail/delivery.js';
import { getUser } from '../auth/users.js';
import { composeDigest } from './digestMessage.js';
import { EMAIL_DELAY_MS } from './notify.js';
import { findQuietHoursEnd } from './quietHours.js';
import { selectNotifications, serializeNotifications } from './reading.js';
import { canReceiveMail, recordReceivedMail } from './recipientLimit.js';

/** Bounds the number of SQL parameters. Further notifications go out in the next e-mail. */
const MAX_BATCH_SIZE = 5000;

function setEmailCheck({ database }: Context, ids: string[], emailCheckAt: string | null): void {
  database.update(notifications).set({ emailCheckAt }).where(inArray(notifications.id, ids)).run();
}

/** Delays the user's remaining notifications, so that they go out together in the next e-mail. */
function postponeNextDigest(context: Context, userId: string): void {
  context.database
    .update(notifications)
    .set({ emailCheckAt: getTimestamp(context, EMAIL_DELAY_MS) })
    .where(and(eq(notifications.userId, userId), isNotNull(notifications.emailCheckAt)))
    .run();
}

/**
 * The message is composed anew for each attempt instead of entering the mail queue, so that it
 * never holds an item that the recipient read or lost access to during an SMTP outage.
 */
async function sendDigest(context: Context, userId: string): Promise<void> {
  await yieldToEventLoop();
  if (context.backgroundTasks.shutdownSignal.aborted) return;
  const isDue = lte(notifications.emailCheckAt, getTimestamp(context));
  const rows = selectNotifications(context.database, and(eq(notifications.userId, userId), isDue))
    .limit(MAX_BATCH_SIZE)
    .all();
  const oldestRow = rows.at(-1)?.row;
  if (!oldestRow) return;
  const ids = rows.map(({ row }) => row.id);
  const quietHoursEnd = findQuietHoursEnd(context, userId);
  if (quietHoursEnd) return setEmailCheck(context, ids, quietHoursEnd);
  if (!canReceiveMail(context, getUser(context, userId)))
    return setEmailCheck(context, ids, getTimestamp(context, HOUR_MS));
  // Scheduling the retry before the attempt covers a failure, a crash and an overlapping run.
  const oldestAgeMs = context.clock.now() - Date.parse(oldestRow.createdAt);
  setEmailCheck(context, ids, getTimestamp(context, Math.min(oldestAgeMs / 2, HOUR_MS)));

  const items = (await mapInSlices(rows, row => serializeNotifications(context, userId, [row])))
    .flat()
    .filter(item => item.shouldAlert);
  const { email } = getUser(context, userId);
  if (!email || items.length === 0) return setEmailCheck(context, ids, null);
  if ((await deliverMail(context, composeDigest(context, email, items))) === 'failed') {
    const cutoff = getTimestamp(context, -EMAIL_DELAY_MS - RETRY_PERIOD_MS);
    const expiredIds = items.filter(item => item.createdAt <= cutoff).map(item => item.id);
    return setEmailCheck(context, expiredIds, null);
  }
  setEmailCheck(context, ids, null);
  recordReceivedMail(context, userId);
  postponeNextDigest(context, userId);
}

/** Sends each user one e-mail with their notifications that stayed unread for `EMAIL_DELAY_MS`. */
export async function sendDueDigests(context: Context): Promise<void> {
  const dueRows = context.database
    .select({ userId: notifications.userId })
    .from(notifications)
    .where(lte(notifications.emailCheckAt, getTimestamp(context)))
    .all();
  const userIds = new Set(dueRows.map(row => row.userId));
  await pLimit(MAIL_CONCURRENCY).map(userIds, userId => sendDigest(context, userId));
}
