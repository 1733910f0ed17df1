import { expect } from '@playwright/test';

/** Screens below the top of the stack stay in the page, so text is matched only where visible. */
export function findText(page, text) {
  return page.getByText(text, { exact: typeof text === 'string' }).filter({ visible: true });
}

export function findButton(scope, name) {
  return scope.getByRole('button', { name, exact: typeof name === 'string' });
}

export function findField(scope, name) {
  return scope.getByRole('textbox', { name, exact: true });
}

export function findCheckbox(scope, name) {
  return scope.getByRole('checkbox', { name, exact: typeof name === 'string' });
}

export function findHeading(page, name) {
  return page.getByRole('heading', { name, exact: true });
}

export function findRadio(page, name) {
  return page.getByRole('radio', { name });
}

/** Presses the row or sheet action whose text contains `text`. */
export function pressRow(page, text) {
  return page.getByRole('button', { name: text }).click();
}

export function chooseOption(page, name) {
  return page.getByRole('radio', { name, exact: true }).click();
}

export function pressButton(scope, name) {
  return findButton(scope, name).click();
}

export function fillField(scope, name, value) {
  return findField(scope, name).fill(value);
}

export function openTab(page, name) {
  return page.getByRole('tab', { name }).click();
}

export async function submitSignIn(page, { email, password }) {
  await fillField(page, 'E-mail', email);
  await fillField(page, 'Password', password);
  await pressButton(page, 'Sign in');
}

export async function signIn(page, user) {
  await submitSignIn(page, user);
  await expect(findHeading(page, 'Projects')).toBeVisible();
}

export async function openProject(page, name, tabName) {
  await pressRow(page, name);
  await openTab(page, tabName ?? 'Posts');
}

/** Runs `openPicker` and answers the file dialog with `{ name, mimeType, buffer }` files. */
export async function chooseFiles(page, openPicker, files) {
  const [fileChooser] = await Promise.all([page.waitForEvent('filechooser'), openPicker()]);
  await fileChooser.setFiles(files);
}
