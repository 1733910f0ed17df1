import { readFileSync } from 'node:fs';
import { readPdfPages, readZipEntries } from '../server/src/testing/documents';
import { findButton, findText, openProject, openTab, pressButton } from './support/actions';
import { createPdf } from './support/files';
import { expect, test } from './support/fixtures';
import { goOffline, stallRequests } from './support/network';

async function openTasks({ createUser, openPhone }) {
  const pro = await createUser('Dana Reyes');
  const project = await pro.createProject();
  await pro.createTask(project, { title: 'Caulk the niche', type: 'punch', assigneeId: pro.id });
  await pro.createTask(project, { title: 'Touch up paint', type: 'punch' });
  await pro.createTask(project, {
    title: 'Back-charge the tiler',
    type: 'punch',
    assigneeId: pro.id,
    visibility: 'team',
  });
  const selection = await pro.createTask(project, {
    title: 'Countertop',
    options: [{ name: 'Soapstone' }],
  });
  await pro.request('POST', `/tasks/${selection.id}/decisions`, {
    optionId: selection.options[0].id,
  });
  const page = await openPhone(pro);
  await openProject(page, project.name, 'Tasks');
  return { page, pro, project };
}

/** The preview's share sheet downloads the file. */
async function shareFile(page, buttonName) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pressButton(page, buttonName),
  ]);
  return { name: download.suggestedFilename(), bytes: readFileSync(await download.path()) };
}

async function shareReportText(page) {
  return (await readPdfPages((await shareFile(page, 'Share PDF')).bytes)).join(' ');
}

test('the punch list PDF follows the filter and omits team-only items', async ({
  createUser,
  openPhone,
}) => {
  const { page } = await openTasks({ createUser, openPhone });
  await page.getByRole('checkbox', { name: 'Mine' }).click();
  await pressButton(page, /report/i);
  await openTab(page, 'Punch list');

  const text = await shareReportText(page);

  expect(text).toContain('#1 Caulk the niche');
  expect(text).not.toMatch(/Touch up paint|Back-charge/);
});

test('Report on the unfiltered list gives a task list', async ({ createUser, openPhone }) => {
  const { page, pro, project } = await openTasks({ createUser, openPhone });
  await pro.createTask(project, { title: 'Order the valve' });
  await pressButton(page, /report/i);

  expect(await shareReportText(page)).toMatch(/Task list.*Order the valve/);
});

test('a Pro can include team-only items', async ({ createUser, openPhone }) => {
  const { page } = await openTasks({ createUser, openPhone });
  await pressButton(page, /report/i);
  await openTab(page, 'Punch list');
  await page.getByRole('radio', { name: 'Include' }).click();

  expect(await shareReportText(page)).toMatch(/Includes team-only items.*Back-charge the tiler/);
});

test('the selections PDF names the option and who approved it', async ({
  createUser,
  openPhone,
}) => {
  const { page } = await openTasks({ createUser, openPhone });
  await pressButton(page, /report/i);
  await openTab(page, 'Selections');

  expect(await shareReportText(page)).toContain('Soapstone Approved by Dana Reyes');
});

test('without signal a report says that it needs a connection', async ({
  createUser,
  openPhone,
}) => {
  const { page } = await openTasks({ createUser, openPhone });
  await pressButton(page, /report/i);
  await goOffline(page);

  await pressButton(page, 'Share PDF');

  await expect(findText(page, /needs a connection/)).toBeVisible();
});

test('a Pro exports the project as a ZIP', async ({ createUser, openPhone }) => {
  const { page, pro, project } = await openTasks({ createUser, openPhone });
  const plan = await createPdf('plan.pdf');
  await pro.uploadFile(project, plan, { roomId: project.rooms[0].id });
  await pressButton(page, 'Settings');
  await pressButton(page, /Export project/);

  const { name, bytes } = await shareFile(page, 'Export as ZIP');

  expect(name).toBe('Oak St Remodel - Export.zip');
  expect(await readZipEntries(bytes)).toEqual({
    'Files/Kitchen/plan.pdf': plan.buffer,
    'Project record.html': expect.any(Buffer),
    'Tasks.csv': expect.any(Buffer),
  });
});

test('a cancelled export can be started again', async ({ createUser, openPhone }) => {
  const { page } = await openTasks({ createUser, openPhone });
  await pressButton(page, 'Settings');
  await pressButton(page, /Export project/);
  const endStall = await stallRequests(page);
  await pressButton(page, 'Export as ZIP');

  await pressButton(page, 'Cancel');
  await expect(findButton(page, 'Export as ZIP')).toBeVisible();
  await endStall();

  expect((await shareFile(page, 'Export as ZIP')).name).toBe('Oak St Remodel - Export.zip');
});
