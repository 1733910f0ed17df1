import { expect, test } from 'vitest';
import { setUpProject } from '../../../testing/testProject.js';

const DATES = { startDate: '2027-03-08', dueDate: '2027-03-10', dueTime: null };

async function setUpAssignment() {
  const fixture = await setUpProject();
  const { pro, team } = fixture;
  const task = await fixture.createTask(pro, { ...DATES, assigneeId: team.id });
  const taskPath = `/tasks/${task.id}`;
  return {
    ...fixture,
    taskPath,
    sendAnswer: body => team.post(`${taskPath}/confirmations`, { answer: 'confirmed', ...body }),
    getTask: async (reader = pro) => (await fixture.listItems(reader, 'tasks'))[0],
    listInboxTexts: async user =>
      (await user.get('/notifications')).body.items.map(item => item.text),
  };
}

test("an answer is stored under the assignee's id", async () => {
  const { team, sendAnswer, getTask } = await setUpAssignment();
  await sendAnswer({ base: DATES }).expect(201);
  expect((await getTask()).confirmation).toMatchObject({
    answer: 'confirmed',
    answeredBy: team.id,
  });
});

test('an answer notifies whoever assigned the task, not its creator', async () => {
  const { pro, team, client, createTask, listInboxTexts } = await setUpAssignment();
  const task = await createTask(client, { title: 'Fix the gate', ...DATES });
  await pro.patch(`/tasks/${task.id}`, { assigneeId: team.id }).expect(200);
  await team.post(`/tasks/${task.id}/confirmations`, { answer: 'declined', note: 'Thursday?' });
  expect(await listInboxTexts(pro)).toEqual([
    'Marco Ortiz can’t make it for Fix the gate: “Thursday?”',
  ]);
  expect(await listInboxTexts(client)).toEqual([]);
});

test('a repeated answer notifies once', async () => {
  const { pro, sendAnswer, listInboxTexts } = await setUpAssignment();
  await sendAnswer().expect(201);
  await sendAnswer().expect(201);
  expect(await listInboxTexts(pro)).toHaveLength(1);
});

test("a client does not get the team's note", async () => {
  const { client, sendAnswer, getTask } = await setUpAssignment();
  await sendAnswer({ answer: 'declined', note: 'Not until I am paid' }).expect(201);
  expect((await getTask(client)).confirmation).toMatchObject({ answer: 'declined', note: null });
});

test('a move clears the confirmation and keeps the earlier dates', async () => {
  const { pro, taskPath, sendAnswer, getTask } = await setUpAssignment();
  await sendAnswer().expect(201);
  await pro.patch(taskPath, { dueDate: '2027-03-12' }).expect(200);
  expect(await getTask()).toMatchObject({ confirmation: null, movedFrom: DATES });
});

test('an edit that moves nothing keeps the confirmation', async () => {
  const { pro, taskPath, sendAnswer, getTask } = await setUpAssignment();
  await sendAnswer().expect(201);
  await pro.patch(taskPath, { title: 'Grout', ...DATES }).expect(200);
  expect((await getTask()).confirmation.answer).toBe('confirmed');
});

test('a new assignee clears the confirmation', async () => {
  const { pro, taskPath, sendAnswer, getTask } = await setUpAssignment();
  await sendAnswer().expect(201);
  await pro.patch(taskPath, { assigneeId: pro.id }).expect(200);
  expect((await getTask()).confirmation).toBeNull();
});

test('an answer that arrives after a move is refused', async () => {
  const { pro, taskPath, sendAnswer } = await setUpAssignment();
  await pro.patch(taskPath, { dueDate: '2027-03-12' }).expect(200);
  expect((await sendAnswer({ base: DATES })).body.error.code).toBe('dates_changed');
});

test('an earlier answer that arrives late leaves the newer one', async () => {
  const { sendAnswer, getTask } = await setUpAssignment();
  await sendAnswer({ answer: 'declined' }).expect(201);
  await sendAnswer({ performedAt: '2027-02-28T18:00:00Z' }).expect(201);
  expect((await getTask()).confirmation.answer).toBe('declined');
});
