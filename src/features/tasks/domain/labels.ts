import type { Task } from '../../../shared/api/types';

export const typeLabels: Record<Task['type'], string> = {
  task: 'Task',
  selection: 'Selection',
  punch: 'Punch item',
  change_order: 'Change order',
};

export const statusLabels: Record<Task['status'], string> = {
  open: 'Open',
  in_progress: 'In progress',
  done: 'Done',
};

/** Formats "Punch item #12". A task has no number until the server has it. */
export function appendTaskNumber(label: string, { number }: Pick<Task, 'number'>): string {
  return number > 0 ? `${label} #${number}` : label;
}

/** Formats "#12 Caulk the niche". */
export function formatTaskTitle({ number, title }: Pick<Task, 'number' | 'title'>): string {
  return number > 0 ? `#${number} ${title}` : title;
}
