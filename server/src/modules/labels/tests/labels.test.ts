import { expect, test } from 'vitest';
import { limits } from '../../../limits.js';
import { createTestProject, setUpProject } from '../../../testing/testProject.js';

async function setUpLabels() {
  const fixture = await setUpProject();
  const { pro, project, projectPath } = fixture;
  const labelsPath = `${projectPath}/labels`;
  const [kitchen, living] = project.rooms;
  return {
    ...fixture,
    kitchen,
    living,
    labelsPath,
    deleteLabel: ({ id }, replacement) =>
      pro.delete(`${labelsPath}/${id}`).query({ replacementId: replacement?.id }),
    listRoomNames: async () => (await pro.get(projectPath)).body.rooms.map(room => room.name),
  };
}

test('a new project has the published defaults', async () => {
  const { pro, project } = await setUpLabels();
  const { rooms, categories } = (await pro.get('/project-defaults')).body;
  expect(rooms).toEqual(['Kitchen', 'Living', 'Bath', 'Exterior', 'General']);
  expect(project.rooms.map(room => room.name)).toEqual(rooms);
  expect(project.categories.map(category => category.name)).toEqual(categories);
});

test('an added room comes last', async () => {
  const { pro, labelsPath, listRoomNames } = await setUpLabels();
  await pro.post(labelsPath, { kind: 'room', name: ' Attic ' }).expect(201);
  expect((await listRoomNames()).at(-1)).toBe('Attic');
});

test('names are unique, ignoring case and surrounding spaces', async () => {
  const { pro, labelsPath, living } = await setUpLabels();
  const addition = await pro.post(labelsPath, { kind: 'room', name: ' kitchen ' });
  const rename = await pro.patch(`${labelsPath}/${living.id}`, { name: 'KITCHEN' });
  expect([addition.body.error.code, rename.body.error.code]).toEqual([
    'duplicate_name',
    'duplicate_name',
  ]);
});

test('a rename can change only the case, and keeps the id', async () => {
  const { pro, projectPath, labelsPath, kitchen } = await setUpLabels();
  await pro.patch(`${labelsPath}/${kitchen.id}`, { name: 'KITCHEN' }).expect(200);
  expect((await pro.get(projectPath)).body.rooms[0]).toEqual({ id: kitchen.id, name: 'KITCHEN' });
});

test('a project has at most 100 rooms', async () => {
  const { pro } = await setUpLabels();
  const rooms = Array.from({ length: limits.labelCount }, (_, index) => `Room ${index}`);
  const { projectPath } = await createTestProject(pro, { rooms });
  const response = await pro.post(`${projectPath}/labels`, { kind: 'room', name: 'Attic' });
  expect(response.body.error.userMessage).toBe('A project can have up to 100 rooms.');
});

test('an unused room is deleted without a replacement', async () => {
  const { kitchen, deleteLabel, listRoomNames } = await setUpLabels();
  await deleteLabel(kitchen).expect(204);
  expect(await listRoomNames()).not.toContain('Kitchen');
});

test('a room in use is not deleted without a replacement', async () => {
  const { pro, kitchen, createTask, deleteLabel } = await setUpLabels();
  await createTask(pro, { roomId: kitchen.id });
  expect((await deleteLabel(kitchen).expect(409)).body.error.code).toBe('label_in_use');
});

test('a deleted post still uses its room', async () => {
  const { pro, labelsPath, kitchen, createPost, deleteLabel } = await setUpLabels();
  await pro.delete(`/posts/${(await createPost(pro)).id}`).expect(204);
  const usage = (await pro.get(`${labelsPath}/${kitchen.id}/usage`)).body;
  expect(usage).toEqual({ postCount: 0, taskCount: 0, fileCount: 0, unlistedCount: 1 });
  await deleteLabel(kitchen).expect(409);
});

test('a deleted post is restored into the replacement room', async () => {
  const { pro, kitchen, living, createPost, deleteLabel, listItems } = await setUpLabels();
  const post = await createPost(pro);
  await pro.delete(`/posts/${post.id}`);
  await deleteLabel(kitchen, living).expect(204);
  await pro.post(`/posts/${post.id}/restore`);
  expect(await listItems(pro, 'posts')).toMatchObject([{ roomId: living.id }]);
});

test.each(['posts', 'tasks', 'media'])('reassigned %s arrive in the next delta', async name => {
  const fixture = await setUpLabels();
  const { pro, client, projectPath, kitchen, living, deleteLabel } = fixture;
  for (const create of [fixture.createPost, fixture.createTask, fixture.uploadFile])
    await create(pro, { roomId: kitchen.id });
  const { syncToken } = (await client.get(`${projectPath}/${name}`)).body;
  await deleteLabel(kitchen, living).expect(204);
  const delta = await client.get(`${projectPath}/${name}`).query({ since: syncToken });
  expect(delta.body.items).toMatchObject([{ roomId: living.id }]);
});

test("reassigning a category leaves a post's room unchanged", async () => {
  const { pro, project, kitchen, createPost, deleteLabel, listItems } = await setUpLabels();
  await createPost(pro);
  await deleteLabel(project.categories[0], project.categories[1]).expect(204);
  expect(await listItems(pro, 'posts')).toMatchObject([
    { roomId: kitchen.id, categoryId: project.categories[1].id },
  ]);
});

test('the replacement must be another room of the project', async () => {
  const { pro, project, kitchen, deleteLabel } = await setUpLabels();
  const otherRoom = (await createTestProject(pro)).project.rooms[0];
  for (const replacement of [kitchen, project.categories[0], otherRoom])
    expect((await deleteLabel(kitchen, replacement)).body.error.field).toBe('replacementId');
});

test('the last room cannot be deleted', async () => {
  const { pro } = await setUpLabels();
  const { project, projectPath } = await createTestProject(pro, { rooms: ['Deck'] });
  const response = await pro.delete(`${projectPath}/labels/${project.rooms[0].id}`);
  expect(response.body.error.code).toBe('last_label');
});

test("another project's label answers 404", async () => {
  const { nonMember, deleteLabel } = await setUpLabels();
  const { project } = await createTestProject(nonMember);
  expect((await deleteLabel(project.rooms[0])).status).toBe(404);
});

test('a task that names a deleted room gets the last replacement', async () => {
  const { pro, project, kitchen, living, createTask, deleteLabel } = await setUpLabels();
  const bath = project.rooms[2];
  await deleteLabel(kitchen, living).expect(204);
  await deleteLabel(living, bath).expect(204);
  expect((await createTask(pro, { roomId: kitchen.id })).roomId).toBe(bath.id);
});

test('a task edit that names a room deleted without a replacement gets none', async () => {
  const { pro, kitchen, living, createTask, deleteLabel } = await setUpLabels();
  const task = await createTask(pro, { roomId: living.id });
  await deleteLabel(kitchen).expect(204);
  const response = await pro.patch(`/tasks/${task.id}`).send({ roomId: kitchen.id }).expect(200);
  expect(response.body.roomId).toBeNull();
});

test('a post that names a room deleted without a replacement gets the first room', async () => {
  const { pro, kitchen, living, createPost, deleteLabel } = await setUpLabels();
  await deleteLabel(kitchen).expect(204);
  expect((await createPost(pro, { roomId: kitchen.id })).roomId).toBe(living.id);
});
