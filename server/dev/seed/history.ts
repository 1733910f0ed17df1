import { runTaskBatch } from '../../src/modules/batches/service.js';
import { updateTask } from '../../src/modules/tasks/service.js';
import type { DemoProject } from './demoProject.js';
import type { People } from './people.js';
import { getWorkingDate } from './schedule.js';

const WEEK_LENGTH = 5;

function getDates(firstIndex: number, dayCount: number) {
  return {
    startDate: getWorkingDate(firstIndex),
    dueDate: getWorkingDate(firstIndex + dayCount - 1),
  };
}

/** Adds exterior work that was reassigned, moved a week, and edited on two phones at once. */
export function seedMovedWork(demo: DemoProject, { dana, jun, lena }: People): void {
  const { context, project } = demo;
  const steps = [
    { title: 'Hang the cedar siding', firstIndex: 12, dayCount: 4 },
    { title: 'Trim the windows outside', firstIndex: 16, dayCount: 2 },
    { title: 'Gutters and downspouts', firstIndex: 18, dayCount: 1 },
  ];
  const notes = 'Clear cedar, 6" exposure.';
  demo.setTime(4);
  const moves = steps.map(({ title, firstIndex, dayCount }, index) => {
    const task = demo.addTask(dana, title, index === 0 ? lena : jun, null, {
      ...getDates(firstIndex, dayCount),
      notes: index === 0 ? notes : null,
      roomId: demo.getRoomId('Exterior'),
    });
    return { task, update: { id: task.id, ...getDates(firstIndex + WEEK_LENGTH, dayCount) } };
  });
  const siding = moves[0]!.task;
  const updates = moves.map(move => move.update);
  demo.setTime(3);
  updateTask(context, dana, siding.id, { assigneeId: jun.userId });
  demo.setTime(2);
  updateTask(context, jun, siding.id, {
    notes: `${notes} Back-prime every board, and use stainless nails.`,
    base: { notes },
  });
  demo.setTime(1, 2);
  updateTask(context, dana, siding.id, {
    notes: `${notes} Line the courses up with the existing house.`,
    base: { notes },
  });
  demo.setTime(0, 5);
  demo.addComment(jun, siding, 'The yard says the cedar is a week out.');
  demo.setTime(0, 4);
  runTaskBatch(context, dana, project.id, { updates, reason: 'Materials' });
}
