import { randomUUID } from 'node:crypto';
import supertest from 'supertest';
import { describe, expect, test } from 'vitest';
import { MINUTE_MS } from '../../../context.js';
import { sendDueDigests } from '../digest.js';
import { listInbox, setUpNotifications } from './setUp.js';

async function setUpDigests() {
  const setup = await setUpNotifications();
  const { server, pro, client, createPost, setClock } = setup;
  const smtp = { isAvailable: true, error: new Error('connect ECONNREFUSED') };
  server.context.mailTransport = {
    async send(message) {
      if (!smtp.isAvailable) throw smtp.error;
      server.sentMail.push(message);
    },
  };
  return {
    ...setup,
    smtp,
    sentMail: server.sentMail,
    mentionClient: text => createPost(pro, { text, mentionedUserIds: [client.id] }),
    runDigestJobAfter(minuteCount) {
      setClock(new Date(server.clock.now() + minuteCount * MINUTE_MS).toISOString());
      return sendDueDigests(server.context);
    },
  };
}

describe('the digest', () => {
  test('sends what stays unread for 10 minutes in one e-mail, once, with links', async () => {
    const { pro, client, project, sentMail, mentionClient, createTask, runDigestJobAfter } =
      await setUpDigests();
    const post = await mentionClient('Stop by later?');
    const task = await createTask(pro, { assigneeId: client.id });

    await runDigestJobAfter(9);
    expect(sentMail).toEqual([]);
    await runDigestJobAfter(1);
    await runDigestJobAfter(60);

    const projectUrl = `https://kingpost.example/open/projects/${project.id}`;
    expect(sentMail).toMatchObject([
      { to: client.email, subject: 'You have 2 updates in Kingpost' },
    ]);
    expect(sentMail[0].text).toContain(`${projectUrl}/posts/${post.id}`);
    expect(sentMail[0].html).toContain(`${projectUrl}/tasks/${task.id}`);
  });

  test("uses the Inbox's wording, escaped", async () => {
    const { client, sentMail, mentionClient, runDigestJobAfter } = await setUpDigests();
    await mentionClient('<b>Tile</b>');

    await runDigestJobAfter(10);

    expect(sentMail[0].subject).toBe((await listInbox(client)).items[0].text);
    expect(sentMail[0].html).toContain('&lt;b&gt;Tile&lt;/b&gt;');
  });

  test('sends a user at most one e-mail in 10 minutes', async () => {
    const { sentMail, mentionClient, runDigestJobAfter } = await setUpDigests();
    for (const text of ['First', 'Second', 'Third']) {
      await mentionClient(text);
      await runDigestJobAfter(3);
    }

    for (let minute = 0; minute < 20; minute++) await runDigestJobAfter(1);

    expect(sentMail.map(message => message.subject)).toEqual([
      'Dana Reyes mentioned you: “First”',
      'You have 2 updates in Kingpost',
    ]);
  });

  test('omits a notification that was read', async () => {
    const { client, sentMail, mentionClient, runDigestJobAfter } = await setUpDigests();
    await mentionClient('Stop by later?');
    await client.post('/notifications/read', { ids: [(await listInbox(client)).items[0].id] });

    await runDigestJobAfter(10);

    expect(sentMail).toEqual([]);
  });

  test('omits a kind that was turned off in the meantime', async () => {
    const { client, sentMail, mentionClient, runDigestJobAfter } = await setUpDigests();
    await mentionClient('Stop by later?');
    await client.patch('/me/notification-preferences', { mention: false }).expect(200);

    await runDigestJobAfter(10);

    expect(sentMail).toEqual([]);
  });

  test('omits comments and completions', async () => {
    const { pro, team, sentMail, createTask, createComment, runDigestJobAfter } =
      await setUpDigests();
    const task = await createTask(pro);
    await createComment(team, 'task', task.id);
    await team.patch(`/tasks/${task.id}`, { status: 'done' }).expect(200);

    await runDigestJobAfter(10);

    expect((await listInbox(pro)).unreadCount).toBe(2);
    expect(sentMail).toEqual([]);
  });

  test.each([
    ['unchanged', { title: 'Order the valve' }, 1],
    ['done', { status: 'done' }, 0],
    ['postponed', { dueDate: '2027-04-01' }, 0],
  ])('e-mails the reminder of a task that is now %s: %o, %i', async (_state, changes, count) => {
    const { pro, sentMail, createTask, runReminderJob, runDigestJobAfter } = await setUpDigests();
    const task = await createTask(pro, { dueDate: '2027-02-20' });
    await runReminderJob();
    await pro.patch(`/tasks/${task.id}`, changes).expect(200);

    await runDigestJobAfter(10);

    expect(sentMail).toHaveLength(count);
  });

  test('after an SMTP outage, sends only what the recipient can still read', async () => {
    const { pro, smtp, sentMail, mentionClient, runDigestJobAfter } = await setUpDigests();
    const hiddenPost = await mentionClient('Our margin is 18%');
    await mentionClient('Stop by later?');
    smtp.isAvailable = false;
    await runDigestJobAfter(10);
    await pro.patch(`/posts/${hiddenPost.id}`, { visibility: 'team' }).expect(200);

    smtp.isAvailable = true;
    await runDigestJobAfter(6);

    expect(sentMail).toMatchObject([{ subject: 'Dana Reyes mentioned you: “Stop by later?”' }]);
    expect(sentMail[0].text).not.toContain('margin');
  });

  test.each([
    ['a refused recipient ends the attempts', '550 5.1.1 No such user', 10, 0],
    ["a sender's fault is retried", '554 5.7.1 Relay access denied', 23 * 60, 1],
    ["a sender's fault ends the attempts after a day", '554 5.7.1 Relay access denied', 25 * 60, 0],
  ])('%s', async (_, response, minuteCount, expectedCount) => {
    const { smtp, sentMail, mentionClient, runDigestJobAfter } = await setUpDigests();
    await mentionClient('Stop by later?');
    smtp.isAvailable = false;
    smtp.error = { command: 'RCPT TO', responseCode: parseInt(response), response };
    await runDigestJobAfter(minuteCount);

    smtp.isAvailable = true;
    await runDigestJobAfter(61);

    expect(sentMail).toHaveLength(expectedCount);
  });

  test('overlapping runs send one e-mail', async () => {
    const { sentMail, mentionClient, runDigestJobAfter } = await setUpDigests();
    await mentionClient('Stop by later?');

    await Promise.all([runDigestJobAfter(10), runDigestJobAfter(0)]);

    expect(sentMail).toHaveLength(1);
  });
});

describe('GET /open/projects/:projectId/:collection/:id', () => {
  test('links to the item in the app without sign-in', async () => {
    const { server } = await setUpNotifications();
    const itemPath = `projects/${randomUUID()}/files/${randomUUID()}`;

    const response = await supertest(server.url).get(`/open/${itemPath}`).expect(200);

    expect(response.text).toContain(`href="kingpost://${itemPath}"`);
  });

  test('refuses a malformed id', async () => {
    const { server } = await setUpNotifications();
    await supertest(server.url).get(`/open/projects/${randomUUID()}/tasks/%22x`).expect(400);
  });
});
