import { expect, test } from 'vitest';
import { limits } from '../../../limits.js';
import { setUpProject } from '../../../testing/testProject.js';
import { createPhotoBytes } from '../../media/tests/support.js';

/** Returns a project with a post from which an edit has removed `file`. */
async function setUpRemovedFile(postFields = {}) {
  const fixture = await setUpProject();
  const { pro, uploadFile, createPost } = fixture;
  const file = await uploadFile(pro, { isAttachment: 'true' });
  const post = await createPost(pro, { mediaIds: [file.id], ...postFields });
  const editPost = body => pro.patch(`/posts/${post.id}`, body).expect(200);
  await editPost({ mediaIds: [] });
  const restoreFile = async () => (await pro.post(`/media/${file.id}/restore`).expect(200)).body;
  return { ...fixture, file, post, editPost, restoreFile };
}

test('a file that an edit removed is listed by name', async () => {
  const { pro, listItems } = await setUpRemovedFile();
  expect(await listItems(pro, 'trash')).toMatchObject([{ type: 'document', title: 'plan.pdf' }]);
});

test('a restored file is on its post again, once', async () => {
  const { client, file, restoreFile, listItems } = await setUpRemovedFile();
  await restoreFile();
  await restoreFile();
  expect(await listItems(client, 'posts')).toMatchObject([{ mediaIds: [file.id] }]);
  expect(await listItems(client, 'media')).toMatchObject([{ id: file.id, isAttachment: true }]);
});

test('a restored team-only file stays hidden on a post that is now shown to everyone', async () => {
  const { pro, client, file, editPost, restoreFile, listItems } = await setUpRemovedFile({
    visibility: 'team',
  });
  await editPost({ visibility: 'everyone' });
  await restoreFile();
  expect(await listItems(pro, 'posts')).toMatchObject([{ mediaIds: [file.id] }]);
  expect(await listItems(client, 'posts')).toMatchObject([{ mediaIds: [] }]);
  expect(await listItems(client, 'media')).toEqual([]);
});

test('a file whose post was deleted since is restored to Docs', async () => {
  const { pro, post, restoreFile } = await setUpRemovedFile();
  await pro.delete(`/posts/${post.id}`).expect(204);
  expect(await restoreFile()).toMatchObject({ isAttachment: false });
});

test('a file whose post is full is restored to Docs', async () => {
  const { pro, uploadFile, editPost, restoreFile } = await setUpRemovedFile();
  const mediaIds = [];
  while (mediaIds.length < limits.attachedDocumentCount) mediaIds.push((await uploadFile(pro)).id);
  await editPost({ mediaIds });
  expect(await restoreFile()).toMatchObject({ isAttachment: false });
});

test("a deleted comment's file is listed, and is restored to Docs", async () => {
  const { team, createPost, createComment, uploadFile, listItems } = await setUpProject();
  const file = await uploadFile(team, { isAttachment: 'true' });
  const comment = await createComment(team, 'post', (await createPost(team)).id, {
    mediaIds: [file.id],
  });
  await team.delete(`/comments/${comment.id}`).expect(204);
  expect(await listItems(team, 'trash')).toMatchObject([{ title: 'plan.pdf' }]);
  await team.post(`/media/${file.id}/restore`).expect(200);
  expect(await listItems(team, 'media')).toMatchObject([{ id: file.id, isAttachment: false }]);
});

test('a deleted post names its photo, whose thumbnail can be downloaded', async () => {
  const { pro, createPost, uploadFile, listItems } = await setUpProject();
  const photo = await uploadFile(
    pro,
    { isAttachment: 'true' },
    await createPhotoBytes(),
    'tile.jpg',
  );
  await pro.delete(`/posts/${(await createPost(pro, { mediaIds: [photo.id] })).id}`).expect(204);
  expect(await listItems(pro, 'trash')).toMatchObject([
    { type: 'post', files: [{ fileName: 'tile.jpg', hasThumbnail: true }] },
  ]);
  await pro
    .get(`/media/${photo.id}/deleted-thumbnail`)
    .expect(200)
    .expect('Content-Type', 'image/jpeg');
});
