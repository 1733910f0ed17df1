import { and, count, eq, sql } from 'drizzle-orm';
import type { Context } from '../../context.js';
import { collectionTables } from '../../database/tables/collections.js';
import { deletedLabels, labels, type LabelKind } from '../../database/tables/projects.js';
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
import { updateRows } from '../sync/rows.js';
import { createDuplicateLabelError, findLabelByName, insertLabel, listLabels } from './rows.js';

type LabelRow = typeof labels.$inferSelect;

const labelledCollections = ['posts', 'tasks', 'media'] as const;
type LabelledCollection = (typeof labelledCollections)[number];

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
function matchLabel(collection: LabelledCollection, { id, kind }: LabelRow) {
  const table = collectionTables[collection];
  if (kind === 'room') return eq(table.roomId, id);
  return 'categoryId' in table ? eq(table.categoryId, id) : sql`false`;
}

function countUsage({ database }: Context, label: LabelRow) {
  const countRows = (collection: LabelledCollection) => {
    const table = collectionTables[collection];
    return database
      .select({
        listed: count(sql`case when ${table.isListed} then 1 end`),
        unlisted: count(sql`case when not ${table.isListed} then 1 end`),
      })
      .from(table)
      .where(and(eq(table.projectId, label.projectId), matchLabel(collection, label)))
      .get()!;
  };
  const [posts, tasks, files] = [countRows('posts'), countRows('tasks'), countRows('media')];
  return {
    postCount: posts.listed,
    taskCount: tasks.listed,
    fileCount: files.listed,
    unlistedCount: posts.unlisted + tasks.unlisted + files.unlisted,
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
  return countUsage(context, getLabel(context, projectId, labelId));
}

function reassignRows(write: Write, label: LabelRow, replacementId: string | undefined): void {
  if (replacementId) {
    const changes = { [`${label.kind}Id`]: replacementId };
    for (const name of labelledCollections)
      updateRows(write, name, label.projectId, matchLabel(name, label), changes);
    return;
  }
  const rowCount = Object.values(countUsage(write, label)).reduce((sum, value) => sum + value);
  if (rowCount > 0) {
    throw createConflictError(
      'label_in_use',
      `Label "${label.id}" is used by ${rowCount} rows and replacementId is missing`,
      `“${label.name}” is in use. Move its items to another ${label.kind} first.`,
    );
  }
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
