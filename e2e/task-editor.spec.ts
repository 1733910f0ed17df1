import {
  chooseFiles,
  fillField,
  findButton,
  findField,
  findRadio,
  findText,
  openProject,
  pressButton,
} from './support/actions';
import { createPdf, createPhoto } from './support/files';
import { expect, test } from './support/fixtures';
import { CAMERA_GRANTED, takePhoto } from './support/photos';
import { createStaffedProject } from './support/projects';
import {
  chooseAssignee,
  chooseAudience,
  findTaskRow,
  loadTask,
  openTaskEditor,
  openTaskList,
  pickDueValue,
  recordTaskUpdates,
} from './support/tasks';

const title = 'Order the valve';

test('a new task is saved with every field', async ({ createUser, openPhone }) => {
  const { project, pro, team } = await createStaffedProject(createUser);
  await pro.createTask(project, { title: 'Rough-in', tags: ['plumbing'] });
  const page = await openTaskList(openPhone, pro, project);

  await pressButton(page, 'New task');
  await fillField(page, 'Title', title);
  await chooseAssignee(page, 'Marco Ortiz');
  await pickDueValue(page, 'Due date', '2030-05-06');
  await pickDueValue(page, 'Time', '08:15');
  await findRadio(page, 'Kitchen').click();
  await fillField(page, 'Notes', 'Brushed brass');
  await fillField(page, 'Tags', 'plu');
  await pressButton(page, 'Add tag plumbing');
  await fillField(page, 'Tags', 'rush');
  await findRadio(page, 'In progress').click();
  await chooseFiles(page, () => pressButton(page, 'Library'), [createPhoto()]);
  await expect(findButton(page, /^Remove photo/)).toBeVisible();
  await chooseAudience(page, 'Team only');
  await expect(findText(page, 'Everyone can see this')).toHaveCount(0);
  await pressButton(page, 'Save');

  await expect
    .poll(() => loadTask(pro, project, title))
    .toMatchObject({
      assigneeId: team.id,
      dueDate: '2030-05-06',
      dueTime: '08:15',
      roomId: project.rooms[0].id,
      notes: 'Brushed brass',
      tags: ['plumbing', 'rush'],
      status: 'in_progress',
      mediaIds: [expect.any(String)],
      visibility: 'team',
    });
});

test('a title that is too long is refused beside the field and kept', async ({
  createUser,
  openPhone,
}) => {
  const { project, pro } = await createStaffedProject(createUser);
  const page = await openTaskList(openPhone, pro, project);
  await pressButton(page, 'New task');

  await fillField(page, 'Title', 'x'.repeat(121));
  await pressButton(page, 'Save');

  await expect(findText(page, 'Use 120 characters or fewer.')).toBeVisible();
  await expect(findField(page, 'Title')).toHaveValue('x'.repeat(121));
});

test('a client can assign a new task only to themselves', async ({ createUser, openPhone }) => {
  const { project, client } = await createStaffedProject(createUser);
  const page = await openTaskList(openPhone, client, project);

  await pressButton(page, 'New task');
  await fillField(page, 'Title', title);
  await pressButton(page, /^Assignee,/);
  const picker = page.getByRole('dialog');
  await expect(findButton(picker, /Priya Shah/)).toBeVisible();

  await expect(findButton(picker, /Dana Reyes|Marco Ortiz/)).toHaveCount(0);
});

test('a draft survives a restart, and saving clears it', async ({ createUser, openPhone }) => {
  const { project, pro } = await createStaffedProject(createUser);
  const page = await openTaskList(openPhone, pro, project);
  await pressButton(page, 'New task');
  await fillField(page, 'Title', title);
  await pressButton(page, 'Cancel');
  await expect(findText(page, 'Draft saved')).toBeVisible();

  await page.reload();
  await openProject(page, project.name, 'Tasks');
  await pressButton(page, 'New task');
  await expect(findField(page, 'Title')).toHaveValue(title);

  await pressButton(page, 'Save');
  await expect(findTaskRow(page, title)).toBeVisible();
  await pressButton(page, 'New task');
  await expect(findField(page, 'Title')).toHaveValue('');
});

test("an edit sends only its changed fields and keeps another member's change", async ({
  createUser,
  openPhone,
}) => {
  const { project, pro, team } = await createStaffedProject(createUser);
  const task = await pro.createTask(project, { title, tags: ['plumbing'] });
  const page = await openTaskList(openPhone, pro, project);
  const updates = await recordTaskUpdates(page);
  await openTaskEditor(page, title);

  await fillField(page, 'Notes', 'Brushed brass');
  await team.request('PATCH', `/tasks/${task.id}`, { status: 'in_progress' });
  await pressButton(page, 'Save');

  await expect
    .poll(() => loadTask(pro, project, title))
    .toMatchObject({ notes: 'Brushed brass', status: 'in_progress' });
  expect(updates).toEqual([
    {
      notes: 'Brushed brass',
      base: { notes: null, visibility: 'everyone' },
      performedAt: expect.any(String),
    },
  ]);
  await expect(findButton(page, 'Mark as done')).toBeVisible();
});

test('leaving an edit asks before it discards the changes', async ({ createUser, openPhone }) => {
  const { project, pro } = await createStaffedProject(createUser);
  await pro.createTask(project, { title });
  const page = await openTaskList(openPhone, pro, project);
  await openTaskEditor(page, title);
  await fillField(page, 'Title', 'Order two valves');

  await pressButton(page, 'Cancel');
  await pressButton(page, 'Keep editing');
  await expect(findField(page, 'Title')).toHaveValue('Order two valves');

  await pressButton(page, 'Cancel');
  await pressButton(page, 'Discard');
  await expect(page.getByRole('heading', { name: title })).toBeVisible();
});

test('an edit of a task that someone deletes is saved as a new task', async ({
  createUser,
  openPhone,
}) => {
  const { project, pro, team } = await createStaffedProject(createUser);
  const task = await pro.createTask(project, { title });
  const page = await openTaskList(openPhone, team, project);
  await openTaskEditor(page, title);
  await fillField(page, 'Notes', 'Brushed brass');

  await pro.request('DELETE', `/tasks/${task.id}`);
  await expect(findText(page, /Save to keep your work/)).toBeVisible();
  await pressButton(page, 'Save');

  await expect
    .poll(() => loadTask(pro, project, title))
    .toMatchObject({ number: 2, notes: 'Brushed brass' });
});

test('showing a team-only task to everyone asks first', async ({ createUser, openPhone }) => {
  const { project, pro, client } = await createStaffedProject(createUser);
  await pro.createTask(project, { title, visibility: 'team' });
  const page = await openTaskList(openPhone, pro, project);
  await openTaskEditor(page, title);

  await chooseAudience(page, 'Everyone');
  await expect(findText(page, /^Priya Shah will see it/)).toBeVisible();
  await pressButton(page, 'Show to everyone');
  await expect(findText(page, 'Everyone can see this')).toBeVisible();
  await pressButton(page, 'Save');

  await expect.poll(() => client.listItems(project, 'tasks')).toMatchObject([{ title }]);
});

test('making a task team-only unassigns a client', async ({ createUser, openPhone }) => {
  const { project, pro, client } = await createStaffedProject(createUser);
  await pro.createTask(project, { title, assigneeId: client.id });
  const page = await openTaskList(openPhone, pro, project);
  await openTaskEditor(page, title);

  await chooseAudience(page, 'Team only');
  await pressButton(page, 'Assignee, Unassigned');

  await expect(findButton(page.getByRole('dialog'), /Marco Ortiz/)).toBeVisible();
  await expect(findButton(page.getByRole('dialog'), /Priya Shah/)).toHaveCount(0);
});

test('a camera photo is saved with the task', async ({ createUser, openPhone }) => {
  const { project, team } = await createStaffedProject(createUser);
  const page = await openTaskList(openPhone, team, project, CAMERA_GRANTED);
  await pressButton(page, 'New task');
  await fillField(page, 'Title', 'Patch the drywall');

  await pressButton(page, 'Camera');
  await takePhoto(page);
  await expect(findButton(page, 'Remove photo 1')).toBeVisible();
  await pressButton(page, 'Save');

  await expect
    .poll(() => loadTask(team, project, 'Patch the drywall'))
    .toMatchObject({ mediaIds: [expect.any(String)] });
});

test('a new task omits a document that was deleted meanwhile', async ({
  createUser,
  openPhone,
}) => {
  const { project, pro } = await createStaffedProject(createUser);
  const plan = await pro.uploadFile(project, await createPdf('plan.pdf'));
  const page = await openTaskList(openPhone, pro, project);
  await pressButton(page, 'New task');
  await fillField(page, 'Title', 'Check the plan');
  await pressButton(page, 'From Docs');
  await page.getByRole('checkbox', { name: /plan\.pdf/ }).click();
  await pressButton(page, 'Attach 1');
  await expect(findButton(page, 'Remove plan.pdf')).toBeVisible();
  await pro.request('DELETE', `/media/${plan.id}`);
  await expect(findText(page, /no longer available/)).toBeVisible();

  await pressButton(page, 'Save');

  await expect.poll(() => loadTask(pro, project, 'Check the plan')).toMatchObject({ mediaIds: [] });
});

test('discarding a draft asks first', async ({ createUser, openPhone }) => {
  const { project, pro } = await createStaffedProject(createUser);
  const page = await openTaskList(openPhone, pro, project);
  await pressButton(page, 'New task');
  await fillField(page, 'Title', title);
  await pressButton(page, 'Cancel');
  await pressButton(page, 'New task');
  await pressButton(page, 'Discard draft');
  await pressButton(page, 'Discard');
  await expect(findField(page, 'Title')).toHaveValue('');
});
