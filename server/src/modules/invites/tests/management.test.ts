import { expect, test, vi } from 'vitest';
import { DAY_MS } from '../../../context.js';
import { inviteTokens } from '../../../database/tables/invites.js';
import { limits } from '../../../limits.js';
import { createTestProject } from '../../../testing/testProject.js';
import { createTestUser } from '../../../testing/testUser.js';
import { resendInvite } from '../service.js';
import { getToken, setUpInvites } from './setUpInvites.js';

test('the database holds no invite token', async () => {
  const { server, createInvite } = await setUpInvites();
  const token = getToken(await createInvite());
  const rows = server.context.database.select().from(inviteTokens).all();
  expect(rows).toHaveLength(2);
  expect(JSON.stringify(rows)).not.toContain(token);
});

test('resending replaces every earlier link', async () => {
  const { pro, createInvite, acceptInvite } = await setUpInvites();
  const invite = await createInvite();
  const sharedInvite = (await pro.post(`/invites/${invite.id}/share`)).body;
  const resentInvite = (await pro.post(`/invites/${invite.id}/resend`).expect(200)).body;
  expect((await acceptInvite(invite)).body.error.code).toBe('invite_replaced');
  expect((await acceptInvite(sharedInvite)).body.error.code).toBe('invite_replaced');
  await acceptInvite(resentInvite).expect(200);
});

test('resending an expired invite gives 7 more days', async () => {
  const { pro, createInvite, acceptInvite, advanceClock } = await setUpInvites();
  const invite = await createInvite();
  advanceClock(8 * DAY_MS);
  const resentInvite = (await pro.post(`/invites/${invite.id}/resend`)).body;
  advanceClock(6 * DAY_MS);
  expect((await acceptInvite(resentInvite)).status).toBe(200);
});

test('sharing keeps the e-mailed link valid and sends no e-mail', async () => {
  const { server, pro, createInvite, previewInvite, flushMail } = await setUpInvites();
  const invite = await createInvite();
  await pro.post(`/invites/${invite.id}/share`).expect(200);
  await flushMail();
  expect((await previewInvite(invite)).status).toBe('pending');
  expect(server.sentMail).toHaveLength(1);
});

test('inviting a pending address again changes its role', async () => {
  const { createInvite, listInvites } = await setUpInvites();
  const { id } = await createInvite('pat@example.com', 'client');
  await createInvite('pat@example.com', 'team');
  expect(await listInvites()).toMatchObject([{ id, role: 'team' }]);
});

test("a member's address is refused", async () => {
  const { team, postInvite } = await setUpInvites();
  const response = await postInvite(team.email).expect(409);
  expect(response.body.error).toMatchObject({ code: 'already_member', field: 'email' });
});

test('pending invites count towards the member limit', async () => {
  const { server, addMember, createInvite, postInvite } = await setUpInvites();
  for (let memberCount = 3; memberCount < limits.memberCount - 1; memberCount++)
    addMember(createTestUser(server, 'Crew'), 'team');
  await createInvite('last@example.com');
  const response = await postInvite('excess@example.com').expect(409);
  expect(response.body.error.userMessage).toContain('up to 200 members');
});

test('a user can send 200 invites in 24 hours', async () => {
  const { server, pro, createInvite, postInvite, advanceClock } = await setUpInvites();
  const { id } = await createInvite();
  for (let sentCount = 1; sentCount < 200; sentCount++)
    resendInvite(server.context, { userId: pro.id }, id);
  const response = await postInvite('excess@example.com').expect(429);
  expect(response.body.error.userMessage).toContain('200 invites a day');
  advanceClock(DAY_MS);
  await postInvite('excess@example.com').expect(201);
});

test('demoting a Pro revokes only the invites that they sent', async () => {
  const { server, pro, projectPath, addMember, createInvite, listInvites } = await setUpInvites();
  const secondPro = createTestUser(server, 'Lena Torres');
  addMember(secondPro, 'pro');
  await createInvite('revoked@example.com', 'client', secondPro);
  await createInvite('pending@example.com');
  await pro.patch(`${projectPath}/members/${secondPro.id}`, { role: 'team' }).expect(200);
  expect(await listInvites()).toMatchObject([{ email: 'pending@example.com' }]);
});

test("removing a Pro invalidates only the link that they shared to another Pro's invite", async () => {
  const { server, pro, projectPath, addMember, createInvite, acceptInvite } = await setUpInvites();
  const secondPro = createTestUser(server, 'Lena Torres');
  addMember(secondPro, 'pro');
  const invite = await createInvite();
  const sharedInvite = (await secondPro.post(`/invites/${invite.id}/share`).expect(200)).body;

  await pro.delete(`${projectPath}/members/${secondPro.id}`).expect(204);

  expect((await acceptInvite(sharedInvite)).status).toBe(410);
  expect((await acceptInvite(invite)).status).toBe(200);
});

test('invite events reach Pros only', async () => {
  const { pro, team, client, createInvite, createPost } = await setUpInvites();
  const connections = await Promise.all([pro, team, client].map(user => user.connectSocket()));
  const invite = await createInvite();
  await pro.delete(`/invites/${invite.id}`);
  // Events arrive in order, so the post's event follows any event about the invite.
  await createPost(pro);
  await vi.waitFor(() =>
    expect(connections.map(({ events }) => events.map(event => event.name))).toEqual([
      ['invite:changed', 'project:changed', 'invite:changed', 'project:changed', 'post:new'],
      ['project:changed', 'project:changed', 'post:new'],
      ['project:changed', 'project:changed', 'post:new'],
    ]),
  );
});

test('suggestions hold the non-members of the projects in which the caller is a Pro', async () => {
  const { server, pro, team, nonMember, projectPath } = await setUpInvites();
  const ownProject = await createTestProject(pro, { name: 'Harbor Lane' });
  ownProject.addMember(team, 'team');
  ownProject.addMember(nonMember, 'team');
  (await createTestProject(createTestUser(server, 'Other Pro'))).addMember(pro, 'team');
  const response = await pro.get(`${projectPath}/invite-suggestions`).expect(200);
  expect(response.body.items).toMatchObject([
    { email: nonMember.email, role: 'team', projectName: 'Harbor Lane' },
  ]);
});
