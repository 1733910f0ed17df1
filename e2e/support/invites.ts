import { randomUUID } from 'node:crypto';
import { TEST_PASSWORD } from '../../dev/testing/apiUser';
import { fillField, pressButton } from './actions';
import { expect } from './fixtures';

export function createAddress(name = 'pat') {
  return `${name}.${randomUUID().slice(0, 8)}@example.com`;
}

export function createInvite(pro, project, email, role = 'client') {
  return pro.request('POST', `/projects/${project.id}/invites`, { email, role });
}

/** Opens `kingpost://<path>` in the running app. */
export function openAppLink(page, path) {
  return page.evaluate(hash => (location.hash = hash), path);
}

export function openInviteLink(page, invite) {
  return openAppLink(page, `invite/${invite.url.split('/').at(-1)}`);
}

/** Waits until `count` messages for `address` have passed through SMTP, and returns them. */
export async function waitForMail(stack, address, count = 1) {
  await expect.poll(() => stack.server.listMail(address)).toHaveLength(count);
  return stack.server.listMail(address);
}

/** Signs up from an invite's welcome screen, which fills in the address. */
export async function signUpFromWelcome(page, name) {
  await pressButton(page, 'Sign up to join');
  await fillField(page, 'Your name', name);
  await fillField(page, 'Password', TEST_PASSWORD);
  await pressButton(page, 'Create account');
}

export function findProjectHeading(page, project) {
  return page.getByRole('heading', { name: project.name, exact: true });
}

/** Presses the row or sheet action whose text contains `text`. */
export function pressRow(page, text) {
  return page.getByRole('button', { name: text }).click();
}
