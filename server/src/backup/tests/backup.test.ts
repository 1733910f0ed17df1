import { existsSync, mkdtempSync, readdirSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { DATABASE_FILE_NAME, openDatabase } from '../../database/database.js';
import { findRow } from '../../modules/sync/rows.js';
import { listStoredKeys } from '../../storage/blobInventory.js';
import { getBlobPath } from '../../storage/blobStore.js';
import { lockDirectory } from '../../storage/directoryLock.js';
import { downloadBytes } from '../../testing/documents.js';
import { setUpProject } from '../../testing/testProject.js';
import { startTestServer } from '../../testing/testServer.js';
import { TestUser } from '../../testing/testUser.js';
import { createBackup, restoreBackup } from '../backup.js';
import { backupLinkJob, LINK_DIRECTORY_NAME, linkBlobs } from '../links.js';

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
  async function uploadBlob() {
    const { id } = await fixture.uploadFile(fixture.pro, {}, Buffer.from('notes'), 'notes.txt');
    return findRow(fixture.server.context, 'media', id).storageKey;
  }
  const backupBlobDirectory = path.join(backupDirectory, 'blobs');
  return {
    ...fixture,
    uploadBlob,
    backupBlobDirectory,
    dataDirectory,
    backupDirectory,
    startRestoredServer,
  };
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

test('a repeated backup copies only the new blobs', async () => {
  const { uploadBlob, dataDirectory, backupDirectory, backupBlobDirectory } = await setUpBackup();
  const firstKey = await uploadBlob();
  const getInode = () => statSync(getBlobPath(backupBlobDirectory, firstKey)).ino;
  await createBackup(dataDirectory, backupDirectory);
  const firstInode = getInode();
  const secondKey = await uploadBlob();

  await createBackup(dataDirectory, backupDirectory);

  expect(getInode()).toBe(firstInode);
  expect((await listStoredKeys(backupBlobDirectory)).sort()).toEqual([firstKey, secondKey].sort());
});

test('a repeated backup drops the blobs of purged files', async () => {
  const { server, uploadBlob, dataDirectory, backupDirectory, backupBlobDirectory } =
    await setUpBackup();
  await uploadBlob();
  await createBackup(dataDirectory, backupDirectory);
  server.context.database.$client.exec('delete from media');
  await createBackup(dataDirectory, backupDirectory);
  expect(await listStoredKeys(backupBlobDirectory)).toEqual([]);
});

test("a backup does not replace another server's", async () => {
  const [first, second] = [await setUpBackup(), await setUpBackup()];
  await createBackup(first.dataDirectory, first.backupDirectory);
  await expect(createBackup(second.dataDirectory, first.backupDirectory)).rejects.toThrow(
    'is not a backup of',
  );
});

test('a backup names a missing blob and fails, after it copies the rest', async () => {
  const { server, uploadBlob, dataDirectory, backupDirectory, backupBlobDirectory } =
    await setUpBackup();
  const [missingKey, otherKey] = [await uploadBlob(), await uploadBlob()];
  await server.context.blobStore.remove(missingKey);
  await expect(createBackup(dataDirectory, backupDirectory)).rejects.toThrow(missingKey);
  expect(await listStoredKeys(backupBlobDirectory)).toEqual([otherKey]);
});

test('a backup resumes in the directory of a killed one', async () => {
  const { dataDirectory, backupDirectory } = await setUpBackup();
  writeFileSync(path.join(backupDirectory, 'kingpost.db.partial'), 'truncated');
  await createBackup(dataDirectory, backupDirectory);
  expect(readdirSync(backupDirectory).sort()).toEqual(['blobs', 'kingpost.db']);
});

test.each([
  ['removes the links of a killed backup', false],
  ['keeps the links of a running backup', true],
])('the server %s', async (_, isRunning) => {
  const { server, uploadBlob, dataDirectory } = await setUpBackup();
  await uploadBlob();
  await linkBlobs(dataDirectory);
  if (isRunning) onTestFinished(lockDirectory(dataDirectory, 'backup'));
  await backupLinkJob.run(server.context);
  expect(existsSync(path.join(dataDirectory, LINK_DIRECTORY_NAME))).toBe(isRunning);
});
