import {
  chooseFiles,
  fillField,
  findButton,
  findField,
  findText,
  openProject,
  pressButton,
} from './support/actions';
import { goOffline, goOnline } from './support/network';
import {
  choosePostAction,
  createPhotos,
  expect,
  openCompose,
  openFeed,
  openPost,
  test,
  uploadPhotos,
} from './support/posts';
import { waitForStoredDraft } from './support/storage';
import {
  approveOption,
  chooseAudience,
  createSelection,
  findTaskRow,
  loadTask,
  openTaskEditor,
  openTaskList,
} from './support/tasks';

test('two people each add a photo and a tag to one task, one of them offline', async ({
  workspace: { project, pro, team },
  openPhone,
}) => {
  const { id, title } = await pro.createTask(project, { title: 'Fix the grout' });
  const page = await openTaskList(openPhone, team, project);
  await openTaskEditor(page, title);
  await goOffline(page);
  await chooseFiles(page, () => pressButton(page, 'Library'), createPhotos(1));
  await expect(findButton(page, 'Remove photo 1')).toBeVisible();
  await fillField(page, 'Tags', 'grout');
  await pressButton(page, 'Save');

  const mediaIds = await uploadPhotos(pro, project, 1);
  await pro.request('PATCH', `/tasks/${id}`, { mediaIds, tags: ['urgent'] });
  await goOnline(page);

  await expect
    .poll(() => loadTask(pro, project, title))
    .toMatchObject({ tags: ['grout', 'urgent'], mediaIds: [expect.any(String), ...mediaIds] });
  expect(await pro.listItems(project, 'media')).toHaveLength(2);
});

test('a decision shows the wording that was approved, after the selection is rewritten', async ({
  workspace: { project, pro, team, client },
  openPhone,
}) => {
  const { id, title } = await createSelection(pro, project, client);
  await pro.request('PATCH', `/tasks/${id}`, { notes: 'Island only' });
  const page = await openTaskList(openPhone, client, project);
  await findTaskRow(page, title).click();
  await approveOption(page, 'Soapstone');
  await expect.poll(() => loadTask(pro, project, title)).toMatchObject({ status: 'done' });

  const rewrite = { title: 'All counters', notes: 'Kitchen and bath' };
  await expect(team.request('PATCH', `/tasks/${id}`, rewrite)).rejects.toThrow(/decision_locked/);
  await team.request('PATCH', `/tasks/${id}`, { ...rewrite, status: 'open' });

  const record = page.getByRole('group', { name: 'Earlier decisions' });
  await expect(record).toContainText('CountertopIsland onlyReopened by Marco Ortiz');
});

test('the author is asked when a post is shown to everyone while its editor is open', async ({
  workspace: { project, pro, team, client },
  openPhone,
}) => {
  const { id } = await team.createPost(project, { text: 'Tile bid', visibility: 'team' });
  const page = await openFeed(openPhone, team, project);
  await openPost(page, 'Tile bid');
  await choosePostAction(page, 'Edit post');
  await fillField(page, 'Post text', 'Tile bid, our margin is 18%');

  await pro.request('PATCH', `/posts/${id}`, { visibility: 'everyone' });
  await expect(findText(page, 'Everyone can see this')).toBeVisible();
  await pressButton(page, 'Save');
  await pressButton(page, 'Keep editing');
  await pressButton(page, 'Hide again');
  await pressButton(page, 'Save');

  await expect
    .poll(() => pro.listItems(project, 'posts'))
    .toMatchObject([{ text: 'Tile bid, our margin is 18%', visibility: 'team' }]);
  expect(await client.listItems(project, 'posts')).toEqual([]);
});

test('a team-only draft warns its author after a demotion to Client', async ({
  workspace: { project, pro, team },
  openPhone,
}) => {
  const page = await openCompose(openPhone, team, project);
  await chooseAudience(page, 'Team only');
  await fillField(page, 'Post text', 'Our margin is 18%');
  await waitForStoredDraft(page, 'Our margin is 18%');
  await pro.request('PATCH', `/projects/${project.id}/members/${team.id}`, { role: 'client' });
  await page.reload();
  await openProject(page, project.name);
  await pressButton(page, 'New post');

  await expect(findField(page, 'Post text')).toHaveValue('Our margin is 18%');
  await expect(findText(page, /A client can only write to everyone/)).toBeInViewport();
  await pressButton(page, 'Post');
  await expect(findText(page, 'Send this to everyone?')).toBeVisible();
});
