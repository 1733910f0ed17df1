import { expect, test, vi } from 'vitest';
import { setUpProject } from '../../../testing/testProject.js';

async function setUpPulls() {
  const fixture = await setUpProject();
  const pull = async (user, query = {}, collection = 'posts') =>
    (await user.get(`${fixture.projectPath}/${collection}`).query(query)).body;
  return { ...fixture, pull };
}

const getTexts = page => page.items.map(item => item.text);

test('pages list posts newest first', async () => {
  const { pro, createPost, pull } = await setUpPulls();
  for (const text of ['first', 'second', 'third']) await createPost(pro, { text });
  const firstPage = await pull(pro, { limit: 2 });
  const secondPage = await pull(pro, { limit: 2, cursor: firstPage.nextCursor });
  expect([getTexts(firstPage), getTexts(secondPage)]).toEqual([['third', 'second'], ['first']]);
});

test('a delta holds only the rows changed since the token', async () => {
  const { pro, createPost, pull } = await setUpPulls();
  await createPost(pro, { text: 'before' });
  const { syncToken } = await pull(pro);
  await createPost(pro, { text: 'after' });
  expect(getTexts(await pull(pro, { since: syncToken }))).toEqual(['after']);
});

test('a post written between two pages arrives in the next pull', async () => {
  const { pro, createPost, pull } = await setUpPulls();
  for (const text of ['first', 'second']) await createPost(pro, { text });
  const { nextCursor } = await pull(pro, { limit: 1 });
  await createPost(pro, { text: 'between' });
  const { syncToken } = await pull(pro, { cursor: nextCursor });
  expect(getTexts(await pull(pro, { since: syncToken }))).toEqual(['between']);
});

test("hiding a post puts its comments in a client's deletedIds", async () => {
  const { pro, client, createPost, createComment, pull } = await setUpPulls();
  const post = await createPost(pro);
  const comment = await createComment(pro, 'post', post.id);
  const { syncToken } = await pull(client, {}, 'comments');
  await pro.patch(`/posts/${post.id}`, { visibility: 'team' }).expect(200);
  expect((await pull(client, { since: syncToken }, 'comments')).deletedIds).toEqual([comment.id]);
});

test("deleting a team-only post leaves a client's deletedIds empty", async () => {
  const { pro, client, createPost, pull } = await setUpPulls();
  const post = await createPost(pro, { visibility: 'team' });
  const { syncToken } = await pull(client);
  await pro.delete(`/posts/${post.id}`).expect(204);
  expect((await pull(client, { since: syncToken })).deletedIds).toEqual([]);
});

test('a token from before a role change gets a complete list', async () => {
  const { pro, team, projectPath, createPost, pull } = await setUpPulls();
  await createPost(pro, { text: 'shared' });
  const { syncToken } = await pull(team);
  await pro.patch(`${projectPath}/members/${team.id}`, { role: 'client' }).expect(200);
  expect(await pull(team, { since: syncToken })).toMatchObject({
    isReset: true,
    items: [{ text: 'shared' }],
  });
});

test('a cursor from before a role change is refused', async () => {
  const { pro, team, projectPath, createPost, pull } = await setUpPulls();
  for (const text of ['first', 'second']) await createPost(pro, { text });
  const { nextCursor } = await pull(team, { limit: 1 });
  await pro.patch(`${projectPath}/members/${team.id}`, { role: 'client' }).expect(200);
  expect((await pull(team, { cursor: nextCursor })).error.code).toBe('stale_cursor');
});

test('a repeated Idempotency-Key applies nothing', async () => {
  const { pro, projectPath, listItems } = await setUpProject();
  const sendTask = () =>
    pro.post(`${projectPath}/tasks`, { title: 'Order tile' }).set('Idempotency-Key', 'key-1');
  await sendTask().expect(201);
  await sendTask().expect(204);
  expect(await listItems(pro, 'tasks')).toHaveLength(1);
});

test('a member receives post:new with ids only', async () => {
  const { pro, client, project, createPost } = await setUpProject();
  const { events } = await client.connectSocket();
  const post = await createPost(pro);
  await vi.waitFor(() =>
    expect(events).toEqual([
      { name: 'post:new', payload: { projectId: project.id, id: post.id, resources: ['posts'] } },
    ]),
  );
});

test('an attachment is listed once a post claims it', async () => {
  const { pro, team, createPost, uploadFile, listItems } = await setUpProject();
  const file = await uploadFile(pro, { isAttachment: 'true' });
  expect(await listItems(team, 'media')).toEqual([]);
  await createPost(pro, { mediaIds: [file.id] });
  expect(await listItems(team, 'media')).toMatchObject([{ id: file.id }]);
});
