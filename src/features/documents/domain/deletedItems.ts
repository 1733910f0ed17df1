import type { Schemas } from '../../../shared/api/types';
import { formatCount, formatList } from '../../../shared/format/text';

const DAY_MS = 86_400_000;

export type DeletedItem = Schemas['DeletedItem'];

export function getDeletedItemTitle({ title }: DeletedItem): string {
  return title || 'Post with attachments';
}

/** Formats "With plan.pdf and tile.jpg" for a post or task that has attachments. */
export function formatAttachmentNames({ id, files }: DeletedItem): string | undefined {
  const names = files.filter(file => file.id !== id).map(file => file.fileName);
  return names.length > 0 ? `With ${formatList(names)}` : undefined;
}

/** Formats "12 days left", counting a started day as a whole one. */
export function formatTimeLeft(
  { deletedAt, expiresAt }: Pick<DeletedItem, 'deletedAt' | 'expiresAt'>,
  now = new Date(),
): string {
  // A phone clock that is behind the server's must not add a day.
  const startMs = Math.max(now.getTime(), Date.parse(deletedAt));
  const dayCount = Math.max(1, Math.ceil((Date.parse(expiresAt) - startMs) / DAY_MS));
  return `${formatCount(dayCount, 'day')} left`;
}
