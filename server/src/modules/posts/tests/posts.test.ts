import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { createTestProject, setUpProject } from '../../../testing/testProject.js';

test.each([
  ['blank text without an attachment', { text: ' \n ' }, 'text', 'Write something or add a photo.'],
  [
    'text over the limit',
    { text: 'a'.repeat(10_001) },
    'text',
    'A post must be 10,000 characters or fewer.',
  ],
  ['no room', { roomId: undefined }, 'roomId', 'Choose a room.'],
  ['no category', { categoryId: undefined }, 'categoryId', 'Choose a category.'],
])('a post with %s is refused', async (_name, fields, field, userMessage) => {
  const { pro, projectPath, labelIds, listItems } = await setUpProject();
  const body = { text: 'Cabinets are set', ...labelIds, ...fields };
  const response = await pro.post(`${projectPath}/posts`, body).expect(400);
  expect(response.body.error).toMatchObject({ field, userMessage });
  expect(await listItems(pro, 'posts')).toEqual([]);
});

test('the text limit counts code points', async () => {
  const { pro, createPost } = await setUpProject();
  const text = '🔨'.repeat(10_000);
  expect(await createPost(pro, { text })).toMatchObject({ text });
});

test('a post may consist of an attachment alone', async () => {
  const { pro, createPost, uploadFile } = await setUpProject();
  const file = await uploadFile(pro, { isAttachment: true });
  const post = await createPost(pro, { text: undefined, mediaIds: [file.id] });
  expect(post).toMatchObject({ text: '', mediaIds: [file.id] });
});

test("another project's room is refused", async () => {
  const { pro, projectPath, labelIds } = await setUpProject();
  const { roomId } = (await createTestProject(pro)).labelIds;
  const body = { text: 'Cabinets are set', ...labelIds, roomId };
  const response = await pro.post(`${projectPath}/posts`, body).expect(400);
  expect(response.body.error.field).toBe('roomId');
});

test('a repeated request creates one post', async () => {
  const { pro, projectPath, labelIds, listItems } = await setUpProject();
  const body = { id: randomUUID(), text: 'Cabinets are set', ...labelIds };
  const idempotencyKey = randomUUID();
  const send = () => pro.post(`${projectPath}/posts`, body).set('Idempotency-Key', idempotencyKey);
  await send();
  expect((await send()).ok).toBe(true);
  expect(await listItems(pro, 'posts')).toHaveLength(1);
});

test('an edit changes the given field and records its time', async () => {
  const { team, createPost } = await setUpProject();
  const post = await createPost(team);
  const response = await team.patch(`/posts/${post.id}`, { text: 'Doors too' }).expect(200);
  expect(response.body).toEqual({ ...post, text: 'Doors too', editedAt: expect.any(String) });
});

test.each([
  ['the same text', { text: 'Cabinets are set' }],
  ['only an audience', { visibility: 'team' }],
])('a PATCH with %s does not mark the post as edited', async (_name, body) => {
  const { team, createPost } = await setUpProject();
  const post = await createPost(team, { text: 'Cabinets are set' });
  const response = await team.patch(`/posts/${post.id}`, body).expect(200);
  expect(response.body.editedAt).toBeNull();
});

test('an edit that would leave the post empty changes nothing', async () => {
  const { team, createPost, listItems } = await setUpProject();
  const post = await createPost(team);
  await team.patch(`/posts/${post.id}`, { text: '' }).expect(400);
  expect(await listItems(team, 'posts')).toEqual([post]);
});

test("a Pro cannot edit the text of another member's post", async () => {
  const { pro, team, createPost } = await setUpProject();
  const post = await createPost(team);
  await pro.patch(`/posts/${post.id}`, { text: 'Rewritten', visibility: 'team' }).expect(403);
});

test("a Pro can change the audience of another member's post", async () => {
  const { pro, team, client, createPost, listItems } = await setUpProject();
  const post = await createPost(team);
  await pro.patch(`/posts/${post.id}`, { visibility: 'team' }).expect(200);
  expect(await listItems(client, 'posts')).toEqual([]);
});

test('a client cannot create a team-only post', async () => {
  const { client, projectPath, labelIds } = await setUpProject();
  const body = { text: 'Private', ...labelIds, visibility: 'team' };
  await client.post(`${projectPath}/posts`, body).expect(403);
});

test('an edit of a deleted post answers 410', async () => {
  const { team, createPost } = await setUpProject();
  const post = await createPost(team);
  await team.delete(`/posts/${post.id}`).expect(204);
  await team.patch(`/posts/${post.id}`, { text: 'Too late' }).expect(410);
});

test('an archived project accepts no post', async () => {
  const { pro, projectPath, labelIds } = await setUpProject();
  await pro.patch(projectPath, { archived: true }).expect(200);
  await pro.post(`${projectPath}/posts`, { text: 'Too late', ...labelIds }).expect(409);
});
