import type { Decision, TaskRow } from '../../database/tables/tasks.js';
import { mapInSlices } from '../../jobs/timeSlices.js';
import { isApproved } from '../tasks/selections.js';
import {
  formatApproval,
  formatDocuments,
  formatNumberedTitle,
  formatReopening,
  listTerms,
} from './decisionText.js';
import type { ReportData } from './reportData.js';
import type { ReportDocument, ReportRow } from './reportDocument.js';
import { colors } from './styles.js';

function createDecisionRow(data: ReportData, task: TaskRow, decision: Decision): ReportRow {
  const { formatter } = data;
  const isLatest = decision === task.decisions.at(-1);
  const documentNames = formatDocuments(decision);
  const facts = [
    decision.roomName,
    formatApproval(formatter, decision),
    formatReopening(formatter, task, decision),
  ];
  return {
    title: formatNumberedTitle(task, decision.title),
    lines: [
      {
        text: [decision.name, decision.detail, ...listTerms(formatter, decision)]
          .filter(Boolean)
          .join(' · '),
        style: 'body',
      },
      ...(documentNames ? [{ text: documentNames, style: 'detail' as const }] : []),
      { text: facts.filter(Boolean).join(' · '), style: 'detail' },
    ],
    status:
      isLatest && isApproved(task)
        ? { label: 'Approved', color: colors.success }
        : { label: isLatest ? 'Reopened' : 'Replaced', color: colors.muted },
    photoPath: data.findPhotoPath([decision.mediaId]),
    notes: decision.notes,
  };
}

function createOpenSelectionRow({ formatter }: ReportData, task: TaskRow): ReportRow {
  const facts = [
    formatter.getName(task.roomId),
    formatter.getAssigneeName(task) ?? 'Unassigned',
    task.dueDate && `Due ${formatter.formatDate(task.dueDate)}`,
  ];
  return {
    title: formatNumberedTitle(task),
    lines: [
      {
        text: task.options.map(option => option.name).join(' / ') || 'No options offered',
        style: 'body',
      },
      { text: facts.filter(Boolean).join(' · '), style: 'detail' },
    ],
    status: formatter.isOverdue(task)
      ? { label: 'Overdue', color: colors.danger }
      : { label: 'Waiting', color: colors.warning },
  };
}

export async function drawSelections(document: ReportDocument, data: ReportData): Promise<void> {
  const { tasks } = data;
  const openTasks = tasks.filter(task => task.status !== 'done');
  const decisionRows = (
    await mapInSlices(tasks, task =>
      task.decisions.map(decision => createDecisionRow(data, task, decision)),
    )
  ).flat();
  document.drawHeader([
    ['Selections', tasks.length],
    ['Approved', tasks.filter(isApproved).length],
    ['Waiting', openTasks.length],
  ]);
  await document.drawGroup('Decisions', decisionRows);
  await document.drawGroup(
    'Waiting for a decision',
    await mapInSlices(openTasks, task => createOpenSelectionRow(data, task)),
  );
  if (decisionRows.length + openTasks.length === 0) document.drawNotice('No decisions match.');
}
