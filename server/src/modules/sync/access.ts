import type { Context } from '../../context.js';
import type { Collection, Row } from '../../database/tables/collections.js';
import { createDeletedError, createNotFoundError } from '../../http/errors.js';
import { canRead } from '../../policy.js';
import { assertNotArchived, findMember, type Member } from '../members/access.js';
import { findRow } from './rows.js';

export interface AccessibleRow<Name extends Collection> {
  row: Row<Name>;
  member: Member;
}

function getUnclaimedOwnerId<Name extends Collection>(
  context: Context,
  collection: Name,
  row: Row<Name>,
) {
  return context.collectionDefinitions[collection].getUnclaimedOwnerId?.(row);
}

function getResourceName(context: Context, collection: Collection): string {
  return context.collectionDefinitions[collection].resourceName;
}

/** Loads a row that the user's role can read, even if it is deleted. Otherwise throws 404. */
export function loadRowIncludingDeleted<Name extends Collection>(
  context: Context,
  userId: string,
  collection: Name,
  id: string,
): AccessibleRow<Name> {
  const row = findRow(context, collection, id);
  const member = row && findMember(context, row.projectId, userId);
  const ownerId = row && getUnclaimedOwnerId(context, collection, row);
  if (!row || !member || !canRead(member.role, row.visibility) || (ownerId && ownerId !== userId)) {
    throw createNotFoundError(getResourceName(context, collection), id);
  }
  return { row, member };
}

/** Whether the row or its parent is deleted. */
export function isRowDeleted<Name extends Collection>(
  context: Context,
  collection: Name,
  row: Row<Name>,
): boolean {
  return getUnclaimedOwnerId(context, collection, row) ? row.deletedAt !== null : !row.isListed;
}

/** Loads a row for reading. A deleted row answers 404. */
export function loadReadableRow<Name extends Collection>(
  context: Context,
  userId: string,
  collection: Name,
  id: string,
): AccessibleRow<Name> {
  const result = loadRowIncludingDeleted(context, userId, collection, id);
  if (isRowDeleted(context, collection, result.row))
    throw createNotFoundError(getResourceName(context, collection), id);
  return result;
}

/** Loads a row for a write. A deleted row answers 410, and an archived project 409. */
export function loadWritableRow<Name extends Collection>(
  context: Context,
  userId: string,
  collection: Name,
  id: string,
): AccessibleRow<Name> {
  const result = loadRowIncludingDeleted(context, userId, collection, id);
  if (isRowDeleted(context, collection, result.row))
    throw createDeletedError(getResourceName(context, collection), id);
  assertNotArchived(result.member);
  return result;
}
