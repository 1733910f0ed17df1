import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { downloadBytes, readPdfPages } from '../../../testing/documents.js';
import { setUpProject } from '../../../testing/testProject.js';
import { createTestUser } from '../../../testing/testUser.js';
import { createPhotoBytes } from '../../media/tests/support.js';

const LONG_NOTES = Array.from({ length: 150 }, (_, index) => `Step${index}`).join('\n');

async function setUpReports() {
  const fixture = await setUpProject();
  const readPages = async (user, report, query = '') =>
    readPdfPages(
      await downloadBytes(user.get(`${fixture.projectPath}/reports/${report}?${query}`)),
    );
  return {
    ...fixture,
    readPages,
    readText: async (...parameters) => (await readPages(...parameters)).join(' '),
    createPunchItem: (title, fields) =>
      fixture.createTask(fixture.pro, { title, type: 'punch', ...fields }),
  };
}

test('a punch item shows its number, room, assignee, due date and status', async () => {
  const { pro, team, labelIds, createPunchItem, readText } = await setUpReports();
  await createPunchItem('Caulk the niche', {
    assigneeId: team.id,
    roomId: labelIds.roomId,
    dueDate: '2027-03-12',
  });
  expect(await readText(pro, 'punch-list')).toContain(
    '#1 Caulk the niche Kitchen · Marco Ortiz · Due Mar 12, 2027 Open',
  );
});

test('accented names survive', async () => {
  const { server, pro, addMember, createPunchItem, readText } = await setUpReports();
  const painter = createTestUser(server, 'Łukasz Nguyễn');
  addMember(painter, 'team');
  await createPunchItem('Paint the baño', { assigneeId: painter.id });
  expect(await readText(pro, 'punch-list')).toMatch(/Paint the baño.*Łukasz Nguyễn/);
});

test.each([
  ['Chinese', '厨房水槽'],
  ['Japanese', 'キッチンの棚'],
  ['Korean', '싱크대'],
  ['Hebrew', 'מטבח'],
  ['emoji', '🚿'],
])('a title in %s is printed', async (_script, title) => {
  const { pro, createPunchItem, readText } = await setUpReports();
  await createPunchItem(title);
  expect(await readText(pro, 'punch-list')).toContain(title);
});

test('grouping by assignee puts unassigned items last', async () => {
  const { pro, team, createPunchItem, readText } = await setUpReports();
  await createPunchItem('Sweep');
  await createPunchItem('Caulk', { assigneeId: team.id });
  expect(await readText(pro, 'punch-list', 'groupBy=assignee')).toMatch(
    /MARCO ORTIZ · 1.*Caulk.*UNASSIGNED · 1.*Sweep/,
  );
});

test('filters combine with OR within a field and AND across fields', async () => {
  const { pro, createPunchItem, readText } = await setUpReports();
  await createPunchItem('Item A', { tags: ['Paint'] });
  await createPunchItem('Item B', { tags: ['tile'] });
  await createPunchItem('Item C', { tags: ['tile'], status: 'done' });
  await createPunchItem('Item D');
  const text = await readText(pro, 'punch-list', 'tag=paint&tag=tile&status=open');
  expect(text.match(/Item \w/g)).toEqual(['Item A', 'Item B']);
});

test('team-only items are omitted by default', async () => {
  const { pro, createPunchItem, readText } = await setUpReports();
  await createPunchItem('Back-charge the tiler', { visibility: 'team' });
  expect(await readText(pro, 'punch-list')).not.toMatch(/Back-charge|team-only/);
});

test('a report with team-only items says so', async () => {
  const { team, createPunchItem, readText } = await setUpReports();
  await createPunchItem('Back-charge the tiler', { visibility: 'team' });
  expect(await readText(team, 'punch-list', 'includeTeamOnly=true')).toMatch(
    /Includes team-only items.*Back-charge/,
  );
});

test('a client cannot include team-only items', async () => {
  const { client, createPunchItem, readText } = await setUpReports();
  await createPunchItem('Back-charge the tiler', { visibility: 'team' });
  expect(await readText(client, 'punch-list', 'includeTeamOnly=true')).not.toMatch(
    /Back-charge|team-only/,
  );
});

test('no short item is split across pages', async () => {
  const { pro, createPunchItem, readPages } = await setUpReports();
  for (let index = 0; index < 25; index++)
    await createPunchItem('START', { notes: `${'word '.repeat(index * 4)}END` });
  const pages = await readPages(pro, 'punch-list');
  const countMatchesByPage = pattern => pages.map(page => page.match(pattern)?.length);
  expect(pages.length).toBeGreaterThan(2);
  expect(countMatchesByPage(/START/g)).toEqual(countMatchesByPage(/END/g));
});

test('the selections report keeps a replaced decision, with who and when', async () => {
  const { pro, client, createTask, readText } = await setUpReports();
  const task = await createTask(pro, {
    title: 'Countertop',
    assigneeId: client.id,
    options: [{ name: 'Quartz' }, { name: 'Soapstone' }],
  });
  await client.post(`/tasks/${task.id}/decisions`, { optionId: task.options[0].id }).expect(201);
  await pro.patch(`/tasks/${task.id}`, { status: 'open' }).expect(200);
  await client.post(`/tasks/${task.id}/decisions`, { optionId: task.options[1].id }).expect(201);
  expect(await readText(pro, 'selections')).toMatch(
    /Quartz Approved by Priya Shah on Mar 1, 2027 at 10:00 AM PST · later reopened by Dana Reyes on Mar 1, 2027 Replaced.*Soapstone.*Approved/,
  );
});

test('the selections report prints the offer as it was approved, and a later arrival', async () => {
  const { pro, createTask, uploadFile, readText } = await setUpReports();
  const { id, options } = await createTask(pro, {
    title: 'Countertop',
    notes: 'Island only',
    mediaIds: [(await uploadFile(pro)).id],
    options: [{ name: 'Quartz' }],
  });
  const approval = { optionId: options[0].id, performedAt: '2027-02-26T16:00:00Z' };
  await pro.post(`/tasks/${id}/decisions`, approval).expect(201);
  await pro.patch(`/tasks/${id}`, { status: 'open', title: 'Backsplash', notes: null }).expect(200);
  expect(await readText(pro, 'selections')).toContain(
    'Countertop Quartz plan.pdf, version 1 Approved by Dana Reyes on Feb 26, 2027 at 8:00 AM PST, received Mar 1, 2027 · later reopened by Dana Reyes on Mar 1, 2027 Reopened Island only',
  );
});

test("a punch item's notes are printed whole, one line each, over page ends", async () => {
  const { pro, createPunchItem, readPages } = await setUpReports();
  await createPunchItem('Regrout', { notes: LONG_NOTES });
  const pages = await readPages(pro, 'punch-list');
  expect(pages.join(' ').match(/Step\d+/g)).toEqual(LONG_NOTES.split('\n'));
  expect(pages[2]).toContain('#1 REGROUT (CONTINUED)');
});

test("a decision's notes are printed whole", async () => {
  const { pro, createTask, readText } = await setUpReports();
  const { id, options } = await createTask(pro, { notes: LONG_NOTES, options: [{ name: 'Oak' }] });
  await pro.post(`/tasks/${id}/decisions`, { optionId: options[0].id }).expect(201);
  expect((await readText(pro, 'selections')).match(/Step\d+/g)).toEqual(LONG_NOTES.split('\n'));
});

test('a fixed item shows before, after and the note of its fix', async () => {
  const { pro, team, projectPath, uploadFile, createPunchItem, readText } = await setUpReports();
  const uploadPhoto = async user =>
    (await uploadFile(user, {}, await createPhotoBytes(), 'a.jpg')).id;
  const { id } = await createPunchItem('Haze', { mediaIds: [await uploadPhoto(pro)] });
  const comment = { id: randomUUID(), parentType: 'task', parentId: id, text: 'Sealed' };
  await team
    .post(`${projectPath}/comments`, { ...comment, mediaIds: [await uploadPhoto(team)] })
    .expect(201);
  await team.patch(`/tasks/${id}`, { status: 'done', fixCommentId: comment.id }).expect(200);
  expect(await readText(pro, 'punch-list')).toContain('To check Before After Marco Ortiz: Sealed');
});

test("another item's comment is not printed as a fix", async () => {
  const { pro, createTask, createComment, createPunchItem, readText } = await setUpReports();
  const comment = await createComment(
    pro,
    'task',
    (await createTask(pro, { visibility: 'team' })).id,
  );
  await createPunchItem('Haze', { status: 'done', fixCommentId: comment.id });
  expect(await readText(pro, 'punch-list')).not.toContain(comment.text);
});

test('a note for the crew is printed only in a team-only copy', async () => {
  const { pro, createPunchItem, readText } = await setUpReports();
  const { id } = await createPunchItem('Haze', { status: 'done' });
  await pro.post(`/tasks/${id}/reviews`, { result: 'sent_back', note: 'Sloppy' }).expect(201);
  expect(await readText(pro, 'punch-list')).not.toContain('Sloppy');
  expect(await readText(pro, 'punch-list', 'includeTeamOnly=true')).toContain('Sent back: Sloppy');
});

test('the task list has the ordinary tasks and no punch item', async () => {
  const { pro, createTask, createPunchItem, readText } = await setUpReports();
  await createTask(pro, { title: 'Item A' });
  await createPunchItem('Item B');
  expect((await readText(pro, 'task-list')).match(/Item [A-Z]/g)).toEqual(['Item A']);
});
