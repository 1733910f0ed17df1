import {
  addVirtualAuthenticator,
  openAccountRow,
  openResetUrl,
  waitForResetUrl,
} from '../support/accounts';
import { chooseFiles, fillField, findText, openTab, pressButton } from '../support/actions';
import { createPhoto } from '../support/files';
import { openMail } from '../support/invites';
import { goOffline } from '../support/network';
import { captureScreen, demoUsers, test } from './capture';
import { captureWhenVisible } from './captureWhenVisible';

async function choosePhoto(page, buttonName) {
  await openAccountRow(page, buttonName);
  await chooseFiles(page, () => pressButton(page, 'Choose from library'), [createPhoto()]);
  await pressButton(page, 'Use photo');
}

test('sign in and sign up', async ({ openPhone }) => {
  const page = await openPhone();
  await fillField(page, 'E-mail', demoUsers.priya.email);
  await fillField(page, 'Password', 'secret');
  await pressButton(page, 'Sign in');
  await captureWhenVisible(page, 'Use at least 8 characters.', 'sign-in');
  await fillField(page, 'Password', 'not her password');
  await pressButton(page, 'Sign in');
  await page.getByRole('alert').waitFor();
  await captureScreen(page, 'sign-in-refused');
  await pressButton(page, 'Create an account');
  await captureWhenVisible(page, 'Your name', 'sign-up');
  await fillField(page, 'E-mail', 'priya@');
  await pressButton(page, 'Create account');
  await captureWhenVisible(page, 'Enter your name.', 'sign-up-errors');
});

test('password reset', async ({ stack, createUser, openPhone }) => {
  const user = await createUser('Noor Haddad', 'noor@example.com');
  const otherPhone = await openPhone(user);
  const page = await openPhone();
  await fillField(page, 'E-mail', user.email);
  await pressButton(page, 'Forgot password?');
  await captureWhenVisible(page, 'Forgot your password?', 'password-forgot');
  await pressButton(page, 'Send reset link');
  await captureWhenVisible(page, 'Check your e-mail', 'password-link-sent');

  const resetUrl = await waitForResetUrl(stack.server, user.email);
  await openMail(page, (await stack.server.listMail(user.email)).at(-1));
  await captureScreen(page, 'password-reset-mail');
  await page.goto(resetUrl);
  await captureScreen(page, 'password-reset-page');
  await openResetUrl(page, resetUrl);
  await captureWhenVisible(page, `For ${user.email}`, 'password-reset');
  await fillField(page, 'New password', 'battery staple');
  await pressButton(page, 'Save and sign in');
  await captureWhenVisible(otherPhone, /You were signed out/, 'sign-in-expired');

  await otherPhone.goto(`${stack.appUrl}#reset-password/${resetUrl.split('/').at(-1)}`);
  await captureWhenVisible(otherPhone, 'This link has expired', 'password-link-expired');
});

test("another account's reset link", async ({ stack, createUser, openPhone }) => {
  const user = await createUser('Noor Haddad');
  await user.request('POST', '/auth/forgot-password', { email: user.email });
  const page = await openPhone(demoUsers.marco);
  await openResetUrl(page, await waitForResetUrl(stack.server, user.email));
  await captureWhenVisible(page, /^It also signs/, 'password-reset-other-account');
});

test('launch', async ({ openPhone }) => {
  const page = await openPhone();
  // A storage request that never completes keeps the session loading.
  await page.addInitScript(() => (indexedDB.open = () => ({})));
  await page.reload();
  await page.locator('svg').waitFor();
  await captureScreen(page, 'launch');
});

test('account', async ({ openPhone }) => {
  const page = await openPhone(demoUsers.dana);
  await openTab(page, 'Account');
  await captureWhenVisible(page, demoUsers.dana.email, 'account');
  await findText(page, /^Kingpost \d/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'account-end');
  await pressButton(page, 'Add your photo');
  await captureWhenVisible(page, 'Choose from library', 'account-photo');
  await page.keyboard.press('Escape');
  await pressButton(page, 'Edit your name and phone');
  await captureWhenVisible(page, 'Name and phone', 'account-name');
  await pressButton(page, 'Cancel');
  await openAccountRow(page, 'Change password');
  await pressButton(page, 'Save');
  await captureWhenVisible(page, 'Enter your current password.', 'account-password');
  await pressButton(page, 'Cancel');
  await openAccountRow(page, 'Delete account');
  await captureWhenVisible(page, 'First, hand over your projects', 'account-sole-pro');
  await pressButton(page, 'Choose a Pro for Oak St Remodel');
  await captureWhenVisible(page, 'Who takes over Oak St Remodel?', 'account-transfer');
});

test('passkeys and deletion', async ({ createUser, openPhone }) => {
  const page = await openPhone(await createUser('Alexandria Montgomery-Featherstonehaugh III'));
  await addVirtualAuthenticator(page);
  await choosePhoto(page, 'Add your photo');
  await page.getByRole('button', { name: 'Change your photo' }).locator('img').waitFor();
  await captureScreen(page, 'account-long-name');
  await openAccountRow(page, 'Passkeys');
  await captureWhenVisible(page, 'Skip the password', 'passkeys-empty');
  await pressButton(page, 'Add a passkey');
  await captureWhenVisible(page, /Not used yet/, 'passkeys');
  await pressButton(page, 'Add a passkey');
  await page.getByRole('alert').waitFor();
  await captureScreen(page, 'passkeys-error');
  await pressButton(page, 'Back');
  await openAccountRow(page, 'Delete account');
  await captureWhenVisible(page, 'Before you go', 'account-delete');
  await pressButton(page, 'Back');

  await goOffline(page);
  await openAccountRow(page, 'Delete account');
  await captureWhenVisible(page, /This needs a connection/, 'account-delete-offline');
  await pressButton(page, 'Back');
  await choosePhoto(page, 'Change your photo');
  await captureWhenVisible(page, "Your photo wasn't saved", 'account-photo-failed');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Sign out');
  await captureWhenVisible(page, 'Sign out anyway', 'account-sign-out');
});
