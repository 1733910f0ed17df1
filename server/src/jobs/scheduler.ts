import { Cron } from 'croner';
import type { Context } from '../context.js';
import { mailJobs } from '../mail/jobs.js';
import { accountJobs } from '../modules/account/jobs.js';
import { notificationJobs } from '../modules/notifications/jobs.js';
import { reminderJobs } from '../modules/reminders/jobs.js';
import { trashJobs } from '../modules/trash/jobs.js';
import type { Stoppable } from '../server.js';
import type { Job } from './job.js';

const jobs: Job[] = [
  ...mailJobs,
  ...reminderJobs,
  ...notificationJobs,
  ...trashJobs,
  ...accountJobs,
];

export function scheduleJobs(context: Context): Stoppable {
  const activeRuns = new Set<Promise<void>>();

  async function runJob(job: Job): Promise<void> {
    try {
      await job.run(context);
    } catch (error) {
      context.logger.error({ err: error, job: job.name }, 'Job failed');
    }
  }

  async function trackRun(job: Job): Promise<void> {
    const run = runJob(job);
    activeRuns.add(run);
    await run;
    activeRuns.delete(run);
  }

  const timers = jobs.map(job => new Cron(job.schedule, { protect: true }, () => trackRun(job)));
  for (const timer of timers) void timer.trigger();

  return {
    async stop() {
      for (const timer of timers) timer.stop();
      await Promise.all(activeRuns);
    },
  };
}
