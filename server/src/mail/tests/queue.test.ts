import { writeFileSync } from 'node:fs';
import supertest from 'supertest';
import { expect, test, vi } from 'vitest';
import { DAY_MS, HOUR_MS } from '../../context.js';
import { runWrite } from '../../database/write.js';
import { createSmtpError, startSmtpServer } from '../../testing/smtpServer.js';
import { startTestServer } from '../../testing/testServer.js';
import { createTestUser } from '../../testing/testUser.js';
import { MAIL_CONCURRENCY } from '../delivery.js';
import { flushMailQueue, getDeliveryStatus, queueMail } from '../queue.js';

const STALLED_ADDRESS = 'stalled@example.com';

/** The SMTP server never answers for `STALLED_ADDRESS`. `smtp.reply` makes it refuse the others. */
async function setUpQueue(serverOptions = {}) {
  const smtp = { reply: undefined, stalledCount: 0 };
  const { messages, mailTransport } = await startSmtpServer({
    onRcptTo({ address }, _session, callback) {
      if (address === STALLED_ADDRESS) smtp.stalledCount++;
      else callback(smtp.reply && createSmtpError(smtp.reply));
    },
    ...serverOptions,
  });
  const server = await startTestServer({ mailTransport });
  function queueMessage(to = 'pat@example.com', fields = {}) {
    const message = { to, subject: 'Hello', text: 'Hello', html: '<p>Hello</p>', ...fields };
    runWrite(server.context, null, write => queueMail(write, to, message));
  }
  async function getStatusAfter(durationMs) {
    server.clock.advance(durationMs);
    await flushMailQueue(server.context);
    return getDeliveryStatus(server.context, 'pat@example.com');
  }
  const waitForMessage = () => vi.waitUntil(() => messages[0], 10_000);
  return { server, smtp, queueMessage, getStatusAfter, waitForMessage };
}

test('a stalled delivery does not delay the next message', async () => {
  const { queueMessage, waitForMessage } = await setUpQueue();
  queueMessage(STALLED_ADDRESS);
  queueMessage();
  expect((await waitForMessage()).to.text).toBe('pat@example.com');
});

test('a password reset passes any number of stalled messages', async () => {
  const { server, queueMessage, waitForMessage } = await setUpQueue();
  const { email } = createTestUser(server, 'Dana Reyes');
  for (let index = 0; index < 3 * MAIL_CONCURRENCY; index++) queueMessage(STALLED_ADDRESS);
  await supertest(server.url).post('/auth/forgot-password').send({ email }).expect(204);
  expect((await waitForMessage()).to.text).toBe(email);
});

test('a shutdown ends a stalled delivery and keeps its message', async () => {
  const { server, smtp, queueMessage } = await setUpQueue();
  queueMessage(STALLED_ADDRESS);
  await vi.waitUntil(() => smtp.stalledCount, 10_000);
  await server.context.backgroundTasks.stop();
  expect(getDeliveryStatus(server.context, STALLED_ADDRESS)).toBe('delayed');
});

test.each([
  ['550 5.4.5 Daily user sending limit exceeded', 'delayed'],
  ['554 5.7.1 <pat@example.com>: Relay access denied', 'delayed'],
  ['550 Relay not permitted', 'delayed'],
  ['553 5.1.8 Sender address rejected: Domain not found', 'delayed'],
  ['452 4.2.2 Mailbox full', 'delayed'],
  ['550 5.1.1 User unknown in relay recipient table', 'failed'],
  ['550 5.2.1 The account is disabled', 'failed'],
  ['550 <spam@relay.example>: No such user', 'failed'],
])('the reply "%s" to the recipient makes a message %s', async (reply, expectedStatus) => {
  const { smtp, queueMessage, getStatusAfter } = await setUpQueue();
  smtp.reply = reply;
  queueMessage();
  expect(await getStatusAfter(0)).toBe(expectedStatus);
});

test('a daily limit in the reply to the content delays a message', async () => {
  const { queueMessage, getStatusAfter } = await setUpQueue({
    onData: (stream, _session, callback) =>
      stream.resume().on('end', () => callback(createSmtpError('550 5.4.5 Daily limit exceeded'))),
  });
  queueMessage();
  expect(await getStatusAfter(0)).toBe('delayed');
});

test("a sender's fault is retried for 24 hours", async () => {
  const { smtp, queueMessage, getStatusAfter } = await setUpQueue();
  smtp.reply = '550 5.4.5 Daily user sending limit exceeded';
  queueMessage();
  await getStatusAfter(0);
  expect(await getStatusAfter(23 * HOUR_MS)).toBe('delayed');
  expect(await getStatusAfter(HOUR_MS)).toBe('failed');
});

test('a retry that was scheduled while the clock was ahead is made after its correction', async () => {
  const { server, smtp, queueMessage, getStatusAfter } = await setUpQueue();
  server.clock.advance(365 * DAY_MS);
  smtp.reply = '451 Try again later';
  queueMessage();
  await getStatusAfter(0);
  smtp.reply = undefined;
  expect(await getStatusAfter(-365 * DAY_MS)).toBe('sent');
});

test('a message carries its blobs inline, except one that was removed', async () => {
  const { server, queueMessage, waitForMessage } = await setUpQueue();
  const temporaryPath = server.context.blobStore.createTemporaryPath();
  writeFileSync(temporaryPath, 'logo bytes');
  const blobKey = await server.context.blobStore.store(temporaryPath);
  const logo = { blobKey, fileName: 'logo.png', mime: 'image/png', contentId: 'logo' };

  queueMessage('pat@example.com', { attachments: [logo, { ...logo, blobKey: 'removed' }] });

  expect((await waitForMessage()).attachments).toMatchObject([
    { cid: 'logo', filename: 'logo.png', content: Buffer.from('logo bytes') },
  ]);
});
