import type { Schemas, Task } from '../../../shared/api/types';
import { formatCount } from '../../../shared/format/text';
import { findCurrentApproval } from '../../../shared/money/runningTotal';
import type { ProjectView } from '../../projects';

export function formatAddedDays(dayCount: number): string {
  return dayCount === 0 ? 'None' : formatCount(dayCount, 'working day');
}

export const answerLabels = { approved: 'Approved', declined: 'Declined' };

/** Says who answered a change order. The server fills in the name, and whether it was in person. */
export function formatAnswer(decision: Schemas['Decision'], project: ProjectView): string {
  const person = project.getPerson(decision.decidedBy);
  const isInPerson = decision.decidedByName ? decision.isInPerson : person.role === 'pro';
  const phrase = isInPerson ? 'in person, recorded by' : 'by';
  return `${answerLabels[decision.answer]} ${phrase} ${decision.decidedByName || person.name}`;
}

export function formatAwaitedAnswer(task: Task, project: ProjectView): string {
  if (task.visibility === 'team') return 'The client will be asked once this is shown to everyone.';
  if (task.assigneeId) return `Waiting for ${project.getPerson(task.assigneeId).name} to answer.`;
  if (!task.isAssignedToClients) return 'No one has been asked to answer yet.';
  return project.clients.length > 0
    ? 'Waiting for a client to answer.'
    : 'This project has no client yet. Invite one, or record their answer here.';
}

/** Groups the change orders and the selections that count in the running total, newest first. */
export function groupExtras<Row extends Task>(tasks: Row[]) {
  const newestFirst = (rows: Row[]) =>
    rows.sort((first, second) => second.createdAt.localeCompare(first.createdAt));
  const changeOrders = tasks.filter(task => task.type === 'change_order');
  return {
    waiting: newestFirst(changeOrders.filter(task => task.status !== 'done')),
    approved: newestFirst(
      tasks.filter(task => typeof findCurrentApproval(task)?.priceCents === 'number'),
    ),
    declined: newestFirst(changeOrders.filter(task => task.decisions[0]?.answer === 'declined')),
  };
}
