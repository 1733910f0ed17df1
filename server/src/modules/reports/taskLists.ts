import type { TaskRow } from '../../database/tables/tasks.js';
import { mapInSlices } from '../../jobs/timeSlices.js';
import type { Figure } from './figures.js';
import { statusLabels } from './formatting.js';
import type { ReportData } from './reportData.js';
import type { ReportDocument, ReportRow } from './reportDocument.js';
import type { TaskListQuery } from './schemas.js';
import { colors } from './styles.js';

const statusColors = { open: colors.muted, in_progress: colors.brand, done: colors.success };

function getStatus({ formatter }: ReportData, task: TaskRow): ReportRow['status'] {
  const label = statusLabels[task.status];
  if (formatter.isOverdue(task)) return { label: `${label}, overdue`, color: colors.danger };
  if (task.isToCheck) return { label: 'To check', color: colors.warning };
  if (task.type === 'punch' && task.status === 'done')
    return { label: 'Accepted', color: colors.success };
  return { label, color: statusColors[task.status] };
}

/** The row of any task, with its spot on the plan after `photos`. */
function createTaskRow(data: ReportData, task: TaskRow, photos: Figure[]): ReportRow {
  const { formatter } = data;
  const facts = [
    formatter.getName(task.roomId),
    formatter.getName(task.assigneeId) ?? 'Unassigned',
    task.startDate && `Starts ${formatter.formatDate(task.startDate)}`,
    task.dueDate ? `Due ${formatter.formatDate(task.dueDate)}` : 'No due date',
    task.completedAt && `Done ${formatter.formatDate(task.completedAt)}`,
    task.visibility === 'team' && 'Team only',
  ];
  const lines: ReportRow['lines'] = [{ text: facts.filter(Boolean).join(' · '), style: 'detail' }];
  const spot = data.findSpot(task);
  if (spot) lines.push({ text: `Pinned on ${spot.label}`, style: 'detail' });
  return {
    title: `#${task.number} ${task.title}`,
    lines,
    status: getStatus(data, task),
    figures: spot
      ? [...photos, { size: 'spot', caption: 'On the plan', loadImage: () => spot.draw() }]
      : photos,
    notes: task.notes,
  };
}

function createPhotoFigures(
  data: ReportData,
  mediaIds: string[],
  layout: Omit<Figure, 'loadImage'>,
): Figure[] {
  const photoPath = data.findPhotoPath(mediaIds);
  return photoPath ? [{ ...layout, loadImage: () => data.readPhoto(photoPath) }] : [];
}

function createPunchRow(data: ReportData, task: TaskRow): ReportRow {
  const fix = data.findFixComment(task);
  const row = createTaskRow(data, task, [
    ...createPhotoFigures(data, task.mediaIds, { size: 'photo', caption: 'Before' }),
    ...createPhotoFigures(data, fix?.mediaIds ?? [], { size: 'photo', caption: 'After' }),
  ]);
  const { review } = task;
  const isSendBackShown =
    task.status !== 'done' &&
    review?.result === 'sent_back' &&
    (data.includesTeamOnly || !review.isNoteTeamOnly);
  const notes = [
    task.notes,
    isSendBackShown && review.note && `Sent back: ${review.note}`,
    fix?.text && `${data.formatter.getName(fix.authorId) ?? 'Fix'}: ${fix.text}`,
  ];
  return { ...row, notes: notes.filter(Boolean).join('\n\n') };
}

function countByStatus(tasks: TaskRow[], status: TaskRow['status']): number {
  return tasks.filter(task => task.status === status).length;
}

async function drawGroups(
  document: ReportDocument,
  { tasks, formatter }: ReportData,
  groupBy: TaskListQuery['groupBy'],
  createRow: (task: TaskRow) => ReportRow,
): Promise<void> {
  const getGroupId = (task: TaskRow) => (groupBy === 'room' ? task.roomId : task.assigneeId);
  const namedGroups = [...new Set(tasks.flatMap(task => getGroupId(task) ?? []))]
    .map(id => ({ id, name: formatter.getName(id) ?? '' }))
    .sort((first, second) => first.name.localeCompare(second.name, 'en'));
  for (const { id, name } of [
    ...namedGroups,
    { id: null, name: groupBy === 'room' ? 'No room' : 'Unassigned' },
  ]) {
    const groupTasks = tasks.filter(task => getGroupId(task) === id);
    await document.drawGroup(name, await mapInSlices(groupTasks, createRow));
  }
}

export async function drawPunchList(
  document: ReportDocument,
  data: ReportData,
  groupBy: TaskListQuery['groupBy'],
): Promise<void> {
  const { tasks } = data;
  const toCheckCount = tasks.filter(task => task.isToCheck).length;
  document.drawHeader([
    ['Items', tasks.length],
    ['Open', countByStatus(tasks, 'open')],
    ['In progress', countByStatus(tasks, 'in_progress')],
    ['To check', toCheckCount],
    ['Accepted', countByStatus(tasks, 'done') - toCheckCount],
  ]);
  await drawGroups(document, data, groupBy, task => createPunchRow(data, task));
  if (tasks.length === 0) document.drawNotice('No punch items match.');
  document.drawSignatureLines(['Work completed by', 'Signed off by']);
}

export async function drawTaskList(
  document: ReportDocument,
  data: ReportData,
  groupBy: TaskListQuery['groupBy'],
): Promise<void> {
  const { tasks } = data;
  document.drawHeader([
    ['Tasks', tasks.length],
    ['Open', countByStatus(tasks, 'open')],
    ['In progress', countByStatus(tasks, 'in_progress')],
    ['Done', countByStatus(tasks, 'done')],
  ]);
  await drawGroups(document, data, groupBy, task =>
    createTaskRow(data, task, createPhotoFigures(data, task.mediaIds, { size: 'thumbnail' })),
  );
  if (tasks.length === 0) document.drawNotice('No tasks match.');
}
