import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { cancelUnsentBatches, createBatchChanges } from '../../../src/shared/sync/batches';
import { testScenario } from './scenario';

const BATCH = /^POST \/projects\/.*\/tasks\/batch$/;
const MOVED_DATES = { startDate: '2035-03-12', dueDate: '2035-03-14' };

function createBatch(given, batch) {
  return createBatchChanges(given.project.id, batch);
}

function createMove(given, ...ids: string[]) {
  return createBatch(given, {
    updates: ids.map(id => ({ id, ...MOVED_DATES, base: { status: 'open' } })),
  });
}

async function createServerTask(given) {
  const task = await given.callAsOwner('POST', `/projects/${given.project.id}/tasks`, {
    title: 'Set tile',
  });
  await given.runUntilIdle();
  return task;
}

async function listServerDueDates(given, id: string) {
  return (await given.findServerRows('tasks', id)).map(task => task.dueDate);
}

testScenario('a batch is one operation, and shows on each of its tasks', async given => {
  const { pro } = given;
  const tasks = [await createServerTask(given), await createServerTask(given)];
  pro.setLinkState('down');

  await pro.enqueue(...createMove(given, tasks[0].id, tasks[1].id));

  assert.equal(pro.operations.length, 1);
  for (const { id } of tasks) {
    const [row] = await given.findPhoneRows(pro, 'tasks', id);
    assert.deepEqual([row.dueDate, row.pending.state], [MOVED_DATES.dueDate, 'waiting']);
  }
});

testScenario('201 creations are sent as two batches', async given => {
  const creations = Array.from({ length: 201 }, () => ({ id: randomUUID(), title: 'Step' }));

  await given.pro.enqueue(...createBatch(given, { creations }));
  await given.runUntilIdle();

  assert.equal(given.listRequests(given.pro, BATCH).length, 2);
  assert.equal((await given.findServerRows('tasks', creations[200].id)).length, 1);
});

testScenario('an edit of an unsent task is not merged past a batch', async given => {
  const { pro } = given;
  const id = randomUUID();
  pro.setLinkState('down');
  await pro.enqueue(
    given.createChange('task.create', id, { title: 'Set tile' }),
    ...createMove(given, id),
  );

  await pro.enqueue(given.createChange('task.update', id, { dueDate: '2035-03-20' }));
  pro.setLinkState('up');
  await given.runUntilIdle();

  assert.deepEqual(await listServerDueDates(given, id), ['2035-03-20']);
});

testScenario('deleting an unsent task takes it out of a queued batch', async given => {
  const { pro } = given;
  const [unsentId, task] = [randomUUID(), await createServerTask(given)];
  pro.setLinkState('down');
  await pro.enqueue(given.createChange('task.create', unsentId, { title: 'Mistake' }));
  await pro.enqueue(...createMove(given, unsentId, task.id));

  await pro.enqueue(given.createChange('task.delete', unsentId, null));
  pro.setLinkState('up');
  await given.runUntilIdle();

  assert.deepEqual(
    [await listServerDueDates(given, task.id), pro.operations],
    [[MOVED_DATES.dueDate], []],
  );
});

testScenario('a comment on a task of a refused batch fails with it', async given => {
  const { client } = given;
  const id = randomUUID();

  await client.enqueue(
    ...createBatch(given, { creations: [{ id, title: 'Budget', visibility: 'team' }] }),
    given.createCommentChange(id, 'And one more thing', { parentType: 'task' }),
  );
  await given.runUntilIdle();

  assert.deepEqual(
    client.operations.map(({ state }) => state),
    ['failed', 'failed'],
  );
});

testScenario(
  'discarding a batch that was committed deletes the tasks that it created',
  async given => {
    const { pro } = given;
    const id = randomUUID();
    given.network.scriptFault(BATCH, 'stallReply');
    await pro.enqueue(...createBatch(given, { creations: [{ id, title: 'Wrong project' }] }));
    await given.scheduler.advance(1000);
    assert.equal((await given.findServerRows('tasks', id)).length, 1);

    await given.scheduler.waitFor(pro.sync.discardOperation(pro.operations[0].id));
    await given.runUntilIdle();

    assert.deepEqual(await given.findServerRows('tasks', id), []);
  },
);

testScenario('a cancelled batch is never sent', async given => {
  const { pro } = given;
  const move = createMove(given, (await createServerTask(given)).id);
  pro.setLinkState('down');
  await pro.enqueue(...move);

  assert.equal(await given.scheduler.waitFor(cancelUnsentBatches(pro.sync.outbox, move)), true);
  pro.setLinkState('up');
  await given.runUntilIdle();

  assert.deepEqual(given.listRequests(pro, BATCH), []);
});

testScenario('a batch that the server may have is not cancelled', async given => {
  const { pro } = given;
  const move = createMove(given, (await createServerTask(given)).id);
  given.network.scriptFault(BATCH, 'stallReply');
  await pro.enqueue(...move);
  await given.scheduler.advance(1000);

  assert.equal(await given.scheduler.waitFor(cancelUnsentBatches(pro.sync.outbox, move)), false);
});

testScenario('two phones that make the same move offline give one move', async given => {
  const phones = [given.pro, given.crew];
  const { id } = await createServerTask(given);
  for (const phone of phones) {
    phone.setLinkState('down');
    await phone.enqueue(...createMove(given, id));
  }

  for (const phone of phones) phone.setLinkState('up');
  await given.runUntilIdle();

  assert.deepEqual(await listServerDueDates(given, id), [MOVED_DATES.dueDate]);
  assert.deepEqual(
    phones.flatMap(phone => phone.operations),
    [],
  );
});
