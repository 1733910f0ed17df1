import { describe, expect, test } from 'vitest';
import { setUpProject } from '../../../testing/testProject.js';
import { createPdfBytes, uploadVersion } from '../../media/tests/support.js';

async function setUpAttachment() {
  const fixture = await setUpProject();
  const file = await fixture.uploadFile(fixture.team, { isAttachment: 'true' });
  const listIds = async (user, collection) =>
    (await fixture.listItems(user, collection)).map(item => item.id);
  return { ...fixture, file, mediaIds: [file.id], listIds };
}

/** Each attaches the file to an item, and returns the request that takes it away. */
const removals = {
  'deleted post': async ({ team, createPost, mediaIds }) => {
    const post = await createPost(team, { mediaIds });
    return () => team.delete(`/posts/${post.id}`).expect(204);
  },
  'edited post': async ({ team, createPost, mediaIds }) => {
    const post = await createPost(team, { mediaIds });
    return () => team.patch(`/posts/${post.id}`, { mediaIds: [] }).expect(200);
  },
  'deleted comment': async ({ team, createPost, createComment, mediaIds }) => {
    const comment = await createComment(team, 'post', (await createPost(team)).id, { mediaIds });
    return () => team.delete(`/comments/${comment.id}`).expect(204);
  },
  "deleted task's comment": async ({ team, createTask, createComment, mediaIds }) => {
    const task = await createTask(team);
    await createComment(team, 'task', task.id, { mediaIds });
    return () => team.delete(`/tasks/${task.id}`).expect(204);
  },
};

describe.each(Object.entries(removals))('the attachment of a %s', (_name, attach) => {
  test('stays in Docs when it has a later version', async () => {
    const fixture = await setUpAttachment();
    const remove = await attach(fixture);
    await uploadVersion(fixture.pro, fixture.file, createPdfBytes('revision')).expect(201);
    await remove();
    expect(await fixture.listItems(fixture.client, 'media')).toMatchObject([
      { id: fixture.file.id, isAttachment: false },
    ]);
  });

  test('stays in Docs when another item lists it', async () => {
    const fixture = await setUpAttachment();
    const remove = await attach(fixture);
    await fixture.createTask(fixture.pro, { mediaIds: fixture.mediaIds });
    await remove();
    expect(await fixture.listIds(fixture.client, 'media')).toEqual(fixture.mediaIds);
  });

  test('leaves Docs otherwise', async () => {
    const fixture = await setUpAttachment();
    const remove = await attach(fixture);
    await remove();
    expect(await fixture.listIds(fixture.pro, 'media')).toEqual([]);
  });
});

test('an edit leaves in Docs a file that the editor may not delete', async () => {
  const { pro, team, createTask, uploadFile, listItems } = await setUpProject();
  const file = await uploadFile(pro, { isAttachment: 'true' });
  const task = await createTask(pro, { mediaIds: [file.id] });
  await team.patch(`/tasks/${task.id}`, { mediaIds: [] }).expect(200);
  expect(await listItems(team, 'media')).toMatchObject([{ id: file.id, isAttachment: false }]);
});

test('a retained team-only file stays hidden when its restored post is shown to everyone', async () => {
  const { pro, client, file, mediaIds, team, createPost, listItems } = await setUpAttachment();
  const post = await createPost(team, { mediaIds, visibility: 'team' });
  await uploadVersion(pro, file, createPdfBytes('with costs')).expect(201);
  await pro.delete(`/posts/${post.id}`).expect(204);
  await pro.post(`/posts/${post.id}/restore`).expect(200);
  await pro.patch(`/posts/${post.id}`, { visibility: 'everyone' }).expect(200);
  expect(await listItems(client, 'posts')).toMatchObject([{ mediaIds: [] }]);
  expect(await listItems(client, 'media')).toEqual([]);
});
