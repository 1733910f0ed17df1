import {
  Button,
  EmptyState,
  FloatingButton,
  LoadingState,
  useListPadding,
} from '../../../shared/ui';
import type { ProjectView } from '../../projects';
import { ProgressSummary } from '../components/ProgressSummary';
import { TaskFilterBar } from '../components/TaskFilterBar';
import { TaskList } from '../components/TaskList';
import { useTasksScreen } from '../hooks/useTasksScreen';

export function TasksScreen({ project }: { project: ProjectView }) {
  const screen = useTasksScreen(project);
  const { items, filter, listedType, hasTasks, refreshProps } = screen;
  const padding = useListPadding();
  const isWritable = !project.archived;
  const isCameraOffered = isWritable && listedType === 'punch';
  if (screen.isLoading)
    return <LoadingState shape="rows" error={screen.error} onRetry={refreshProps.onRefresh} />;
  return (
    <>
      {hasTasks && <TaskFilterBar filter={filter} />}
      {!hasTasks && (
        <EmptyState
          illustration="tasks"
          title="No tasks yet"
          message="Keep daily work, client selections and the punch list in one place."
          refreshProps={refreshProps}
        >
          {isWritable && <Button label="Add the first task" onPress={screen.openEditor} />}
        </EmptyState>
      )}
      {hasTasks && items.length === 0 && (
        <EmptyState
          illustration="search"
          title="No tasks match"
          message="Remove a filter to see more of this project's tasks."
        >
          {isCameraOffered && (
            <Button label="Photograph a punch item" onPress={screen.openPunchCamera} />
          )}
          <Button
            label="Clear filters"
            variant={isCameraOffered ? 'link' : 'secondary'}
            onPress={filter.clear}
          />
        </EmptyState>
      )}
      {items.length > 0 && (
        <TaskList
          // A new filter starts at the top of its list.
          key={screen.selectionKey}
          items={items}
          refreshProps={refreshProps}
          padding={padding}
          onOpenReport={listedType ? undefined : screen.openReport}
          header={
            listedType && (
              <ProgressSummary
                type={listedType}
                tasks={screen.summaryTasks}
                onOpenReport={screen.openReport}
                onOpenCamera={isCameraOffered ? screen.openPunchCamera : undefined}
              />
            )
          }
        />
      )}
      {isWritable && <FloatingButton label="New task" onPress={screen.openEditor} />}
    </>
  );
}
