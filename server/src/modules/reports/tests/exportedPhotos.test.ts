import { expect, test } from 'vitest';
import { fromBufferPromise as openZip } from 'yauzl';
import { downloadBytes, readZipEntries } from '../../../testing/documents.js';
import { setUpProject } from '../../../testing/testProject.js';
import { createPhotoBytes } from '../../media/tests/support.js';

const TAKEN_AT = '2025-09-14T18:00:00.000Z';

async function exportPhoto() {
  const { pro, projectPath, uploadFile } = await setUpProject();
  const fields = { takenAt: TAKEN_AT, caption: 'Vent <stack>' };
  await uploadFile(pro, fields, await createPhotoBytes(), 'wall.jpg');
  return downloadBytes(pro.get(`${projectPath}/export`));
}

test("an exported photo's modification time is its capture time", async () => {
  const times = [];
  for await (const entry of (await openZip(await exportPhoto())).eachEntry())
    if (entry.fileName.endsWith('wall.jpg')) times.push(entry.getLastModDate().toISOString());
  expect(times).toEqual([TAKEN_AT]);
});

test('the record shows a photo of Docs with its caption and its capture time', async () => {
  const record = (await readZipEntries(await exportPhoto()))['Project record.html'].toString();
  expect(record).toContain('Vent &lt;stack&gt; · Taken Sep 14, 2025');
});
