import supertest from 'supertest';
import { flushMailQueue } from '../../../mail/queue.js';
import { setUpProject } from '../../../testing/testProject.js';

export const getToken = ({ url }) => url.split('/').at(-1);

/** Extends `setUpProject` with the calls of the invite flow. `nonMember` is the default invitee. */
export async function setUpInvites(serverOptions) {
  const fixture = await setUpProject(serverOptions);
  const { server, pro, nonMember, projectPath } = fixture;
  const invitesPath = `${projectPath}/invites`;
  const postInvite = (email = nonMember.email, role = 'client', inviter = pro) =>
    inviter.post(invitesPath, { email, role });
  return {
    ...fixture,
    postInvite,
    createInvite: async (...values) => (await postInvite(...values).expect(201)).body,
    listInvites: async () => (await pro.get(invitesPath).expect(200)).body.items,
    acceptInvite: (invite, user = nonMember) =>
      user.post('/invites/accept', { token: getToken(invite) }),
    previewInvite: async invite =>
      (
        await supertest(server.url)
          .post('/invites/preview')
          .send({ token: getToken(invite) })
      ).body,
    getPage: invite => supertest(server.url).get(`/invite/${getToken(invite)}`),
    flushMail: () => flushMailQueue(server.context),
    advanceClock(durationMs) {
      server.clock.advance(durationMs);
      for (const user of [pro, nonMember]) user.renewSession();
    },
  };
}
