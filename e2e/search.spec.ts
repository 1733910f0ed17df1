import { fillField, findText, openProject, pressButton } from './support/actions';
import { createPdf } from './support/files';
import { expect, test } from './support/fixtures';
import { goOffline } from './support/network';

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
  await pro.uploadFile(project, await createPdf('BAÑO plan.pdf'));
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
