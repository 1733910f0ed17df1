import {
  fillField,
  findButton,
  findHeading,
  findText,
  openProject,
  pressButton,
} from './support/actions';
import { createPhoto } from './support/files';
import { expect, test } from './support/fixtures';
import { goOffline } from './support/network';
import { createStaffedProject } from './support/projects';

async function openSearch({ createUser, openPhone }) {
  const pro = await createUser('Dana Reyes');
  const project = await pro.createProject();
  const post = await pro.createPost(project, { text: 'The tile for the baño is here.' });
  await pro.request('POST', `/projects/${project.id}/comments`, {
    parentType: 'post',
    parentId: post.id,
    text: 'Use Warm Gray grout in the Baño.',
  });
  await pro.createTask(project, { title: 'Seal the bano floor' });
  await pro.createTask(project, { title: 'Choose a vanity', options: [{ name: 'Baño Classic' }] });
  await pro.uploadFile(project, { name: 'BAÑO notes.txt', buffer: Buffer.from('Measure twice') });
  const page = await openPhone(pro);
  await openProject(page, project.name);
  await pressButton(page, 'Search');
  return page;
}

test('one query finds every kind, ignoring case and accents, and highlights it', async ({
  createUser,
  openPhone,
}) => {
  const page = await openSearch({ createUser, openPhone });

  await fillField(page, 'Search', 'bano');

  await expect(page.getByRole('heading', { name: /· 1$/ })).toHaveText([
    /task/,
    /selection/,
    /post/,
    /comment/,
    /file/,
  ]);
  await expect(page.getByTestId('search-match')).toHaveText([
    'bano',
    'Baño',
    'baño',
    'Baño',
    'BAÑO',
  ]);
});

test('#number finds a task and opens it', async ({ createUser, openPhone }) => {
  const page = await openSearch({ createUser, openPhone });

  await fillField(page, 'Search', '#2');
  await pressButton(page, /Choose a vanity/);

  await expect(findText(page, 'Baño Classic')).toBeVisible();
});

test('after a restart without signal, a comment is found and opens its post', async ({
  createUser,
  openPhone,
}) => {
  const page = await openSearch({ createUser, openPhone });
  await fillField(page, 'Search', 'bano');
  await expect(page.getByTestId('search-match')).toHaveCount(5);
  await goOffline(page);
  await page.reload();

  await openProject(page, 'Oak St Remodel');
  await pressButton(page, 'Search');
  await fillField(page, 'Search', 'grout');
  await pressButton(page, /Warm Gray grout/);

  await expect(findText(page, 'The tile for the baño is here.')).toBeVisible();
});

async function searchManyPosts({ createUser, openPhone }) {
  const pro = await createUser('Dana Reyes');
  const project = await pro.createProject();
  for (let number = 1; number <= 20; number++)
    await pro.createPost(project, { text: `Tile delivery ${number}` });
  const page = await openPhone(pro);
  await openProject(page, project.name);
  await pressButton(page, 'Search');
  await fillField(page, 'Search', 'tile');
  return page;
}

test('"Show all" lists the matches after the first four', async ({ createUser, openPhone }) => {
  const page = await searchManyPosts({ createUser, openPhone });
  await expect(page.getByTestId('search-match')).toHaveCount(4);

  await pressButton(page, 'Show all 20 posts');

  await expect(findButton(page, /^Tile delivery 16/)).toBeVisible();
});

test('another query starts collapsed at the top of its matches', async ({
  createUser,
  openPhone,
}) => {
  const page = await searchManyPosts({ createUser, openPhone });
  await pressButton(page, 'Show all 20 posts');
  await findButton(page, /^Tile delivery 10/).scrollIntoViewIfNeeded();

  await fillField(page, 'Search', 'delivery');

  await expect(findHeading(page, 'posts · 20')).toBeInViewport();
  await expect(findButton(page, 'Show all 20 posts')).toBeVisible();
});

for (const [role, matchCount] of [
  ['team', 2],
  ['client', 1],
]) {
  test(`a ${role} member finds ${matchCount} of a shared and a team-only post`, async ({
    createUser,
    openPhone,
  }) => {
    const staffed = await createStaffedProject(createUser);
    const { pro, project } = staffed;
    await pro.createPost(project, { text: 'Tile arrived' });
    await pro.createPost(project, { text: 'Tile invoice', visibility: 'team' });
    const page = await openPhone(staffed[role]);
    await openProject(page, project.name);
    await pressButton(page, 'Search');

    await fillField(page, 'Search', 'tile');

    await expect(page.getByTestId('search-match')).toHaveCount(matchCount);
  });
}

test('"Show all" of a later kind opens the list at that kind', async ({
  createUser,
  openPhone,
}) => {
  const pro = await createUser('Dana Reyes');
  const project = await pro.createProject();
  for (let number = 1; number <= 20; number++) {
    await pro.createTask(project, { title: `Tile wall ${number}` });
    await pro.createPost(project, { text: `Tile delivery ${number}` });
  }
  const page = await openPhone(pro);
  await openProject(page, project.name);
  await pressButton(page, 'Search');
  await fillField(page, 'Search', 'tile');

  await pressButton(page, 'Show all 20 posts');

  await expect(findButton(page, /^Tile delivery 13/)).toBeInViewport();
});

async function createOldPhoto(createUser) {
  const pro = await createUser('Dana Reyes');
  await pro.createProject();
  const project = await pro.createProject('Harbor Lane Addition');
  const roomId = project.rooms.find(({ name }) => name === 'Kitchen').id;
  const fields = {
    roomId,
    caption: 'Supply lines behind the range',
    takenAt: '2026-09-14T17:00:00Z',
  };
  await pro.uploadFile(project, createPhoto('plumbing-rough-in'), fields);
  return pro;
}

test('a months-old photo in another project is found by room and caption', async ({
  createUser,
  openPhone,
}) => {
  const page = await openPhone(await createOldPhoto(createUser));
  await pressButton(page, 'Search all projects');

  await fillField(page, 'Search', 'kitchen range');
  await pressButton(page, /^Photo, Supply lines behind the range, Sep 14.*Harbor Lane Addition$/);

  await expect(findButton(page, 'Share photo')).toBeVisible();
});

test('offline, search names the projects that are not on the phone', async ({
  createUser,
  openPhone,
}) => {
  const page = await openPhone(await createOldPhoto(createUser));
  await expect(findText(page, 'Harbor Lane Addition')).toBeVisible();
  await goOffline(page);
  await pressButton(page, 'Search all projects');

  await fillField(page, 'Search', 'range');

  await expect(findText(page, /^Not on this phone, .*Harbor Lane Addition/)).toBeVisible();
});
