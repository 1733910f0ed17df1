import { expect, test } from 'vitest';
import { downloadBytes, readPdfPages } from '../../../testing/documents.js';
import { PDF_BYTES, setUpProject } from '../../../testing/testProject.js';

/** A Pro approves a priced selection that references a shared and a team-only document. */
async function setUpDecision() {
  const fixture = await setUpProject();
  const { pro, projectPath, createTask, uploadFile } = fixture;
  const sharedFile = await uploadFile(pro, {}, PDF_BYTES, 'brochure.pdf');
  const teamFile = await uploadFile(pro, { visibility: 'team' }, PDF_BYTES, 'margin.pdf');
  const task = await createTask(pro, {
    options: [{ name: 'Quartz', priceCents: 40_000 }],
    mediaIds: [sharedFile.id, teamFile.id],
  });
  await pro.post(`/tasks/${task.id}/decisions`, { optionId: task.options[0].id }).expect(201);
  const readReport = async (user, name) =>
    (await readPdfPages(await downloadBytes(user.get(`${projectPath}/reports/${name}`)))).join(' ');
  return { ...fixture, task, readReport };
}

test.each(['selections', 'change-orders'])(
  "a client's %s report names no team-only document",
  async name => {
    const { client, readReport } = await setUpDecision();
    const text = await readReport(client, name);
    expect(text).toContain('brochure.pdf');
    expect(text).not.toContain('margin.pdf');
  },
);

test('a report with team-only items names the document', async () => {
  const { pro, readReport } = await setUpDecision();
  expect(await readReport(pro, 'selections?includeTeamOnly=true')).toContain('margin.pdf');
});

test('the document stays hidden from clients after its removal from the reopened task', async () => {
  const { pro, client, task, listItems } = await setUpDecision();
  await pro.patch(`/tasks/${task.id}`, { status: 'open', mediaIds: [] }).expect(200);
  const [{ decisions }] = await listItems(client, 'tasks');
  expect(decisions[0].documents).toMatchObject([{ fileName: 'brochure.pdf' }]);
});
