import { openAccountRow, openResetUrl, waitForResetUrl } from './support/accounts';
import { fillField, findText, pressButton, signIn } from './support/actions';
import { expect, test } from './support/fixtures';

const NEW_PASSWORD = 'battery staple';

async function requestResetUrl(stack, user) {
  await user.request('POST', '/auth/forgot-password', { email: user.email });
  return waitForResetUrl(stack.server, user.email);
}

async function saveNewPassword(page) {
  await fillField(page, 'New password', NEW_PASSWORD);
  await pressButton(page, 'Save and sign in');
  await expect(page.getByRole('heading', { name: 'Projects', exact: true })).toBeVisible();
}

function resetThroughApi(user, resetUrl) {
  const token = resetUrl.split('/').at(-1);
  return user.request('POST', '/auth/reset-password', { token, password: NEW_PASSWORD });
}

test('a forgotten password is reset from the e-mail', async ({ stack, createUser, openPhone }) => {
  const user = await createUser('Priya Shah');
  const page = await openPhone();
  await fillField(page, 'E-mail', user.email);
  await pressButton(page, 'Forgot password?');
  await pressButton(page, 'Send reset link');
  await expect(findText(page, 'Check your e-mail')).toBeVisible();

  await openResetUrl(page, await waitForResetUrl(stack.server, user.email));
  await saveNewPassword(page);

  await signIn(await openPhone(), { email: user.email, password: NEW_PASSWORD });
});

test('a reset on a signed-in phone leaves it signed in', async ({
  stack,
  createUser,
  openPhone,
}) => {
  const user = await createUser('Priya Shah');
  const page = await openPhone(user);

  await openResetUrl(page, await requestResetUrl(stack, user));
  await saveNewPassword(page);

  await openAccountRow(page, 'Passkeys');
  await expect(findText(page, 'Skip the password')).toBeVisible();
});

test('a reset returns other phones to Sign in with a notice', async ({
  stack,
  createUser,
  openPhone,
}) => {
  const user = await createUser('Priya Shah');
  const page = await openPhone(user);

  await resetThroughApi(user, await requestResetUrl(stack, user));

  await expect(findText(page, /You were signed out/)).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'E-mail' })).toHaveValue(user.email);
});

test('a used link offers a new one', async ({ stack, createUser, openPhone }) => {
  const user = await createUser('Priya Shah');
  const resetUrl = await requestResetUrl(stack, user);
  await resetThroughApi(user, resetUrl);
  const page = await openPhone();

  await page.goto(`${stack.appUrl}#reset-password/${resetUrl.split('/').at(-1)}`);
  await pressButton(page, 'Get a new link');

  await expect(findText(page, 'Forgot your password?')).toBeVisible();
});

test('a name with markup and line breaks stays text in the reset e-mail', async ({
  stack,
  createUser,
  openPhone,
}) => {
  const user = await createUser('<b>Priya</b>\r\nBcc: sam@example.com');
  await requestResetUrl(stack, user);
  const message = (await stack.server.listMail(user.email)).find(({ subject }) =>
    subject.startsWith('Reset'),
  );
  const page = await openPhone();

  await page.goto('about:blank');
  await page.setContent(message.html);

  await expect(findText(page, 'Hi <b>Priya</b> Bcc: sam@example.com,')).toBeVisible();
});

test('a changed password signs in', async ({ createUser, openPhone }) => {
  const user = await createUser('Priya Shah');
  const page = await openPhone(user);

  await openAccountRow(page, 'Change password');
  await fillField(page, 'Current password', user.password);
  await fillField(page, 'New password', NEW_PASSWORD);
  await pressButton(page, 'Save');

  await expect(findText(page, 'Password changed')).toBeVisible();
  await signIn(await openPhone(), { email: user.email, password: NEW_PASSWORD });
});

test('a wrong current password is shown and keeps the input', async ({ createUser, openPhone }) => {
  const page = await openPhone(await createUser('Priya Shah'));

  await openAccountRow(page, 'Change password');
  await fillField(page, 'Current password', 'wrong horse');
  await fillField(page, 'New password', NEW_PASSWORD);
  await pressButton(page, 'Save');

  await expect(findText(page, "That isn't your current password.")).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'New password' })).toHaveValue(NEW_PASSWORD);
});

test('Sign in explains the limit of failed attempts', async ({ createUser, openPhone }) => {
  const user = await createUser('Priya Shah');
  const wrongCredentials = { email: user.email, password: 'wrong horse' };
  for (let count = 0; count < 10; count++) {
    await expect(user.request('POST', '/auth/login', wrongCredentials)).rejects.toThrow('401');
  }
  const page = await openPhone();

  await fillField(page, 'E-mail', user.email);
  await fillField(page, 'Password', user.password);
  await pressButton(page, 'Sign in');

  await expect(findText(page, /Try again in 15 minutes/)).toBeVisible();
});
