import { useMemo } from 'react';
import { useListFilter } from '../../../shared/filters/useListFilter';
import type { PostRow } from '../../../shared/sync/collections';
import { createCategoryFilter, createRoomFilter, type ProjectView } from '../../projects';

/** The project's room and category filter, which the feed and Compose share. */
export function usePostFilter(project: ProjectView, posts: PostRow[]) {
  const fields = useMemo(
    () => [createRoomFilter(project), createCategoryFilter(project)],
    [project],
  );
  return useListFilter<PostRow>(`${project.id}/posts`, posts, fields);
}
