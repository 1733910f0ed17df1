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
  const { filter, items, summary, refreshProps, openEditor, openReport, openPunchCamera } = screen;
  const padding = useListPadding();
  const isWritable = !project.archived;

  function renderTasks() {
    if (!screen.hasTasks) {
      return (
        <EmptyState
          illustration="tasks"
          title="No tasks yet"
          message="Keep daily work, client selections and the punch list in one place."
          refreshProps={refreshProps}
        >
          {isWritable && <Button label="Add the first task" onPress={openEditor} />}
        </EmptyState>
      );
    }
    if (items.length === 0) {
      return (
        <EmptyState
          illustration="search"
          title="No tasks match"
          message="Remove a filter to see more of this project's tasks."
        >
          {openPunchCamera && <Button label="Photograph a punch item" onPress={openPunchCamera} />}
          <Button
            label="Clear filters"
            variant={openPunchCamera ? 'link' : 'secondary'}
            onPress={filter.clear}
          />
        </EmptyState>
      );
    }
    return (
      <TaskList
        key={filter.selectionKey}
        items={items}
        refreshProps={refreshProps}
        padding={padding}
        onOpenReport={summary ? undefined : openReport}
        header={
          summary && (
            <ProgressSummary
              {...summary}
              onOpenReport={openReport}
              onOpenCamera={openPunchCamera}
            />
          )
        }
      />
    );
  }

  if (screen.isLoading)
    return <LoadingState shape="rows" error={screen.error} onRetry={refreshProps.onRefresh} />;
  return (
    <>
      {screen.hasTasks && <TaskFilterBar filter={filter} />}
      {renderTasks()}
      {isWritable && <FloatingButton label="New task" onPress={openEditor} />}
    </>
  );
}
