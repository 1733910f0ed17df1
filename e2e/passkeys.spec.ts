import { addVirtualAuthenticator, expectSignInScreen, openAccountRow } from './support/accounts';
import { findText, openTab, pressButton } from './support/actions';
import { expect, test as base } from './support/fixtures';

const test = base.extend({
  /** A phone on the Passkeys screen, with one passkey. */
  phone: async ({ createUser, openPhone }, use) => {
    const page = await openPhone(await createUser('Dana Reyes'));
    await addVirtualAuthenticator(page);
    await openAccountRow(page, 'Passkeys');
    await pressButton(page, 'Add a passkey');
    await expect(findText(page, /Not used yet/)).toBeVisible();
    await use(page);
  },
});

async function signOutAndUsePasskey(page) {
  await pressButton(page, 'Back');
  await pressButton(page, 'Sign out');
  await expectSignInScreen(page);
  await pressButton(page, 'Sign in with a passkey');
}

test('a passkey signs in without typing', async ({ phone }) => {
  await signOutAndUsePasskey(phone);

  await openTab(phone, 'Account');
  await expect(findText(phone, 'Dana Reyes')).toBeVisible();
});

test('a removed passkey is refused with an explanation', async ({ phone }) => {
  await pressButton(phone, /^Remove the passkey/);
  await pressButton(phone, 'Remove');
  await expect(findText(phone, 'Skip the password')).toBeVisible();

  await signOutAndUsePasskey(phone);

  await expect(findText(phone, /That passkey was removed/)).toBeVisible();
});

test('a second passkey on the same phone is refused with an explanation', async ({ phone }) => {
  await pressButton(phone, 'Add a passkey');

  await expect(findText(phone, /already has a passkey/)).toBeVisible();
});
