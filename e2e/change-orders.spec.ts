import { fillField, findCheckbox, findText, openTab, pressButton } from './support/actions';
import { expect, test } from './support/fixtures';
import { goOffline, goOnline } from './support/network';
import { createStaffedProject } from './support/projects';
import { findTaskRow, loadTask, openTaskList } from './support/tasks';

const title = 'Pot filler';

test('a signature given offline does not approve a price that changed meanwhile', async ({
  createUser,
  openPhone,
}) => {
  const { project, pro, client } = await createStaffedProject(createUser);
  const task = await pro.createTask(project, { type: 'change_order', title, priceCents: 145_000 });
  const page = await openTaskList(openPhone, client, project);
  await findTaskRow(page, title).click();
  await goOffline(page);
  await fillField(page, 'Type your name to sign', 'Priya Shah');
  await pressButton(page, 'Approve +$1,450.00');
  await expect(findText(page, 'Approved by Priya Shah')).toBeVisible();

  await pro.request('PATCH', `/tasks/${task.id}`, { priceCents: 165_000 });
  await goOnline(page);

  await expect(findText(page, /^This changed after you saw it/)).toBeVisible();
  await fillField(page, 'Type your name to sign', 'Priya Shah');
  await pressButton(page, 'Approve +$1,650.00');
  await expect
    .poll(() => loadTask(pro, project, title))
    .toMatchObject({ decisions: [{ priceCents: 165_000, signedName: 'Priya Shah' }] });
});

test('a Pro prices an option and asks all clients', async ({ createUser, openPhone }) => {
  const { project, pro } = await createStaffedProject(createUser);
  const page = await openTaskList(openPhone, pro, project);
  await pressButton(page, 'New task');
  await fillField(page, 'Title', 'Countertop');
  await openTab(page, 'Selection');
  await pressButton(page, /^Assignee,/);
  await pressButton(page.getByRole('dialog'), /^All clients/);
  await pressButton(page, 'Add option');
  await fillField(page, 'Option 1 name', 'Butcher block');
  await fillField(page, 'Option 1 price', '-$600');
  await pressButton(page, 'Save');

  await expect
    .poll(() => loadTask(pro, project, 'Countertop'))
    .toMatchObject({ isAssignedToClients: true, options: [{ priceCents: -60_000 }] });
});

test('a client takes and completes their own task', async ({ createUser, openPhone }) => {
  const { project, pro, client } = await createStaffedProject(createUser);
  const page = await openTaskList(openPhone, client, project);
  await pressButton(page, 'New task');
  await fillField(page, 'Title', 'Clear the garage');
  await pressButton(page, /^Assignee,/);
  await pressButton(page.getByRole('dialog'), /\(you\)/);
  await pressButton(page, 'Save');
  await findCheckbox(page, 'Clear the garage').click();

  await expect
    .poll(() => loadTask(pro, project, 'Clear the garage'))
    .toMatchObject({ status: 'done' });
});
