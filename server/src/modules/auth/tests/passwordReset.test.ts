import { expect, test, vi } from 'vitest';
import { HOUR_MS } from '../../../context.js';
import { passkeys, passwordResets } from '../../../database/tables/auth.js';
import { flushMailQueue } from '../../../mail/queue.js';
import { queuedMail } from '../../../mail/tables.js';
import { passwordAuthenticator } from '../authenticator.js';
import { resetPassword } from '../passwordReset/service.js';
import { registerPasskey } from './softwareAuthenticator.js';
import { credentials, setUpAccount } from './testAccount.js';

const password = 'battery staple';

async function setUpReset(options) {
  const account = await setUpAccount(options);
  const token = await account.requestResetToken();
  const reset = (body = {}) => account.post('/auth/reset-password', { token, password, ...body });
  return { ...account, token, reset };
}

test('a reset replaces the password', async () => {
  const { reset, logIn } = await setUpReset();
  await reset().expect(200);
  expect([(await logIn()).status, (await logIn(password)).status]).toEqual([401, 200]);
});

test('an unknown address gets the same reply and no e-mail', async () => {
  const { server, post } = await setUpAccount();
  const response = await post('/auth/forgot-password', { email: 'nobody@example.com' });
  await flushMailQueue(server.context);
  expect([response.status, server.sentMail]).toEqual([204, []]);
});

test('a reset ends the earlier sessions', async () => {
  const { reset, post, refreshToken } = await setUpReset();
  await reset();
  expect((await post('/auth/refresh', { refreshToken })).status).toBe(401);
});

test('a reset removes the passkeys', async () => {
  const { server, user, reset } = await setUpReset();
  await registerPasskey(user);
  await reset();
  expect(server.context.database.select().from(passkeys).all()).toEqual([]);
});

test('of two concurrent uses of a token one succeeds', async () => {
  const { reset } = await setUpReset();
  const responses = await Promise.all([reset(), reset()]);
  expect(responses.map(response => response.status).sort()).toEqual([200, 410]);
});

test("a reset revokes the account's other tokens", async () => {
  const { reset, requestResetToken } = await setUpReset();
  const secondToken = await requestResetToken();
  await reset().expect(200);
  expect((await reset({ token: secondToken })).status).toBe(410);
});

test('a token expires after one hour', async () => {
  const { server, reset } = await setUpReset();
  server.clock.advance(HOUR_MS);
  expect((await reset()).status).toBe(410);
});

test('a refused password does not consume the token', async () => {
  const { reset } = await setUpReset();
  await reset({ password: 'short' }).expect(400);
  expect((await reset()).status).toBe(200);
});

test('opening the page and checking the token do not consume it', async () => {
  const { get, post, token, reset } = await setUpReset();
  await get(`/reset-password/${token}`).expect(200);
  const { body } = await post('/auth/reset-password/check', { token }).expect(200);
  expect(body.email).toBe(credentials.email);
  expect((await reset()).status).toBe(200);
});

test('a token is stored hashed', async () => {
  const { server, token } = await setUpReset();
  const [row] = server.context.database.select().from(passwordResets).all();
  expect(Object.values(row)).not.toContain(token);
});

test('the page links to the app', async () => {
  const { get, token } = await setUpReset();
  const page = await get(`/reset-password/${token}`);
  expect(page.text).toContain(`href="kingpost://reset-password/${token}"`);
});

test('the page of an unknown token says that it expired and does not echo it', async () => {
  const { get } = await setUpAccount();
  const page = await get(`/reset-password/${encodeURIComponent('<b>token</b>')}`).expect(410);
  expect(page.text).toContain('This link has expired');
  expect(page.text).not.toContain('token');
});

test('markup in a name stays text in the e-mail', async () => {
  const { server } = await setUpReset({ name: '<b>Dana</b> & "Co"' });
  expect(server.sentMail[0].html).toContain('Hi &lt;b&gt;Dana&lt;/b&gt; &amp; &quot;Co&quot;,');
});

test('line breaks in a name stay on one line in the e-mail', async () => {
  const { server } = await setUpReset({ name: 'Dana\r\n\r\nBcc: sam@example.com' });
  expect(server.sentMail[0].text).toContain('Hi Dana Bcc: sam@example.com,');
});

test('a login starts no session when a reset commits during its verification', async () => {
  const { server, token, logIn } = await setUpReset();
  server.context.authenticator = {
    async verifyCredentials(context, input) {
      const user = await passwordAuthenticator.verifyCredentials(context, input);
      await resetPassword(context, { token, password });
      return user;
    },
  };
  expect((await logIn()).status).toBe(401);
});

test("a reset cancels the unsent e-mails of the account's other tokens", async () => {
  const { server, post, reset } = await setUpReset();
  const listQueuedMail = () => server.context.database.select().from(queuedMail).all();
  vi.spyOn(server.context.mailTransport, 'send').mockRejectedValue(
    new Error('SMTP is unavailable'),
  );
  await post('/auth/forgot-password', { email: credentials.email }).expect(204);
  expect(listQueuedMail()).toHaveLength(1);

  await reset().expect(200);

  expect(listQueuedMail()).toEqual([]);
});
