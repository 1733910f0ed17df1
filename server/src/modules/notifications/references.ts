import { DateTime } from 'luxon';
import type { Context } from '../../context.js';
import { cacheStatement, matchAnyId, type Database } from '../../database/database.js';
import {
  collectionTables,
  type Collection,
  type CollectionTable,
  type Row,
} from '../../database/tables/collections.js';
import type { NotificationRow } from '../../database/tables/notifications.js';
import { getAudience } from '../../policy.js';
import { findMember } from '../members/access.js';
import { listTaskEntries } from './taskEntries.js';

export type References = ReturnType<typeof loadReferences>;

function prepareRowSelect(database: Database, table: CollectionTable) {
  return database.select().from(table).where(matchAnyId(table.id)).prepare();
}

const getRowSelects = cacheStatement(database => ({
  posts: prepareRowSelect(database, collectionTables.posts),
  tasks: prepareRowSelect(database, collectionTables.tasks),
  media: prepareRowSelect(database, collectionTables.media),
  comments: prepareRowSelect(database, collectionTables.comments),
}));

function loadRowsById<Name extends Exclude<Collection, 'activities'>>(
  { database }: Context,
  collection: Name,
  ids: string[],
): Map<string, Row<Name>> {
  const rows = getRowSelects(database)[collection].all({ ids: JSON.stringify(ids) }) as Row<Name>[];
  return new Map(rows.map(row => [row.id, row]));
}

/** Loads what one user's notifications refer to, without a query per notification. */
export function loadReferences(context: Context, userId: string, rows: NotificationRow[]) {
  const listRefIds = (type: NotificationRow['refType']) =>
    rows.filter(row => row.refType === type).map(row => row.refId);
  const commentIds = rows.filter(row => row.sourceId !== row.refId).map(row => row.sourceId);
  const members = [...new Set(rows.map(row => row.projectId))].flatMap(
    projectId => findMember(context, projectId, userId) ?? [],
  );
  return {
    /** The user's membership and the current time in its zone, by project id. */
    projects: new Map(
      members.map(member => [
        member.projectId,
        { member, now: DateTime.fromMillis(context.clock.now(), { zone: member.timeZone }) },
      ]),
    ),
    items: {
      post: loadRowsById(context, 'posts', listRefIds('post')),
      task: loadRowsById(context, 'tasks', listRefIds('task')),
      media: loadRowsById(context, 'media', listRefIds('media')),
    },
    comments: loadRowsById(context, 'comments', commentIds),
    entries: members.flatMap(({ projectId, role }) => {
      const ids = rows.filter(row => row.projectId === projectId).map(row => row.id);
      return listTaskEntries(context, ids, getAudience(role));
    }),
  };
}
