import { confirmAccountDeletion, expectSignInScreen, openAccountRow } from './support/accounts';
import {
  chooseFiles,
  fillField,
  findButton,
  findText,
  openProject,
  pressButton,
} from './support/actions';
import { createPhoto } from './support/files';
import { expect, test } from './support/fixtures';
import { CAMERA_GRANTED, takePhoto } from './support/photos';
import { createComment, findArticle, openFeed, openPost } from './support/posts';
import { createStaffedProject } from './support/projects';

test("a new name reaches another member's open feed", async ({ createUser, openPhone }) => {
  const { project, pro, team } = await createStaffedProject(createUser);
  await team.createPost(project, { text: 'Tile is up' });
  const proPhone = await openFeed(openPhone, pro, project);
  const teamPhone = await openPhone(team);

  await openAccountRow(teamPhone, 'Edit your name and phone');
  await fillField(teamPhone, 'Your name', 'Marco Ortiz-Vega');
  await pressButton(teamPhone, 'Save');

  await expect(findArticle(proPhone, 'Tile is up')).toContainText('Marco Ortiz-Vega');
});

test('cancelling a changed name asks first', async ({ createUser, openPhone }) => {
  const page = await openPhone(await createUser('Dana Reyes'));
  await openAccountRow(page, 'Edit your name and phone');
  await fillField(page, 'Your name', 'Dana Reyes-Lund');

  await pressButton(page, 'Cancel');

  await expect(findText(page, 'Discard your changes?')).toBeVisible();
});

test('a library photo becomes a square avatar', async ({ createUser, openPhone }) => {
  const page = await openPhone(await createUser('Dana Reyes'));

  await openAccountRow(page, 'Add your photo');
  await chooseFiles(page, () => pressButton(page, 'Choose from library'), [createPhoto()]);
  await pressButton(page, 'Use photo');

  const avatar = findButton(page, 'Change your photo').locator('img');
  await expect(avatar).toHaveJSProperty('naturalWidth', 512);
  await expect(avatar).toHaveJSProperty('naturalHeight', 512);
});

test('a camera photo becomes the avatar', async ({ createUser, openPhone }) => {
  const page = await openPhone(await createUser('Dana Reyes'), CAMERA_GRANTED);

  await openAccountRow(page, 'Add your photo');
  await pressButton(page, 'Take a photo');
  await takePhoto(page);

  const avatar = findButton(page, 'Change your photo').locator('img');
  await expect(avatar).toHaveJSProperty('naturalWidth', 512);
});

test('"Remove photo" deletes the avatar', async ({ createUser, openPhone }) => {
  const user = await createUser('Dana Reyes');
  const form = new FormData();
  form.append('file', new Blob([createPhoto().buffer]), 'avatar.jpg');
  await user.request('POST', '/me/avatar', form);
  const page = await openPhone(user);

  await openAccountRow(page, 'Change your photo');
  await pressButton(page, 'Remove photo');

  await expect(findButton(page, 'Add your photo')).toBeVisible();
  expect((await user.request('GET', '/me')).avatarUrl).toBeNull();
});

test('the only Pro transfers one project, archives another and deletes the account', async ({
  createUser,
  openPhone,
}) => {
  const { pro, team } = await createStaffedProject(createUser);
  await pro.createProject('Birch Court Deck');
  const page = await openPhone(pro);
  await openAccountRow(page, 'Delete account');

  await pressButton(page, 'Choose a Pro for Oak St Remodel');
  await pressButton(page, /^Marco Ortiz/);
  await pressButton(page, 'Make Pro');
  await expect(findButton(page, 'Archive Oak St Remodel')).toBeHidden();
  await pressButton(page, 'Archive Birch Court Deck');
  await pressButton(page, 'Archive project');
  await expect(findText(page, 'Decisions keep your name')).toBeVisible();
  await confirmAccountDeletion(page, pro.password);

  await expect(findText(page, 'Your account was deleted')).toBeVisible();
  await expectSignInScreen(page);
  await expect(findText(page, /You were signed out/)).toBeHidden();
  expect((await team.request('GET', '/projects')).items).toMatchObject([{ role: 'pro' }]);
});

test('a wrong password does not delete the account', async ({ createUser, openPhone }) => {
  const user = await createUser('Priya Shah');
  const page = await openPhone(user);

  await openAccountRow(page, 'Delete account');
  await confirmAccountDeletion(page, 'wrong horse');

  await expect(findText(page, "That isn't your current password.")).toBeVisible();
  expect((await user.request('GET', '/me')).name).toBe('Priya Shah');
});

test('a thread opens with "Former member" after its commenter deletes their account', async ({
  createUser,
  openPhone,
}) => {
  const { project, pro, client } = await createStaffedProject(createUser);
  const post = await pro.createPost(project, { text: 'Cabinets are set' });
  await createComment(client, post, 'They look great');
  const page = await openPhone(pro);
  await openProject(page, project.name);

  await client.request('DELETE', '/me', { password: client.password });
  await openPost(page, 'Cabinets are set');

  await expect(findArticle(page, 'They look great')).toContainText('Former member');
});
