import { mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { DATABASE_FILE_NAME, openDatabase } from '../../database/database.js';
import { downloadBytes } from '../../testing/documents.js';
import { setUpProject } from '../../testing/testProject.js';
import { startTestServer } from '../../testing/testServer.js';
import { TestUser } from '../../testing/testUser.js';
import { createBackup, restoreBackup } from '../backup.js';

function createDirectory() {
  const directory = mkdtempSync(path.join(tmpdir(), 'kingpost-backup-'));
  onTestFinished(() => rmSync(directory, { recursive: true, force: true }));
  return directory;
}

function getDiskOptions(directory) {
  return {
    environment: { DATA_DIRECTORY: directory },
    database: openDatabase(path.join(directory, DATABASE_FILE_NAME)),
  };
}

async function setUpBackup() {
  const [dataDirectory, backupDirectory] = [createDirectory(), createDirectory()];
  const fixture = await setUpProject(getDiskOptions(dataDirectory));
  async function startRestoredServer() {
    const restoredDirectory = createDirectory();
    await restoreBackup(backupDirectory, restoredDirectory);
    const server = await startTestServer(getDiskOptions(restoredDirectory));
    return { restoredServer: server, restoredPro: new TestUser(server, fixture.pro.session) };
  }
  return { ...fixture, dataDirectory, backupDirectory, startRestoredServer };
}

function dumpTables({ context }) {
  const client = context.database.$client;
  const names = client.prepare("select name from sqlite_master where type = 'table'").pluck().all();
  return Object.fromEntries(
    names.map(name => [name, client.prepare(`select * from "${name}"`).all()]),
  );
}

test('a restore has every row of every table', async () => {
  const {
    server,
    pro,
    client,
    createPost,
    createTask,
    createComment,
    uploadFile,
    dataDirectory,
    backupDirectory,
    startRestoredServer,
  } = await setUpBackup();
  const post = await createPost(pro, { mediaIds: [(await uploadFile(pro)).id] });
  await createComment(client, 'post', post.id);
  await createTask(pro, { assigneeId: client.id });
  await createBackup(dataDirectory, backupDirectory);
  const { restoredServer } = await startRestoredServer();
  expect(dumpTables(restoredServer)).toEqual(dumpTables(server));
});

test('a backup made during uploads has the bytes of every file that it lists', async () => {
  const { pro, uploadFile, listItems, dataDirectory, backupDirectory, startRestoredServer } =
    await setUpBackup();
  const uploadNotes = index => uploadFile(pro, {}, Buffer.from(`${index}.txt`), `${index}.txt`);
  await uploadNotes(0);
  await Promise.all([
    createBackup(dataDirectory, backupDirectory),
    ...Array.from({ length: 20 }, (_, index) => uploadNotes(index + 1)),
  ]);

  const { restoredPro } = await startRestoredServer();
  const files = await listItems(restoredPro, 'media');
  const contents = await Promise.all(
    files.map(async file =>
      String(await downloadBytes(restoredPro.get(`/media/${file.id}/content`))),
    ),
  );
  expect(contents).toContain('0.txt');
  expect(contents).toEqual(files.map(file => file.fileName));
});

test('a phone that is ahead of the restored server gets a complete list', async () => {
  const { pro, projectPath, createPost, dataDirectory, backupDirectory, startRestoredServer } =
    await setUpBackup();
  await createBackup(dataDirectory, backupDirectory);
  await createPost(pro);
  const { syncToken } = (await pro.get(`${projectPath}/posts`)).body;
  const { restoredPro } = await startRestoredServer();
  const response = await restoredPro.get(`${projectPath}/posts`).query({ since: syncToken });
  expect(response.body).toMatchObject({ isReset: true, items: [] });
});

test('a restore refuses a data directory that has content', async () => {
  const { dataDirectory, backupDirectory } = await setUpBackup();
  await createBackup(dataDirectory, backupDirectory);
  const occupiedDirectory = createDirectory();
  writeFileSync(path.join(occupiedDirectory, 'keep.txt'), '');
  await expect(restoreBackup(backupDirectory, occupiedDirectory)).rejects.toThrow('is not empty');
  expect(readdirSync(occupiedDirectory)).toEqual(['keep.txt']);
});
