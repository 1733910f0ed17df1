import {
  fillField,
  findCheckbox,
  findRadio,
  findText,
  openTab,
  pressButton,
} from '../support/actions';
import { findTaskCheckbox, longPressTask } from '../support/schedule';
import { openTaskList, pickDueValue } from '../support/tasks';
import { captureScreen, demoUsers, test } from './capture';

const harborLane = { name: 'Harbor Lane Addition' };

test('schedule', async ({ openPhone }) => {
  const page = await openTaskList(openPhone, demoUsers.dana, harborLane);
  await findText(page, 'Set the windows').scrollIntoViewIfNeeded();
  await page.mouse.move(160, 400);
  await page.mouse.wheel(0, 600);
  await captureScreen(page, 'schedule-list-weeks');
  await findCheckbox(page, 'Schedule').click();
  await captureScreen(page, 'schedule');
  await pressButton(page, 'Next week');
  await pressButton(page, 'Today');
  await pressButton(page, 'Previous week');
  await findCheckbox(page, 'Mine').click();
  await captureScreen(page, 'schedule-empty-week');
});

test('move', async ({ openPhone }) => {
  const page = await openTaskList(openPhone, demoUsers.dana, harborLane);
  await longPressTask(page, 'House wrap');
  await captureScreen(page, 'schedule-select');
  await pressButton(page, 'This and all later');
  await pressButton(page, 'Move');
  await findRadio(page, 'Materials').click();
  await findTaskCheckbox(page, 'Set the windows').click();
  await captureScreen(page, 'schedule-move');
  await findRadio(page, 'Other').click();
  await fillField(page, 'Reason', 'The trusses came a week late');
  await captureScreen(page, 'schedule-move-reason');
});

test('everyone', async ({ openPhone }) => {
  const page = await openPhone(demoUsers.dana);
  await page.getByRole('tab', { name: /My tasks/ }).click();
  await openTab(page, 'Everyone');
  await captureScreen(page, 'everyone');
  await findRadio(page, demoUsers.lena.name).click();
  await captureScreen(page, 'everyone-person');
  await findRadio(page, demoUsers.marco.name).click();
  for (let weekCount = 0; weekCount < 8; weekCount++) await pressButton(page, 'Next week');
  await captureScreen(page, 'everyone-free');
});

test('working days and start date', async ({ openPhone }) => {
  const page = await openTaskList(openPhone, demoUsers.dana, harborLane);
  await pressButton(page, 'New task');
  await pickDueValue(page, 'Start date', '2035-03-14');
  await captureScreen(page, 'task-start-date');
  await pickDueValue(page, 'Due date', '2035-03-13');
  await captureScreen(page, 'task-start-date-error');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Settings');
  await pressButton(page, /^Working days/);
  await pressButton(page, /^Add a day off/);
  await pressButton(page.getByRole('dialog'), 'Done');
  await captureScreen(page, 'working-days');
});
