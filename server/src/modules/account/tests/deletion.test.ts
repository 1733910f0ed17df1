import { existsSync } from 'node:fs';
import { expect, test, vi } from 'vitest';
import { createTestProject } from '../../../testing/testProject.js';
import { createTestUser } from '../../../testing/testUser.js';
import { registerPasskey } from '../../auth/tests/softwareAuthenticator.js';
import { credentials, setUpAccount } from '../../auth/tests/testAccount.js';
import { createPhotoBytes, getAvatarPath, uploadAvatar } from './testAvatar.js';

const deleteAccount = (user, password = credentials.password) => user.delete('/me', { password });

async function setUpClient() {
  const account = await setUpAccount();
  const pro = createTestUser(account.server, 'Lena Torres');
  const testProject = await createTestProject(pro);
  testProject.addMember(account.user, 'client');
  return { ...account, ...testProject, pro };
}

async function setUpSolePro() {
  const account = await setUpAccount();
  const team = createTestUser(account.server, 'Marco Ortiz');
  const testProject = await createTestProject(account.user);
  testProject.addMember(team, 'team');
  return { ...account, ...testProject, team };
}

function dumpDatabase({ context }) {
  const client = context.database.$client;
  const tableNames = client.prepare("select name from sqlite_schema where type = 'table'").pluck();
  return JSON.stringify(
    tableNames.all().map(name => client.prepare(`select * from "${name}"`).all()),
  );
}

test('a wrong password deletes nothing', async () => {
  const { user } = await setUpAccount();
  await deleteAccount(user, 'wrong horse').expect(401);
  expect((await user.get('/me')).body.email).toBe(credentials.email);
});

test('the password and the session stop working', async () => {
  const { user, logIn } = await setUpAccount();
  await deleteAccount(user).expect(204);
  expect([(await logIn()).status, (await user.get('/me')).status]).toEqual([401, 401]);
});

test('no table keeps the address, the name or a passkey', async () => {
  const mailTransport = { send: () => Promise.reject(new Error('SMTP is unavailable')) };
  const { server, user, post } = await setUpAccount({ mailTransport });
  const pro = createTestUser(server, 'Lena Torres');
  const { projectPath } = await createTestProject(pro);
  const invite = await pro.post(`${projectPath}/invites`, { email: user.email, role: 'team' });
  await user.post('/invites/accept', { token: invite.body.url.split('/').at(-1) }).expect(200);
  await post('/auth/forgot-password', { email: user.email }).expect(204);
  const { passkey } = await registerPasskey(user);

  await deleteAccount(user).expect(204);

  expect(dumpDatabase(server)).not.toMatch(new RegExp(`${user.email}|Dana|${passkey.id}`));
});

test('the avatar is removed from disk', async () => {
  const { user } = await setUpAccount();
  await uploadAvatar(user, await createPhotoBytes());
  const avatarPath = getAvatarPath(user);
  await deleteAccount(user);
  await vi.waitFor(() => expect(existsSync(avatarPath)).toBe(false));
});

test('the address can sign up again, without the earlier projects', async () => {
  const { user, post, get } = await setUpClient();
  await deleteAccount(user);
  const { body } = await post('/auth/signup', { ...credentials, name: 'Dana Reyes' }).expect(201);
  const projects = await get('/projects').auth(body.accessToken, { type: 'bearer' });
  expect(projects.body.items).toEqual([]);
});

test('the user becomes "Former member" in their projects', async () => {
  const { user, pro, projectPath } = await setUpClient();
  await deleteAccount(user);
  expect((await pro.get(`${projectPath}/members`)).body).toMatchObject({
    items: [{ userId: pro.id }],
    formerMembers: [{ userId: user.id, name: 'Former member', avatarUrl: null }],
  });
});

test("the user's open tasks become unassigned", async () => {
  const { user, pro, createTask, listItems } = await setUpClient();
  await createTask(pro, { assigneeId: user.id });
  await deleteAccount(user);
  expect(await listItems(pro, 'tasks')).toMatchObject([{ assigneeId: null }]);
});

test("a decision keeps the approver's name", async () => {
  const { user, pro, createTask, listItems } = await setUpClient();
  const fields = { type: 'selection', assigneeId: user.id, options: [{ name: 'White quartz' }] };
  const task = await createTask(pro, fields);
  await user.post(`/tasks/${task.id}/decisions`, { optionId: task.options[0].id });
  await deleteAccount(user).expect(204);
  expect(await listItems(pro, 'tasks')).toMatchObject([
    { decisions: [{ decidedByName: 'Dana Reyes' }] },
  ]);
});

test('the only Pro of an active project is refused with its name', async () => {
  const { user } = await setUpSolePro();
  const response = await deleteAccount(user).expect(409);
  expect(response.body.error.userMessage).toContain('Oak St Remodel');
});

test("a sole Pro's projects are listed with their other members", async () => {
  const { user, team, project } = await setUpSolePro();
  expect((await user.get('/me/sole-pro-projects')).body.items).toMatchObject([
    { id: project.id, otherMembers: [{ userId: team.id }] },
  ]);
});

test('a sole Pro can delete their account after transferring the role', async () => {
  const { user, team, projectPath } = await setUpSolePro();
  await user.patch(`${projectPath}/members/${team.id}`, { role: 'pro' });
  expect((await deleteAccount(user)).status).toBe(204);
});

test("an archived project stays readable after its only Pro's deletion", async () => {
  const { user, team, projectPath } = await setUpSolePro();
  await user.patch(projectPath, { archived: true });
  await deleteAccount(user).expect(204);
  expect((await team.get(projectPath)).status).toBe(200);
});

test("the account's other phones learn that it was deleted", async () => {
  const { user, post, logIn } = await setUpAccount();
  const { refreshToken } = (await logIn()).body;
  await deleteAccount(user).expect(204);
  const { body } = await post('/auth/refresh', { refreshToken }).expect(401);
  expect(body.error.code).toBe('account_deleted');
});
