import { memo, useMemo } from 'react';
import { filterRows, parseSelectionKey, type FilterField } from '../../../shared/filters/matching';
import { useAppNavigation } from '../../../shared/navigation/useAppNavigation';
import type { TaskRow } from '../../../shared/sync/collections';
import { usePullToRefresh } from '../../../shared/sync/hooks';
import { Button, EmptyState, useListPadding } from '../../../shared/ui';
import type { ProjectView } from '../../projects';
import { getListedType, selectSummaryTasks } from '../domain/filters';
import { createTaskListItems } from '../domain/groups';
import { useToday } from '../hooks/useToday';
import { ProgressSummary } from './ProgressSummary';
import { TaskList } from './TaskList';

interface FilteredTasksProps {
  project: ProjectView;
  tasks: TaskRow[];
  fields: FilterField<TaskRow>[];
  selectionKey: string;
  onClearFilter: () => void;
}

/** The tasks of a project that match one filter selection. */
export const FilteredTasks = memo(function FilteredTasks(props: FilteredTasksProps) {
  const { project, tasks, fields, selectionKey, onClearFilter } = props;
  const navigation = useAppNavigation();
  const refreshProps = usePullToRefresh();
  const padding = useListPadding();
  const today = useToday(project.timeZone);
  const selection = useMemo(() => parseSelectionKey(selectionKey), [selectionKey]);
  const items = useMemo(
    () => createTaskListItems([{ project, today, tasks: filterRows(tasks, fields, selection) }]),
    [project, today, tasks, fields, selection],
  );
  const listedType = getListedType(selection);
  const isCameraOffered = !project.archived && listedType === 'punch';

  const projectId = project.id;
  const openReport = () => navigation.navigate('Report', { projectId, filter: selection });
  const openPunchCamera = () =>
    navigation.navigate('TaskEditor', { projectId, type: 'punch', isCameraFirst: true });

  if (items.length === 0) {
    return (
      <EmptyState
        illustration="search"
        title="No tasks match"
        message="Remove a filter to see more of this project's tasks."
      >
        {isCameraOffered && <Button label="Photograph a punch item" onPress={openPunchCamera} />}
        <Button
          label="Clear filters"
          variant={isCameraOffered ? 'link' : 'secondary'}
          onPress={onClearFilter}
        />
      </EmptyState>
    );
  }
  return (
    <TaskList
      items={items}
      refreshProps={refreshProps}
      padding={padding}
      onOpenReport={listedType ? undefined : openReport}
      header={
        listedType && (
          <ProgressSummary
            type={listedType}
            tasks={selectSummaryTasks(tasks, fields, selection)}
            onOpenReport={openReport}
            onOpenCamera={isCameraOffered ? openPunchCamera : undefined}
          />
        )
      }
    />
  );
});
