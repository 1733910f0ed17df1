import { eq, type SQL } from 'drizzle-orm';
import {
  passkeyChallenges,
  passkeys,
  passwordResets,
  sessions,
} from '../../database/tables/auth.js';
import type { Write } from '../../database/write.js';
import { cancelMail } from '../../mail/queue.js';
import { endSessions } from './sessions.js';

/** Deletes the reset links that match `condition` and their unsent e-mails, which hold the tokens. */
export function revokeResetLinks(write: Write, condition: SQL): void {
  const resets = write.database.delete(passwordResets).where(condition).returning().all();
  for (const { tokenHash } of resets) cancelMail(write, tokenHash);
}

/** Revokes the user's sessions, passkeys and reset links: every credential except the password. */
export function revokeCredentials(write: Write, userId: string): void {
  endSessions(write, eq(sessions.userId, userId));
  revokeResetLinks(write, eq(passwordResets.userId, userId));
  for (const table of [passkeys, passkeyChallenges]) {
    write.database.delete(table).where(eq(table.userId, userId)).run();
  }
}
