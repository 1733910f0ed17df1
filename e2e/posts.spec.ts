import { fillField, findButton, findField, findText, pressButton } from './support/actions';
import { goOffline, goOnline } from './support/network';
import {
  choosePostAction,
  createComment,
  expect,
  findArticle,
  openCompose,
  openFeed,
  openPost,
  test,
} from './support/posts';

test('a post without a room and a category is refused and keeps its text', async ({
  workspace,
  openPhone,
}) => {
  const page = await openFeed(openPhone, workspace.team, workspace.project);
  await pressButton(page, 'New post');
  await fillField(page, 'Post text', 'Sink is in.');
  await pressButton(page, 'Post');
  await expect(page.getByRole('alert')).toHaveText(['Choose a room.', 'Choose a category.']);
  await expect(findField(page, 'Post text')).toHaveValue('Sink is in.');
});

test('a post whose room was deleted meanwhile asks for another', async ({
  workspace,
  openPhone,
}) => {
  const { project, pro, team } = workspace;
  const page = await openCompose(openPhone, team, project);
  await fillField(page, 'Post text', 'Sink is in.');
  const kitchen = project.rooms.find(room => room.name === 'Kitchen');
  await pro.request('DELETE', `/projects/${project.id}/labels/${kitchen.id}`);
  await expect(findText(page, 'Kitchen')).toHaveCount(0);
  await pressButton(page, 'Post');
  await expect(page.getByRole('alert')).toHaveText('Choose a room.');
});

test('text over the limit is reported while typing', async ({ workspace, openPhone }) => {
  const page = await openCompose(openPhone, workspace.team, workspace.project);
  await fillField(page, 'Post text', 'word '.repeat(2001));
  await expect(page.getByRole('alert')).toHaveText('Use 10,000 characters or fewer.');
});

test('picking a member after "@" mentions them', async ({ workspace, openPhone }) => {
  const page = await openCompose(openPhone, workspace.pro, workspace.project);
  await findField(page, 'Post text').pressSequentially('Ready for @sh');
  await pressButton(page, 'Mention Priya Shah, Client');
  await page.keyboard.type('today');
  await pressButton(page, 'Post');
  await expect
    .poll(() => workspace.pro.listItems(workspace.project, 'posts'))
    .toMatchObject([
      { text: 'Ready for @Priya Shah today', mentionedUserIds: [workspace.client.id] },
    ]);
  await expect(findText(page, '@Priya Shah')).toHaveCSS('color', 'rgb(37, 99, 235)');
});

/** Opens a post that the server refused, because it mentions a member who was removed meanwhile. */
async function openRefusedPost({ pro, team, client, project }, openPhone) {
  const page = await openCompose(openPhone, team, project);
  await goOffline(page);
  await fillField(page, 'Post text', 'Ready for @Priya Shah');
  await pressButton(page, 'Post');
  await pro.request('DELETE', `/projects/${project.id}/members/${client.id}`);
  await goOnline(page);
  await expect(findArticle(page, 'Ready for')).toContainText('Not sent');
  await openPost(page, 'Ready for');
  return page;
}

test('a refused post gives the reason', async ({ workspace, openPhone }) => {
  const page = await openRefusedPost(workspace, openPhone);
  await expect(page.getByRole('alert')).toContainText('Only people in this project');
});

test('a post that is refused for mentioning a former member is sent after an edit', async ({
  workspace,
  openPhone,
}) => {
  const { pro, project } = workspace;
  const page = await openRefusedPost(workspace, openPhone);
  await choosePostAction(page, 'Edit post');
  await expect(findText(page, 'Including any client you invite')).toBeVisible();
  await pressButton(page, 'Save');

  await expect
    .poll(() => pro.listItems(project, 'posts'))
    .toMatchObject([{ text: 'Ready for @Priya Shah', mentionedUserIds: [] }]);
});

test('a link in a post opens its address', async ({ workspace, openPhone, stack }) => {
  const url = `${stack.appUrl}?spec=1`;
  await workspace.pro.createPost(workspace.project, { text: `The spec is at ${url}.` });
  const page = await openFeed(openPhone, workspace.team, workspace.project);
  const [linkedPage] = await Promise.all([
    page.context().waitForEvent('page'),
    page.getByRole('link').click(),
  ]);
  await expect(linkedPage).toHaveURL(url);
});

test('long text is clamped in the feed and complete in the detail', async ({
  workspace,
  openPhone,
}) => {
  const text = Array.from({ length: 20 }, (_, index) => `Item ${index}`).join('\n');
  await workspace.pro.createPost(workspace.project, { text });
  const page = await openFeed(openPhone, workspace.team, workspace.project);
  const getTextHeight = async () => (await findText(page, /Item 19/).boundingBox()).height;
  const clampedHeight = await getTextHeight();
  await findText(page, 'Read more').click();
  await expect(findField(page, 'Comment')).toBeVisible();
  expect(await getTextHeight()).toBeGreaterThan(clampedHeight * 3);
});

test.describe('editing and deleting', () => {
  async function openOwnPost({ workspace, openPhone }) {
    const post = await workspace.team.createPost(workspace.project, { text: 'Sink is in.' });
    const page = await openFeed(openPhone, workspace.team, workspace.project);
    await openPost(page, post.text);
    return { page, post };
  }

  test('the author edits a post', async ({ workspace, openPhone }) => {
    const { page } = await openOwnPost({ workspace, openPhone });
    await choosePostAction(page, 'Edit post');
    await fillField(page, 'Post text', 'Sink and tap are in.');
    await pressButton(page, 'Save');
    await expect(findText(page, /· Edited$/)).toBeVisible();
    await expect
      .poll(() => workspace.pro.listItems(workspace.project, 'posts'))
      .toMatchObject([{ text: 'Sink and tap are in.' }]);
  });

  test('cancelling an edit asks before it discards the text', async ({ workspace, openPhone }) => {
    const { page } = await openOwnPost({ workspace, openPhone });
    await choosePostAction(page, 'Edit post');
    await fillField(page, 'Post text', 'Sink and tap are in.');
    await pressButton(page, 'Cancel');
    await pressButton(page, 'Keep editing');
    await expect(findField(page, 'Post text')).toHaveValue('Sink and tap are in.');
    await pressButton(page, 'Cancel');
    await pressButton(page, 'Discard');
    await expect(findText(page, 'Sink is in.')).toBeVisible();
  });

  test('the author deletes a post', async ({ workspace, openPhone }) => {
    const { page } = await openOwnPost({ workspace, openPhone });
    await choosePostAction(page, 'Delete post');
    await pressButton(page, 'Delete');
    await expect(findText(page, 'No posts yet')).toBeVisible();
    await expect.poll(() => workspace.pro.listItems(workspace.project, 'posts')).toEqual([]);
  });

  test('a post that is deleted while open says so', async ({ workspace, openPhone }) => {
    const { page, post } = await openOwnPost({ workspace, openPhone });
    await workspace.pro.request('DELETE', `/posts/${post.id}`);
    await expect(findText(page, 'This item was deleted')).toBeVisible();
  });

  test('a comment typed on a post that is deleted meanwhile can become a post', async ({
    workspace,
    openPhone,
  }) => {
    const { page, post } = await openOwnPost({ workspace, openPhone });
    await fillField(page, 'Comment', 'The trap still leaks.');
    await workspace.pro.request('DELETE', `/posts/${post.id}`);
    await pressButton(page, 'Turn my comment into a post');
    await expect(findField(page, 'Post text')).toHaveValue('The trap still leaks.');
  });

  test('the edit of a post that is deleted meanwhile becomes a draft', async ({
    workspace,
    openPhone,
  }) => {
    const { page, post } = await openOwnPost({ workspace, openPhone });
    await choosePostAction(page, 'Edit post');
    await fillField(page, 'Post text', 'Sink and tap are in.');
    await workspace.pro.request('DELETE', `/posts/${post.id}`);
    await expect(page.getByRole('alert')).toContainText('This item was deleted');
    await pressButton(page, 'Save');
    await pressButton(page, 'Go back');
    await pressButton(page, 'New post');
    await expect(findField(page, 'Post text')).toHaveValue('Sink and tap are in.');
  });

  test("a client has no actions on another member's post", async ({ workspace, openPhone }) => {
    await workspace.team.createPost(workspace.project, { text: 'Sink is in.' });
    const page = await openFeed(openPhone, workspace.client, workspace.project);
    await openPost(page, 'Sink is in.');
    await expect(findField(page, 'Comment')).toBeVisible();
    await expect(findButton(page, 'Post actions')).toHaveCount(0);
  });

  test('an archived project has no actions and no comment field', async ({
    workspace,
    openPhone,
  }) => {
    const { page } = await openOwnPost({ workspace, openPhone });
    await workspace.pro.request('PATCH', `/projects/${workspace.project.id}`, { archived: true });
    await expect(findText(page, /comments are closed/)).toBeVisible();
    await expect(findField(page, 'Comment')).toHaveCount(0);
    await expect(findButton(page, 'Post actions')).toHaveCount(0);
  });
});

test.describe('team only', () => {
  test('a team-only post is marked, and the client does not receive it', async ({
    workspace,
    openPhone,
  }) => {
    const page = await openCompose(openPhone, workspace.team, workspace.project);
    await fillField(page, 'Post text', 'The quote is high.');
    await expect(findText(page, 'Including your client, Priya Shah')).toBeVisible();
    await pressButton(page, 'Change audience');
    await pressButton(page, /^Team only/);
    await expect(findText(page, 'Everyone can see this')).toHaveCount(0);
    await pressButton(page, 'Post');
    await expect(findArticle(page, 'The quote is high.')).toContainText('Team only');
    await expect.poll(() => workspace.pro.listItems(workspace.project, 'posts')).toHaveLength(1);
    expect(await workspace.client.listItems(workspace.project, 'posts')).toEqual([]);
  });

  test('the mention picker of a team-only thread offers no client', async ({
    workspace,
    openPhone,
  }) => {
    await workspace.pro.createPost(workspace.project, {
      text: 'The quote is high.',
      visibility: 'team',
    });
    const page = await openFeed(openPhone, workspace.team, workspace.project);
    await openPost(page, 'The quote is high.');
    await fillField(page, 'Comment', '@');
    await expect(findButton(page, /^Mention /)).toHaveText([/Dana Reyes/]);
  });

  test("a Pro hides another member's post, which leaves the client's open phone", async ({
    workspace,
    openPhone,
  }) => {
    await workspace.team.createPost(workspace.project, { text: 'The quote is high.' });
    const clientPage = await openFeed(openPhone, workspace.client, workspace.project);
    await expect(findArticle(clientPage, 'The quote is high.')).toBeVisible();
    const page = await openFeed(openPhone, workspace.pro, workspace.project);
    await openPost(page, 'The quote is high.');
    await choosePostAction(page, /^Make team only/);
    await expect(findText(clientPage, 'No posts yet')).toBeVisible();
  });

  test('showing a post to everyone asks first, and then reveals its comments', async ({
    workspace,
    openPhone,
  }) => {
    const post = await workspace.pro.createPost(workspace.project, {
      text: 'Quote',
      visibility: 'team',
    });
    await createComment(workspace.team, post, 'It is fair.');
    const page = await openFeed(openPhone, workspace.pro, workspace.project);
    await openPost(page, 'Quote');
    await choosePostAction(page, /^Show to everyone/);
    await expect(findText(page, /Priya Shah will see it, along with its comments/)).toBeVisible();
    expect(await workspace.client.listItems(workspace.project, 'posts')).toEqual([]);
    await pressButton(page, 'Show to everyone');
    await expect
      .poll(() => workspace.client.listItems(workspace.project, 'comments'))
      .toHaveLength(1);
  });
});
