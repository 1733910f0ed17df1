import { and, eq, getTableColumns } from 'drizzle-orm';
import type { Context } from '../../../context.js';
import type { Collection } from '../../../database/tables/collections.js';
import { media, mediaVersions } from '../../../database/tables/media.js';
import type { Project } from '../../projects/schemas.js';
import { createProjectFormatter } from '../formatting.js';
import { loadListedRows } from '../listedRows.js';

export type ProjectRecords = Awaited<ReturnType<typeof loadProjectRecords>>;

/** Lists the replaced versions of the listed files, each with its file's current visibility. */
export function listEarlierVersions({ database }: Context, projectId: string) {
  return database
    .select({ ...getTableColumns(mediaVersions), visibility: media.visibility })
    .from(mediaVersions)
    .innerJoin(media, eq(media.id, mediaVersions.mediaId))
    .where(and(eq(media.projectId, projectId), eq(media.isListed, true)))
    .all();
}

/** Reads everything that a project lists, oldest first. */
export async function loadProjectRecords(context: Context, project: Project) {
  const rows = {
    posts: await loadListedRows(context, 'posts', project.id),
    tasks: await loadListedRows(context, 'tasks', project.id),
    comments: await loadListedRows(context, 'comments', project.id),
    media: await loadListedRows(context, 'media', project.id),
    activities: await loadListedRows(context, 'activities', project.id),
  } satisfies Record<Collection, unknown>;
  return {
    project,
    formatter: createProjectFormatter(context, project),
    ...rows,
    earlierVersions: listEarlierVersions(context, project.id),
  };
}
