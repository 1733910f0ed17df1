import type { Job } from '../../jobs/job.js';

export const trashJobs: Job[] = [];
