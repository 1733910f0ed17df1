import { expect, test } from 'vitest';
import { setUpProject } from '../../../testing/testProject.js';

async function listNotifications(user) {
  return (await user.get('/notifications').expect(200)).body.items;
}

test('a mention notifies the mentioned member once', async () => {
  const { pro, client, createPost } = await setUpProject();
  const post = await createPost(pro, { mentionedUserIds: [client.id, client.id] });
  expect(await listNotifications(client)).toMatchObject([
    { kind: 'mention', refType: 'post', refId: post.id },
  ]);
});

test('a post without a mention notifies no one', async () => {
  const { pro, team, createPost } = await setUpProject();
  await createPost(pro);
  expect(await listNotifications(team)).toEqual([]);
});

test('authors are not notified of their own mention', async () => {
  const { pro, createPost } = await setUpProject();
  await createPost(pro, { mentionedUserIds: [pro.id] });
  expect(await listNotifications(pro)).toEqual([]);
});

test('an edit notifies only the members that it adds', async () => {
  const { pro, team, client, createPost } = await setUpProject();
  const post = await createPost(pro, { mentionedUserIds: [team.id] });
  await pro.patch(`/posts/${post.id}`, { mentionedUserIds: [team.id, client.id] }).expect(200);
  expect(await listNotifications(team)).toHaveLength(1);
  expect(await listNotifications(client)).toHaveLength(1);
});

test('a client cannot be mentioned in a team-only post', async () => {
  const { pro, client, projectPath, labelIds } = await setUpProject();
  const body = { text: 'Costs', ...labelIds, visibility: 'team', mentionedUserIds: [client.id] };
  const response = await pro.post(`${projectPath}/posts`, body).expect(400);
  expect(response.body.error.userMessage).toBe("A client can't be mentioned in a team-only item.");
});

test('a user outside the project cannot be mentioned', async () => {
  const { pro, nonMember, projectPath, labelIds } = await setUpProject();
  const body = { text: 'Hello', ...labelIds, mentionedUserIds: [nonMember.id] };
  const response = await pro.post(`${projectPath}/posts`, body).expect(400);
  expect(response.body.error.field).toBe('mentionedUserIds');
});

test("making a post team-only removes a client's notifications of it and its comments", async () => {
  const { pro, client, createPost, createComment } = await setUpProject();
  const post = await createPost(pro, { mentionedUserIds: [client.id] });
  await createComment(pro, 'post', post.id, { mentionedUserIds: [client.id] });
  await pro.patch(`/posts/${post.id}`, { visibility: 'team' }).expect(200);
  expect(await listNotifications(client)).toEqual([]);
});

test('deleting a post removes its notifications', async () => {
  const { pro, team, createPost } = await setUpProject();
  const post = await createPost(pro, { mentionedUserIds: [team.id] });
  await pro.delete(`/posts/${post.id}`).expect(204);
  expect(await listNotifications(team)).toEqual([]);
});

test('an edit of a post removes the notification of the mention that it removes', async () => {
  const { pro, team, client, createPost } = await setUpProject();
  const post = await createPost(pro, { mentionedUserIds: [team.id, client.id] });
  await pro.patch(`/posts/${post.id}`, { mentionedUserIds: [team.id] }).expect(200);
  expect(await listNotifications(client)).toEqual([]);
  expect(await listNotifications(team)).toHaveLength(1);
});

test("an edit that removes a comment's mention keeps the notification of the post's", async () => {
  const { pro, client, createPost, createComment } = await setUpProject();
  const post = await createPost(pro, { text: 'Tile is in', mentionedUserIds: [client.id] });
  const comment = await createComment(pro, 'post', post.id, { mentionedUserIds: [client.id] });
  await pro.patch(`/comments/${comment.id}`, { mentionedUserIds: [] }).expect(200);
  expect(await listNotifications(client)).toMatchObject([
    { text: expect.stringContaining('Tile is in') },
  ]);
});
