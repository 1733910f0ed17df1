import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, writeFileSync } from 'node:fs';
import { text } from 'node:stream/consumers';
import { expect, test } from 'vitest';
import { createPhotoBytes, listStoredFiles } from '../../modules/media/tests/support.js';
import { setUpProject } from '../../testing/testProject.js';
import { startTestServer } from '../../testing/testServer.js';
import { lockDirectory } from '../directoryLock.js';
import { removeOrphanBlobs } from '../orphanBlobs.js';

function writeUpload({ blobStore }) {
  const temporaryPath = blobStore.createTemporaryPath();
  writeFileSync(temporaryPath, 'bytes');
  return temporaryPath;
}

function spawnNode(nodeArguments, env = {}) {
  return spawn(process.execPath, ['--import', 'tsx', ...nodeArguments], { env });
}

test('a second start is refused before it removes the running uploads', async () => {
  const { context } = await startTestServer();
  const { dataDirectory, publicUrl, smtpUrl, mailFrom } = context.config;
  const unlock = lockDirectory(dataDirectory, 'server');
  const uploadPath = writeUpload(context);

  const child = spawnNode(['src/main.ts'], {
    PORT: '0',
    DATA_DIRECTORY: dataDirectory,
    PUBLIC_URL: publicUrl,
    SMTP_URL: smtpUrl,
    MAIL_FROM: mailFrom,
  });
  const [errorOutput, [exitCode]] = await Promise.all([text(child.stderr), once(child, 'exit')]);
  unlock();

  expect(errorOutput).toContain(`Another server is using the directory "${dataDirectory}"`);
  expect([exitCode, existsSync(uploadPath)]).toEqual([1, true]);
}, 90_000);

test("a killed process's lock does not refuse the next start", async () => {
  const { dataDirectory } = (await startTestServer()).context.config;
  const script = `import { lockDirectory } from './src/storage/directoryLock.ts';
    lockDirectory(process.argv[1], 'server'); process.kill(process.pid, 'SIGKILL');`;
  const [, signal] = await once(
    spawnNode(['--input-type=module', '-e', script, dataDirectory]),
    'exit',
  );
  expect(signal).toBe('SIGKILL');
  expect(() => lockDirectory(dataDirectory, 'server')()).not.toThrow();
});

test('a blob without a row is removed, and the others stay', async () => {
  const { server, pro, uploadFile } = await setUpProject();
  await uploadFile(pro, {}, await createPhotoBytes(), 'wall.jpg');
  const referencedFiles = listStoredFiles(server);
  await server.context.blobStore.store(writeUpload(server.context));
  await removeOrphanBlobs(server.context);
  expect(listStoredFiles(server)).toEqual(referencedFiles);
});

test('blobs stay when the database is new, because it may be the wrong one', async () => {
  const server = await startTestServer();
  await server.context.blobStore.store(writeUpload(server.context));
  await removeOrphanBlobs(server.context);
  expect(listStoredFiles(server)).toHaveLength(1);
});
