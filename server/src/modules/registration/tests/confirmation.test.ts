import { describe, expect, test } from 'vitest';
import { DAY_MS } from '../../../context.js';
import { media } from '../../../database/tables/media.js';
import { createTestProject } from '../../../testing/testProject.js';
import { createTestUser } from '../../../testing/testUser.js';
import {
  createInvite,
  EMAIL,
  isConfirmed,
  PASSWORD,
  setUpRegistration,
} from './setUpRegistration.js';

const MEGABYTE = 1024 * 1024;

async function setUpNewAccount(environment) {
  const fixture = await setUpRegistration(environment);
  const user = await fixture.signUp();
  const token = await fixture.readMailedToken('verify-email');
  const confirm = () => fixture.post('/auth/verify-email', { token });
  return { ...fixture, user, token, confirm };
}

async function setUpInvite() {
  const fixture = await setUpRegistration();
  const pro = createTestUser(fixture.server, 'Dana Reyes');
  const invite = await createInvite(pro, await createTestProject(pro));
  return { ...fixture, invite, mailedToken: await fixture.readMailedToken('invite') };
}

describe('the confirmation link', () => {
  test('confirms the address', async () => {
    const { user, confirm } = await setUpNewAccount();
    await confirm().expect(204);
    expect(await isConfirmed(user)).toBe(true);
  });

  test('can be used twice', async () => {
    const { confirm } = await setUpNewAccount();
    await confirm().expect(204);
    await confirm().expect(204);
  });

  test('expires after 7 days', async () => {
    const { server, confirm } = await setUpNewAccount();
    server.clock.advance(7 * DAY_MS);
    await confirm().expect(410);
  });

  test('changes nothing when its page is only opened', async () => {
    const { request, user, token } = await setUpNewAccount();
    await request.get(`/verify-email/${token}`).expect(200);
    expect(await isConfirmed(user)).toBe(false);
  });

  test("confirms the address through its page's form", async () => {
    const { request, user, token } = await setUpNewAccount();
    await request.post(`/verify-email/${token}`).expect(200, /Your e-mail is confirmed/);
    expect(await isConfirmed(user)).toBe(true);
  });

  test('carries no text that the account chose', async () => {
    const { listMail } = await setUpNewAccount();
    expect(JSON.stringify(await listMail())).not.toContain('Pat Lee');
  });

  test('is sent again three times an hour', async () => {
    const { user, listMail } = await setUpNewAccount();
    for (let index = 0; index < 4; index++) await user.post('/me/confirmation-link');
    expect(await listMail()).toHaveLength(4);
  });
});

describe('other mailed links', () => {
  test('a password reset confirms the address', async () => {
    const { post, readMailedToken } = await setUpNewAccount();
    await post('/auth/forgot-password', { email: EMAIL });
    const token = await readMailedToken('reset-password');
    const { body } = await post('/auth/reset-password', { token, password: PASSWORD });
    expect(body.user.isEmailConfirmed).toBe(true);
  });

  test('signing up with a mailed invite confirms the address', async () => {
    const { signUp, mailedToken } = await setUpInvite();
    expect(await isConfirmed(await signUp(EMAIL, { inviteToken: mailedToken }))).toBe(true);
  });

  test('a mailed invite confirms no other address', async () => {
    const { signUp, mailedToken } = await setUpInvite();
    const user = await signUp('sam@example.com', { inviteToken: mailedToken });
    expect(await isConfirmed(user)).toBe(false);
  });

  test('accepting a mailed invite confirms the address', async () => {
    const { signUp, mailedToken } = await setUpInvite();
    const user = await signUp();
    await user.post('/invites/accept', { token: mailedToken }).expect(200);
    expect(await isConfirmed(user)).toBe(true);
  });

  test('the link that the inviter receives confirms nothing', async () => {
    const { signUp, invite } = await setUpInvite();
    const user = await signUp(EMAIL, { inviteToken: invite.token });
    await user.post('/invites/accept', { token: invite.token }).expect(200);
    expect(await isConfirmed(user)).toBe(false);
  });
});

describe('the invite limit', () => {
  async function setUpTenInvites() {
    const fixture = await setUpNewAccount();
    const project = await createTestProject(fixture.user);
    for (let index = 0; index < 10; index++)
      await createInvite(fixture.user, project, `crew${index}@example.com`);
    const postInvite = () =>
      fixture.user.post(`${project.projectPath}/invites`, { email: 'a@example.com', role: 'team' });
    return { ...fixture, postInvite };
  }

  test('refuses the eleventh invite of an unconfirmed account, and says how to lift it', async () => {
    const { body } = await (await setUpTenInvites()).postInvite().expect(429);
    expect(body.error.userMessage).toContain('until you confirm your e-mail');
  });

  test('rises with the confirmation', async () => {
    const { confirm, postInvite } = await setUpTenInvites();
    await confirm();
    await postInvite().expect(201);
  });
});

describe('the storage limit', () => {
  const NOTES = Buffer.from('Site notes');

  /** Stores one file, and records it as `megabyteCount` in size. */
  async function setUpStorage(megabyteCount, environment) {
    const fixture = await setUpNewAccount(environment);
    const { server, user } = fixture;
    const { project, uploadFile } = await createTestProject(user);
    const file = await uploadFile(user, {}, NOTES, 'notes.txt');
    server.context.database
      .update(media)
      .set({ sizeBytes: megabyteCount * MEGABYTE })
      .run();
    const upload = () => user.upload({ projectId: project.id }, NOTES, 'more.txt');
    return { ...fixture, file, upload };
  }

  test('accepts an upload below 500 MB', async () => {
    await (await setUpStorage(499)).upload().expect(201);
  });

  test('refuses an upload past 500 MB, and says how to lift it', async () => {
    const { body } = await (await setUpStorage(500)).upload().expect(403);
    expect(body.error.userMessage).toContain('until you confirm your e-mail');
  });

  test('refuses a new version past 500 MB', async () => {
    const { user, file } = await setUpStorage(500);
    const request = user.request('post', `/media/${file.id}/versions`);
    await request.attach('file', NOTES, 'notes.txt').expect(403);
  });

  test('refuses a copy past 500 MB', async () => {
    const { user, file } = await setUpStorage(300);
    const target = await createTestProject(user);
    await user.post(`/media/${file.id}/copy`, { targetProjectId: target.project.id }).expect(403);
  });

  test('ends with the confirmation', async () => {
    const { confirm, upload } = await setUpStorage(500);
    await confirm();
    await upload().expect(201);
  });

  test('STORAGE_LIMIT_MB applies to a confirmed account', async () => {
    const { confirm, upload } = await setUpStorage(2000, { STORAGE_LIMIT_MB: '2000' });
    await confirm();
    expect((await upload().expect(403)).body.error.userMessage).toContain('2,000 MB');
  });
});
