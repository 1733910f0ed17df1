import type { BackgroundFetch } from '../../src/shared/ports/backgroundFetch';

const FETCH_INTERVAL_MS = 15 * 60_000;

let timer: number | undefined;

/** Runs the task at the phone's shortest interval, for as long as the page is open. */
export const browserBackgroundFetch: BackgroundFetch = {
  schedule(task) {
    window.clearInterval(timer);
    timer = window.setInterval(() => void task(), FETCH_INTERVAL_MS);
    return Promise.resolve(true);
  },
};
