import { expect, test } from 'vitest';
import { setUpProject } from '../../../testing/testProject.js';

test('a client who made the fix is notified without a team-only note', async () => {
  const { pro, team, client, createTask } = await setUpProject();
  const task = await createTask(pro, { type: 'punch', assigneeId: client.id });
  await client.patch(`/tasks/${task.id}`, { status: 'done' }).expect(200);
  await pro.patch(`/tasks/${task.id}`, { assigneeId: team.id }).expect(200);
  const review = { result: 'sent_back', note: 'Redo their patch' };
  await pro.post(`/tasks/${task.id}/reviews`, review).expect(201);

  const getLatestText = async user => (await user.get('/notifications')).body.items[0].text;
  expect(await getLatestText(team)).toContain(review.note);
  expect(await getLatestText(client)).toBe('Dana Reyes sent back Order the valve');
});
