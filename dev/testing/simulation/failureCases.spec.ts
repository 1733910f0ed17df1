import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { testScenario } from './scenario';

const POST_CREATION = /^POST \/projects\/.*\/posts$/;

testScenario('a retry after a lost reply makes one post and one notification', async given => {
  const { crew, pro, world } = given;
  const post = given.createPostChange('@dana look', { mentionedUserIds: [pro.user.id] });
  given.network.scriptFault(POST_CREATION, 'dropReply');

  await crew.enqueue(post);
  await given.runUntilIdle();

  const inbox = (await world.callServer(pro.user, 'GET', '/notifications')).body.items;
  assert.equal(given.listRequests(crew, POST_CREATION).length, 2);
  assert.equal((await given.findServerRows('posts', post.rowId)).length, 1);
  assert.equal(inbox.filter(({ refId }) => refId === post.rowId).length, 1);
  assert.deepEqual(crew.operations, []);
});

testScenario("a post shows once while its pull arrives before the write's reply", async given => {
  const { crew, project } = given;
  const post = given.createPostChange('Tile is up');
  const source = crew.sync.cache.getProjectSources(project.id).collections.posts;
  given.network.scriptFault(POST_CREATION, 'delayReply');
  let wasPulledBeforeReply = false;

  await crew.enqueue(post);
  while (crew.operations.length > 0) {
    const isCached = (await source.load()).value.some(({ id }) => id === post.rowId);
    wasPulledBeforeReply ||= isCached && crew.operations[0].state === 'waiting';
    assert.equal((await given.findPhoneRows(crew, 'posts', post.rowId)).length, 1);
    await given.scheduler.advance(1);
  }

  assert.ok(wasPulledBeforeReply);
  assert.equal((await given.findPhoneRows(crew, 'posts', post.rowId)).length, 1);
});

testScenario('a comment on a deleted post does not hold up the post behind it', async given => {
  const { crew } = given;
  const parent = await given.createServerPost('Old plan');
  const post = given.createPostChange('Still valid');
  crew.setLinkState('down');
  await crew.enqueue(given.createCommentChange(parent.id, 'Too late'), post);
  await given.callAsOwner('DELETE', `/posts/${parent.id}`);

  crew.setLinkState('up');
  await given.runUntilIdle();

  assert.deepEqual(
    crew.operations.map(({ state, userMessage, change }) => [state, userMessage, change.body.text]),
    [['obsolete', 'This item was deleted', 'Too late']],
  );
  assert.equal((await given.findServerRows('posts', post.rowId)).length, 1);
});

testScenario("a task's completion waits behind its creation, which gets one 503", async given => {
  const { crew } = given;
  const taskId = randomUUID();
  given.network.scriptFault(/^POST .*\/tasks$/, 'errorBeforeCommit', 503);

  await crew.enqueue(given.createChange('task.create', taskId, { title: 'Order the valve' }));
  await given.scheduler.advance(300);
  await crew.enqueue(given.createChange('task.update', taskId, { status: 'done' }));
  await given.runUntilIdle();

  const writes = given.listRequests(crew, /^(POST|PATCH) .*\/tasks/);
  assert.deepEqual(
    writes.map(({ name }) => name.split(' ')[0]),
    ['POST', 'POST', 'PATCH'],
  );
  assert.equal((await given.findServerRows('tasks', taskId))[0].status, 'done');
});

testScenario('a post and its photo arrive once after temporary files are cleared', async given => {
  const { crew } = given;
  const bytes = readFileSync(new URL('../../../server/dev/photos/bath-tile.jpg', import.meta.url));
  const photo = given.createAttachmentChange(
    await crew.importFile('tile.jpg', bytes, 'image/jpeg'),
  );
  const post = given.createPostChange('Tile is up', { mediaIds: [photo.rowId] });
  crew.setLinkState('down');
  await crew.enqueue(photo, post);

  crew.files.temporaryFiles.clear();
  await crew.restartApp();
  crew.setLinkState('up');
  await given.runUntilIdle();

  const posts = await given.findServerRows('posts', post.rowId);
  const files = await given.findServerRows('media', photo.rowId);
  assert.deepEqual(
    [posts.map(row => row.mediaIds), files.map(row => row.kind)],
    [[[photo.rowId]], ['photo']],
  );
});

testScenario('a post deleted while a phone is offline stays gone after a restart', async given => {
  const { crew } = given;
  const post = await given.createServerPost('Old plan');
  await given.runUntilIdle();
  crew.setLinkState('down');
  await given.callAsOwner('DELETE', `/posts/${post.id}`);
  assert.equal((await given.findPhoneRows(crew, 'posts', post.id)).length, 1);

  crew.setLinkState('up');
  await given.runUntilIdle();
  assert.deepEqual(await given.findPhoneRows(crew, 'posts', post.id), []);

  crew.setLinkState('down');
  await crew.restartApp();
  assert.deepEqual(await given.findPhoneRows(crew, 'posts', post.id), []);
});

testScenario("an offline status change keeps another person's due date", async given => {
  const { crew, pro, project } = given;
  const [task] = await crew.listRows(project.id, 'tasks');
  crew.setLinkState('down');
  await crew.enqueue(given.createChange('task.update', task.id, { status: 'in_progress' }));
  await pro.enqueue(given.createChange('task.update', task.id, { dueDate: '2027-03-12' }));
  await given.scheduler.advance(5000);

  crew.setLinkState('up');
  await given.runUntilIdle();

  for (const phone of [crew, pro]) {
    const [{ status, dueDate }] = await given.findPhoneRows(phone, 'tasks', task.id);
    assert.deepEqual([status, dueDate], ['in_progress', '2027-03-12']);
  }
});

testScenario('six large projects load around a read limit and a corrupt value', async given => {
  const { crew, world } = given;
  const projectIds = [];
  for (let index = 0; index < 6; index++) {
    const fields = { name: `Lot ${index}`, timeZone: 'America/Los_Angeles' };
    const { body: project } = await world.callServer(crew.user, 'POST', '/projects', fields);
    world.server.insertPosts(project, crew.user, 1000, 'x'.repeat(2500));
    projectIds.push(project.id);
    crew.sync.puller.openProject(project.id);
  }
  await given.runUntilIdle();
  crew.setLinkState('down');
  const post = given.createPostChange('Queued');
  await crew.enqueue(post);
  const chunkKey = [...crew.storage.entries.keys()].find(key =>
    key.endsWith(`${projectIds[2]}/posts/1`),
  );
  crew.storage.entries.set(chunkKey, '{"truncated');

  await crew.restartApp();
  assert.deepEqual(
    crew.operations.map(({ change }) => change),
    [post],
  );
  crew.setLinkState('up');
  await given.runUntilIdle();
  for (const projectId of projectIds) await crew.listRows(projectId, 'posts');
  await given.runUntilIdle();

  for (const projectId of projectIds)
    assert.equal((await crew.listRows(projectId, 'posts')).length, 1000);
  assert.equal(given.listRequests(crew, /\/posts\?limit/).length, 1 + 6 + 1);
});

testScenario('the socket rejoins after its token expires and the server restarts', async given => {
  const { crew, world } = given;
  world.expireAccessTokens();
  world.restartServer(5000);
  await given.runUntilIdle();

  const post = await given.createServerPost('Drywall arrives at 8');
  await given.runUntilIdle();

  assert.equal((await given.findPhoneRows(crew, 'posts', post.id)).length, 1);
});
