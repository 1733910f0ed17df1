import { parseISO } from 'date-fns/parseISO';
import type { Contact, Schemas, Task } from '../../../shared/api/types';
import { formatDateRange, formatFullDate } from '../../../shared/calendar/dateFormats';
import { formatTime } from '../../../shared/format/dates';

type TaskDates = Schemas['TaskDates'];

/** A contact's moved tasks that no e-mail reports. */
export interface UntoldMoves {
  contact: Contact;
  tasks: Task[];
}

export function getFirstName({ name }: { name: string }): string {
  return name.split(/\s+/)[0] ?? name;
}

/** A job link shows these, and no selection or change order. */
export function isJobTask({ type }: Pick<Task, 'type'>): boolean {
  return type === 'task' || type === 'punch';
}

export function formatJobLinkText(contact: Contact, projectName: string, url: string): string {
  return `Hi ${getFirstName(contact)}, here are your dates and the plans for ${projectName}. No app needed: ${url}`;
}

function listDates({ startDate, dueDate }: TaskDates): string[] {
  return [...new Set([startDate, dueDate].filter(date => date !== null))];
}

function formatTimeSuffix({ dueDate, dueTime }: TaskDates): string {
  return dueTime ? ` at ${formatTime(parseISO(`${dueDate}T${dueTime}`))}` : '';
}

/** Formats "Mon, Feb 8 – Wed, Feb 10". */
function formatTaskDates(dates: TaskDates, today: string): string {
  const days = listDates(dates).map(date => formatFullDate(date, today));
  return days.length === 0 ? 'no date yet' : days.join(' – ') + formatTimeSuffix(dates);
}

/** Formats "Feb 1 – 3". `dates` must hold a date. */
export function formatEarlierDates(dates: TaskDates, today: string): string {
  const [firstDate = today, lastDate = firstDate] = listDates(dates);
  return formatDateRange(firstDate, lastDate, today) + formatTimeSuffix(dates);
}

export function formatMoveText(
  { contact, tasks }: UntoldMoves,
  projectName: string,
  today: string,
): string {
  const lines = tasks.map(task => {
    const earlierDates = task.movedFrom
      ? ` (was ${formatEarlierDates(task.movedFrom, today)})`
      : '';
    return `${task.title}: now ${formatTaskDates(task, today)}${earlierDates}`;
  });
  return [
    `Hi ${getFirstName(contact)}, the schedule moved at ${projectName}.`,
    ...lines,
    contact.linkIssuedAt ? 'Please confirm on your job link.' : 'Does that work?',
  ].join('\n');
}

/** Identifies one move of one task, so that the next move asks again. */
export function getMoveMark(task: Task): string {
  return [
    task.id,
    task.movedFrom && listDates(task.movedFrom),
    listDates(task),
    task.dueTime,
  ].join();
}

export function listUntoldMoves(
  contacts: Contact[],
  tasks: Task[],
  toldMarks: string[],
): UntoldMoves[] {
  const movedTasks = tasks.filter(
    task =>
      task.movedFrom &&
      task.status !== 'done' &&
      isJobTask(task) &&
      !toldMarks.includes(getMoveMark(task)),
  );
  return contacts
    .filter(contact => !contact.receivesMail && !contact.isInvitee)
    .map(contact => ({ contact, tasks: movedTasks.filter(task => task.assigneeId === contact.id) }))
    .filter(moves => moves.tasks.length > 0);
}
