import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { eq, lte, sql, type SQL } from 'drizzle-orm';
import type { Context } from '../../context.js';
import { collectionTables } from '../../database/tables/collections.js';
import { invites } from '../../database/tables/invites.js';
import { media } from '../../database/tables/media.js';
import { formerMembers, memberships } from '../../database/tables/members.js';
import { notifications } from '../../database/tables/notifications.js';
import { deletedLabels, labels, projects } from '../../database/tables/projects.js';
import { revisions, tombstones } from '../../database/tables/sync.js';
import { runWrite } from '../../database/write.js';
import { eraseContactNames } from '../contacts/rows.js';
import { removeBlobs } from '../media/blobs.js';
import { purgeFiles } from './purge.js';
import { getRetentionCutoff } from './retention.js';

/** Bounds one transaction, so that a large project does not stall other requests. */
const BATCH_SIZE = 200;
/** Each file takes several statements, for its versions and sheets. */
const FILE_BATCH_SIZE = 25;

/** The tables that reference a project without `onDelete: 'cascade'`, in the order of deletion. */
export const projectTables = [
  notifications,
  invites,
  ...Object.values(collectionTables),
  tombstones,
  revisions,
  labels,
  deletedLabels,
  formerMembers,
  memberships,
];

type ProjectTable = (typeof projectTables)[number];

function matchBatch(table: ProjectTable, projectId: string, limit: number): SQL {
  return sql`rowid in (select rowid from ${table} where ${table.projectId} = ${projectId} limit ${limit})`;
}

async function purgeProject(context: Context, projectId: string): Promise<void> {
  const { database } = context;
  const hasRows = (table: ProjectTable) =>
    database.select().from(table).where(eq(table.projectId, projectId)).get() !== undefined;
  while (hasRows(media)) {
    const isInBatch = matchBatch(media, projectId, FILE_BATCH_SIZE);
    const keys = runWrite(context, null, write => purgeFiles(write, isInBatch));
    await removeBlobs(context, keys);
  }
  for (const table of projectTables) {
    while (hasRows(table)) {
      database
        .delete(table)
        .where(matchBatch(table, projectId, BATCH_SIZE))
        .run();
      await yieldToEventLoop();
    }
  }
  runWrite(context, null, write => {
    eraseContactNames(write, projectId);
    database.delete(projects).where(eq(projects.id, projectId)).run();
  });
}

/** Removes the projects that were deleted 30 days ago. The next run finishes an interrupted one. */
export async function purgeExpiredProjects(context: Context): Promise<void> {
  const expiredProjects = context.database
    .select({ id: projects.id })
    .from(projects)
    .where(lte(projects.deletedAt, getRetentionCutoff(context)))
    .all();
  for (const { id } of expiredProjects) await purgeProject(context, id);
}
