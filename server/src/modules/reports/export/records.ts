import { and, eq, getTableColumns } from 'drizzle-orm';
import type { Context } from '../../../context.js';
import { media, mediaVersions } from '../../media/tables.js';
import type { Project } from '../../projects/schemas.js';
import type { Collection } from '../../sync/collections.js';
import { collectionTables, type Row } from '../../sync/rows.js';
import { createProjectFormatter } from '../formatting.js';

export type ProjectRecords = ReturnType<typeof loadProjectRecords>;

/** Reads everything that a project lists, oldest first. */
export function loadProjectRecords(context: Context, project: Project) {
  function listRows<Name extends Collection>(collection: Name) {
    const table: (typeof collectionTables)[Collection] = collectionTables[collection];
    const isListed = and(eq(table.projectId, project.id), eq(table.isListed, true));
    return context.database
      .select()
      .from(table)
      .where(isListed)
      .orderBy(table.sequence)
      .all() as Row<Name>[];
  }
  return {
    project,
    formatter: createProjectFormatter(context, project),
    posts: listRows('posts'),
    tasks: listRows('tasks'),
    comments: listRows('comments'),
    files: listRows('media'),
    earlierVersions: context.database
      .select(getTableColumns(mediaVersions))
      .from(mediaVersions)
      .innerJoin(media, eq(media.id, mediaVersions.mediaId))
      .where(and(eq(media.projectId, project.id), eq(media.isListed, true)))
      .all(),
  };
}
