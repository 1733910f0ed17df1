import { readFile } from 'node:fs/promises';
import { inArray } from 'drizzle-orm';
import { getTimestamp, type Context } from '../../context.js';
import type { CommentRow } from '../../database/tables/comments.js';
import { tasks, type TaskRow } from '../../database/tables/tasks.js';
import { canRead, type Visibility } from '../../policy.js';
import { foldCase } from '../../text.js';
import { isMediaHidden } from '../attachments/parents.js';
import { listAssigneeIds } from '../members/assignees.js';
import { findCompany } from '../members/company.js';
import type { Project } from '../projects/schemas.js';
import { getProject } from '../projects/summary.js';
import { drawSpot, findSpot } from '../sheets/spotImages.js';
import { findRow } from '../sync/rows.js';
import { createProjectFormatter, statusLabels, type ProjectFormatter } from './formatting.js';
import { loadListedRows } from './listedRows.js';
import type { ReportQuery } from './schemas.js';

/** Where an item is pinned. `draw` resolves with undefined when the sheet's blob is missing. */
interface ReportSpot {
  label: string;
  draw(): Promise<Buffer | undefined>;
}

export interface ReportData {
  project: Project;
  company: { name: string; logo: Buffer | undefined } | undefined;
  formatter: ProjectFormatter;
  createdAt: string;
  /** The matching tasks, by number. */
  tasks: TaskRow[];
  includesTeamOnly: boolean;
  /** The names of the filter's options. */
  filterNames: string[];
  /** Returns the thumbnail path of the first photo that the report may show. */
  findPhotoPath(mediaIds: (string | null)[]): string | undefined;
  /** Returns the comment with the photos and the note of a punch item's current fix. */
  findFixComment(task: TaskRow): CommentRow | undefined;
  /** Returns the task's spot if the report may show its sheet. */
  findSpot(task: TaskRow): ReportSpot | undefined;
  /** Resolves with undefined when the photo's blob is missing. */
  readPhoto(photoPath: string): Promise<Buffer | undefined>;
}

const UNASSIGNED_ID = 'unassigned';

function toArray<Value extends string>(value: Value | Value[] = []): Value[] {
  return Array.isArray(value) ? value : [value];
}

function matchesFilter(task: TaskRow, assigneeIds: string[], query: ReportQuery): boolean {
  const matchesField = (selectedValues: string[], values: (string | null)[]) =>
    selectedValues.length === 0 || selectedValues.some(value => values.includes(value));
  return (
    matchesField(
      toArray(query.assigneeId),
      assigneeIds.length > 0 ? assigneeIds : [UNASSIGNED_ID],
    ) &&
    matchesField(toArray(query.status), [task.status]) &&
    matchesField(toArray(query.tag).map(foldCase), task.tags.map(foldCase)) &&
    matchesField(toArray(query.roomId), [task.roomId])
  );
}

/** A decision that the team recorded can keep documents that clients cannot read. */
function omitTeamOnlyDocuments(task: TaskRow): TaskRow {
  const decisions = task.decisions.map(decision => ({
    ...decision,
    documents: decision.documents.filter(({ mediaId }) => !isMediaHidden(task, mediaId, 'client')),
  }));
  return { ...task, decisions };
}

export async function loadReportData(
  context: Context,
  userId: string,
  projectId: string,
  types: TaskRow['type'] | TaskRow['type'][],
  query: ReportQuery,
): Promise<ReportData> {
  const project = getProject(context, projectId, userId);
  const formatter = createProjectFormatter(context, project);
  const includesTeamOnly = query.includeTeamOnly && canRead(project.role, 'team');
  const isIncluded = (item: { visibility: Visibility }) =>
    canRead(includesTeamOnly ? 'team' : 'client', item.visibility);
  const logMissingBlob = (error: unknown) =>
    void context.logger.warn({ err: error }, 'A blob is missing');
  const listedTasks = await loadListedRows(
    context,
    'tasks',
    projectId,
    inArray(tasks.type, toArray(types)),
  );
  listedTasks.sort((first, second) => first.number - second.number);
  const company = findCompany(context, projectId);
  const logo = company?.logoKey
    ? await readFile(context.blobStore.getPath(company.logoKey)).catch(logMissingBlob)
    : undefined;
  return {
    project,
    company: company && { name: company.name, logo },
    formatter,
    createdAt: getTimestamp(context),
    tasks: listedTasks
      .filter(
        task => isIncluded(task) && matchesFilter(task, listAssigneeIds(context, task), query),
      )
      .map(task => (includesTeamOnly ? task : omitTeamOnlyDocuments(task))),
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
    findFixComment({ id, fixCommentId }) {
      const comment = fixCommentId ? findRow(context, 'comments', fixCommentId) : undefined;
      return comment?.parentId === id && comment.isListed ? comment : undefined;
    },
    findSpot(task) {
      const spot = findSpot(context, task);
      // Clients cannot read an earlier version.
      if (!spot || !isIncluded(spot.plan) || !(spot.isCurrent || includesTeamOnly))
        return undefined;
      return {
        label: spot.label,
        draw: () => drawSpot(context, spot, { userId }).catch(logMissingBlob),
      };
    },
    readPhoto: photoPath => readFile(photoPath).catch(logMissingBlob),
  };
}
