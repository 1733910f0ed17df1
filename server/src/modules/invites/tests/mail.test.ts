import { expect, test } from 'vitest';
import { DAY_MS, MINUTE_MS } from '../../../context.js';
import { queuedMail } from '../../../mail/tables.js';
import { createSmtpError, startSmtpServer } from '../../../testing/smtpServer.js';
import { createTestUser } from '../../../testing/testUser.js';
import { getToken, setUpInvites } from './setUpInvites.js';

/** Sends through a local SMTP server. `smtp.outageCode` and `smtp.rejectionCode` make it fail. */
async function setUpSmtp() {
  const createError = code => code && createSmtpError(`${code} Refused by the test`);
  const smtp = await startSmtpServer({
    onConnect: (_session, callback) => callback(createError(smtp.outageCode)),
    onRcptTo: (_address, _session, callback) => callback(createError(smtp.rejectionCode)),
  });
  const fixture = await setUpInvites({ mailTransport: smtp.mailTransport });
  async function getDeliveryStatus() {
    await fixture.flushMail();
    return (await fixture.listInvites())[0].deliveryStatus;
  }
  return { ...fixture, smtp, getDeliveryStatus };
}

async function setUpMarkupNames() {
  const fixture = await setUpSmtp();
  const inviter = createTestUser(fixture.server, 'Dana\r\nBcc: other@example.com');
  fixture.addMember(inviter, 'pro');
  await fixture.pro.patch(fixture.projectPath, { name: '<b>Oak</b>\n& "Elm"' }).expect(200);
  const invite = await fixture.createInvite('pat@example.com', 'client', inviter);
  await fixture.flushMail();
  return { ...fixture, invite, message: fixture.smtp.messages[0] };
}

const ESCAPED_PROJECT_NAME = '&lt;b&gt;Oak&lt;/b&gt;\n&amp; &quot;Elm&quot;';
const SINGLE_LINE_HEADING = 'Dana Bcc: other@example.com invited you to <b>Oak</b> & "Elm"';

test('the e-mail holds the link in HTML and in text', async () => {
  const { smtp, createInvite, getDeliveryStatus } = await setUpSmtp();
  await createInvite('pat@example.com');
  expect(await getDeliveryStatus()).toBe('sent');
  const [url] = smtp.messages[0].text.match(/https\S+\/invite\/\S+/);
  expect(smtp.messages).toMatchObject([
    {
      to: { text: 'pat@example.com' },
      subject: 'Dana Reyes invited you to Oak St Remodel on Kingpost',
      html: expect.stringContaining(`href="${url}"`),
    },
  ]);
});

test('the page links to the app', async () => {
  const { createInvite, getPage } = await setUpInvites();
  const invite = await createInvite();
  const page = await getPage(invite).expect('Content-Type', /text\/html/);
  expect(page.text).toContain(`href="kingpost://invite/${getToken(invite)}"`);
});

test('a line break in a name adds no header and no line of text', async () => {
  const { message } = await setUpMarkupNames();
  expect(message.subject).toBe(`${SINGLE_LINE_HEADING} on Kingpost`);
  expect(message.headers.has('bcc')).toBe(false);
  expect(message.text.split('\n')[0]).toBe(SINGLE_LINE_HEADING);
});

test('markup in a name stays text in the e-mail and on the page', async () => {
  const { message, invite, getPage } = await setUpMarkupNames();
  for (const html of [message.html, (await getPage(invite)).text]) {
    expect(html).toContain(ESCAPED_PROJECT_NAME);
    expect(html).not.toContain('<b>');
  }
});

test('an e-mail is delayed during an SMTP outage and sent once after it', async () => {
  const { smtp, createInvite, getDeliveryStatus, advanceClock } = await setUpSmtp();
  smtp.outageCode = 421;
  await createInvite();
  expect(await getDeliveryStatus()).toBe('delayed');

  smtp.outageCode = undefined;
  advanceClock(MINUTE_MS);
  expect(await getDeliveryStatus()).toBe('sent');
  expect(smtp.messages).toHaveLength(1);
});

test('an e-mail is abandoned and erased after a day of outage', async () => {
  const { server, smtp, createInvite, getDeliveryStatus, flushMail, advanceClock } =
    await setUpSmtp();
  smtp.outageCode = 421;
  await createInvite();
  await flushMail();
  advanceClock(DAY_MS);
  expect(await getDeliveryStatus()).toBe('failed');
  expect(server.context.database.select().from(queuedMail).all()).toEqual([]);
});

test.each([
  [550, 'failed'],
  [450, 'delayed'],
])('a recipient refused with %i makes the delivery %s', async (rejectionCode, expectedStatus) => {
  const { smtp, createInvite, getDeliveryStatus } = await setUpSmtp();
  smtp.rejectionCode = rejectionCode;
  await createInvite();
  expect(await getDeliveryStatus()).toBe(expectedStatus);
});

test('resending clears a failed delivery', async () => {
  const { pro, smtp, createInvite, getDeliveryStatus, flushMail } = await setUpSmtp();
  smtp.rejectionCode = 550;
  const { id } = await createInvite();
  await flushMail();
  smtp.rejectionCode = undefined;
  await pro.post(`/invites/${id}/resend`);
  expect(await getDeliveryStatus()).toBe('sent');
});

test('revoking cancels the queued e-mail', async () => {
  const { pro, smtp, createInvite, flushMail, advanceClock } = await setUpSmtp();
  smtp.outageCode = 421;
  const { id } = await createInvite();
  await flushMail();
  await pro.delete(`/invites/${id}`).expect(204);
  smtp.outageCode = undefined;
  advanceClock(MINUTE_MS);
  await flushMail();
  expect(smtp.messages).toEqual([]);
});

test('resending replaces the queued e-mail', async () => {
  const { pro, smtp, createInvite, previewInvite, flushMail, advanceClock } = await setUpSmtp();
  smtp.outageCode = 421;
  const { id } = await createInvite();
  await flushMail();
  smtp.outageCode = undefined;
  await pro.post(`/invites/${id}/resend`);
  advanceClock(MINUTE_MS);
  await flushMail();
  const previews = smtp.messages.map(({ text }) =>
    previewInvite({ url: text.match(/https\S+/)[0] }),
  );
  expect(await Promise.all(previews)).toMatchObject([{ status: 'pending' }]);
});
