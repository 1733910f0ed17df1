import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {
  Button,
  Chip,
  EmptyState,
  FloatingButton,
  LoadingState,
  useListPadding,
} from '../../../shared/ui';
import { MoveTextNotice } from '../../contacts';
import type { ProjectView } from '../../projects';
import { MultiSelectFooter, MultiSelectHeader } from '../components/batches/MultiSelectBars';
import { ProgressSummary } from '../components/ProgressSummary';
import { ScheduleList } from '../components/schedule/ScheduleList';
import { TaskFilterBar } from '../components/TaskFilterBar';
import { TaskList } from '../components/TaskList';
import { TaskViewSwitch } from '../components/TaskViewSwitch';
import { useTasksScreen } from '../hooks/useTasksScreen';

export function TasksScreen({ project }: { project: ProjectView }) {
  const screen = useTasksScreen(project);
  const { filter, items, summary, refreshProps, openEditor, openReport, openPunchCamera } = screen;
  const { view, multiSelect } = screen;
  const isSelecting = multiSelect?.selectedIds !== undefined;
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
    if (view === 'schedule') {
      return (
        <ScheduleList
          project={project}
          today={screen.today}
          tasks={filter.rows}
          refreshProps={refreshProps}
          padding={padding}
          multiSelect={multiSelect}
        />
      );
    }
    return (
      <TaskList
        multiSelect={multiSelect}
        key={filter.selectionKey}
        items={items}
        refreshProps={refreshProps}
        padding={padding}
        onOpenReport={summary ? undefined : openReport}
        header={
          summary && (
            <ProgressSummary
              {...summary}
              project={project}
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
      {!isSelecting && (
        <MoveTextNotice project={project} today={screen.today} className="mx-4 mt-2" />
      )}
      {isSelecting && <MultiSelectHeader multiSelect={multiSelect} />}
      {!isSelecting && screen.hasTasks && (
        <TaskFilterBar
          filter={filter}
          quickFilterCount={view === 'schedule' ? 1 : undefined}
          trailing={
            <TaskViewSwitch view={view} isCompact={filter.isActive} onChange={screen.setView} />
          }
        >
          <Chip
            label="Change orders"
            trailingIcon={ChevronRight}
            onPress={screen.openChangeOrders}
          />
        </TaskFilterBar>
      )}
      {renderTasks()}
      {isSelecting && <MultiSelectFooter project={project} multiSelect={multiSelect} />}
      {!isSelecting && isWritable && <FloatingButton label="New task" onPress={openEditor} />}
    </>
  );
}
