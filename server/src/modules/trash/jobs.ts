import type { Job } from '../../jobs/job.js';
import { purgeExpiredProjects } from './projectPurge.js';
import { purgeExpiredItems } from './purge.js';

export const trashJobs: Job[] = [
  { name: 'purge', schedule: '0 3 * * *', deletesExpiredData: true, run: purgeExpiredItems },
  {
    name: 'project purge',
    schedule: '30 3 * * *',
    deletesExpiredData: true,
    run: purgeExpiredProjects,
  },
];
