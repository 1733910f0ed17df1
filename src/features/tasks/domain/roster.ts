import { listWeekDates } from '../../../shared/calendar/calendarDates';
import type { TaskRow } from '../../../shared/sync/collections';
import type { ProjectView } from '../../projects';
import { groupBy } from './groupBy';
import type { ProjectTasks } from './groups';
import { compareByStart, isScheduledOn } from './schedule';

type Person = ReturnType<ProjectView['getPerson']>;

/** One person's unfinished tasks in one project. */
export interface Assignment {
  /** Identifies the person across projects. */
  personKey: string;
  person: Person;
  project: ProjectView;
  tasks: TaskRow[];
}

export type RosterItem =
  | { kind: 'header'; date: string }
  | ({
      kind: 'assignment';
      date: string;
      jobCount: number;
      isFirst: boolean;
      isLast: boolean;
    } & Assignment);

/** A person without an account has another id in each project, so the name identifies them. */
function getPersonKey({ userId, name, role }: Person): string {
  return role ? userId : name.trim().toLowerCase();
}

/** Lists the dated work of everyone but clients, in the projects where the user is not a client. */
export function listAssignments(sources: ProjectTasks[]): Assignment[] {
  return sources
    .filter(({ project }) => project.role !== 'client')
    .flatMap(({ project, tasks }) => {
      const scheduled = tasks.filter(
        task => task.assigneeId && task.status !== 'done' && (task.startDate ?? task.dueDate),
      );
      return [...groupBy(scheduled, task => task.assigneeId!)].map(([assigneeId, personTasks]) => {
        const person = project.getPerson(assigneeId);
        return { personKey: getPersonKey(person), person, project, tasks: personTasks };
      });
    })
    .filter(({ person }) => person.role !== 'client')
    .sort((first, second) => first.person.name.localeCompare(second.person.name));
}

function createDayItems(assignments: Assignment[], date: string): RosterItem[] {
  const dayAssignments = assignments
    .map(assignment => ({
      ...assignment,
      tasks: assignment.tasks
        .filter(task => isScheduledOn(assignment.project, task, date))
        .sort(compareByStart),
    }))
    .filter(({ tasks }) => tasks.length > 0);
  if (dayAssignments.length === 0) return [];
  const byPerson = groupBy(dayAssignments, ({ personKey }) => personKey);
  const rows = dayAssignments.map((assignment, index) => ({
    ...assignment,
    kind: 'assignment' as const,
    date,
    jobCount: new Set(byPerson.get(assignment.personKey)!.map(({ project }) => project.id)).size,
    isFirst: index === 0,
    isLast: index === dayAssignments.length - 1,
  }));
  return [{ kind: 'header', date }, ...rows];
}

/** Returns who is where on the seven days from `firstDate`. Empty days are omitted. */
export function createRosterItems(assignments: Assignment[], firstDate: string): RosterItem[] {
  return listWeekDates(firstDate).flatMap(date => createDayItems(assignments, date));
}
