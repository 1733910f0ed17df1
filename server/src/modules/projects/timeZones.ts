import type { z } from 'zod';
import type { timeZoneSchema } from './schemas.js';

type TimeZone = z.infer<typeof timeZoneSchema>;

let cachedTimeZones: TimeZone[] | undefined;

function createTimeZone(id: string): TimeZone {
  const format = new Intl.DateTimeFormat('en-US', { timeZone: id, timeZoneName: 'longGeneric' });
  const namePart = format.formatToParts().find(part => part.type === 'timeZoneName');
  return { id, name: namePart?.value ?? id };
}

/** The app gets this list from the server, because Hermes lacks Intl.supportedValuesOf. */
export function listTimeZones(): TimeZone[] {
  cachedTimeZones ??= [...new Set([...Intl.supportedValuesOf('timeZone'), 'UTC'])].map(
    createTimeZone,
  );
  return cachedTimeZones;
}
