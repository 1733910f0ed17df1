import { ICalCalendar, type ICalEventData } from 'ical-generator';
import { DateTime } from 'luxon';
import type { TaskRow } from '../../database/tables/tasks.js';

export const CALENDAR_TYPE = 'text/calendar';

const REFRESH_INTERVAL_SECONDS = 60 * 60;

export interface CalendarEntry {
  task: TaskRow;
  project: { name: string; siteLabel: string | null };
  /** The page that shows the task. */
  url?: string;
}

/** A task of one day with a due time lasts an hour. Any other covers whole days. */
function getEventTimes({ startDate, dueDate, dueTime, dueAt }: TaskRow) {
  const [firstDate, lastDate] = [startDate ?? dueDate, dueDate ?? startDate];
  if (!firstDate || !lastDate) return undefined;
  if (dueAt && dueTime && firstDate === lastDate) {
    const start = DateTime.fromISO(dueAt, { zone: 'utc' });
    return { start, end: start.plus({ hours: 1 }) };
  }
  return {
    allDay: true,
    start: DateTime.fromISO(firstDate, { zone: 'utc' }),
    // RFC 5545 defines DTEND as exclusive.
    end: DateTime.fromISO(lastDate, { zone: 'utc' }).plus({ days: 1 }),
  };
}

function createEvent({ task, project, url }: CalendarEntry, now: string): ICalEventData[] {
  const times = getEventTimes(task);
  if (!times) return [];
  return [
    {
      ...times,
      id: `${task.id}@kingpost`,
      sequence: task.version,
      stamp: now,
      summary: `${task.status === 'done' ? '✓ ' : ''}${task.title} · ${project.name}`,
      location: project.siteLabel,
      url,
    },
  ];
}

/** Writes an iCalendar file with one event for each entry whose task has a date. */
export function writeCalendar(name: string, entries: CalendarEntry[], now: string): string {
  return new ICalCalendar({
    name,
    prodId: { company: 'Kingpost', product: 'Kingpost' },
    ttl: REFRESH_INTERVAL_SECONDS,
    events: entries.flatMap(entry => createEvent(entry, now)),
  }).toString();
}
