import {
  fillField,
  findButton,
  findCheckbox,
  findHeading,
  findText,
  openProject,
  pressButton,
  pressRow,
} from './support/actions';
import {
  chooseLabels,
  createDailyPosts,
  expect,
  findArticle,
  openFeed,
  test,
} from './support/posts';

/** Finds the elements with `text` that are mounted and hidden. */
function findHiddenText(page, text) {
  return page.getByText(text, { exact: true }).filter({ visible: false });
}

/** Goes back to the projects list, and waits until the feed with `postText` is prerendered. */
async function leaveProject(page, postText) {
  await pressButton(page, 'Back');
  await expect(findHeading(page, 'Projects')).toBeVisible();
  await expect(findHiddenText(page, postText)).toHaveCount(1);
}

test('a post that arrives in a prerendered project stays unread', async ({
  workspace,
  openPhone,
}) => {
  const { pro, team, project } = workspace;
  await pro.createPost(project, { text: 'Framing is done' });
  const page = await openFeed(openPhone, pro, project);
  await leaveProject(page, 'Framing is done');

  await team.createPost(project, { text: 'Drywall starts' });

  await expect(findHiddenText(page, 'Drywall starts')).toHaveCount(1);
  await expect(findText(page, '1 new')).toBeVisible();
});

test('opening a prerendered project marks its posts as read', async ({ workspace, openPhone }) => {
  const { pro, team, project } = workspace;
  await pro.createPost(project, { text: 'Framing is done' });
  const page = await openFeed(openPhone, pro, project);
  await leaveProject(page, 'Framing is done');
  await team.createPost(project, { text: 'Drywall starts' });
  await expect(findText(page, '1 new')).toBeVisible();

  await pressRow(page, project.name);
  await expect(findArticle(page, 'Drywall starts')).toBeVisible();
  await leaveProject(page, 'Framing is done');

  await expect(findText(page, '1 new')).toHaveCount(0);
});

test('a long prerendered feed opens at a post that arrived meanwhile', async ({
  workspace,
  openPhone,
}) => {
  const { pro, team, project } = workspace;
  await createDailyPosts(pro, project, 20);
  const page = await openFeed(openPhone, pro, project);
  await leaveProject(page, 'Day 20');
  await team.createPost(project, { text: 'Drywall starts' });
  await expect(findHiddenText(page, 'Drywall starts')).toHaveCount(1);

  await pressRow(page, project.name);

  await expect(findArticle(page, 'Drywall starts')).toBeInViewport({ ratio: 1 });
});

test('each recent project opens with its own posts', async ({ workspace, openPhone }) => {
  const { pro, project } = workspace;
  const otherProject = await pro.createProject('Elm Ave Deck');
  await pro.createPost(project, { text: 'Framing is done' });
  await pro.createPost(otherProject, { text: 'Footings are poured' });
  const page = await openFeed(openPhone, pro, project);
  await leaveProject(page, 'Framing is done');
  await pressRow(page, otherProject.name);
  await leaveProject(page, 'Framing is done');

  await pressRow(page, project.name);

  await expect(page.getByRole('article')).toHaveText([/Framing is done/]);
});

test('a removed member keeps no prerendered post', async ({ workspace, openPhone }) => {
  const { pro, team, project } = workspace;
  await pro.createPost(project, { text: 'Framing is done' });
  const page = await openFeed(openPhone, team, project);
  await leaveProject(page, 'Framing is done');

  await pro.request('DELETE', `/projects/${project.id}/members/${team.id}`);

  await expect(page.getByText('Framing is done')).toHaveCount(0);
});

test("a quick filter's prerendered list follows a change of the tasks", async ({
  workspace,
  openPhone,
}) => {
  const { pro, project } = workspace;
  await pro.createTask(project, { title: 'Touch up paint', type: 'punch' });
  const page = await openPhone(pro);
  await openProject(page, project.name, 'Tasks');
  await expect(findHiddenText(page, 'Punch list')).toHaveCount(1);
  await pro.createTask(project, { title: 'Caulk the tub', type: 'punch' });
  await expect(findButton(page, /^Caulk the tub/)).toBeVisible();

  await findCheckbox(page, 'Punch').click();

  await expect(findText(page, '0 of 2 done')).toBeVisible();
});

/** Writes a post in a feed that has another, and waits until the draft is prerendered. */
async function composePost({ workspace, openPhone }) {
  const { pro, project } = workspace;
  await pro.createPost(project, { text: 'Framing is done' });
  const page = await openFeed(openPhone, pro, project);
  await pressButton(page, 'New post');
  await chooseLabels(page, 'Kitchen', 'Plumbing');
  await fillField(page, 'Post text', 'Sink is in');
  await expect(page.locator('article', { hasText: 'Sink is in' })).toHaveCount(1);
  return page;
}

test('a cancelled post is not in the feed', async ({ workspace, openPhone }) => {
  const page = await composePost({ workspace, openPhone });
  await pressButton(page, 'Cancel');
  await expect(page.getByRole('article')).toHaveText([/Framing is done/]);
});

test('a post that is edited after its prerender shows its final text once', async ({
  workspace,
  openPhone,
}) => {
  const page = await composePost({ workspace, openPhone });
  await fillField(page, 'Post text', 'Tub is in');
  await pressButton(page, 'Post');
  await expect(page.getByRole('article')).toHaveText([/Tub is in/, /Framing is done/]);
});
