import { findText, openProject, pressButton } from './support/actions';
import { expect, test } from './support/fixtures';
import { openFeed } from './support/posts';

async function createFilteredFeed({ createUser, openPhone }, optionNames) {
  const pro = await createUser('Dana Reyes');
  const project = await pro.createProject();
  await pro.createPost(project, { text: 'Sink is in.', room: 'Kitchen', category: 'Plumbing' });
  await pro.createPost(project, { text: 'Niche is set.', room: 'Bath', category: 'Tile' });
  const page = await openFeed(openPhone, pro, project);
  await expect(page.getByRole('article')).toHaveCount(2);
  await pressButton(page, 'Filter');
  for (const name of optionNames) await page.getByRole('checkbox', { name }).click();
  await pressButton(page, /^Show \d+ posts?$/);
  await expect(findText(page, 'Filter posts')).toHaveCount(0);
  return { page, project };
}

test('check 3: the room filter shows only its posts, and Clear shows all', async ({
  createUser,
  openPhone,
}) => {
  const { page } = await createFilteredFeed({ createUser, openPhone }, ['Kitchen']);
  await expect(findText(page, 'Sink is in.')).toBeVisible();
  await expect(findText(page, 'Niche is set.')).toHaveCount(0);

  await pressButton(page, 'Clear');

  await expect(findText(page, 'Sink is in.')).toBeVisible();
  await expect(findText(page, 'Niche is set.')).toBeVisible();
});

test('a room and a category that no post combines show "No posts match"', async ({
  createUser,
  openPhone,
}) => {
  const { page } = await createFilteredFeed({ createUser, openPhone }, ['Kitchen', 'Tile']);
  await expect(findText(page, 'No posts match')).toBeVisible();
});

test('the filter is still active after leaving the project', async ({ createUser, openPhone }) => {
  const { page, project } = await createFilteredFeed({ createUser, openPhone }, ['Bath']);
  await pressButton(page, 'Back');
  await openProject(page, project.name);
  await expect(page.getByRole('article')).toHaveText([/Niche is set/]);
});

test("Compose preselects the filter's room and the last used category", async ({
  createUser,
  openPhone,
}) => {
  const { page } = await createFilteredFeed({ createUser, openPhone }, ['Kitchen']);
  await pressButton(page, 'New post');
  await expect(page.getByRole('radio', { checked: true })).toHaveText(['Kitchen', 'Tile']);
});
