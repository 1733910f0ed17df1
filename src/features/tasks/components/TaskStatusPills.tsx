import type { TaskRow } from '../../../shared/sync/collections';
import { Pill } from '../../../shared/ui';
import { statusLabels } from '../domain/labels';

/** The pills that say where a task stands, in the rows of the list and of the schedule. */
export function TaskStatusPills({ task }: { task: TaskRow }) {
  return (
    <>{task.status === 'in_progress' && <Pill label={statusLabels.in_progress} tone="info" />}</>
  );
}
