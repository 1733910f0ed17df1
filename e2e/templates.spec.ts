import {
  chooseOption,
  fillField,
  findButton,
  findField,
  findText,
  pressButton,
} from './support/actions';
import { expect, test } from './support/fixtures';
import { findTaskRow, openTaskList, pickDueValue } from './support/tasks';

const MAX_TAP_COUNT = 15;

async function loadProjectTasks(user, name) {
  const { items } = await user.request('GET', '/projects');
  const project = items.find(candidate => candidate.name === name);
  return project ? user.listItems(project, 'tasks') : [];
}

test('a 35-task job with three trades assigned takes at most 15 taps', async ({
  createUser,
  openPhone,
}) => {
  const pro = await createUser('Dana Reyes');
  const page = await openPhone(pro);
  await page.evaluate(() => {
    window.tapCount = 0;
    window.addEventListener('pointerdown', () => window.tapCount++, true);
  });
  const sheet = page.getByRole('dialog');

  await pressButton(page, 'Create your first project');
  await expect(findField(page, 'Project name')).toBeFocused();
  await page.keyboard.insertText('Maple Ave');
  await chooseOption(page, 'Kitchen');
  await pressButton(page, 'Create');
  await pressButton(page, /^Carpenter Decide later/);
  await pressButton(sheet, /^Dana Reyes/);
  for (const trade of ['Plumber', 'Electrician']) {
    await pressButton(page, new RegExp(`^${trade} Decide later`));
    await pressButton(sheet, /^Add a trade/);
    await findField(sheet, 'Name').click();
    await page.keyboard.insertText(`Sam ${trade}`);
    await pressButton(sheet, 'Add to project');
    await expect(findButton(page, new RegExp(`^${trade} Sam`))).toBeVisible();
  }
  await pressButton(page, 'Add 35 tasks');

  await expect(findTaskRow(page, 'Measure and confirm the layout')).toBeVisible();
  expect(await page.evaluate(() => window.tapCount)).toBeLessThanOrEqual(MAX_TAP_COUNT);
  await expect.poll(() => loadProjectTasks(pro, 'Maple Ave')).toHaveLength(35);
  const tasks = await loadProjectTasks(pro, 'Maple Ave');
  expect(tasks.every(task => task.dueDate)).toBe(true);
  expect(new Set(tasks.flatMap(task => task.assigneeId ?? [])).size).toBe(3);
});

test('a new project copies the rooms and tasks of an earlier one', async ({
  createUser,
  openPhone,
}) => {
  const pro = await createUser('Dana Reyes');
  const original = await pro.createProject('Oak St', { rooms: ['Pantry'] });
  await pro.createTask(original, { title: 'Hang shelves', roomId: original.rooms[0].id });
  const page = await openPhone(pro);

  await pressButton(page, 'New project');
  await fillField(page, 'Project name', 'Maple Ave');
  await chooseOption(page, 'One of my projects');
  await pressButton(page.getByRole('dialog'), /^Oak St/);
  await expect(findButton(page, 'Remove Pantry')).toBeVisible();
  await pressButton(page, 'Create');
  await pressButton(page, 'Add 1 task');

  await expect
    .poll(() => loadProjectTasks(pro, 'Maple Ave'))
    .toMatchObject([{ title: 'Hang shelves', roomId: expect.any(String) }]);
});

test('a pasted list makes a task of each line', async ({ createUser, openPhone }) => {
  const pro = await createUser('Dana Reyes');
  const project = await pro.createProject();
  const page = await openTaskList(openPhone, pro, project);

  await pressButton(page, 'New task');
  await pressButton(page, 'Add several');
  await pressButton(page, /^Paste a list/);
  await fillField(page, 'Your list', '1. Demo\n\n- [ ] Frame');
  await pressButton(page, 'Add 2 tasks');

  await expect(findTaskRow(page, 'Demo')).toBeVisible();
  await expect
    .poll(() => pro.listItems(project, 'tasks'))
    .toMatchObject([{ title: 'Frame' }, { title: 'Demo' }]);
});

test('"Save and add next" keeps the due date', async ({ createUser, openPhone }) => {
  const pro = await createUser('Dana Reyes');
  const page = await openTaskList(openPhone, pro, await pro.createProject());

  await pressButton(page, 'New task');
  await fillField(page, 'Title', 'Demo');
  await pickDueValue(page, 'Due date', '2040-03-07');
  await pressButton(page, 'Save and add next');

  await expect(findField(page, 'Title')).toHaveValue('');
  await expect(findText(page, 'Wed, Mar 7, 2040')).toBeVisible();
});
