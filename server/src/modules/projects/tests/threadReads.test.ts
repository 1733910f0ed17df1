import { expect, test } from 'vitest';
import { setUpProject } from '../../../testing/testProject.js';

async function setUpReads() {
  const fixture = await setUpProject();
  const { projectPath } = fixture;
  return {
    ...fixture,
    readThread: (user, { id, createdAt }) =>
      user.post(`${projectPath}/thread-reads`, { threadId: id, readAt: createdAt }).expect(204),
    getUnreadCount: async user => (await user.get(projectPath)).body.unreadCount,
  };
}

test('reading one post leaves the others unread', async () => {
  const { pro, team, createPost, readThread, getUnreadCount } = await setUpReads();
  await createPost(pro);
  await readThread(team, await createPost(pro));
  expect(await getUnreadCount(team)).toBe(1);
});

test("a comment that follows a thread's mark is unread", async () => {
  const { pro, team, createPost, createComment, readThread, getUnreadCount } = await setUpReads();
  const post = await createPost(pro);
  await createComment(pro, 'post', post.id);
  await readThread(team, post);
  expect(await getUnreadCount(team)).toBe(1);
});

test('a late mark does not undo a newer one', async () => {
  const { pro, team, createPost, createComment, readThread, getUnreadCount } = await setUpReads();
  const post = await createPost(pro);
  const { createdAt } = await createComment(pro, 'post', post.id);
  await readThread(team, { id: post.id, createdAt });
  await readThread(team, post);
  expect(await getUnreadCount(team)).toBe(0);
});

test('a newly shared post is new for the client, and not for the team', async () => {
  const { pro, team, client, projectPath, createPost, listItems, getUnreadCount } =
    await setUpReads();
  const post = await createPost(pro, { visibility: 'team' });
  for (const user of [team, client]) await user.post(`${projectPath}/read`, {}).expect(204);
  await pro.patch(`/posts/${post.id}`, { visibility: 'everyone' }).expect(200);
  expect([await getUnreadCount(client), await getUnreadCount(team)]).toEqual([1, 0]);

  const [{ createdAt: readAt }] = await listItems(client, 'posts');
  await client.post(`${projectPath}/read`, { readAt }).expect(204);
  expect(await getUnreadCount(client)).toBe(0);
});

test('a post that notified the clients records the first view of each', async () => {
  const { pro, team, client, createPost, listItems, readThread } = await setUpReads();
  const post = await createPost(pro, { notifiesClients: true });
  for (const user of [team, client, client]) await readThread(user, post);
  expect((await listItems(pro, 'posts'))[0].clientViews).toMatchObject([{ userId: client.id }]);
});
