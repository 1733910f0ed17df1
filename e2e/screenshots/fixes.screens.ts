import { fillField, findButton, findCheckbox, findText, pressButton } from '../support/actions';
import { goOffline } from '../support/network';
import { CAMERA_GRANTED, takePhoto } from '../support/photos';
import { findTaskRow, openTaskList } from '../support/tasks';
import { captureScreen, demoUsers, expect, test } from './capture';

const oakStreet = { name: 'Oak St Remodel' };

test('checking fixes', async ({ openPhone }) => {
  const page = await openTaskList(openPhone, demoUsers.dana, oakStreet);
  await findCheckbox(page, 'Punch').click();
  await pressButton(page, 'Check 2 fixes');
  await expect(findButton(page, 'Accept')).toBeEnabled();
  await captureScreen(page, 'fix-check');
  await pressButton(page, 'Send back');
  await fillField(page, 'What still needs fixing?', 'Still hazy behind the valve.');
  await captureScreen(page, 'fix-send-back');
  // Offline, the demo project stays as it is for the other scenarios.
  await goOffline(page);
  await pressButton(page, 'Send back to Lena');
  await pressButton(page, 'Previous fix');
  await captureScreen(page, 'fix-checked');
});

test('a fix on its task', async ({ openPhone }) => {
  const page = await openTaskList(openPhone, demoUsers.dana, oakStreet);
  await findCheckbox(page, 'Punch').click();
  await findTaskRow(page, 'Overspray on the cabinet doors').click();
  await captureScreen(page, 'fix-sent-back');
  await pressButton(page, 'Back');
  await page.mouse.move(160, 450);
  await page.mouse.wheel(0, 3000);
  await findTaskRow(page, 'Grout haze on the shower wall').scrollIntoViewIfNeeded();
  await captureScreen(page, 'fix-rows');
  await findTaskRow(page, 'Grout haze on the shower wall').click();
  await captureScreen(page, 'fix-to-check');
});

test('showing a fix', async ({ openPhone }) => {
  const page = await openTaskList(openPhone, demoUsers.jun, oakStreet, CAMERA_GRANTED);
  await findCheckbox(page, 'Punch').click();
  await findCheckbox(page, 'Overspray on the cabinet doors').click();
  await pressButton(page, 'Close camera');
  await expect(findText(page, 'Photograph the fix')).toBeVisible();
  await captureScreen(page, 'fix-without-photo');
  await pressButton(page, 'Photograph the fix');
  await takePhoto(page);
  await fillField(page, 'Note (optional)', 'Did the uppers too.');
  await captureScreen(page, 'fix-with-photo');
});
