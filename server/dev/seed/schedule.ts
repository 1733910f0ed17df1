import { DateTime } from 'luxon';
import type { Caller } from '../../src/http/route.js';
import type { DemoProject } from './demoProject.js';
import type { People } from './people.js';

/** `firstIndex` counts working days from today, or from Monday on a weekend. */
type Step = [
  title: string,
  assignee: Caller | null,
  firstIndex: number,
  dayCount: number,
  room: string,
];

export function getWorkingDate(index: number): string {
  const today = DateTime.now();
  const indexInWeek = Math.min(today.weekday - 1, 5) + index;
  return today
    .startOf('week')
    .plus({ weeks: Math.floor(indexInWeek / 5), days: indexInWeek % 5 })
    .toISODate();
}

/** Plans the five weeks of an addition from sheathing to paint. */
export function seedAdditionSchedule(demo: DemoProject, { dana, jun, lena }: People): void {
  const steps: Step[] = [
    ['Sheathe the walls', jun, 0, 3, 'Exterior'],
    ['Frame the closet and bath', lena, 2, 3, 'Bath'],
    ['House wrap', jun, 3, 2, 'Exterior'],
    ['Set the windows', jun, 5, 2, 'Exterior'],
    ['Roof deck and shingles', lena, 7, 4, 'Exterior'],
    ['Rough plumbing', jun, 10, 3, 'Bath'],
    ['Rough electrical', null, 11, 3, 'General'],
    ['Rough-in inspection', dana, 14, 1, 'General'],
    ['Insulate', jun, 15, 2, 'General'],
    ['Hang and finish drywall', lena, 17, 5, 'General'],
    ['Prime and paint', jun, 22, 3, 'General'],
  ];
  for (const [title, assignee, firstIndex, dayCount, room] of steps) {
    demo.addTask(dana, title, assignee, null, {
      startDate: getWorkingDate(firstIndex),
      dueDate: getWorkingDate(firstIndex + dayCount - 1),
      roomId: demo.getRoomId(room),
      status: firstIndex === 0 ? 'in_progress' : 'open',
    });
  }
}
