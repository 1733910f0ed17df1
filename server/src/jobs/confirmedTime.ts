import type { Context } from '../context.js';
import type { Job } from './job.js';
import { confirmedTime } from './tables.js';

/** The excess over 1 makes up for the time during which the server was stopped. */
const CATCH_UP_RATE = 1.1;

function readConfirmedTimeMs({ database, clock }: Context): number {
  const row = database.select().from(confirmedTime).get();
  return row ? Date.parse(row.confirmedAt) : clock.now();
}

/** Returns a context whose clock reads the confirmed time, or the system's if that is earlier. */
export function applyConfirmedTime(context: Context): Context {
  const now = () => Math.min(context.clock.now(), readConfirmedTimeMs(context));
  return { ...context, clock: { now } };
}

/**
 * The confirmed time follows the system clock only as fast as the server's uptime grows, and never
 * goes back. A jump of the clock therefore does not move it.
 */
export function createConfirmedTimeJob(getUptimeMs = () => performance.now()): Job {
  let previousUptimeMs = getUptimeMs();
  return {
    name: 'confirmed time',
    schedule: '* * * * *',
    run(context) {
      const uptimeMs = getUptimeMs();
      const previousMs = readConfirmedTimeMs(context);
      const latestMs = previousMs + (uptimeMs - previousUptimeMs) * CATCH_UP_RATE;
      const timeMs = Math.max(previousMs, Math.min(context.clock.now(), latestMs));
      const confirmedAt = new Date(timeMs).toISOString();
      context.database
        .insert(confirmedTime)
        .values({ id: 1, confirmedAt })
        .onConflictDoUpdate({ target: confirmedTime.id, set: { confirmedAt } })
        .run();
      previousUptimeMs = uptimeMs;
    },
  };
}
