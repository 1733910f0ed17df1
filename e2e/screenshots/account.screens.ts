import {
  addVirtualAuthenticator,
  openAccountRow,
  openResetUrl,
  waitForResetUrl,
} from '../support/accounts';
import { fillField, findText, openTab, pressButton } from '../support/actions';
import { goOffline } from '../support/network';
import { captureScreen, demoUsers, expect, test } from './capture';

async function captureWhenVisible(page, text, name) {
  await expect(findText(page, text)).toBeVisible();
  await captureScreen(page, name);
}

test('sign in and sign up', async ({ openPhone }) => {
  const page = await openPhone();
  await fillField(page, 'E-mail', demoUsers.priya.email);
  await fillField(page, 'Password', 'secret');
  await pressButton(page, 'Sign in');
  await captureWhenVisible(page, 'Use at least 8 characters.', 'sign-in');
  await pressButton(page, 'Create an account');
  await captureWhenVisible(page, 'Your name', 'sign-up');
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

test('account', async ({ openPhone }) => {
  const page = await openPhone(demoUsers.dana);
  await openTab(page, 'Account');
  await captureWhenVisible(page, demoUsers.dana.email, 'account');
  await pressButton(page, 'Add your photo');
  await captureWhenVisible(page, 'Choose from library', 'account-photo');
  await page.keyboard.press('Escape');
  await pressButton(page, 'Edit your name');
  await captureWhenVisible(page, 'Edit name', 'account-name');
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
  await openAccountRow(page, 'Passkeys');
  await captureWhenVisible(page, 'Skip the password', 'passkeys-empty');
  await pressButton(page, 'Add a passkey');
  await captureWhenVisible(page, /Not used yet/, 'passkeys');
  await pressButton(page, 'Back');
  await openAccountRow(page, 'Delete account');
  await captureWhenVisible(page, 'Before you go', 'account-delete');
  await pressButton(page, 'Back');

  await goOffline(page);
  await openAccountRow(page, 'Delete account');
  await captureWhenVisible(page, /This needs a connection/, 'account-delete-offline');
  await pressButton(page, 'Back');
  await pressButton(page, 'Sign out');
  await captureWhenVisible(page, 'Sign out anyway', 'account-sign-out');
});
