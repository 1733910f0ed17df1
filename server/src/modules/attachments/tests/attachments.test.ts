import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import { createTestProject, setUpProject } from '../../../testing/testProject.js';

const PHOTO_BYTES = await sharp({
  create: { width: 8, height: 6, channels: 3, background: 'teal' },
})
  .jpeg()
  .toBuffer();

async function setUpAttachments() {
  const fixture = await setUpProject();
  const { uploadFile, listItems, projectPath, labelIds } = fixture;

  async function uploadAttachments(user, kind, fileCount) {
    const content =
      kind === 'photo' ? [PHOTO_BYTES, 'photo.jpg'] : [Buffer.from('Note'), 'note.txt'];
    const mediaIds = [];
    for (let index = 0; index < fileCount; index++)
      mediaIds.push((await uploadFile(user, { isAttachment: true }, ...content)).id);
    return mediaIds;
  }

  return {
    ...fixture,
    uploadAttachments,
    uploadDocument: (user, fields) => uploadFile(user, fields, Buffer.from('Quote'), 'quote.txt'),
    requestPost: (user, mediaIds) => user.post(`${projectPath}/posts`, { ...labelIds, mediaIds }),
    listMediaIds: async user => (await listItems(user, 'media')).map(file => file.id),
  };
}

describe('attachments', () => {
  test('an attachment is listed only after a post claims it', async () => {
    const { pro, team, uploadAttachments, createPost, listMediaIds } = await setUpAttachments();
    const mediaIds = await uploadAttachments(pro, 'photo', 1);
    expect(await listMediaIds(team)).toEqual([]);
    await createPost(pro, { mediaIds });
    expect(await listMediaIds(team)).toEqual(mediaIds);
  });

  test("another member's unclaimed attachment is refused", async () => {
    const { pro, team, uploadAttachments, requestPost } = await setUpAttachments();
    await requestPost(pro, await uploadAttachments(team, 'document', 1)).expect(400);
  });

  test("another project's file is refused", async () => {
    const { pro, requestPost } = await setUpAttachments();
    const file = await (await createTestProject(pro)).uploadFile(pro);
    await requestPost(pro, [file.id]).expect(400);
  });

  test("a team-only post's attachment is unreadable to a client", async () => {
    const { pro, client, uploadAttachments, createPost, listMediaIds } = await setUpAttachments();
    const mediaIds = await uploadAttachments(pro, 'photo', 1);
    await createPost(pro, { mediaIds, visibility: 'team' });
    expect(await listMediaIds(client)).toEqual([]);
    await client.get(`/media/${mediaIds[0]}/content`).expect(404);
  });

  test("a comment's attachment follows the visibility of the post", async () => {
    const { pro, client, uploadAttachments, createPost, createComment, listMediaIds } =
      await setUpAttachments();
    const post = await createPost(pro);
    const mediaIds = await uploadAttachments(client, 'document', 1);
    await createComment(client, 'post', post.id, { mediaIds });
    await pro.patch(`/posts/${post.id}`, { visibility: 'team' }).expect(200);
    expect(await listMediaIds(client)).toEqual([]);
  });

  test('the attachments of a post and its comments follow its room', async () => {
    const { pro, project, uploadAttachments, createPost, createComment, listItems } =
      await setUpAttachments();
    const [postFileId, commentFileId] = await uploadAttachments(pro, 'document', 2);
    const post = await createPost(pro, { mediaIds: [postFileId] });
    await createComment(pro, 'post', post.id, { mediaIds: [commentFileId] });
    const roomId = project.rooms[1].id;
    await pro.patch(`/posts/${post.id}`, { roomId }).expect(200);
    expect(await listItems(pro, 'media')).toMatchObject([{ roomId }, { roomId }]);
  });

  test('removing an attachment from a post deletes the file', async () => {
    const { pro, uploadAttachments, createPost, listMediaIds } = await setUpAttachments();
    const mediaIds = await uploadAttachments(pro, 'document', 2);
    const post = await createPost(pro, { mediaIds });
    await pro.patch(`/posts/${post.id}`, { mediaIds: [mediaIds[1]] }).expect(200);
    expect(await listMediaIds(pro)).toEqual([mediaIds[1]]);
  });

  test('an attachment stays team-only when one edit removes it and shows its post to everyone', async () => {
    const { pro, client, uploadFile, createPost } = await setUpAttachments();
    const file = await uploadFile(pro, { isAttachment: true });
    const post = await createPost(pro, { visibility: 'team', mediaIds: [file.id] });

    await pro.patch(`/posts/${post.id}`, { visibility: 'everyone', mediaIds: [] }).expect(200);
    await pro.post(`/media/${file.id}/restore`).expect(200);

    expect((await client.get(`/media/${file.id}/content`)).status).toBe(404);
  });

  test('deleting a post removes its attachments and keeps the documents it references', async () => {
    const { pro, uploadAttachments, uploadDocument, createPost, listMediaIds } =
      await setUpAttachments();
    const document = await uploadDocument(pro);
    const mediaIds = [...(await uploadAttachments(pro, 'document', 1)), document.id];
    const post = await createPost(pro, { mediaIds });
    await pro.delete(`/posts/${post.id}`).expect(204);
    expect(await listMediaIds(pro)).toEqual([document.id]);
  });
});

describe('limits', () => {
  test('10 photos and 10 documents are accepted in their order', async () => {
    const { pro, uploadAttachments, requestPost } = await setUpAttachments();
    const photoIds = await uploadAttachments(pro, 'photo', 10);
    const mediaIds = [...(await uploadAttachments(pro, 'document', 10)), ...photoIds.reverse()];
    expect((await requestPost(pro, mediaIds).expect(201)).body.mediaIds).toEqual(mediaIds);
  });

  test.each(['photo', 'document'])('an eleventh %s is refused with the limit', async kind => {
    const { pro, uploadAttachments, requestPost } = await setUpAttachments();
    const response = await requestPost(pro, await uploadAttachments(pro, kind, 11)).expect(400);
    expect(response.body.error).toMatchObject({
      field: 'mediaIds',
      userMessage: 'You can attach up to 10 photos and 10 documents.',
    });
  });

  test('a deleted file does not count towards the limit', async () => {
    const { pro, uploadAttachments, createPost } = await setUpAttachments();
    const mediaIds = await uploadAttachments(pro, 'document', 11);
    const post = await createPost(pro, { mediaIds: mediaIds.slice(0, 10) });
    await pro.delete(`/media/${mediaIds[0]}`).expect(204);
    await pro.patch(`/posts/${post.id}`, { mediaIds }).expect(200);
  });
});

describe('references to Docs', () => {
  test("a client's copy of a post omits a team-only document", async () => {
    const { pro, team, client, uploadDocument, createPost, listItems } = await setUpAttachments();
    const document = await uploadDocument(pro, { visibility: 'team' });
    await createPost(pro, { mediaIds: [document.id] });
    expect(await listItems(team, 'posts')).toMatchObject([{ mediaIds: [document.id] }]);
    expect(await listItems(client, 'posts')).toMatchObject([{ mediaIds: [] }]);
  });

  test('a document stays visible to clients when a team-only post references it', async () => {
    const { pro, client, uploadDocument, createPost, listMediaIds } = await setUpAttachments();
    const document = await uploadDocument(pro);
    await createPost(pro, { mediaIds: [document.id], visibility: 'team' });
    expect(await listMediaIds(client)).toEqual([document.id]);
  });

  test("hiding a document updates the referencing post in a client's next pull", async () => {
    const { pro, client, projectPath, uploadDocument, createPost } = await setUpAttachments();
    const document = await uploadDocument(pro);
    const post = await createPost(pro, { mediaIds: [document.id] });
    const { syncToken } = (await client.get(`${projectPath}/posts`)).body;
    await pro.patch(`/media/${document.id}`, { visibility: 'team' }).expect(200);
    const page = (await client.get(`${projectPath}/posts`).query({ since: syncToken })).body;
    expect(page.items).toMatchObject([{ id: post.id, mediaIds: [] }]);
  });

  test('a client cannot reference a team-only document', async () => {
    const { pro, client, uploadDocument, requestPost } = await setUpAttachments();
    const document = await uploadDocument(pro, { visibility: 'team' });
    await requestPost(client, [document.id]).expect(400);
  });

  test("a client's edit keeps the reference that is hidden from them", async () => {
    const { pro, client, uploadDocument, createPost, listItems } = await setUpAttachments();
    const document = await uploadDocument(pro);
    const post = await createPost(client, { mediaIds: [document.id] });
    await pro.patch(`/media/${document.id}`, { visibility: 'team' }).expect(200);
    await client.patch(`/posts/${post.id}`, { text: 'Updated', mediaIds: [] }).expect(200);
    expect(await listItems(pro, 'posts')).toMatchObject([{ mediaIds: [document.id] }]);
  });

  test('removing a reference leaves the document in Docs', async () => {
    const { pro, uploadDocument, createPost, listMediaIds } = await setUpAttachments();
    const document = await uploadDocument(pro);
    const post = await createPost(pro, { mediaIds: [document.id] });
    await pro.patch(`/posts/${post.id}`, { mediaIds: [] }).expect(200);
    expect(await listMediaIds(pro)).toEqual([document.id]);
  });

  test('a post stays editable after its document is deleted', async () => {
    const { pro, uploadDocument, createPost } = await setUpAttachments();
    const mediaIds = [(await uploadDocument(pro)).id];
    const post = await createPost(pro, { mediaIds });
    await pro.delete(`/media/${mediaIds[0]}`).expect(204);
    await pro.patch(`/posts/${post.id}`, { text: 'Updated', mediaIds }).expect(200);
  });
});
