import { Button, EmptyState, FloatingButton, LoadingState, ViewSwitcher } from '../../../shared/ui';
import type { ProjectView } from '../../projects';
import { FilteredTasks } from '../components/FilteredTasks';
import { TaskFilterBar } from '../components/TaskFilterBar';
import { useTasksScreen } from '../hooks/useTasksScreen';

export function TasksScreen({ project }: { project: ProjectView }) {
  const screen = useTasksScreen(project);
  const { tasks, filter, refreshProps } = screen;
  const isWritable = !project.archived;
  if (screen.isLoading)
    return <LoadingState shape="rows" error={screen.error} onRetry={refreshProps.onRefresh} />;
  return (
    <>
      {tasks.length === 0 ? (
        <EmptyState
          illustration="tasks"
          title="No tasks yet"
          message="Keep daily work, client selections and the punch list in one place."
          refreshProps={refreshProps}
        >
          {isWritable && <Button label="Add the first task" onPress={screen.openEditor} />}
        </EmptyState>
      ) : (
        <>
          <TaskFilterBar filter={filter} />
          <ViewSwitcher
            activeKey={filter.selectionKey}
            prerenderedKeys={screen.prerenderedKeys}
            renderView={selectionKey => (
              <FilteredTasks
                project={project}
                tasks={tasks}
                fields={filter.fields}
                selectionKey={selectionKey}
                onClearFilter={filter.clear}
              />
            )}
          />
        </>
      )}
      {isWritable && <FloatingButton label="New task" onPress={screen.openEditor} />}
    </>
  );
}
