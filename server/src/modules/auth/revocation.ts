import { eq, type SQL } from 'drizzle-orm';
import {
  emailConfirmations,
  passkeyChallenges,
  passkeys,
  passwordResets,
  sessions,
} from '../../database/tables/auth.js';
import { calendarLinks } from '../../database/tables/calendarLinks.js';
import type { Write } from '../../database/write.js';
import { cancelMail } from '../../mail/queue.js';
import { endSessions } from './sessions.js';

/** Deletes the links that match `condition` and their unsent e-mails, which hold the tokens. */
export function revokeMailedLinks(
  write: Write,
  table: typeof passwordResets | typeof emailConfirmations,
  condition: SQL,
): void {
  const links = write.database.delete(table).where(condition).returning().all();
  for (const { tokenHash } of links) cancelMail(write, tokenHash);
}

/** Revokes the user's sessions, passkeys and links: every credential except the password. */
export function revokeCredentials(write: Write, userId: string): void {
  endSessions(write, eq(sessions.userId, userId));
  for (const table of [passwordResets, emailConfirmations]) {
    revokeMailedLinks(write, table, eq(table.userId, userId));
  }
  for (const table of [passkeys, passkeyChallenges, calendarLinks]) {
    write.database.delete(table).where(eq(table.userId, userId)).run();
  }
}
