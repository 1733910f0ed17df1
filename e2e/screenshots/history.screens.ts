import { findButton, findText, openTab, pressButton } from '../support/actions';
import { findTaskRow, openTaskList, pickDate } from '../support/tasks';
import { captureScreen, demoUsers, expect, test } from './capture';

test('task history', async ({ openPhone }) => {
  const page = await openTaskList(openPhone, demoUsers.dana, { name: 'Harbor Lane Addition' });
  const row = findTaskRow(page, 'Hang the cedar siding');
  await page.mouse.move(200, 500);
  await expect(async () => {
    await page.mouse.wheel(0, 300);
    await row.click({ timeout: 500 });
  }).toPass();
  await captureScreen(page, 'task-plan');
  await pickDate(page, /^(Starts|From) /, '2099-01-05');
  await captureScreen(page, 'task-plan-error');
  await findText(page, 'Reason: Materials').scrollIntoViewIfNeeded();
  await captureScreen(page, 'task-history');
  await findButton(page, 'See the earlier notes').last().click();
  await captureScreen(page, 'task-earlier-wording');
});

test('notice of a move', async ({ openPhone }) => {
  const page = await openPhone(demoUsers.jun);
  await openTab(page, 'Inbox');
  await captureScreen(page, 'inbox-moved');
  await pressButton(page, /moved Hang the cedar siding/);
  await captureScreen(page, 'inbox-moved-tasks');
});

test('calendar link and quiet hours', async ({ openPhone }) => {
  const page = await openPhone(demoUsers.lena);
  await openTab(page, 'Account');
  await page.getByRole('switch', { name: 'Quiet hours' }).click();
  await findButton(page, /^Until/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'account-quiet-hours');
  await pressButton(page, /^Get a calendar link/);
  await expect(findButton(page, 'Share or copy the link')).toBeVisible();
  await captureScreen(page, 'account-calendar-link');
});
