import { findButton, findField, findText, pressButton } from './support/actions';
import { expect, test } from './support/fixtures';
import { createStaffedProject } from './support/projects';
import { findTaskRow, loadTask, openTaskList, pickDate } from './support/tasks';

const TITLE = 'Set tile';

async function openTask(openPhone, user, project) {
  const page = await openTaskList(openPhone, user, project);
  await findTaskRow(page, TITLE).click();
  return page;
}

test('a tap changes the date and the assignee, and the thread shows both', async ({
  createUser,
  openPhone,
}) => {
  const { project, pro, team } = await createStaffedProject(createUser);
  await pro.createTask(project, { title: TITLE, startDate: '2040-03-05', dueDate: '2040-03-07' });
  const page = await openTask(openPhone, pro, project);

  await pickDate(page, /^Starts /, '2040-03-08');
  await expect(findText(page, 'Choose a start date on or before the due date.')).toBeVisible();
  await pickDate(page, /^Due /, '2040-03-09');
  await pressButton(page, 'Unassigned');
  await pressButton(page.getByRole('dialog'), /^Marco Ortiz/);

  await expect(page.getByText('moved the due date')).toBeVisible();
  await expect(page.getByText('assigned Marco Ortiz ·')).toBeVisible();
  expect(await loadTask(pro, project, TITLE)).toMatchObject({
    startDate: '2040-03-05',
    dueDate: '2040-03-09',
    assigneeId: team.id,
  });
});

test('overwritten notes are restored from the thread', async ({ createUser, openPhone }) => {
  const { project, pro, team } = await createStaffedProject(createUser);
  const task = await pro.createTask(project, { title: TITLE, notes: 'Use grey grout' });
  await team.request('PATCH', `/tasks/${task.id}`, { notes: 'Herringbone', base: { notes: null } });
  const page = await openTask(openPhone, pro, project);

  await pressButton(page, 'See the earlier notes');
  await pressButton(page, 'Restore this text');

  await expect.poll(async () => (await loadTask(pro, project, TITLE)).notes).toBe('Use grey grout');
});

test('Duplicate opens a new task with the same content', async ({ createUser, openPhone }) => {
  const { project, pro } = await createStaffedProject(createUser);
  await pro.createTask(project, { title: TITLE, dueDate: '2040-03-07', status: 'in_progress' });
  const page = await openTask(openPhone, pro, project);

  await pressButton(page, 'More actions');
  await pressButton(page, 'Duplicate task');
  await findField(page, 'Title').fill('Set more tile');
  await findButton(page, 'Save').click();

  await expect
    .poll(() => loadTask(pro, project, 'Set more tile'))
    .toMatchObject({ dueDate: '2040-03-07', status: 'open' });
});
