import assert from 'node:assert/strict';
import { collections } from '../../../src/shared/sync/collectionDefinitions';
import { storagePaths } from '../../../src/shared/sync/keys';
import { isRejected } from '../../../src/shared/sync/operations';
import { findBlockedIds } from '../../../src/shared/sync/sendOrder';
import { MARKER_PATTERN } from './intents';

function assertUnique(values: string[], description: string): void {
  const repeated = values.filter((value, index) => values.indexOf(value) !== index);
  assert.deepEqual(repeated, [], `These ${description} were applied twice: ${repeated}`);
}

/** `base` repeats the texts that the author saw. */
function omitBase(body: string): string {
  if (!body.startsWith('{')) return body;
  return JSON.stringify(JSON.parse(body), (key, value) => (key === 'base' ? undefined : value));
}

/** Every saved text reached the server once, or waits in an outbox for its user's decision. */
export function assertExactlyOnce({ auditor, phones }, intents): void {
  const currentWrites = auditor.appliedWrites.filter(write => write.key && !write.isRolledBack);
  assertUnique(
    currentWrites.map(write => write.key),
    'operations',
  );
  assertUnique(
    currentWrites.flatMap(write => [...new Set(omitBase(write.body).match(MARKER_PATTERN))]),
    'texts',
  );
  const remainingText = JSON.stringify([
    auditor.appliedWrites.map(write => write.body),
    phones.map(phone => phone.operations),
  ]);
  const lostMarkers = intents
    .listExpectedMarkers()
    .filter(marker => !remainingText.includes(marker));
  assert.deepEqual(lostMarkers, [], `These texts are lost: ${lostMarkers}`);
}

/** The server first applied a phone's posts, and its changes to one thread, in the saved order. */
export function assertInOrder({ auditor, phones }): void {
  for (const { user } of phones) {
    const keys = auditor.appliedWrites.filter(write => write.user === user).map(({ key }) => key);
    const records = [...new Set(keys)]
      .map(key => auditor.operationRecords.get(key))
      .filter(record => record?.isOrdered);
    for (const sequenceId of new Set(records.flatMap(record => record.sequenceIds))) {
      const indexes = records
        .filter(record => record.sequenceIds.includes(sequenceId))
        .map(record => record.index);
      const expectedIndexes = indexes.toSorted((first, second) => first - second);
      assert.deepEqual(indexes, expectedIndexes, `The writes of ${user.name} arrived out of order`);
    }
  }
}

export function assertNothingWaits({ user, operations, sync }): void {
  const blockedIds = findBlockedIds(operations);
  const waiting = operations.filter(
    ({ id, state }) => (state === 'waiting' && !blockedIds.has(id)) || state === 'discarded',
  );
  assert.deepEqual(waiting, [], `The outbox of ${user.name} is stuck`);
  if (!operations.some(isRejected))
    assert.deepEqual(operations, [], `The outbox of ${user.name} is not empty`);
  assert.equal(sync.transport.reachability.isOffline, false, `${user.name} is still offline`);
}

/** Returns what the phone must hold: the server's answers for every project that it caches. */
export async function readServerView(phone) {
  const { world, user, storage } = phone;
  const projects = (await world.callServer(user, 'GET', '/projects')).body.items;
  const cachedProjects = [];
  for (const { id } of world.projects) {
    const prefix = storagePaths.projectCache(user.id, id);
    const isStored = [...storage.entries.keys()].some(key => key.startsWith(prefix));
    const role = projects.find(project => project.id === id)?.role;
    assert.ok(role || !isStored, `${user.name} still stores a lost project`);
    if (!isStored) continue;
    const rows = {};
    for (const name of collections) rows[name] = await world.listServerRows(user, id, name);
    const members = (await world.callServer(user, 'GET', `/projects/${id}/members`)).body;
    cachedProjects.push({ id, role, members, rows });
  }
  return { projects, cachedProjects };
}

export async function assertPhoneShows(phone, { projects, cachedProjects }): Promise<void> {
  const { cache } = phone.sync;
  const readValue = async source => (await phone.world.scheduler.waitFor(source.load())).value;
  const sortRows = rows => rows.toSorted((first, second) => first.id.localeCompare(second.id));
  // A token changes with every write, also with those that the phone has no reason to pull.
  const omitSyncToken = ({ syncToken, ...fields }) => fields;
  assert.deepEqual(
    (await readValue(cache.projects)).map(omitSyncToken),
    projects.map(omitSyncToken),
  );
  for (const { id, role, members, rows } of cachedProjects) {
    const sources = cache.getProjectSources(id);
    assert.equal((await readValue(sources.project))?.role, role);
    assert.deepEqual(omitSyncToken(await readValue(sources.members)), omitSyncToken(members));
    for (const name of collections) {
      const shownRows = await phone.listRows(id, name);
      const times = shownRows.map(row => row.createdAt);
      assert.deepEqual(times, times.toSorted().reverse());
      assert.deepEqual(sortRows(shownRows), sortRows(rows[name]));
    }
  }
}
