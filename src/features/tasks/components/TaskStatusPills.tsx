import Check from 'lucide-react-native/icons/check';
import ScanEye from 'lucide-react-native/icons/scan-eye';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { TaskRow } from '../../../shared/sync/collections';
import { Pill } from '../../../shared/ui';
import type { ProjectView } from '../../projects';
import { getSendBack, isAwaitingCheck } from '../domain/fixes';
import { statusLabels } from '../domain/labels';

/** The pills that say where a task stands, in the rows of the list and of the schedule. */
export function TaskStatusPills({ project, task }: { project: ProjectView; task: TaskRow }) {
  const answer = task.status === 'done' ? undefined : task.confirmation?.answer;
  return (
    <>
      {isAwaitingCheck(project, task) && <Pill label="To check" icon={ScanEye} tone="info" />}
      {getSendBack(task) && <Pill label="Sent back" icon={Undo2} tone="danger" />}
      {task.status === 'in_progress' && <Pill label={statusLabels.in_progress} tone="info" />}
      {answer === 'confirmed' && task.status === 'open' && (
        <Pill label="Confirmed" icon={Check} tone="success" />
      )}
      {answer === 'declined' && <Pill label="Can’t make it" tone="danger" />}
    </>
  );
}
