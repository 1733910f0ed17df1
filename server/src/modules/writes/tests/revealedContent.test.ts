import { describe, expect, test } from 'vitest';
import { setUpProject } from '../../../testing/testProject.js';

const NOTES = Buffer.from('Site notes');
const TEXT = 'The quote came in high';

async function setUpTeamPost() {
  const fixture = await setUpProject();
  const { pro, team, createPost, createComment } = fixture;
  const post = await createPost(team, { text: TEXT, visibility: 'team' });
  const comment = await createComment(team, 'post', post.id);
  const revealed = { texts: [TEXT], comments: [{ id: comment.id, editedAt: null }], files: [] };
  const widen = () =>
    pro.patch(`/posts/${post.id}`, { visibility: 'everyone', base: { revealed } });
  return { ...fixture, post, comment, widen };
}

async function expectRefusal(request) {
  expect((await request.expect(409)).body.error.code).toBe('content_unseen');
}

describe('a late change that shows a post to everyone', () => {
  test('applies when nothing was added', async () => {
    await (await setUpTeamPost()).widen().expect(200);
  });

  test("applies after its author's own comment", async () => {
    const { pro, post, createComment, widen } = await setUpTeamPost();
    await createComment(pro, 'post', post.id);
    await widen().expect(200);
  });

  test("is refused after someone else's comment", async () => {
    const { team, post, createComment, widen } = await setUpTeamPost();
    await createComment(team, 'post', post.id);
    await expectRefusal(widen());
  });

  test('is refused after an edit of a comment', async () => {
    const { team, comment, widen } = await setUpTeamPost();
    await team.patch(`/comments/${comment.id}`, { text: 'They will never pay that' });
    await expectRefusal(widen());
  });

  test('is refused after an edit of its text', async () => {
    const { team, post, widen } = await setUpTeamPost();
    await team.patch(`/posts/${post.id}`, { text: 'They will never pay that' });
    await expectRefusal(widen());
  });

  test('is refused after a file was attached', async () => {
    const { team, post, uploadFile, widen } = await setUpTeamPost();
    const file = await uploadFile(team, { isAttachment: true }, NOTES, 'quote.txt');
    await team.patch(`/posts/${post.id}`, { mediaIds: [file.id] }).expect(200);
    await expectRefusal(widen());
  });
});

test('showing a task to everyone is refused after its notes changed', async () => {
  const { pro, team, createTask } = await setUpProject();
  const task = await createTask(pro, { visibility: 'team' });
  await team.patch(`/tasks/${task.id}`, { notes: 'Our margin is 30%' });
  const revealed = { texts: [task.title], comments: [], files: [] };
  await expectRefusal(
    pro.patch(`/tasks/${task.id}`, { visibility: 'everyone', base: { revealed } }),
  );
});

test('showing a file to everyone is refused after it got a new version', async () => {
  const { pro, team, uploadFile } = await setUpProject();
  const file = await uploadFile(team, { visibility: 'team' }, NOTES, 'quote.txt');
  await team.request('post', `/media/${file.id}/versions`).attach('file', NOTES, 'quote.txt');
  const revealed = { texts: [], comments: [], files: [file] };
  await expectRefusal(
    pro.patch(`/media/${file.id}`, { visibility: 'everyone', base: { revealed } }),
  );
});
