import type { Comment, Media, Post, Schemas, Task } from '../api/types';
import type { LocalFile } from '../ports/fileStore';

/**
 * Raise this when a cached row or resource gains, loses or changes a field. The phone then fetches
 * them again. Files, read marks, drafts and the outbox are not affected.
 */
export const CACHE_SCHEMA_VERSION = 4;

/** The unsent operation that a row shows. */
export interface PendingState {
  state: 'waiting' | 'failed';
  operationId: string;
}

interface Pending {
  pending?: PendingState;
}

/** Rows as screens see them: the cached row with the outbox's operations applied. */
export interface Rows {
  posts: Post & Pending;
  /** `number` is 0 until the server has the task. */
  tasks: Task & Pending;
  comments: Comment & Pending;
  media: Media & Pending & { localFile?: LocalFile };
  activities: Schemas['Activity'] & Pending;
}

export type Collection = keyof Rows;

/** A row with the name of its collection. */
export type Item = { [Name in Collection]: { collection: Name; row: Rows[Name] } }[Collection];

export type PostRow = Rows['posts'];
export type TaskRow = Rows['tasks'];
export type CommentRow = Rows['comments'];
export type MediaRow = Rows['media'];

export function compareNewestFirst(first: Rows[Collection], second: Rows[Collection]): number {
  if (first.createdAt === second.createdAt) return first.id < second.id ? 1 : -1;
  return first.createdAt < second.createdAt ? 1 : -1;
}

/** Applies a delta to rows that are newest first, in linear time. */
export function mergeRows<Row extends Rows[Collection]>(
  rows: Row[],
  changedRows: Row[],
  removedIds: string[],
): Row[] {
  const replacedIds = new Set([...removedIds, ...changedRows.map(row => row.id)]);
  const insertedRows = [...changedRows].sort(compareNewestFirst);
  const mergedRows: Row[] = [];
  let index = 0;
  for (const row of rows) {
    if (replacedIds.has(row.id)) continue;
    while (index < insertedRows.length && compareNewestFirst(insertedRows[index]!, row) < 0)
      mergedRows.push(insertedRows[index++]!);
    mergedRows.push(row);
  }
  return mergedRows.concat(insertedRows.slice(index));
}

const rowIndexes = new WeakMap<object, Map<string, unknown>>();

/** Returns the rows by id. The map is built once per array. */
export function indexRows<Row extends { id: string }>(rows: Row[]): Map<string, Row> {
  const index = rowIndexes.get(rows) ?? new Map(rows.map(row => [row.id, row]));
  rowIndexes.set(rows, index);
  return index as Map<string, Row>;
}
