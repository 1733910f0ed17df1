import {
  chooseFiles,
  fillField,
  findButton,
  findCheckbox,
  findField,
  findRadio,
  findText,
  openTab,
  pressButton,
} from './support/actions';
import { createPhoto } from './support/files';
import { expect, test } from './support/fixtures';
import { goOffline, goOnline } from './support/network';
import { createStaffedProject } from './support/projects';
import {
  approveOption,
  chooseAssignee,
  createSelection,
  findTaskRow,
  loadTask,
  openTaskEditor,
  openTaskList,
} from './support/tasks';

const title = 'Countertop';

async function addOption(page, optionNumber, name, detail, photoName) {
  await pressButton(page, 'Add option');
  await fillField(page, `Option ${optionNumber} name`, name);
  await fillField(page, `Option ${optionNumber} detail`, detail);
  await pressButton(page, `Add photo of option ${optionNumber}`);
  await chooseFiles(page, () => pressButton(page, 'Choose from library'), [createPhoto(photoName)]);
  await expect(findButton(page, `Change photo of option ${optionNumber}`)).toBeVisible();
}

test('the options that a Pro enters reach the client', async ({ createUser, openPhone }) => {
  const { project, pro, client } = await createStaffedProject(createUser);
  const proPage = await openTaskList(openPhone, pro, project);
  await pressButton(proPage, 'New task');
  await fillField(proPage, 'Title', title);
  await openTab(proPage, 'Selection');
  await chooseAssignee(proPage, 'Priya Shah');
  await addOption(proPage, 1, 'White quartz', 'Included', 'countertop-quartz');
  await addOption(proPage, 2, 'Soapstone', '+$1,850', 'countertop-soapstone');
  await pressButton(proPage, 'Save');

  const clientPage = await openTaskList(openPhone, client, project);
  await findCheckbox(clientPage, title).click();

  await expect(clientPage.getByRole('radio')).toContainText(['Included', '+$1,850']);
});

test("a client's approval completes the selection", async ({ createUser, openPhone }) => {
  const { project, pro, client } = await createStaffedProject(createUser);
  await createSelection(pro, project, client);
  const page = await openTaskList(openPhone, client, project);
  await findTaskRow(page, title).click();

  await approveOption(page, 'Soapstone');

  await expect.poll(() => loadTask(pro, project, title)).toMatchObject({ status: 'done' });
});

/** Opens a selection whose first option the client has approved, as the member with `role`. */
async function openApprovedSelection({ createUser, openPhone }, role) {
  const workspace = await createStaffedProject(createUser);
  const { project, pro, client } = workspace;
  const { id, options } = await createSelection(pro, project, client);
  await client.request('POST', `/tasks/${id}/decisions`, { optionId: options[0].id });
  const page = await openTaskList(openPhone, workspace[role], project);
  await findTaskRow(page, title).click();
  await expect(page.getByRole('group', { name: 'Decision', exact: true })).toContainText(
    'Approved by Priya Shah',
  );
  return page;
}

test('a client cannot reopen an approved selection', async ({ createUser, openPhone }) => {
  const page = await openApprovedSelection({ createUser, openPhone }, 'client');
  await expect(findButton(page, 'Reopen')).toHaveCount(0);
});

test('an earlier decision keeps the option as it was approved', async ({
  createUser,
  openPhone,
}) => {
  const page = await openApprovedSelection({ createUser, openPhone }, 'pro');
  await pressButton(page, 'Reopen');
  await pressButton(page, 'Reopen selection');

  await pressButton(page, 'Edit');
  await fillField(page, 'Option 1 detail', '+$400');
  await pressButton(page, 'Save');

  await expect(findText(page, '+$400')).toBeVisible();
  const record = page.getByRole('group', { name: 'Earlier decisions' });
  await expect(record).toContainText('White quartzIncludedApproved by Priya Shah');
  await expect(record.locator('img')).toHaveJSProperty('complete', true);
});

/** Approves an option offline while a Pro edits it, and waits for the refusal. */
async function approveEditedOption({ createUser, openPhone }) {
  const { project, pro, client } = await createStaffedProject(createUser);
  const { id, options } = await createSelection(pro, project, client);
  const page = await openTaskList(openPhone, client, project);
  await findTaskRow(page, title).click();
  await goOffline(page);
  await approveOption(page, 'Soapstone');
  await expect(findText(page, 'Approved by Priya Shah')).toBeVisible();

  await pro.request('PATCH', `/tasks/${id}`, {
    options: [options[0], { ...options[1], detail: '+$2,400' }],
  });
  await goOnline(page);

  await expect(findText(page, 'The options changed. Please choose again.').first()).toBeVisible();
  return { page, pro, project };
}

test('a refused offline approval shows the edited option', async ({ createUser, openPhone }) => {
  const { page } = await approveEditedOption({ createUser, openPhone });
  await expect(findRadio(page, 'Soapstone')).toContainText('+$2,400');
});

test('a refused offline approval can be made again', async ({ createUser, openPhone }) => {
  const { page, pro, project } = await approveEditedOption({ createUser, openPhone });
  await expect(findText(page, '+$2,400')).toBeVisible();
  await approveOption(page, 'Soapstone');
  await expect
    .poll(() => loadTask(pro, project, title))
    .toMatchObject({ decisions: [{ detail: '+$2,400' }] });
  await expect(findText(page, 'Not sent')).toHaveCount(0);
});

test('the wording and the options of an approved selection are locked in the editor', async ({
  createUser,
  openPhone,
}) => {
  const page = await openApprovedSelection({ createUser, openPhone }, 'pro');

  await pressButton(page, 'Edit');

  await expect(findText(page, /^This was approved. Reopen it/)).toBeVisible();
  await expect(findField(page, 'Title')).toHaveCount(0);
  await expect(findButton(page, 'Add option')).toHaveCount(0);
});

test("a team member sees a client's options and cannot approve them", async ({
  createUser,
  openPhone,
}) => {
  const { project, pro, team, client } = await createStaffedProject(createUser);
  await createSelection(pro, project, client);
  const page = await openTaskList(openPhone, team, project);

  await findTaskRow(page, title).click();

  await expect(findText(page, 'Waiting for Priya Shah to choose.')).toBeVisible();
  await expect(page.getByRole('radio')).toHaveCount(0);
});

test('a selection takes no more than 12 options', async ({ createUser, openPhone }) => {
  const { project, pro } = await createStaffedProject(createUser);
  const options = Array.from({ length: 11 }, (_, index) => ({ name: `Stone ${index + 1}` }));
  await pro.createTask(project, { title, options });
  const page = await openTaskList(openPhone, pro, project);
  await openTaskEditor(page, title);

  await pressButton(page, 'Add option');

  await expect(findText(page, 'A selection can have up to 12 options.')).toBeVisible();
  await expect(findButton(page, 'Add option')).toHaveCount(0);
});

test('saving a selection with options as done is refused in view', async ({
  createUser,
  openPhone,
}) => {
  const { project, pro, client } = await createStaffedProject(createUser);
  await createSelection(pro, project, client);
  const page = await openTaskList(openPhone, pro, project);
  await openTaskEditor(page, title);
  await findRadio(page, 'Done').click();
  await pressButton(page, 'Save');
  await expect(findText(page, "This selection can't be saved as Done.")).toBeInViewport();
});

test("an option's photo opens although an earlier option's was deleted", async ({
  createUser,
  openPhone,
}) => {
  const { project, pro } = await createStaffedProject(createUser);
  const options = [];
  for (const name of ['Quartz', 'Soapstone', 'Oak'])
    options.push({ name, mediaId: (await pro.uploadFile(project, createPhoto())).id });
  await pro.createTask(project, { title, type: 'selection', options });
  await pro.request('DELETE', `/media/${options[0].mediaId}`);
  const page = await openTaskList(openPhone, pro, project);
  await findTaskRow(page, title).click();
  await pressButton(page, 'View photo of Soapstone');
  await expect(findText(page, '1 of 2')).toBeVisible();
});
