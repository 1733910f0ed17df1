import type { Job } from '../../jobs/job.js';
import { sendDueDigests } from './digest.js';

export const notificationJobs: Job[] = [
  { name: 'digests', schedule: '* * * * *', run: sendDueDigests },
];
