import { describe, expect, test } from 'vitest';
import { createTestProject, setUpProject } from '../../../testing/testProject.js';

async function setUpThread(postFields = {}) {
  const fixture = await setUpProject();
  const post = await fixture.createPost(fixture.pro, postFields);
  const parent = { parentType: 'post', parentId: post.id };
  return {
    ...fixture,
    post,
    addComment: (user, fields) => fixture.createComment(user, 'post', post.id, fields),
    requestComment: (user, fields) =>
      user.post(`${fixture.projectPath}/comments`, { ...parent, text: 'Looks good', ...fields }),
  };
}

async function listNotificationKinds(user) {
  const { items } = (await user.get('/notifications').expect(200)).body;
  return items.map(notification => notification.kind);
}

describe('validation', () => {
  test.each([
    ['blank', '  ', 'Write a comment first.'],
    ['over the limit', 'a'.repeat(2001), 'A comment must be 2,000 characters or fewer.'],
  ])('text that is %s is refused', async (_name, text, userMessage) => {
    const { team, requestComment } = await setUpThread();
    const response = await requestComment(team, { text }).expect(400);
    expect(response.body.error).toMatchObject({ field: 'text', userMessage });
  });

  test('text of 2,000 code points is accepted', async () => {
    const { team, requestComment } = await setUpThread();
    await requestComment(team, { text: '🔨'.repeat(2000) }).expect(201);
  });

  test('a comment on a deleted post answers 410', async () => {
    const { pro, team, post, requestComment } = await setUpThread();
    await pro.delete(`/posts/${post.id}`).expect(204);
    await requestComment(team).expect(410);
  });

  test("a parent in another of the caller's projects answers 404", async () => {
    const { pro, requestComment } = await setUpThread();
    const otherPost = await (await createTestProject(pro)).createPost(pro);
    await requestComment(pro, { parentId: otherPost.id }).expect(404);
  });
});

describe('editing and deleting', () => {
  test('commentCount follows additions and deletions', async () => {
    const { team, addComment, listItems } = await setUpThread();
    await addComment(team);
    const comment = await addComment(team);
    await team.delete(`/comments/${comment.id}`).expect(204);
    expect(await listItems(team, 'posts')).toMatchObject([{ commentCount: 1 }]);
  });

  test('an edit records its time', async () => {
    const { team, addComment } = await setUpThread();
    const comment = await addComment(team);
    const response = await team.patch(`/comments/${comment.id}`, { text: 'Great' }).expect(200);
    expect(response.body).toEqual({ ...comment, text: 'Great', editedAt: expect.any(String) });
  });

  test('a PATCH that changes nothing does not mark the comment as edited', async () => {
    const { team, addComment } = await setUpThread();
    const comment = await addComment(team);
    expect((await team.patch(`/comments/${comment.id}`, {}).expect(200)).body).toEqual(comment);
  });

  test("a Pro can delete another member's comment but not edit it", async () => {
    const { pro, team, addComment } = await setUpThread();
    const comment = await addComment(team);
    await pro.patch(`/comments/${comment.id}`, { text: 'Rewritten' }).expect(403);
    await pro.delete(`/comments/${comment.id}`).expect(204);
  });

  test('deleting a post removes its comments', async () => {
    const { pro, team, post, addComment, listItems } = await setUpThread();
    await addComment(team);
    await pro.delete(`/posts/${post.id}`).expect(204);
    expect(await listItems(team, 'comments')).toEqual([]);
  });
});

describe('visibility', () => {
  test("a client's comment on a team-only post answers 404", async () => {
    const { client, requestComment } = await setUpThread({ visibility: 'team' });
    await requestComment(client).expect(404);
  });

  test('a client cannot be mentioned in a team-only thread', async () => {
    const { team, client, requestComment } = await setUpThread({ visibility: 'team' });
    await requestComment(team, { mentionedUserIds: [client.id] }).expect(400);
  });

  test("making a post team-only removes its comments from a client's next pull", async () => {
    const { pro, client, post, projectPath, addComment } = await setUpThread();
    const comment = await addComment(pro);
    const { syncToken } = (await client.get(`${projectPath}/comments`)).body;
    await pro.patch(`/posts/${post.id}`, { visibility: 'team' }).expect(200);
    const page = (await client.get(`${projectPath}/comments`).query({ since: syncToken })).body;
    expect(page).toMatchObject({ items: [], deletedIds: [comment.id] });
  });

  test('showing a post to everyone reveals its comments, except deleted ones', async () => {
    const { pro, client, post, addComment, listItems } = await setUpThread({ visibility: 'team' });
    const [keptComment, deletedComment] = [await addComment(pro), await addComment(pro)];
    await pro.delete(`/comments/${deletedComment.id}`).expect(204);
    await pro.patch(`/posts/${post.id}`, { visibility: 'everyone' }).expect(200);
    expect(await listItems(client, 'comments')).toEqual([keptComment]);
  });
});

describe('notifications', () => {
  test("a comment notifies the post's author and earlier commenters, but not its writer", async () => {
    const { pro, team, client, addComment } = await setUpThread();
    await addComment(team);
    await addComment(client);
    expect(await listNotificationKinds(pro)).toEqual(['comment', 'comment']);
    expect(await listNotificationKinds(team)).toEqual(['comment']);
    expect(await listNotificationKinds(client)).toEqual([]);
  });

  test("a comment notifies a task's creator and assignee", async () => {
    const { pro, team, client, createTask, createComment } = await setUpProject();
    const task = await createTask(pro, { assigneeId: team.id });
    await createComment(client, 'task', task.id);
    expect(await listNotificationKinds(pro)).toEqual(['comment']);
    expect(await listNotificationKinds(team)).toEqual(['comment', 'assigned']);
  });

  test('a mentioned author gets the mention alone', async () => {
    const { pro, team, addComment } = await setUpThread();
    await addComment(team, { mentionedUserIds: [pro.id] });
    expect(await listNotificationKinds(pro)).toEqual(['mention']);
  });

  test('a client who commented is not notified once the post is team-only', async () => {
    const { pro, client, post, addComment } = await setUpThread();
    await addComment(client);
    await pro.patch(`/posts/${post.id}`, { visibility: 'team' }).expect(200);
    await addComment(pro);
    expect(await listNotificationKinds(client)).toEqual([]);
  });

  test('deleting a comment removes its notification', async () => {
    const { pro, team, addComment } = await setUpThread();
    const comment = await addComment(team);
    await team.delete(`/comments/${comment.id}`).expect(204);
    expect(await listNotificationKinds(pro)).toEqual([]);
  });
});
