import type { TaskRow } from '../../database/tables/tasks.js';
import { mapInSlices } from '../../jobs/timeSlices.js';
import { computeRunningTotal, findCurrentApproval } from '../tasks/runningTotal.js';
import { formatApproval, formatDocuments, formatNumberedTitle, listTerms } from './decisionText.js';
import type { ReportData } from './reportData.js';
import type { ReportDocument, ReportRow } from './reportDocument.js';
import { colors } from './styles.js';

/** The types whose approvals make up the running total. */
export const PRICED_TYPES: TaskRow['type'][] = ['change_order', 'selection'];

function createRow(data: ReportData, task: TaskRow, color: string): ReportRow {
  const { formatter } = data;
  const decision = task.decisions.at(-1);
  const { title, notes, mediaIds, priceCents, addedDayCount } = decision ?? task;
  const facts = [
    task.type === 'selection' && `Selection: ${decision?.name}`,
    decision ? decision.roomName : formatter.getName(task.roomId),
    ...listTerms(formatter, { priceCents: null, addedDayCount }),
  ];
  const details = [
    facts.filter(Boolean).join(' · '),
    decision
      ? formatApproval(formatter, decision)
      : `Written ${formatter.formatDate(task.performedAt)} · ${formatter.getAssigneeName(task) ?? 'Unassigned'}`,
    decision?.note && `“${decision.note}”`,
    decision && formatDocuments(decision),
  ];
  return {
    title: formatNumberedTitle(task, title),
    lines: details.flatMap(text => (text ? { text, style: 'detail' as const } : [])),
    notes: task.type === 'change_order' ? notes : null,
    status: { label: formatter.formatPrice(priceCents ?? 0), color },
    photoPath: data.findPhotoPath([decision?.mediaId ?? null, ...mediaIds]),
  };
}

/** `data.tasks` holds every task of `PRICED_TYPES`, so that the rows add up to the total. */
export async function drawChangeOrders(document: ReportDocument, data: ReportData): Promise<void> {
  const { tasks, formatter } = data;
  const total = computeRunningTotal(tasks);
  const changeOrders = tasks.filter(task => task.type === 'change_order');
  const waitingTasks = changeOrders.filter(task => task.status !== 'done');
  const groups = [
    {
      heading: 'Approved',
      color: colors.success,
      tasks: tasks.filter(task => typeof findCurrentApproval(task)?.priceCents === 'number'),
    },
    { heading: 'Waiting for an answer', color: colors.warning, tasks: waitingTasks },
    {
      heading: 'Declined',
      color: colors.muted,
      tasks: changeOrders.filter(task => task.decisions[0]?.answer === 'declined'),
    },
  ];
  document.drawHeader([
    ['Approved so far', formatter.formatPrice(total.priceCents)],
    ['Working days added', total.addedDayCount],
    ['Waiting for an answer', waitingTasks.length],
  ]);
  for (const group of groups) {
    const rows = await mapInSlices(group.tasks, task => createRow(data, task, group.color));
    await document.drawGroup(group.heading, rows);
  }
  if (groups.every(group => group.tasks.length === 0)) document.drawNotice('No change orders.');
}
