import type { Context } from '../context.js';

/** A task that runs at start-up and then on `schedule`. */
export interface Job {
  name: string;
  /** A cron pattern. */
  schedule: string;
  run(context: Context): Promise<void> | void;
}
