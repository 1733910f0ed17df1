import { and, eq, sql } from 'drizzle-orm';
import type { Context } from '../../context.js';
import { cacheStatement } from '../../database/database.js';
import { runWrite } from '../../database/write.js';
import type { Caller } from '../../http/route.js';
import type { Preferences } from './schemas.js';
import { mutedKinds, notificationKinds } from './tables.js';

const selectMutedKinds = cacheStatement(database =>
  database
    .select({ kind: mutedKinds.kind })
    .from(mutedKinds)
    .where(eq(mutedKinds.userId, sql.placeholder('userId')))
    .prepare(),
);

/** Returns, for each kind, whether the user receives push and e-mail. */
export function getPreferences({ database }: Context, userId: string): Preferences {
  const rows = selectMutedKinds(database).all({ userId });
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
