// React logs the render error, which the screenshots' own `test` would count as a failure.
import { test } from '../support/fixtures';
import { triggerRenderError } from '../support/recovery';
import { captureScreen, demoUsers } from './capture';

test('recovery from a render error', async ({ openPhone }) => {
  const page = await openPhone(demoUsers.dana);
  await triggerRenderError(page);
  await captureScreen(page, 'recovery');
});
