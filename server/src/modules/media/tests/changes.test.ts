import { expect, test } from 'vitest';
import { setUpProject } from '../../../testing/testProject.js';
import { createPhotoBytes, lockPhoto } from './support.js';

test.each(['', '   ', '.pdf', 'a/b', 'a\\b', 'a'.repeat(121)])(
  'the new name "%s" is refused',
  async fileName => {
    const { pro, uploadFile } = await setUpProject();
    const file = await uploadFile(pro);
    const { body } = await pro.patch(`/media/${file.id}`, { fileName }).expect(400);
    expect(body.error.field).toBe('fileName');
  },
);

test('null clears a room and leaves the category', async () => {
  const { pro, uploadFile, labelIds } = await setUpProject();
  const file = await uploadFile(pro, labelIds);
  const { body } = await pro.patch(`/media/${file.id}`, { roomId: null }).expect(200);
  expect(body).toMatchObject({ roomId: null, categoryId: labelIds.categoryId });
});

test("a team member can neither rename nor delete another's file", async () => {
  const { pro, team, uploadFile } = await setUpProject();
  const file = await uploadFile(pro);
  await team.patch(`/media/${file.id}`, { fileName: 'mine' }).expect(403);
  await team.delete(`/media/${file.id}`).expect(403);
});

test('a client cannot hide their own file', async () => {
  const { client, uploadFile } = await setUpProject();
  const file = await uploadFile(client);
  await client.patch(`/media/${file.id}`, { visibility: 'team' }).expect(403);
});

test("hiding a document removes it from a client's copy of a post", async () => {
  const { pro, client, uploadFile, createPost, listItems } = await setUpProject();
  const file = await uploadFile(pro);
  await createPost(pro, { mediaIds: [file.id] });
  await pro.patch(`/media/${file.id}`, { visibility: 'team' }).expect(200);
  expect(await listItems(client, 'posts')).toMatchObject([{ mediaIds: [] }]);
});

test("an attachment's audience cannot differ from its post's", async () => {
  const { pro, uploadFile, createPost } = await setUpProject();
  const file = await uploadFile(pro, { isAttachment: 'true' });
  await createPost(pro, { mediaIds: [file.id], visibility: 'team' });
  const { body } = await pro.patch(`/media/${file.id}`, { visibility: 'everyone' }).expect(409);
  expect(body.error.code).toBe('follows_parent');
});

test('a deleted file answers 404 to a read and 410 to a write', async () => {
  const { pro, uploadFile } = await setUpProject();
  const file = await uploadFile(pro);
  await pro.delete(`/media/${file.id}`).expect(204);
  await pro.get(`/media/${file.id}/content`).expect(404);
  await pro.patch(`/media/${file.id}`, { fileName: 'late' }).expect(410);
});

test("a decision's photo can be neither deleted nor hidden", async () => {
  const fixture = await setUpProject();
  const { pro, uploadFile } = fixture;
  const photo = await uploadFile(pro, {}, await createPhotoBytes(), 'tile.jpg');
  await lockPhoto(fixture, photo);
  await pro.delete(`/media/${photo.id}`).expect(409);
  await pro.patch(`/media/${photo.id}`, { visibility: 'team' }).expect(409);
});

test("an attached photo keeps its own room through an edit of its post's text", async () => {
  const { pro, project, uploadFile, createPost, listItems } = await setUpProject();
  const photo = await uploadFile(pro, { isAttachment: 'true' }, await createPhotoBytes(), 'a.jpg');
  const post = await createPost(pro, { mediaIds: [photo.id], roomId: project.rooms[0].id });
  await pro.patch(`/media/${photo.id}`, { roomId: project.rooms[1].id }).expect(200);
  await pro.patch(`/posts/${post.id}`, { text: 'Rough-in' }).expect(200);
  expect(await listItems(pro, 'media')).toMatchObject([{ roomId: project.rooms[1].id }]);
});
