import type { TaskRow } from '../../../shared/sync/collections';
import type { ProjectView } from '../../projects';
import { getAssigneeName } from './assignment';
import { answerLabels } from './changeOrders';
import { formatDueSentence, formatStartSentence } from './dueDates';
import { getSendBack, isAwaitingCheck } from './fixes';
import { appendTaskNumber, statusLabels, typeLabels } from './labels';

const pendingLabels = { waiting: 'Waiting to send', failed: 'Not sent' };

/** Returns the accessible name of a list row. */
export function formatTaskLabel(task: TaskRow, project: ProjectView, today: string): string {
  const assigneeName = getAssigneeName(project, task);
  const answer = task.type === 'change_order' && task.decisions[0]?.answer;
  return [
    task.title,
    appendTaskNumber(typeLabels[task.type], task),
    answer ? answerLabels[answer] : statusLabels[task.status],
    isAwaitingCheck(project, task) && 'To check',
    getSendBack(task) && 'Sent back',
    task.type === 'punch' && task.roomId && project.getLabelName(task.roomId),
    task.status !== 'done' && formatStartSentence(task, today),
    task.status !== 'done' && formatDueSentence(task, today, project.timeZone),
    assigneeName && `Assigned to ${assigneeName}`,
    task.visibility === 'team' && 'Team only',
    ...task.tags,
    task.pending && pendingLabels[task.pending.state],
  ]
    .filter(Boolean)
    .join(', ');
}
