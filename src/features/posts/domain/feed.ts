import type { Comment } from '../../../shared/api/types';

export const CLAMPED_LINE_COUNT = 6;
/** More than the clamped lines hold on the widest phone, so "Read more" always reveals something. */
const MAX_UNCLAMPED_LENGTH = 400;

export function isLongText(text: string): boolean {
  return text.length > MAX_UNCLAMPED_LENGTH || text.split('\n').length > CLAMPED_LINE_COUNT;
}

const countsByComments = new WeakMap<object, Map<string, number>>();

/** Counts once per array, so that a feed that opens again does not count again. */
export function countCommentsByParent(comments: Pick<Comment, 'parentId'>[]): Map<string, number> {
  const cachedCounts = countsByComments.get(comments);
  if (cachedCounts) return cachedCounts;
  const counts = new Map<string, number>();
  for (const { parentId } of comments) counts.set(parentId, (counts.get(parentId) ?? 0) + 1);
  countsByComments.set(comments, counts);
  return counts;
}
