import { setImmediate as drainMicrotasks } from 'node:timers/promises';

const IDLE_TIMEOUT_MS = 15 * 60_000;

/** Virtual time. Timers run one at a time, and time stands still while an async timer runs. */
export class Scheduler {
  nowMs = 0;
  /** Sorted by due time, and then by insertion. */
  private timers = [];

  setTimeout = (callback, delayMs = 0) => {
    const timer = { dueMs: this.nowMs + delayMs, callback, unref: () => timer };
    const index = this.timers.findIndex(other => other.dueMs > timer.dueMs);
    this.timers.splice(index < 0 ? this.timers.length : index, 0, timer);
    return timer;
  };

  clearTimeout = timer => {
    const index = this.timers.indexOf(timer);
    if (index >= 0) this.timers.splice(index, 1);
  };

  sleep(delayMs: number): Promise<void> {
    return new Promise(resolve => this.setTimeout(resolve, delayMs));
  }

  async advance(durationMs: number): Promise<void> {
    const endMs = this.nowMs + durationMs;
    await drainMicrotasks();
    while (this.timers[0]?.dueMs <= endMs) await this.runNextTimer();
    this.nowMs = endMs;
  }

  async runUntil(isDone: () => boolean): Promise<void> {
    const deadlineMs = this.nowMs + IDLE_TIMEOUT_MS;
    await drainMicrotasks();
    while (!isDone()) {
      if (this.timers.length === 0) throw new Error(`No timer is left, and ${isDone} is false`);
      if (this.nowMs > deadlineMs)
        throw new Error(`${isDone} is false after ${IDLE_TIMEOUT_MS} ms`);
      await this.runNextTimer();
    }
  }

  /** Runs until no timer is left. An endless retry loop throws. */
  runUntilIdle(): Promise<void> {
    return this.runUntil(() => this.timers.length === 0);
  }

  /** Runs timers until `promise` settles, and returns its result. */
  async waitFor<Result>(promise: Promise<Result>): Promise<Result> {
    let isSettled = false;
    const markSettled = () => (isSettled = true);
    promise.then(markSettled, markSettled);
    await this.runUntil(() => isSettled);
    return promise;
  }

  private async runNextTimer(): Promise<void> {
    const { dueMs, callback } = this.timers.shift();
    this.nowMs = dueMs;
    await callback();
    await drainMicrotasks();
  }
}
