import type { Comment } from '../../../shared/api/types';

export const CLAMPED_LINE_COUNT = 6;
/** More than the clamped lines hold on the widest phone, so "Read more" always reveals something. */
const MAX_UNCLAMPED_LENGTH = 400;

export function isLongText(text: string): boolean {
  return text.length > MAX_UNCLAMPED_LENGTH || text.split('\n').length > CLAMPED_LINE_COUNT;
}

export function countCommentsByParent(comments: Pick<Comment, 'parentId'>[]): Map<string, number> {
  const counts = new Map<string, number>();
  for (const { parentId } of comments) counts.set(parentId, (counts.get(parentId) ?? 0) + 1);
  return counts;
}
