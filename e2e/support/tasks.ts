import { findButton, findRadio, openProject, pressButton } from './actions';
import { createPhoto } from './files';

export async function openTaskList(openPhone, user, project, contextOptions = {}) {
  const page = await openPhone(user, contextOptions);
  await openProject(page, project.name, 'Tasks');
  return page;
}

/** Finds a task's row. Its accessible name begins with the title and a comma. */
export function findTaskRow(page, title) {
  return page.getByRole('button', { name: `${title}, ` });
}

export async function openTaskEditor(page, title) {
  await findTaskRow(page, title).click();
  await pressButton(page, 'Edit');
}

export async function chooseAssignee(page, name) {
  await pressButton(page, /^Assignee,/);
  await page.getByRole('dialog').getByRole('button', { name }).click();
  await findButton(page, `Assignee, ${name}`).waitFor();
}

/** Sets the editor's "Due date" to `YYYY-MM-DD`, or its "Time" to `HH:mm`, in the picker. */
export function pickDueValue(page, fieldName, value) {
  return pickDate(page, new RegExp(`^${fieldName},`), value);
}

/** Opens a date or time picker with the button `buttonName`, and confirms `value`. */
export async function pickDate(page, buttonName, value) {
  await pressButton(page, buttonName);
  await page.getByRole('dialog').locator('input').fill(value);
  await pressButton(page.getByRole('dialog'), 'Done');
  await page.getByRole('dialog').waitFor({ state: 'hidden' });
}

export async function chooseAudience(page, name) {
  await pressButton(page, 'Change audience');
  await pressButton(page.getByRole('dialog'), new RegExp(`^${name}`));
}

export async function approveOption(page, name) {
  await findRadio(page, name).click();
  await pressButton(page, `Approve ${name}`);
  await pressButton(page, 'Approve');
}

/** Creates the selection "Countertop" with two options. The first has a photo. */
export async function createSelection(user, project, assignee) {
  const photo = await user.uploadFile(project, createPhoto('countertop-quartz'), {
    isAttachment: 'true',
  });
  return user.createTask(project, {
    title: 'Countertop',
    assigneeId: assignee.id,
    options: [
      { name: 'White quartz', detail: 'Included', mediaId: photo.id },
      { name: 'Soapstone', detail: '+$1,850' },
    ],
  });
}

/** Returns the server's copy of the task called `title`. */
export async function loadTask(user, project, title) {
  return (await user.listItems(project, 'tasks')).find(task => task.title === title);
}

/** Returns the array that collects the bodies of the phone's task updates. */
export async function recordTaskUpdates(page) {
  const bodies = [];
  await page.route('**/tasks/*', route => {
    if (route.request().method() === 'PATCH') bodies.push(route.request().postDataJSON());
    return route.fallback();
  });
  return bodies;
}
