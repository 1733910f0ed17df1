import { fillField, findButton, findCheckbox, findText, pressButton } from './support/actions';
import { expect, test } from './support/fixtures';
import { goOffline, goOnline } from './support/network';
import { CAMERA_GRANTED, takePhoto } from './support/photos';
import { createStaffedProject } from './support/projects';
import { findTaskRow, loadTask, openTaskList } from './support/tasks';

const TITLE = 'Grout haze';

async function createPunchItem(createUser) {
  const people = await createStaffedProject(createUser);
  const { project, pro, team } = people;
  const task = await pro.createTask(project, { title: TITLE, type: 'punch', assigneeId: team.id });
  const setStatus = status => team.request('PATCH', `/tasks/${task.id}`, { status });
  return { ...people, setStatus };
}

async function openFixCheck(openPhone, pro, project) {
  const page = await openTaskList(openPhone, pro, project);
  await findCheckbox(page, 'Punch').click();
  await pressButton(page, 'Check 1 fix');
  return page;
}

test('a fix that is photographed offline reaches the Pro, who sends it back', async ({
  createUser,
  openPhone,
}) => {
  const { project, pro, team } = await createPunchItem(createUser);
  const teamPage = await openTaskList(openPhone, team, project, CAMERA_GRANTED);
  await findCheckbox(teamPage, TITLE).waitFor();
  await goOffline(teamPage);
  await findCheckbox(teamPage, TITLE).click();
  await takePhoto(teamPage);
  await fillField(teamPage, 'Note (optional)', 'Cleaned and sealed.');
  await pressButton(teamPage, 'Mark as done');
  await expect(findTaskRow(teamPage, TITLE)).toContainText('To check');
  await goOnline(teamPage);

  const proPage = await openFixCheck(openPhone, pro, project);
  await expect(findButton(proPage, 'View the after photo')).toBeVisible();
  await expect(findText(proPage, '“Cleaned and sealed.”')).toBeVisible();
  await pressButton(proPage, 'Send back');
  await fillField(proPage, 'What still needs fixing?', 'Top corner');
  await pressButton(proPage, 'Send back to Marco');

  await findTaskRow(teamPage, TITLE).filter({ hasText: 'Sent back' }).click();
  await expect(findText(teamPage, 'Dana Reyes sent this back: “Top corner”')).toBeVisible();
});

test('an acceptance made offline does not accept a later fix', async ({
  createUser,
  openPhone,
}) => {
  const { project, pro, setStatus } = await createPunchItem(createUser);
  await setStatus('done');
  const page = await openFixCheck(openPhone, pro, project);
  await goOffline(page);
  await pressButton(page, 'Accept');
  await expect(findText(page, '1 of 1 accepted')).toBeVisible();
  await setStatus('open');
  await setStatus('done');
  const refusal = page.waitForResponse(response => response.status() === 409);

  await goOnline(page);
  await refusal;

  await expect(findText(page, '0 of 1 accepted · 1 to check')).toBeVisible();
  await pressButton(page, 'Check 1 fix');
  await pressButton(page, 'Accept');
  await expect
    .poll(() => loadTask(pro, project, TITLE))
    .toMatchObject({ isToCheck: false, review: { fixNumber: 2 } });
});
