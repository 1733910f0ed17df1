import { describe, expect, test } from 'vitest';
import { setUpProject } from '../../../testing/testProject.js';

const OFFER = {
  title: 'Pot filler',
  notes: 'Run a cold line',
  priceCents: 145_000,
  addedDayCount: 2,
};

async function setUpChangeOrder(fields = {}) {
  const setup = await setUpProject();
  const task = await setup.createTask(setup.pro, { type: 'change_order', ...OFFER, ...fields });
  const taskPath = `/tasks/${task.id}`;
  return {
    ...setup,
    task,
    taskPath,
    answer: (user, body = {}) =>
      user.post(`${taskPath}/decisions`, { answer: 'approved', signedName: 'P. Shah', ...body }),
    listTexts: async user => (await user.get('/notifications')).body.items.map(item => item.text),
  };
}

describe('a change order', () => {
  test('without an assignee goes to the clients', async () => {
    const { client, task, listTexts } = await setUpChangeOrder();
    expect(task).toMatchObject({ ...OFFER, isAssignedToClients: true });
    expect(await listTexts(client)).toEqual(['Dana Reyes sent you the change order Pot filler']);
  });

  test('that is team-only reaches the clients when it is shown to everyone', async () => {
    const { pro, client, taskPath, listTexts } = await setUpChangeOrder({ visibility: 'team' });
    expect(await listTexts(client)).toEqual([]);
    await pro.patch(taskPath, { visibility: 'everyone' }).expect(200);
    expect(await listTexts(client)).toHaveLength(1);
  });

  test.each(['team', 'client'])('cannot be written by role %s', async role => {
    const setup = await setUpChangeOrder();
    const body = { type: 'change_order', ...OFFER };
    await setup[role].post(`${setup.projectPath}/tasks`, body).expect(403);
    await setup[role].patch(setup.taskPath, { priceCents: 1 }).expect(403);
  });

  test('can be rescheduled by the team', async () => {
    const { team, taskPath } = await setUpChangeOrder();
    await team.patch(taskPath, { dueDate: '2027-04-01' }).expect(200);
  });

  test.each([
    { priceCents: 14.5 },
    { priceCents: '1,450' },
    { priceCents: null },
    { priceCents: 1e11 },
    { addedDayCount: -1 },
    { addedDayCount: 366 },
    { type: 'task' },
    { options: [{ name: 'Brass' }] },
  ])('refuses %j', async body => {
    const { pro, taskPath } = await setUpChangeOrder();
    await pro.patch(taskPath, body).expect(400);
  });

  test('cannot be completed without an answer', async () => {
    const { pro, taskPath } = await setUpChangeOrder();
    const { body } = await pro.patch(taskPath, { status: 'done' }).expect(409);
    expect(body.error.code).toBe('approval_required');
  });

  test('is the only kind of task with a price', async () => {
    const { pro, projectPath } = await setUpProject();
    await pro.post(`${projectPath}/tasks`, { title: 'Valve', priceCents: 100 }).expect(400);
  });
});

describe('an answer', () => {
  test('freezes the scope, price and days with the signature', async () => {
    const { client, answer } = await setUpChangeOrder();
    const { body } = await answer(client, { base: OFFER }).expect(201);
    expect(body).toMatchObject({
      status: 'done',
      decisions: [
        {
          ...OFFER,
          answer: 'approved',
          signedName: 'P. Shah',
          decidedByName: 'Priya Shah',
          isInPerson: false,
        },
      ],
    });
  });

  test.each([undefined, '  '])('that approves is refused with signedName %j', async signedName => {
    const { client, answer } = await setUpChangeOrder();
    const { body } = await answer(client, { signedName }).expect(400);
    expect(body.error.field).toBe('signedName');
  });

  test('that declines tells the Pro its note', async () => {
    const { pro, client, answer, listTexts } = await setUpChangeOrder();
    await answer(client, { answer: 'declined', signedName: undefined, note: 'Too much' }).expect(
      201,
    );
    expect(await listTexts(pro)).toEqual([
      'Priya Shah declined the change order Pot filler: “Too much”',
    ]);
  });

  test("from a Pro is kept under the Pro's name, and the client is told", async () => {
    const { pro, client, answer, listTexts } = await setUpChangeOrder();
    const { body } = await answer(pro, { signedName: 'Priya Shah' }).expect(201);
    expect(body.decisions).toMatchObject([
      { signedName: 'Dana Reyes', decidedByName: 'Dana Reyes', isInPerson: true },
    ]);
    expect(await listTexts(client)).toContain(
      'Dana Reyes recorded as approved the change order Pot filler',
    );
  });

  test('from an assigned team member is refused', async () => {
    const { pro, team, taskPath, answer } = await setUpChangeOrder();
    await pro.patch(taskPath, { assigneeId: team.id }).expect(200);
    await answer(team).expect(403);
  });

  test('to a team-only change order is refused', async () => {
    const { pro, answer } = await setUpChangeOrder({ visibility: 'team' });
    expect((await answer(pro).expect(409)).body.error.code).toBe('not_shared');
  });

  test.each([{ priceCents: 165_000 }, { addedDayCount: 3 }, { notes: 'Hot line too' }])(
    'that arrives after the edit %j is refused',
    async edit => {
      const { pro, client, taskPath, answer } = await setUpChangeOrder();
      await pro.patch(taskPath, edit).expect(200);
      const { body } = await answer(client, { base: OFFER }).expect(409);
      expect(body.error.code).toBe('selection_changed');
    },
  );

  test('that arrives second is refused', async () => {
    const { pro, client, answer } = await setUpChangeOrder();
    await answer(client, { answer: 'declined' }).expect(201);
    const { body } = await answer(pro).expect(409);
    expect(body.error.userMessage).toBe('This change order was already declined by Priya Shah.');
  });
});

describe.each(['approved', 'declined'])('a change order that was %s', answerName => {
  test.each([
    { status: 'open' },
    { priceCents: 1 },
    { addedDayCount: 9 },
    { title: 'Other' },
    { visibility: 'team' },
  ])('refuses %j', async edit => {
    const { pro, client, taskPath, answer } = await setUpChangeOrder();
    await answer(client, { answer: answerName }).expect(201);
    await pro.patch(taskPath, edit).expect(409);
  });

  test('cannot be deleted', async () => {
    const { pro, client, taskPath, answer } = await setUpChangeOrder();
    await answer(client, { answer: answerName }).expect(201);
    await pro.delete(taskPath).expect(409);
  });
});
