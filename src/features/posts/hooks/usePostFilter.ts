import { useMemo } from 'react';
import type { FilterField } from '../../../shared/filters/matching';
import { useListFilter } from '../../../shared/filters/useListFilter';
import type { PostRow } from '../../../shared/sync/collections';
import { createCategoryFilter, createRoomFilter, type ProjectView } from '../../projects';

type FilteredPost = Pick<PostRow, 'roomId' | 'categoryId' | 'authorId'>;

function createAuthorFilter(project: ProjectView, posts: PostRow[]): FilterField<FilteredPost> {
  const options = [...new Set(posts.map(post => post.authorId))]
    .map(id => ({ id, name: project.getPerson(id).name }))
    .sort((first, second) => first.name.localeCompare(second.name));
  return { name: 'author', label: 'Author', options, getOptionIds: post => [post.authorId] };
}

/** The project's room, category and author filter, which the feed and Compose share. */
export function usePostFilter(project: ProjectView, posts: PostRow[]) {
  const fields = useMemo<FilterField<FilteredPost>[]>(
    () => [
      createRoomFilter(project),
      createCategoryFilter(project),
      createAuthorFilter(project, posts),
    ],
    [project, posts],
  );
  return { ...useListFilter<PostRow>(`${project.id}/posts`, posts, fields), fields };
}
