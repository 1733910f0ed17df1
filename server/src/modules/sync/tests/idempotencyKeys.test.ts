import { expect, test } from 'vitest';
import { setUpProject } from '../../../testing/testProject.js';

async function setUpKeys() {
  const { projectPath, ...fixture } = await setUpProject();
  const sendTask = user =>
    user.post(`${projectPath}/tasks`, { title: 'Order tile' }).set('Idempotency-Key', 'key-1');
  const recordKey = async user => (await user.request('put', '/idempotency-keys/key-1')).body;
  return { ...fixture, sendTask, recordKey };
}

test('a write whose key was recorded first applies nothing', async () => {
  const { pro, sendTask, recordKey, listItems } = await setUpKeys();
  expect(await recordKey(pro)).toEqual({ isRecorded: false });
  await sendTask(pro).expect(204);
  expect(await listItems(pro, 'tasks')).toEqual([]);
});

test('the key of a committed write is reported as recorded', async () => {
  const { pro, sendTask, recordKey } = await setUpKeys();
  await sendTask(pro).expect(201);
  expect(await recordKey(pro)).toEqual({ isRecorded: true });
});

test("a recorded key does not affect another user's write", async () => {
  const { pro, client, sendTask, recordKey } = await setUpKeys();
  await recordKey(client);
  await sendTask(pro).expect(201);
});
