import { useCallback } from 'react';
import type { PostRow } from '../../../shared/sync/collections';
import { useCollection } from '../../../shared/sync/hooks';
import { countCommentsByParent } from '../domain/feed';

/** Returns a function that counts a post's comments, including those that are waiting to send. */
export function useCommentCounter(projectId: string) {
  const { rows, isComplete } = useCollection(projectId, 'comments');
  const counts = countCommentsByParent(rows);
  return useCallback(
    (post: PostRow) => (isComplete ? (counts.get(post.id) ?? 0) : post.commentCount),
    [counts, isComplete],
  );
}
