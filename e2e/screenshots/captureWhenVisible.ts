import { findText } from '../support/actions';
import { captureScreen, expect } from './capture';

/** Captures the screen once it shows `text`. */
export async function captureWhenVisible(page, text, name) {
  await expect(findText(page, text)).toBeVisible();
  await captureScreen(page, name);
}
