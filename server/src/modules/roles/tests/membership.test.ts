import { expect, test, vi } from 'vitest';
import { createTestProject, setUpProject } from '../../../testing/testProject.js';

test('a removed member is told once and receives no further events', async () => {
  const { pro, team, project, projectPath, createPost } = await setUpProject();
  const otherProject = await createTestProject(team);
  const { events } = await team.connectSocket();
  await pro.delete(`${projectPath}/members/${team.id}`).expect(204);
  await createPost(pro);
  // Events arrive in order, so the other project's event follows any event of the first.
  await otherProject.createPost(team);
  await vi.waitFor(() =>
    expect(events.map(({ name, payload }) => [name, payload.projectId])).toEqual([
      ['project:changed', project.id],
      ['post:new', otherProject.project.id],
    ]),
  );
});

test('the only Pro can neither leave nor change role', async () => {
  const { pro, projectPath } = await setUpProject();
  const memberPath = `${projectPath}/members/${pro.id}`;
  const responses = [await pro.delete(memberPath), await pro.patch(memberPath, { role: 'team' })];
  expect(responses.map(response => response.body.error.code)).toEqual(['last_pro', 'last_pro']);
});

test('a Pro can leave after promoting someone', async () => {
  const { pro, team, projectPath } = await setUpProject();
  await pro.patch(`${projectPath}/members/${team.id}`, { role: 'pro' }).expect(200);
  await pro.delete(`${projectPath}/members/${pro.id}`).expect(204);
  expect((await pro.get(projectPath)).status).toBe(404);
});

test("a leaver's open tasks become unassigned", async () => {
  const { pro, team, projectPath, createTask, listItems } = await setUpProject();
  await createTask(pro, { assigneeId: team.id });
  await team.delete(`${projectPath}/members/${team.id}`).expect(204);
  expect(await listItems(pro, 'tasks')).toMatchObject([{ assigneeId: null }]);
});

test("a leaver's name stays available for their posts", async () => {
  const { pro, team, projectPath } = await setUpProject();
  await team.delete(`${projectPath}/members/${team.id}`).expect(204);
  const { formerMembers } = (await pro.get(`${projectPath}/members`)).body;
  expect(formerMembers).toMatchObject([{ userId: team.id, name: 'Marco Ortiz' }]);
});

test('a member who becomes a client loses team-only posts', async () => {
  const { pro, team, projectPath, createPost, listItems } = await setUpProject();
  await createPost(pro, { visibility: 'team' });
  await pro.patch(`${projectPath}/members/${team.id}`, { role: 'client' }).expect(200);
  expect(await listItems(team, 'posts')).toEqual([]);
});
