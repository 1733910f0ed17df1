import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { getHandler } from '../../../src/shared/sync/changes';
import { testScenario } from './scenario';

const getStates = phone => phone.operations.map(({ state }) => state);

/** Queues a change to "Team only" whose attachment is refused, and then a comment. */
async function queueCommentAfterRefusedEdit(given) {
  const { crew } = given;
  const post = given.createPostChange('Framing is done');
  await crew.enqueue(post);
  await given.runUntilIdle();
  const file = given.createAttachmentChange(
    await crew.importFile('setup.exe', Buffer.from([0, 1, 2])),
  );
  const edit = given.createChange('post.update', post.rowId, {
    visibility: 'team',
    mediaIds: [file.rowId],
  });
  const comment = given.createCommentChange(post.rowId, 'Our margin', {
    base: { visibility: 'team' },
  });
  await crew.enqueue(file, edit, comment);
  await given.runUntilIdle();
  return { post, comment };
}

testScenario('a comment waits while the edit that hid its post is refused', async given => {
  const { comment } = await queueCommentAfterRefusedEdit(given);

  assert.deepEqual(getStates(given.crew), ['failed', 'failed', 'waiting']);
  assert.deepEqual(await given.findServerRows('comments', comment.rowId), []);
});

testScenario('a waiting comment follows the edit that replaces the refused one', async given => {
  const { crew } = given;
  const { post, comment } = await queueCommentAfterRefusedEdit(given);

  const edit = given.createChange('post.update', post.rowId, { visibility: 'team' });
  await given.scheduler.waitFor(crew.sync.replaceOperation(crew.operations[1].id, edit));
  await given.runUntilIdle();

  assert.deepEqual(
    [(await given.findServerRows('comments', comment.rowId)).length, crew.operations],
    [1, []],
  );
});

testScenario(
  'discarding the edit that hid a post asks about the comment behind it',
  async given => {
    const { crew } = given;
    await queueCommentAfterRefusedEdit(given);

    await given.scheduler.waitFor(crew.sync.discardOperation(crew.operations[1].id));
    await given.runUntilIdle();

    assert.deepEqual(
      crew.operations.map(({ errorCode }) => errorCode),
      ['audience_widened'],
    );
  },
);

testScenario('a task passes a slow upload', async given => {
  const { crew } = given;
  const task = given.createChange('task.create', randomUUID(), { title: 'Order the valve' });
  crew.uploadDurationMs = 480_000;
  const file = await crew.importFile('plans.txt');

  await crew.enqueue(given.createChange('media.upload', randomUUID(), { file }), task);
  await given.scheduler.advance(2000);

  assert.equal((await given.findServerRows('tasks', task.rowId)).length, 1);
});

testScenario('a task passes a post that keeps failing', async given => {
  const task = given.createChange('task.create', randomUUID(), { title: 'Order the valve' });
  for (let index = 0; index < 5; index++)
    given.network.scriptFault(/^POST .*\/posts$/, 'errorBeforeCommit', 500);

  await given.crew.enqueue(given.createPostChange('Tile is up'), task);
  await given.scheduler.advance(2000);

  assert.equal((await given.findServerRows('tasks', task.rowId)).length, 1);
});

testScenario('a TypeError in a handler fails only its own operation', async given => {
  const { crew } = given;
  const task = given.createChange('task.create', randomUUID(), { title: 'Order the valve' });
  const handler = getHandler(task);
  const { send } = handler;
  handler.send = () => Promise.reject(new TypeError('body.options is not iterable'));

  await crew.enqueue(task, given.createPostChange('Tile is up'));
  await given.runUntilIdle().finally(() => (handler.send = send));

  assert.deepEqual(getStates(crew), ['failed']);
});
