import { expect, test, vi } from 'vitest';
import { DAY_MS, MINUTE_MS } from '../../../context.js';
import { credentials, setUpAccount } from './testAccount.js';

const account = { ...credentials, name: 'Dana Reyes' };

test('login ignores the case and the surrounding spaces of the address', async () => {
  const { post, user } = await setUpAccount();
  const response = await post('/auth/login', { ...account, email: ' Dana@Example.com ' });
  expect(response.body.user.id).toBe(user.id);
});

test('a wrong password answers 401', async () => {
  const { post } = await setUpAccount();
  const response = await post('/auth/login', { ...account, password: 'wrong horse' });
  expect(response.status).toBe(401);
});

test('a short password is refused without being echoed', async () => {
  const { post } = await setUpAccount();
  const response = await post('/auth/signup', { ...account, password: 'hunter2' }).expect(400);
  expect(response.body.error.userMessage).toBe('Use at least 8 characters.');
  expect(response.text).not.toContain('hunter2');
});

test('an address has one account', async () => {
  const { post } = await setUpAccount();
  const response = await post('/auth/signup', { ...account, email: 'DANA@example.com' });
  expect(response.status).toBe(409);
});

test('an access token expires after 15 minutes', async () => {
  const { server, user } = await setUpAccount();
  server.clock.advance(15 * MINUTE_MS);
  expect((await user.get('/projects')).status).toBe(401);
});

test('a refresh token can be used repeatedly', async () => {
  const { post, refreshToken } = await setUpAccount();
  await post('/auth/refresh', { refreshToken }).expect(200);
  expect((await post('/auth/refresh', { refreshToken })).status).toBe(200);
});

test('a refresh token expires after 90 days without use', async () => {
  const { server, post, refreshToken } = await setUpAccount();
  server.clock.advance(90 * DAY_MS);
  expect((await post('/auth/refresh', { refreshToken })).status).toBe(401);
});

test('logout revokes the access token', async () => {
  const { post, user, refreshToken } = await setUpAccount();
  await post('/auth/logout', { refreshToken }).expect(204);
  expect((await user.get('/projects')).status).toBe(401);
});

test("logout disconnects the session's socket", async () => {
  const { post, user, refreshToken } = await setUpAccount();
  const { socket } = await user.connectSocket();
  await post('/auth/logout', { refreshToken });
  await vi.waitFor(() => expect(socket.connected).toBe(false));
});
