import { expect, test } from 'vitest';
import { setUpAccount } from '../../src/modules/auth/tests/testAccount.js';
import { acceptAnyAuthenticator } from '../acceptAnyAuthenticator.js';

const serverOptions = { authenticator: acceptAnyAuthenticator };

test('an unknown address signs in, with an account named after it', async () => {
  const { post } = await setUpAccount(serverOptions);
  const response = await post('/auth/login', { email: 'sam@example.com', password: '12345678' });
  expect(response.body.user).toMatchObject({ email: 'sam@example.com', name: 'sam' });
});

test('an existing account signs in with any password of 8 characters', async () => {
  const { user, logIn } = await setUpAccount(serverOptions);
  expect((await logIn('12345678')).body.user.id).toBe(user.id);
});

test('a password of 7 characters is refused', async () => {
  const { logIn } = await setUpAccount(serverOptions);
  expect((await logIn('1234567')).status).toBe(401);
});
