import { expect, test } from 'vitest';
import { getTimestamp, HOUR_MS } from '../../../context.js';
import { setUpProject } from '../../../testing/testProject.js';
import { sendDueDigests } from '../../notifications/digest.js';

async function setUpQuestion() {
  const fixture = await setUpProject();
  const post = await fixture.createPost(fixture.client, { text: 'Can we add a pot filler?' });
  const listQuestions = async (user = fixture.pro) =>
    (await user.get('/projects')).body.items[0].questions;
  const dismiss = createdUntil =>
    fixture.pro
      .post(`${fixture.projectPath}/dismissals`, { threadId: post.id, createdUntil })
      .expect(204);
  return { ...fixture, post, listQuestions, dismiss };
}

const listInbox = async user => (await user.get('/notifications')).body.items;

test("a client's post notifies the Pro, and not the crew", async () => {
  const { pro, team } = await setUpQuestion();
  expect(await listInbox(pro)).toMatchObject([
    { kind: 'post', text: 'Priya Shah posted: “Can we add a pot filler?”' },
  ]);
  expect(await listInbox(team)).toEqual([]);
});

test("a client's comment reaches a Pro who is not in the thread, and is e-mailed", async () => {
  const { server, pro, team, client, createTask, createComment } = await setUpProject();
  const comment = await createComment(client, 'task', (await createTask(team)).id);
  expect(await listInbox(pro)).toMatchObject([{ kind: 'comment', commentId: comment.id }]);
  server.clock.advance(HOUR_MS);
  await sendDueDigests(server.context);
  expect(server.sentMail.map(({ to }) => to)).toEqual([pro.email]);
});

test('only a Pro receives the questions', async () => {
  const { post, team, client, listQuestions } = await setUpQuestion();
  expect(await listQuestions(team)).toEqual([]);
  expect(await listQuestions()).toMatchObject([
    { threadType: 'post', threadId: post.id, author: { name: 'Priya Shah' } },
  ]);
  expect(await listQuestions(client)).toEqual([]);
});

test('a thread is listed once, with its latest message', async () => {
  const { post, client, createComment, listQuestions } = await setUpQuestion();
  const comment = await createComment(client, 'post', post.id, { text: 'In brass?' });
  expect(await listQuestions()).toMatchObject([{ messageId: comment.id, excerpt: 'In brass?' }]);
});

test("the crew's comment answers every earlier message of the thread", async () => {
  const { post, team, client, createComment, listQuestions } = await setUpQuestion();
  await createComment(client, 'post', post.id);
  await createComment(team, 'post', post.id);
  expect(await listQuestions()).toEqual([]);
});

test('a comment that was written offline before the question does not answer it', async () => {
  const { server, post, team, createComment, listQuestions } = await setUpQuestion();
  await createComment(team, 'post', post.id, {
    performedAt: getTimestamp(server.context, -HOUR_MS),
  });
  expect(await listQuestions()).toHaveLength(1);
});

test('a comment that the client cannot read does not answer', async () => {
  const { post, pro, createComment, listQuestions } = await setUpQuestion();
  await pro.patch(`/posts/${post.id}`, { visibility: 'team' }).expect(200);
  await createComment(pro, 'post', post.id);
  expect(await listQuestions()).toHaveLength(1);
});

test('a dismissal removes the question, and can be repeated', async () => {
  const { post, dismiss, listQuestions } = await setUpQuestion();
  await dismiss(post.createdAt);
  await dismiss(post.createdAt);
  expect(await listQuestions()).toEqual([]);
});

test('a late dismissal keeps a message that the Pro has not seen', async () => {
  const { post, client, createComment, dismiss, listQuestions } = await setUpQuestion();
  const comment = await createComment(client, 'post', post.id);
  await dismiss(post.createdAt);
  expect(await listQuestions()).toMatchObject([{ messageId: comment.id }]);
});

test('a deleted post needs no reply', async () => {
  const { post, client, listQuestions } = await setUpQuestion();
  await client.delete(`/posts/${post.id}`).expect(204);
  expect(await listQuestions()).toEqual([]);
});
