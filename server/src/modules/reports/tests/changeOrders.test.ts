import { describe, expect, test } from 'vitest';
import { downloadBytes, readPdfPages, readZipEntries } from '../../../testing/documents.js';
import { setUpProject } from '../../../testing/testProject.js';

async function setUpExtras() {
  const fixture = await setUpProject();
  const { pro, client, projectPath, createTask } = fixture;
  async function addChangeOrder(fields, answer = undefined) {
    const task = await createTask(pro, { type: 'change_order', title: 'Pot filler', ...fields });
    if (answer)
      await client
        .post(`/tasks/${task.id}/decisions`, { answer, signedName: 'P. Shah' })
        .expect(201);
  }
  const readReport = async () =>
    (
      await readPdfPages(await downloadBytes(client.get(`${projectPath}/reports/change-orders`)))
    ).join(' ');
  const exportEntries = async (query = '') =>
    readZipEntries(await downloadBytes(pro.get(`${projectPath}/export${query}`)));
  return { ...fixture, addChangeOrder, readReport, exportEntries };
}

describe('the change order report', () => {
  test('totals the approved extras and credits only', async () => {
    const { addChangeOrder, readReport } = await setUpExtras();
    await addChangeOrder({ priceCents: 145_000, addedDayCount: 2 }, 'approved');
    await addChangeOrder({ priceCents: -60_000 }, 'approved');
    await addChangeOrder({ priceCents: 700, addedDayCount: 5 }, 'declined');
    await addChangeOrder({ priceCents: 900 });
    expect(await readReport()).toContain(
      '+$850.00 Approved so far 2 Working days added 1 Waiting for an answer',
    );
  });

  test('counts the current approval of a selection once', async () => {
    const { pro, createTask, readReport } = await setUpExtras();
    const options = [
      { name: 'Quartz', priceCents: 40_000 },
      { name: 'Soapstone', priceCents: 90_000 },
    ];
    const task = await createTask(pro, { options });
    await pro.post(`/tasks/${task.id}/decisions`, { optionId: task.options[0].id }).expect(201);
    await pro.patch(`/tasks/${task.id}`, { status: 'open' }).expect(200);
    await pro.post(`/tasks/${task.id}/decisions`, { optionId: task.options[1].id }).expect(201);
    expect(await readReport()).toContain('+$900.00 Approved so far');
  });

  test("prints minor units in the project's currency", async () => {
    const { pro, projectPath, addChangeOrder, readReport } = await setUpExtras();
    await pro.patch(projectPath, { currency: 'JPY' }).expect(200);
    await addChangeOrder({ priceCents: -1450 }, 'approved');
    expect(await readReport()).toContain('−¥1,450 Approved so far');
  });

  test('names the signature', async () => {
    const { addChangeOrder, readReport } = await setUpExtras();
    await addChangeOrder({ priceCents: 100 }, 'approved');
    expect(await readReport()).toMatch(/Approved by Priya Shah on .*, signed “P. Shah”/);
  });

  test('prints a scope of several pages whole', async () => {
    const { addChangeOrder, readReport } = await setUpExtras();
    const lines = Array.from({ length: 150 }, (_, index) => `Step ${index}`);
    await addChangeOrder({ notes: `${lines.join('\n')} ${'word '.repeat(1500)}end` }, 'approved');
    const text = await readReport();
    expect(text.match(/Step \d+/g)).toEqual(lines);
    expect(text.match(/word/g)).toHaveLength(1500);
  });
});

describe('the full export', () => {
  test('keeps a credit a number in the task table', async () => {
    const { addChangeOrder, exportEntries } = await setUpExtras();
    await addChangeOrder({ priceCents: -60_050, addedDayCount: 1 }, 'approved');
    expect((await exportEntries())['Tasks.csv'].toString()).toMatch(/,-600\.5,1\r\n$/);
  });

  test('marks a team-only file and its earlier version', async () => {
    const { pro, uploadFile, exportEntries } = await setUpExtras();
    const file = await uploadFile(pro, { visibility: 'team' }, Buffer.from('1'), 'quote.txt');
    await pro
      .post(`/media/${file.id}/versions`)
      .attach('file', Buffer.from('2'), 'quote.txt')
      .expect(201);
    expect(await exportEntries()).toMatchObject({
      'Files/No room/Team only - quote.txt': Buffer.from('2'),
      'Earlier versions/Version 1/Team only - quote.txt': Buffer.from('1'),
    });
  });
});

describe('the client packet', () => {
  test('has the decisions, change orders and punch list in one PDF', async () => {
    const { pro, createTask, addChangeOrder, exportEntries } = await setUpExtras();
    const selection = await createTask(pro, { options: [{ name: 'Quartz' }] });
    await pro.post(`/tasks/${selection.id}/decisions`, { optionId: selection.options[0].id });
    await addChangeOrder({ priceCents: 145_000 }, 'approved');
    await createTask(pro, { type: 'punch', title: 'Caulk the niche', status: 'done' });
    const entries = await exportEntries('?audience=client');
    expect(await readPdfPages(entries['Close-out record.pdf'])).toEqual([
      expect.stringMatching(/^Selections.*Quartz/),
      expect.stringMatching(/^Change orders.*Pot filler/),
      expect.stringMatching(/^Punch list.*Caulk the niche/),
    ]);
  });

  test('has only the earlier versions that a decision keeps', async () => {
    const { pro, uploadFile, addChangeOrder, exportEntries } = await setUpExtras();
    const file = await uploadFile(pro, {}, Buffer.from('draft'), 'quote.txt');
    const addVersion = text =>
      pro
        .post(`/media/${file.id}/versions`)
        .attach('file', Buffer.from(text), 'quote.txt')
        .expect(201);
    await addVersion('signed');
    await addChangeOrder({ mediaIds: [file.id] }, 'approved');
    await addVersion('latest');
    expect(await exportEntries('?audience=client')).toEqual({
      'Close-out record.pdf': expect.any(Buffer),
      'Files/No room/quote.txt': Buffer.from('latest'),
      'Earlier versions/Version 2/quote.txt': Buffer.from('signed'),
    });
  });

  test('is not confused with the full export by a misspelled audience', async () => {
    const { pro, projectPath } = await setUpExtras();
    await pro.get(`${projectPath}/export?audience=clients`).expect(400);
  });
});
