import { and, eq } from 'drizzle-orm';
import type { Context } from '../../context.js';
import { media } from '../../database/tables/media.js';
import { posts } from '../../database/tables/posts.js';
import { deletedLabels, labels, type LabelKind } from '../../database/tables/projects.js';
import { tasks } from '../../database/tables/tasks.js';
import { runWrite, type Write } from '../../database/write.js';
import {
  createConflictError,
  createNotFoundError,
  createValidationError,
} from '../../http/errors.js';
import type { Caller } from '../../http/route.js';
import { limits } from '../../limits.js';
import { requireActiveManager, requireManager } from '../members/access.js';
import { recordProjectChange } from '../sync/revisions.js';
import { updateRow } from '../sync/rows.js';
import { createDuplicateLabelError, findLabelByName, insertLabel, listLabels } from './rows.js';

type LabelRow = typeof labels.$inferSelect;

const pluralNames: Record<LabelKind, string> = { room: 'rooms', category: 'categories' };

function getLabel({ database }: Context, projectId: string, labelId: string): LabelRow {
  const label = database
    .select()
    .from(labels)
    .where(and(eq(labels.projectId, projectId), eq(labels.id, labelId)))
    .get();
  if (!label) throw createNotFoundError('label', labelId);
  return label;
}

/** Includes deleted rows, because a restored item needs a label that exists. */
function listLabelledRows({ database }: Context, { id, projectId, kind }: LabelRow) {
  const hasLabel = (table: typeof posts | typeof media) =>
    and(eq(table.projectId, projectId), eq(table[`${kind}Id`], id));
  const hasRoom = and(eq(tasks.projectId, projectId), eq(tasks.roomId, id));
  return {
    posts: database.select().from(posts).where(hasLabel(posts)).all(),
    tasks: database.select().from(tasks).where(hasRoom).all(),
    media: database.select().from(media).where(hasLabel(media)).all(),
  };
}

export function createLabel(
  context: Context,
  caller: Caller,
  projectId: string,
  { kind, name }: { kind: LabelKind; name: string },
) {
  return runWrite(context, caller, write => {
    requireActiveManager(write, projectId, caller.userId);
    if (listLabels(write, projectId, kind).length >= limits.labelCount) {
      throw createConflictError(
        'label_limit',
        `Project "${projectId}" has ${limits.labelCount} labels of kind "${kind}"`,
        `A project can have up to ${limits.labelCount} ${pluralNames[kind]}.`,
      );
    }
    recordProjectChange(write, projectId);
    return insertLabel(write, projectId, kind, name);
  });
}

export function renameLabel(
  context: Context,
  caller: Caller,
  projectId: string,
  labelId: string,
  name: string,
) {
  return runWrite(context, caller, write => {
    requireActiveManager(write, projectId, caller.userId);
    const { kind } = getLabel(write, projectId, labelId);
    const sameNameLabel = findLabelByName(write, projectId, kind, name);
    if (sameNameLabel && sameNameLabel.id !== labelId) throw createDuplicateLabelError(kind, name);
    write.database.update(labels).set({ name }).where(eq(labels.id, labelId)).run();
    recordProjectChange(write, projectId);
    return { id: labelId, name };
  });
}

export function getLabelUsage(
  context: Context,
  caller: Caller,
  projectId: string,
  labelId: string,
) {
  requireManager(context, projectId, caller.userId);
  const rows = listLabelledRows(context, getLabel(context, projectId, labelId));
  const countListed = (items: { isListed: boolean }[]) => items.filter(row => row.isListed).length;
  const allRows = Object.values(rows).flat();
  return {
    postCount: countListed(rows.posts),
    taskCount: countListed(rows.tasks),
    fileCount: countListed(rows.media),
    unlistedCount: allRows.length - countListed(allRows),
  };
}

function reassignRows(write: Write, label: LabelRow, replacementId: string | undefined): void {
  const rows = listLabelledRows(write, label);
  const rowCount = Object.values(rows).flat().length;
  if (rowCount > 0 && !replacementId) {
    throw createConflictError(
      'label_in_use',
      `Label "${label.id}" is used by ${rowCount} rows and replacementId is missing`,
      `“${label.name}” is in use. Move its items to another ${label.kind} first.`,
    );
  }
  const changes = label.kind === 'room' ? { roomId: replacementId } : { categoryId: replacementId };
  for (const row of rows.posts) updateRow(write, 'posts', row, changes);
  for (const row of rows.tasks) updateRow(write, 'tasks', row, changes);
  for (const row of rows.media) updateRow(write, 'media', row, changes);
}

export function deleteLabel(
  context: Context,
  caller: Caller,
  projectId: string,
  labelId: string,
  replacementId: string | undefined,
): void {
  runWrite(context, caller, write => {
    requireActiveManager(write, projectId, caller.userId);
    const label = getLabel(write, projectId, labelId);
    const otherLabels = listLabels(write, projectId, label.kind).filter(({ id }) => id !== labelId);
    if (otherLabels.length === 0) {
      throw createConflictError(
        'last_label',
        `Label "${labelId}" is the only ${label.kind} of project "${projectId}"`,
        `A project needs at least one ${label.kind}.`,
      );
    }
    if (replacementId && !otherLabels.some(({ id }) => id === replacementId)) {
      throw createValidationError(
        'replacementId',
        `replacementId "${replacementId}" is not another ${label.kind} of project "${projectId}"`,
        `That ${label.kind} no longer exists. Choose another.`,
      );
    }
    reassignRows(write, label, replacementId);
    write.database
      .insert(deletedLabels)
      .values({ id: labelId, projectId, kind: label.kind, replacementId })
      .run();
    write.database.delete(labels).where(eq(labels.id, labelId)).run();
    recordProjectChange(write, projectId);
  });
}
