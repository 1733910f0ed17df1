import { randomUUID } from 'node:crypto';
import { and, eq } from 'drizzle-orm';
import type { Context } from '../../context.js';
import { labels, type LabelKind } from '../../database/tables/projects.js';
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

/** Throws 400 unless each given id is a room or category of the project. */
export function assertLabelsExist(
  context: Context,
  projectId: string,
  { roomId, categoryId }: { roomId?: string | null; categoryId?: string | null },
): void {
  for (const [kind, id] of [
    ['room', roomId],
    ['category', categoryId],
  ] as const) {
    if (id && !listLabels(context, projectId, kind).some(label => label.id === id)) {
      throw createValidationError(
        `${kind}Id`,
        `${kind}Id "${id}" is not a ${kind} of project "${projectId}"`,
        `That ${kind} no longer exists. Choose another.`,
      );
    }
  }
}
