import type { Decision, TaskRow } from '../../database/tables/tasks.js';
import type { ProjectFormatter } from './formatting.js';

/** Says who approved and when, and when the approval arrived if that was on another day. */
export function formatApproval(formatter: ProjectFormatter, decision: Decision): string {
  const { decidedByName, decidedAt, receivedAt } = decision;
  const receivedDay = formatter.formatDate(receivedAt);
  const arrival =
    receivedDay === formatter.formatDate(decidedAt) ? '' : `, received ${receivedDay}`;
  return `Approved by ${decidedByName} on ${formatter.formatDateTime(decidedAt)}${arrival}`;
}

/** Says who reopened `decision` and when, if `task` records it. */
export function formatReopening(formatter: ProjectFormatter, task: TaskRow, decision: Decision) {
  const reopening = task.reopenings.find(({ decisionId }) => decisionId === decision.id);
  return (
    reopening &&
    `later reopened by ${reopening.reopenedByName} on ${formatter.formatDate(reopening.reopenedAt)}`
  );
}

/** Names the approved version of each attached document. */
export function formatDocuments({ documents }: Decision): string {
  return documents
    .map(({ fileName, versionNumber }) => `${fileName}, version ${versionNumber}`)
    .join(' · ');
}
