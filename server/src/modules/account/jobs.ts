import type { Job } from '../../jobs/job.js';

export const accountJobs: Job[] = [];
