import {
  fillField,
  findButton,
  findCheckbox,
  findText,
  openProject,
  pressButton,
  pressRow,
} from '../support/actions';
import { chooseFileAction, uploadVersion } from '../support/documents';
import { createPdf } from '../support/files';
import { goOffline } from '../support/network';
import { CAMERA_GRANTED, takePhoto } from '../support/photos';
import { createPlanSet, tapSheet, waitForSheets } from '../support/plans';
import { captureScreen, demoUsers, expect, test } from './capture';

const DEMO_SHEETS_TIMEOUT_MS = 180_000;

async function openDemoPlan(openPhone) {
  const page = await openPhone(demoUsers.dana, CAMERA_GRANTED);
  await openProject(page, 'Oak St Remodel', 'Docs');
  await findText(page, 'Plan set rev C.pdf').click();
  await expect(findButton(page, /^A-101.*open pins/)).toBeVisible({
    timeout: DEMO_SHEETS_TIMEOUT_MS,
  });
  return page;
}

test('the sheets of the demo plan', async ({ openPhone }) => {
  const page = await openDemoPlan(openPhone);
  await findCheckbox(page, 'Keep on this phone').click();
  await expect(findText(page, 'On this phone')).toBeVisible();
  await captureScreen(page, 'plan-grid');
  await fillField(page, 'Find a sheet or a word', 'kitchen');
  await expect(findText(page, 'Words on the sheets')).toBeVisible();
  await captureScreen(page, 'plan-search');
  await pressButton(page, 'Clear');
  await pressButton(page, /^A-101/);
  await captureScreen(page, 'plan-sheet-landscape', { isLandscape: true });
  await captureScreen(page, 'plan-sheet');
  await pressButton(page, /^Pin: .*island drawer/);
  await pressButton(page, /^#\d+ Adjust the island/);
  await captureScreen(page, 'plan-task-spot');
  await pressRow(page, 'A-101 · Floor plan');
  await captureScreen(page, 'plan-sheet-zoomed');
  await pressButton(page, 'Compare');
  await expect(page.getByRole('img', { name: 'Changes of the sheet' })).toBeVisible();
  await page.mouse.dblclick(110, 340);
  await captureScreen(page, 'plan-compare');
});

test('pinning on the demo plan', async ({ openPhone }) => {
  const page = await openDemoPlan(openPhone);
  await pressButton(page, /^A-101/);
  await findCheckbox(page, /^Done/).click();
  await findCheckbox(page, /^Photos/).click();
  await findButton(page, /^Pin: Photo/)
    .first()
    .dispatchEvent('click');
  await captureScreen(page, 'plan-sheet-photos');
  await pressButton(page, 'Correct the number or title');
  await captureScreen(page, 'plan-correction');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Mark up');
  await captureScreen(page, 'plan-markup');
  await pressRow(page, 'For an existing task');
  await captureScreen(page, 'plan-task-picker');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Add a pin');
  await tapSheet(page, [0.3, 0.62]);
  await captureScreen(page, 'plan-placing');
  await pressButton(page, 'Punch item');
  await takePhoto(page);
  await captureScreen(page, 'plan-punch-editor');
  await pressButton(page, /^Pin, A-101/);
  await captureScreen(page, 'plan-pin-picker');
  await pressButton(page, 'Other sheet');
  await captureScreen(page, 'plan-pin-picker-grid');
});

test('plans without their sheets', async ({ createUser, openPhone }) => {
  const pro = await createUser('Dana Reyes');
  const project = await pro.createProject();
  const floorPlan = ['A-101', 'Enlarged first floor plan with dimensions and finishes (west)'];
  const plan = await pro.uploadFile(
    project,
    await createPlanSet('Permit set.pdf', [floorPlan, ['A-103', 'Porch plan']]),
  );
  const [, porch] = await waitForSheets(pro, plan);
  await pro.createTask(project, {
    title: 'Set the porch posts',
    pin: { mediaId: plan.id, sheetId: porch.id, x: 0.3, y: 0.4 },
  });
  await uploadVersion(
    pro,
    plan,
    await createPlanSet('Permit set.pdf', [floorPlan, ['A-104', 'Deck plan']]),
  );
  await waitForSheets(pro, plan);
  await waitForSheets(
    pro,
    await pro.uploadFile(project, await createPdf('Survey.pdf', { userPassword: 'secret' })),
  );
  await pro.uploadFile(project, await createPdf('Contract.pdf', { pageCount: 12 }));

  const page = await openPhone(pro);
  await openProject(page, project.name, 'Docs');
  await findText(page, 'Survey.pdf').click();
  await expect(findText(page, /so it has no sheets/)).toBeVisible();
  await expect(findText(page, 'This PDF has a password')).toBeVisible();
  await captureScreen(page, 'plan-locked-pdf');
  await pressButton(page, 'File actions');
  await pressRow(page, 'Use as a plan');
  await expect(findText(page, 'No sheets')).toBeVisible({ timeout: DEMO_SHEETS_TIMEOUT_MS });
  await captureScreen(page, 'plan-failed');
  await pressButton(page, 'Back');
  await chooseFileAction(page, 'Contract.pdf', 'Open');
  await pressButton(page, /Go to page/);
  await captureScreen(page, 'docs-page-jump');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Back');
  await findText(page, 'Permit set.pdf').click();
  await captureScreen(page, 'plan-removed-sheet');
  await goOffline(page);
  await pressButton(page, /^A-103/);
  await expect(findText(page, /This is a preview/)).toBeVisible();
  await captureScreen(page, 'plan-earlier-sheet-offline');
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');
  await chooseFileAction(page, 'Contract.pdf', /^Use as a plan/);
  await findText(page, 'Contract.pdf').click();
  await captureScreen(page, 'plan-pending');
});
