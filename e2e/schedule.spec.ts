import {
  fillField,
  findCheckbox,
  findRadio,
  findText,
  openTab,
  pressButton,
} from './support/actions';
import { expect, test } from './support/fixtures';
import { goOffline, goOnline } from './support/network';
import { createStaffedProject } from './support/projects';
import { findTaskCheckbox, longPressTask } from './support/schedule';
import { findTaskRow, openTaskList, pickDueValue } from './support/tasks';

const plannedDates = {
  Demolish: ['2035-03-05', '2035-03-06'],
  'Set cabinets': ['2035-03-07', '2035-03-09'],
  'Set tile': ['2035-03-12', '2035-03-12'],
};

async function openPlannedProject(createUser, openPhone) {
  const { project, pro, team } = await createStaffedProject(createUser);
  for (const [title, [startDate, dueDate]] of Object.entries(plannedDates))
    await pro.createTask(project, { title, startDate, dueDate });
  const listTasks = () => pro.listItems(project, 'tasks');
  const loadDates = async () =>
    Object.fromEntries(
      (await listTasks()).map(task => [task.title, [task.startDate, task.dueDate]]),
    );
  return { page: await openTaskList(openPhone, pro, project), team, listTasks, loadDates };
}

test('moving a task and all later ones takes 6 taps, and Undo moves them back', async ({
  createUser,
  openPhone,
}) => {
  const { page, loadDates } = await openPlannedProject(createUser, openPhone);
  const tapCounter = await page.evaluateHandle(() => {
    const counter = { tapCount: 0 };
    document.addEventListener('pointerdown', () => counter.tapCount++, true);
    return counter;
  });

  await longPressTask(page, 'Set cabinets');
  await pressButton(page, 'This and all later');
  await pressButton(page, 'Move');
  await openTab(page, '2 days');
  await findRadio(page, 'Weather').click();
  await pressButton(page, 'Move 2 tasks');

  expect(await tapCounter.evaluate(counter => counter.tapCount)).toBe(6);
  await expect.poll(loadDates).toEqual({
    ...plannedDates,
    'Set cabinets': ['2035-03-09', '2035-03-13'],
    'Set tile': ['2035-03-14', '2035-03-14'],
  });
  await pressButton(page, 'Undo');
  await expect.poll(loadDates).toEqual(plannedDates);
});

test('tasks that are assigned offline reach the server, and an undone deletion does not', async ({
  createUser,
  openPhone,
}) => {
  const { page, team, listTasks } = await openPlannedProject(createUser, openPhone);
  await expect(findTaskRow(page, 'Demolish')).toBeVisible();
  await goOffline(page);

  await longPressTask(page, 'Demolish');
  await pressButton(page, 'Delete');
  await expect(findTaskRow(page, 'Demolish')).toBeHidden();
  await pressButton(page, 'Undo');
  await longPressTask(page, 'Demolish');
  await findTaskCheckbox(page, 'Set tile').click();
  await pressButton(page, 'Assign');
  await page.getByRole('dialog').getByRole('button', { name: team.name }).click();
  await expect(findText(page, `Assigned 2 tasks to ${team.name}`)).toBeVisible();
  await goOnline(page);

  await expect
    .poll(async () => (await listTasks()).map(task => task.assigneeId))
    .toEqual([team.id, null, team.id]);
});

test('a start after the due date gets a message and is not saved', async ({
  createUser,
  openPhone,
}) => {
  const { page, listTasks } = await openPlannedProject(createUser, openPhone);
  await pressButton(page, 'New task');
  await fillField(page, 'Title', 'Grout');
  await pickDueValue(page, 'Due date', '2035-03-13');
  await pickDueValue(page, 'Start date', '2035-03-14');

  await pressButton(page, 'Save');

  await expect(findText(page, 'Choose a start date on or before the due date.')).toBeVisible();
  expect(await listTasks()).toHaveLength(3);
});

test("a move skips the project's day off and uses its working Saturday", async ({
  createUser,
  openPhone,
}) => {
  const { page } = await openPlannedProject(createUser, openPhone);
  await findTaskRow(page, 'Set cabinets').waitFor();
  await goOffline(page);
  await pressButton(page, 'Settings');
  await pressButton(page, /^Working days/);
  await findCheckbox(page, 'Saturday').click();
  await pressButton(page, /^Add a day off/);
  await page.getByRole('dialog').locator('input').fill('2035-03-08');
  await pressButton(page.getByRole('dialog'), 'Done');
  await pressButton(page, 'Save');
  await expect(findText(page, 'Mon – Sat · 1 day off')).toBeVisible();
  await pressButton(page, 'Back');

  await longPressTask(page, 'Set cabinets');
  await pressButton(page, 'Move');
  await openTab(page, '1 day');

  await expect(findTaskCheckbox(page, 'Set cabinets')).toContainText('Mar 9, 2035 – Mar 10, 2035');
});
