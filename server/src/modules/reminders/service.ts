import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { eq, lte } from 'drizzle-orm';
import { getTimestamp, HOUR_MS, type Context } from '../../context.js';
import { reminderMarkers } from '../../database/tables/reminders.js';
import { tasks, type TaskRow } from '../../database/tables/tasks.js';
import { runWrite, type Write } from '../../database/write.js';
import { canRead } from '../../policy.js';
import { findMember, getProjectRow, type Member } from '../members/access.js';
import { findActiveContact, isJobTask, receivesMail } from '../members/contacts.js';
import { queueContactNotice } from '../notifications/contactNotices.js';
import { notifyUsers } from '../notifications/notify.js';
import { listRecipientIds, listSentKinds } from '../notifications/reminderMarkers.js';
import { loadReadableRow } from '../sync/access.js';
import { updateRow } from '../sync/rows.js';
import { listAssignerIds } from '../tasks/assignment.js';
import { computeNextReminder, type Reminder } from './schedule.js';

/** Tasks per transaction. Requests are served between batches. */
const BATCH_SIZE = 10;
/** A creator can regain access without a write to the task, so such a task is polled. */
const NO_RECIPIENT_RECHECK_MS = HOUR_MS;

type Recipient = Pick<Member, 'userId' | 'timeZone' | 'isArchived'>;

/** Returns the member or contact to remind, or undefined when that person cannot read the task. */
function findRecipient(context: Context, task: TaskRow, userId: string): Recipient | undefined {
  const member = findMember(context, task.projectId, userId);
  if (member) return canRead(member.role, task.visibility) ? member : undefined;
  if (!findActiveContact(context, task.projectId, userId)) return undefined;
  const { timeZone, archived } = getProjectRow(context, task.projectId);
  return { userId, timeZone, isArchived: archived };
}

function listRecipients(context: Context, task: TaskRow): Recipient[] {
  return listRecipientIds(context, task).flatMap(id => findRecipient(context, task, id) ?? []);
}

/** Returns who is told: for a contact that no e-mail reaches, whoever assigned the task. */
function listRemindedIds(context: Context, task: TaskRow, recipientId: string): string[] {
  const contact = findActiveContact(context, task.projectId, recipientId);
  const isUnreachable = contact && !(receivesMail(contact) && isJobTask(task));
  return isUnreachable ? listAssignerIds(context, task) : [recipientId];
}

function findNextReminder(context: Context, task: TaskRow, recipient: Recipient, now: string) {
  const { timeZone, isArchived, userId } = recipient;
  const sentKinds = listSentKinds(context, task.id, userId);
  return computeNextReminder(task, { userId, timeZone, isArchived, sentKinds, now });
}

function sendReminder(write: Write, task: TaskRow, { kind, userId }: Reminder) {
  write.database.insert(reminderMarkers).values({ taskId: task.id, userId, kind }).run();
  updateRow(write, 'tasks', task, { reminderSentAt: write.now });
  queueContactNotice(write, task, 'reminder');
  // Each reminder is its own action, although a batch shares one transaction.
  notifyUsers({ ...write, sentNotifications: new Map() }, listRemindedIds(write, task, userId), {
    kind,
    refType: 'task',
    item: task,
  });
}

/** Sends the recipient's reminder if it is due, and returns the time of their next one. */
function processRecipient(write: Write, task: TaskRow, recipient: Recipient): string | null {
  const reminder = findNextReminder(write, task, recipient, write.now);
  if (!reminder) return null;
  if (Date.parse(reminder.sendAt) > Date.parse(write.now)) return reminder.sendAt;
  sendReminder(write, task, reminder);
  return findNextReminder(write, task, recipient, write.now)?.sendAt ?? null;
}

/** Sends the task's due reminders, and returns when to examine the task again. */
function processTask(write: Write, task: TaskRow): string | null {
  const recipients = listRecipients(write, task);
  if (recipients.length === 0) {
    const isPending = task.isListed && task.status !== 'done';
    return isPending ? getTimestamp(write, NO_RECIPIENT_RECHECK_MS) : null;
  }
  const nextTimes = recipients.flatMap(recipient => processRecipient(write, task, recipient) ?? []);
  return nextTimes.sort()[0] ?? null;
}

/** Selects through the partial index on `reminderCheckAt`. */
export function selectDueTasks({ database }: Context, now: string) {
  return database
    .select()
    .from(tasks)
    .where(lte(tasks.reminderCheckAt, now))
    .orderBy(tasks.reminderCheckAt)
    .limit(BATCH_SIZE);
}

function processBatch(write: Write): number {
  const dueTasks = selectDueTasks(write, write.now).all();
  for (const task of dueTasks) {
    const reminderCheckAt = processTask(write, task);
    // Phones do not read this column, so the update bypasses `updateRow` and its revision.
    write.database.update(tasks).set({ reminderCheckAt }).where(eq(tasks.id, task.id)).run();
  }
  return dueTasks.length;
}

/** The reminder job. An Inbox item and its marker commit together; pushes follow the commit. */
export async function sendDueReminders(context: Context): Promise<void> {
  while (runWrite(context, null, processBatch) === BATCH_SIZE) await yieldToEventLoop();
}

export function getNextReminder(context: Context, userId: string, taskId: string): Reminder | null {
  const { row: task } = loadReadableRow(context, userId, 'tasks', taskId);
  const recipients = listRecipients(context, task);
  const recipient = recipients.find(member => member.userId === userId) ?? recipients[0];
  const reminder = recipient && findNextReminder(context, task, recipient, getTimestamp(context));
  return reminder
    ? { ...reminder, userId: listRemindedIds(context, task, reminder.userId)[0]! }
    : null;
}
