import type { TaskRow } from '../../database/tables/tasks.js';
import { mapInSlices } from '../../jobs/timeSlices.js';
import { ellipsizeText } from '../../text.js';
import { statusLabels } from './formatting.js';
import type { ReportData } from './reportData.js';
import type { ReportDocument, ReportRow } from './reportDocument.js';
import type { PunchListQuery } from './schemas.js';
import { colors, MAX_NOTES_LENGTH } from './styles.js';

const statusColors = { open: colors.muted, in_progress: colors.brand, done: colors.success };

function createPunchRow(data: ReportData, task: TaskRow): ReportRow {
  const { formatter } = data;
  const facts = [
    formatter.getName(task.roomId),
    formatter.getName(task.assigneeId) ?? 'Unassigned',
    task.dueDate ? `Due ${formatter.formatDate(task.dueDate)}` : 'No due date',
    task.completedAt && `Done ${formatter.formatDate(task.completedAt)}`,
    task.visibility === 'team' && 'Team only',
  ];
  const lines: ReportRow['lines'] = [{ text: facts.filter(Boolean).join(' · '), style: 'detail' }];
  const spot = data.findSpot(task);
  if (spot) lines.push({ text: `Pinned on ${spot.label}`, style: 'detail' });
  if (task.notes) lines.push({ text: ellipsizeText(task.notes, MAX_NOTES_LENGTH), style: 'body' });
  const isOverdue = formatter.isOverdue(task);
  return {
    title: `#${task.number} ${task.title}`,
    lines,
    status: isOverdue
      ? { label: `${statusLabels[task.status]}, overdue`, color: colors.danger }
      : { label: statusLabels[task.status], color: statusColors[task.status] },
    spot,
    photoPath: data.findPhotoPath(task.mediaIds),
  };
}

export async function drawPunchList(
  document: ReportDocument,
  data: ReportData,
  groupBy: PunchListQuery['groupBy'],
): Promise<void> {
  const { tasks, formatter } = data;
  const countByStatus = (status: TaskRow['status']) =>
    tasks.filter(task => task.status === status).length;
  document.drawHeader([
    ['Items', tasks.length],
    ['Open', countByStatus('open')],
    ['In progress', countByStatus('in_progress')],
    ['Done', countByStatus('done')],
  ]);

  const getGroupId = (task: TaskRow) => (groupBy === 'room' ? task.roomId : task.assigneeId);
  const namedGroups = [...new Set(tasks.flatMap(task => getGroupId(task) ?? []))]
    .map(id => ({ id, name: formatter.getName(id) ?? '' }))
    .sort((first, second) => first.name.localeCompare(second.name, 'en'));
  for (const { id, name } of [
    ...namedGroups,
    { id: null, name: groupBy === 'room' ? 'No room' : 'Unassigned' },
  ]) {
    const groupTasks = tasks.filter(task => getGroupId(task) === id);
    await document.drawGroup(
      name,
      await mapInSlices(groupTasks, task => createPunchRow(data, task)),
    );
  }
  if (tasks.length === 0) document.drawNotice('No punch items match.');
  document.drawSignatureLines(['Work completed by', 'Signed off by']);
}
