import { cpSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import supertest from 'supertest';
import { describe, expect, onTestFinished, test } from 'vitest';
import { DATABASE_FILE_NAME, openDatabase } from '../database/database.js';
import { indexingJob } from '../modules/sheets/indexing/indexer.js';
import { downloadBytes, readPdfPages } from '../testing/documents.js';
import { startTestServer } from '../testing/testServer.js';
import { TestUser } from '../testing/testUser.js';

const FIXTURE_DIRECTORY = path.join(import.meta.dirname, 'fixtures/1.0.0');
const record = JSON.parse(readFileSync(path.join(FIXTURE_DIRECTORY, 'record.json'), 'utf8'));
const projectPath = `/projects/${record.projectId}`;
const PRO_EMAIL = 'dana@example.com';
const proReplies = record.replies[PRO_EMAIL];

async function startUpgradedServer() {
  const dataDirectory = mkdtempSync(path.join(tmpdir(), 'kingpost-upgrade-'));
  onTestFinished(() => rmSync(dataDirectory, { recursive: true, force: true }));
  cpSync(path.join(FIXTURE_DIRECTORY, 'data'), dataDirectory, { recursive: true });
  const server = await startTestServer({
    environment: { DATA_DIRECTORY: dataDirectory },
    database: openDatabase(path.join(dataDirectory, DATABASE_FILE_NAME)),
  });
  server.clock.set(record.recordedAt);
  return server;
}

async function signIn(email = PRO_EMAIL) {
  const server = await startUpgradedServer();
  const credentials = { email, password: record.password };
  const { body } = await supertest(server.url).post('/auth/login').send(credentials).expect(200);
  return new TestUser(server, body);
}

describe('a data directory of 1.0.0', () => {
  test('has no broken reference after the migrations', async () => {
    const { context } = await startUpgradedServer();
    expect(context.database.$client.pragma('foreign_key_check')).toEqual([]);
  });

  describe.each(Object.keys(record.replies))('as %s', email => {
    test.each(['posts', 'tasks', 'comments', 'media'])('lists the same %s', async collection => {
      const user = await signIn(email);
      const { body } = await user.get(`${projectPath}/${collection}`).expect(200);
      expect(body.items).toMatchObject(record.replies[email][collection]);
    });
  });

  test('counts its accounts as confirmed', async () => {
    expect((await signIn()).session.user.isEmailConfirmed).toBe(true);
  });

  test('keeps the Inbox', async () => {
    const { body } = await (await signIn()).get('/notifications').expect(200);
    expect(body.items).toMatchObject(proReplies.notifications);
  });

  test('serves every file at its stored size', async () => {
    const pro = await signIn();
    for (const { id, sizeBytes } of proReplies.media)
      expect(await downloadBytes(pro.get(`/media/${id}/content`))).toHaveLength(sizeBytes);
  });

  test('serves an earlier version of a plan', async () => {
    const pro = await signIn();
    const plan = proReplies.media.find(file => file.fileName === 'Plan.pdf');
    const bytes = await downloadBytes(pro.get(`/media/${plan.id}/content?version=1`));
    expect((await readPdfPages(bytes)).join()).toContain('Revision A');
  });

  test('has its PDFs read for search', { timeout: 60_000 }, async () => {
    const pro = await signIn();
    await indexingJob.run(pro.server.context);
    await pro.server.context.backgroundTasks.waitUntilIdle();
    const plan = proReplies.media.find(file => file.fileName === 'Plan.pdf');
    const { body } = await pro.get('/search/documents?query=revision').expect(200);
    expect(body.items).toMatchObject([
      { mediaId: plan.id, excerpt: expect.stringContaining('Revision B') },
    ]);
  });

  test('restores a deleted post with its file', async () => {
    const pro = await signIn();
    await pro.post(`/posts/${record.deletedPostId}/restore`).expect(200);
    const { body } = await pro.get(`${projectPath}/media`).expect(200);
    expect(body.items.map(file => file.fileName)).toContain('Notes.txt');
  });

  test('keeps a phone signed in', async () => {
    const { url } = await startUpgradedServer();
    const { refreshToken } = record;
    await supertest(url).post('/auth/refresh').send({ refreshToken }).expect(200);
  });

  test('keeps an invite link valid', async () => {
    const { url } = await startUpgradedServer();
    const reply = await supertest(url).post('/invites/preview').send({ token: record.inviteToken });
    expect(reply.body.status).toBe('pending');
  });
});
