import { FlashList } from '@shopify/flash-list';
import type { ScreenProps } from '../../../shared/navigation/routes';
import { CardSegment, EmptyState, Header, Screen, Text, useListPadding } from '../../../shared/ui';
import { ProjectGate, type ProjectView } from '../../projects';
import { DeletedItemRow } from '../components/DeletedItemRow';
import { ServerListState } from '../components/ServerListState';
import { useRecentlyDeleted } from '../hooks/useRecentlyDeleted';

function RecentlyDeleted({ project }: { project: ProjectView }) {
  const { items, error, refreshProps, restoringId, restore } = useRecentlyDeleted(project.id);
  const padding = useListPadding();
  const subject =
    project.role === 'pro'
      ? 'Deleted posts, tasks and files'
      : 'Your deleted posts, tasks and files';
  if (!items) {
    return (
      <ServerListState
        error={error}
        offlineMessage="Deleted items are kept on the server for 30 days."
        onRetry={refreshProps.onRefresh}
      />
    );
  }
  if (items.length === 0) {
    return (
      <EmptyState
        illustration="deleted"
        title="Nothing to restore"
        message={`${subject} stay here for 30 days.`}
      />
    );
  }
  return (
    <FlashList
      {...refreshProps}
      data={items}
      keyExtractor={item => item.id}
      contentContainerStyle={padding}
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={
        <Text color="mutedText" className="pb-4 pt-1">
          {`${subject} stay here for 30 days. After that they are gone for good.`}
        </Text>
      }
      renderItem={({ item, index }) => (
        <CardSegment isFirst={index === 0} isLast={index === items.length - 1}>
          <DeletedItemRow
            project={project}
            item={item}
            isRestoring={item.id === restoringId}
            onRestore={restore}
          />
        </CardSegment>
      )}
    />
  );
}

export function RecentlyDeletedScreen({ route }: ScreenProps<'RecentlyDeleted'>) {
  return (
    <ProjectGate projectId={route.params.projectId}>
      {project => (
        <Screen>
          <Header title="Recently deleted" />
          <RecentlyDeleted project={project} />
        </Screen>
      )}
    </ProjectGate>
  );
}
