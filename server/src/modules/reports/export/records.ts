import { and, eq, getTableColumns } from 'drizzle-orm';
import type { Context } from '../../../context.js';
import {
  collectionTables,
  type Collection,
  type CollectionTable,
  type Row,
} from '../../../database/tables/collections.js';
import { media, mediaVersions } from '../../../database/tables/media.js';
import type { Project } from '../../projects/schemas.js';
import { createProjectFormatter } from '../formatting.js';

export type ProjectRecords = ReturnType<typeof loadProjectRecords>;

/** Reads everything that a project lists, oldest first. */
export function loadProjectRecords(context: Context, project: Project) {
  function listRows<Name extends Collection>(collection: Name) {
    const table: CollectionTable = collectionTables[collection];
    const isListed = and(eq(table.projectId, project.id), eq(table.isListed, true));
    return context.database
      .select()
      .from(table)
      .where(isListed)
      .orderBy(table.sequence)
      .all() as Row<Name>[];
  }
  const rows = {
    posts: listRows('posts'),
    tasks: listRows('tasks'),
    comments: listRows('comments'),
    media: listRows('media'),
  } satisfies Record<Collection, unknown>;
  return {
    project,
    formatter: createProjectFormatter(context, project),
    ...rows,
    earlierVersions: context.database
      .select(getTableColumns(mediaVersions))
      .from(mediaVersions)
      .innerJoin(media, eq(media.id, mediaVersions.mediaId))
      .where(and(eq(media.projectId, project.id), eq(media.isListed, true)))
      .all(),
  };
}
