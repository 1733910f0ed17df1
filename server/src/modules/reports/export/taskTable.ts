import { stringify } from 'csv-stringify/sync';
import { isApproved } from '../../tasks/selections.js';
import { statusLabels, typeLabels } from '../formatting.js';
import type { ProjectRecords } from './records.js';

const COLUMNS = [
  'Number',
  'Title',
  'Type',
  'Status',
  'Assignee',
  'Due date',
  'Due time',
  'Room',
  'Tags',
  'Audience',
  'Approved option',
  'Created by',
  'Created',
  'Completed by',
  'Completed',
  'Notes',
];

export function renderTaskTable({ tasks, formatter }: ProjectRecords): string {
  const rows = tasks.map(task => [
    task.number,
    task.title,
    typeLabels[task.type],
    statusLabels[task.status],
    formatter.getName(task.assigneeId),
    task.dueDate,
    task.dueTime,
    formatter.getName(task.roomId),
    task.tags.join(', '),
    task.visibility === 'team' ? 'Team only' : 'Everyone',
    isApproved(task) ? task.decisions.at(-1)?.name : undefined,
    formatter.getName(task.createdBy),
    formatter.formatSortableTime(task.performedAt),
    formatter.getName(task.completedBy),
    task.completedAt && formatter.formatSortableTime(task.completedAt),
    task.notes,
  ]);
  // Excel needs the byte order mark to read UTF-8. Quoting keeps a semicolon from splitting a cell.
  return stringify([COLUMNS, ...rows], {
    bom: true,
    escape_formulas: true,
    quoted_string: true,
    record_delimiter: 'windows',
  });
}
