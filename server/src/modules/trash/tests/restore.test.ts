import { expect, test } from 'vitest';
import { DAY_MS } from '../../../context.js';
import { setUpProject } from '../../../testing/testProject.js';

async function setUpTrash() {
  const fixture = await setUpProject();
  const listTitles = async user => (await fixture.listItems(user, 'trash')).map(item => item.title);
  return { ...fixture, listTitles };
}

test('the list holds posts, tasks and files, latest deletion first', async () => {
  const { pro, createPost, createTask, uploadFile, listTitles } = await setUpTrash();
  await pro.delete(`/tasks/${(await createTask(pro)).id}`);
  await pro.delete(`/media/${(await uploadFile(pro)).id}`);
  await pro.delete(`/posts/${(await createPost(pro)).id}`);
  expect(await listTitles(pro)).toEqual(['Cabinets are set', 'plan.pdf', 'Order the valve']);
});

test('a team member sees and restores only their own items', async () => {
  const { pro, team, createPost, listTitles } = await setUpTrash();
  const otherPost = await createPost(pro, { text: 'Other' });
  await pro.delete(`/posts/${otherPost.id}`);
  await pro.delete(`/posts/${(await createPost(team, { text: 'Own' })).id}`);
  expect(await listTitles(team)).toEqual(['Own']);
  await team.post(`/posts/${otherPost.id}/restore`).expect(403);
});

test('a client does not see their own item that became team-only', async () => {
  const { pro, client, createPost, listTitles } = await setUpTrash();
  const post = await createPost(client);
  await pro.patch(`/posts/${post.id}`, { visibility: 'team' }).expect(200);
  await pro.delete(`/posts/${post.id}`);
  expect(await listTitles(client)).toEqual([]);
  await client.post(`/posts/${post.id}/restore`).expect(404);
});

test('a restored post brings back its comments and attachments', async () => {
  const { pro, client, createPost, createComment, uploadFile, listItems } = await setUpTrash();
  const file = await uploadFile(pro, { isAttachment: 'true' });
  const post = await createPost(pro, { mediaIds: [file.id] });
  const comment = await createComment(client, 'post', post.id);
  await pro.delete(`/posts/${post.id}`);
  await pro.post(`/posts/${post.id}/restore`).expect(200);
  expect(await listItems(client, 'comments')).toMatchObject([{ id: comment.id }]);
  expect(await listItems(client, 'media')).toMatchObject([{ id: file.id }]);
});

test('a restored task reaches a phone that had pulled its deletion', async () => {
  const { pro, projectPath, createTask } = await setUpTrash();
  const task = await createTask(pro);
  await pro.delete(`/tasks/${task.id}`);
  const { syncToken } = (await pro.get(`${projectPath}/tasks`)).body;
  await pro.post(`/tasks/${task.id}/restore`).expect(200);
  expect((await pro.get(`${projectPath}/tasks`).query({ since: syncToken })).body).toMatchObject({
    items: [{ id: task.id, number: 1 }],
    deletedIds: [],
  });
});

test.each(['posts', 'tasks', 'media'])(
  'a row of %s whose room was deleted meanwhile returns in the replacement room',
  async collection => {
    const { pro, project, projectPath, createPost, createTask, uploadFile } = await setUpTrash();
    const [room, replacement] = project.rooms;
    const createItem = { posts: createPost, tasks: createTask, media: uploadFile }[collection];
    const item = await createItem(pro, { roomId: room.id });
    await pro.delete(`/${collection}/${item.id}`).expect(204);
    await pro
      .delete(`${projectPath}/labels/${room.id}?replacementId=${replacement.id}`)
      .expect(204);

    const { body } = await pro.post(`/${collection}/${item.id}/restore`).expect(200);

    expect(body.roomId).toBe(replacement.id);
  },
);

test('an attachment of a deleted post is neither listed nor restored alone', async () => {
  const { pro, createPost, uploadFile, listTitles } = await setUpTrash();
  const file = await uploadFile(pro, { isAttachment: 'true' });
  const post = await createPost(pro, { mediaIds: [file.id] });
  await pro.delete(`/media/${file.id}`);
  await pro.delete(`/posts/${post.id}`);
  expect(await listTitles(pro)).toEqual([post.text]);
  await pro.post(`/media/${file.id}/restore`).expect(409);
});

test('after 30 days an item is neither listed nor restored', async () => {
  const { server, pro, uploadFile, listTitles } = await setUpTrash();
  const file = await uploadFile(pro);
  await pro.delete(`/media/${file.id}`);
  server.clock.advance(30 * DAY_MS);
  pro.renewSession();
  expect(await listTitles(pro)).toEqual([]);
  await pro.post(`/media/${file.id}/restore`).expect(404);
});

test('an archived project restores nothing', async () => {
  const { pro, projectPath, createTask } = await setUpTrash();
  const task = await createTask(pro);
  await pro.delete(`/tasks/${task.id}`);
  await pro.patch(projectPath, { archived: true }).expect(200);
  await pro.post(`/tasks/${task.id}/restore`).expect(409);
});
