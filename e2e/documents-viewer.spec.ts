import {
  chooseFiles,
  fillField,
  findButton,
  findText,
  openProject,
  openTab,
  pressButton,
} from './support/actions';
import {
  chooseFileAction,
  expectPageCount,
  failRequests,
  test,
  uploadVersion,
} from './support/documents';
import { createPdf, createPhoto } from './support/files';
import { expect } from './support/fixtures';
import { goOffline, goOnline } from './support/network';
import { waitForStoredVersion } from './support/storage';

const createPlan = pageCount => createPdf('plan.pdf', { pageCount });

async function restartOffline(page, project) {
  await goOffline(page);
  await page.reload();
  await openProject(page, project.name, 'Docs');
}

test('two files named plan.pdf each open their own bytes', async ({ site }) => {
  await site.pro.uploadFile(site.project, await createPlan(2));
  await site.pro.uploadFile(site.project, await createPlan(3));
  const page = await site.openDocs();

  await findText(page, 'plan.pdf').first().click();
  await expectPageCount(page, 3);
  await pressButton(page, 'Back');
  await findText(page, 'plan.pdf').last().click();
  await expectPageCount(page, 2);
});

test('a locked PDF opens with the right password only', async ({ site }) => {
  await site.pro.uploadFile(site.project, await createPdf('bid.pdf', { userPassword: 'joist' }));
  const page = await site.openDocs();
  await findText(page, 'bid.pdf').click();

  await fillField(page, 'PDF password', 'rafter');
  await pressButton(page, 'Unlock');
  await expect(findText(page, "That password doesn't open this file.")).toBeVisible();
  await fillField(page, 'PDF password', 'joist');
  await pressButton(page, 'Unlock');

  await expectPageCount(page, 1);
});

test('a text file opens in the system viewer', async ({ site }) => {
  await site.pro.uploadFile(site.project, { name: 'notes.txt', buffer: Buffer.from('Gate 4417') });
  const page = await site.openDocs();

  const [viewer] = await Promise.all([
    page.waitForEvent('popup'),
    findText(page, 'notes.txt').click(),
  ]);

  await expect(viewer.getByText('Gate 4417')).toBeVisible();
});

test('a photo opens at its position in the grid, and a swipe shows the next', async ({ site }) => {
  for (const name of ['bath-tile', 'oak-flooring', 'wall-framing']) {
    await site.pro.uploadFile(site.project, createPhoto(name));
  }
  const page = await site.openDocs();
  await page.getByRole('radio', { name: 'Photos' }).click();
  await pressButton(page, 'oak-flooring.jpg');
  await expect(findText(page, '2 of 3')).toBeVisible();
  await expect(page.getByRole('img', { name: 'Photo 2 of 3' })).toBeInViewport();

  await page.mouse.move(340, 420);
  await page.mouse.down();
  await page.mouse.move(60, 420, { steps: 10 });
  await page.mouse.up();

  await expect(page.getByRole('heading', { name: '3 of 3' })).toBeVisible();
});

test('the room filter keeps only its files', async ({ site: { pro, project, openDocs } }) => {
  const [kitchen, living] = project.rooms;
  await pro.uploadFile(project, await createPdf('cabinets.pdf'), { roomId: kitchen.id });
  await pro.uploadFile(project, await createPdf('mantel.pdf'), { roomId: living.id });
  const page = await openDocs();

  await pressButton(page, 'Filter');
  await page.getByRole('checkbox', { name: /^Kitchen/ }).click();
  await pressButton(page, 'Show 1 file');

  await expect(findText(page, /\.pdf$/)).toHaveText(['cabinets.pdf']);
});

test('a shared link downloads the file without a sign-in', async ({ site, stack }) => {
  const file = await createPlan(1);
  await site.pro.uploadFile(site.project, file);
  const page = await site.openDocs(site.client, {
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  await chooseFileAction(page, 'plan.pdf', 'Share');
  await pressButton(page, /Share a link/);
  await expect(findText(page, 'Link copied')).toBeVisible();

  const { pathname } = new URL(await page.evaluate(() => navigator.clipboard.readText()));
  const response = await fetch(stack.server.url + pathname);

  expect(Buffer.from(await response.arrayBuffer())).toEqual(file.buffer);
});

test('a new version becomes current, and the history opens the earlier one', async ({ site }) => {
  await site.pro.uploadFile(site.project, await createPlan(2));
  const page = await site.openDocs();
  const revision = await createPdf('scan 0142.pdf', { pageCount: 3 });

  await chooseFiles(page, () => chooseFileAction(page, 'plan.pdf', 'Upload new version'), [
    revision,
  ]);
  await fillField(page, 'What changed', 'Island moved');
  await pressButton(page, 'Upload');
  await expect(findText(page, 'scan 0142.pdf')).toBeVisible();
  await findText(page, 'v2').click();
  await expectPageCount(page, 3);
  await pressButton(page, 'File actions');
  await pressButton(page, 'Version history');
  await expect(findButton(page, /^Version 2.*Island moved/)).toBeVisible();
  await pressButton(page, /^Version 1/);

  await expectPageCount(page, 2);
  await expect(findText(page, 'Version 1 is out of date')).toBeVisible();
});

test('the history loads by itself when the connection returns', async ({ site }) => {
  const plan = await site.pro.uploadFile(site.project, await createPlan(1));
  await uploadVersion(site.pro, plan, await createPlan(2));
  const page = await site.openDocs();
  await expect(findText(page, 'v2')).toBeVisible();
  await goOffline(page);
  await chooseFileAction(page, 'plan.pdf', 'Version history');
  await expect(findText(page, 'This needs a connection')).toBeVisible();

  await goOnline(page);

  await expect(findButton(page, /^Version 1/)).toBeVisible();
});

test('a failed new version is retried from the history', async ({ site }) => {
  const plan = await site.pro.uploadFile(site.project, await createPlan(1));
  await uploadVersion(site.pro, plan, await createPlan(2));
  const page = await site.openDocs();
  await chooseFileAction(page, 'plan.pdf', 'Version history');
  await expect(findButton(page, /^Version 2/)).toBeVisible();
  await failRequests(page, '**/versions', 400);
  await chooseFiles(page, () => pressButton(page, 'Upload new version'), [await createPlan(3)]);
  await pressButton(page, 'Upload');
  await expect(findText(page, 'Upload failed – retry')).toBeVisible();
  await page.unrouteAll();

  await pressButton(page, 'Retry');

  await expect(findButton(page, /^Version 3/)).toBeVisible();
});

test("a client's menu for a Pro's document offers no change and no history", async ({ site }) => {
  const plan = await site.pro.uploadFile(site.project, await createPlan(1));
  await uploadVersion(site.pro, plan, await createPlan(2));
  const page = await site.openDocs(site.client);

  await pressButton(page, 'Actions for plan.pdf');

  await expect(page.getByRole('dialog').getByRole('button', { name: /^(?!Close)/ })).toHaveText([
    'Open',
    'Share',
    'Download',
    'Keep on this phone',
  ]);
});

test('an opened document opens offline after a restart', async ({ site }) => {
  await site.pro.uploadFile(site.project, await createPlan(2));
  const page = await site.openDocs(site.crew);
  await findText(page, 'plan.pdf').click();
  await expectPageCount(page, 2);

  await restartOffline(page, site.project);
  await findText(page, 'plan.pdf').click();

  await expectPageCount(page, 2);
});

test('a kept document follows its new version and opens offline', async ({ site }) => {
  const plan = await site.pro.uploadFile(site.project, await createPlan(2));
  const page = await site.openDocs(site.crew);
  await chooseFileAction(page, 'plan.pdf', 'Keep on this phone');
  await expect(findButton(page, /plan.pdf.*Kept on this phone/)).toBeVisible();

  await uploadVersion(site.pro, plan, await createPlan(3));
  await expect(findButton(page, /v2.*Kept on this phone/)).toBeVisible();
  await restartOffline(page, site.project);
  await findText(page, 'plan.pdf').click();

  await expectPageCount(page, 3);
});

test('a kept document follows its new version while another tab is open', async ({ site }) => {
  const plan = await site.pro.uploadFile(site.project, await createPlan(2));
  const page = await site.openDocs(site.crew);
  await chooseFileAction(page, 'plan.pdf', 'Keep on this phone');
  await expect(findButton(page, /plan.pdf.*Kept on this phone/)).toBeVisible();
  await pressButton(page, 'Back');
  await openTab(page, 'Account');

  await uploadVersion(site.pro, plan, await createPlan(3));
  await waitForStoredVersion(page, plan, 2);
  await goOffline(page);
  await openTab(page, 'Projects');
  await openProject(page, site.project.name, 'Docs');
  await findText(page, 'plan.pdf').click();

  await expectPageCount(page, 3);
});

test('offline, a document with an undownloaded version offers the earlier one', async ({
  site,
}) => {
  const plan = await site.pro.uploadFile(site.project, await createPlan(2));
  const page = await site.openDocs(site.crew);
  await findText(page, 'plan.pdf').click();
  await expectPageCount(page, 2);
  await pressButton(page, 'Back');
  await uploadVersion(site.pro, plan, await createPlan(3));
  await expect(findText(page, 'v2')).toBeVisible();

  await goOffline(page);
  await findText(page, 'plan.pdf').click();
  await pressButton(page, 'Open version 1');

  await expectPageCount(page, 2);
});

test('a document that is deleted while open says so', async ({ site }) => {
  const plan = await site.pro.uploadFile(site.project, await createPlan(1));
  const page = await site.openDocs(site.crew);
  await findText(page, 'plan.pdf').click();
  await expectPageCount(page, 1);

  await site.pro.request('DELETE', `/media/${plan.id}`);

  await expect(findText(page, 'This item was deleted')).toBeVisible();
});
