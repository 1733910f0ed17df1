export interface Logger {
  /**
   * Records a failure. `event` is a constant that names the operation, such as `outbox.send`, and
   * must hold no user data.
   */
  logError(event: string, error: unknown): void;
  /** Resolves the recorded failures as text, oldest first. */
  readLog(): Promise<string>;
}
