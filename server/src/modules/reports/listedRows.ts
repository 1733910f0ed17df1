import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { and, eq, gt, type SQL } from 'drizzle-orm';
import type { Context } from '../../context.js';
import {
  collectionTables,
  type Collection,
  type CollectionTable,
  type Row,
} from '../../database/tables/collections.js';

/** Rows per query. Requests are served between queries. */
const BATCH_SIZE = 250;

/** Reads the rows that a project lists and that match `condition`, oldest first. */
export async function loadListedRows<Name extends Collection>(
  { database }: Context,
  collection: Name,
  projectId: string,
  condition?: SQL,
): Promise<Row<Name>[]> {
  const table: CollectionTable = collectionTables[collection];
  const isListed = and(eq(table.projectId, projectId), eq(table.isListed, true), condition);
  const rows: Row<Name>[] = [];
  for (;;) {
    const batch = database
      .select()
      .from(table)
      .where(and(isListed, gt(table.sequence, rows.at(-1)?.sequence ?? 0)))
      .orderBy(table.sequence)
      .limit(BATCH_SIZE)
      .all() as Row<Name>[];
    rows.push(...batch);
    if (batch.length < BATCH_SIZE) return rows;
    await yieldToEventLoop();
  }
}
