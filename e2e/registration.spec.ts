import { ApiUser, TEST_PASSWORD } from '../dev/testing/apiUser';
import { openResetUrl, waitForMailedUrl, waitForResetUrl } from './support/accounts';
import { fillField, findText, openTab, pressButton } from './support/actions';
import { expect, test } from './support/fixtures';

test("the mailed link's page lifts the notice in Account", async ({ stack, openPhone }) => {
  const user = await ApiUser.signUp(stack.server.url, 'Dana Reyes');
  const page = await openPhone(user);
  await openTab(page, 'Account');
  const notice = findText(page, /^Confirm your e-mail/);
  await expect(notice).toBeVisible();

  const browserPage = await page.context().newPage();
  await browserPage.goto(await waitForMailedUrl(stack.server, user.email, 'verify-email'));
  await pressButton(browserPage, "Yes, it's mine");
  await expect(findText(browserPage, 'Your e-mail is confirmed')).toBeVisible();

  await openTab(page, 'Projects');
  await openTab(page, 'Account');
  await expect(notice).toHaveCount(0);
});

test('the owner takes over an address that a stranger registered', async ({ stack, openPhone }) => {
  const stranger = await ApiUser.signUp(stack.server.url, 'Not Pat');
  await stranger.createProject();
  const page = await openPhone();
  await pressButton(page, 'Create an account');
  await fillField(page, 'Your name', 'Pat Lee');
  await fillField(page, 'E-mail', stranger.email);
  await fillField(page, 'Password', TEST_PASSWORD);
  await pressButton(page, 'Create account');
  await expect(findText(page, /take the address over/)).toBeVisible();

  await openResetUrl(page, await waitForResetUrl(stack.server, stranger.email));
  await pressButton(page, 'No, start a new account');
  await fillField(page, 'Your name', 'Pat Lee');
  await fillField(page, 'Password', TEST_PASSWORD);
  await pressButton(page, 'Create account');

  await expect(findText(page, 'Every job gets its own space')).toBeVisible();
});
