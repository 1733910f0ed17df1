import {
  findButton,
  findCheckbox,
  findHeading,
  findText,
  openProject,
  openTab,
  pressButton,
} from './support/actions';
import { expect, test } from './support/fixtures';
import { goOffline, goOnline } from './support/network';
import { createStaffedProject } from './support/projects';
import { createSelection, findTaskRow, loadTask } from './support/tasks';

/** Creates two projects, each with one task for the Pro that is due on March 12, 2027. */
async function createTwoProjects(createUser) {
  const setup = await createStaffedProject(createUser);
  const { project, pro } = setup;
  const otherProject = await pro.createProject('Harbor Lane', { timeZone: 'Pacific/Auckland' });
  const fields = { assigneeId: pro.id, dueDate: '2027-03-12' };
  await pro.createTask(project, { title: 'Order the valve', ...fields });
  await pro.createTask(otherProject, { title: 'Book the crane', ...fields });
  return { ...setup, otherProject };
}

async function openMyTasks(openPhone, user) {
  const page = await openPhone(user);
  await openTab(page, 'My tasks');
  return page;
}

test("My tasks names each task's project and omits other people's tasks", async ({
  createUser,
  openPhone,
}) => {
  const { project, pro, team } = await createTwoProjects(createUser);
  await pro.createTask(project, { title: 'Hang the door', assigneeId: team.id });

  const page = await openMyTasks(openPhone, pro);

  await expect(findTaskRow(page, 'Order the valve')).toContainText('Oak St Remodel');
  await expect(findTaskRow(page, 'Book the crane')).toContainText('Harbor Lane');
  await expect(findTaskRow(page, 'Hang the door')).toHaveCount(0);
});

test("each task is grouped in its project's time zone", async ({ createUser, openPhone }) => {
  const { pro } = await createTwoProjects(createUser);
  const page = await openPhone(pro);
  await page.clock.setFixedTime('2027-03-13T02:00Z');

  await openTab(page, 'My tasks');

  await expect(findTaskRow(page, 'Order the valve')).toContainText('Today');
  await expect(findTaskRow(page, 'Book the crane')).toContainText('Yesterday');
  await expect(findHeading(page, 'Overdue · 1')).toBeVisible();
});

test('the tasks of a project leave when it is archived', async ({ createUser, openPhone }) => {
  const { pro, otherProject } = await createTwoProjects(createUser);
  const page = await openMyTasks(openPhone, pro);
  await expect(findTaskRow(page, 'Book the crane')).toBeVisible();

  await pro.request('PATCH', `/projects/${otherProject.id}`, { archived: true });

  await expect(findTaskRow(page, 'Book the crane')).toHaveCount(0);
  await expect(findTaskRow(page, 'Order the valve')).toBeVisible();
});

test('a task is completed offline after a restart, and sent on reconnecting', async ({
  createUser,
  openPhone,
}) => {
  const { pro, otherProject } = await createTwoProjects(createUser);
  const page = await openMyTasks(openPhone, pro);
  await expect(findTaskRow(page, 'Book the crane')).toBeVisible();
  await goOffline(page);
  await page.reload();
  await openTab(page, 'My tasks');

  await findCheckbox(page, 'Book the crane').click();

  await expect(findCheckbox(page, 'Book the crane')).toBeChecked();
  await expect(findTaskRow(page, 'Book the crane')).toContainText('Waiting to send');
  await expect(findButton(page, /You.re offline/)).toBeVisible();
  await goOnline(page);
  await expect
    .poll(() => loadTask(pro, otherProject, 'Book the crane'))
    .toMatchObject({ status: 'done' });
});

test('offline, a project that is not on the phone is named', async ({ createUser, openPhone }) => {
  const { pro, project } = await createTwoProjects(createUser);
  const page = await openPhone(pro);
  await openProject(page, project.name, 'Tasks');
  await expect(findTaskRow(page, 'Order the valve')).toBeVisible();
  await pressButton(page, 'Back');
  await goOffline(page);

  await openTab(page, 'My tasks');

  await expect(findText(page, 'Not on this phone yet: Harbor Lane')).toBeVisible();
  await expect(findTaskRow(page, 'Order the valve')).toBeVisible();
});

test('"Waiting on client" lists a selection until the client approves it', async ({
  createUser,
  openPhone,
}) => {
  const { project, pro, team, client } = await createStaffedProject(createUser);
  const { id, options } = await createSelection(pro, project, client);
  const page = await openMyTasks(openPhone, team);

  await openTab(page, 'Waiting on client');
  await expect(findTaskRow(page, 'Countertop')).toBeVisible();

  await client.request('POST', `/tasks/${id}/decisions`, { optionId: options[0].id });
  await expect(findText(page, 'Not waiting on anyone')).toBeVisible();
});

test('a client has no "Waiting on client"', async ({ createUser, openPhone }) => {
  const { project, pro, client } = await createStaffedProject(createUser);
  await createSelection(pro, project, client);

  const page = await openMyTasks(openPhone, client);

  await expect(findTaskRow(page, 'Countertop')).toBeVisible();
  await expect(page.getByRole('tab', { name: 'Waiting on client' })).toHaveCount(0);
});
