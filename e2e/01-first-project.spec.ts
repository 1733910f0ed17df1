import { fillField, findText, openTab, pressButton } from './support/actions';
import { expect, test } from './support/fixtures';

test('check 1: a new account creates its first project, which opens empty', async ({
  createUser,
  openPhone,
}) => {
  const page = await openPhone(await createUser('Dana Reyes'));

  await pressButton(page, 'Create your first project');
  await fillField(page, 'Project name', 'Oak St Remodel');
  await pressButton(page, 'Create');

  await expect(findText(page, 'No posts yet')).toBeVisible();
  await openTab(page, 'Tasks');
  await expect(findText(page, 'No tasks yet')).toBeVisible();
  await openTab(page, 'Docs');
  await expect(findText(page, 'No documents yet')).toBeVisible();
  await pressButton(page, 'Back');
  await expect(page.getByRole('button', { name: 'Oak St Remodel' })).toBeVisible();
});
