import { randomUUID } from 'node:crypto';
import { and, eq } from 'drizzle-orm';
import type { Context } from '../../context.js';
import { deletedLabels, labels, type LabelKind } from '../../database/tables/projects.js';
import type { Write } from '../../database/write.js';
import { createValidationError, HttpError } from '../../http/errors.js';
import { foldCase } from '../../text.js';

export function listLabels({ database }: Context, projectId: string, kind: LabelKind) {
  return database
    .select({ id: labels.id, name: labels.name })
    .from(labels)
    .where(and(eq(labels.projectId, projectId), eq(labels.kind, kind)))
    .orderBy(labels.sequence)
    .all();
}

export function findLabelByName(
  context: Context,
  projectId: string,
  kind: LabelKind,
  name: string,
) {
  return listLabels(context, projectId, kind).find(
    label => foldCase(label.name) === foldCase(name),
  );
}

export function createDuplicateLabelError(kind: LabelKind, name: string) {
  return new HttpError(409, {
    code: 'duplicate_name',
    message: `The project has a ${kind} with name "${name}"`,
    userMessage: `There is already a ${kind} called “${name}”.`,
    field: 'name',
  });
}

export function insertLabel(write: Write, projectId: string, kind: LabelKind, name: string) {
  if (findLabelByName(write, projectId, kind, name)) throw createDuplicateLabelError(kind, name);
  const id = randomUUID();
  write.database.insert(labels).values({ id, projectId, kind, name }).run();
  return { id, name };
}

/**
 * Returns `id`, or for a deleted label its replacement or null. Throws 400 for an id that the
 * project never had.
 */
export function resolveLabelId(
  context: Context,
  projectId: string,
  kind: LabelKind,
  id: string | null | undefined,
): string | null | undefined {
  if (!id || listLabels(context, projectId, kind).some(label => label.id === id)) return id;
  const deletedLabel = context.database
    .select()
    .from(deletedLabels)
    .where(eq(deletedLabels.id, id))
    .get();
  if (deletedLabel?.projectId === projectId && deletedLabel.kind === kind)
    return resolveLabelId(context, projectId, kind, deletedLabel.replacementId);
  throw createValidationError(
    `${kind}Id`,
    `${kind}Id "${id}" is not a ${kind} of project "${projectId}"`,
    `That ${kind} no longer exists. Choose another.`,
  );
}

export function resolveLabelIds(
  context: Context,
  projectId: string,
  { roomId, categoryId }: { roomId?: string | null; categoryId?: string | null },
) {
  return {
    roomId: resolveLabelId(context, projectId, 'room', roomId),
    categoryId: resolveLabelId(context, projectId, 'category', categoryId),
  };
}

/** A post needs both labels, so a new one falls back to the project's first. */
export function getFirstLabelId(context: Context, projectId: string, kind: LabelKind): string {
  return listLabels(context, projectId, kind)[0]!.id;
}
