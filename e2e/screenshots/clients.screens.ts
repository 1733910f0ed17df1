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
} from '../support/actions';
import { createPhoto } from '../support/files';
import {
  choosePostAction,
  createDailyPosts,
  findArticle,
  openFeed,
  openPost,
} from '../support/posts';
import { createStaffedProject } from '../support/projects';
import { captureScreen, demoUsers, expect, test } from './capture';

test("the client's overview", async ({ openPhone }) => {
  const page = await openPhone(demoUsers.priya);
  await expect(findText(page, /needs? you/).first()).toBeVisible();
  await captureScreen(page, 'client-projects');
  await openProject(page, 'Oak St Remodel');
  await expect(findText(page, 'Expected finish')).toBeVisible();
  await captureScreen(page, 'client-overview');
});

test('a question and the weekly update', async ({ openPhone }) => {
  const page = await openPhone(demoUsers.dana);
  await openTab(page, 'Inbox');
  await expect(findText(page, /^Needs reply/)).toBeVisible();
  await captureScreen(page, 'client-needs-reply');
  await pressButton(page, /^Reply to Priya Shah: Looking great/);
  await captureScreen(page, 'client-question');
  await pressButton(page, 'Back');
  await openTab(page, 'Projects');
  await openProject(page, 'Oak St Remodel');
  await pressButton(page, 'Weekly update');
  await findCheckbox(page, /\.jpg$/)
    .first()
    .click();
  await captureScreen(page, 'client-weekly-editor');
  await pressButton(page, 'Cancel');
  await openPost(page, 'Cabinets are set');
  await choosePostAction(page, 'Make a task');
  await captureScreen(page, 'client-post-task');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Back');
  await pressButton(page, 'New post');
  await findCheckbox(page, /^Notify/).click();
  await captureScreen(page, 'client-notify');
});

test('the preview and the cover', async ({ openPhone }) => {
  const page = await openPhone(demoUsers.dana);
  await openProject(page, 'Oak St Remodel');
  await pressButton(page, 'Settings');
  await pressRow(page, 'Preview as a client');
  await captureScreen(page, 'client-preview');
  await openTab(page, 'Tasks');
  await captureScreen(page, 'client-preview-tasks');
  await pressButton(page, 'Back');
  await pressRow(page, 'Cover photo');
  await findRadio(page, /\.jpg$/)
    .nth(1)
    .click();
  await captureScreen(page, 'client-cover');
});

test('the weekly e-mail and new posts out of sight', async ({ createUser, openPhone, stack }) => {
  const { pro, client, project } = await createStaffedProject(createUser);
  await createDailyPosts(pro, project, 12);
  const page = await openFeed(openPhone, client, project);
  await captureScreen(page, 'client-overview-empty');
  await findArticle(page, 'Day 12').hover();
  await page.mouse.wheel(0, 700);
  await expect(findArticle(page, 'Day 12')).not.toBeInViewport();
  const photo = await pro.uploadFile(project, createPhoto('kitchen-cabinets'));
  const text = 'Done:\n• Drywall\n• Shower tile\n\nNext week:\n• Set cabinets, Mar 9 – 11';
  await pro.createPost(project, { kind: 'weekly_update', text, mediaIds: [photo.id] });
  await expect(findButton(page, 'New posts')).toBeVisible();
  await captureScreen(page, 'client-new-posts');

  const findMail = async () =>
    (await stack.server.listMail(client.email)).find(({ subject }) =>
      subject.startsWith('This week'),
    );
  await expect.poll(findMail).toBeDefined();
  const mailPage = await page.context().newPage();
  await mailPage.setContent((await findMail()).html);
  await captureScreen(mailPage, 'client-weekly-mail');
});

test('more than five projects', async ({ createUser, openPhone }) => {
  const pro = await createUser('Dana Reyes');
  const photoNames = ['house-exterior', 'deck-framing', 'bath-tile', 'kitchen-cabinets'];
  const names = [
    'Cedar Ave Roof',
    'Birch Court Deck',
    'Elm St Bath',
    'Oak St Remodel',
    'Harbor Lane Addition',
    'Maple Dr Garage',
  ];
  for (const [index, name] of names.entries()) {
    const project = await pro.createProject(name, {
      siteLabel: `${120 + index * 37} ${name.replace(/ \S+$/, '')}`,
    });
    if (photoNames[index]) await pro.uploadFile(project, createPhoto(photoNames[index]));
    await pro.createTask(project, {
      title: 'Order lumber',
      dueDate: index % 2 ? '2020-01-06' : null,
    });
  }
  const page = await openPhone(pro);
  await captureScreen(page, 'client-projects-compact');
  await fillField(page, 'Find a project', 'walnut');
  await expect(findText(page, 'No projects match')).toBeVisible();
  await captureScreen(page, 'client-projects-no-match');
});
