import { expect, test } from 'vitest';
import { downloadBytes, readZipEntries } from '../../../testing/documents.js';
import { setUpProject } from '../../../testing/testProject.js';
import { createPathAllocator } from '../export/archivePaths.js';

async function setUpExport() {
  const fixture = await setUpProject();
  const exportEntries = async () =>
    readZipEntries(await downloadBytes(fixture.pro.get(`${fixture.projectPath}/export`)));
  return { ...fixture, exportEntries };
}

test("files with equal names keep their own bytes in their room's directory", async () => {
  const { pro, labelIds, uploadFile, exportEntries } = await setUpExport();
  await uploadFile(pro, labelIds, Buffer.from('first'), 'notes.txt');
  await uploadFile(pro, labelIds, Buffer.from('second'), 'Notes.txt');
  expect(await exportEntries()).toMatchObject({
    'Files/Kitchen/notes.txt': Buffer.from('first'),
    'Files/Kitchen/Notes (2).txt': Buffer.from('second'),
  });
});

test('the reply states its length, for progress', async () => {
  const { pro, projectPath, uploadFile } = await setUpExport();
  await uploadFile(pro);
  const response = await pro.get(`${projectPath}/export`).responseType('blob');
  expect(Number(response.get('Content-Length'))).toBe(response.body.length);
});

test('the stated length holds for a central directory over 64 KB', async () => {
  const { pro, uploadFile, exportEntries } = await setUpExport();
  const fileCount = 230;
  for (let index = 0; index < fileCount; index++)
    await uploadFile(pro, { fileName: `${'図'.repeat(100)}.txt` }, Buffer.from('x'), 'notes.txt');
  expect(Object.keys(await exportEntries())).toHaveLength(fileCount + 2);
});

test('the record holds a post with its thread, as text', async () => {
  const { pro, client, createPost, createComment, exportEntries } = await setUpExport();
  const post = await createPost(pro, { text: '<script>alert(1)</script>' });
  await createComment(client, 'post', post.id, { text: 'Looks <b>good</b>' });
  const record = (await exportEntries())['Project record.html'].toString();
  expect(record).toMatch(
    /&lt;script&gt;alert\(1\)&lt;\/script&gt;.*Priya Shah.*Looks &lt;b&gt;good/s,
  );
});

test('a deleted post is not exported', async () => {
  const { pro, createPost, exportEntries } = await setUpExport();
  const post = await createPost(pro, { text: 'Posted by mistake' });
  await pro.delete(`/posts/${post.id}`).expect(204);
  expect((await exportEntries())['Project record.html'].toString()).not.toContain(
    'Posted by mistake',
  );
});

test.each(['=1+1', '+$600', '-2', '@SUM(A1)'])(
  'the CSV cell %s gets a leading apostrophe',
  async title => {
    const { pro, createTask, exportEntries } = await setUpExport();
    await createTask(pro, { title });
    expect((await exportEntries())['Tasks.csv'].toString()).toContain(`1,"'${title}",`);
  },
);

test.each([
  [['..'], 'plan.pdf', '._/plan.pdf'],
  [['Bath/Laundry'], 'a:b?.pdf', 'Bath_Laundry/a_b_.pdf'],
  [['Bath'], 'CON.txt', 'Bath/_CON.txt'],
  [['Baño'], 'Unit #2 50%.pdf', 'Baño/Unit #2 50%.pdf'],
])('directories %j and name %s give the path %s', (directories, fileName, expectedPath) => {
  expect(createPathAllocator()(directories, fileName)).toBe(expectedPath);
});

test('a generated path does not collide with an existing name', () => {
  const allocatePath = createPathAllocator();
  const paths = ['a (2).pdf', 'a.pdf', 'a.pdf', 'a (3).pdf'].map(name => allocatePath([], name));
  expect(paths).toEqual(['a (2).pdf', 'a.pdf', 'a (3).pdf', 'a (3) (2).pdf']);
});

test('a reopened decision stays marked after its task is completed without options', async () => {
  const { pro, createTask, exportEntries } = await setUpExport();
  const task = await createTask(pro, { options: [{ name: 'Quartz' }] });
  await pro.post(`/tasks/${task.id}/decisions`, { optionId: task.options[0].id }).expect(201);
  await pro.patch(`/tasks/${task.id}`, { status: 'open', options: [] }).expect(200);
  await pro.patch(`/tasks/${task.id}`, { status: 'done' }).expect(200);
  expect(String((await exportEntries())['Project record.html'])).toContain('later reopened');
});
