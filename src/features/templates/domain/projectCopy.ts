import type { Task } from '../../../shared/api/types';
import {
  countWorkingDays,
  getDateRange,
  roundToWorkingDay,
} from '../../../shared/calendar/workingDays';
import type { ProjectView } from '../../projects';
import { CLIENT_TRADE, MANAGER_TRADE, type TemplateTask } from './template';

/** A person without a trade is asked about by name. */
function getTrade(project: ProjectView, assigneeId: string | null, userId: string): string | null {
  if (!assigneeId) return null;
  if (assigneeId === userId) return MANAGER_TRADE;
  const assignee = project.assignees.find(person => person.userId === assigneeId);
  if (assignee?.role === 'client') return CLIENT_TRADE;
  return assignee?.trade ?? project.getPerson(assigneeId).name;
}

/**
 * Turns a project's tasks and selections into a template, without their progress and files. Prices
 * are kept only when `targetCurrency` is the currency of `project`.
 */
export function copyProjectTasks(
  project: ProjectView,
  rows: Task[],
  userId: string,
  targetCurrency: string,
): TemplateTask[] {
  const tasks = rows
    .filter(({ type }) => type === 'task' || type === 'selection')
    .sort((first, second) => first.number - second.number);
  const [firstDate = ''] = tasks.flatMap(task => getDateRange(task)?.firstDate ?? []).sort();
  // A date that is not a working day counts as the working day after it.
  const getOffset = (date: string | null) =>
    date === null
      ? null
      : countWorkingDays(project, firstDate, roundToWorkingDay(project, date, 1)) - 1;
  return tasks.map(task => ({
    title: task.title,
    type: task.type,
    notes: task.notes,
    tags: task.tags,
    visibility: task.visibility,
    trade: getTrade(project, task.assigneeId, userId),
    isAssignedToClients: task.isAssignedToClients,
    roomName: project.getLabelName(task.roomId),
    startOffset: getOffset(task.startDate),
    dueOffset: getOffset(task.dueDate),
    dueTime: task.dueTime,
    options: task.options.map(({ id, ...option }) => ({
      ...option,
      mediaId: null,
      priceCents: project.currency === targetCurrency ? option.priceCents : null,
    })),
  }));
}
