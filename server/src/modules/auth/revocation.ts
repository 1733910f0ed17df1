import { eq } from 'drizzle-orm';
import type { Write } from '../../database/write.js';
import { endSessions } from './sessions.js';
import { passkeyChallenges, passkeys, passwordResets, sessions } from './tables.js';

/** Revokes the user's sessions, passkeys and reset links: every credential except the password. */
export function revokeCredentials(write: Write, userId: string): void {
  endSessions(write, eq(sessions.userId, userId));
  for (const table of [passkeys, passkeyChallenges, passwordResets]) {
    write.database.delete(table).where(eq(table.userId, userId)).run();
  }
}
