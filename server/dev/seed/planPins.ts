import { eq } from 'drizzle-orm';
import { media } from '../../src/database/tables/media.js';
import { tasks } from '../../src/database/tables/tasks.js';
import type { Caller } from '../../src/http/route.js';
import { updateMedia } from '../../src/modules/media/service.js';
import { findRow } from '../../src/modules/sync/rows.js';
import { updateTask } from '../../src/modules/tasks/service.js';
import type { DemoProject } from './demoProject.js';
import { locateOnFloorPlan } from './planSet/planViews.js';
import type { Point } from './planSet/view.js';

/** By task title or photo name, in feet from the north-west corner of the house. */
const POSITIONS: Record<string, Point> = {
  'Rough plumbing inspection': [8.5, 1.6],
  'Order the shower valve trim': [34.6, 23.6],
  'Lay oak floor in the living room': [23, 13],
  'Touch up paint by the pantry': [4, 17.5],
  'Caulk the shower niche': [37.4, 27],
  'Seal the shower grout': [36, 25.5],
  'Adjust the island drawer fronts': [11.5, 7],
  'wall-framing.jpg': [17, 6],
  'oak-flooring.jpg': [31, 4.5],
  'countertop-quartz.jpg': [2, 4],
};

/** Pins tasks and photos on the floor plan. Its sheets are made in the background, so this waits. */
export async function seedPlanPins(
  { context, project }: DemoProject,
  pro: Caller,
  planId: string,
): Promise<void> {
  await context.backgroundTasks.waitUntilIdle();
  if (context.backgroundTasks.shutdownSignal.aborted) return;
  const sheet = findRow(context, 'media', planId)?.sheetSet?.items.find(
    ({ number }) => number === 'A-101',
  );
  if (!sheet) return;
  const projectTasks = context.database
    .select()
    .from(tasks)
    .where(eq(tasks.projectId, project.id))
    .all();
  const files = context.database.select().from(media).where(eq(media.projectId, project.id)).all();
  for (const [name, position] of Object.entries(POSITIONS)) {
    const pin = { mediaId: planId, sheetId: sheet.id, ...locateOnFloorPlan(position) };
    const task = projectTasks.find(({ title, isListed }) => title === name && isListed);
    const photo = files.findLast(({ fileName, isListed }) => fileName === name && isListed);
    if (task) updateTask(context, pro, task.id, { pin });
    if (photo) updateMedia(context, pro, photo.id, { pin });
  }
}
