import { findText } from './support/actions';
import { expect, test } from './support/fixtures';
import { findBanner, openUnsentChanges, writePost } from './support/outbox';
import { openFeed } from './support/posts';
import { createStaffedProject } from './support/projects';
import { waitForStoredProject } from './support/storage';

const isApiRequest = (url: URL) => url.protocol === 'http:' && !url.pathname.startsWith('/app/');

test('a post and its file outlast a Wi-Fi login page', async ({ createUser, openPhone }) => {
  const { project, pro, team } = await createStaffedProject(createUser);
  const page = await openFeed(openPhone, team, project);
  await waitForStoredProject(page, project);
  await page.route(isApiRequest, route =>
    route.fulfill({ contentType: 'text/html', body: '<h1>Guest Wi-Fi</h1>' }),
  );
  const file = { name: 'notes.txt', mimeType: 'text/plain', buffer: Buffer.from('Valve sizes') };

  await writePost(page, 'See attached', { files: [file] });
  await expect(findBanner(page, /1 change will send later/)).toBeVisible();
  await openUnsentChanges(page);
  await page.unroute(isApiRequest);

  await expect(findText(page, 'Everything is sent')).toBeVisible({ timeout: 30_000 });
  expect(await pro.listItems(project, 'media')).toMatchObject([{ fileName: 'notes.txt' }]);
});
