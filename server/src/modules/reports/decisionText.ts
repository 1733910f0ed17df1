import type { Decision, TaskRow } from '../../database/tables/tasks.js';
import type { ProjectFormatter } from './formatting.js';

/** Says who answered and when, and when the answer arrived if that was on another day. */
export function formatApproval(formatter: ProjectFormatter, decision: Decision): string {
  const { answer, decidedByName, decidedAt, receivedAt, signedName, isInPerson } = decision;
  const receivedDay = formatter.formatDate(receivedAt);
  const arrival =
    receivedDay === formatter.formatDate(decidedAt) ? '' : `, received ${receivedDay}`;
  const verb = answer === 'approved' ? 'Approved' : 'Declined';
  const phrase = isInPerson ? 'in person, recorded by' : 'by';
  const signature = signedName && !isInPerson ? `, signed “${signedName}”` : '';
  return `${verb} ${phrase} ${decidedByName} on ${formatter.formatDateTime(decidedAt)}${arrival}${signature}`;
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

/** Lists the price and the added days that an option, a change order or a decision has. */
export function listTerms(
  formatter: ProjectFormatter,
  { priceCents, addedDayCount = 0 }: { priceCents: number | null; addedDayCount?: number },
): string[] {
  const days = `${addedDayCount} working ${addedDayCount === 1 ? 'day' : 'days'} added`;
  return [
    ...(priceCents === null ? [] : [formatter.formatPrice(priceCents)]),
    ...(addedDayCount === 0 ? [] : [days]),
  ];
}

export function formatNumberedTitle(task: TaskRow, title = task.title): string {
  return `#${task.number} ${title}${task.visibility === 'team' ? ' (team only)' : ''}`;
}
