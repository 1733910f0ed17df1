import { randomUUID } from 'node:crypto';
import { io } from 'socket.io-client';
import supertest from 'supertest';
import { onTestFinished } from 'vitest';
import { startSession } from '../modules/auth/sessions.js';
import { getUser, insertUser } from '../modules/auth/users.js';

/** A signed-in API caller. The request methods return supertest requests. */
export class TestUser {
  constructor(server, session) {
    this.server = server;
    this.id = session.user.id;
    this.email = session.user.email;
    this.session = session;
  }

  request(method, path) {
    const agent = supertest(this.server.url);
    return agent[method](path).auth(this.session.accessToken, { type: 'bearer' });
  }

  get(path) {
    return this.request('get', path);
  }

  post(path, body) {
    return this.request('post', path).send(body);
  }

  patch(path, body) {
    return this.request('patch', path).send(body);
  }

  delete(path, body) {
    return this.request('delete', path).send(body);
  }

  upload(fields, bytes, fileName) {
    return this.request('post', '/media').field(fields).attach('file', bytes, fileName);
  }

  /** Starts a new session, as needed after the clock passes the access token's lifetime. */
  renewSession() {
    this.session = startSession(this.server.context, getUser(this.server.context, this.id));
  }

  /** Connects a socket and returns it with the array that collects its events. */
  async connectSocket() {
    const socket = io(this.server.url, {
      transports: ['websocket'],
      auth: { token: this.session.accessToken },
      reconnection: false,
      forceNew: true,
    });
    onTestFinished(() => void socket.disconnect());
    const events = [];
    socket.onAny((name, payload) => events.push({ name, payload }));
    await new Promise((resolve, reject) =>
      socket.on('connect', resolve).on('connect_error', reject),
    );
    return { socket, events };
  }
}

/** Creates a signed-in user without a password, which skips the cost of hashing. */
export function createTestUser(server, name, email = `${randomUUID()}@example.com`) {
  const user = insertUser(server.context, { email, name, isEmailConfirmed: true });
  return new TestUser(server, startSession(server.context, user));
}
