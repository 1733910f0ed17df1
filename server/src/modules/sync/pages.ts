import { and, desc, eq, gt, lt, sql } from 'drizzle-orm';
import type { Context } from '../../context.js';
import { cacheStatement, type Database } from '../../database/database.js';
import {
  collections,
  collectionTables,
  type Collection,
  type CollectionTable,
  type Row,
} from '../../database/tables/collections.js';
import { tombstones } from '../../database/tables/sync.js';
import { createConflictError } from '../../http/errors.js';
import { getAudience, matchReadable } from '../../policy.js';
import type { Member } from '../members/access.js';
import { decodePosition, encodePosition, type Position } from './positions.js';
import { getLatestRevision, hasRevision } from './revisions.js';

const FIRST_PAGE_SEQUENCE = 999_999_999_999_999;

function preparePageSelects(database: Database, table: CollectionTable) {
  const isReadable = and(
    eq(table.projectId, sql.placeholder('projectId')),
    eq(table.isListed, true),
    matchReadable(sql.placeholder('audience'), table),
  );
  // The unary plus stops SQLite from scanning by sequence, so a delta reads the version index.
  const unindexedSequence = sql`+${table.sequence}`;
  return {
    complete: database
      .select()
      .from(table)
      .where(and(isReadable, lt(table.sequence, sql.placeholder('beforeSequence'))))
      .orderBy(desc(table.sequence))
      .limit(sql.placeholder('limit'))
      .prepare(),
    delta: database
      .select()
      .from(table)
      .where(
        and(
          isReadable,
          gt(table.version, sql.placeholder('sinceVersion')),
          lt(unindexedSequence, sql.placeholder('beforeSequence')),
        ),
      )
      .orderBy(desc(unindexedSequence))
      .limit(sql.placeholder('limit'))
      .prepare(),
  };
}

const getPageSelects = cacheStatement(
  database =>
    new Map(collections.map(name => [name, preparePageSelects(database, collectionTables[name])])),
);

const selectTombstones = cacheStatement(database =>
  database
    .select({ rowId: tombstones.rowId })
    .from(tombstones)
    .where(
      and(
        eq(tombstones.projectId, sql.placeholder('projectId')),
        eq(tombstones.collection, sql.placeholder('collection')),
        eq(tombstones.audience, sql.placeholder('audience')),
        gt(tombstones.version, sql.placeholder('sinceVersion')),
      ),
    )
    .prepare(),
);

/** A position is stale after a restore from backup or a change of the caller's membership. */
function isStale(context: Context, member: Member, position: Position): boolean {
  return (
    member.version > position.startVersion ||
    !hasRevision(context, member.projectId, position.revision)
  );
}

interface PageStart {
  position: Position;
  isReset: boolean;
}

/** Decides where a page starts, from the request's sync token or cursor. */
export function resolvePosition(
  context: Context,
  member: Member,
  { since, cursor }: { since?: string; cursor?: string },
): PageStart {
  const revision = getLatestRevision(context, member.projectId);
  if (cursor) {
    const position = decodePosition('cursor', cursor);
    if (isStale(context, member, position)) {
      throw createConflictError(
        'stale_cursor',
        `cursor "${cursor}" precedes a restore or a membership change; restart the pull`,
        'This project changed while it was loading. Please try again.',
      );
    }
    return { position: { ...position, revision }, isReset: false };
  }
  const token = since ? decodePosition('since', since) : undefined;
  const isReset = token !== undefined && isStale(context, member, token);
  const position: Position = {
    startVersion: revision.version,
    revision,
    sinceVersion: token && !isReset ? token.startVersion : 0,
    beforeSequence: FIRST_PAGE_SEQUENCE,
  };
  return { position, isReset };
}

/** Returns the token that a pull of any of the project's collections would end with now. */
export function getSyncToken(context: Context, projectId: string): string {
  const revision = getLatestRevision(context, projectId);
  const position = { startVersion: revision.version, revision, sinceVersion: 0, beforeSequence: 0 };
  return encodePosition(position);
}

/** Reads one page of the rows that `member` can read, newest first. */
export function readPage<Name extends Collection>(
  context: Context,
  member: Member,
  collection: Name,
  { position, isReset }: PageStart,
  limit: number,
) {
  const isDelta = position.sinceVersion > 0;
  const parameters = {
    projectId: member.projectId,
    collection,
    audience: getAudience(member.role),
    sinceVersion: position.sinceVersion,
    beforeSequence: position.beforeSequence,
    limit: limit + 1,
  };
  const selects = getPageSelects(context.database).get(collection)!;
  const selectedRows = (isDelta ? selects.delta : selects.complete).all(parameters) as Row<Name>[];
  const rows = selectedRows.slice(0, limit);
  const lastRow = selectedRows.length > limit ? rows.at(-1) : undefined;
  const lostRows =
    isDelta && position.beforeSequence === FIRST_PAGE_SEQUENCE
      ? selectTombstones(context.database).all(parameters)
      : [];
  return {
    rows,
    deletedIds: lostRows.map(tombstone => tombstone.rowId),
    nextCursor: lastRow ? encodePosition({ ...position, beforeSequence: lastRow.sequence }) : null,
    syncToken: encodePosition({ ...position, sinceVersion: 0, beforeSequence: 0 }),
    isReset,
  };
}
