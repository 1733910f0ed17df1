import { expect, test } from 'vitest';
import { MINUTE_MS } from '../../../context.js';
import { createTestUser } from '../../../testing/testUser.js';
import { registerPasskey, SoftwareAuthenticator } from './softwareAuthenticator.js';
import { setUpAccount } from './testAccount.js';

const FINGERPRINT = Array(32).fill('AB').join(':');
const ANDROID_ORIGIN = `android:apk-key-hash:${Buffer.alloc(32, 0xab).toString('base64url')}`;

async function setUpPasskey(serverOptions) {
  const account = await setUpAccount(serverOptions);
  const { authenticator, passkey } = await registerPasskey(account.user);
  const createAssertion = async () =>
    authenticator.getAssertion((await account.post('/auth/passkey/options')).body);
  const signIn = async () => account.post('/auth/passkey', await createAssertion());
  return { ...account, authenticator, passkey, createAssertion, signIn };
}

test('a passkey starts a session of its user', async () => {
  const { user, signIn } = await setUpPasskey();
  expect((await signIn()).body.user.id).toBe(user.id);
});

test("the list shows a passkey's provider and last use", async () => {
  const { user, signIn } = await setUpPasskey();
  await signIn();
  expect((await user.get('/me/passkeys')).body.items).toMatchObject([
    { providerName: 'Apple Passwords', lastUsedAt: expect.any(String) },
  ]);
});

test('a challenge works once', async () => {
  const { post, createAssertion } = await setUpPasskey();
  const assertion = await createAssertion();
  await post('/auth/passkey', assertion).expect(200);
  expect((await post('/auth/passkey', assertion)).status).toBe(401);
});

test('a challenge expires after 5 minutes', async () => {
  const { server, post, createAssertion } = await setUpPasskey();
  const assertion = await createAssertion();
  server.clock.advance(5 * MINUTE_MS);
  expect((await post('/auth/passkey', assertion)).status).toBe(401);
});

test("another user's registration challenge is refused", async () => {
  const { server, user } = await setUpAccount();
  const { body: options } = await createTestUser(server, 'Sam Lee').post('/me/passkeys/options');
  const attestation = new SoftwareAuthenticator().createCredential(options);
  expect((await user.post('/me/passkeys', attestation)).status).toBe(400);
});

test('a signature by another key is refused', async () => {
  const { authenticator, signIn } = await setUpPasskey();
  authenticator.keyPair = new SoftwareAuthenticator().keyPair;
  expect((await signIn()).status).toBe(401);
});

test('an assertion without user verification is refused', async () => {
  const { authenticator, signIn } = await setUpPasskey();
  authenticator.isUserVerified = false;
  expect((await signIn()).status).toBe(401);
});

test('the origin of a configured Android certificate is accepted', async () => {
  const environment = { ANDROID_CERTIFICATE_FINGERPRINTS: FINGERPRINT };
  const { authenticator, signIn } = await setUpPasskey({ environment });
  authenticator.origin = ANDROID_ORIGIN;
  expect((await signIn()).status).toBe(200);
});

test('the origin of an unknown Android certificate is refused', async () => {
  const { authenticator, signIn } = await setUpPasskey();
  authenticator.origin = ANDROID_ORIGIN;
  expect((await signIn()).status).toBe(401);
});

test('a malformed attestation answers 400', async () => {
  const { user } = await setUpAccount();
  const response = { clientDataJSON: 'x', attestationObject: 'x' };
  expect((await user.post('/me/passkeys', { id: 'x', response })).status).toBe(400);
});

test('a credential cannot be registered to a second account', async () => {
  const { server, authenticator } = await setUpPasskey();
  const otherUser = createTestUser(server, 'Sam Lee');
  const { body: options } = await otherUser.post('/me/passkeys/options');
  const response = await otherUser.post('/me/passkeys', authenticator.createCredential(options));
  expect(response.status).toBe(409);
});

test('a removed passkey no longer signs in', async () => {
  const { user, passkey, signIn } = await setUpPasskey();
  await user.delete(`/me/passkeys/${passkey.id}`).expect(204);
  expect((await signIn()).status).toBe(401);
});

test("removing another user's passkey answers 404", async () => {
  const { server, passkey } = await setUpPasskey();
  const response = await createTestUser(server, 'Sam Lee').delete(`/me/passkeys/${passkey.id}`);
  expect(response.status).toBe(404);
});

test('the 21st passkey is refused with the limit', async () => {
  const { user } = await setUpAccount();
  for (let count = 0; count < 20; count++) await registerPasskey(user);
  const response = await user.post('/me/passkeys/options');
  expect(response.body.error.userMessage).toContain('up to 20 passkeys');
});
