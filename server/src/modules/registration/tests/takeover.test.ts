import { describe, expect, test } from 'vitest';
import { createTestProject } from '../../../testing/testProject.js';
import { createTestUser, TestUser } from '../../../testing/testUser.js';
import { createInvite, EMAIL, PASSWORD, setUpRegistration } from './setUpRegistration.js';

/** A stranger has registered the address and created a project. Its owner has an invite. */
async function setUpHeldAddress() {
  const fixture = await setUpRegistration();
  const stranger = await fixture.signUp(EMAIL, { name: 'Not Pat' });
  const strangerProject = await createTestProject(stranger);
  const pro = createTestUser(fixture.server, 'Dana Reyes');
  const invite = await createInvite(pro, await createTestProject(pro));
  async function requestToken() {
    await fixture.postSignUp().expect(409);
    return fixture.readMailedToken('reset-password');
  }
  const postTakeover = token =>
    fixture.post('/auth/take-over', { token, name: 'Pat Lee', password: PASSWORD });
  const takeOver = async () =>
    new TestUser(fixture.server, (await postTakeover(await requestToken()).expect(201)).body);
  return { ...fixture, stranger, strangerProject, invite, requestToken, postTakeover, takeOver };
}

describe('signing up with an address that an unconfirmed account holds', () => {
  test('mails a link that describes that account', async () => {
    const { post, requestToken } = await setUpHeldAddress();
    const { body } = await post('/auth/reset-password/check', { token: await requestToken() });
    expect(body.unconfirmedAccount).toEqual({ name: 'Not Pat', projectCount: 1 });
  });

  test("revokes that account's confirmation link", async () => {
    const { post, readMailedToken, requestToken } = await setUpHeldAddress();
    const token = await readMailedToken('verify-email');
    await requestToken();
    await post('/auth/verify-email', { token }).expect(410);
  });

  test('mails at most five links an hour', async () => {
    const { postSignUp, listMail } = await setUpHeldAddress();
    for (let index = 0; index < 6; index++) await postSignUp().expect(409);
    const messages = (await listMail()).filter(({ text }) => text.includes('/reset-password/'));
    expect(messages).toHaveLength(5);
  });
});

describe('a takeover', () => {
  test("starts a confirmed account under the owner's name", async () => {
    const owner = await (await setUpHeldAddress()).takeOver();
    expect(owner.session.user).toMatchObject({ name: 'Pat Lee', isEmailConfirmed: true });
  });

  test("gives the owner none of the stranger's projects", async () => {
    const owner = await (await setUpHeldAddress()).takeOver();
    expect((await owner.get('/projects')).body.items).toEqual([]);
  });

  test("ends the stranger's session", async () => {
    const { stranger, takeOver } = await setUpHeldAddress();
    await takeOver();
    await stranger.get('/me').expect(401);
  });

  test("keeps the owner's invite", async () => {
    const { invite, takeOver } = await setUpHeldAddress();
    await (await takeOver()).post('/invites/accept', { token: invite.token }).expect(200);
  });

  test("leaves the stranger's project readable for its other members", async () => {
    const { server, strangerProject, takeOver } = await setUpHeldAddress();
    const client = createTestUser(server, 'Priya Shah');
    strangerProject.addMember(client, 'client');
    await takeOver();
    expect((await client.get('/projects')).body.items).toMatchObject([{ archived: true }]);
  });

  test('is refused for a confirmed address', async () => {
    const { post, postTakeover, readMailedToken } = await setUpHeldAddress();
    await post('/auth/verify-email', { token: await readMailedToken('verify-email') });
    await post('/auth/forgot-password', { email: EMAIL });
    await postTakeover(await readMailedToken('reset-password')).expect(409);
  });
});

test('deleting an unconfirmed account keeps the invites to its address', async () => {
  const { post, stranger, strangerProject, invite } = await setUpHeldAddress();
  await stranger.patch(strangerProject.projectPath, { archived: true });
  await stranger.delete('/me', { password: PASSWORD }).expect(204);
  expect((await post('/invites/preview', { token: invite.token })).body.status).toBe('pending');
});
