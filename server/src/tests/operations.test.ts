import { once } from 'node:events';
import { request as createRequest } from 'node:http';
import { pino } from 'pino';
import supertest from 'supertest';
import { expect, test, vi } from 'vitest';
import { parseConfig } from '../config.js';
import { setUpProject } from '../testing/testProject.js';
import { startTestServer } from '../testing/testServer.js';

async function setUpLogging() {
  const lines = [];
  const fixture = await setUpProject({ logger: pino({}, { write: line => lines.push(line) }) });
  const waitForLine = response =>
    vi.waitUntil(() => lines.find(line => line.includes(response.get('X-Request-Id'))), 10_000);
  return { ...fixture, lines, waitForLine };
}

test("a request's log line has its id, route and status", async () => {
  const { pro, projectPath, waitForLine } = await setUpLogging();
  const line = await waitForLine(await pro.get(projectPath));
  expect(JSON.parse(line)).toMatchObject({ msg: 'GET /projects/:id', res: { statusCode: 200 } });
});

test('the log holds neither access tokens nor link tokens', async () => {
  const { server, pro, projectPath, lines, waitForLine } = await setUpLogging();
  const { url } = (
    await pro.post(`${projectPath}/invites`, { email: 'pat@example.com', role: 'team' })
  ).body;
  const inviteToken = url.split('/').at(-1);
  await waitForLine(await supertest(server.url).get(`/invite/${inviteToken}`).expect(200));
  expect(
    [pro.session.accessToken, inviteToken].filter(token => lines.join().includes(token)),
  ).toEqual([]);
});

test('/health fails when the database cannot be read', async () => {
  const { url, context } = await startTestServer();
  await supertest(url).get('/health').expect(204);
  context.database.$client.close();
  expect((await supertest(url).get('/health')).status).toBe(500);
});

test('a request that is running at shutdown completes', async () => {
  const { server, pro, projectPath } = await setUpProject();
  const request = createRequest(`${server.url}${projectPath}/tasks`, {
    method: 'POST',
    headers: {
      Authorization: `Bearer ${pro.session.accessToken}`,
      'Content-Type': 'application/json',
      Expect: '100-continue',
    },
  });
  await once(request, 'continue');
  const shutdown = server.stop();
  const [response] = await once(request.end(JSON.stringify({ title: 'Last task' })), 'response');
  response.resume();
  await shutdown;
  expect(response.statusCode).toBe(201);
});

test('invalid configuration names each variable', () => {
  expect(() => parseConfig({ PORT: 'eighty', PUBLIC_URL: 'kingpost.example' })).toThrow(
    /PORT.*DATA_DIRECTORY.*PUBLIC_URL.*SMTP_URL.*MAIL_FROM/s,
  );
});
