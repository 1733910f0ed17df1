import { eq } from 'drizzle-orm';
import { DateTime } from 'luxon';
import type { Context } from '../../context.js';
import { quietHours } from '../../database/tables/notifications.js';
import { runWrite } from '../../database/write.js';
import type { Caller } from '../../http/route.js';
import type { QuietHours } from './schemas.js';

export function findQuietHours({ database }: Context, userId: string): QuietHours | null {
  const { startTime, endTime, timeZone } = quietHours;
  const query = database.select({ startTime, endTime, timeZone }).from(quietHours);
  return query.where(eq(quietHours.userId, userId)).get() ?? null;
}

/** A null `hours` turns quiet hours off. */
export function setQuietHours(context: Context, caller: Caller, hours: QuietHours | null): void {
  const { userId } = caller;
  runWrite(context, caller, ({ database }) => {
    database.delete(quietHours).where(eq(quietHours.userId, userId)).run();
    if (hours)
      database
        .insert(quietHours)
        .values({ userId, ...hours })
        .run();
  });
}

/** Returns the instant at which the user's quiet hours end, or undefined outside of them. */
export function findQuietHoursEnd(context: Context, userId: string): string | undefined {
  const hours = findQuietHours(context, userId);
  if (!hours) return undefined;
  const { startTime, endTime, timeZone: zone } = hours;
  const now = DateTime.fromMillis(context.clock.now(), { zone });
  const time = now.toFormat('HH:mm');
  const [hasStarted, hasEnded] = [time >= startTime, time >= endTime];
  const isQuiet = startTime < endTime ? hasStarted && !hasEnded : hasStarted || !hasEnded;
  if (!isQuiet) return undefined;
  const endDate = now.plus({ days: hasEnded ? 1 : 0 }).toISODate();
  return DateTime.fromISO(`${endDate}T${endTime}`, { zone }).toJSDate().toISOString();
}
