import { fillField, findHeading, openProject, pressButton } from './support/actions';
import { expect, test } from './support/fixtures';
import { createStaffedProject } from './support/projects';
import { findTaskRow, loadTask, pickDueValue } from './support/tasks';

const title = 'Order the valve';

/** Opens a project's tasks on a phone in `timezoneId` whose clock reads `time`. */
async function openTasksAt(openPhone, user, timezoneId, time) {
  const page = await openPhone(user, { timezoneId });
  await page.clock.setSystemTime(time);
  await openProject(page, 'Oak St Remodel', 'Tasks');
  return page;
}

test('March 12, picked at 23:30 in Los Angeles, reads March 12 in Auckland', async ({
  createUser,
  openPhone,
}) => {
  const { project, pro, team } = await createStaffedProject(createUser);
  const time = '2027-02-01T23:30-08:00';
  const losAngelesPage = await openTasksAt(openPhone, pro, 'America/Los_Angeles', time);

  await pressButton(losAngelesPage, 'New task');
  await fillField(losAngelesPage, 'Title', title);
  await pickDueValue(losAngelesPage, 'Due date', '2027-03-12');
  await pickDueValue(losAngelesPage, 'Time', '23:30');
  await pressButton(losAngelesPage, 'Save');

  await expect(findTaskRow(losAngelesPage, title)).toContainText('Mar 12, 11:30 PM');
  await expect.poll(() => loadTask(pro, project, title)).toMatchObject({ dueDate: '2027-03-12' });
  const aucklandPage = await openTasksAt(openPhone, team, 'Pacific/Auckland', time);
  await expect(findTaskRow(aucklandPage, title)).toContainText('Mar 12, 11:30 PM');
});

test('a Los Angeles task due March 12 is due today at 02:00 UTC on March 13', async ({
  createUser,
  openPhone,
}) => {
  const { project, pro } = await createStaffedProject(createUser);
  await pro.createTask(project, { title, dueDate: '2027-03-12' });

  const page = await openTasksAt(openPhone, pro, 'Pacific/Auckland', '2027-03-13T02:00Z');

  await expect(findHeading(page, 'Due soon · 1')).toBeVisible();
  await expect(findTaskRow(page, title)).toContainText('Today');
});

test("an open list moves a task to Overdue at the project's midnight", async ({
  createUser,
  openPhone,
}) => {
  const { project, pro } = await createStaffedProject(createUser);
  await pro.createTask(project, { title, dueDate: '2027-03-12' });
  const page = await openTasksAt(openPhone, pro, 'Pacific/Auckland', '2027-03-12T23:50-08:00');
  await expect(findHeading(page, 'Due soon · 1')).toBeVisible();

  await page.clock.setSystemTime('2027-03-13T00:00-08:00');

  await expect(findHeading(page, 'Overdue · 1')).toBeVisible();
});
