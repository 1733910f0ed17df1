import { CancellationError, NetworkError } from './errors';

/** An abort signal that fires after a delay, or when one of the caller's signals does. */
export class Timeout {
  private readonly controller = new AbortController();
  private readonly abort = () => this.controller.abort();
  private timer: ReturnType<typeof setTimeout> | undefined;
  readonly signal = this.controller.signal;

  constructor(
    delayMs: number,
    private readonly callerSignals: AbortSignal[],
  ) {
    this.restart(delayMs);
    for (const signal of callerSignals) signal.addEventListener('abort', this.abort);
    if (this.isCancelled()) this.abort();
  }

  restart(delayMs: number): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(this.abort, delayMs);
  }

  /** Returns the error to throw for a request that failed with `cause`. */
  createRequestError(requestName: string, cause: unknown): Error {
    if (this.isCancelled()) return new CancellationError(`${requestName} was cancelled`);
    return cause instanceof NetworkError
      ? cause
      : new NetworkError(`${requestName} failed: ${String(cause)}`);
  }

  dispose(): void {
    clearTimeout(this.timer);
    for (const signal of this.callerSignals) signal.removeEventListener('abort', this.abort);
  }

  private isCancelled(): boolean {
    return this.callerSignals.some(signal => signal.aborted);
  }
}
