import { chooseFiles, findButton, findText, openProject, pressButton } from './support/actions';
import {
  chooseFileAction,
  expectPageCount,
  listFileNames,
  pickFiles,
  readContent,
  readDownload,
  test,
  uploadFiles,
} from './support/documents';
import { createPdf, createPhoto } from './support/files';
import { expect } from './support/fixtures';
import { goOffline, goOnline } from './support/network';
import { CAMERA_GRANTED } from './support/photos';

test('a batch takes the room, category and audience of the sheet', async ({ site }) => {
  const { pro, project } = site;
  const page = await site.openDocs();
  await pickFiles(page, [await createPdf('permit.pdf'), await createPdf('quote.pdf')]);
  await expect(findText(page, 'Including your client, Priya Shah')).toBeVisible();
  await page.getByRole('radio', { name: 'Bath' }).click();
  await page.getByRole('radio', { name: 'Plumbing' }).click();
  await pressButton(page, 'Change audience');
  await pressButton(page, /^Team only/);
  await expect(findButton(page, /^Team only/)).toHaveCount(0);

  await pressButton(page, 'Upload');

  await expect(findText(page, /^Bath · Plumbing · /)).toHaveCount(2);
  expect(await pro.listItems(project, 'media')).toMatchObject([
    { fileName: 'quote.pdf', visibility: 'team' },
    { fileName: 'permit.pdf', visibility: 'team' },
  ]);
});

for (const name of ['Baño – café.pdf', 'Unit #2 50% plan.pdf']) {
  test(`"${name}" keeps its name and bytes through upload, open, share and download`, async ({
    site,
  }) => {
    const file = await createPdf(name, { pageCount: 2 });
    const page = await site.openDocs();
    await uploadFiles(page, [file]);
    await expect.poll(() => listFileNames(site.pro, site.project)).toEqual([name]);

    const otherPhone = await site.openDocs(site.client);
    await findText(otherPhone, name).click();
    await expectPageCount(otherPhone, 2);
    const downloaded = await readDownload(otherPhone, () => pressButton(otherPhone, 'Download'));
    await pressButton(otherPhone, 'Share');
    const shared = await readDownload(otherPhone, () => pressButton(otherPhone, /Share the file/));

    expect(downloaded).toEqual({ name, buffer: file.buffer });
    expect(shared).toEqual({ name, buffer: file.buffer });
  });
}

test('after a broken connection the phone keeps its copy and the retry matches', async ({
  site,
}) => {
  const file = await createPdf('survey.pdf');
  const page = await site.openDocs();
  await page.route('**/media', route => route.abort('connectionreset'));
  await uploadFiles(page, [file]);
  await expect(findText(page, 'Upload failed – retry')).toBeVisible({ timeout: 30_000 });
  await page.unroute('**/media');

  await pressButton(page, 'Retry survey.pdf');

  await expect.poll(() => listFileNames(site.pro, site.project)).toEqual(['survey.pdf']);
  const [storedFile] = await site.pro.listItems(site.project, 'media');
  expect(await readContent(site.pro, storedFile)).toEqual(file.buffer);
});

test('a refused type says what Kingpost takes, and the rest of the batch arrives', async ({
  site,
}) => {
  const drawing = { name: 'site.dwg', mimeType: 'image/vnd.dwg', buffer: Buffer.from('AC1032\0') };
  const page = await site.openDocs();

  await pickFiles(page, [drawing, await createPdf('plan.pdf')]);

  await expect(page.getByRole('dialog').getByRole('alert')).toHaveText(
    /“site.dwg” wasn't added.*Kingpost takes PDFs/,
  );
  await pressButton(page, 'Upload');
  await expect.poll(() => listFileNames(site.pro, site.project)).toEqual(['plan.pdf']);
});

test('a queued batch continues after a restart, without its cancelled file', async ({ site }) => {
  const page = await site.openDocs();
  await expect(findText(page, 'No documents yet')).toBeVisible();
  await goOffline(page);
  await uploadFiles(
    page,
    await Promise.all(['a.pdf', 'b.pdf', 'c.pdf'].map(name => createPdf(name))),
  );
  await chooseFileAction(page, 'b.pdf', 'Cancel upload');
  await expect(findText(page, 'Waiting to send')).toHaveCount(2);

  await page.reload();
  await openProject(page, site.project.name, 'Docs');
  await goOnline(page);

  await expect.poll(() => listFileNames(site.pro, site.project)).toEqual(['c.pdf', 'a.pdf']);
});

test("an uploaded photo stays visible until the server's thumbnail has loaded", async ({
  site,
}) => {
  const page = await site.openDocs();
  await page.route('**/thumbnail*', () => undefined);
  await pressButton(page, 'Add files');
  await chooseFiles(page, () => pressButton(page, 'Photo library'), [createPhoto()]);
  await pressButton(page, 'Use photo');

  await Promise.all([page.waitForRequest('**/thumbnail*'), pressButton(page, 'Upload')]);

  await expect(findButton(page, 'kitchen-cabinets.jpg').locator('img')).toHaveCount(1);
});

test('a thumbnail appears after its first download fails', async ({ site }) => {
  await site.pro.uploadFile(site.project, createPhoto());
  const page = await site.openDocs();
  await page.route('**/thumbnail?size=grid', route => route.abort(), { times: 1 });

  await page.getByRole('radio', { name: 'Photos' }).click();

  await expect(findButton(page, 'kitchen-cabinets.jpg').locator('img')).toHaveCount(1);
});

test('a camera photo survives a dismissed sheet and a restart, and arrives in Photos', async ({
  site,
}) => {
  const page = await site.openDocs(site.crew, CAMERA_GRANTED);
  await pressButton(page, 'Add files');
  await pressButton(page, 'Take a photo');
  await pressButton(page, 'Take photo');
  await pressButton(page, 'Use photo');
  await pressButton(page.getByRole('dialog'), 'Cancel');
  await pressButton(page, 'Keep');
  await page.reload();
  await openProject(page, site.project.name, 'Docs');
  await pressButton(page, 'Review');

  await pressButton(page, 'Upload');

  await expect(page.getByRole('heading', { name: 'Today · 1' })).toBeVisible();
  await expect
    .poll(() => site.pro.listItems(site.project, 'media'))
    .toMatchObject([{ kind: 'photo' }]);
});
