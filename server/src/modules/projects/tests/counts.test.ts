import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { runWrite } from '../../../database/write.js';
import { setUpProject } from '../../../testing/testProject.js';
import { findRow, insertRow } from '../../sync/rows.js';

async function setUpCounts() {
  const fixture = await setUpProject();
  return {
    ...fixture,
    getSummary: async user => (await user.get('/projects')).body.items[0],
    markRead: (user, readAt) => user.post(`${fixture.projectPath}/read`, { readAt }).expect(204),
  };
}

test('the unread count holds the posts and comments of others', async () => {
  const { pro, team, createPost, createComment, getSummary } = await setUpCounts();
  const post = await createPost(team);
  const comment = await createComment(team, 'post', post.id);
  await createPost(pro);
  expect(await getSummary(pro)).toMatchObject({
    unreadCount: 2,
    newestUnreadAt: comment.createdAt,
  });
});

test('the unread count stops at 1,000 and still names the newest item', async () => {
  const { server, pro, team, createPost, getSummary } = await setUpCounts();
  const { id } = await createPost(team);
  const { sequence: _sequence, ...row } = findRow(server.context, 'posts', id);
  runWrite(server.context, null, write => {
    for (let index = 0; index < 1000; index++)
      insertRow(write, 'posts', { ...row, id: randomUUID() });
  });
  const newestPost = await createPost(team);
  expect(await getSummary(pro)).toMatchObject({
    unreadCount: 1000,
    newestUnreadAt: newestPost.createdAt,
  });
});

test('a deleted post and its comments leave the unread count', async () => {
  const { pro, team, createPost, createComment, getSummary } = await setUpCounts();
  const post = await createPost(team);
  await createComment(team, 'post', post.id);
  await team.delete(`/posts/${post.id}`);
  expect(await getSummary(pro)).toMatchObject({ unreadCount: 0, newestUnreadAt: null });
});

test("a client's counts omit team-only items", async () => {
  const { pro, client, createPost, createTask, getSummary } = await setUpCounts();
  await createPost(pro, { visibility: 'team' });
  await createTask(pro, { visibility: 'team', dueDate: '2027-01-01' });
  expect(await getSummary(client)).toMatchObject({
    unreadCount: 0,
    newestUnreadAt: null,
    openTaskCount: 0,
    overdueTaskCount: 0,
  });
});

test('a late read mark leaves newer posts unread', async () => {
  const { pro, team, createPost, getSummary, markRead } = await setUpCounts();
  const seenPost = await createPost(team);
  await createPost(team);
  await markRead(pro, seenPost.createdAt);
  expect((await getSummary(pro)).unreadCount).toBe(1);
});

test('an older read mark makes nothing unread again', async () => {
  const { pro, team, createPost, getSummary, markRead } = await setUpCounts();
  await createPost(team);
  await markRead(pro);
  await markRead(pro, '2020-01-01T00:00:00Z');
  expect((await getSummary(pro)).unreadCount).toBe(0);
});

test('a read mark in the future does not cover later posts', async () => {
  const { pro, team, createPost, getSummary, markRead } = await setUpCounts();
  await markRead(pro, '2099-01-01T00:00:00Z');
  await createPost(team);
  expect((await getSummary(pro)).unreadCount).toBe(1);
});

test('the open task count omits done and deleted tasks', async () => {
  const { pro, createTask, getSummary } = await setUpCounts();
  for (const status of ['open', 'in_progress', 'done']) await createTask(pro, { status });
  await pro.delete(`/tasks/${(await createTask(pro)).id}`);
  expect((await getSummary(pro)).openTaskCount).toBe(2);
});
