import { describe, expect, test } from 'vitest';
import { runWrite } from '../../../database/write.js';
import { notifyUsers } from '../notify.js';
import { listInbox, listInboxKinds, setUpNotifications } from './setUp.js';

async function listTexts(user) {
  return (await listInbox(user)).items.map(item => item.text);
}

async function setUpMentions(mentionCount) {
  const setup = await setUpNotifications();
  for (let index = 1; index <= mentionCount; index++)
    await setup.createPost(setup.pro, { text: `Post ${index}`, mentionedUserIds: [setup.team.id] });
  return { ...setup, items: (await listInbox(setup.team)).items };
}

describe('wording', () => {
  test('a mention quotes at most 100 characters on one line', async () => {
    const { pro, team, createPost } = await setUpNotifications();
    await createPost(pro, { text: `Look\n\n${'🔨'.repeat(200)}`, mentionedUserIds: [team.id] });

    expect(await listTexts(team)).toEqual([`Dana Reyes mentioned you: “Look ${'🔨'.repeat(95)}…”`]);
  });

  test('a comment names what it is on', async () => {
    const { pro, team, client, createPost, createTask, createComment } = await setUpNotifications();
    const post = await createPost(pro);
    await createComment(team, 'post', post.id);
    await createComment(client, 'post', post.id, { text: 'Agreed' });
    await createComment(client, 'task', (await createTask(team)).id);

    expect(await listTexts(pro)).toContain('Priya Shah commented on your post: “Agreed”');
    expect(await listTexts(team)).toEqual([
      'Priya Shah commented on Order the valve: “Looks good”',
      'Priya Shah commented on a post: “Agreed”',
    ]);
  });

  test('an assignment and a completion name the actor and the task', async () => {
    const { pro, team, createTask } = await setUpNotifications();
    const task = await createTask(pro, { assigneeId: team.id });
    await team.patch(`/tasks/${task.id}`, { status: 'done' }).expect(200);

    expect(await listTexts(team)).toEqual(['Dana Reyes assigned you Order the valve']);
    expect(await listTexts(pro)).toEqual(['Marco Ortiz completed Order the valve']);
  });

  test('each decision keeps the option that was approved then', async () => {
    const { pro, client, createTask } = await setUpNotifications();
    const options = [{ name: 'Green zellige' }, { name: 'White subway' }];
    const task = await createTask(pro, { title: 'Shower tile', assigneeId: client.id, options });
    for (const { id: optionId } of task.options) {
      await client.post(`/tasks/${task.id}/decisions`, { optionId }).expect(201);
      await pro.patch(`/tasks/${task.id}`, { status: 'open' }).expect(200);
    }

    expect(await listTexts(pro)).toEqual([
      'Priya Shah approved White subway for Shower tile',
      'Priya Shah approved Green zellige for Shower tile',
    ]);
  });

  test('a new version names the file', async () => {
    const { server, pro, team, uploadFile } = await setUpNotifications();
    const item = await uploadFile(pro);
    runWrite(server.context, { userId: pro.id }, write =>
      notifyUsers(write, [team.id], { kind: 'document_version', refType: 'media', item }),
    );

    expect(await listTexts(team)).toEqual(['Dana Reyes added a new version of plan.pdf']);
  });
});

describe('GET /notifications', () => {
  test('pages newest first, with the unread count of the whole Inbox', async () => {
    const { team, items } = await setUpMentions(3);

    const first = (await team.get('/notifications?limit=2')).body;
    const second = (await team.get(`/notifications?limit=2&cursor=${first.nextCursor}`)).body;

    expect(items[0].text).toContain('Post 3');
    expect(first).toMatchObject({ items: items.slice(0, 2), unreadCount: 3 });
    expect(second).toMatchObject({ items: items.slice(2), nextCursor: null });
  });

  test.each(['cursor=abc', 'limit=0', 'limit=501'])('refuses %s', async query => {
    const { team } = await setUpNotifications();
    await team.get(`/notifications?${query}`).expect(400);
  });

  test('a post deleted before its mention is read returns both unread counts to 0', async () => {
    const { pro, team, items } = await setUpMentions(1);

    await pro.delete(`/posts/${items[0].refId}`).expect(204);

    expect(await listInbox(team)).toMatchObject({ items: [], unreadCount: 0 });
    expect((await team.get('/projects')).body.items[0].unreadCount).toBe(0);
  });

  test("making a post team-only removes it and its comments from a client's Inbox", async () => {
    const { pro, client, createPost, createComment } = await setUpNotifications();
    const post = await createPost(pro, { mentionedUserIds: [client.id] });
    await createComment(pro, 'post', post.id, { mentionedUserIds: [client.id] });

    await pro.patch(`/posts/${post.id}`, { visibility: 'team' }).expect(200);

    expect(await listInbox(client)).toMatchObject({ items: [], unreadCount: 0 });
  });

  test('a comment that mentions the author notifies once, and never the commenter', async () => {
    const { pro, team, createPost, createComment } = await setUpNotifications();
    const post = await createPost(pro);

    await createComment(team, 'post', post.id, { mentionedUserIds: [pro.id, team.id] });

    expect([await listInboxKinds(pro), await listInboxKinds(team)]).toEqual([['mention'], []]);
  });
});

describe('POST /notifications/read', () => {
  test('marks the given ids', async () => {
    const { team, items } = await setUpMentions(2);

    await team.post('/notifications/read', { ids: [items[1].id] }).expect(204);

    expect(await listInbox(team)).toMatchObject({
      items: [{ read: false }, { read: true }],
      unreadCount: 1,
    });
  });

  test('createdUntil leaves newer notifications unread', async () => {
    const { team, items } = await setUpMentions(3);

    await team.post('/notifications/read', { createdUntil: items[1].createdAt }).expect(204);

    expect((await listInbox(team)).items.map(item => item.read)).toEqual([false, true, true]);
  });

  test("cannot mark another user's notifications", async () => {
    const { pro, team, items } = await setUpMentions(1);
    const { id, createdAt } = items[0];

    await pro.post('/notifications/read', { ids: [id], createdUntil: createdAt }).expect(204);

    expect((await listInbox(team)).unreadCount).toBe(1);
  });

  test('refuses a body that selects nothing', async () => {
    const { team } = await setUpNotifications();
    await team.post('/notifications/read', {}).expect(400);
  });
});
