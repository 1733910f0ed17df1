import { expect } from '@playwright/test';
import { fillField, findButton, openTab, pressButton } from './actions';

/** Gives the page a platform authenticator that verifies the user without a prompt. */
export async function addVirtualAuthenticator(page) {
  const session = await page.context().newCDPSession(page);
  await session.send('WebAuthn.enable');
  await session.send('WebAuthn.addVirtualAuthenticator', {
    options: {
      protocol: 'ctap2',
      transport: 'internal',
      hasResidentKey: true,
      hasUserVerification: true,
      isUserVerified: true,
    },
  });
}

export async function openAccountRow(page, title) {
  await openTab(page, 'Account');
  await pressButton(page, new RegExp(`^${title}`));
}

export function expectSignInScreen(page) {
  return expect(findButton(page, 'Create an account')).toBeVisible();
}

/** Waits for the reset e-mail to pass through SMTP, and returns its link. */
export async function waitForResetUrl(server, email) {
  const findUrl = async () =>
    (await server.listMail(email)).at(-1)?.text.match(/http\S+\/reset-password\/\S+/)?.[0];
  await expect.poll(findUrl).toBeDefined();
  return findUrl();
}

export async function openResetUrl(page, resetUrl) {
  await page.goto(resetUrl);
  await page.getByRole('link', { name: 'Open Kingpost' }).click();
}

/** Completes the last step of the Delete account screen. */
export async function confirmAccountDeletion(page, password) {
  await fillField(page, 'Your password', password);
  await pressButton(page, 'Delete my account');
  await pressButton(page, 'Delete for good');
}
