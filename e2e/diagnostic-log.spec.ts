import { SERVER_HEADERS } from '../dev/testing/serverReplies';
import { openAccountRow } from './support/accounts';
import { findText } from './support/actions';
import { expect, test } from './support/fixtures';

test('the shared diagnostic log lists a failed request', async ({ createUser, openPhone }) => {
  const page = await openPhone(await createUser('Dana Reyes'), {
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  await page.route('**/me', route =>
    route.fulfill({ headers: SERVER_HEADERS, status: 400, json: {} }),
  );

  await expect(async () => {
    await openAccountRow(page, 'Share diagnostic log');
    await expect(findText(page, 'Text copied')).toBeVisible();
    expect(await page.evaluate(() => navigator.clipboard.readText())).toContain(
      'account.refresh ApiError 400',
    );
  }).toPass();
});
