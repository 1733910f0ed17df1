import supertest from 'supertest';
import { flushMailQueue } from '../../../mail/queue.js';
import { startTestServer } from '../../../testing/testServer.js';
import { TestUser } from '../../../testing/testUser.js';

export const EMAIL = 'pat@example.com';
export const PASSWORD = 'correct horse';

/** Starts an empty server, with the calls of the sign-up flow. */
export async function setUpRegistration(environment = {}) {
  const server = await startTestServer({ environment });
  const request = supertest(server.url);
  const post = (path, body) => request.post(path).send(body);
  const postSignUp = (email = EMAIL, fields = {}) =>
    post('/auth/signup', { email, name: 'Pat Lee', password: PASSWORD, ...fields });
  async function listMail(email = EMAIL) {
    await flushMailQueue(server.context);
    return server.sentMail.filter(message => message.to === email);
  }
  return {
    server,
    request,
    post,
    postSignUp,
    listMail,
    signUp: async (...values) =>
      new TestUser(server, (await postSignUp(...values).expect(201)).body),
    /** Returns the token of the newest link under `pathName` that was mailed to `email`. */
    async readMailedToken(pathName, email = EMAIL) {
      const text = (await listMail(email)).map(message => message.text).join('\n');
      return [...text.matchAll(new RegExp(`/${pathName}/(\\S+)`, 'g'))].at(-1)[1];
    },
  };
}

export async function isConfirmed(user) {
  return (await user.get('/me').expect(200)).body.isEmailConfirmed;
}

/** Returns the invite's reply, with the token of its shareable link. */
export async function createInvite(inviter, { projectPath }, email = EMAIL) {
  const { body } = await inviter.post(`${projectPath}/invites`, { email, role: 'pro' }).expect(201);
  return { ...body, token: body.url.split('/').at(-1) };
}
