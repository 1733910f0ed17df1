import { and, eq, sql } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';
import type { Context } from '../../context.js';
import { cacheStatement } from '../../database/database.js';
import { insertPrepared, updatePrepared } from '../../database/rowStatements.js';
import type { Write } from '../../database/write.js';
import { createConflictError } from '../../http/errors.js';
import { comments } from '../comments/tables.js';
import { media } from '../media/tables.js';
import { removeNotificationsOfItem } from '../notifications/removal.js';
import { posts } from '../posts/tables.js';
import { tasks } from '../tasks/tables.js';
import { getRowAudiences, type Audience, type Collection } from './collections.js';
import { getWriteVersion } from './revisions.js';
import { tombstones } from './tables.js';

export const collectionTables = { posts, tasks, comments, media };

export type Row<Name extends Collection> = (typeof collectionTables)[Name]['$inferSelect'];

type NewRow<Name extends Collection> = Omit<
  (typeof collectionTables)[Name]['$inferInsert'],
  'sequence' | 'version' | 'createdAt'
> & { id: string; projectId: string };

function cacheRowSelect(table: (typeof collectionTables)[Collection]) {
  return cacheStatement(database =>
    database
      .select()
      .from(table)
      .where(eq(table.id, sql.placeholder('id')))
      .prepare(),
  );
}

const rowSelects = {
  posts: cacheRowSelect(posts),
  tasks: cacheRowSelect(tasks),
  comments: cacheRowSelect(comments),
  media: cacheRowSelect(media),
};

export function findRow<Name extends Collection>(
  { database }: Context,
  collection: Name,
  id: string,
) {
  return rowSelects[collection](database).get({ id }) as Row<Name> | undefined;
}

/** Writes the tombstones and the event for a row whose audiences change from `before` to `after`. */
function recordAudienceChange(
  write: Write,
  collection: Collection,
  { id, projectId }: { id: string; projectId: string },
  before: Audience[],
  after: Audience[],
): void {
  const version = getWriteVersion(write, projectId);
  for (const audience of before.filter(candidate => !after.includes(candidate))) {
    insertPrepared(write.database, tombstones, {
      projectId,
      collection,
      audience,
      rowId: id,
      version,
    });
    removeNotificationsOfItem(write, projectId, id, audience);
  }
  for (const audience of after.filter(candidate => !before.includes(candidate))) {
    deleteTombstone(write.database).run({ projectId, collection, audience, id });
  }
  const audiences = [...new Set([...before, ...after])];
  write.rowChanges.push({
    projectId,
    resource: collection,
    id,
    isNew: before.length === 0,
    audiences,
  });
}

const deleteTombstone = cacheStatement(database =>
  database
    .delete(tombstones)
    .where(
      and(
        eq(tombstones.rowId, sql.placeholder('id')),
        eq(tombstones.projectId, sql.placeholder('projectId')),
        eq(tombstones.collection, sql.placeholder('collection')),
        eq(tombstones.audience, sql.placeholder('audience')),
      ),
    )
    .prepare(),
);

/** Inserts a synchronized row, stamped with the write's version. */
export function insertRow<Name extends Collection>(
  write: Write,
  collection: Name,
  values: NewRow<Name>,
): Row<Name> {
  if (findRow(write, collection, values.id)) {
    throw createConflictError(
      'duplicate_id',
      `id "${values.id}" is already used in ${collection}`,
      'This was already saved.',
    );
  }
  const table: SQLiteTable = collectionTables[collection];
  const version = getWriteVersion(write, values.projectId);
  const row = insertPrepared(write.database, table, {
    ...values,
    version,
    createdAt: write.now,
  }) as Row<Name>;
  recordAudienceChange(write, collection, row, [], getRowAudiences(row));
  return row;
}

/**
 * Updates a synchronized row, stamped with the write's version. Undefined values are ignored.
 * `row` must be current, because the tombstones follow from its previous state.
 */
export function updateRow<Name extends Collection>(
  write: Write,
  collection: Name,
  row: Row<Name>,
  changes: Partial<Row<Name>>,
): Row<Name> {
  const version = getWriteVersion(write, changes.projectId ?? row.projectId);
  const updatedRow = updatePrepared(write.database, collectionTables[collection], row.sequence, {
    ...changes,
    version,
  }) as Row<Name>;
  const [before, after] = [getRowAudiences(row), getRowAudiences(updatedRow)];
  if (updatedRow.projectId === row.projectId) {
    recordAudienceChange(write, collection, row, before, after);
  } else {
    recordAudienceChange(write, collection, row, before, []);
    recordAudienceChange(write, collection, updatedRow, [], after);
  }
  return updatedRow;
}
