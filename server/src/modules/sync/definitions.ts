import type { SQL } from 'drizzle-orm';
import type { z } from 'zod';
import type { Context } from '../../context.js';
import type { Collection, Row } from '../../database/tables/collections.js';
import type { MediaRow } from '../../database/tables/media.js';
import type { Write } from '../../database/write.js';
import type { Audience, Role } from '../../policy.js';

export interface TrashEntry {
  type: 'post' | 'task' | MediaRow['kind'];
  title: string;
  ownerId: string;
}

/** What differs between collections. A null states that the collection has no such behaviour. */
export interface CollectionDefinition<Name extends Collection> {
  /** Names a row in error messages. */
  resourceName: string;
  /** The schema of an item in the reply of `GET /projects/:id/<collection>`. */
  itemSchema: z.ZodType;
  /** Pages are cached per audience, so the item must be the same for a Pro and the team. */
  serializeRow: (row: Row<Name>, role: Role) => unknown;
  /** Returns the only user who can read a row that is stored but not listed yet, if it is one. */
  getUnclaimedOwnerId: ((row: Row<Name>) => string | null) | null;
  /** Runs in the write that hides a row from `audience`. */
  onAudienceLoss:
    ((write: Write, projectId: string, rowId: string, audience: Audience) => void) | null;
  /** Returns how Recently deleted lists a deleted row, or undefined to omit it. */
  getTrashEntry: ((row: Row<Name>, context: Context) => TrashEntry | undefined) | null;
  /** Deletes the rows that match `isExpired` with their dependents, and returns their blob keys. */
  purgeRows: ((write: Write, isExpired: SQL) => string[]) | null;
}

export type CollectionDefinitions = { [Name in Collection]: CollectionDefinition<Name> };
