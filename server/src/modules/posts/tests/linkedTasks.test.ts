import { expect, test } from 'vitest';
import { setUpProject } from '../../../testing/testProject.js';

test("a client's copy of a task names its post only while the client can read that", async () => {
  const { pro, client, createPost, createTask, listItems } = await setUpProject();
  const post = await createPost(pro, { visibility: 'team' });
  expect(await createTask(pro, { sourcePostId: post.id })).toMatchObject({ sourcePostId: post.id });
  expect(await listItems(client, 'tasks')).toMatchObject([{ sourcePostId: null }]);
  await pro.patch(`/posts/${post.id}`, { visibility: 'everyone' }).expect(200);
  expect(await listItems(client, 'tasks')).toMatchObject([{ sourcePostId: post.id }]);
});

test('a task is stored without a link to a post that its author can no longer read', async () => {
  const { pro, client, createPost, createTask, listItems } = await setUpProject();
  const post = await createPost(pro, { visibility: 'team' });
  await createTask(client, { sourcePostId: post.id });
  expect(await listItems(pro, 'tasks')).toMatchObject([{ sourcePostId: null }]);
});
