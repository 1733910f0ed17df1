import { expect, onTestFinished, test, vi } from 'vitest';
import { MINUTE_MS } from '../../../context.js';
import { credentials, setUpAccount } from './testAccount.js';

const WRONG_PASSWORD = 'wrong horse';

async function repeatRequest(count, send, expectedStatus) {
  for (let index = 0; index < count; index++) await send(index).expect(expectedStatus);
}

async function setUpLockedAccount(serverOptions) {
  const account = await setUpAccount(serverOptions);
  await repeatRequest(10, () => account.logIn(WRONG_PASSWORD), 401);
  return account;
}

test('after 10 failed sign-ins the correct password is refused with a message', async () => {
  const { logIn } = await setUpLockedAccount();
  const response = await logIn().expect(429);
  expect(response.body.error.userMessage).toContain('(the limit is 10). Try again in 15 minutes');
});

test('the sign-in limit ends after 15 minutes', async () => {
  const { logIn } = await setUpLockedAccount();
  vi.setSystemTime(Date.now() + 15 * MINUTE_MS);
  onTestFinished(() => void vi.useRealTimers());
  expect((await logIn()).status).toBe(200);
});

test('a password reset lifts the sign-in limit', async () => {
  const { post, logIn, requestResetToken } = await setUpLockedAccount();
  const password = 'battery staple';
  await post('/auth/reset-password', { token: await requestResetToken(), password }).expect(200);
  expect((await logIn(password)).status).toBe(200);
});

test('the sign-in limit ignores the case of the e-mail address', async () => {
  const { post } = await setUpLockedAccount();
  const response = await post('/auth/login', { ...credentials, email: ' DANA@example.com' });
  expect(response.status).toBe(429);
});

test('the sign-in limit does not affect another account on the IP address', async () => {
  const { post } = await setUpLockedAccount();
  const otherAccount = { ...credentials, email: 'sam@example.com', name: 'Sam Lee' };
  await post('/auth/signup', otherAccount);
  expect((await post('/auth/login', otherAccount)).status).toBe(200);
});

test('the sign-in limit does not affect the account on another IP address', async () => {
  const { logIn } = await setUpLockedAccount({ environment: { TRUST_PROXY: '1' } });
  expect((await logIn().set('X-Forwarded-For', '203.0.113.7')).status).toBe(200);
});

test('successful sign-ins do not count', async () => {
  const { logIn } = await setUpAccount();
  await repeatRequest(10, () => logIn(), 200);
  expect((await logIn()).status).toBe(200);
});

test('concurrent sign-ins check at most 10 passwords', async () => {
  const { logIn } = await setUpAccount();
  const responses = await Promise.all(Array.from({ length: 15 }, () => logIn(WRONG_PASSWORD)));
  expect(responses.filter(response => response.status === 401)).toHaveLength(10);
});

test('sign-ups from one IP address are limited to a fifth of RATE_LIMIT_PER_MINUTE', async () => {
  const { post } = await setUpAccount({
    environment: { RATE_LIMIT_PER_MINUTE: '110', SIGN_UP_LIMIT_PER_HOUR: '100' },
  });
  const signUp = index =>
    post('/auth/signup', { ...credentials, email: `${index}@example.com`, name: 'Sam Lee' });
  await repeatRequest(21, signUp, 201);
  const response = await signUp(21).expect(429);
  expect(response.body.error.userMessage).toContain('Wait a minute');
});

test.each([credentials.email, 'nobody@example.com'])(
  'the sixth reset request for %s in an hour is refused',
  async email => {
    const { post } = await setUpAccount();
    const requestReset = () => post('/auth/forgot-password', { email });
    await repeatRequest(5, requestReset, 204);
    expect((await requestReset()).body.error.userMessage).toContain('5 links an hour');
  },
);

test('password change and account deletion share one limit of wrong passwords', async () => {
  const { user } = await setUpAccount();
  const body = { currentPassword: WRONG_PASSWORD, newPassword: 'battery staple' };
  await repeatRequest(10, () => user.post('/me/password', body), 401);
  expect((await user.delete('/me', { password: credentials.password })).status).toBe(429);
});
