import { Cron } from 'croner';
import { backupLinkJob } from '../backup/links.js';
import type { Context } from '../context.js';
import { mailJobs } from '../mail/jobs.js';
import { accountJobs } from '../modules/account/jobs.js';
import { contactMailJob } from '../modules/jobLinks/mail.js';
import { thumbnailJob } from '../modules/media/pdfThumbnails.js';
import { notificationJobs } from '../modules/notifications/jobs.js';
import { updateReminderJob } from '../modules/posts/weeklyReminders.js';
import { reminderJobs } from '../modules/reminders/jobs.js';
import { indexingJob } from '../modules/sheets/indexing/indexer.js';
import { trashJobs } from '../modules/trash/jobs.js';
import type { Stoppable } from '../server.js';
import { applyConfirmedTime, createConfirmedTimeJob } from './confirmedTime.js';
import type { Job } from './job.js';

const jobs: Job[] = [
  ...mailJobs,
  ...reminderJobs,
  ...notificationJobs,
  ...trashJobs,
  ...accountJobs,
  contactMailJob,
  updateReminderJob,
  thumbnailJob,
  indexingJob,
  backupLinkJob,
];

/** Runs a job, unless its previous run is still going. */
export function runJob(context: Context, job: Job): Promise<void> {
  const jobContext = job.deletesExpiredData ? applyConfirmedTime(context) : context;
  return context.backgroundTasks.run(`job/${job.name}`, () => job.run(jobContext));
}

export function scheduleJobs(context: Context): Stoppable {
  const timers = [createConfirmedTimeJob(), ...jobs].map(
    job => new Cron(job.schedule, () => runJob(context, job)),
  );
  for (const timer of timers) void timer.trigger();

  return {
    stop() {
      for (const timer of timers) timer.stop();
      return context.backgroundTasks.stop();
    },
  };
}
