import { and, eq } from 'drizzle-orm';
import type { Context } from '../../context.js';
import { mutedKinds, notificationKinds } from '../../database/tables/notifications.js';
import { runWrite } from '../../database/write.js';
import type { Caller } from '../../http/route.js';
import type { Preferences } from './schemas.js';

/** Returns, for each kind, whether the user receives push and e-mail. */
export function getPreferences({ database }: Context, userId: string): Preferences {
  const rows = database.select().from(mutedKinds).where(eq(mutedKinds.userId, userId)).all();
  return Object.fromEntries(
    notificationKinds.map(kind => [kind, !rows.some(row => row.kind === kind)]),
  ) as Preferences;
}

export function updatePreferences(
  context: Context,
  caller: Caller,
  changes: Partial<Preferences>,
): Preferences {
  const { userId } = caller;
  return runWrite(context, caller, write => {
    for (const kind of notificationKinds) {
      if (changes[kind] === true) {
        write.database
          .delete(mutedKinds)
          .where(and(eq(mutedKinds.userId, userId), eq(mutedKinds.kind, kind)))
          .run();
      } else if (changes[kind] === false) {
        write.database.insert(mutedKinds).values({ userId, kind }).onConflictDoNothing().run();
      }
    }
    return getPreferences(write, userId);
  });
}
