import { findCheckbox, findText, openProject, pressButton } from './support/actions';
import { expect, test } from './support/fixtures';
import { createStaffedProject } from './support/projects';
import { openTaskList } from './support/tasks';

const TITLES = ['Order the valve', 'Hang the door', 'Book the inspection'];

async function openFilterableList({ createUser, openPhone }) {
  const { project, pro, team } = await createStaffedProject(createUser);
  await pro.createTask(project, { title: TITLES[0], assigneeId: team.id, tags: ['Plumbing'] });
  await pro.createTask(project, {
    title: TITLES[1],
    assigneeId: team.id,
    status: 'done',
    type: 'punch',
  });
  await pro.createTask(project, { title: TITLES[2], assigneeId: pro.id, tags: ['plumbing'] });
  return openTaskList(openPhone, pro, project);
}

async function applyFilters(page, optionNames, submitLabel) {
  await pressButton(page, 'Filter');
  for (const name of optionNames)
    await findCheckbox(page.getByRole('dialog'), new RegExp(`^${name},`, 'i')).click();
  await pressButton(page, submitLabel);
}

async function expectListedTitles(page, expectedTitles) {
  for (const title of expectedTitles) await expect(findCheckbox(page, title)).toBeVisible();
  for (const title of TITLES.filter(other => !expectedTitles.includes(other)))
    await expect(findCheckbox(page, title)).toHaveCount(0);
}

test('check 4: filtering by assignee and status lists only the matching tasks', async ({
  createUser,
  openPhone,
}) => {
  const page = await openFilterableList({ createUser, openPhone });
  await expectListedTitles(page, TITLES);

  await applyFilters(page, ['Marco Ortiz', 'Open'], 'Show 1 task');

  await expectListedTitles(page, ['Order the valve']);
});

test('a tag filter ignores case', async ({ createUser, openPhone }) => {
  const page = await openFilterableList({ createUser, openPhone });
  await applyFilters(page, ['plumbing'], 'Show 2 tasks');
  await expectListedTitles(page, ['Order the valve', 'Book the inspection']);
});

test('a quick filter is kept after leaving the project', async ({ createUser, openPhone }) => {
  const page = await openFilterableList({ createUser, openPhone });
  await findCheckbox(page, 'Mine').click();

  await pressButton(page, 'Back');
  await openProject(page, 'Oak St Remodel', 'Tasks');

  await expectListedTitles(page, ['Book the inspection']);
});

test('filters without a match say so and can be cleared', async ({ createUser, openPhone }) => {
  const page = await openFilterableList({ createUser, openPhone });
  await findCheckbox(page, 'Selections').click();
  await expect(findText(page, 'No tasks match')).toBeVisible();

  await pressButton(page, 'Clear filters');

  await expectListedTitles(page, TITLES);
});
