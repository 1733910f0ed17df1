import {
  fillField,
  findButton,
  findCheckbox,
  findField,
  findRadio,
  openTab,
  pressButton,
} from './support/actions';
import { expect, test } from './support/fixtures';
import { CAMERA_GRANTED, takePhoto } from './support/photos';
import { createStaffedProject } from './support/projects';
import { chooseAssignee, findTaskRow, loadTask, openTaskList } from './support/tasks';

/** Saves two punch items, the second in the form that "Save and add next" leaves. */
async function saveTwoItems({ createUser, openPhone }) {
  const { project, pro, team } = await createStaffedProject(createUser);
  const page = await openTaskList(openPhone, pro, project);
  await pressButton(page, 'New task');
  await openTab(page, 'Punch item');
  await fillField(page, 'Title', 'Touch up the paint');
  await fillField(page, 'Notes', 'Left of the pantry');
  await chooseAssignee(page, 'Marco Ortiz');
  await findRadio(page, 'Kitchen').click();

  await pressButton(page, 'Save and add next');
  await expect(findField(page, 'Title')).toHaveValue('');
  await fillField(page, 'Title', 'Adjust the drawer');
  await pressButton(page, 'Save');
  return { page, project, pro, team };
}

test('each punch item gets a number', async ({ createUser, openPhone }) => {
  const { page } = await saveTwoItems({ createUser, openPhone });
  await expect(findTaskRow(page, 'Touch up the paint')).toContainText('Punch #1');
  await expect(findTaskRow(page, 'Adjust the drawer')).toContainText('Punch #2');
});

test('"Save and add next" keeps the room and the assignee, and not the notes', async ({
  createUser,
  openPhone,
}) => {
  const { project, pro, team } = await saveTwoItems({ createUser, openPhone });
  await expect
    .poll(() => loadTask(pro, project, 'Adjust the drawer'))
    .toMatchObject({ assigneeId: team.id, roomId: project.rooms[0].id, notes: null });
});

test('a walk-through starts each punch item from the camera', async ({ createUser, openPhone }) => {
  const { project, pro } = await createStaffedProject(createUser);
  await pro.createTask(project, { title: 'Caulk the niche', type: 'punch' });
  const page = await openTaskList(openPhone, pro, project, CAMERA_GRANTED);
  await findCheckbox(page, 'Punch').click();

  await pressButton(page, 'Add item with the camera');
  await takePhoto(page);
  await expect(findButton(page, /^Remove photo/)).toBeVisible();
  await fillField(page, 'Title', 'Chipped tile');
  await pressButton(page, 'Save and add next');

  await expect(findButton(page, 'Take photo')).toBeVisible();
  await expect
    .poll(() => loadTask(pro, project, 'Chipped tile'))
    .toMatchObject({ type: 'punch', mediaIds: [expect.any(String)] });
});

test('after an item from the camera, "Save and add next" starts without its photo', async ({
  createUser,
  openPhone,
}) => {
  const { project, pro } = await createStaffedProject(createUser);
  await pro.createTask(project, { title: 'Caulk the niche', type: 'punch' });
  const page = await openTaskList(openPhone, pro, project, CAMERA_GRANTED);
  await findCheckbox(page, 'Punch').click();
  await pressButton(page, 'Add item with the camera');
  await takePhoto(page);
  await expect(findButton(page, 'Remove photo 1')).toBeVisible();
  await fillField(page, 'Title', 'Chipped tile');

  await pressButton(page, 'Save and add next');
  await pressButton(page, 'Close camera');
  await expect(findField(page, 'Title')).toHaveValue('');
  await fillField(page, 'Title', 'Loose hinge');
  await pressButton(page, 'Save');

  await expect
    .poll(() => loadTask(pro, project, 'Loose hinge'))
    .toMatchObject({ type: 'punch', mediaIds: [] });
  // The first item waits for its upload, so it can arrive second.
  await expect
    .poll(() => loadTask(pro, project, 'Chipped tile'))
    .toMatchObject({ mediaIds: [expect.any(String)] });
});

test('a leftover task draft does not take over "Add item"', async ({ createUser, openPhone }) => {
  const { project, pro } = await createStaffedProject(createUser);
  await pro.createTask(project, { title: 'Caulk the niche', type: 'punch' });
  const page = await openTaskList(openPhone, pro, project, CAMERA_GRANTED);
  await pressButton(page, 'New task');
  await fillField(page, 'Title', 'Order the valve');
  await pressButton(page, 'Cancel');
  await findCheckbox(page, 'Punch').click();

  await pressButton(page, 'Add item with the camera');
  await pressButton(page, 'Close camera');

  await expect(findField(page, 'Title')).toHaveValue('');
});
