import { formatCount } from '../../../shared/format/text';
import {
  Button,
  EmptyState,
  FilterBar,
  FloatingButton,
  LoadingState,
  ViewSwitcher,
} from '../../../shared/ui';
import type { ProjectView } from '../../projects';
import { FilteredFeed } from '../components/FilteredFeed';
import { usePostsScreen } from '../hooks/usePostsScreen';

export function PostsScreen({ project }: { project: ProjectView }) {
  const { posts, filter, prerenderedKeys, isLoading, error, refreshProps, openCompose } =
    usePostsScreen(project);
  const hasPosts = posts.length > 0;

  function renderPosts() {
    if (isLoading)
      return <LoadingState shape="cards" error={error} onRetry={refreshProps.onRefresh} />;
    if (hasPosts) {
      return (
        <ViewSwitcher
          activeKey={filter.selectionKey}
          prerenderedKeys={prerenderedKeys}
          renderView={selectionKey => (
            <FilteredFeed
              project={project}
              posts={posts}
              fields={filter.fields}
              selectionKey={selectionKey}
              onClearFilter={filter.clear}
            />
          )}
        />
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
