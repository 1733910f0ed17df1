import { expect, test } from 'vitest';
import { queuedMail } from '../../../mail/tables.js';
import { credentials, setUpAccount } from '../../auth/tests/testAccount.js';

const change = { currentPassword: credentials.password, newPassword: 'battery staple' };

test('a change replaces the password', async () => {
  const { user, logIn } = await setUpAccount();
  await user.post('/me/password', change).expect(204);
  expect([(await logIn()).status, (await logIn(change.newPassword)).status]).toEqual([401, 200]);
});

test('a change that is repeated after a lost reply succeeds', async () => {
  const { user } = await setUpAccount();
  await user.post('/me/password', change).expect(204);
  expect((await user.post('/me/password', change)).status).toBe(204);
});

test('a wrong current password is refused beside its field', async () => {
  const { user } = await setUpAccount();
  const response = await user.post('/me/password', { ...change, currentPassword: 'wrong horse' });
  expect(response.body.error).toMatchObject({ code: 'wrong_password', field: 'currentPassword' });
});

test("a change ends the user's other sessions", async () => {
  const { user, post, logIn } = await setUpAccount();
  const { refreshToken } = (await logIn()).body;
  await user.post('/me/password', change);
  expect((await post('/auth/refresh', { refreshToken })).status).toBe(401);
});

test("a change keeps the caller's session", async () => {
  const { user, post, refreshToken } = await setUpAccount();
  await user.post('/me/password', change).expect(204);
  expect((await post('/auth/refresh', { refreshToken })).status).toBe(200);
});

test('a change revokes the reset links', async () => {
  const { user, post, requestResetToken } = await setUpAccount();
  const token = await requestResetToken();
  await user.post('/me/password', change);
  expect((await post('/auth/reset-password/check', { token })).status).toBe(410);
});

test('a change cancels the unsent e-mail of a reset link', async () => {
  const mailTransport = { send: () => Promise.reject(new Error('SMTP is unavailable')) };
  const { server, user, post } = await setUpAccount({ mailTransport });
  const listQueuedMail = () =>
    server.context.database
      .select()
      .from(queuedMail)
      .all()
      .filter(({ subject }) => subject.startsWith('Reset'));
  await post('/auth/forgot-password', { email: credentials.email }).expect(204);
  expect(listQueuedMail()).toHaveLength(1);

  await user.post('/me/password', change).expect(204);

  expect(listQueuedMail()).toEqual([]);
});
