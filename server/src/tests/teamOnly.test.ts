import sharp from 'sharp';
import { expect, test, vi } from 'vitest';
import { downloadBytes, readPdfPages, readZipEntries } from '../testing/documents.js';
import { setUpProject } from '../testing/testProject.js';

const SECRET = 'SECRET';
const LIST_PATHS = [
  '',
  '/members',
  '/posts',
  '/tasks',
  '/comments',
  '/media',
  '/activities',
  '/trash',
];

/** Creates, edits, references, deletes and restores team-only items. Returns all of their ids. */
async function createTeamOnlyItems(
  { pro, team, projectPath, createPost, createTask, createComment, uploadFile },
  afterEachStep,
) {
  const photoBytes = await sharp({
    create: { width: 8, height: 8, channels: 3, background: 'red' },
  })
    .jpeg()
    .toBuffer();
  const uploadPhoto = () => uploadFile(pro, { isAttachment: 'true' }, photoBytes, `${SECRET}.jpg`);
  const [postPhoto, optionPhoto, commentPhoto] = [
    await uploadPhoto(),
    await uploadPhoto(),
    await uploadPhoto(),
  ];
  const quote = await uploadFile(pro, { visibility: 'team' }, Buffer.from(SECRET), `${SECRET}.txt`);
  const post = await createPost(pro, {
    text: SECRET,
    visibility: 'team',
    mediaIds: [postPhoto.id],
    mentionedUserIds: [team.id],
  });
  const comment = await createComment(pro, 'post', post.id, {
    text: SECRET,
    mediaIds: [commentPhoto.id],
  });
  const punchItem = await createTask(pro, {
    title: SECRET,
    type: 'punch',
    tags: [SECRET],
    visibility: 'team',
    dueDate: '2027-01-01',
  });
  const selection = await createTask(pro, {
    title: SECRET,
    visibility: 'team',
    options: [{ name: SECRET, priceCents: 100, mediaId: optionPhoto.id }],
  });
  const changeOrder = await createTask(pro, {
    title: SECRET,
    notes: SECRET,
    type: 'change_order',
    priceCents: 100,
    visibility: 'team',
  });
  const sharedPost = await createPost(pro, { text: 'Quote attached', mediaIds: [quote.id] });
  const steps = [
    () => createTask(pro, { title: 'Review the quote', mediaIds: [quote.id] }),
    () => createComment(pro, 'post', sharedPost.id, { mediaIds: [quote.id, postPhoto.id] }),
    () =>
      pro
        .post(`/tasks/${selection.id}/decisions`, { optionId: selection.options[0].id })
        .expect(201),
    () =>
      createPost(pro, {
        kind: 'weekly_update',
        text: 'A good week',
        mediaIds: [postPhoto.id, quote.id],
      }),
    () => pro.patch(`/projects/${post.projectId}`, { coverMediaId: postPhoto.id }).expect(200),
    () => pro.patch(`/media/${quote.id}`, { fileName: `${SECRET} 2` }).expect(200),
    () =>
      pro
        .request('post', `/media/${quote.id}/versions`)
        .attach('file', Buffer.from(SECRET), `${SECRET}.txt`)
        .expect(201),
    () =>
      pro
        .post(`${projectPath}/tasks/batch`, {
          updates: [{ id: punchItem.id, dueDate: '2027-01-08', notes: SECRET }],
          reason: SECRET,
        })
        .expect(200),
    () => pro.delete(`/posts/${post.id}`).expect(204),
    () => pro.post(`/posts/${post.id}/restore`).expect(200),
    () => pro.delete(`/media/${quote.id}`).expect(204),
  ];
  for (const runStep of steps) {
    await runStep();
    await afterEachStep();
  }
  return [
    postPhoto,
    optionPhoto,
    commentPhoto,
    quote,
    post,
    comment,
    punchItem,
    selection,
    changeOrder,
  ].map(item => item.id);
}

test('no reply or event to a client holds the id or text of an item that was always team-only', async () => {
  const fixture = await setUpProject();
  const { server, pro, client, projectPath } = fixture;
  const { events } = await client.connectSocket();
  const { syncToken } = (await client.get(`${projectPath}/posts`)).body;
  const replies = [];
  async function readEverything() {
    const listPaths = LIST_PATHS.flatMap(path => [
      projectPath + path,
      `${projectPath}${path}?since=${syncToken}`,
    ]);
    for (const path of ['/projects', '/notifications', ...listPaths])
      replies.push((await client.get(path).expect(200)).text);
  }

  const secretIds = await createTeamOnlyItems(fixture, readEverything);
  for (const report of ['task-list', 'punch-list', 'selections', 'change-orders']) {
    replies.push(
      ...(await readPdfPages(
        await downloadBytes(client.get(`${projectPath}/reports/${report}?includeTeamOnly=true`)),
      )),
    );
  }
  // Events arrive in order, so every earlier one is recorded once this post's has arrived.
  const lastPost = await fixture.createPost(pro);
  await vi.waitFor(() => expect(JSON.stringify(events)).toContain(lastPost.id), 10_000);

  const received = JSON.stringify([
    replies,
    events,
    server.sentMail.filter(({ to }) => to === client.email),
  ]);
  expect(received).toContain('Quote attached');
  expect(server.sentMail).toMatchObject([
    { text: expect.stringContaining('A good week'), attachments: [] },
  ]);
  expect([SECRET, ...secretIds].filter(secret => received.includes(secret))).toEqual([]);
});

test("team-only items do not affect a client's counts or cover", async () => {
  const fixture = await setUpProject();
  await createTeamOnlyItems(fixture, () => {});
  const { body } = await fixture.client.get(fixture.projectPath);
  // The shared post, its comment, the weekly update and the shared task are all that the client can read.
  expect(body).toMatchObject({
    unreadCount: 3,
    openTaskCount: 1,
    overdueTaskCount: 0,
    cover: null,
  });
});

test('the client packet holds nothing team-only at any step', async () => {
  const fixture = await setUpProject();
  const { pro, projectPath } = fixture;
  await fixture.uploadFile(pro, {}, Buffer.from('Warranty terms'), 'warranty.txt');
  const contents = [];
  await createTeamOnlyItems(fixture, async () => {
    const bytes = await downloadBytes(pro.get(`${projectPath}/export?audience=client`));
    const { 'Close-out record.pdf': record, ...files } = await readZipEntries(bytes);
    contents.push(...(await readPdfPages(record)), ...Object.entries(files).flat().map(String));
  });
  expect(contents).toContain('Warranty terms');
  expect(contents.join()).toContain('$0.00 Approved so far');
  expect(contents.filter(content => content.includes(SECRET))).toEqual([]);
});

test('showing a task to everyone reveals neither its earlier wording nor its team-only history', async () => {
  const { pro, client, projectPath, createTask } = await setUpProject();
  const { id } = await createTask(pro, { title: SECRET, notes: SECRET, visibility: 'team' });
  const { syncToken } = (await client.get(`${projectPath}/activities`)).body;
  for (const [update, reason] of [
    [{ title: 'Order the valve', notes: null, dueDate: '2027-03-12' }, SECRET],
    [{ visibility: 'everyone', assigneeId: client.id }, SECRET],
    [{ dueDate: '2027-03-19' }, 'Weather'],
  ]) {
    await pro
      .post(`${projectPath}/tasks/batch`, { updates: [{ id, ...update }], reason })
      .expect(200);
  }
  const paths = [
    `${projectPath}/activities`,
    `${projectPath}/activities?since=${syncToken}`,
    '/notifications',
  ];
  for (const path of paths) {
    const { text } = await client.get(path).expect(200);
    expect(text).toContain('Weather');
    expect(text).not.toContain(SECRET);
  }
});
