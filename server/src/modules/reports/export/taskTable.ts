import { stringify } from 'csv-stringify/sync';
import type { TaskRow } from '../../../database/tables/tasks.js';
import { mapInSlices } from '../../../jobs/timeSlices.js';
import { findCurrentApproval } from '../../tasks/runningTotal.js';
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
  'Approved price',
  'Approved days',
];

/** Returns the lines of the CSV file. */
export async function renderTaskTable({ tasks, formatter }: ProjectRecords): Promise<string[]> {
  function listApprovedTerms(task: TaskRow) {
    const approval = findCurrentApproval(task);
    if (!approval || approval.priceCents === null) return [undefined, undefined];
    return [formatter.toMajorUnits(approval.priceCents), approval.addedDayCount];
  }
  const rows = await mapInSlices(tasks, task => [
    task.number,
    task.title,
    typeLabels[task.type],
    statusLabels[task.status],
    formatter.getAssigneeName(task),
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
    ...listApprovedTerms(task),
  ]);
  // Excel needs the byte order mark to read UTF-8. Quoting keeps a semicolon from splitting a cell.
  return mapInSlices([COLUMNS, ...rows], row =>
    stringify([row], {
      bom: row === COLUMNS,
      escape_formulas: true,
      // A credit stays a number, which a spreadsheet can add up.
      cast: { number: value => ({ value: String(value), escape_formulas: false }) },
      quoted_string: true,
      record_delimiter: 'windows',
    }),
  );
}
