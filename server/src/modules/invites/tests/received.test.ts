import { eq } from 'drizzle-orm';
import supertest from 'supertest';
import { expect, test } from 'vitest';
import { DAY_MS } from '../../../context.js';
import { users } from '../../../database/tables/auth.js';
import { setUpProject } from '../../../testing/testProject.js';
import { listReceivedInvites } from '../received.js';

async function setUpReceivedInvite({ isEmailConfirmed = true, environment } = {}) {
  const fixture = await setUpProject({ environment });
  const { server, pro, nonMember: invitee, projectPath } = fixture;
  server.context.database
    .update(users)
    .set({ isEmailConfirmed })
    .where(eq(users.id, invitee.id))
    .run();
  const body = { email: invitee.email, role: 'team' };
  const { body: invite } = await pro.post(`${projectPath}/invites`, body).expect(201);
  return { ...fixture, invitee, invite };
}

test('a confirmed account lists its invite', async () => {
  const { invitee, invite } = await setUpReceivedInvite();
  expect((await invitee.get('/me/invites')).body.items).toMatchObject([
    { id: invite.id, projectName: 'Oak St Remodel', inviterName: 'Dana Reyes', role: 'team' },
  ]);
});

test('a confirmed account joins without the link', async () => {
  const { invitee, invite, projectPath } = await setUpReceivedInvite();
  await invitee.post(`/me/invites/${invite.id}/accept`).expect(200);
  expect((await invitee.get(projectPath)).body.role).toBe('team');
});

test('an unconfirmed address needs the link', async () => {
  const { invitee, invite } = await setUpReceivedInvite({ isEmailConfirmed: false });
  expect((await invitee.get('/me/invites')).body.items).toEqual([]);
  await invitee.post(`/me/invites/${invite.id}/accept`).expect(404);
});

test('another account cannot accept the invite by its id', async () => {
  const { client, invite } = await setUpReceivedInvite();
  await client.post(`/me/invites/${invite.id}/accept`).expect(404);
});

test('an expired invite is not listed', async () => {
  const { server, invitee } = await setUpReceivedInvite();
  server.clock.advance(7 * DAY_MS);
  expect(listReceivedInvites(server.context, invitee.id)).toEqual([]);
});

test('the invite page links to the stores that are configured', async () => {
  const environment = { APP_STORE_URL: 'https://apps.example/kingpost' };
  const { server, invite } = await setUpReceivedInvite({ environment });
  const { text } = await supertest(server.url).get(new URL(invite.url).pathname);
  expect(text).toContain('href="https://apps.example/kingpost"');
  expect(text).not.toContain('Google Play');
});
