import supertest from 'supertest';
import { expect, test } from 'vitest';
import { startTestServer } from '../../../testing/testServer.js';

const APPLE_PATH = '/.well-known/apple-app-site-association';
const ANDROID_PATH = '/.well-known/assetlinks.json';

async function getFile(path, environment) {
  return supertest((await startTestServer({ environment })).url).get(path);
}

test.each([APPLE_PATH, ANDROID_PATH])('%s answers 404 without configuration', async path => {
  expect((await getFile(path, {})).status).toBe(404);
});

test("Apple's file lists the app for the link paths and for passkeys", async () => {
  const { body } = await getFile(APPLE_PATH, { APPLE_TEAM_ID: 'ABCDE12345' });
  const appIds = ['ABCDE12345.app.kingpost'];
  const components = [{ '/': '/invite/*' }, { '/': '/reset-password/*' }, { '/': '/open/*' }];
  expect(body).toEqual({
    applinks: { details: [{ appIDs: appIds, components }] },
    webcredentials: { apps: appIds },
  });
});

test("Android's file lists every fingerprint in upper case", async () => {
  const fingerprints = ['ab', 'cd'].map(byte => Array(32).fill(byte).join(':'));
  const environment = { ANDROID_CERTIFICATE_FINGERPRINTS: fingerprints.join(', ') };
  const { body } = await getFile(ANDROID_PATH, environment);
  expect(body[0].target).toEqual({
    namespace: 'android_app',
    package_name: 'app.kingpost',
    sha256_cert_fingerprints: fingerprints.map(fingerprint => fingerprint.toUpperCase()),
  });
});

test.each(['APPLE_TEAM_ID', 'ANDROID_CERTIFICATE_FINGERPRINTS'])(
  'a malformed %s fails start-up with its name',
  async variable => {
    await expect(startTestServer({ environment: { [variable]: 'AB:CD' } })).rejects.toThrow(
      variable,
    );
  },
);
