import type { Job } from '../../jobs/job.js';

export const notificationJobs: Job[] = [];
