import { runWrite } from '../database/write.js';
import { addMember } from '../modules/projects/addMember.js';
import { startTestServer } from './testServer.js';
import { createTestUser } from './testUser.js';

export const PDF_BYTES = Buffer.from('%PDF-1.4\n%%EOF\n');

async function getCreatedBody(request) {
  const response = await request;
  if (response.status !== 201)
    throw new Error(`Expected status 201, got ${response.status}: ${response.text}`);
  return response.body;
}

/** Creates a project of `pro` and returns it with helpers that create its items. */
export async function createTestProject(pro, fields = {}) {
  const project = await getCreatedBody(
    pro.post('/projects', { name: 'Oak St Remodel', timeZone: 'America/Los_Angeles', ...fields }),
  );
  const projectPath = `/projects/${project.id}`;
  const labelIds = { roomId: project.rooms[0].id, categoryId: project.categories[0].id };
  return {
    project,
    projectPath,
    labelIds,
    addMember: (user, role) =>
      runWrite(pro.server.context, null, write => addMember(write, project.id, user.id, role)),
    createPost: (user, body = {}) =>
      getCreatedBody(
        user.post(`${projectPath}/posts`, { text: 'Cabinets are set', ...labelIds, ...body }),
      ),
    createTask: (user, body = {}) =>
      getCreatedBody(user.post(`${projectPath}/tasks`, { title: 'Order the valve', ...body })),
    createComment: (user, parentType, parentId, body = {}) =>
      getCreatedBody(
        user.post(`${projectPath}/comments`, { parentType, parentId, text: 'Looks good', ...body }),
      ),
    uploadFile: (user, body = {}, bytes = PDF_BYTES, fileName = 'plan.pdf') =>
      getCreatedBody(user.upload({ projectId: project.id, ...body }, bytes, fileName)),
    listItems: async (user, collection) =>
      (await user.get(`${projectPath}/${collection}`).expect(200)).body.items,
  };
}

/** Starts a server with one project, a member of each role and a user who is not a member. */
export async function setUpProject(serverOptions) {
  const server = await startTestServer(serverOptions);
  const pro = createTestUser(server, 'Dana Reyes');
  const team = createTestUser(server, 'Marco Ortiz');
  const client = createTestUser(server, 'Priya Shah');
  const nonMember = createTestUser(server, 'Sam Lee');
  const testProject = await createTestProject(pro);
  testProject.addMember(team, 'team');
  testProject.addMember(client, 'client');
  return { server, pro, team, client, nonMember, ...testProject };
}
