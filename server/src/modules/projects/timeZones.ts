import { rawTimeZones } from '@vvo/tzdb';
import type { z } from 'zod';
import type { timeZoneSchema } from './schemas.js';

type TimeZone = z.infer<typeof timeZoneSchema>;

/** `Intl` keeps the first name of a renamed zone, such as Asia/Calcutta, and so do phones. */
function createTimeZone(id: string): TimeZone {
  const group = rawTimeZones.find(zone => zone.group.includes(id));
  if (!group) return { id, name: id, keywords: [] };
  const { name, alternativeName, abbreviation, dstAbbreviation, countryName, mainCities } = group;
  const isMainZone = name === id || !zoneIds.includes(name);
  const keywords = [abbreviation, dstAbbreviation ?? [], countryName];
  return {
    id,
    name: alternativeName,
    keywords: [...keywords, isMainZone ? [name, ...mainCities] : []].flat(),
  };
}

const zoneIds = [...new Set([...Intl.supportedValuesOf('timeZone'), 'UTC'])];

/** The app gets this list from the server, because Hermes lacks Intl.supportedValuesOf. */
export function listTimeZones(): TimeZone[] {
  return zoneIds.map(createTimeZone);
}
