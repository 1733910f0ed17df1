import { unwrapReply } from '../../api/client';
import type { Project } from '../../api/types';
import { mergeList } from './base';
import { createRowRequest, type ChangeHandler } from './handler';

type WorkCalendar = Pick<Project, 'workingDays' | 'daysOff'>;

export type CalendarEdit = Partial<WorkCalendar> & { base: Pick<WorkCalendar, 'daysOff'> };

/** Changes a project's working days. The change's `rowId` is the project's id. */
export const calendarChangeHandler: ChangeHandler<'tasks', CalendarEdit> = {
  collection: 'tasks',
  effect: 'update',
  relatedCollections: [],
  isProjectChanged: true,
  getTitle: () => 'Changed working days',
  send: (body, context) =>
    unwrapReply(context.api.PATCH('/projects/{id}', { ...createRowRequest(context), body })),
  // Screens show it through `applyCalendarEdit`.
  apply: row => row,
};

export function applyCalendarEdit<Calendar extends WorkCalendar>(
  calendar: Calendar,
  { workingDays = calendar.workingDays, daysOff, base }: CalendarEdit,
): Calendar {
  const mergedDaysOff = [...mergeList(calendar.daysOff, daysOff, base.daysOff)].sort();
  return { ...calendar, workingDays, daysOff: mergedDaysOff };
}
