import { expect, test } from 'vitest';
import { PDF_BYTES, setUpProject } from '../../../testing/testProject.js';
import { createPdfBytes, createPhotoBytes, readContent, uploadVersion } from './support.js';

const SECOND_VERSION = createPdfBytes('second');

async function setUpRevisedFile(fileFields = {}) {
  const fixture = await setUpProject();
  const file = await fixture.uploadFile(fixture.team, fileFields);
  await uploadVersion(fixture.pro, file, SECOND_VERSION).expect(201);
  return { ...fixture, file };
}

async function listNotificationKinds(user) {
  return (await user.get('/notifications').expect(200)).body.items.map(item => item.kind);
}

test('the list shows the current version under the same name', async () => {
  const { client, file, listItems } = await setUpRevisedFile();
  expect(await listItems(client, 'media')).toMatchObject([
    { id: file.id, fileName: 'plan.pdf', versionNumber: 2 },
  ]);
  expect(await readContent(client, file)).toEqual(SECOND_VERSION);
});

test('the history names the uploader of each version, newest first', async () => {
  const { pro, team, file } = await setUpRevisedFile();
  expect((await team.get(`/media/${file.id}/versions`).expect(200)).body.items).toMatchObject([
    { versionNumber: 2, uploaderId: pro.id },
    { versionNumber: 1, uploaderId: team.id },
  ]);
});

test('a team member opens an earlier version', async () => {
  const { team, file } = await setUpRevisedFile();
  expect(await readContent(team, file, { version: 1 })).toEqual(PDF_BYTES);
});

test('a client opens neither the history nor an earlier version', async () => {
  const { client, file } = await setUpRevisedFile();
  await client.get(`/media/${file.id}/versions`).expect(403);
  await client.get(`/media/${file.id}/content?version=1`).expect(403);
});

test('a new version notifies the other members who can read the file', async () => {
  const { pro, team, client } = await setUpRevisedFile({ visibility: 'team' });
  expect(await Promise.all([pro, team, client].map(listNotificationKinds))).toEqual([
    [],
    ['document_version'],
    [],
  ]);
});

test('a version of another type changes the extension', async () => {
  const { pro, file } = await setUpRevisedFile();
  const { body } = await uploadVersion(pro, file, Buffer.from('a,b'), 'export.csv').expect(201);
  expect(body).toMatchObject({ fileName: 'plan.csv', mime: 'text/csv', versionNumber: 3 });
});

test('a photo is refused as a version of a document', async () => {
  const { pro, file } = await setUpRevisedFile();
  await uploadVersion(pro, file, await createPhotoBytes(), 'plan.jpg').expect(400);
});

test("a team member cannot add a version to another's document", async () => {
  const { pro, team, uploadFile } = await setUpProject();
  await uploadVersion(team, await uploadFile(pro), SECOND_VERSION).expect(403);
});

test('a repeated Idempotency-Key adds no version', async () => {
  const { pro, uploadFile, listItems } = await setUpProject();
  const file = await uploadFile(pro);
  const send = () => uploadVersion(pro, file, SECOND_VERSION).set('Idempotency-Key', 'key-1');
  await send().expect(201);
  await send().expect(204);
  expect(await listItems(pro, 'media')).toMatchObject([{ versionNumber: 2 }]);
});
