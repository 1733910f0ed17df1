import { expect, test, vi } from 'vitest';
import { pdfPages } from '../../../database/tables/sheets.js';
import { createPdf, LETTER_SIZE } from '../../../testing/plans.js';
import { setUpProject } from '../../../testing/testProject.js';
import { uploadVersion } from '../../media/tests/support.js';

vi.setConfig({ testTimeout: 60_000 });

async function search(user, query, filters = {}) {
  return (
    await user
      .get('/search/documents')
      .query({ query, ...filters })
      .expect(200)
  ).body.items;
}

async function setUpWords(text, fields = {}) {
  const fixture = await setUpProject();
  const file = await fixture.uploadFile(fixture.pro, fields, Buffer.from('Notes'), 'notes.txt');
  fixture.server.context.database
    .insert(pdfPages)
    .values({ mediaId: file.id, versionNumber: 1, pageNumber: 1, text })
    .run();
  return { ...fixture, file };
}

test("finds a word on its page of a PDF's current version", async () => {
  const { server, pro, project, uploadFile } = await setUpProject();
  const createContract = (...texts) =>
    createPdf(
      texts.map(text => page => page.text(text, 72, 72)),
      { size: LETTER_SIZE },
    );
  const file = await uploadFile(pro, {}, await createContract('Warranty is void'));
  await uploadVersion(pro, file, await createContract('Scope', 'The warranty lasts two years'));
  await server.context.backgroundTasks.waitUntilIdle();
  expect(await search(pro, 'warranty')).toEqual([
    {
      mediaId: file.id,
      projectId: project.id,
      pageNumber: 2,
      excerpt: 'The warranty lasts two years',
    },
  ]);
});

test.each(['FACADE', 'faç', 'see façade', 'A-201', '"façade', 'façade* (', 'see NOT'])(
  'the query %s matches',
  async query => {
    const { pro } = await setUpWords('Façade: see A-201, not A-202');
    expect(await search(pro, query)).toHaveLength(1);
  },
);

test.each(['', ' - ', 'façade roof', 'A-20 1'])('the query "%s" matches nothing', async query => {
  const { pro } = await setUpWords('Façade: see A-201');
  expect(await search(pro, query)).toEqual([]);
});

test('a team-only file is found by the team alone', async () => {
  const { team, client, nonMember } = await setUpWords('Margin', { visibility: 'team' });
  expect(await search(team, 'margin')).toHaveLength(1);
  expect(await search(client, 'margin')).toEqual([]);
  expect(await search(nonMember, 'margin')).toEqual([]);
});

test('a deleted file is not found', async () => {
  const { pro, file } = await setUpWords('Margin');
  await pro.delete(`/media/${file.id}`).expect(204);
  expect(await search(pro, 'margin')).toEqual([]);
});

test.each(['projectId', 'mediaId'])('%s limits the search', async filter => {
  const { pro, file } = await setUpWords('Margin');
  const id = filter === 'mediaId' ? file.id : file.projectId;
  expect(await search(pro, 'margin', { [filter]: id })).toHaveLength(1);
  expect(await search(pro, 'margin', { [filter]: 'other' })).toEqual([]);
});

test('a file of a deleted project is not found', async () => {
  const { pro, client, project, projectPath } = await setUpWords('Margin');
  await pro.patch(projectPath, { archived: true }).expect(200);
  await pro.delete(projectPath, { name: project.name }).expect(204);
  expect(await search(client, 'margin')).toEqual([]);
});
