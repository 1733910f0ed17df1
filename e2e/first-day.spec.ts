import {
  chooseFiles,
  fillField,
  findText,
  openProject,
  openTab,
  pressButton,
} from './support/actions';
import { createPdf, createPhoto } from './support/files';
import { expect, test } from './support/fixtures';

async function expectSavedWork(page) {
  await openProject(page, 'Oak St Remodel');
  await expect(findText(page, 'Cabinets are set.')).toBeVisible();
  await expect(page.getByRole('article').locator('img').first()).toHaveJSProperty('complete', true);
  await openTab(page, 'Tasks');
  await expect(page.getByRole('checkbox', { name: 'Order the valve' })).toBeChecked();
  await openTab(page, 'Docs');
  await findText(page, 'plan.pdf').click();
  await expect(findText(page, /2 pages|of 2/)).toBeVisible();
}

test("a builder's post, task and PDF survive a restart of the app and the server", async ({
  stack,
  openPhone,
}) => {
  const account = { email: 'first-day@example.com', password: 'correct horse' };
  const page = await openPhone();
  await pressButton(page, 'Create an account');
  await fillField(page, 'Your name', 'Dana Reyes');
  await fillField(page, 'E-mail', account.email);
  await fillField(page, 'Password', account.password);
  await pressButton(page, 'Create account');
  await pressButton(page, 'Create your first project');
  await fillField(page, 'Project name', 'Oak St Remodel');
  await pressButton(page, 'Create');

  await pressButton(page, 'New post');
  await fillField(page, 'Post text', 'Cabinets are set.');
  await chooseFiles(page, () => pressButton(page, 'Library'), [createPhoto()]);
  await chooseFiles(page, () => pressButton(page, 'File'), [
    await createPdf('plan.pdf', { pageCount: 2 }),
  ]);
  await expect(findText(page, 'plan.pdf')).toBeVisible();
  await page.getByRole('radio', { name: 'Kitchen' }).click();
  await page.getByRole('radio', { name: 'Cabinets' }).click();
  await pressButton(page, 'Post');

  await openTab(page, 'Tasks');
  await pressButton(page, 'New task');
  await fillField(page, 'Title', 'Order the valve');
  await pressButton(page, 'Save');
  await page.getByRole('checkbox', { name: 'Order the valve' }).click();
  await expect(page.getByRole('checkbox', { name: 'Order the valve' })).toBeChecked();
  await expect(findText(page, 'Waiting to send')).toHaveCount(0);

  await stack.server.restart();
  await page.reload();
  await expectSavedWork(page);
  await expectSavedWork(await openPhone(account));
});

test('a second member sees a new post without refreshing', async ({ createUser, openPhone }) => {
  const [pro, crew] = [await createUser('Dana Reyes'), await createUser('Marco Ortiz')];
  const project = await pro.createProject();
  await pro.addMember(project, crew, 'team');
  const page = await openPhone(crew);
  await openProject(page, project.name);
  await expect(findText(page, 'No posts yet')).toBeVisible();

  await pro.createPost(project, { text: 'Drywall arrives at 8.' });

  await expect(findText(page, 'Drywall arrives at 8.')).toBeVisible();
});
