import { findTaskRow } from './tasks';

const LONG_PRESS_DURATION_MS = 700;

export function longPressTask(page, title) {
  return findTaskRow(page, title).last().click({ delay: LONG_PRESS_DURATION_MS });
}

/** Finds a task's row in multi-select mode, or in the preview of a move. */
export function findTaskCheckbox(page, title) {
  return page.getByRole('checkbox', { name: `${title}, ` });
}
