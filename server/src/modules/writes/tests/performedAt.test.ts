import { expect, test } from 'vitest';
import { setUpProject } from '../../../testing/testProject.js';
import { resolvePerformedAt } from '../performedAt.js';

const performedAt = '2027-02-26T16:00:00.000Z';

test.each([
  ['keeps a recent time', '2027-02-26T08:00:00-08:00', performedAt],
  ['limits a future time', '2027-03-02T00:00:00Z', '2027-03-01T18:00:00.000Z'],
  ['limits an old time', '1970-01-01T00:00:00Z', '2027-01-30T18:00:00.000Z'],
  ['defaults to the arrival', undefined, '2027-03-01T18:00:00.000Z'],
])('resolvePerformedAt %s', (_name, input, expected) => {
  expect(resolvePerformedAt({ now: '2027-03-01T18:00:00.000Z' }, input)).toBe(expected);
});

test('a new item keeps both performedAt and its arrival', async () => {
  const { pro, createPost, createTask, createComment } = await setUpProject();
  const post = await createPost(pro, { performedAt });
  const task = await createTask(pro, { performedAt });
  const comment = await createComment(pro, 'post', post.id, { performedAt });
  for (const item of [post, task, comment]) {
    expect(item).toMatchObject({ performedAt, createdAt: expect.stringMatching(/^2027-03-01/) });
  }
});

test('a late post counts as unread', async () => {
  const { pro, client, createPost } = await setUpProject();
  await createPost(pro, { performedAt });
  expect((await client.get('/projects')).body.items[0].unreadCount).toBe(1);
});

test('an edit is dated with performedAt', async () => {
  const { pro, createPost } = await setUpProject();
  const post = await createPost(pro, { performedAt: '2027-02-25T16:00:00Z' });
  const { body } = await pro.patch(`/posts/${post.id}`, { text: 'Doors too', performedAt });
  expect(body).toMatchObject({ editedAt: performedAt, performedAt: post.performedAt });
});

test('a completion is dated with performedAt', async () => {
  const { pro, createTask } = await setUpProject();
  const { id } = await createTask(pro);
  const { body } = await pro.patch(`/tasks/${id}`, { status: 'done', performedAt });
  expect(body.completedAt).toBe(performedAt);
});
