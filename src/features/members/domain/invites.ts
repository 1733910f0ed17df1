import type { Schemas } from '../../../shared/api/types';
import { formatCount } from '../../../shared/format/text';

export type Invite = Schemas['Invite'];
export type InvitePreview = Schemas['InvitePreview'];
export type UnavailableStatus = Exclude<InvitePreview['status'], 'pending'>;

const HOUR_MS = 3_600_000;
const SENDING_POLL_INTERVAL_MS = 2_000;
const DELAYED_POLL_INTERVAL_MS = 30_000;
const INVITE_TOKEN_PATTERN = /(?:\/|#)invite\/([\w-]+)/;

export function isExpired(invite: Pick<Invite, 'status' | 'expiresAt'>, now: Date): boolean {
  return invite.status === 'expired' || Date.parse(invite.expiresAt) <= now.getTime();
}

/** Formats "Expires in 6 days", "Expires in 5 hours" or "Expired". */
export function formatExpiry(invite: Pick<Invite, 'status' | 'expiresAt'>, now: Date): string {
  if (isExpired(invite, now)) return 'Expired';
  const hourCount = Math.ceil((Date.parse(invite.expiresAt) - now.getTime()) / HOUR_MS);
  return hourCount < 24
    ? `Expires in ${formatCount(hourCount, 'hour')}`
    : `Expires in ${formatCount(Math.round(hourCount / 24), 'day')}`;
}

/** The mail queue emits no events, so the list is polled while an e-mail is in it. */
export function getPollIntervalMs(invites: Pick<Invite, 'deliveryStatus'>[]): number | false {
  const statuses = invites.map(invite => invite.deliveryStatus);
  if (statuses.includes('sending')) return SENDING_POLL_INTERVAL_MS;
  return statuses.includes('delayed') && DELAYED_POLL_INTERVAL_MS;
}

/** Finds the token in a pasted link or message, also in one that a mail scanner has wrapped. */
export function findInviteToken(text: string): string | undefined {
  return INVITE_TOKEN_PATTERN.exec(text.replace(/%2F/gi, '/'))?.[1];
}
