import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { DAY_MS, MINUTE_MS } from '../../../context.js';
import { users } from '../../../database/tables/auth.js';
import { flushMailQueue } from '../../../mail/queue.js';
import { addContact } from '../../../testing/contacts.js';
import { sendDueReminders } from '../../reminders/service.js';
import { sendContactMail } from '../mail.js';
import { setUpJob } from './setUpJob.js';

const EMAIL = 'okafor@example.com';

/** The clock starts on March 1, a week before the contact's task. */
async function setUpMail(contactFields = { email: EMAIL }) {
  const fixture = await setUpJob({ contactFields });
  const { server, pro, task } = fixture;
  /** Advances the clock, runs the jobs and returns the new messages. */
  async function runJobs(delayMs = 10 * MINUTE_MS) {
    server.clock.advance(delayMs);
    await sendDueReminders(server.context);
    await sendContactMail(server.context);
    await flushMailQueue(server.context);
    return server.sentMail.splice(0);
  }
  const moveTask = dates => pro.patch(`/tasks/${task.id}`, dates).expect(200);
  return { ...fixture, runJobs, moveTask };
}

const getJobPath = ({ text }) => text.match(/\/job\/[\w-]+/)[0];

test('assignments arrive in one e-mail whose link opens the job page', async () => {
  const { assignTask, runJobs, readPage } = await setUpMail();
  await assignTask({ title: 'Grout the niche' });
  const messages = await runJobs(11 * MINUTE_MS);
  expect(messages).toMatchObject([
    { to: EMAIL, subject: 'Oak St Remodel · 2 updates to your work' },
  ]);
  expect(await readPage(getJobPath(messages[0]))).toContain('Grout the niche');
});

test('a move waits for the next day', async () => {
  const { runJobs, moveTask } = await setUpMail();
  await runJobs();
  await moveTask({ dueDate: '2027-03-12' });
  expect(await runJobs()).toEqual([]);
  const [message] = await runJobs(DAY_MS);
  expect(message.text).toContain(
    'Moved: Set backsplash tile\nMon, Mar 8 – Fri, Mar 12 (was Mar 8 – 10)',
  );
});

test('a change of a date within two days does not wait', async () => {
  const { runJobs, moveTask } = await setUpMail();
  await runJobs();
  await moveTask({ startDate: '2027-03-03' });
  expect(await runJobs()).toHaveLength(1);
});

test('a reminder is e-mailed', async () => {
  const { runJobs } = await setUpMail();
  await runJobs();
  await runJobs(6 * DAY_MS);
  expect(await runJobs()).toMatchObject([
    { subject: 'Oak St Remodel · Reminder: Set backsplash tile' },
  ]);
});

test('the reminder of a contact without an address goes to the Pro', async () => {
  const { server, pro, runJobs } = await setUpMail({});
  await runJobs(6 * DAY_MS);
  const rows = server.context.database.$client
    .prepare('select user_id, kind from notifications')
    .all();
  expect(rows).toEqual([{ user_id: pro.id, kind: 'starts_soon' }]);
});

test('a task that was given to someone else is not e-mailed', async () => {
  const { pro, team, task, runJobs } = await setUpMail();
  await pro.patch(`/tasks/${task.id}`, { assigneeId: team.id }).expect(200);
  expect(await runJobs()).toEqual([]);
});

test("an e-mail's link stops the e-mails, also after a newer link", async () => {
  const { browser, issueLink, moveTask, runJobs } = await setUpMail();
  const [message] = await runJobs();
  await issueLink();
  await browser.post(`${getJobPath(message)}/e-mails`).expect(303);
  await moveTask({ startDate: '2027-03-03' });
  expect(await runJobs(DAY_MS)).toEqual([]);
});

test('a current link restarts the e-mails', async () => {
  const { browser, jobPath, moveTask, runJobs } = await setUpMail();
  await browser.post(`${jobPath}/e-mails`).expect(303);
  await browser.post(`${jobPath}/e-mails?restart=true`).expect(303);
  await moveTask({ dueDate: '2027-03-12' });
  expect(await runJobs()).toHaveLength(1);
});

test('no e-mail issues a link after a revocation', async () => {
  const { pro, contact, moveTask, runJobs } = await setUpMail();
  await pro.delete(`/contacts/${contact.id}/link`).expect(204);
  await moveTask({ startDate: '2027-03-03' });
  expect(await runJobs()).toEqual([]);
});

test('a corrected address ends the links that went to the earlier one', async () => {
  const { pro, contact, browser, jobPath, runJobs } = await setUpMail();
  const [message] = await runJobs();
  await pro.patch(`/contacts/${contact.id}`, { email: 'other@example.com' }).expect(200);
  await browser.get(getJobPath(message)).expect(404);
  await browser.get(jobPath).expect(200);
});

test('an unconfirmed account causes at most 10 e-mails a day', async () => {
  const fixture = await setUpMail();
  const { server, pro, createTask, runJobs } = fixture;
  server.context.database
    .update(users)
    .set({ isEmailConfirmed: false })
    .where(eq(users.id, pro.id))
    .run();
  for (let index = 0; index < 11; index++) {
    const contact = await addContact(fixture, { email: `trade${index}@example.com` });
    await createTask(pro, { assigneeId: contact.id });
  }
  expect(await runJobs(11 * MINUTE_MS)).toHaveLength(10);
});
