import { lte } from 'drizzle-orm';
import type { Context } from '../../context.js';
import { runWrite } from '../../database/write.js';
import type { Job } from '../../jobs/job.js';
import { cancelMail } from '../../mail/queue.js';
import { deleteExpiredSessions } from '../auth/sessions.js';
import { passkeyChallenges, passwordResets } from '../auth/tables.js';

export function deleteExpiredCredentials(context: Context): void {
  runWrite(context, null, write => {
    const { database, now } = write;
    deleteExpiredSessions(write);
    database.delete(passkeyChallenges).where(lte(passkeyChallenges.expiresAt, now)).run();
    const expiredResets = database
      .delete(passwordResets)
      .where(lte(passwordResets.expiresAt, now))
      .returning()
      .all();
    for (const { tokenHash } of expiredResets) cancelMail(write, tokenHash);
  });
}

export const accountJobs: Job[] = [
  { name: 'expired credentials', schedule: '*/15 * * * *', run: deleteExpiredCredentials },
];
