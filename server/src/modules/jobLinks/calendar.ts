import { getTimestamp, type Context } from '../../context.js';
import { writeCalendar } from '../calendars/icalendar.js';
import { listJobTasks, type Job } from './access.js';

/** The events hold no link, because people share calendars and the link is personal. */
export function renderJobCalendar(context: Context, job: Job): string {
  const { project } = job;
  const entries = listJobTasks(context, job).map(task => ({ task, project }));
  return writeCalendar(project.name, entries, getTimestamp(context));
}
