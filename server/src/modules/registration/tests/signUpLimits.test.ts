import { describe, expect, test } from 'vitest';
import { createTestProject } from '../../../testing/testProject.js';
import { createInvite, EMAIL, setUpRegistration } from './setUpRegistration.js';

async function setUpFirstAccount(environment) {
  const fixture = await setUpRegistration(environment);
  const pro = await fixture.signUp('dana@example.com');
  return { ...fixture, pro, project: await createTestProject(pro) };
}

describe('SIGN_UP_LIMIT_PER_HOUR', () => {
  const environment = { SIGN_UP_LIMIT_PER_HOUR: '1' };

  test('is 20 by default', async () => {
    const { server } = await setUpRegistration();
    expect(server.context.config.signUpLimitPerHour).toBe(20);
  });

  test('refuses the next account from one IP address', async () => {
    const { postSignUp } = await setUpFirstAccount(environment);
    await postSignUp().expect(429);
  });

  test('does not count a request with an invalid field', async () => {
    const { postSignUp } = await setUpRegistration(environment);
    await postSignUp(EMAIL, { password: 'short' }).expect(400);
    await postSignUp().expect(201);
  });

  test('does not count an invited person', async () => {
    const { postSignUp, pro, project } = await setUpFirstAccount(environment);
    await createInvite(pro, project);
    await postSignUp().expect(201);
  });

  test('counts a chain of invites between unconfirmed accounts', async () => {
    const { signUp, postSignUp, pro, project } = await setUpFirstAccount(environment);
    await createInvite(pro, project);
    const invitee = await signUp();
    await createInvite(invitee, await createTestProject(invitee), 'sam@example.com');
    await postSignUp('sam@example.com').expect(429);
  });
});

describe('SIGN_UP_INVITE_ONLY', () => {
  const environment = { SIGN_UP_INVITE_ONLY: 'true' };

  test('refuses every account after the first', async () => {
    const { postSignUp } = await setUpFirstAccount(environment);
    expect((await postSignUp().expect(403)).body.error.code).toBe('invite_required');
  });

  test("accepts an invited address with the invite's token", async () => {
    const { postSignUp, pro, project } = await setUpFirstAccount(environment);
    const { token } = await createInvite(pro, project);
    await postSignUp(EMAIL, { inviteToken: token }).expect(201);
  });

  test('refuses an invited address without the token', async () => {
    const { postSignUp, pro, project } = await setUpFirstAccount(environment);
    await createInvite(pro, project);
    await postSignUp().expect(403);
  });
});
