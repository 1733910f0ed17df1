import type { Job } from '../jobs/job.js';
import { flushMailQueue } from './queue.js';

export const mailJobs: Job[] = [{ name: 'mail', schedule: '* * * * *', run: flushMailQueue }];
