import supertest from 'supertest';
import { flushMailQueue } from '../../../mail/queue.js';
import { startTestServer } from '../../../testing/testServer.js';
import { TestUser } from '../../../testing/testUser.js';

export const credentials = { email: 'dana@example.com', password: 'correct horse' };

/** Starts a server with one account that has a password. */
export async function setUpAccount({ name = 'Dana Reyes', ...serverOptions } = {}) {
  const server = await startTestServer(serverOptions);
  const get = path => supertest(server.url).get(path);
  const post = (path, body) => supertest(server.url).post(path).send(body);
  const { body: session } = await post('/auth/signup', { ...credentials, name }).expect(201);
  await flushMailQueue(server.context);
  // Drops the confirmation e-mail.
  server.sentMail.length = 0;
  return {
    server,
    get,
    post,
    user: new TestUser(server, session),
    refreshToken: session.refreshToken,
    logIn: (password = credentials.password) => post('/auth/login', { ...credentials, password }),
    async requestResetToken() {
      await post('/auth/forgot-password', { email: credentials.email }).expect(204);
      await flushMailQueue(server.context);
      return server.sentMail.at(-1).text.match(/reset-password\/(\S+)/)[1];
    },
  };
}
