import { captureScreen, expect } from './capture';

/** Captures an open sheet or dialog, then closes it by pressing the backdrop. */
export async function captureSheet(page, name) {
  await expect(page.getByRole('dialog')).toBeVisible();
  await captureScreen(page, name);
  await page.getByRole('button', { name: 'Close' }).click({ position: { x: 8, y: 8 } });
  await expect(page.getByRole('dialog')).toHaveCount(0);
}
