import { useState } from 'react';
import { useSync } from '../session/hooks';
import { getHandler } from '../sync/changes';
import type { Collection, Rows } from '../sync/collections';

/** Returns the edit of `rowId` that was refused when the editor opened, as form values. */
export function useFailedEdit<Row extends Rows[Collection], Values>(
  rowId: string,
  row: Row | undefined,
  createValues: (row: Row) => Values,
) {
  const { outbox } = useSync();
  const [operation] = useState(() =>
    outbox.operations.find(({ state, change }) => state === 'failed' && change.rowId === rowId),
  );
  if (!row || !operation || !getHandler(operation.change).isMergeable) return undefined;
  const { id, change, userId, createdAt } = operation;
  const editedRow = getHandler(change).apply(row, change.body, { ...change, userId, createdAt });
  return { operationId: id, values: createValues(editedRow as Row) };
}
