import { randomUUID } from 'node:crypto';
import { and, eq, inArray, type SQL } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';
import type { Context } from '../../context.js';
import {
  collectionTables,
  type Collection,
  type CollectionTable,
  type Row,
} from '../../database/tables/collections.js';
import { tombstones } from '../../database/tables/sync.js';
import type { Write } from '../../database/write.js';
import { createConflictError } from '../../http/errors.js';
import { getArrivalTime } from './arrivalTime.js';
import { getRowAudiences, type Audience } from '../../policy.js';
import { getWriteVersion } from './revisions.js';

type NewRow<Name extends Collection> = Omit<
  (typeof collectionTables)[Name]['$inferInsert'],
  'sequence' | 'version' | 'createdAt'
> & { id: string; projectId: string };

type RowAccess = Pick<Row<Collection>, 'visibility' | 'isListed'>;

export function findRow<Name extends Collection>(
  { database }: Context,
  collection: Name,
  id: string,
) {
  const table: CollectionTable = collectionTables[collection];
  return database.select().from(table).where(eq(table.id, id)).get() as Row<Name> | undefined;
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
    write.database
      .insert(tombstones)
      .values({ projectId, collection, audience, rowId: id, version })
      .run();
    write.collectionDefinitions[collection].onAudienceLoss?.(write, projectId, id, audience);
  }
  const gainedAudiences = after.filter(candidate => !before.includes(candidate));
  if (gainedAudiences.length > 0) {
    write.database
      .delete(tombstones)
      .where(
        and(
          eq(tombstones.rowId, id),
          eq(tombstones.projectId, projectId),
          eq(tombstones.collection, collection),
          inArray(tombstones.audience, gainedAudiences),
        ),
      )
      .run();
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

/** Inserts a synchronized row, stamped with the write's version. */
export function insertRow<Name extends Collection>(
  write: Write,
  collection: Name,
  values: NewRow<Name>,
): Row<Name> {
  const table: SQLiteTable = collectionTables[collection];
  const version = getWriteVersion(write, values.projectId);
  const row = write.database
    .insert(table)
    .values({ ...values, version, createdAt: getArrivalTime(write, collection, values.projectId) })
    .onConflictDoNothing({ target: collectionTables[collection].id })
    .returning()
    .get() as Row<Name> | undefined;
  if (!row) {
    throw createConflictError(
      'duplicate_id',
      `id "${values.id}" is already used in ${collection}`,
      'This was already saved.',
    );
  }
  recordAudienceChange(write, collection, row, [], getRowAudiences(row));
  return row;
}

/** Inserts a project's rows in one statement. Their ids are generated, so none has a tombstone. */
export function insertRows<Name extends Collection>(
  write: Write,
  collection: Name,
  projectId: string,
  rowValues: (Omit<NewRow<Name>, 'id' | 'projectId'> & RowAccess)[],
): void {
  if (rowValues.length === 0) return;
  const table: SQLiteTable = collectionTables[collection];
  const version = getWriteVersion(write, projectId);
  const createdAt = getArrivalTime(write, collection, projectId);
  const rows = rowValues.map(values => ({
    ...values,
    id: randomUUID(),
    projectId,
    version,
    createdAt,
  }));
  write.database.insert(table).values(rows).run();
  for (const row of rows) {
    const audiences = getRowAudiences(row);
    write.rowChanges.push({ projectId, resource: collection, id: row.id, isNew: true, audiences });
  }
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
  const table: CollectionTable = collectionTables[collection];
  const updatedRow = write.database
    .update(table)
    .set({ ...changes, version })
    .where(eq(table.sequence, row.sequence))
    .returning()
    .get() as Row<Name>;
  const [before, after] = [getRowAudiences(row), getRowAudiences(updatedRow)];
  if (updatedRow.projectId === row.projectId) {
    recordAudienceChange(write, collection, row, before, after);
  } else {
    recordAudienceChange(write, collection, row, before, []);
    recordAudienceChange(write, collection, updatedRow, [], after);
  }
  return updatedRow;
}

/** Updates a project's matching rows in one statement. `changes` cannot alter who reads them. */
export function updateRows<Name extends Collection>(
  write: Write,
  collection: Name,
  projectId: string,
  condition: SQL,
  changes: Partial<Omit<Row<Name>, 'projectId' | keyof RowAccess>>,
): void {
  const table: CollectionTable = collectionTables[collection];
  const rows = write.database
    .update(table)
    .set({ ...changes, version: getWriteVersion(write, projectId) })
    .where(and(eq(table.projectId, projectId), condition))
    .returning({ id: table.id, visibility: table.visibility, isListed: table.isListed })
    .all();
  for (const row of rows) {
    const audiences = getRowAudiences(row);
    write.rowChanges.push({ projectId, resource: collection, id: row.id, isNew: false, audiences });
  }
}
