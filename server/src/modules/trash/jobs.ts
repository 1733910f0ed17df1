import type { Job } from '../../jobs/job.js';
import { purgeExpiredItems } from './purge.js';

export const trashJobs: Job[] = [
  { name: 'purge', schedule: '0 3 * * *', deletesExpiredData: true, run: purgeExpiredItems },
];
