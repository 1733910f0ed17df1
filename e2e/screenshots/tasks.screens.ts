import {
  fillField,
  findCheckbox,
  findRadio,
  findText,
  openTab,
  pressButton,
} from '../support/actions';
import { goOffline, goOnline } from '../support/network';
import { createStaffedProject } from '../support/projects';
import {
  approveOption,
  createSelection,
  findTaskRow,
  openTaskEditor,
  openTaskList,
} from '../support/tasks';
import { captureScreen, demoUsers, expect, test } from './capture';
import { captureSheet } from './sheets';

const oakStreet = { name: 'Oak St Remodel' };

test('task list', async ({ openPhone }) => {
  const page = await openTaskList(openPhone, demoUsers.dana, oakStreet);
  await expect(findTaskRow(page, 'Order the shower valve trim')).toBeVisible();
  await captureScreen(page, 'tasks');
  await pressButton(page, 'Filter');
  await captureScreen(page, 'tasks-filter');
  await pressButton(page, /^Show \d+ tasks/);
  await findCheckbox(page, 'Punch').click();
  await captureScreen(page, 'tasks-punch-list');
  await findCheckbox(page, 'Mine').click();
  await captureScreen(page, 'tasks-no-match');
});

test('task detail and editor', async ({ openPhone }) => {
  const page = await openTaskList(openPhone, demoUsers.dana, oakStreet);
  await findTaskRow(page, 'Touch up paint by the pantry').click();
  await captureScreen(page, 'task-detail');
  await pressButton(page, 'More actions');
  await captureSheet(page, 'task-actions');
  await pressButton(page, 'Edit');
  await captureScreen(page, 'task-editor');
  await findText(page, 'Everyone can see this').scrollIntoViewIfNeeded();
  await captureScreen(page, 'task-editor-end');
  await pressButton(page, /^Assignee,/);
  await captureScreen(page, 'task-assignee');
});

test('new task', async ({ openPhone }) => {
  const page = await openTaskList(openPhone, demoUsers.dana, oakStreet);
  await pressButton(page, 'New task');
  await captureScreen(page, 'task-new');
  await pressButton(page, 'Save');
  await captureScreen(page, 'task-new-error');
  await fillField(page, 'Title', 'Chipped tile at the threshold');
  await openTab(page, 'Punch item');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'New task');
  await captureScreen(page, 'task-new-punch-draft');
  await pressButton(page, /^Due date,/);
  await captureScreen(page, 'task-date-picker');
});

test('selections', async ({ openPhone }) => {
  const clientPage = await openTaskList(openPhone, demoUsers.priya, oakStreet);
  await findTaskRow(clientPage, 'Choose the kitchen countertop').click();
  await findRadio(clientPage, 'White quartz').click();
  await captureScreen(clientPage, 'selection');
  await pressButton(clientPage, 'Approve White quartz');
  await captureScreen(clientPage, 'selection-confirmation');

  const proPage = await openTaskList(openPhone, demoUsers.dana, oakStreet);
  await findCheckbox(proPage, 'Selections').click();
  await findTaskRow(proPage, 'Shower tile').click();
  await captureScreen(proPage, 'selection-approved');
  await pressButton(proPage, 'Back');
  await openTaskEditor(proPage, 'Choose the kitchen countertop');
  await findText(proPage, 'Add option').scrollIntoViewIfNeeded();
  await captureScreen(proPage, 'selection-editor');
  await pressButton(proPage, 'Change photo of option 1');
  await captureScreen(proPage, 'selection-option-photo');

  const teamPage = await openTaskList(openPhone, demoUsers.marco, oakStreet);
  await findTaskRow(teamPage, 'Choose the kitchen countertop').click();
  await captureScreen(teamPage, 'selection-waiting');
});

test('reopened selection with a refused approval', async ({ createUser, openPhone }) => {
  const { project, pro, client } = await createStaffedProject(createUser);
  const { id, options } = await createSelection(pro, project, client);
  await client.request('POST', `/tasks/${id}/decisions`, { optionId: options[0].id });
  await pro.request('PATCH', `/tasks/${id}`, { status: 'open' });
  const page = await openTaskList(openPhone, client, project);
  await findTaskRow(page, 'Countertop').click();
  await goOffline(page);
  await approveOption(page, 'Soapstone');
  await pro.request('PATCH', `/tasks/${id}`, { options: [options[0], { name: 'Granite' }] });
  await goOnline(page);
  await expect(findRadio(page, 'Granite')).toBeVisible();
  await captureScreen(page, 'selection-refused');
});

test('empty, longest, done and deleted task', async ({ createUser, openPhone }) => {
  const { project, pro, team } = await createStaffedProject(createUser);
  const page = await openTaskList(openPhone, pro, project);
  await expect(findText(page, 'No tasks yet')).toBeVisible();
  await captureScreen(page, 'tasks-empty');
  const task = await pro.createTask(project, {
    title:
      'Replace the cracked threshold between the primary bathroom and the walk-in closet before the final client walk-through',
    type: 'punch',
    status: 'in_progress',
    assigneeId: team.id,
    dueDate: '2020-03-12',
    dueTime: '08:30',
    tags: ['supplier warranty claim, second shipment', 'stone', 'rush'],
    visibility: 'team',
  });
  await expect(findTaskRow(page, task.title)).toBeVisible();
  await captureScreen(page, 'tasks-longest');
  await findTaskRow(page, task.title).click();
  await captureScreen(page, 'task-longest');
  await pressButton(page, 'Mark as done');
  await pressButton(page, 'Close camera');
  await pressButton(page, 'Done without a photo');
  await captureScreen(page, 'task-done');
  await pressButton(page, 'Edit');
  await expect(findText(page, 'Edit punch item')).toBeVisible();
  await pro.request('DELETE', `/tasks/${task.id}`);
  await expect(findText(page, /Save to keep your work/)).toBeVisible();
  await captureScreen(page, 'task-editor-deleted');
  await pressButton(page, 'Cancel');
  await expect(findText(page, 'This item was deleted')).toBeVisible();
  await captureScreen(page, 'task-deleted');
});

test('a client, offline', async ({ openPhone }) => {
  const page = await openTaskList(openPhone, demoUsers.priya, oakStreet);
  await findTaskRow(page, 'Touch up paint by the pantry').click();
  await captureScreen(page, 'task-read-only');
  await pressButton(page, 'Back');
  await goOffline(page);
  await pressButton(page, 'New task');
  await fillField(page, 'Title', 'Pantry door sticks');
  await pressButton(page, 'Today');
  await captureScreen(page, 'task-new-client');
  await pressButton(page, 'Save');
  await captureScreen(page, 'tasks-waiting');
});

test('my tasks with a project that is not on the phone', async ({ openPhone }) => {
  const page = await openTaskList(openPhone, demoUsers.dana, oakStreet);
  await expect(findTaskRow(page, 'Order the shower valve trim')).toBeVisible();
  await pressButton(page, 'Back');
  await goOffline(page);
  await openTab(page, 'My tasks');
  await expect(findText(page, /^Not on this phone yet/)).toBeVisible();
  await captureScreen(page, 'my-tasks-incomplete');
});

test('my tasks', async ({ createUser, openPhone }) => {
  const page = await openPhone(demoUsers.dana);
  await openTab(page, 'My tasks');
  await expect(findTaskRow(page, 'Framing inspection')).toBeVisible();
  await captureScreen(page, 'my-tasks');
  await openTab(page, 'Waiting on client');
  await goOffline(page);
  await captureScreen(page, 'my-tasks-waiting-offline');

  const newUserPage = await openPhone(await createUser('Sam Lee'));
  await openTab(newUserPage, 'My tasks');
  await captureScreen(newUserPage, 'my-tasks-empty');
});
