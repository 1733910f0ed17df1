import {
  fillField,
  findButton,
  findCheckbox,
  findField,
  findHeading,
  findText,
  pressButton,
} from './support/actions';
import { expect, test } from './support/fixtures';
import { sendComment } from './support/posts';
import { createStaffedProject } from './support/projects';
import { findTaskRow, loadTask, openTaskList, recordTaskUpdates } from './support/tasks';

const title = 'Order the valve';

test('Undo returns an in-progress task to in progress through open', async ({
  createUser,
  openPhone,
}) => {
  const { project, pro } = await createStaffedProject(createUser);
  await pro.createTask(project, { title, status: 'in_progress' });
  const page = await openTaskList(openPhone, pro, project);
  const updates = await recordTaskUpdates(page);

  await findCheckbox(page, title).click();
  await pressButton(page, 'Undo');

  await expect
    .poll(() => updates.map(update => update.status))
    .toEqual(['done', 'open', 'in_progress']);
  await expect.poll(() => loadTask(pro, project, title)).toMatchObject({ status: 'in_progress' });
  await expect(findCheckbox(page, title)).not.toBeChecked();
});

test('the detail shows the number, and who completed the task', async ({
  createUser,
  openPhone,
}) => {
  const { project, pro, team } = await createStaffedProject(createUser);
  await pro.createTask(project, { title });
  const page = await openTaskList(openPhone, team, project);
  await findTaskRow(page, title).click();

  await pressButton(page, 'Mark as done');

  await expect(findHeading(page, 'Task #1')).toBeVisible();
  await expect(findText(page, 'Completed by Marco Ortiz')).toBeVisible();
});

test("a comment is saved in the task's thread", async ({ createUser, openPhone }) => {
  const { project, pro } = await createStaffedProject(createUser);
  const task = await pro.createTask(project, { title });
  const page = await openTaskList(openPhone, pro, project);
  await findTaskRow(page, title).click();

  await sendComment(page, 'Brass, not chrome.');

  await expect
    .poll(() => pro.listItems(project, 'comments'))
    .toMatchObject([{ parentId: task.id, text: 'Brass, not chrome.' }]);
});

test('a client can complete only a task assigned to them', async ({ createUser, openPhone }) => {
  const { project, pro, team, client } = await createStaffedProject(createUser);
  await pro.createTask(project, { title, assigneeId: team.id });
  await pro.createTask(project, { title: 'Empty the pantry', assigneeId: client.id });

  const page = await openTaskList(openPhone, client, project);
  await expect(findCheckbox(page, 'Mine')).toBeChecked();
  await findCheckbox(page, 'Mine').click();

  await expect(findCheckbox(page, 'Empty the pantry')).toBeEnabled();
  await expect(findCheckbox(page, title)).toBeDisabled();
});

test('deleting a task removes it from the list and the server', async ({
  createUser,
  openPhone,
}) => {
  const { project, pro } = await createStaffedProject(createUser);
  await pro.createTask(project, { title });
  const page = await openTaskList(openPhone, pro, project);
  await findTaskRow(page, title).click();

  await pressButton(page, 'More actions');
  await pressButton(page, 'Delete task');
  await pressButton(page, 'Delete');

  await expect(findText(page, 'No tasks yet')).toBeVisible();
  await expect.poll(() => pro.listItems(project, 'tasks')).toEqual([]);
});

test('a task that is deleted while open says so', async ({ createUser, openPhone }) => {
  const { project, pro, team } = await createStaffedProject(createUser);
  const task = await pro.createTask(project, { title });
  const page = await openTaskList(openPhone, team, project);
  await findTaskRow(page, title).click();

  await pro.request('DELETE', `/tasks/${task.id}`);

  await expect(findText(page, 'This item was deleted')).toBeVisible();
});

test('the tasks of an archived project are read-only', async ({ createUser, openPhone }) => {
  const { project, pro } = await createStaffedProject(createUser);
  await pro.createTask(project, { title });
  const page = await openTaskList(openPhone, pro, project);

  await pro.request('PATCH', `/projects/${project.id}`, { archived: true });

  await expect(findCheckbox(page, title)).toBeDisabled();
  await expect(findButton(page, 'New task')).toHaveCount(0);
  await findTaskRow(page, title).click();
  await expect(findHeading(page, 'Task #1')).toBeVisible();
  await expect(findButton(page, /^(Edit|Mark as done|More actions)$/)).toHaveCount(0);
});

test('a comment typed on a task that is deleted meanwhile can become a post', async ({
  createUser,
  openPhone,
}) => {
  const { project, pro, team } = await createStaffedProject(createUser);
  const task = await pro.createTask(project, { title: 'Set the sink' });
  const page = await openTaskList(openPhone, team, project);
  await findTaskRow(page, task.title).click();
  await fillField(page, 'Comment', 'The trap still leaks.');

  await pro.request('DELETE', `/tasks/${task.id}`);
  await pressButton(page, 'Turn my comment into a post');

  await expect(findField(page, 'Post text')).toHaveValue('The trap still leaks.');
});

test('a client sees the status of an open task that they cannot change', async ({
  createUser,
  openPhone,
}) => {
  const { project, pro, client } = await createStaffedProject(createUser);
  await pro.createTask(project, { title: 'Book the final clean' });
  const page = await openTaskList(openPhone, client, project);

  await findTaskRow(page, 'Book the final clean').click();

  await expect(findText(page, 'Open')).toBeVisible();
});
