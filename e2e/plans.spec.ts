import {
  chooseOption,
  fillField,
  findButton,
  findHeading,
  findText,
  openTab,
  pressButton,
  pressRow,
} from './support/actions';
import { chooseFileAction, test, uploadVersion } from './support/documents';
import { createPdf } from './support/files';
import { expect } from './support/fixtures';
import { goOffline, goOnline } from './support/network';
import { CAMERA_GRANTED, takePhoto } from './support/photos';
import { createPlanSet, findSheetImage, tapSheet, waitForSheets } from './support/plans';
import { loadTask, openTaskEditor } from './support/tasks';

const FLOOR_PLAN = ['A-101', 'Floor plan'];
const ELEVATIONS = ['A-201', 'Elevations'];

async function addPlan({ pro, project }, sheets) {
  const plan = await pro.uploadFile(project, await createPlanSet('Plan set.pdf', sheets));
  return { plan, sheets: await waitForSheets(pro, plan) };
}

test('a punch item that is pinned offline stays on its sheet in a reordered version', async ({
  site,
}) => {
  const { pro, project } = site;
  const { plan, sheets } = await addPlan(site, [FLOOR_PLAN, ELEVATIONS]);
  const page = await site.openDocs(site.crew, CAMERA_GRANTED);
  await chooseFileAction(page, 'Plan set.pdf', 'Keep on this phone');
  await expect(findButton(page, /Kept on this phone/)).toBeVisible();

  await goOffline(page);
  await findText(page, 'Plan set.pdf').click();
  await pressButton(page, 'A-201 · Elevations');
  await pressButton(page, 'Add a pin');
  await tapSheet(page, [0.25, 0.75]);
  await pressButton(page, 'Punch item');
  await takePhoto(page);
  await fillField(page, 'Title', 'Caulk the sill');
  await pressButton(page, 'Save and pin next');
  await expect(findText(page, 'Tap the next spot.')).toBeVisible();
  await expect(findText(page, /This is a preview/)).toHaveCount(0);
  await pressButton(page, 'Done pinning');
  await pressButton(page, 'All sheets');
  await uploadVersion(
    pro,
    plan,
    await createPlanSet('Revision.pdf', [ELEVATIONS, ['G-001', 'Cover'], FLOOR_PLAN]),
  );
  await waitForSheets(pro, plan);
  await goOnline(page);

  await expect(findButton(page, 'G-001 · Cover, New')).toBeVisible();
  await pressButton(page, 'A-201 · Elevations, 1 open pin');
  await expect(findText(page, '1 of 3')).toBeVisible();
  await expect(findButton(page, 'Pin: #1 Caulk the sill, Open')).toBeVisible();
  expect((await loadTask(pro, project, 'Caulk the sill')).pin).toEqual({
    mediaId: plan.id,
    sheetId: sheets[1].id,
    x: expect.closeTo(0.25, 1),
    y: expect.closeTo(0.75, 1),
  });
});

test('a task is pinned from its editor, and its card opens the sheet', async ({ site }) => {
  await addPlan(site, [FLOOR_PLAN]);
  await site.pro.createTask(site.project, { title: 'Move the outlet' });
  const page = await site.openDocs();
  await openTab(page, 'Tasks');
  await openTaskEditor(page, 'Move the outlet');

  await pressButton(page, 'Pin, Place on a plan');
  await pressButton(page, 'Pin here');
  await pressButton(page, 'Save');
  await pressRow(page, 'A-101 · Floor plan');

  await expect(findButton(page, 'Pin: #1 Move the outlet, Open')).toBeVisible();
});

test('the visible part of a sheet is marked up and posted', async ({ site }) => {
  await addPlan(site, [FLOOR_PLAN]);
  const page = await site.openDocs();
  await findText(page, 'Plan set.pdf').click();
  await pressButton(page, 'A-101 · Floor plan');
  await findSheetImage(page).dblclick();

  await pressButton(page, 'Mark up');
  await pressRow(page, 'For a new post');
  await pressButton(page, 'Use photo');
  await chooseOption(page, 'Kitchen');
  await chooseOption(page, 'Plans');
  await pressButton(page, 'Post');

  await expect(findHeading(page, 'A-101 · Floor plan')).toBeVisible();
  await expect
    .poll(() => site.pro.listItems(site.project, 'media'))
    .toContainEqual(
      expect.objectContaining({ fileName: 'A-101 markup.jpg', width: expect.any(Number) }),
    );
  const [markup] = await site.pro.listItems(site.project, 'media');
  expect(markup.width).toBeLessThan(markup.height);
});

test('a PDF that is not a plan jumps to a page', async ({ site }) => {
  await site.pro.uploadFile(site.project, await createPdf('Contract.pdf', { pageCount: 6 }));
  const page = await site.openDocs();
  await findText(page, 'Contract.pdf').click();
  await expect(page.getByAltText('Page 6')).toBeAttached();

  await pressButton(page, /Go to page/);
  await fillField(page, 'Page', '4');
  await pressButton(page, 'Go');

  await expect(findText(page, '4 of 6')).toBeVisible();
});
