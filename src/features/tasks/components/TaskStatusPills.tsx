import Check from 'lucide-react-native/icons/check';
import type { TaskRow } from '../../../shared/sync/collections';
import { Pill } from '../../../shared/ui';
import { statusLabels } from '../domain/labels';

/** The pills that say where a task stands, in the rows of the list and of the schedule. */
export function TaskStatusPills({ task }: { task: TaskRow }) {
  const answer = task.status === 'done' ? undefined : task.confirmation?.answer;
  return (
    <>
      {task.status === 'in_progress' && <Pill label={statusLabels.in_progress} tone="info" />}
      {answer === 'confirmed' && task.status === 'open' && (
        <Pill label="Confirmed" icon={Check} tone="success" />
      )}
      {answer === 'declined' && <Pill label="Can’t make it" tone="danger" />}
    </>
  );
}
