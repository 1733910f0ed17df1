import { z } from 'zod';
import { DAY_MS } from '../../context.js';
import type { Write } from '../../database/write.js';

const MAX_DELAY_MS = 30 * DAY_MS;

export const performedAtSchema = z.iso
  .datetime({ offset: true })
  .optional()
  .describe('When the user acted. It is limited to the 30 days before the request arrives');

/** Returns the time to show for an action: `performedAt`, limited to the 30 days before `write`. */
export function resolvePerformedAt({ now }: Write, performedAt: string = now): string {
  const nowMs = Date.parse(now);
  const timeMs = Math.min(Math.max(Date.parse(performedAt), nowMs - MAX_DELAY_MS), nowMs);
  return new Date(timeMs).toISOString();
}
