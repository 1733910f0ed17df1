import { expect, test } from 'vitest';
import { setUpProject } from '../../../testing/testProject.js';

async function setUpArchivedProject() {
  const fixture = await setUpProject();
  await fixture.createPost(fixture.pro);
  await fixture.pro.patch(fixture.projectPath, { archived: true }).expect(200);
  return fixture;
}

test('an archived project stays readable', async () => {
  const { client, listItems } = await setUpArchivedProject();
  expect(await listItems(client, 'posts')).toHaveLength(1);
});

test.each([
  ['patch', '', { name: 'Elm St' }],
  ['post', '/tasks', { title: 'Order the valve' }],
  ['post', '/labels', { kind: 'room', name: 'Attic' }],
  ['post', '/invites', { email: 'pat@example.com', role: 'client' }],
])('an archived project refuses %s /projects/:id%s', async (method, path, body) => {
  const { pro, projectPath } = await setUpArchivedProject();
  const response = await pro[method](projectPath + path, body).expect(409);
  expect(response.body.error.code).toBe('project_archived');
});

test('a Pro can remove a member from an archived project', async () => {
  const { pro, team, projectPath } = await setUpArchivedProject();
  await pro.delete(`${projectPath}/members/${team.id}`).expect(204);
  expect((await team.get('/projects')).body.items).toEqual([]);
});

test('an unarchived project accepts writes again', async () => {
  const { pro, projectPath } = await setUpArchivedProject();
  await pro.patch(projectPath, { archived: false }).expect(200);
  const response = await pro.post(`${projectPath}/tasks`, { title: 'Order the valve' });
  expect(response.status).toBe(201);
});

test('the time zone list names each zone', async () => {
  const { pro } = await setUpProject();
  const { items } = (await pro.get('/time-zones')).body;
  expect(items.find(({ id }) => id === 'America/Los_Angeles').name).toBe('Pacific Time');
});

test.each([
  ['PST', /Los_Angeles/],
  ['EST', /New_York/],
  ['Kolkata', /Calcutta|Kolkata/],
  ['Kyiv', /Kiev|Kyiv/],
])('a time zone has the keyword %s', async (keyword, idPattern) => {
  const { pro } = await setUpProject();
  const { items } = (await pro.get('/time-zones')).body;
  expect(items.find(({ id }) => idPattern.test(id)).keywords.join()).toContain(keyword);
});

test('an unknown time zone is refused', async () => {
  const { pro, projectPath } = await setUpProject();
  const response = await pro.patch(projectPath, { timeZone: 'Mars/Olympus' }).expect(400);
  expect(response.body.error.field).toBe('timeZone');
});
