import { FlashList } from '@shopify/flash-list';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { Pressable } from 'react-native';
import { useAppNavigation } from '../../../shared/navigation/useAppNavigation';
import { useSync } from '../../../shared/session/hooks';
import type { TaskRow } from '../../../shared/sync/collections';
import { useCollection, usePullToRefresh } from '../../../shared/sync/hooks';
import {
  CardSegment,
  EmptyState,
  FloatingButton,
  Icon,
  ListRow,
  LoadingState,
  PendingBadge,
  useListPadding,
  withErrorToast,
} from '../../../shared/ui';
import type { ProjectView } from '../../projects';

function TaskCheckbox({ task }: { task: TaskRow }) {
  const sync = useSync();
  const isDone = task.status === 'done';
  const toggleStatus = withErrorToast(() =>
    sync.enqueue({
      type: 'task.update',
      projectId: task.projectId,
      rowId: task.id,
      body: { status: isDone ? 'open' : 'done' },
    }),
  );
  return (
    <Pressable
      role="checkbox"
      aria-label={task.title}
      aria-checked={isDone}
      onPress={toggleStatus}
      className="-m-2.5 h-11 w-11 items-center justify-center"
    >
      <Icon icon={isDone ? CircleCheck : Circle} color={isDone ? 'success' : 'outline'} size={24} />
    </Pressable>
  );
}

export function TasksScreen({ project }: { project: ProjectView }) {
  const navigation = useAppNavigation();
  const { rows, isLoading, error } = useCollection(project.id, 'tasks');
  const refreshProps = usePullToRefresh();
  const padding = useListPadding();
  if (isLoading)
    return <LoadingState shape="rows" error={error} onRetry={refreshProps.onRefresh} />;
  return (
    <>
      {rows.length === 0 ? (
        <EmptyState
          illustration="tasks"
          title="No tasks yet"
          message="Keep daily work, client selections and the punch list in one place."
        />
      ) : (
        <FlashList
          {...refreshProps}
          data={rows}
          keyExtractor={task => task.id}
          contentContainerStyle={{ ...padding, paddingTop: 12 }}
          renderItem={({ item, index }) => (
            <CardSegment isFirst={index === 0} isLast={index === rows.length - 1}>
              <ListRow
                leading={<TaskCheckbox task={item} />}
                title={item.title}
                trailing={<PendingBadge pending={item.pending} />}
              />
            </CardSegment>
          )}
        />
      )}
      {!project.archived && (
        <FloatingButton
          label="New task"
          onPress={() => navigation.navigate('TaskEditor', { projectId: project.id })}
        />
      )}
    </>
  );
}
