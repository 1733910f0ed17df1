import { expect, test } from 'vitest';
import { limits } from '../limits.js';
import { createTestProject, setUpProject } from '../testing/testProject.js';

const createNames = (count: number) => Array.from({ length: count }, (_, index) => `Name ${index}`);
const createText = (codePointCount: number) => '🔨'.repeat(codePointCount);

test.each([
  ['notes', 10_000, createText, 'Notes must be 10,000 characters or fewer.'],
  ['tags', 20, createNames, 'A task can have up to 20 tags.'],
  ['tags', 40, length => [createText(length)], 'A tag must be 40 characters or fewer.'],
])(
  "a task's %s is accepted at the limit of %i and refused above it",
  async (field, limit, createValue, expectedMessage) => {
    const { pro, projectPath } = await setUpProject();
    const postTask = size =>
      pro.post(`${projectPath}/tasks`, { title: 'Tile', [field]: createValue(size) });
    await postTask(limit).expect(201);
    expect((await postTask(limit + 1).expect(400)).body.error.userMessage).toBe(expectedMessage);
  },
);

test.each(['room', 'category'])('the name of a %s has at most 40 code points', async kind => {
  const { pro, projectPath } = await setUpProject();
  const postLabel = length => pro.post(`${projectPath}/labels`, { kind, name: createText(length) });
  await postLabel(40).expect(201);
  expect((await postLabel(41).expect(400)).body.error.userMessage).toBe(
    'The name must be 40 characters or fewer.',
  );
});

test.each(['rooms', 'categories'])(
  'a new project with 101 %s is refused with the limit',
  async field => {
    const { pro } = await setUpProject();
    const project = { name: 'Harbor Lane', timeZone: 'UTC', [field]: createNames(101) };
    const { body } = await pro.post('/projects', project).expect(400);
    expect(body.error.userMessage).toBe(`A project can have up to 100 ${field}.`);
  },
);

test('the 101st category is refused with the limit', async () => {
  const { pro } = await setUpProject();
  const { projectPath } = await createTestProject(pro, { categories: createNames(100) });
  const { body } = await pro
    .post(`${projectPath}/labels`, { kind: 'category', name: 'Roof' })
    .expect(409);
  expect(body.error.userMessage).toBe('A project can have up to 100 categories.');
});

test('a JSON body over 256 KB is refused with the limit', async () => {
  const { pro, projectPath } = await setUpProject();
  const response = await pro
    .post(`${projectPath}/tasks`, { title: 'x'.repeat(limits.jsonBodyBytes) })
    .expect(413);
  expect(response.body.error.userMessage).toContain('256 KB');
});

test('RATE_LIMIT_PER_MINUTE counts each user separately', async () => {
  const { team, client } = await setUpProject({ environment: { RATE_LIMIT_PER_MINUTE: '2' } });
  const statuses = [];
  for (const user of [team, team, team, client])
    statuses.push((await user.get('/projects')).status);
  expect(statuses).toEqual([200, 200, 429, 200]);
});

test('a request over RATE_LIMIT_PER_MINUTE is refused with the limit', async () => {
  const { team } = await setUpProject({ environment: { RATE_LIMIT_PER_MINUTE: '1' } });
  await team.get('/projects').expect(200);
  const { body } = await team.get('/projects').expect(429);
  expect(body.error.userMessage).toContain('The limit is 1 a minute');
});
