import type { Task } from '../../../shared/api/types';

const groups = [
  { type: 'change_order', label: 'Change orders without an answer' },
  { type: 'selection', label: 'Selections not made' },
  { type: 'punch', label: 'Punch items' },
  { type: 'task', label: 'Tasks' },
] as const;

/** Groups what archiving would freeze unfinished. A fix that no one has checked is still open. */
export function groupOpenItems<Row extends Task>(tasks: Row[]) {
  const openTasks = tasks
    .filter(task => task.status !== 'done' || task.isToCheck)
    .sort((first, second) => first.number - second.number);
  return groups
    .map(({ type, label }) => ({ label, tasks: openTasks.filter(task => task.type === type) }))
    .filter(group => group.tasks.length > 0);
}
