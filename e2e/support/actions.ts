import { expect } from '@playwright/test';

/** Screens below the top of the stack stay in the page, so text is matched only where visible. */
export function findText(page, text) {
  return page.getByText(text, { exact: typeof text === 'string' }).filter({ visible: true });
}

export function findButton(scope, name) {
  return scope.getByRole('button', { name, exact: typeof name === 'string' });
}

export function pressButton(scope, name) {
  return findButton(scope, name).click();
}

export function fillField(scope, name, value) {
  return scope.getByRole('textbox', { name, exact: true }).fill(value);
}

export function openTab(page, name) {
  return page.getByRole('tab', { name }).click();
}

export async function signIn(page, { email, password }) {
  await fillField(page, 'E-mail', email);
  await fillField(page, 'Password', password);
  await pressButton(page, 'Sign in');
  await expect(page.getByRole('heading', { name: 'Projects', exact: true })).toBeVisible();
}

export async function openProject(page, name, tabName) {
  await page.getByRole('button', { name }).click();
  await openTab(page, tabName ?? 'Posts');
}

/** Runs `openPicker` and answers the file dialog with `{ name, mimeType, buffer }` files. */
export async function chooseFiles(page, openPicker, files) {
  const [fileChooser] = await Promise.all([page.waitForEvent('filechooser'), openPicker()]);
  await fileChooser.setFiles(files);
}
