import { fillField, findButton, pressButton } from '../support/actions';
import { goOffline } from '../support/network';
import { captureScreen, demoUsers, expect, test } from './capture';
import { captureWhenVisible } from './captureWhenVisible';

test('search of all projects', async ({ openPhone }) => {
  const page = await openPhone(demoUsers.dana);
  await pressButton(page, 'Search all projects');
  await fillField(page, 'Search', 'kitchen');
  await expect(findButton(page, /^Photo, /).first()).toBeVisible();
  await captureScreen(page, 'search-all-projects');
});

test('search without the projects on the phone', async ({ openPhone }) => {
  const page = await openPhone(demoUsers.dana);
  await expect(findButton(page, 'Search all projects')).toBeVisible();
  await goOffline(page);
  await pressButton(page, 'Search all projects');
  await fillField(page, 'Search', 'kitchen');
  await captureWhenVisible(page, /^Not on this phone/, 'search-offline');
});
