import { openAccountRow } from './support/accounts';
import { fillField, findText, openProject, pressButton, pressRow } from './support/actions';
import { expect, test } from './support/fixtures';

test('a Pro deletes an archived project and restores it from Account', async ({
  createUser,
  openPhone,
}) => {
  const pro = await createUser('Dana Reyes');
  const project = await pro.createProject();
  await pro.request('PATCH', `/projects/${project.id}`, { archived: true });
  const page = await openPhone(pro);
  await openProject(page, project.name);
  await pressButton(page, 'Settings');
  await pressRow(page, 'Delete project');
  await fillField(page, "Type the project's name", project.name);
  await pressButton(page, 'Delete for everyone');
  await expect(findText(page, 'Every job gets its own space')).toBeVisible();

  await openAccountRow(page, 'Deleted projects');
  await pressButton(page, `Restore ${project.name}`);

  await expect(findText(page, 'Nothing to restore')).toBeVisible();
  expect((await pro.request('GET', '/projects')).items).toHaveLength(1);
});
