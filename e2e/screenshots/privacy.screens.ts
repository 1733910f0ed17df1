import { captureScreen, test } from './capture';

test('privacy policy', async ({ stack, openPhone }) => {
  const page = await openPhone();
  await page.goto(new URL('/privacy', stack.appUrl).href);
  await captureScreen(page, 'privacy-policy');
});
