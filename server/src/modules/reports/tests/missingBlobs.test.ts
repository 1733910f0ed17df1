import { once } from 'node:events';
import { get } from 'node:http';
import { buffer } from 'node:stream/consumers';
import { pino } from 'pino';
import { expect, test, vi } from 'vitest';
import { downloadBytes, readPdfPages, readZipEntries } from '../../../testing/documents.js';
import { setUpProject } from '../../../testing/testProject.js';
import { listBlobKeys, removeBlobs } from '../../media/blobs.js';
import { createPhotoBytes, listStoredFiles } from '../../media/tests/support.js';
import { findRow } from '../../sync/rows.js';

async function setUpMissingPhoto() {
  const warnings = [];
  const logger = pino({ level: 'warn' }, { write: line => warnings.push(JSON.parse(line).msg) });
  const fixture = await setUpProject({ logger });
  const { server, pro } = fixture;
  const photo = await fixture.uploadFile(pro, {}, await createPhotoBytes(), 'wall.jpg');
  await fixture.createTask(pro, { type: 'punch', title: 'Patch the wall', mediaIds: [photo.id] });
  await removeBlobs(server.context, listBlobKeys(findRow(server.context, 'media', photo.id)));
  return { ...fixture, photo, warnings };
}

test('a report finishes and marks the missing photo', async () => {
  const { pro, projectPath, warnings } = await setUpMissingPhoto();
  const [page] = await readPdfPages(
    await downloadBytes(pro.get(`${projectPath}/reports/punch-list`)),
  );
  expect(page).toMatch(/Patch the wall.*Photo missing from the server/);
  expect(warnings).toEqual(['A blob is missing']);
});

test('an export finishes and names the missing file', async () => {
  const { pro, projectPath, warnings } = await setUpMissingPhoto();
  const entries = await readZipEntries(await downloadBytes(pro.get(`${projectPath}/export`)));
  expect(String(entries['Missing files.txt'])).toContain('Files/No room/wall.jpg');
  expect(String(entries['Project record.html'])).toContain('wall.jpg is missing from the server');
  expect(warnings).toEqual(['A blob is missing']);
});

test("a missing file's 404 shows no server path", async () => {
  const { server, pro, photo, warnings } = await setUpMissingPhoto();
  const response = await pro.get(`/media/${photo.id}/content`).expect(404);
  expect(response.text).not.toContain(server.context.config.dataDirectory);
  expect(warnings).toEqual(['A blob is missing']);
});

test('a file that is moved during an export is still in it, and its old blob is removed after', async () => {
  const { server, pro, projectPath, uploadFile } = await setUpProject();
  // The first file exceeds the sockets' buffers, so the export pauses before the second.
  await uploadFile(pro, {}, Buffer.alloc(30_000_000, 'a'), 'log.txt');
  const file = await uploadFile(pro, {}, Buffer.from('moved'), 'notes.txt');
  const { body: target } = await pro.post('/projects', { name: 'Elm', timeZone: 'UTC' });
  const headers = { Authorization: `Bearer ${pro.session.accessToken}` };
  const [response] = await once(get(`${server.url}${projectPath}/export`, { headers }), 'response');

  await pro.post(`/media/${file.id}/move`, { targetProjectId: target.id }).expect(200);

  const entries = await readZipEntries(await buffer(response));
  expect(String(entries['Files/No room/notes.txt'])).toBe('moved');
  await vi.waitFor(() => expect(listStoredFiles(server)).toHaveLength(2), 10_000);
});
