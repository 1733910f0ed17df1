import { FlashList } from '@shopify/flash-list';
import { formatCount } from '../../../shared/format/text';
import {
  EmptyState,
  FilterBar,
  FloatingButton,
  LoadingState,
  useListPadding,
} from '../../../shared/ui';
import type { ProjectView } from '../../projects';
import { PostCard } from '../components/PostCard';
import { usePostsScreen } from '../hooks/usePostsScreen';

export function PostsScreen({ project }: { project: ProjectView }) {
  const { filter, isLoading, error, refreshProps, openCompose } = usePostsScreen(project);
  const padding = useListPadding();
  if (isLoading)
    return <LoadingState shape="cards" error={error} onRetry={refreshProps.onRefresh} />;
  return (
    <>
      <FilterBar
        filter={filter}
        title="Filter posts"
        submitLabel={`Show ${formatCount(filter.rows.length, 'post')}`}
      />
      {filter.rows.length === 0 ? (
        <EmptyState
          illustration="posts"
          title={filter.isActive ? 'No posts match' : 'No posts yet'}
          message="Share progress, photos and questions with everyone on the job."
        />
      ) : (
        <FlashList
          {...refreshProps}
          data={filter.rows}
          keyExtractor={post => post.id}
          maintainVisibleContentPosition={{ autoscrollToTopThreshold: 100 }}
          contentContainerStyle={padding}
          renderItem={({ item }) => <PostCard project={project} post={item} />}
        />
      )}
      {!project.archived && <FloatingButton label="New post" onPress={openCompose} />}
    </>
  );
}
