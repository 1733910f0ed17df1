/** Runs asynchronous tasks one at a time, in the order of their calls. */
export class Mutex {
  private latestRun: Promise<unknown> = Promise.resolve();

  runExclusively<Result>(task: () => Promise<Result>): Promise<Result> {
    const run = this.latestRun.then(task);
    this.latestRun = run.catch(() => undefined);
    return run;
  }
}
