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

/** Waits for an e-mail to pass through SMTP, and returns its link under `pathName`. */
export async function waitForMailedUrl(server, email, pathName) {
  const pattern = new RegExp(`http\\S+/${pathName}/\\S+`);
  const findUrl = async () =>
    (await server.listMail(email)).flatMap(({ text }) => text.match(pattern) ?? []).at(-1);
  await expect.poll(findUrl).toBeDefined();
  return findUrl();
}

export function waitForResetUrl(server, email) {
  return waitForMailedUrl(server, email, 'reset-password');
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
