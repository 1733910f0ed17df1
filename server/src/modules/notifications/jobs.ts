import type { Job } from '../../jobs/job.js';
import { sendDueReminders } from '../reminders/service.js';
import { sendDueDigests } from './digest.js';

const EVERY_MINUTE = '* * * * *';

export const notificationJobs: Job[] = [
  { name: 'reminders', schedule: EVERY_MINUTE, run: sendDueReminders },
  { name: 'digests', schedule: EVERY_MINUTE, run: sendDueDigests },
];
