import { and, eq } from 'drizzle-orm';
import { getTimestamp, type Context } from '../../context.js';
import { tasks, type TaskRow } from '../../database/tables/tasks.js';
import { canRead, type Visibility } from '../../policy.js';
import { foldCase } from '../../text.js';
import type { Project } from '../projects/schemas.js';
import { getProject } from '../projects/summary.js';
import { findRow } from '../sync/rows.js';
import { createProjectFormatter, statusLabels, type ProjectFormatter } from './formatting.js';
import type { ReportQuery } from './schemas.js';

export interface ReportData {
  project: Project;
  formatter: ProjectFormatter;
  createdAt: string;
  /** The matching tasks, by number. */
  tasks: TaskRow[];
  includesTeamOnly: boolean;
  /** The names of the filter's options. */
  filterNames: string[];
  /** Returns the thumbnail path of the first photo that the report may show. */
  findPhotoPath(mediaIds: (string | null)[]): string | undefined;
}

const UNASSIGNED_ID = 'unassigned';

function toArray<Value extends string>(value: Value | Value[] = []): Value[] {
  return Array.isArray(value) ? value : [value];
}

function matchesFilter(task: TaskRow, query: ReportQuery): boolean {
  const matchesField = (selectedValues: string[], values: (string | null)[]) =>
    selectedValues.length === 0 || selectedValues.some(value => values.includes(value));
  return (
    matchesField(toArray(query.assigneeId), [task.assigneeId ?? UNASSIGNED_ID]) &&
    matchesField(toArray(query.status), [task.status]) &&
    matchesField(toArray(query.tag).map(foldCase), task.tags.map(foldCase)) &&
    matchesField(toArray(query.roomId), [task.roomId])
  );
}

export function loadReportData(
  context: Context,
  userId: string,
  projectId: string,
  type: TaskRow['type'],
  query: ReportQuery,
): ReportData {
  const project = getProject(context, projectId, userId);
  const formatter = createProjectFormatter(context, project);
  const includesTeamOnly = query.includeTeamOnly && canRead(project.role, 'team');
  const isIncluded = (item: { visibility: Visibility }) =>
    canRead(includesTeamOnly ? 'team' : 'client', item.visibility);
  const listedTasks = context.database
    .select()
    .from(tasks)
    .where(and(eq(tasks.projectId, projectId), eq(tasks.isListed, true), eq(tasks.type, type)))
    .orderBy(tasks.number)
    .all();
  return {
    project,
    formatter,
    createdAt: getTimestamp(context),
    tasks: listedTasks.filter(task => isIncluded(task) && matchesFilter(task, query)),
    includesTeamOnly,
    filterNames: [
      ...toArray(query.roomId).flatMap(id => formatter.getName(id) ?? []),
      ...toArray(query.assigneeId).map(id => formatter.getName(id) ?? 'Unassigned'),
      ...toArray(query.status).map(status => statusLabels[status]),
      ...toArray(query.tag),
    ],
    findPhotoPath(mediaIds) {
      const photo = mediaIds
        .map(mediaId => (mediaId ? findRow(context, 'media', mediaId) : undefined))
        .find(
          file =>
            file?.kind === 'photo' &&
            file.projectId === projectId &&
            file.isListed &&
            isIncluded(file),
        );
      return photo?.gridThumbnailKey
        ? context.blobStore.getPath(photo.gridThumbnailKey)
        : undefined;
    },
  };
}
