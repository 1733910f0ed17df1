import { memo, useMemo } from 'react';
import { filterRows, parseSelectionKey, type FilterField } from '../../../shared/filters/matching';
import type { PostRow } from '../../../shared/sync/collections';
import { Button, EmptyState } from '../../../shared/ui';
import type { ProjectView } from '../../projects';
import { Feed } from './Feed';

interface FilteredFeedProps {
  project: ProjectView;
  posts: PostRow[];
  fields: FilterField<PostRow>[];
  selectionKey: string;
  onClearFilter: () => void;
}

/** The posts of a project that match one filter selection. */
export const FilteredFeed = memo(function FilteredFeed(props: FilteredFeedProps) {
  const { project, posts, fields, selectionKey, onClearFilter } = props;
  const matchingPosts = useMemo(
    () => filterRows(posts, fields, parseSelectionKey(selectionKey)),
    [posts, fields, selectionKey],
  );
  if (matchingPosts.length > 0) return <Feed project={project} posts={matchingPosts} />;
  return (
    <EmptyState
      illustration="search"
      title="No posts match"
      message="Try other rooms or categories."
    >
      <Button label="Show all posts" variant="secondary" onPress={onClearFilter} />
    </EmptyState>
  );
});
