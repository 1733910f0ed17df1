import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import sharp from 'sharp';
import { addPlan, revisePlan } from '../testing/plans.js';
import { createTestProject, setUpProject } from '../testing/testProject.js';
import { createTestUser } from '../testing/testUser.js';

export const openApiDocument = JSON.parse(
  readFileSync(new URL('../../openapi.json', import.meta.url), 'utf8'),
);

export const operations = Object.entries(openApiDocument.paths).flatMap(([path, methods]) =>
  Object.entries(methods).map(([method, operation]) => ({
    ...operation,
    method,
    path,
    route: `${method.toUpperCase()} ${path}`,
  })),
);

const NOTES_BYTES = Buffer.from('Site notes');

const itemFactories = {
  post: ({ createPost }, owner, fields) => createPost(owner, fields),
  task: ({ createTask }, owner, fields) => createTask(owner, fields),
  datedTask: ({ createTask }, owner, fields) =>
    createTask(owner, { dueDate: '2027-03-10', ...fields }),
  async fixedPunchItem({ createTask, pro }, owner, fields) {
    const task = await createTask(owner, { type: 'punch', ...fields });
    return (await pro.patch(`/tasks/${task.id}`, { status: 'done' }).expect(200)).body;
  },
  selection: ({ createTask }, owner, fields) =>
    createTask(owner, { options: [{ name: 'Quartz' }], ...fields }),
  async approvedSelection(fixture, owner, fields) {
    const task = await itemFactories.selection(fixture, owner, fields);
    return (
      await fixture.pro
        .post(`/tasks/${task.id}/decisions`, { optionId: task.options[0].id })
        .expect(201)
    ).body;
  },
  comment: async ({ createPost, createComment, other }, owner, fields) =>
    createComment(owner, 'post', (await createPost(other, fields)).id),
  file: ({ uploadFile }, owner, fields) => uploadFile(owner, fields, NOTES_BYTES, 'notes.txt'),
  async photo({ uploadFile }, owner, fields) {
    const bytes = await sharp({ create: { width: 8, height: 8, channels: 3, background: 'green' } })
      .jpeg()
      .toBuffer();
    return uploadFile(owner, fields, bytes, 'site.jpg');
  },
  plan: addPlan,
  async revisedPlan(fixture, owner, fields) {
    const plan = await addPlan(fixture, owner, fields);
    await revisePlan(fixture, plan, [{ id: plan.sheet.id }]);
    return plan;
  },
  contact: async ({ pro, projectPath }) =>
    (await pro.post(`${projectPath}/contacts`, { name: 'Sam Okafor' }).expect(201)).body,
  invite: async ({ pro, projectPath }) =>
    (
      await pro
        .post(`${projectPath}/invites`, { email: `${randomUUID()}@example.com`, role: 'team' })
        .expect(201)
    ).body,
};

/** Starts a server with a project that also has `other`, a team member who owns the items of others. */
export async function setUpRoutes() {
  const fixture = await setUpProject();
  const other = createTestUser(fixture.server, 'Lena Torres');
  fixture.addMember(other, 'team');
  return { ...fixture, other };
}

/** Creates what a case needs, and returns the method, path and body of its request. */
export async function arrangeCase(fixture, routeCase, actor, itemFields = {}) {
  const { route, item: itemType, relation, isDeleted, targetRole } = routeCase;
  const [method, template] = route.split(' ');
  const owner = relation === 'own' ? actor : fixture.other;
  const fields = { ...itemFields, ...(relation === 'assigned' && { assigneeId: actor.id }) };
  const item = itemType && (await itemFactories[itemType](fixture, owner, fields));
  const path = template
    .replace('{id}', template.startsWith('/projects') ? fixture.project.id : item?.id)
    .replace('{sheetId}', item?.sheet?.id)
    .replace('{labelId}', fixture.labelIds.roomId)
    .replace('{userId}', fixture.other.id);
  if (isDeleted) await owner.delete(path.replace('/restore', '')).expect(204);
  const target = targetRole && (await createTestProject(fixture.nonMember));
  target?.addMember(actor, targetRole);
  const resolve = value =>
    typeof value === 'function' ? value({ ...fixture, item, target: target?.project }) : value;
  return {
    method: method.toLowerCase(),
    path,
    body: resolve(routeCase.body),
    fields: resolve(routeCase.fields),
    itemId: item?.id,
  };
}

export function sendRequest(user, { method, path, body, fields }) {
  const request = user.request(method, path);
  return fields
    ? request.field(fields).attach('file', NOTES_BYTES, 'notes.txt')
    : request.send(body);
}
