/** Runs `task` at once, and then at most once per interval for as long as it is requested. */
export class Throttle {
  private timer: ReturnType<typeof setTimeout> | undefined;
  private isRequested = false;

  constructor(
    private readonly task: () => void,
    private readonly intervalMs: number,
  ) {}

  request(): void {
    this.isRequested = this.timer !== undefined;
    if (this.isRequested) return;
    this.timer = setTimeout(() => {
      this.timer = undefined;
      if (this.isRequested) this.request();
    }, this.intervalMs);
    this.task();
  }

  cancel(): void {
    clearTimeout(this.timer);
    this.timer = undefined;
  }
}
