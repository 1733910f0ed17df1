import type { Schemas, Task } from '../../../shared/api/types';
import { formatClockTime } from '../../../shared/calendar/clockTimes';
import { formatDateRange, formatFullDate } from '../../../shared/calendar/dateFormats';
import type { ProjectView } from '../../projects';

export type Activity = Schemas['Activity'];

export interface HistoryEntry extends Activity {
  /** Follows the actor's name, such as "moved the due date". */
  action: string;
  oldText?: string;
  newText?: string;
}

type Description = Pick<HistoryEntry, 'action' | 'oldText' | 'newText'>;
type People = Pick<ProjectView, 'getPerson'>;

const statusActions: Record<string, string> = { in_progress: 'started it', done: 'completed it' };

function createValueDescription(
  { oldValue, newValue }: Activity,
  noun: string,
  formatValue: (value: string) => string,
): Description {
  const verb = !oldValue ? 'set' : newValue ? 'moved' : 'removed';
  return {
    action: `${verb} the ${noun}`,
    oldText: oldValue ? formatValue(oldValue) : undefined,
    newText: newValue ? formatValue(newValue) : undefined,
  };
}

function createDescription(activity: Activity, project: People, today: string): Description {
  const { field, oldValue, newValue, actorId, isOverwrite } = activity;
  const formatDate = (date: string) => formatFullDate(date, today);
  const getName = (userId: string | null) => project.getPerson(userId ?? '').name;
  switch (field) {
    case 'startDate':
      return createValueDescription(activity, 'start date', formatDate);
    case 'dueDate':
      return createValueDescription(activity, 'due date', formatDate);
    case 'dueTime':
      return createValueDescription(activity, 'time', formatClockTime);
    case 'assigneeId':
      if (!newValue) return { action: `unassigned ${getName(oldValue)}` };
      if (oldValue)
        return { action: 'reassigned it', oldText: getName(oldValue), newText: getName(newValue) };
      return { action: newValue === actorId ? 'took it on' : `assigned ${getName(newValue)}` };
    case 'status':
      if (oldValue === 'done') return { action: 'reopened it' };
      return { action: statusActions[newValue ?? ''] ?? 'set it back to open' };
    case 'title':
    case 'notes':
      if (isOverwrite) return { action: `replaced the ${field} without seeing the latest version` };
      return { action: oldValue ? `changed the ${field}` : 'added notes' };
  }
}

/** Returns the other date of an edit that moved both dates. */
function findPairedMove(activity: Activity, activities: Activity[]): Activity | undefined {
  const isMove = ({ field, oldValue, newValue }: Activity) =>
    (field === 'startDate' || field === 'dueDate') && oldValue !== null && newValue !== null;
  if (!isMove(activity)) return undefined;
  return activities.find(
    other =>
      isMove(other) &&
      other.field !== activity.field &&
      other.createdAt === activity.createdAt &&
      other.actorId === activity.actorId,
  );
}

/** Lists the changes of `task`. A move of both dates is one entry. */
export function listHistoryEntries(
  task: Pick<Task, 'id' | 'decisions'>,
  projectActivities: Activity[],
  project: People,
  today: string,
): HistoryEntry[] {
  // The decision record already shows approvals and their reopenings.
  const isDecision = ({ field, oldValue, newValue }: Activity) =>
    task.decisions.length > 0 && field === 'status' && [oldValue, newValue].includes('done');
  const activities = projectActivities.filter(row => row.taskId === task.id && !isDecision(row));
  return activities.flatMap(activity => {
    const pairedMove = findPairedMove(activity, activities);
    if (!pairedMove) return { ...activity, ...createDescription(activity, project, today) };
    if (activity.field === 'dueDate') return [];
    return {
      ...activity,
      action: 'moved the dates',
      oldText: formatDateRange(activity.oldValue!, pairedMove.oldValue!, today),
      newText: formatDateRange(activity.newValue!, pairedMove.newValue!, today),
    };
  });
}

/** Returns the field and text that an edit of the title or notes replaced. */
export function getEarlierWording({ field, oldValue }: Activity) {
  return (field === 'title' || field === 'notes') && oldValue
    ? { field, text: oldValue }
    : undefined;
}
