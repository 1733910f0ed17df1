import { setMaxListeners } from 'node:events';
import type { Logger } from 'pino';

/** Work that outlives the request that starts it, and that a shutdown aborts. */
export class BackgroundTasks {
  private readonly runs = new Map<string, Promise<void>>();
  private readonly shutdown = new AbortController();
  /** Aborts when the server stops. A task then ends promptly, and resumes after the next start. */
  readonly shutdownSignal = this.shutdown.signal;

  constructor(private readonly logger: Logger) {
    setMaxListeners(0, this.shutdownSignal);
  }

  /**
   * Starts `task`, unless one with the same `key` is running. The promise resolves when that run
   * ends, and never rejects: a failure is logged.
   */
  async run(key: string, task: () => Promise<void> | void): Promise<void> {
    if (!this.runs.has(key) && !this.shutdownSignal.aborted) {
      this.runs.set(
        key,
        this.runLogged(key, task).finally(() => this.runs.delete(key)),
      );
    }
    await this.runs.get(key);
  }

  async waitUntilIdle(): Promise<void> {
    while (this.runs.size > 0) await Promise.all(this.runs.values());
  }

  stop(): Promise<void> {
    this.shutdown.abort();
    return this.waitUntilIdle();
  }

  private async runLogged(key: string, task: () => Promise<void> | void): Promise<void> {
    try {
      await task();
    } catch (error) {
      if (!this.shutdownSignal.aborted) this.logger.error({ err: error, key }, 'Task failed');
    }
  }
}
