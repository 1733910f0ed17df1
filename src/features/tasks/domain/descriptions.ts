import type { TaskRow } from '../../../shared/sync/collections';
import type { ProjectView } from '../../projects';
import { formatDueSentence, formatStartSentence } from './dueDates';
import { getSendBack, isAwaitingCheck } from './fixes';
import { appendTaskNumber, statusLabels, typeLabels } from './labels';

const pendingLabels = { waiting: 'Waiting to send', failed: 'Not sent' };

/** Returns the accessible name of a list row. */
export function formatTaskLabel(task: TaskRow, project: ProjectView, today: string): string {
  return [
    task.title,
    appendTaskNumber(typeLabels[task.type], task),
    statusLabels[task.status],
    isAwaitingCheck(project, task) && 'To check',
    getSendBack(task) && 'Sent back',
    task.type === 'punch' && task.roomId && project.getLabelName(task.roomId),
    task.status !== 'done' && formatStartSentence(task, today),
    task.status !== 'done' && formatDueSentence(task, today, project.timeZone),
    task.assigneeId && `Assigned to ${project.getPerson(task.assigneeId).name}`,
    task.visibility === 'team' && 'Team only',
    ...task.tags,
    task.pending && pendingLabels[task.pending.state],
  ]
    .filter(Boolean)
    .join(', ');
}
