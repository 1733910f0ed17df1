import { expect, test } from 'vitest';
import { setUpProject } from '../../../testing/testProject.js';
import { createOrientedJpeg } from '../../images/tests/fixtures.js';

async function setUpCover(chosenFields = {}) {
  const fixture = await setUpProject();
  const { pro, projectPath, uploadFile } = fixture;
  const chosen = await uploadFile(pro, chosenFields, await createOrientedJpeg(1), 'house.jpg');
  const newest = await uploadFile(pro, {}, await createOrientedJpeg(1), 'drain.jpg');
  await pro.patch(projectPath, { coverMediaId: chosen.id }).expect(200);
  const getCoverId = async user => (await user.get(projectPath)).body.cover.id;
  return { ...fixture, chosen, newest, getCoverId };
}

test('the chosen cover replaces the newest photo', async () => {
  const { client, chosen, getCoverId } = await setUpCover();
  expect(await getCoverId(client)).toBe(chosen.id);
});

test('a client gets the newest photo in place of a team-only cover', async () => {
  const { client, newest, getCoverId } = await setUpCover({ visibility: 'team' });
  expect(await getCoverId(client)).toBe(newest.id);
});

test('a document is refused as the cover', async () => {
  const { pro, projectPath, uploadFile } = await setUpProject();
  await pro.patch(projectPath, { coverMediaId: (await uploadFile(pro)).id }).expect(400);
});

test("a client's own counts include what is assigned to all clients", async () => {
  const { pro, client, projectPath, createTask } = await setUpProject();
  await createTask(pro);
  await createTask(pro, { assigneeId: client.id, dueDate: '2027-01-04' });
  await createTask(pro, { type: 'selection', isAssignedToClients: true });
  expect((await client.get(projectPath)).body.clientTaskCounts).toEqual({
    openTaskCount: 2,
    overdueTaskCount: 1,
  });
});
