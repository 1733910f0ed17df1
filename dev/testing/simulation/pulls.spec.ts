import assert from 'node:assert/strict';
import { testScenario } from './scenario';

const listKeys = (phone, text) =>
  [...phone.storage.entries.keys()].filter(key => key.includes(text));

function recordOfflineStates(phone) {
  const states = [];
  phone.sync.transport.connection.subscribe(({ isOffline }) => states.push(isOffline));
  return states;
}

testScenario('a start without changes loads no rows into memory', async given => {
  const { crew, project } = given;

  await crew.restartApp();
  await given.runUntilIdle();

  const { query } = crew.sync.cache.getProjectSources(project.id).collections.posts;
  assert.equal(crew.sync.queryClient.getQueryData(query.queryKey), undefined);
});

testScenario('one new post among 20,000 rewrites one chunk and the manifest', async given => {
  const { crew, world, project } = given;
  for (const phone of [given.pro, given.client]) phone.killApp();
  const fullProject = await given.callAsOwner('GET', `/projects/${project.id}`);
  world.server.insertPosts(fullProject, crew.user, 20_000, 'Framing is done');
  await given.runUntilIdle();
  const previousEntries = new Map(crew.storage.entries);

  await given.createServerPost('One more');
  await given.runUntilIdle();

  const changedKeys = listKeys(crew, '/posts/').filter(
    key => crew.storage.entries.get(key) !== previousEntries.get(key),
  );
  assert.equal((await crew.listRows(project.id, 'posts')).length, 20_004);
  assert.equal(changedKeys.length, 2);
});

testScenario('a burst of events pulls the project list twice', async given => {
  const { crew } = given;
  const countListPulls = () => given.listRequests(crew, /^GET \/projects$/).length;
  const initialCount = countListPulls();

  for (let index = 0; index < 20; index++) {
    await given.createServerPost(`Entry ${index}`);
    await given.scheduler.advance(50);
  }
  await given.runUntilIdle();

  assert.equal(countListPulls() - initialCount, 2);
});

testScenario(
  'a first pull keeps its pages after a failure and resumes at its cursor',
  async given => {
    const { crew, network, world } = given;
    const { id } = world.projects[1];
    const source = crew.sync.cache.getProjectSources(id).collections.posts;
    const loadEntry = () => given.scheduler.waitFor(source.load());
    network.pageSize = 2;
    network.scriptFault(/\/posts\?cursor/, 'dropReply');

    await given.scheduler.waitFor(crew.sync.puller.pullProject(id));
    const partialEntry = await loadEntry();
    await given.runUntilIdle();

    const entry = await loadEntry();
    assert.deepEqual([partialEntry.value.length, partialEntry.isComplete], [2, false]);
    assert.deepEqual([entry.value.length, entry.isComplete, entry.error], [3, true, null]);
    assert.equal(given.listRequests(crew, new RegExp(`${id}/posts\\?limit`)).length, 1);
  },
);

testScenario('a collection that was never loaded reports the lost connection', async given => {
  const { crew, world } = given;
  const { id } = world.projects[1];
  crew.setLinkState('down');

  crew.sync.puller.openProject(id);
  await given.scheduler.advance(400);

  const source = crew.sync.cache.getProjectSources(id).collections.tasks;
  const { value, error } = await given.scheduler.waitFor(source.load());
  assert.equal(value, undefined);
  assert.match(error.userMessage, /needs a connection/);
});

testScenario(
  "a removal erases the project's rows and moves its drafts to the outbox",
  async given => {
    const { crew, project } = given;
    const draft = {
      text: 'Valve sizes',
      attachments: [{ file: await crew.importFile('notes.txt') }],
    };
    crew.storage.entries.set(`drafts/${crew.user.id}/${project.id}/post`, JSON.stringify(draft));

    await given.callAsOwner('DELETE', `/projects/${project.id}/members/${crew.user.id}`);
    await given.runUntilIdle();

    assert.deepEqual(await crew.listRows(project.id, 'posts'), []);
    assert.deepEqual([listKeys(crew, project.id), crew.files.files.size], [[], 1]);
    assert.equal(crew.operations[1].change.body.text, 'Valve sizes');
  },
);

testScenario(
  'a stalled connection counts as offline within 15 seconds and recovers',
  async given => {
    const { crew } = given;
    const post = given.createPostChange('From the basement');
    const states = recordOfflineStates(crew);
    crew.setLinkState('stalled');
    await crew.enqueue(post);

    await given.scheduler.advance(15_000);
    assert.deepEqual(states, [true]);
    await given.scheduler.advance(120_000);
    crew.setLinkState('up');
    await given.runUntilIdle();

    assert.deepEqual(states, [true, false]);
    assert.equal((await given.findServerRows('posts', post.rowId)).length, 1);
  },
);

testScenario('failed requests to a reachable server do not show as offline', async given => {
  const { crew } = given;
  const states = recordOfflineStates(crew);
  for (const fault of ['dropRequest', 'stallReply', 'errorBeforeCommit'])
    given.network.scriptFault(/^POST .*\/posts$/, fault);

  await crew.enqueue(given.createPostChange('Third time lucky'));
  await given.runUntilIdle();

  assert.deepEqual([states, crew.operations], [[], []]);
});

testScenario('an offline phone backs off to a few requests a minute', async given => {
  const { crew } = given;
  crew.setLinkState('down');
  await given.scheduler.advance(120_000);
  const initialCount = given.listRequests(crew, /./).length;

  await given.scheduler.advance(600_000);

  // The probe and the socket each retry every 15 to 30 seconds.
  assert.ok(given.listRequests(crew, /./).length - initialCount <= 80);
});

testScenario('rows of another schema version are fetched again', async given => {
  const { crew, project } = given;
  const [key] = listKeys(crew, '/posts/manifest');
  const manifest = { ...JSON.parse(crew.storage.entries.get(key)), schemaVersion: undefined };
  crew.storage.entries.set(key, JSON.stringify(manifest));
  const rows = await crew.listRows(project.id, 'posts');

  await crew.restartApp();
  await given.runUntilIdle();

  assert.deepEqual(await crew.listRows(project.id, 'posts'), rows);
  assert.equal(given.listRequests(crew, /\/posts\?limit/).length, 2);
});
