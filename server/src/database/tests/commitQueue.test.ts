import { expect, test } from 'vitest';
import { startTestServer } from '../../testing/testServer.js';
import { runWrite } from '../write.js';

async function setUpQueue() {
  const { context } = await startTestServer();
  const client = context.database.$client;
  client.exec('create table samples (name text)');
  return {
    client,
    listNames: () => client.prepare('select name from samples').pluck().all(),
    /** Queues a write that inserts `name` and then runs `continueWrite`. */
    enqueueInsert: (name, continueWrite = _write => {}) =>
      context.commitQueue.enqueue(() =>
        runWrite(context, null, write => {
          client.prepare('insert into samples values (?)').run(name);
          continueWrite(write);
          return name;
        }),
      ),
  };
}

function throwError() {
  throw new Error('The write is invalid');
}

test('each queued write resolves with its own result', async () => {
  const { enqueueInsert } = await setUpQueue();
  expect(await Promise.all([enqueueInsert('a'), enqueueInsert('b')])).toEqual(['a', 'b']);
});

test('a failed write rejects and is rolled back alone', async () => {
  const { enqueueInsert, listNames } = await setUpQueue();
  const results = await Promise.allSettled([
    enqueueInsert('a'),
    enqueueInsert('b', throwError),
    enqueueInsert('c'),
  ]);
  expect(results.map(result => result.status)).toEqual(['fulfilled', 'rejected', 'fulfilled']);
  expect(listNames()).toEqual(['a', 'c']);
});

test('afterCommit callbacks run after the shared commit', async () => {
  const { client, enqueueInsert, listNames } = await setUpQueue();
  let observedState;
  const observeState = () =>
    (observedState = { isInTransaction: client.inTransaction, names: listNames() });
  await Promise.all([
    enqueueInsert('a', write => write.afterCommit(observeState)),
    enqueueInsert('b'),
  ]);
  expect(observedState).toEqual({ isInTransaction: false, names: ['a', 'b'] });
});

test('a rollback of the whole transaction rejects every write and runs no callback', async () => {
  const { client, enqueueInsert, listNames } = await setUpQueue();
  let hasCallbackRun = false;
  const results = await Promise.allSettled([
    enqueueInsert('a', write => write.afterCommit(() => (hasCallbackRun = true))),
    enqueueInsert('b', () => {
      client.exec('rollback');
      throwError();
    }),
    enqueueInsert('c'),
  ]);
  expect(results.map(result => result.status)).toEqual(['rejected', 'rejected', 'rejected']);
  expect(listNames()).toEqual([]);
  expect(hasCallbackRun).toBe(false);
});
