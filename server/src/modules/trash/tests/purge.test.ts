import { expect, test } from 'vitest';
import { DAY_MS } from '../../../context.js';
import { PDF_BYTES, setUpProject } from '../../../testing/testProject.js';
import {
  createPdfBytes,
  createPhotoBytes,
  listStoredFiles,
  lockPhoto,
  readContent,
  uploadVersion,
} from '../../media/tests/support.js';
import { purgeExpiredItems } from '../purge.js';

const PURGED_TABLES = ['posts', 'tasks', 'comments', 'media', 'media_versions', 'media_references'];

async function setUpPurge() {
  const fixture = await setUpProject();
  const { server, pro } = fixture;
  async function purgeAfterDays(dayCount) {
    server.clock.advance(dayCount * DAY_MS);
    pro.renewSession();
    await purgeExpiredItems(server.context);
  }
  const listTablesWithRows = () =>
    PURGED_TABLES.filter(table =>
      server.context.database.$client.prepare(`select 1 from ${table}`).get(),
    );
  const uploadAttachment = async () =>
    fixture.uploadFile(pro, { isAttachment: 'true' }, await createPhotoBytes(), 'tile.jpg');
  return { ...fixture, purgeAfterDays, listTablesWithRows, uploadAttachment };
}

test('a file deleted 29 days ago can still be restored', async () => {
  const { pro, uploadFile, purgeAfterDays } = await setUpPurge();
  const file = await uploadFile(pro);
  await pro.delete(`/media/${file.id}`);
  await purgeAfterDays(29);
  await pro.post(`/media/${file.id}/restore`).expect(200);
  expect(await readContent(pro, file)).toEqual(PDF_BYTES);
});

test('a file deleted 30 days ago is removed with its versions and blobs', async () => {
  const { server, pro, uploadFile, purgeAfterDays, listTablesWithRows } = await setUpPurge();
  const file = await uploadFile(pro);
  await uploadVersion(pro, file, createPdfBytes('second')).expect(201);
  await pro.delete(`/media/${file.id}`);
  await purgeAfterDays(30);
  expect(listTablesWithRows()).toEqual([]);
  expect(listStoredFiles(server)).toEqual([]);
});

test.each([
  ['post', 'createPost'],
  ['task', 'createTask'],
])('a %s is removed with its comments and all their attachments', async (type, createItem) => {
  const fixture = await setUpPurge();
  const { server, pro, createComment, uploadAttachment } = fixture;
  const item = await fixture[createItem](pro, { mediaIds: [(await uploadAttachment()).id] });
  await createComment(pro, type, item.id, { mediaIds: [(await uploadAttachment()).id] });
  await pro.delete(`/${type}s/${item.id}`);
  await fixture.purgeAfterDays(30);
  expect(fixture.listTablesWithRows()).toEqual([]);
  expect(listStoredFiles(server)).toEqual([]);
});

test('a deleted comment is removed and its post stays', async () => {
  const { pro, createPost, createComment, purgeAfterDays, listTablesWithRows } = await setUpPurge();
  const comment = await createComment(pro, 'post', (await createPost(pro)).id);
  await pro.delete(`/comments/${comment.id}`);
  await purgeAfterDays(30);
  expect(listTablesWithRows()).toEqual(['posts']);
});

test('a document that a purged post referenced stays', async () => {
  const { pro, createPost, uploadFile, purgeAfterDays, listTablesWithRows } = await setUpPurge();
  const post = await createPost(pro, { mediaIds: [(await uploadFile(pro)).id] });
  await pro.delete(`/posts/${post.id}`);
  await purgeAfterDays(30);
  expect(listTablesWithRows()).toEqual(['media']);
});

test("a decision's photo is not purged with the post that it was attached to", async () => {
  const fixture = await setUpPurge();
  const { pro, createPost, uploadAttachment, purgeAfterDays } = fixture;
  const photo = await uploadAttachment();
  const post = await createPost(pro, { mediaIds: [photo.id] });
  await lockPhoto(fixture, photo);
  await pro.delete(`/posts/${post.id}`);
  await purgeAfterDays(30);
  await pro.get(`/media/${photo.id}/content`).expect(200);
});

test('an unclaimed attachment is removed after 30 days and not earlier', async () => {
  const { server, uploadAttachment, purgeAfterDays, listTablesWithRows } = await setUpPurge();
  await uploadAttachment();
  await purgeAfterDays(29);
  expect(listTablesWithRows()).toEqual(['media']);
  await purgeAfterDays(1);
  expect(listStoredFiles(server)).toEqual([]);
});

test('a phone that was offline through the purge still receives the tombstone', async () => {
  const { pro, projectPath, createPost, purgeAfterDays } = await setUpPurge();
  const post = await createPost(pro);
  const { syncToken } = (await pro.get(`${projectPath}/posts`)).body;
  await pro.delete(`/posts/${post.id}`);
  await purgeAfterDays(31);
  const { body } = await pro.get(`${projectPath}/posts`).query({ since: syncToken });
  expect(body.deletedIds).toEqual([post.id]);
});
