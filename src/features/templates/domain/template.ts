import { v4 as generateUuid } from 'uuid';
import type { Schemas, Task } from '../../../shared/api/types';
import { addWorkingDays, roundToWorkingDay } from '../../../shared/calendar/workingDays';
import { foldText } from '../../../shared/format/folding';
import type { TaskCreation } from '../../../shared/sync/changes/taskBatches';
import { listReaders, type ProjectView } from '../../projects';

/** The trade of the Pro's own tasks, such as orders and inspections. */
export const MANAGER_TRADE = 'Project manager';
/** The trade of the client's tasks, such as selections. */
export const CLIENT_TRADE = 'Client';

export interface TemplateTask
  extends
    Pick<Task, 'title'>,
    Partial<
      Pick<Task, 'type' | 'notes' | 'tags' | 'dueTime' | 'visibility' | 'isAssignedToClients'>
    > {
  trade: string | null;
  roomName?: string;
  /** Working days after the template's first day. */
  startOffset: number | null;
  dueOffset: number | null;
  options?: Omit<Schemas['SelectionOption'], 'id'>[];
}

/** The id of the person who does each trade's work, or null for no one yet. */
export type TradeAssignees = Map<string, string | null>;

type TargetProject = Pick<ProjectView, 'workingDays' | 'daysOff' | 'rooms' | 'assignees'>;

/** Lists the trades in the order of their first task. */
export function listTrades(tasks: TemplateTask[]): { trade: string; taskCount: number }[] {
  const trades = tasks.flatMap(task => task.trade ?? []);
  return [...new Set(trades)].map(trade => ({
    trade,
    taskCount: trades.filter(other => other === trade).length,
  }));
}

/** Returns the only person of `project` who fits `trade`, if there is exactly one. */
export function findDefaultAssigneeId(
  { assignees }: Pick<ProjectView, 'assignees'>,
  trade: string,
  userId: string,
): string | null {
  if (trade === MANAGER_TRADE) return userId;
  const candidates = assignees.filter(person =>
    trade === CLIENT_TRADE
      ? person.role === 'client'
      : foldText(person.trade ?? person.name) === foldText(trade),
  );
  return candidates.length === 1 ? candidates[0]!.userId : null;
}

/** Returns the tasks to create in `project`, from the first working day on or after `startDate`. */
export function createTemplateTasks(
  tasks: TemplateTask[],
  project: TargetProject,
  startDate: string,
  tradeAssignees: TradeAssignees,
): TaskCreation[] {
  const firstDate = roundToWorkingDay(project, startDate, 1);
  const getDate = (offset: number | null) =>
    offset === null ? null : addWorkingDays(project, firstDate, offset);
  return tasks.map(({ trade, roomName = '', startOffset, dueOffset, options, ...fields }) => {
    const assigneeId = trade === null ? null : tradeAssignees.get(trade);
    const readers = listReaders(project.assignees, fields.visibility ?? 'everyone');
    return {
      ...fields,
      id: generateUuid(),
      assigneeId: readers.find(person => person.userId === assigneeId)?.userId ?? null,
      roomId: project.rooms.find(room => foldText(room.name) === foldText(roomName))?.id ?? null,
      startDate: getDate(startOffset),
      dueDate: getDate(dueOffset),
      options: options?.map(option => ({ ...option, id: generateUuid() })) ?? [],
    };
  });
}
