// React Native provides these globals, and its type declarations omit them.
declare function requestIdleCallback(callback: () => void, options: { timeout: number }): number;
declare function cancelIdleCallback(handle: number): void;

/** Without a timeout, the scheduler may postpone a callback indefinitely. */
const TIMEOUT_MS = 200;

/** Calls `callback` once the JavaScript thread is idle. Returns a function that cancels the call. */
export function runWhenIdle(callback: () => void): () => void {
  const handle = requestIdleCallback(callback, { timeout: TIMEOUT_MS });
  return () => cancelIdleCallback(handle);
}
