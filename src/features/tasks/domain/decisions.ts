import { isSameDay } from 'date-fns/isSameDay';
import type { Media, Schemas, Task } from '../../../shared/api/types';
import { formatDateTime, formatDay } from '../../../shared/format/dates';

/** Returns the offer that is on the approver's screen. The server refuses the answer if it differs. */
export function createDecisionBase(
  { title, notes, roomId, mediaIds, priceCents, addedDayCount, visibility }: Task,
  filesById: Map<string, Pick<Media, 'versionNumber'>>,
): Schemas['TaskBase'] {
  const versionNumbers = Object.fromEntries(
    [...filesById].map(([mediaId, file]) => [mediaId, file.versionNumber]),
  );
  return { title, notes, roomId, mediaIds, priceCents, addedDayCount, visibility, versionNumbers };
}

/** Says when the decision was made, and when it arrived if that was on another day. */
export function formatDecisionTime({ decidedAt, receivedAt }: Schemas['Decision']): string {
  const time = formatDateTime(decidedAt);
  return isSameDay(decidedAt, receivedAt)
    ? time
    : `${time} · Received ${formatDay(new Date(receivedAt))}`;
}
