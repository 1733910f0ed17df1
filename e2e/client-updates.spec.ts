import {
  fillField,
  findButton,
  findCheckbox,
  findRadio,
  findText,
  openProject,
  openTab,
  pressButton,
  pressRow,
} from './support/actions';
import { createPhoto } from './support/files';
import { goOffline, goOnline } from './support/network';
import {
  choosePostAction,
  createComment,
  createDailyPosts,
  expect,
  findArticle,
  openCompose,
  openFeed,
  sendComment,
  test,
} from './support/posts';

const findOverview = page => page.getByRole('region', { name: 'Overview' });
const findNeedsReply = page => page.getByRole('group', { name: 'Needs reply' });
const loadSummary = (user, project) => user.request('GET', `/projects/${project.id}`);

test("a client's question becomes a signed change order, a moved finish date and the weekly e-mail", async ({
  workspace,
  openPhone,
  stack,
}) => {
  const { pro, client, project } = workspace;
  await pro.createTask(project, { title: 'Paint', startDate: '2035-03-05', dueDate: '2035-03-07' });
  await pro.createTask(project, {
    title: 'SECRET margin',
    dueDate: '2035-06-01',
    visibility: 'team',
  });
  await pro.uploadFile(project, createPhoto('bath-tile'));
  await pro.uploadFile(project, createPhoto('wall-framing'), { visibility: 'team' });

  const clientPage = await openFeed(openPhone, client, project);
  await expect(findOverview(clientPage)).toContainText('Wed, Mar 7');
  await pressButton(clientPage, 'New post');
  await fillField(clientPage, 'Post text', 'Can we add a pot filler?');
  await pressButton(clientPage, 'Post');

  const proPage = await openPhone(pro);
  await openTab(proPage, 'Inbox');
  await pressButton(findNeedsReply(proPage), /^Reply to Priya Shah/);
  await sendComment(proPage, 'Yes. The price follows.');
  await choosePostAction(proPage, 'Make a change order');
  await fillField(proPage, 'Title', 'Pot filler');
  await fillField(proPage, 'Price', '1,450');
  await fillField(proPage, 'Working days added', '2');
  await pressButton(proPage, 'Save');

  await pressButton(findOverview(clientPage), /1 thing needs you/);
  await expect(findButton(clientPage, 'From a post by Priya Shah')).toBeVisible();
  await fillField(clientPage, 'Type your name to sign', 'Priya Shah');
  await pressButton(clientPage, 'Approve +$1,450.00');
  await pressButton(clientPage, 'Back');
  await expect(findOverview(clientPage)).toContainText('+$1,450');

  await pressRow(proPage, 'Change order from this post');
  await pressButton(proPage, 'Move the schedule');
  await pressButton(proPage, /^Move \d+ task/);
  await expect(findOverview(clientPage)).toContainText('Fri, Mar 9');

  await pressButton(proPage, 'Back');
  await pressButton(proPage, 'Back');
  await expect(findNeedsReply(proPage)).toHaveCount(0);
  await openTab(proPage, 'Projects');
  await openProject(proPage, project.name);
  await pressButton(proPage, 'Weekly update');
  await expect(findCheckbox(proPage, /\.jpg$/)).toHaveCount(1);
  await findCheckbox(proPage, 'bath-tile.jpg').click();
  await pressButton(proPage, 'Post');
  await expect(findArticle(proPage, 'Weekly update')).toContainText('Seen by Priya Shah');

  const findMail = async () =>
    (await stack.server.listMail(client.email)).find(({ subject }) =>
      subject.startsWith('This week'),
    );
  await expect.poll(findMail).toBeDefined();
  const { text, html } = await findMail();
  expect(text).toContain('Expected finish: now Fri, Mar 9, 2035, was Mar 7, 2035');
  expect(html.match(/src="data:image\/jpeg/g)).toHaveLength(1);
  expect(text + html).not.toContain('SECRET');
});

test('a question that is dismissed offline stays dismissed', async ({ workspace, openPhone }) => {
  const { pro, client, project } = workspace;
  await client.createPost(project, { text: 'Thank you!' });
  const page = await openPhone(pro);
  await openTab(page, 'Inbox');
  await expect(findNeedsReply(page)).toBeVisible();
  await goOffline(page);

  await pressButton(page, 'Dismiss the message from Priya Shah');

  await expect(findNeedsReply(page)).toHaveCount(0);
  await goOnline(page);
  await expect.poll(async () => (await loadSummary(pro, project)).questions).toEqual([]);
});

test('a post that arrives out of sight stays unread until the cue is pressed', async ({
  workspace,
  openPhone,
}) => {
  const { pro, team, project } = workspace;
  await createDailyPosts(pro, project, 20);
  const page = await openFeed(openPhone, pro, project);
  await findArticle(page, 'Day 20').hover();
  await page.mouse.wheel(0, 600);
  await expect(findArticle(page, 'Day 20')).not.toBeInViewport();

  await team.createPost(project, { text: 'Sink is in.' });
  await expect(findButton(page, 'New posts')).toBeVisible();
  expect((await loadSummary(pro, project)).unreadCount).toBe(1);

  await pressButton(page, 'New posts');
  await expect(findArticle(page, 'Sink is in.')).toBeInViewport();
  await expect.poll(async () => (await loadSummary(pro, project)).unreadCount).toBe(0);
});

test('a comment opened from the Inbox is in view, and its thread counts as read', async ({
  workspace,
  openPhone,
}) => {
  const { pro, team, project } = workspace;
  const post = await team.createPost(project, { text: 'Framing' });
  for (let number = 1; number <= 40; number++)
    await createComment(team, post, `Note ${number}.`, {
      mentionedUserIds: number === 25 ? [pro.id] : [],
    });
  await team.createPost(project, { text: 'Not opened' });
  const page = await openPhone(pro);
  await openTab(page, 'Inbox');

  await pressRow(page, 'mentioned you');

  await expect(findArticle(page, 'Note 25.')).toBeInViewport();
  await expect.poll(async () => (await loadSummary(pro, project)).unreadCount).toBe(1);
});

test('the author of a post that notifies the client learns when it is seen', async ({
  workspace,
  openPhone,
}) => {
  const { pro, client, project } = workspace;
  const page = await openCompose(openPhone, pro, project);
  await fillField(page, 'Post text', 'Water is off until noon.');
  await findCheckbox(page, 'Notify Priya Shah').click();
  await pressButton(page, 'Post');
  await expect(findText(page, 'Not seen yet by Priya Shah')).toBeVisible();

  await openFeed(openPhone, client, project);

  await expect(findText(page, 'Seen by Priya Shah')).toBeVisible();
});

test("a client's card counts their own tasks, and Tasks opens on them", async ({
  workspace,
  openPhone,
}) => {
  const { pro, client, project } = workspace;
  await pro.createTask(project, { title: 'Paint' });
  await pro.createTask(project, { title: 'Clear the garage', assigneeId: client.id });
  const page = await openPhone(client);
  await expect(findText(page, '1 thing needs you')).toBeVisible();
  await openProject(page, project.name, 'Tasks');
  await expect(findCheckbox(page, 'Clear the garage')).toBeVisible();
  await expect(findCheckbox(page, 'Paint')).toHaveCount(0);
});

test("a Pro's preview as a client holds nothing team-only", async ({ workspace, openPhone }) => {
  const { pro, project } = workspace;
  const quote = await pro.uploadFile(
    project,
    { name: 'SECRET.txt', buffer: Buffer.from('8,400') },
    { visibility: 'team' },
  );
  await pro.createPost(project, { text: 'SECRET', visibility: 'team' });
  await pro.createPost(project, { text: 'Quote received', mediaIds: [quote.id] });
  await pro.createTask(project, { title: 'SECRET', status: 'in_progress', visibility: 'team' });
  const page = await openFeed(openPhone, pro, project);
  await pressButton(page, 'Settings');
  await pressRow(page, 'Preview as a client');
  await expect(findArticle(page, 'Quote received')).toBeVisible();
  for (const tabName of ['Posts', 'Tasks', 'Docs']) {
    await openTab(page, tabName);
    await expect(findText(page, /SECRET/)).toHaveCount(0);
  }
});

test('a Pro chooses the cover', async ({ workspace, openPhone }) => {
  const { pro, client, project } = workspace;
  const photo = await pro.uploadFile(project, createPhoto('house-exterior'));
  await pro.uploadFile(project, createPhoto('bath-tile'));
  const page = await openFeed(openPhone, pro, project);
  await pressButton(page, 'Settings');
  await pressRow(page, 'Cover photo');
  await findRadio(page, 'house-exterior.jpg').click();
  await pressButton(page, 'Save');
  await expect.poll(async () => (await loadSummary(client, project)).cover.id).toBe(photo.id);
});
