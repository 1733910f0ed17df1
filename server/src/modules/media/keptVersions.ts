import { and, eq, ne } from 'drizzle-orm';
import type { Context } from '../../context.js';
import type { MediaRow } from '../../database/tables/media.js';
import { tasks } from '../../database/tables/tasks.js';

/** Whether a decision that clients can read keeps `versionNumber` of `file`. */
export function isVersionKeptForClients(
  { database }: Context,
  file: MediaRow,
  versionNumber: number,
): boolean {
  if (!file.isLocked) return false;
  return database
    .select({ decisions: tasks.decisions })
    .from(tasks)
    .where(
      and(
        eq(tasks.projectId, file.projectId),
        eq(tasks.visibility, 'everyone'),
        ne(tasks.decisions, []),
      ),
    )
    .all()
    .flatMap(task => task.decisions.flatMap(decision => decision.documents))
    .some(kept => kept.mediaId === file.id && kept.versionNumber === versionNumber);
}
