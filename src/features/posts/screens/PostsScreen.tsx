import type { ReactElement } from 'react';
import { formatCount } from '../../../shared/format/text';
import { Button, EmptyState, FilterBar, FloatingButton, LoadingState } from '../../../shared/ui';
import { ReadMarkRecorder, type ProjectView } from '../../projects';
import { NextSteps } from '../components/NextSteps';
import { PostList } from '../components/PostList';
import { usePostsScreen } from '../hooks/usePostsScreen';

interface PostsScreenProps {
  project: ProjectView;
  /** Shown above the posts, and scrolls with them. */
  header?: ReactElement;
  /** Shown at the end of the filter bar, while no filter needs the room. */
  accessory?: ReactElement;
}

export function PostsScreen({ project, header, accessory }: PostsScreenProps) {
  const screen = usePostsScreen(project);
  const { hasPosts, filter, isLoading, error, refreshProps, openCompose } = screen;

  function renderPosts() {
    if (isLoading)
      return <LoadingState shape="cards" error={error} onRetry={refreshProps.onRefresh} />;
    if (filter.rows.length > 0 || (header && !hasPosts))
      return (
        <PostList
          key={filter.selectionKey}
          project={project}
          posts={filter.rows}
          header={header}
          hasUnreadPosts={screen.hasUnreadPosts}
          onRevealUnread={screen.revealUnread}
        />
      );
    if (hasPosts) {
      return (
        <EmptyState
          illustration="search"
          title="No posts match"
          message="Try other rooms, categories or authors."
        >
          <Button label="Show all posts" variant="secondary" onPress={filter.clear} />
        </EmptyState>
      );
    }
    if (project.can('manageProject'))
      return <NextSteps project={project} onCompose={openCompose} />;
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
          trailing={!filter.isActive && accessory}
          submitLabel={`Show ${formatCount(filter.rows.length, 'post')}`}
        />
      )}
      {renderPosts()}
      {!isLoading && !hasPosts && <ReadMarkRecorder projectId={project.id} />}
      {!project.archived && <FloatingButton label="New post" onPress={openCompose} />}
    </>
  );
}
