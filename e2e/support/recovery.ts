import { expect } from '@playwright/test';
import { SERVER_HEADERS } from '../../dev/testing/serverReplies';
import { findText } from './actions';

/**
 * Restarts the app with a project list that its cards cannot render, which the phone then caches.
 * Later requests get the server's own reply again.
 */
export async function triggerRenderError(page) {
  await page.route('**/projects', async route => {
    const { items } = await (await route.fetch()).json();
    await route.fulfill({
      headers: SERVER_HEADERS,
      json: { items: items.map(item => ({ ...item, firstMembers: null })) },
    });
  });
  await page.reload();
  await expect(findText(page, 'Something went wrong')).toBeVisible();
  await page.unrouteAll({ behavior: 'wait' });
}
