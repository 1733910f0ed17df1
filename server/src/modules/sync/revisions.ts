import { randomBytes } from 'node:crypto';
import { and, desc, eq, sql } from 'drizzle-orm';
import type { Context } from '../../context.js';
import { cacheStatement } from '../../database/database.js';
import { revisions } from '../../database/tables/sync.js';
import type { Write } from '../../database/write.js';
import { audiences } from '../../policy.js';

export interface Revision {
  version: number;
  id: string;
}

const revisionColumns = { version: revisions.version, id: revisions.id };
const isInProject = eq(revisions.projectId, sql.placeholder('projectId'));

const selectLatestRevision = cacheStatement(database =>
  database
    .select(revisionColumns)
    .from(revisions)
    .where(isInProject)
    .orderBy(desc(revisions.version))
    .prepare(),
);

const selectRevision = cacheStatement(database =>
  database
    .select(revisionColumns)
    .from(revisions)
    .where(and(isInProject, eq(revisions.version, sql.placeholder('version'))))
    .prepare(),
);

export function getLatestRevision({ database }: Context, projectId: string): Revision {
  return selectLatestRevision(database).get({ projectId }) ?? { version: 0, id: '' };
}

export function hasRevision({ database }: Context, projectId: string, { version, id }: Revision) {
  return selectRevision(database).get({ projectId, version })?.id === id;
}

/** Returns the version of this write in the project, appending the revision on first use. */
export function getWriteVersion(write: Write, projectId: string): number {
  const existingVersion = write.projectVersions.get(projectId);
  if (existingVersion) return existingVersion;
  const version = getLatestRevision(write, projectId).version + 1;
  const id = randomBytes(9).toString('base64url');
  write.database.insert(revisions).values({ projectId, version, id }).run();
  write.projectVersions.set(projectId, version);
  return version;
}

/** Records a change to a project's settings or members, and returns its version. */
export function recordProjectChange(write: Write, projectId: string): number {
  write.rowChanges.push({ projectId, resource: 'project', id: projectId, isNew: false, audiences });
  return getWriteVersion(write, projectId);
}
