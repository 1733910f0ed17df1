import { TEST_PASSWORD } from '../apiUser';
import { InProcessServer } from './inProcessServer';
import { createJsonRequest, encodeMultipart } from './requests';

const roles = { dana: 'pro', marco: 'team', priya: 'client' };

async function expectSuccess(server, request) {
  const { status, body } = await server.handleRequest(request);
  if (status >= 300) throw new Error(`${request.url} answered ${status}: ${body}`);
  return JSON.parse(body);
}

async function signUp(server, name: string) {
  const account = { name, email: `${name}@example.com`, password: TEST_PASSWORD };
  const { user, ...tokens } = await expectSuccess(
    server,
    createJsonRequest('POST', '/auth/signup', account),
  );
  return { ...user, ...tokens };
}

async function createProject(server, users, name: string) {
  const post = (user, url, body) =>
    expectSuccess(server, createJsonRequest('POST', url, body, user.accessToken));
  const project = await post(users.owner, '/projects', { name, timeZone: 'America/Los_Angeles' });
  const url = `/projects/${project.id}`;
  for (const [userName, role] of Object.entries(roles)) {
    const user = users[userName];
    const invite = await post(users.owner, `${url}/invites`, { email: user.email, role });
    await post(user, '/invites/accept', { token: invite.url.split('/').at(-1) });
  }
  const labels = { roomId: project.rooms[0].id, categoryId: project.categories[0].id };
  for (const [author, visibility] of [
    [users.dana, 'everyone'],
    [users.marco, 'team'],
    [users.marco, 'everyone'],
  ]) {
    const text = `From ${author.name} for ${visibility}`;
    const { id } = await post(author, `${url}/posts`, { ...labels, text, visibility });
    await post(users.dana, `${url}/comments`, { parentType: 'post', parentId: id, text });
    await post(author, `${url}/tasks`, { title: text, visibility });
    const fields = { projectId: project.id, fileName: 'notes.txt', visibility };
    const { body, contentType } = encodeMultipart(fields, Buffer.from(text));
    const headers = { authorization: `Bearer ${author.accessToken}`, 'content-type': contentType };
    await expectSuccess(server, { method: 'POST', url: '/media', headers, body });
  }
  const selection = {
    title: 'Countertop',
    assigneeId: users.priya.id,
    options: [{ name: 'Quartz' }],
  };
  await post(users.dana, `${url}/tasks`, selection);
  const work = { title: 'Set cabinets', assigneeId: users.marco.id, dueDate: '2027-03-10' };
  await post(users.dana, `${url}/tasks`, work);
  return { id: project.id, labels };
}

/** Starts a server with two projects, each with an owner, a Pro, a team member and a client. */
export async function createBaseline() {
  const server = new InProcessServer();
  const users = {};
  for (const name of ['owner', ...Object.keys(roles)]) users[name] = await signUp(server, name);
  const projects = [
    await createProject(server, users, 'Oak St Remodel'),
    await createProject(server, users, 'Elm St Addition'),
  ];
  server.saveBaseline();
  return { server, users, projects };
}
