import { CLIENT_TRADE, MANAGER_TRADE, type TemplateTask } from '../template';

// In these functions, `day` counts working days from 1.

export function createWork(
  day: number,
  dayCount: number,
  trade: string,
  title: string,
  notes?: string,
): TemplateTask {
  return { title, notes, trade, startOffset: day - 1, dueOffset: day + dayCount - 2 };
}

/** A task of the Pro's that only has a due date. */
export function createDeadline(day: number, title: string, notes?: string): TemplateTask {
  return { title, notes, trade: MANAGER_TRADE, startOffset: null, dueOffset: day - 1 };
}

export function createInspection(day: number, title: string, notes?: string): TemplateTask {
  return { ...createDeadline(day, title, notes), tags: ['inspection'] };
}

/** `leadTime` is in words, such as "2 weeks". */
export function createOrder(day: number, subject: string, leadTime: string): TemplateTask {
  return {
    ...createDeadline(day, `Order the ${subject}`, `Allow ${leadTime} for delivery.`),
    tags: ['order'],
  };
}

/** Has no options until the Pro adds them. */
export function createSelection(day: number, subject: string, notes?: string): TemplateTask {
  return {
    ...createDeadline(day, `Choose the ${subject}`, notes),
    type: 'selection',
    trade: CLIENT_TRADE,
  };
}

export function placeInRoom(roomName: string, tasks: TemplateTask[]): TemplateTask[] {
  return tasks.map(task => ({ ...task, roomName }));
}
