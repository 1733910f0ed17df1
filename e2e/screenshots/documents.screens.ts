import {
  chooseFiles,
  chooseOption,
  fillField,
  findButton,
  findCheckbox,
  findText,
  openProject,
  pressButton,
} from '../support/actions';
import {
  chooseFileAction,
  expectPageCount,
  failRequests,
  pickFiles,
  uploadFiles,
  uploadVersion,
} from '../support/documents';
import { createPdf, createPhoto, requireServerPackage } from '../support/files';
import { goOffline, stallRequests } from '../support/network';
import { captureScreen, demoUsers, expect, test } from './capture';

const LONG_NAME = `${'Structural engineer’s letter on the kitchen beam, '.repeat(2)}signed.pdf`;

test('documents of the demo project', async ({ openPhone }) => {
  const page = await openPhone(demoUsers.dana);
  await openProject(page, 'Oak St Remodel', 'Docs');
  await chooseFileAction(page, 'Kitchen layout.pdf', 'Keep on this phone');
  await expect(findButton(page, /Kept on this phone/)).toBeVisible();
  await captureScreen(page, 'docs-files');
  await pressButton(page, 'Actions for Kitchen layout.pdf');
  await captureScreen(page, 'docs-menu');
  await pressButton(page, 'Rename');
  await captureScreen(page, 'docs-rename');
  await fillField(page, 'File name', LONG_NAME.repeat(2));
  await pressButton(page, 'Save');
  await captureScreen(page, 'docs-rename-invalid');
  await pressButton(page, 'Cancel');
  await chooseFileAction(page, 'Kitchen layout.pdf', 'Move to project');
  await page.getByRole('radio', { name: /Harbor Lane/ }).click();
  await captureScreen(page, 'docs-move');
  await pressButton(page, 'Cancel');
  await chooseFileAction(page, 'Kitchen layout.pdf', 'Edit details');
  await captureScreen(page, 'docs-details');
  await pressButton(page, 'Cancel');
  await chooseFileAction(page, 'Kitchen layout.pdf', 'Open');
  await expectPageCount(page, 1);
  await captureScreen(page, 'docs-pdf-landscape', { isLandscape: true });
  await captureScreen(page, 'docs-pdf');
  await pressButton(page, 'Share');
  await captureScreen(page, 'docs-share');
});

test('photos of the demo project', async ({ openPhone }) => {
  const page = await openPhone(demoUsers.dana);
  await openProject(page, 'Oak St Remodel', 'Docs');
  await page.getByRole('radio', { name: 'Photos' }).click();
  await captureScreen(page, 'docs-photos');
  await findButton(page, /\.jpg/).nth(1).click();
  await captureScreen(page, 'docs-photo');
  await captureScreen(page, 'docs-photo-landscape', { isLandscape: true });
});

test("a client's documents", async ({ openPhone }) => {
  const page = await openPhone(demoUsers.priya);
  await openProject(page, 'Oak St Remodel', 'Docs');
  await pressButton(page, 'Actions for Floor plan.pdf');
  await captureScreen(page, 'docs-menu-client');
  await page.keyboard.press('Escape');
  await pressButton(page, 'Filter');
  await findCheckbox(page, /^Exterior/).click();
  await captureScreen(page, 'docs-filter');
  await pressButton(page, 'Show 0 files');
  await captureScreen(page, 'docs-no-matches');
});

test('adding photos', async ({ createUser, openPhone }) => {
  const pro = await createUser('Dana Reyes');
  const project = await pro.createProject();
  const page = await openPhone(pro);
  await openProject(page, project.name, 'Docs');
  await chooseOption(page, 'Photos');
  await captureScreen(page, 'docs-photos-empty');
  await failRequests(page, '**/media', 400);
  await uploadFiles(page, [createPhoto('wall-framing')]);
  await expect(findButton(page, /Upload failed/)).toBeVisible();
  await page.unrouteAll();
  await stallRequests(page);
  await pickFiles(page, [createPhoto('bath-tile'), createPhoto('oak-flooring')]);
  await captureScreen(page, 'docs-upload-photos');
  await pressButton(page, 'Upload');
  await captureScreen(page, 'docs-photos-pending');
});

test('refused and waiting files', async ({ openPhone }) => {
  const drawing = {
    name: 'Site plan.dwg',
    mimeType: 'image/vnd.dwg',
    buffer: Buffer.from('AC1032'),
  };
  const page = await openPhone(demoUsers.dana);
  await openProject(page, 'Oak St Remodel', 'Docs');
  await pickFiles(page, [drawing, await createPdf('Tile quote.pdf')]);
  await findButton(page, 'Upload').waitFor();
  await captureScreen(page, 'docs-upload-refused');
  await page.reload();
  await openProject(page, 'Oak St Remodel', 'Docs');
  await pickFiles(page, [drawing]);
  await expect(findText(page, '1 file not added yet')).toBeVisible();
  await captureScreen(page, 'docs-upload-notices');
});

test('documents that do not open', async ({ createUser, openPhone }) => {
  const pro = await createUser('Dana Reyes');
  const project = await pro.createProject();
  await pro.uploadFile(project, { name: 'Survey.pdf', buffer: Buffer.from('%PDF-1.7 truncated') });
  const permit = await pro.uploadFile(project, await createPdf('Permit.pdf'));
  const page = await openPhone(pro);
  await openProject(page, project.name, 'Docs');
  await findText(page, 'Survey.pdf').click();
  await expect(findText(page, "Couldn't show this PDF")).toBeVisible();
  await captureScreen(page, 'docs-damaged');
  await pressButton(page, 'Back');
  await page.route('**/content?*', () => undefined);
  await findText(page, 'Permit.pdf').click();
  await captureScreen(page, 'docs-downloading');
  await pro.request('DELETE', `/media/${permit.id}`);
  await expect(findText(page, 'This item was deleted')).toBeVisible();
  await captureScreen(page, 'docs-deleted');
});

test('documents without a connection', async ({ createUser, openPhone }) => {
  const pro = await createUser('Dana Reyes');
  const project = await pro.createProject();
  const plan = await pro.uploadFile(project, await createPdf('Floor plan.pdf'));
  const page = await openPhone(pro);
  await openProject(page, project.name, 'Docs');
  await findText(page, 'Floor plan.pdf').click();
  await expectPageCount(page, 1);
  await pressButton(page, 'Back');
  await uploadVersion(pro, plan, await createPdf());
  await expect(findText(page, 'v2')).toBeVisible();
  await goOffline(page);
  await findText(page, 'Floor plan.pdf').click();
  await expect(findButton(page, 'Open version 1')).toBeVisible();
  await captureScreen(page, 'docs-version-offline');
  await pressButton(page, 'File actions');
  await pressButton(page, 'Version history');
  await expect(findText(page, 'This needs a connection')).toBeVisible();
  await captureScreen(page, 'docs-history-offline');
});

test('adding documents', async ({ createUser, openPhone }) => {
  const pro = await createUser('Dana Reyes');
  const project = await pro.createProject();
  await pro.addMember(project, await createUser('Priya Shah'), 'client');
  const page = await openPhone(pro);
  await openProject(page, project.name, 'Docs');
  await captureScreen(page, 'docs-empty');
  await pressButton(page, 'Add files');
  await captureScreen(page, 'docs-sources');
  await page.keyboard.press('Escape');
  const archive = { name: 'Site survey.zip', mimeType: 'application/zip', buffer: Buffer.alloc(9) };
  await pickFiles(page, [await createPdf(LONG_NAME), archive]);
  await captureScreen(page, 'docs-upload');
  await pressButton(page, 'Upload');
  await expect(findText(page, 'Upload failed – retry')).toBeVisible();
  await goOffline(page);
  await uploadFiles(page, [await createPdf('Building permit.pdf')]);
  await captureScreen(page, 'docs-pending');
  await findText(page, LONG_NAME).click();
  await expect(findText(page, 'Not on this phone yet')).toBeVisible();
  await captureScreen(page, 'docs-offline');
});

test('versions, locked files and deleted items', async ({ createUser, openPhone }) => {
  const pro = await createUser('Dana Reyes');
  const project = await pro.createProject();
  const plan = await pro.uploadFile(project, await createPdf('Floor plan.pdf'));
  for (const pageCount of [2, 3])
    await uploadVersion(pro, plan, await createPdf('a.pdf', { pageCount }));
  await pro.uploadFile(project, await createPdf('Bid.pdf', { userPassword: 'joist' }));
  await pro.uploadFile(project, { name: 'Takeoff.csv', buffer: Buffer.from('Studs,120') });
  const page = await openPhone(pro);
  await openProject(page, project.name, 'Docs');
  await chooseFileAction(page, 'Floor plan.pdf', 'Version history');
  await captureScreen(page, 'docs-history');
  await failRequests(page, '**/versions', 400);
  await chooseFiles(page, () => pressButton(page, 'Upload new version'), [
    await createPdf('Floor plan rev D.pdf'),
  ]);
  await fillField(page, 'What changed', 'Pantry door swings out');
  await captureScreen(page, 'docs-new-version');
  await pressButton(page, 'Upload');
  await expect(findButton(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'docs-history-failed');
  await pressButton(page, /^Version 2/);
  await expectPageCount(page, 2);
  await captureScreen(page, 'docs-earlier-version');
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');
  await findText(page, 'Bid.pdf').click();
  await expect(findButton(page, 'Unlock')).toBeVisible();
  await captureScreen(page, 'docs-password');
  await pressButton(page, 'Back');
  const [viewer] = await Promise.all([
    page.waitForEvent('popup'),
    findText(page, 'Takeoff.csv').click(),
  ]);
  await viewer.close();
  await captureScreen(page, 'docs-system-viewer');
  await pressButton(page, 'Back');

  await chooseFileAction(page, 'Bid.pdf', 'Copy to project');
  await captureScreen(page, 'docs-copy-no-target');
  await pressButton(page, 'Cancel');
  await chooseFileAction(page, 'Bid.pdf', 'Delete');
  await captureScreen(page, 'docs-delete');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Recently deleted');
  await captureScreen(page, 'docs-recently-deleted-empty');
  await pressButton(page, 'Back');

  const photo = await pro.uploadFile(project, createPhoto('wall-framing'), {
    isAttachment: 'true',
  });
  const post = await pro.createPost(project, {
    text: 'Drywall arrives Thursday at 8.',
    mediaIds: [photo.id],
  });
  const task = await pro.createTask(project, { title: 'Order the valve', visibility: 'team' });
  for (const path of [`/posts/${post.id}`, `/tasks/${task.id}`, `/media/${plan.id}`]) {
    await pro.request('DELETE', path);
  }
  await pressButton(page, 'Recently deleted');
  await captureScreen(page, 'docs-recently-deleted');
});

test('transparent drawing', async ({ createUser, openPhone }) => {
  const pro = await createUser('Dana Builder');
  const project = await pro.createProject();
  const drawing = `<svg width="800" height="600"><path d="M60 60H740V540H60ZM400 60V380H60"
    fill="none" stroke="black" stroke-width="8"/></svg>`;
  const buffer = await requireServerPackage('sharp')(Buffer.from(drawing)).png().toBuffer();
  const page = await openPhone(pro);
  await openProject(page, project.name, 'Docs');
  await uploadFiles(page, [{ name: 'Layout.png', mimeType: 'image/png', buffer }]);
  await page.getByRole('radio', { name: 'Photos' }).click();
  await findButton(page, /^Layout\.png/).click();
  await captureScreen(page, 'docs-transparent-photo');
});
