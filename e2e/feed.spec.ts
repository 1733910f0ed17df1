import { fillField, findButton, findText, openTab, pressButton } from './support/actions';
import {
  chooseLabels,
  createDailyPosts,
  expect,
  findArticle,
  openFeed,
  test,
} from './support/posts';

for (const [position, offset] of [
  ['at its top', 0],
  ['scrolled down', 1500],
]) {
  test(`the user's new post is in view in a feed that was ${position}`, async ({
    workspace,
    openPhone,
  }) => {
    const { pro, project } = workspace;
    await createDailyPosts(pro, project, 20);
    const page = await openFeed(openPhone, pro, project);
    await findArticle(page, 'Day 20').hover();
    await page.mouse.wheel(0, offset);
    await pressButton(page, 'New post');
    await fillField(page, 'Post text', 'Sink is in.');
    await chooseLabels(page, 'Kitchen', 'Plumbing');

    await pressButton(page, 'Post');

    await expect(findArticle(page, 'Sink is in.')).toBeInViewport({ ratio: 1 });
  });
}

test('a project without posts offers no filter', async ({ workspace, openPhone }) => {
  const page = await openFeed(openPhone, workspace.pro, workspace.project);
  await expect(findButton(page, 'Write the first post')).toBeVisible();
  await expect(findButton(page, 'Filter')).toHaveCount(0);
});

async function openScrolledFeed(openPhone, { pro, project }) {
  await createDailyPosts(pro, project, 20);
  const page = await openFeed(openPhone, pro, project);
  await findArticle(page, 'Day 20').hover();
  await page.mouse.wheel(0, 300);
  await expect(findArticle(page, 'Day 20')).not.toBeInViewport();
  return page;
}

test('a post that arrives does not move a feed that is scrolled down', async ({
  workspace,
  openPhone,
}) => {
  const { team, project } = workspace;
  const page = await openScrolledFeed(openPhone, workspace);
  const boxBefore = await findArticle(page, 'Day 16').boundingBox();

  await team.createPost(project, { text: 'Drywall starts' });
  await pressButton(page, 'Filter');
  await pressButton(page, 'Show 21 posts');

  expect(await findArticle(page, 'Day 16').boundingBox()).toEqual(boxBefore);
});

test('the feed keeps its scroll position behind another tab', async ({ workspace, openPhone }) => {
  const page = await openScrolledFeed(openPhone, workspace);
  const boxBefore = await findArticle(page, 'Day 16').boundingBox();

  await openTab(page, 'Tasks');
  await expect(findText(page, 'No tasks yet')).toBeVisible();
  await openTab(page, 'Posts');

  expect(await findArticle(page, 'Day 16').boundingBox()).toEqual(boxBefore);
});
