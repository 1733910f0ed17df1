import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { setUpProject } from '../../../testing/testProject.js';

/** A punch item that the team member has completed once. */
async function setUpFix(assigneeRole = 'team') {
  const fixture = await setUpProject();
  const { pro, projectPath, createTask } = fixture;
  const assignee = fixture[assigneeRole];
  const { id } = await createTask(pro, {
    title: 'Grout haze',
    type: 'punch',
    assigneeId: assignee.id,
  });
  const update = async (user, body) => (await user.patch(`/tasks/${id}`, body).expect(200)).body;
  return {
    ...fixture,
    task: await update(assignee, { status: 'done' }),
    update,
    review: body => pro.post(`/tasks/${id}/reviews`, body),
    loadTask: async user => (await user.get(`${projectPath}/tasks`)).body.items[0],
    listSendBacks: async user =>
      (await user.get('/notifications')).body.items.filter(({ kind }) => kind === 'sent_back'),
  };
}

const FIRST_FIX = { base: { fixNumber: 1 } };
const ACCEPTANCE = { result: 'accepted', ...FIRST_FIX };
const SEND_BACK = { result: 'sent_back', note: 'Still hazy', ...FIRST_FIX };

test.each(['team', 'client'])('a fix by a %s member is done and to check', async role => {
  const { task } = await setUpFix(role);
  expect(task).toMatchObject({ status: 'done', isToCheck: true, fixNumber: 1 });
});

test("a Pro's own fix needs no check", async () => {
  const { task } = await setUpFix('pro');
  expect(task).toMatchObject({ status: 'done', isToCheck: false });
});

test('a punch item that the crew creates as done is to check', async () => {
  const { team, createTask } = await setUpProject();
  expect((await createTask(team, { type: 'punch', status: 'done' })).isToCheck).toBe(true);
});

test('an ordinary task needs no check', async () => {
  const { team, createTask } = await setUpProject();
  expect((await createTask(team, { status: 'done' })).isToCheck).toBe(false);
});

test('an edit leaves a fix to check', async () => {
  const { pro, update } = await setUpFix();
  expect(await update(pro, { title: 'Haze' })).toMatchObject({ isToCheck: true, fixNumber: 1 });
});

test('an assigned client can name the comment of their fix', async () => {
  const { client, update } = await setUpFix('client');
  const fixCommentId = randomUUID();
  await update(client, { status: 'open' });
  expect(await update(client, { status: 'done', fixCommentId })).toMatchObject({ fixCommentId });
});

test("a late second completion does not replace the first one's comment", async () => {
  const { pro, update } = await setUpFix();
  const completion = { status: 'done', fixCommentId: randomUUID(), base: { status: 'open' } };
  expect(await update(pro, completion)).toMatchObject({ fixCommentId: null, isToCheck: true });
});

test('accepting records the Pro and leaves the item done', async () => {
  const { pro, team, review } = await setUpFix();
  expect((await review(ACCEPTANCE).expect(201)).body).toMatchObject({
    status: 'done',
    completedBy: team.id,
    isToCheck: false,
    review: { result: 'accepted', reviewedBy: pro.id },
  });
});

test('sending back reopens the item with the note', async () => {
  const { review } = await setUpFix();
  expect((await review(SEND_BACK).expect(201)).body).toMatchObject({
    status: 'open',
    completedBy: null,
    isToCheck: false,
    review: { result: 'sent_back', note: 'Still hazy' },
  });
});

test('the assignee is told why a fix came back', async () => {
  const { team, review, listSendBacks } = await setUpFix();
  await review(SEND_BACK).expect(201);
  const [{ segments }] = await listSendBacks(team);
  expect(segments.map(({ text }) => text).join('')).toBe(
    'Dana Reyes sent back Grout haze: “Still hazy”',
  );
});

test.each([
  ['team', null],
  ['client', 'Still hazy'],
])('with a %s assignee, the client reads the note as %s', async (role, expectedNote) => {
  const { client, review, loadTask } = await setUpFix(role);
  await review(SEND_BACK).expect(201);
  expect((await loadTask(client)).review.note).toBe(expectedNote);
});

test('a repeated send-back neither reopens the next fix nor notifies again', async () => {
  const { team, update, review, listSendBacks } = await setUpFix();
  await review(SEND_BACK).expect(201);
  await update(team, { status: 'done' });
  expect((await review(SEND_BACK).expect(201)).body).toMatchObject({ isToCheck: true });
  expect(await listSendBacks(team)).toHaveLength(1);
});

test('a repeated acceptance does not accept the next fix', async () => {
  const { team, update, review } = await setUpFix();
  await review(ACCEPTANCE).expect(201);
  await update(team, { status: 'open' });
  await update(team, { status: 'done' });
  expect((await review(ACCEPTANCE).expect(201)).body.isToCheck).toBe(true);
});

test.each([ACCEPTANCE, SEND_BACK])('a late $result of an earlier fix is refused', async body => {
  const { team, update, review } = await setUpFix();
  await update(team, { status: 'open' });
  await update(team, { status: 'done' });
  expect((await review(body).expect(409)).body.error.code).toBe('fix_changed');
});

test('a late acceptance of an item that was sent back is refused', async () => {
  const { review } = await setUpFix();
  await review(SEND_BACK).expect(201);
  expect((await review(ACCEPTANCE).expect(409)).body.error.code).toBe('no_fix');
});

test('an accepted fix can still be sent back', async () => {
  const { review } = await setUpFix();
  await review(ACCEPTANCE).expect(201);
  expect((await review(SEND_BACK).expect(201)).body.status).toBe('open');
});

test('a review without base judges the current fix', async () => {
  const { review } = await setUpFix();
  expect((await review({ result: 'accepted' }).expect(201)).body.isToCheck).toBe(false);
});
