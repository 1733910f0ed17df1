import type { Job } from '../../jobs/job.js';
import { sendDueReminders } from './service.js';

export const reminderJobs: Job[] = [
  { name: 'reminders', schedule: '* * * * *', run: sendDueReminders },
];
