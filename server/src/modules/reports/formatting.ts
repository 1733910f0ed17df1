import { DateTime } from 'luxon';
import type { Context } from '../../context.js';
import type { TaskRow } from '../../database/tables/tasks.js';
import { listPeople } from '../members/directory.js';
import type { Project } from '../projects/schemas.js';

export const statusLabels = { open: 'Open', in_progress: 'In progress', done: 'Done' };
export const typeLabels = {
  task: 'Task',
  selection: 'Selection',
  punch: 'Punch item',
  change_order: 'Change order',
};

export type ProjectFormatter = ReturnType<typeof createProjectFormatter>;

/** Turns a project's ids and timestamps into the text that reports and exports print. */
export function createProjectFormatter(context: Context, project: Project) {
  const people = listPeople(context, project.id);
  const namesById = new Map<string | null, string>([
    ...people.map(person => [person.userId, person.name] as const),
    ...[...project.rooms, ...project.categories].map(label => [label.id, label.name] as const),
  ]);
  const parseTime = (text: string) =>
    DateTime.fromISO(text, { zone: project.timeZone, locale: 'en-US' });
  // Luxon builds an Intl formatter for each zone name, which costs more than the rest of an export.
  const zoneNames = new Map<string, string>();
  function formatDateTime(timestamp: string): string {
    const time = parseTime(timestamp);
    const key = `${time.toISODate()} ${time.offset}`;
    const zoneName = zoneNames.get(key) ?? time.toFormat('ZZZZ');
    zoneNames.set(key, zoneName);
    return `${time.toFormat("MMM d, yyyy 'at' h:mm a")} ${zoneName}`;
  }
  const priceFormat = new Intl.NumberFormat('en-US', {
    style: 'currency',
    currency: project.currency,
    signDisplay: 'exceptZero',
  });
  const toMajorUnits = (priceCents: number) =>
    priceCents / 10 ** priceFormat.resolvedOptions().maximumFractionDigits!;
  return {
    /** Returns the name of a person, room or category. */
    getName: (id: string | null) => namesById.get(id),
    getAssigneeName: (task: TaskRow) =>
      task.isAssignedToClients ? 'All clients' : namesById.get(task.assigneeId),
    toMajorUnits,
    /** Formats "+$1,450.00" or "−$600.00", as the app does. */
    formatPrice: (priceCents: number) =>
      priceFormat.format(toMajorUnits(priceCents)).replace('-', '−'),
    formatDate: (text: string) => parseTime(text).toFormat('MMM d, yyyy'),
    formatDateTime,
    formatSortableTime: (timestamp: string) => parseTime(timestamp).toFormat('yyyy-MM-dd HH:mm'),
    isOverdue: ({ status, dueDate }: TaskRow) =>
      status !== 'done' &&
      dueDate !== null &&
      parseTime(dueDate).endOf('day').toMillis() < context.clock.now(),
  };
}
