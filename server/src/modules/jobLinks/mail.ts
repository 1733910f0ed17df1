import { and, eq, isNull, lte, or } from 'drizzle-orm';
import { DAY_MS, getTimestamp, type Context } from '../../context.js';
import { contactNotices, contacts, type ContactNoticeRow } from '../../database/tables/contacts.js';
import type { TaskRow } from '../../database/tables/tasks.js';
import { runWrite, type Write } from '../../database/write.js';
import type { Job as ScheduledJob } from '../../jobs/job.js';
import { mapInSlices } from '../../jobs/timeSlices.js';
import { cancelMail, queueMail } from '../../mail/queue.js';
import type { MailMessage } from '../../mail/transport.js';
import { renderMailBody, type PageContent } from '../../pages/layout.js';
import { getContactMailReference, issueJobUrl } from '../contacts/jobTokens.js';
import { deleteContactNotices, updateContactRow } from '../contacts/rows.js';
import { hasDailyMailAllowance } from '../invites/tokens.js';
import { findCompany } from '../members/company.js';
import { findContact, receivesMail } from '../members/contacts.js';
import { EMAIL_DELAY_MS } from '../notifications/notify.js';
import {
  createEndedLinkError,
  findJob,
  findTokenHolder,
  listJobTasks,
  type Job,
} from './access.js';
import { getBuilder, getFirstName } from './builder.js';
import { formatDates, formatShortDates } from '../notifications/dateText.js';
import { getCardUrl } from './pages/jobPage.js';

const MAX_LISTED_COUNT = 20;

/** A task with several notices gets the first of these labels that applies. */
const kindLabels: Record<ContactNoticeRow['kind'], string> = {
  sent_back: 'Sent back',
  assigned: 'New',
  moved: 'Moved',
  reminder: 'Reminder',
};

interface Update {
  task: TaskRow;
  label: string;
}

/** Describes the tasks as they are now, and leaves out those that are done or no longer the contact's. */
function listUpdates(context: Context, job: Job): Update[] {
  const notices = context.database
    .select()
    .from(contactNotices)
    .where(eq(contactNotices.contactId, job.contact.id))
    .all();
  return listJobTasks(context, job).flatMap(task => {
    const kinds: string[] = notices.filter(row => row.taskId === task.id).map(row => row.kind);
    const label = Object.entries(kindLabels).find(([kind]) => kinds.includes(kind))?.[1];
    return label && task.status !== 'done' ? { task, label } : [];
  });
}

function createLink({ task, label }: Update, jobUrl: string) {
  const earlierDates = label === kindLabels.moved && task.movedFrom;
  return {
    label: `${label}: ${task.title}`,
    detail: formatDates(task) + (earlierDates ? ` (was ${formatShortDates(earlierDates)})` : ''),
    url: getCardUrl(jobUrl, task),
  };
}

function composeMail(context: Context, job: Job, updates: Update[], jobUrl: string): MailMessage {
  const { contact, project } = job;
  const links = updates.slice(0, MAX_LISTED_COUNT).map(update => createLink(update, jobUrl));
  const omittedCount = updates.length - links.length;
  const content: PageContent = {
    company: findCompany(context, project.id),
    heading: `Your work on ${project.name}`,
    paragraphs: [
      `Hi ${getFirstName(contact.name)}, here is the latest from ${getBuilder(context, job).name}.`,
      ...(omittedCount > 0 ? [`Your job page has ${omittedCount} more.`] : []),
    ],
    links,
    button: { label: 'Open your job page', url: jobUrl },
    footnote: 'The link is just for you. You need no app or account.',
    footerLinks: [{ label: 'Stop these e-mails', url: `${jobUrl}/e-mails` }],
  };
  const summary = updates.length === 1 ? links[0]!.label : `${updates.length} updates to your work`;
  return {
    to: contact.email!,
    subject: `${project.name} · ${summary}`,
    ...renderMailBody(content),
  };
}

function sendUpdates(write: Write, contactId: string): void {
  const contact = findContact(write, contactId);
  const job = contact && receivesMail(contact) ? findJob(write, contact) : undefined;
  const updates = job ? listUpdates(write, job) : [];
  if (job && updates.length > 0) {
    const createdBy = job.contact.managedBy;
    // The notices stay until the limit allows another e-mail.
    if (!hasDailyMailAllowance(write, createdBy)) return;
    const jobUrl = issueJobUrl(write, { contactId, channel: 'email', createdBy });
    queueMail(write, getContactMailReference(contactId), composeMail(write, job, updates, jobUrl));
    write.database
      .update(contacts)
      .set({ lastMailedAt: write.now })
      .where(eq(contacts.id, contactId))
      .run();
  }
  deleteContactNotices(write, contactId);
}

/** Sends each contact one e-mail a day at most, and another only for an urgent notice. */
export async function sendContactMail(context: Context): Promise<void> {
  const dueRows = context.database
    .selectDistinct({ contactId: contactNotices.contactId })
    .from(contactNotices)
    .innerJoin(contacts, eq(contacts.id, contactNotices.contactId))
    .where(
      and(
        // The delay joins the changes of one planning session in one e-mail.
        lte(contactNotices.createdAt, getTimestamp(context, -EMAIL_DELAY_MS)),
        or(
          eq(contactNotices.isUrgent, true),
          isNull(contacts.lastMailedAt),
          lte(contacts.lastMailedAt, getTimestamp(context, -DAY_MS)),
        ),
      ),
    )
    .all();
  await mapInSlices(dueRows, ({ contactId }) =>
    runWrite(context, null, write => sendUpdates(write, contactId)),
  );
}

export const contactMailJob: ScheduledJob = {
  name: 'contact-mail',
  schedule: '* * * * *',
  run: sendContactMail,
};

/** Every e-mail's link can stop the e-mails, also after a newer link has replaced it. */
export function requireMailRecipient(context: Context, token: string) {
  const holder = findTokenHolder(context, token);
  if (!holder || holder.contact.removedAt) throw createEndedLinkError();
  return holder;
}

/** Stops the e-mails, or restarts them. Only a current link can restart them. */
export function setMailStopped(context: Context, token: string, isMailStopped: boolean): void {
  runWrite(context, null, write => {
    const { contact, isRevoked } = requireMailRecipient(write, token);
    if (isRevoked && !isMailStopped) throw createEndedLinkError();
    if (contact.isMailStopped === isMailStopped) return;
    updateContactRow(write, contact, { isMailStopped });
    deleteContactNotices(write, contact.id);
    cancelMail(write, getContactMailReference(contact.id));
  });
}
