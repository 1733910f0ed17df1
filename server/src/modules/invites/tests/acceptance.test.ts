import supertest from 'supertest';
import { expect, test } from 'vitest';
import { DAY_MS } from '../../../context.js';
import { createTestUser, TestUser } from '../../../testing/testUser.js';
import { maskEmail } from '../preview.js';
import { setUpInvites } from './setUpInvites.js';

test('accepting an invite adds the member with its role', async () => {
  const { project, createInvite, acceptInvite } = await setUpInvites();
  const response = await acceptInvite(await createInvite(undefined, 'team')).expect(200);
  expect(response.body).toMatchObject({ id: project.id, role: 'team' });
});

test('an address invited twice in different case gets one invite and one membership', async () => {
  const { server, pro, projectPath, createInvite, listInvites, acceptInvite } =
    await setUpInvites();
  await createInvite('Pat.Lee@Example.com');
  const invite = await createInvite(' PAT.LEE@example.COM ');
  expect(await listInvites()).toMatchObject([{ email: 'pat.lee@example.com' }]);

  const account = { name: 'Pat Lee', email: 'pat.lee@example.com', password: 'correct horse' };
  const session = (await supertest(server.url).post('/auth/signup').send(account)).body;
  await acceptInvite(invite, new TestUser(server, session)).expect(200);

  const members = (await pro.get(`${projectPath}/members`)).body.items;
  expect(members.filter(member => member.email === account.email)).toHaveLength(1);
  expect(await listInvites()).toEqual([]);
});

test('an address invited twice in different case gets one e-mail per send and no Inbox item', async () => {
  const { server, pro, createInvite, acceptInvite, flushMail } = await setUpInvites();
  await createInvite('Pat.Lee@Example.com');
  await flushMail();
  const invite = await createInvite('PAT.LEE@example.COM');
  await flushMail();
  const invitee = createTestUser(server, 'Pat Lee', 'pat.lee@example.com');

  await acceptInvite(invite, invitee).expect(200);
  await flushMail();

  expect(server.sentMail.map(message => message.to)).toEqual([invitee.email, invitee.email]);
  for (const user of [invitee, pro]) {
    expect((await user.get('/notifications').expect(200)).body.items).toEqual([]);
  }
});

test('a removed member cannot return with the invite that they used', async () => {
  const { pro, nonMember, projectPath, createInvite, acceptInvite } = await setUpInvites();
  const invite = await createInvite();
  await acceptInvite(invite).expect(200);
  await pro.delete(`${projectPath}/members/${nonMember.id}`).expect(204);
  await acceptInvite(invite).expect(410);
  await nonMember.get(projectPath).expect(404);
});

test('an invite expires after 7 days', async () => {
  const { createInvite, acceptInvite, listInvites, advanceClock } = await setUpInvites();
  const invite = await createInvite();
  advanceClock(7 * DAY_MS);
  expect((await acceptInvite(invite).expect(410)).body.error).toMatchObject({
    code: 'invite_expired',
    userMessage: 'Ask the project owner for a new invite',
  });
  expect(await listInvites()).toMatchObject([{ status: 'expired' }]);
});

test('a revoked invite is refused', async () => {
  const { pro, createInvite, acceptInvite } = await setUpInvites();
  const invite = await createInvite();
  await pro.delete(`/invites/${invite.id}`).expect(204);
  expect((await acceptInvite(invite).expect(410)).body.error.code).toBe('invite_revoked');
});

test('an unknown token answers 404', async () => {
  const { acceptInvite } = await setUpInvites();
  const response = await acceptInvite({ url: 'unknown' });
  expect(response.status).toBe(404);
});

test('another account is told the masked address, and the invite stays pending', async () => {
  const { createInvite, acceptInvite, listInvites } = await setUpInvites();
  const response = await acceptInvite(await createInvite('pat.lee@example.com')).expect(403);
  expect(response.body.error.userMessage).toContain('pa•••@example.com');
  expect(response.text).not.toContain('pat.lee');
  expect(await listInvites()).toMatchObject([{ status: 'pending' }]);
});

test.each([
  ['a@example.com', '•••@example.com'],
  ['jo@example.com', 'j•••@example.com'],
])('maskEmail hides at least half of the local part of %s', (email, expected) => {
  expect(maskEmail(email)).toBe(expected);
});

test('opening the page and the preview does not consume the invite', async () => {
  const { createInvite, acceptInvite, previewInvite, getPage } = await setUpInvites();
  const invite = await createInvite();
  await getPage(invite).expect(200);
  await previewInvite(invite);
  expect((await acceptInvite(invite)).status).toBe(200);
});

test('the preview gives the full address for the e-mailed link only', async () => {
  const { server, createInvite, previewInvite, flushMail } = await setUpInvites();
  const sharedInvite = await createInvite('pat.lee@example.com');
  await flushMail();
  const [url] = server.sentMail[0].text.match(/https\S+/);
  expect((await previewInvite({ url })).email).toBe('pat.lee@example.com');
  expect((await previewInvite(sharedInvite)).email).toBeNull();
});

test('the preview and the page of a revoked invite reveal no names', async () => {
  const { pro, project, createInvite, previewInvite, getPage } = await setUpInvites();
  const invite = await createInvite();
  await pro.delete(`/invites/${invite.id}`);
  expect(await previewInvite(invite)).toEqual({ status: 'revoked' });
  const page = await getPage(invite).expect(410);
  expect(page.text).toContain('Ask the project owner for a new invite');
  expect(page.text).not.toContain(project.name);
});
