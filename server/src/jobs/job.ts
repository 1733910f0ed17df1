import type { Context } from '../context.js';

/** A task that runs at start-up and then on `schedule`. */
export interface Job {
  name: string;
  /** A cron pattern. */
  schedule: string;
  /** Gives the job the confirmed time as its clock, so that a wrong clock deletes nothing early. */
  deletesExpiredData?: true;
  run(context: Context): Promise<void> | void;
}
