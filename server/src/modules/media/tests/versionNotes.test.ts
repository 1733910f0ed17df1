import { expect, test } from 'vitest';
import { setUpProject } from '../../../testing/testProject.js';
import { uploadVersion } from './support.js';

const NOTES_BYTES = Buffer.from('Notes');

async function setUpRevision() {
  const fixture = await setUpProject();
  const file = await fixture.uploadFile(fixture.pro, {}, NOTES_BYTES, 'Scope rev B.txt');
  const addVersion = fields =>
    uploadVersion(fixture.pro, file, NOTES_BYTES, 'export.txt').field(fields).expect(201);
  const { body } = await addVersion({ newName: 'Scope rev C', versionNote: 'Island moved 6 in.' });
  return { ...fixture, file: body, addVersion };
}

test('a version renames its document, and the history keeps each name and note', async () => {
  const { pro, file, addVersion } = await setUpRevision();
  await addVersion({});
  expect((await pro.get(`/media/${file.id}/versions`)).body.items).toMatchObject([
    { fileName: 'Scope rev C.txt', versionNote: null },
    { fileName: 'Scope rev C.txt', versionNote: 'Island moved 6 in.' },
    { fileName: 'Scope rev B.txt', versionNote: null },
  ]);
});

test("a notification carries its own version's note", async () => {
  const { client, addVersion } = await setUpRevision();
  await addVersion({ versionNote: 'Window added' });
  const { items } = (await client.get('/notifications')).body;
  expect(items.map(({ segments }) => segments.map(segment => segment.text).join(''))).toEqual([
    'Dana Reyes added a new version of Scope rev C.txt: “Window added”',
    'Dana Reyes added a new version of Scope rev C.txt: “Island moved 6 in.”',
  ]);
});
