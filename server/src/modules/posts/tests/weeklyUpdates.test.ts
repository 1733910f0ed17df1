import { expect, test, vi } from 'vitest';
import { HOUR_MS } from '../../../context.js';
import { flushMailQueue } from '../../../mail/queue.js';
import { setUpProject } from '../../../testing/testProject.js';
import { createOrientedJpeg } from '../../images/tests/fixtures.js';
import { sendDueDigests } from '../../notifications/digest.js';
import { sendUpdateReminders } from '../weeklyReminders.js';

const UPDATE = { kind: 'weekly_update', text: 'Done:\n• Tile <b>& grout\n\nSee you Monday.' };
/** 9:00 in the project's time zone. The test clock starts on the Monday before. */
const FRIDAY_MORNING = '2027-03-05T17:00:00Z';

async function listInboxKinds(user) {
  user.renewSession();
  return (await user.get('/notifications')).body.items.map(item => item.kind);
}

async function runRemindersAt({ clock, context }, timestamp) {
  clock.set(timestamp);
  await sendUpdateReminders(context);
}

test('a post notifies the clients once, when they can first read it', async () => {
  const { pro, client, createPost } = await setUpProject();
  const post = await createPost(pro, { notifiesClients: true, visibility: 'team' });
  expect(await listInboxKinds(client)).toEqual([]);
  await pro.patch(`/posts/${post.id}`, { visibility: 'everyone' }).expect(200);
  await pro.patch(`/posts/${post.id}`, { text: 'Edited', notifiesClients: true }).expect(200);
  expect(await listInboxKinds(client)).toEqual(['post']);
});

test('a client gets one e-mail with the whole update and its photos', async () => {
  const { server, pro, client, createPost, uploadFile } = await setUpProject();
  const photo = await uploadFile(pro, {}, await createOrientedJpeg(1), 'tile.jpg');
  await createPost(pro, { ...UPDATE, mediaIds: [photo.id] });
  await flushMailQueue(server.context);
  server.clock.advance(HOUR_MS);
  await sendDueDigests(server.context);

  expect(server.sentMail).toMatchObject([
    { to: client.email, subject: 'This week at Oak St Remodel', attachments: [{ cid: photo.id }] },
  ]);
  const [{ text, html }] = server.sentMail;
  expect(text).toContain('Done\n• Tile <b>& grout\n\nSee you Monday.');
  expect(html).toContain('Tile &lt;b&gt;&amp; grout');
  expect(html).toContain(`src="cid:${photo.id}"`);
});

test('a client who turned the kind off gets no e-mail', async () => {
  const { server, pro, client, createPost } = await setUpProject();
  await client.patch('/me/notification-preferences', { post: false }).expect(200);
  await createPost(pro, UPDATE);
  await flushMailQueue(server.context);
  expect(server.sentMail).toEqual([]);
});

test('an update that is hidden during a mail outage is never sent', async () => {
  let attemptCount = 0;
  const send = async () => {
    attemptCount++;
    throw new Error('The SMTP server is unreachable');
  };
  const { server, pro, createPost } = await setUpProject({ mailTransport: { send } });
  const post = await createPost(pro, UPDATE);
  await flushMailQueue(server.context);
  await pro.patch(`/posts/${post.id}`, { visibility: 'team' }).expect(200);
  server.clock.advance(HOUR_MS);
  await flushMailQueue(server.context);
  expect(attemptCount).toBe(1);
});

test('the Pro is reminded once, from Friday morning in the time zone of the project', async () => {
  const { server, pro, team, createPost } = await setUpProject();
  await createPost(team);
  await runRemindersAt(server, '2027-03-05T16:00:00Z');
  expect(await listInboxKinds(pro)).toEqual([]);
  await runRemindersAt(server, FRIDAY_MORNING);
  await runRemindersAt(server, '2027-03-06T02:00:00Z');
  expect([await listInboxKinds(pro), await listInboxKinds(team)]).toEqual([['update_due'], []]);
});

test.each([
  ['had no activity', async () => {}],
  ['has an update', ({ pro, createPost }) => createPost(pro, UPDATE)],
  [
    'has no client',
    async ({ pro, client, projectPath, createPost }) => {
      await createPost(pro);
      await pro.delete(`${projectPath}/members/${client.id}`).expect(204);
    },
  ],
])('no reminder is sent for a project that %s', async (_name, arrange) => {
  const fixture = await setUpProject();
  await arrange(fixture);
  await runRemindersAt(fixture.server, FRIDAY_MORNING);
  expect(await listInboxKinds(fixture.pro)).toEqual([]);
});

test('posting the update withdraws an unread reminder', async () => {
  const { server, pro, createPost } = await setUpProject();
  await createPost(pro);
  await runRemindersAt(server, FRIDAY_MORNING);
  pro.renewSession();
  await createPost(pro, UPDATE);
  expect(await listInboxKinds(pro)).toEqual([]);
});

test('an update is never sent to a client who is removed during a mail outage', async () => {
  const send = vi.fn().mockRejectedValue(new Error('The SMTP server is unreachable'));
  const { server, pro, client, projectPath, createPost } = await setUpProject({
    mailTransport: { send },
  });
  await createPost(pro, UPDATE);
  await flushMailQueue(server.context);
  await pro.delete(`${projectPath}/members/${client.id}`).expect(204);
  server.clock.advance(HOUR_MS);
  await flushMailQueue(server.context);
  expect(send).toHaveBeenCalledTimes(1);
});
