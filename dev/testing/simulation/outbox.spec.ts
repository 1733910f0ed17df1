import assert from 'node:assert/strict';
import { testScenario } from './scenario';

const POST_CREATION = /^POST \/projects\/.*\/posts$/;
const WRITE = /^(POST|PUT|PATCH|DELETE) \/(?!auth)/;
const getStates = phone => phone.operations.map(({ state }) => state);

testScenario('an edit of a refused post replaces it and sends it again', async given => {
  const { client } = given;
  const post = given.createPostChange('Budget', { visibility: 'team' });
  const comment = given.createCommentChange(post.rowId, 'And one more thing');
  await client.enqueue(post, comment);
  await given.runUntilIdle();
  assert.deepEqual(getStates(client), ['failed', 'failed']);

  await client.enqueue(given.createChange('post.update', post.rowId, { visibility: 'everyone' }));
  await given.runUntilIdle();

  const [{ text, commentCount }] = await given.findServerRows('posts', post.rowId);
  assert.deepEqual([text, commentCount, client.operations], ['Budget', 1, []]);
});

testScenario('a post made team-only before it is sent never reaches a client', async given => {
  const { crew, client } = given;
  const post = given.createPostChange('Our margin');
  crew.setLinkState('down');
  await crew.enqueue(post);
  await crew.enqueue(given.createChange('post.update', post.rowId, { visibility: 'team' }));
  const requestCount = given.listRequests(client, /./).length;

  crew.setLinkState('up');
  await given.runUntilIdle();

  assert.equal((await given.findServerRows('posts', post.rowId))[0].visibility, 'team');
  assert.equal(given.listRequests(client, /./).length, requestCount);
});

testScenario('deleting an unsent post cancels it with its comment and file', async given => {
  const { crew } = given;
  const file = given.createAttachmentChange(await crew.importFile('notes.txt'));
  const post = given.createPostChange('Wrong project', { mediaIds: [file.rowId] });
  crew.setLinkState('down');
  await crew.enqueue(file, post, given.createCommentChange(post.rowId, 'Also'));

  await crew.enqueue(given.createChange('post.delete', post.rowId, null));
  crew.setLinkState('up');
  await given.runUntilIdle();

  assert.deepEqual([given.listRequests(crew, WRITE), crew.files.files.size], [[], 0]);
});

testScenario('discarding a post that was committed deletes it', async given => {
  const { crew } = given;
  const post = given.createPostChange('Wrong project');
  given.network.scriptFault(POST_CREATION, 'stallReply');
  await crew.enqueue(post);
  await given.scheduler.advance(1000);
  assert.equal((await given.findServerRows('posts', post.rowId)).length, 1);

  await given.scheduler.waitFor(crew.sync.discardOperation(crew.operations[0].id));
  assert.deepEqual(await given.findPhoneRows(crew, 'posts', post.rowId), []);
  await given.runUntilIdle();

  assert.deepEqual([await given.findServerRows('posts', post.rowId), crew.operations], [[], []]);
});

testScenario('a request that arrives after its discard applies nothing', async given => {
  const { crew, world } = given;
  given.network.scriptFault(POST_CREATION, 'delayRequest');
  await crew.enqueue(given.createPostChange('Wrong project'));
  await given.scheduler.advance(1000);

  await given.scheduler.waitFor(crew.sync.discardOperation(crew.operations[0].id));
  await given.runUntilIdle();

  assert.equal(given.listRequests(crew, POST_CREATION).length, 1);
  assert.deepEqual([world.auditor.appliedWrites, crew.operations], [[], []]);
});

testScenario('discarding a refused attachment sends its post without it', async given => {
  const { crew } = given;
  const file = given.createAttachmentChange(
    await crew.importFile('setup.exe', Buffer.from([0, 1, 2])),
  );
  const post = given.createPostChange('See attached', { mediaIds: [file.rowId] });
  await crew.enqueue(file, post);
  await given.runUntilIdle();
  assert.deepEqual(getStates(crew), ['failed', 'failed']);

  await given.scheduler.waitFor(crew.sync.discardOperation(crew.operations[0].id));
  await given.runUntilIdle();

  assert.deepEqual((await given.findServerRows('posts', post.rowId))[0].mediaIds, []);
});

testScenario(
  'an upload that fails three times lets the rest continue until its retry',
  async given => {
    const { crew } = given;
    const file = given.createAttachmentChange(await crew.importFile('notes.txt'));
    const post = given.createPostChange('See attached', { mediaIds: [file.rowId] });
    const laterPost = given.createPostChange('Unrelated');
    for (let index = 0; index < 3; index++)
      given.network.scriptFault(/^POST \/media/, 'dropRequest');
    await crew.enqueue(file, post, laterPost);
    await given.runUntilIdle();
    assert.deepEqual(getStates(crew), ['failed', 'failed']);
    assert.equal((await given.findServerRows('posts', laterPost.rowId)).length, 1);

    await given.scheduler.waitFor(crew.sync.retryOperation(crew.operations[1].id));
    await given.runUntilIdle();

    assert.deepEqual((await given.findServerRows('posts', post.rowId))[0].mediaIds, [file.rowId]);
  },
);

testScenario('a day without a signal does not fail an upload', async given => {
  const { crew } = given;
  const file = given.createAttachmentChange(await crew.importFile('notes.txt'));
  crew.setLinkState('stalled');

  await crew.enqueue(file, given.createPostChange('See attached', { mediaIds: [file.rowId] }));
  await given.scheduler.advance(10 * 3_600_000);

  assert.deepEqual(getStates(crew), ['waiting', 'waiting']);
});

testScenario('a comment on a deleted post keeps its file for a draft', async given => {
  const { crew } = given;
  const parent = await given.createServerPost('Old plan');
  const file = given.createAttachmentChange(await crew.importFile('notes.txt'));
  await given.callAsOwner('DELETE', `/posts/${parent.id}`);
  await crew.enqueue(
    file,
    given.createCommentChange(parent.id, 'Late', { mediaIds: [file.rowId] }),
  );
  await given.runUntilIdle();

  const discard = crew.sync.discardOperation(crew.operations[1].id, { shouldRetainFiles: true });
  await given.scheduler.waitFor(discard);

  assert.deepEqual([crew.operations, [...crew.files.files.keys()]], [[], [file.body.file.path]]);
});

testScenario("a queued deletion hides the post's comments and attachments", async given => {
  const { crew } = given;
  const file = given.createAttachmentChange(await crew.importFile('notes.txt'));
  const post = given.createPostChange('See attached', { mediaIds: [file.rowId] });
  const comment = given.createCommentChange(post.rowId, 'Also');
  await crew.enqueue(file, post, comment);
  await given.runUntilIdle();
  crew.setLinkState('down');

  await crew.enqueue(given.createChange('post.delete', post.rowId, null));

  assert.deepEqual(await given.findPhoneRows(crew, 'media', file.rowId), []);
  assert.deepEqual(await given.findPhoneRows(crew, 'comments', comment.rowId), []);
});

testScenario('an unreadable outbox entry is kept and the others are sent', async given => {
  const { crew } = given;
  const post = given.createPostChange('Readable');
  crew.setLinkState('down');
  await crew.enqueue(given.createPostChange('Damaged'), post);
  const damagedKey = `outbox/${crew.user.id}/${crew.operations[0].id}`;
  crew.storage.entries.set(damagedKey, 'x'.repeat(3_000_000));

  await crew.restartApp();
  crew.setLinkState('up');
  await given.runUntilIdle();

  assert.equal((await given.findServerRows('posts', post.rowId)).length, 1);
  assert.equal(crew.sync.outbox.store.getState().unreadableCount, 1);
  assert.ok(crew.storage.entries.has(damagedKey));
});

testScenario('500 operations arrive in order', async given => {
  const { crew, world, project } = given;
  const texts = Array.from({ length: 500 }, (_, index) => `Entry ${index}`);
  crew.setLinkState('down');
  for (const text of texts) await crew.enqueue(given.createPostChange(text));
  for (const phone of [given.pro, given.client]) phone.killApp();

  crew.setLinkState('up');
  await given.runUntilIdle();

  const posts = await world.listServerRows(crew.user, project.id, 'posts');
  assert.deepEqual(
    posts
      .map(post => post.text)
      .slice(0, 500)
      .reverse(),
    texts,
  );
});

testScenario('a background run that finds the server again waits for the outbox', async given => {
  const { crew } = given;
  const texts = ['First', 'Second', 'Third', 'Fourth', 'Fifth', 'Sixth'];
  crew.setLinkState('stalled');
  await crew.enqueue(...texts.map(text => given.createPostChange(text)));
  await given.scheduler.advance(200_000);
  crew.setLinkState('up');
  assert.ok(crew.sync.transport.reachability.isOffline);

  await given.scheduler.waitFor(crew.sync.synchronize());

  assert.ok(!getStates(crew).includes('waiting'));
});
