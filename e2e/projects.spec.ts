import {
  fillField,
  findButton,
  findText,
  openProject,
  pressButton,
  pressRow,
} from './support/actions';
import { expect, test as base } from './support/fixtures';
import { goOffline, goOnline } from './support/network';

const test = base.extend({
  pro: async ({ createUser }, use) => use(await createUser('Dana Reyes')),
  project: async ({ pro }, use) => use(await pro.createProject()),
  crew: async ({ createUser, pro, project }, use) => {
    const crew = await createUser('Marco Ortiz');
    await pro.addMember(project, crew, 'team');
    await use(crew);
  },
  openSettings: ({ pro, project, openPhone }, use) =>
    use(async () => {
      const page = await openPhone(pro);
      await openProject(page, project.name);
      await pressButton(page, 'Settings');
      return page;
    }),
});

const getProject = (user, { id }) => user.request('GET', `/projects/${id}`);
const getUnreadCount = async (user, project) => (await getProject(user, project)).unreadCount;

test('a new project gets the rooms that were edited at creation', async ({ pro, openPhone }) => {
  const page = await openPhone(pro);
  await pressButton(page, 'Create your first project');
  await fillField(page, 'Project name', 'Elm St Deck');
  await pressButton(page, 'Remove Kitchen');
  await pressButton(page, 'Add room');
  await fillField(page, 'Name', 'Deck');
  await pressButton(page, 'Add');
  await pressButton(page, 'Create');
  await expect(findText(page, 'No posts yet')).toBeVisible();

  const [summary] = (await pro.request('GET', '/projects')).items;
  const roomNames = (await getProject(pro, summary)).rooms.map(room => room.name);
  expect(roomNames).toEqual(['Living', 'Bath', 'Exterior', 'General', 'Deck']);
});

test('cancelling a new project asks before discarding its name', async ({ pro, openPhone }) => {
  const page = await openPhone(pro);
  await pressButton(page, 'Create your first project');
  await fillField(page, 'Project name', 'Elm St Deck');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Keep editing');
  await expect(page.getByRole('textbox', { name: 'Project name' })).toHaveValue('Elm St Deck');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Discard');
  await expect(findButton(page, 'Create your first project')).toBeVisible();
});

test('saving a name and a searched time zone leads to the project', async ({
  pro,
  project,
  openSettings,
}) => {
  const page = await openSettings();
  await pressRow(page, 'Time zone');
  await fillField(page, 'Project name', 'Oak St Kitchen');
  await pressRow(page, 'Time zone: Los Angeles');
  await fillField(page, 'Search by city or zone', 'auck');
  await pressRow(page, 'Auckland');
  await pressButton(page, 'Save');
  await expect(page.getByRole('heading', { name: 'Oak St Kitchen' })).toBeVisible();
  expect((await getProject(pro, project)).timeZone).toBe('Pacific/Auckland');
});

test('a renamed room shows on its posts', async ({ pro, project, openSettings }) => {
  await pro.createPost(project, { text: 'Cabinets are set.', room: 'Kitchen' });
  const page = await openSettings();
  await pressRow(page, 'Rooms');
  await pressButton(page, 'Rename Kitchen');
  await fillField(page, 'Name', 'Galley');
  await pressButton(page, 'Rename');
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');
  await expect(page.getByRole('article')).toContainText('Galley');
});

test('deleting a room in use moves its posts to the chosen room', async ({
  pro,
  project,
  openSettings,
}) => {
  await pro.createPost(project, { text: 'Cabinets are set.', room: 'Kitchen' });
  const page = await openSettings();
  await pressRow(page, 'Rooms');
  await pressButton(page, 'Delete Kitchen');
  await expect(findText(page, /This room has 1 post\./)).toBeVisible();
  await page.getByRole('radio', { name: 'Living' }).click();
  await pressButton(page, 'Move and delete');
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');
  await expect(page.getByRole('article')).toContainText('Living');
});

test('an archived project is read-only and listed under Archived', async ({ openSettings }) => {
  const page = await openSettings();
  await pressRow(page, 'Archive project');
  await pressButton(page, 'Archive');
  await expect(findButton(page, /^Unarchive project/)).toBeVisible();
  await pressButton(page, 'Back');
  await expect(findText(page, 'This project is archived and read-only.')).toBeVisible();
  await expect(findButton(page, 'New post')).toHaveCount(0);
  await pressButton(page, 'Back');
  await expect(page.getByRole('heading', { name: 'Archived' })).toBeVisible();
});

test('posts are read on opening the project and while it is open', async ({
  pro,
  crew,
  project,
  openPhone,
}) => {
  await crew.createPost(project, { text: 'Demo is done.' });
  const page = await openPhone(pro);
  await expect(findText(page, '1 new')).toBeVisible();
  await openProject(page, project.name);
  await crew.createPost(project, { text: 'Drywall arrives at 8.' });
  await expect(findText(page, 'Drywall arrives at 8.')).toBeVisible();
  await pressButton(page, 'Back');
  await expect.poll(() => getUnreadCount(pro, project)).toBe(0);
  await expect(findText(page, /\d new/)).toHaveCount(0);
});

test('an offline visit marks only the posts that the phone had', async ({
  pro,
  crew,
  project,
  openPhone,
}) => {
  const page = await openPhone(pro);
  await openProject(page, project.name);
  await expect(findText(page, 'No posts yet')).toBeVisible();
  await pressButton(page, 'Back');
  const postsReply = page.waitForResponse(
    async response =>
      /\/posts\?/.test(response.url()) && /Demo is done/.test(await response.text()),
  );
  await crew.createPost(project, { text: 'Demo is done.' });
  await postsReply;
  await expect(findText(page, '1 new')).toBeVisible();

  await goOffline(page);
  await openProject(page, project.name);
  await expect(findText(page, 'Demo is done.')).toBeVisible();
  await pressButton(page, 'Back');
  await expect(findText(page, '1 new')).toHaveCount(0);
  await crew.createPost(project, { text: 'Drywall arrives at 8.' });
  await page.reload();
  await goOnline(page);

  await expect.poll(() => getUnreadCount(pro, project)).toBe(1);
  await expect(findText(page, '1 new')).toBeVisible();
});

test('the open task count includes a task completed offline', async ({
  pro,
  project,
  openPhone,
}) => {
  await pro.createTask(project, { title: 'Order the valve' });
  const page = await openPhone(pro);
  await expect(findText(page, '1 open task')).toBeVisible();
  await openProject(page, project.name, 'Tasks');
  const checkbox = page.getByRole('checkbox', { name: 'Order the valve' });
  await expect(checkbox).toBeVisible();
  await goOffline(page);
  await checkbox.click();
  await pressButton(page, 'Back');
  await expect(findText(page, '0 open tasks')).toBeVisible();
});
