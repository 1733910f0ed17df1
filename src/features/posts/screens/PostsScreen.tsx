import { formatCount } from '../../../shared/format/text';
import { Button, EmptyState, FilterBar, FloatingButton, LoadingState } from '../../../shared/ui';
import type { ProjectView } from '../../projects';
import { PostList } from '../components/PostList';
import { usePostsScreen } from '../hooks/usePostsScreen';

export function PostsScreen({ project }: { project: ProjectView }) {
  const { hasPosts, filter, isLoading, error, refreshProps, openCompose } = usePostsScreen(project);

  function renderPosts() {
    if (isLoading)
      return <LoadingState shape="cards" error={error} onRetry={refreshProps.onRefresh} />;
    if (filter.rows.length > 0)
      return <PostList key={filter.selectionKey} project={project} posts={filter.rows} />;
    if (hasPosts) {
      return (
        <EmptyState
          illustration="search"
          title="No posts match"
          message="Try other rooms or categories."
        >
          <Button label="Show all posts" variant="secondary" onPress={filter.clear} />
        </EmptyState>
      );
    }
    return (
      <EmptyState
        illustration="posts"
        title="No posts yet"
        message={
          project.archived
            ? 'Nothing was posted before this project was archived.'
            : 'Share progress, photos and questions with everyone on the job.'
        }
        refreshProps={refreshProps}
      >
        {project.archived ? undefined : (
          <Button label="Write the first post" onPress={openCompose} />
        )}
      </EmptyState>
    );
  }

  return (
    <>
      {hasPosts && (
        <FilterBar
          filter={filter}
          title="Filter posts"
          submitLabel={`Show ${formatCount(filter.rows.length, 'post')}`}
        />
      )}
      {renderPosts()}
      {!project.archived && <FloatingButton label="New post" onPress={openCompose} />}
    </>
  );
}
