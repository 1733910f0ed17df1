import { expect, test } from 'vitest';
import { setUpProject } from '../../../testing/testProject.js';

const EARLIER_DATES = { startDate: null, dueDate: '2027-03-10', dueTime: null };

/** Moves an assigned task while it has `visibility`, and then shows it to everyone. */
async function setUpMove(visibility) {
  const fixture = await setUpProject();
  const { pro, team, createTask } = fixture;
  const task = await createTask(pro, { ...EARLIER_DATES, assigneeId: team.id, visibility });
  await pro.patch(`/tasks/${task.id}`, { dueDate: '2027-03-17' }).expect(200);
  await pro.patch(`/tasks/${task.id}`, { visibility: 'everyone' }).expect(200);
  return fixture;
}

test('only the team gets the dates that a task had while it was team-only', async () => {
  const { team, client, listItems } = await setUpMove('team');
  expect((await listItems(team, 'tasks'))[0].movedFrom).toEqual(EARLIER_DATES);
  expect((await listItems(client, 'tasks'))[0].movedFrom).toBeNull();
});

test('a client gets the earlier dates of a task that they could read', async () => {
  const { client, listItems } = await setUpMove('everyone');
  expect((await listItems(client, 'tasks'))[0].movedFrom).toEqual(EARLIER_DATES);
});
