import { DAY_MS, getTimestamp, type Context } from '../../context.js';

const RETENTION_MS = 30 * DAY_MS;

/** Items deleted at or before the returned time can no longer be restored. */
export function getRetentionCutoff(context: Context): string {
  return getTimestamp(context, -RETENTION_MS);
}

export function getExpiryTime(deletedAt: string): string {
  return new Date(Date.parse(deletedAt) + RETENTION_MS).toISOString();
}
