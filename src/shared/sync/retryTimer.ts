const BASE_DELAY_MS = 1000;
const MAX_DELAY_MS = 30_000;

/** Calls `retry` after an exponentially growing delay with jitter. */
export class RetryTimer {
  private attemptCount = 0;
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly retry: () => void) {}

  schedule(): void {
    if (this.timer) return;
    const delayMs = Math.min(BASE_DELAY_MS * 2 ** this.attemptCount++, MAX_DELAY_MS);
    this.timer = setTimeout(
      () => {
        this.timer = undefined;
        this.retry();
      },
      delayMs * (0.5 + Math.random() / 2),
    );
  }

  /** Makes the next delay the shortest one, without cancelling a retry that is already scheduled. */
  resetDelay(): void {
    this.attemptCount = 0;
  }

  reset(): void {
    clearTimeout(this.timer);
    this.timer = undefined;
    this.attemptCount = 0;
  }
}
