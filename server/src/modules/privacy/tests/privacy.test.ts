import supertest from 'supertest';
import { expect, test } from 'vitest';
import { startTestServer } from '../../../testing/testServer.js';

async function getPage(environment) {
  return supertest((await startTestServer({ environment })).url).get('/privacy');
}

test('the privacy policy opens without signing in', async () => {
  const { status, type, text } = await getPage({});
  expect([status, type]).toEqual([200, 'text/html']);
  expect(text).toContain('>Deleting your data</h2>');
});

test("the policy gives the operator's address as text", async () => {
  const { text } = await getPage({ MAIL_FROM: 'Reyes Builders <office@example.com>' });
  expect(text).toContain('write to Reyes Builders &lt;office@example.com&gt;');
});
