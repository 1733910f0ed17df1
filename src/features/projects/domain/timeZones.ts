import { foldText } from '../../../shared/format/folding';
import type { Schemas } from '../../../shared/api/types';

type TimeZone = Schemas['TimeZone'];

const MAX_RESULT_COUNT = 25;

const COMMON_ZONE_IDS = [
  'America/New_York',
  'America/Chicago',
  'America/Denver',
  'America/Phoenix',
  'America/Los_Angeles',
  'America/Anchorage',
  'Pacific/Honolulu',
];

/** Zone ids keep the former names of these cities. */
const CURRENT_CITY_NAMES: Record<string, string> = {
  Calcutta: 'Kolkata',
  Godthab: 'Nuuk',
  Katmandu: 'Kathmandu',
  Kiev: 'Kyiv',
  Rangoon: 'Yangon',
  Saigon: 'Ho Chi Minh City',
};

export function getPhoneTimeZone(): string {
  return new Intl.DateTimeFormat().resolvedOptions().timeZone;
}

/** Returns "Los Angeles" for `America/Los_Angeles`. */
export function getZoneCity(zoneId: string): string {
  const city = zoneId.slice(zoneId.lastIndexOf('/') + 1).replaceAll('_', ' ');
  return CURRENT_CITY_NAMES[city] ?? city;
}

/** Formats "Los Angeles time", or returns undefined when the phone is in `timeZone`. */
export function formatForeignZone(timeZone: string): string | undefined {
  return timeZone === getPhoneTimeZone() ? undefined : `${getZoneCity(timeZone)} time`;
}

function splitWords(text: string): string[] {
  return foldText(text)
    .split(/[\s/_.,-]+/)
    .filter(Boolean);
}

/**
 * Returns the zones in which every word of `query` begins a word, with `preferredIds` and common
 * zones first. An empty query returns only those.
 */
export function searchTimeZones(
  zones: TimeZone[],
  query: string,
  preferredIds: string[],
): TimeZone[] {
  const suggestedZones = [...new Set([...preferredIds, ...COMMON_ZONE_IDS])].flatMap(
    id => zones.find(zone => zone.id === id) ?? [],
  );
  const terms = splitWords(query);
  if (terms.length === 0) return suggestedZones;
  return [...new Set([...suggestedZones, ...zones])]
    .filter(zone => {
      const words = splitWords([zone.id, zone.name, ...zone.keywords].join(' '));
      return terms.every(term => words.some(word => word.startsWith(term)));
    })
    .slice(0, MAX_RESULT_COUNT);
}
