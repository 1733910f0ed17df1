import { stringify } from 'csv-stringify/sync';
import { mapInSlices } from '../../../jobs/timeSlices.js';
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

/** Returns the lines of the CSV file. */
export async function renderTaskTable({ tasks, formatter }: ProjectRecords): Promise<string[]> {
  const rows = await mapInSlices(tasks, task => [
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
  return mapInSlices([COLUMNS, ...rows], row =>
    stringify([row], {
      bom: row === COLUMNS,
      escape_formulas: true,
      quoted_string: true,
      record_delimiter: 'windows',
    }),
  );
}
