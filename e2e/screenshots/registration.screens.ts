import { ApiUser } from '../../dev/testing/apiUser';
import {
  openAccountRow,
  openResetUrl,
  waitForMailedUrl,
  waitForResetUrl,
} from '../support/accounts';
import { fillField, openProject, openTab, pressButton, pressRow } from '../support/actions';
import { captureScreen, test } from './capture';
import { captureWhenVisible } from './captureWhenVisible';

test('an unconfirmed address', async ({ stack, openPhone }) => {
  const user = await ApiUser.signUp(stack.server.url, 'Noor Haddad');
  const page = await openPhone(user);
  await openTab(page, 'Account');
  await captureWhenVisible(page, /^Confirm your e-mail/, 'account-unconfirmed');
  await page.goto(await waitForMailedUrl(stack.server, user.email, 'verify-email'));
  await captureScreen(page, 'confirmation-page');

  await user.request('POST', '/auth/forgot-password', { email: user.email });
  await openResetUrl(page, await waitForResetUrl(stack.server, user.email));
  await captureWhenVisible(page, 'Is this your account?', 'takeover-question');
  await pressButton(page, 'No, start a new account');
  await captureWhenVisible(page, 'Start your own account', 'takeover-form');
});

test('deleting a project', async ({ createUser, openPhone }) => {
  const pro = await createUser('Noor Haddad');
  const project = await pro.createProject('Maple Ave Kitchen');
  await pro.request('PATCH', `/projects/${project.id}`, { archived: true });
  const page = await openPhone(pro);
  await openProject(page, project.name);
  await pressButton(page, 'Settings');
  await pressRow(page, 'Delete project');
  await fillField(page, "Type the project's name", 'Maple');
  await pressButton(page, 'Delete for everyone');
  await captureWhenVisible(page, "That isn't this project's name.", 'project-deletion');
  await fillField(page, "Type the project's name", project.name);
  await pressButton(page, 'Delete for everyone');
  await openAccountRow(page, 'Deleted projects');
  await captureWhenVisible(page, '30 days left', 'deleted-projects');
});
