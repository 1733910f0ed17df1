import type { Context } from '../../context.js';
import { createDeletedError, createNotFoundError } from '../../http/errors.js';
import { canRead } from '../../policy.js';
import { assertNotArchived, findMember, type Member } from '../members/access.js';
import type { Collection } from './collections.js';
import { findRow, type Row } from './rows.js';

const resourceNames = { posts: 'post', tasks: 'task', comments: 'comment', media: 'file' };

export interface AccessibleRow<Name extends Collection> {
  row: Row<Name>;
  member: Member;
}

function isUnclaimedByOther(row: Row<Collection>, userId: string): boolean {
  return 'isUnclaimed' in row && row.isUnclaimed && row.uploaderId !== userId;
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
  if (!row || !member || !canRead(member.role, row.visibility) || isUnclaimedByOther(row, userId)) {
    throw createNotFoundError(resourceNames[collection], id);
  }
  return { row, member };
}

/** Whether the row or its parent is deleted. */
export function isRowDeleted(row: Row<Collection>): boolean {
  return 'isUnclaimed' in row && row.isUnclaimed ? row.deletedAt !== null : !row.isListed;
}

/** Loads a row for reading. A deleted row answers 404. */
export function loadReadableRow<Name extends Collection>(
  context: Context,
  userId: string,
  collection: Name,
  id: string,
): AccessibleRow<Name> {
  const result = loadRowIncludingDeleted(context, userId, collection, id);
  if (isRowDeleted(result.row)) throw createNotFoundError(resourceNames[collection], id);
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
  if (isRowDeleted(result.row)) throw createDeletedError(resourceNames[collection], id);
  assertNotArchived(result.member);
  return result;
}
