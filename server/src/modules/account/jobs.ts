import { lte } from 'drizzle-orm';
import type { Context } from '../../context.js';
import {
  emailConfirmations,
  passkeyChallenges,
  passwordResets,
} from '../../database/tables/auth.js';
import { runWrite } from '../../database/write.js';
import type { Job } from '../../jobs/job.js';
import { revokeMailedLinks } from '../auth/revocation.js';
import { deleteExpiredSessions } from '../auth/sessions.js';

export function deleteExpiredCredentials(context: Context): void {
  runWrite(context, null, write => {
    const { database, now } = write;
    deleteExpiredSessions(write);
    database.delete(passkeyChallenges).where(lte(passkeyChallenges.expiresAt, now)).run();
    for (const table of [passwordResets, emailConfirmations])
      revokeMailedLinks(write, table, lte(table.expiresAt, now));
  });
}

export const accountJobs: Job[] = [
  {
    name: 'expired credentials',
    schedule: '*/15 * * * *',
    deletesExpiredData: true,
    run: deleteExpiredCredentials,
  },
];
