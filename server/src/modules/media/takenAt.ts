import { DateTime } from 'luxon';
import type { MediaRow } from '../../database/tables/media.js';
import type { Write } from '../../database/write.js';

/** A camera whose clock was never set reports January 1 of 1970, 1980 or 2000. */
const EARLIEST_CAPTURE_MS = Date.UTC(2000, 0, 3);

/**
 * Returns the first of the ISO `candidates` that is a plausible capture time, in UTC. A time without
 * an offset is in `timeZone`.
 */
export function resolveTakenAt(
  { now }: Write,
  timeZone: string,
  candidates: (string | undefined)[],
): string | null {
  const timeMs = candidates
    .filter(candidate => candidate !== undefined)
    .map(candidate => DateTime.fromISO(candidate, { zone: timeZone }).toMillis())
    .find(candidateMs => candidateMs >= EARLIEST_CAPTURE_MS && candidateMs <= Date.parse(now));
  return timeMs === undefined ? null : new Date(timeMs).toISOString();
}

export function getTakenAt(row: Pick<MediaRow, 'takenAt' | 'createdAt'>): string {
  return row.takenAt ?? row.createdAt;
}
