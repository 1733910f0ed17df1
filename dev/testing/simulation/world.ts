// React Native's own implementation of the fetch classes.
import { Headers, Request, Response } from 'whatwg-fetch';
import { FetchXmlHttpRequest } from '../fetchXmlHttpRequest';
import { Auditor } from './auditor';
import { START_TIME_MS } from './inProcessServer';
import { Network } from './network';
import { Phone } from './phone';
import { Random } from './random';
import { createJsonRequest } from './requests';
import { Scheduler } from './scheduler';

const ACCESS_TOKEN_LIFETIME_MS = 15 * 60_000;

/** Three phones and the server. The seed decides every latency, fault and jitter. */
export class World {
  readonly scheduler = new Scheduler();
  readonly network = new Network(this);
  readonly random: Random;
  readonly auditor: Auditor;
  readonly phones: Phone[];
  readonly server;
  readonly users;
  readonly projects;
  private readonly accessTokens = new Map();

  constructor({ server, users, projects }, seed: number) {
    server.resetToBaseline();
    server.takeBackup();
    this.server = server;
    this.users = users;
    this.projects = projects;
    this.random = new Random(seed);
    this.auditor = new Auditor(server);
    this.phones = [users.dana, users.marco, users.priya].map(
      (user, index) => new Phone(this, user, `http://127.0.0.1:${index + 1}`),
    );
  }

  /** Starts the phones and runs `scenario` with virtual timers, seeded jitter and this network. */
  async run(scenario: () => Promise<void>): Promise<void> {
    const { setTimeout, clearTimeout } = this.scheduler;
    const globals = {
      setTimeout,
      clearTimeout,
      fetch: this.fetch,
      Headers,
      Request,
      Response,
      XMLHttpRequest: FetchXmlHttpRequest,
    };
    const originals = Object.keys(globals).map(name => [name, globalThis[name]]);
    const originalRandom = Math.random;
    const originalNow = Date.now;
    Object.assign(globalThis, globals);
    Math.random = this.random.nextFraction;
    Date.now = () => START_TIME_MS + this.scheduler.nowMs;
    try {
      for (const phone of this.phones) await phone.startApp();
      await scenario();
    } finally {
      for (const phone of this.phones) phone.killApp();
      await this.scheduler.advance(0);
      Object.assign(globalThis, Object.fromEntries(originals));
      Math.random = originalRandom;
      Date.now = originalNow;
    }
  }

  serveRequest(user, request) {
    return this.auditor.inspectRequest(user, request);
  }

  /** Calls the server directly, as from another device. Resolves `{ status, body }`. */
  async callServer(user, method: string, url: string, body?) {
    const accessToken = this.accessTokens.get(user) ?? user.accessToken;
    const reply = await this.serveRequest(user, createJsonRequest(method, url, body, accessToken));
    if (reply.status !== 401) return { ...reply, body: reply.body && JSON.parse(reply.body) };
    const { refreshToken } = user;
    const refreshRequest = createJsonRequest('POST', '/auth/refresh', { refreshToken });
    const tokens = JSON.parse((await this.server.handleRequest(refreshRequest)).body);
    this.accessTokens.set(user, tokens.accessToken);
    return this.callServer(user, method, url, body);
  }

  async listServerRows(user, projectId: string, collection: string) {
    const url = `/projects/${projectId}/${collection}?limit=1000`;
    return (await this.callServer(user, 'GET', url)).body.items;
  }

  expireAccessTokens(): void {
    this.server.timeMs += ACCESS_TOKEN_LIFETIME_MS;
  }

  restartServer(downtimeMs: number): void {
    this.network.stopServer();
    this.scheduler.setTimeout(() => (this.network.isServerUp = true), downtimeMs);
  }

  takeBackup(): void {
    this.server.takeBackup();
    this.auditor.recordBackup();
  }

  restoreBackup(downtimeMs: number): void {
    this.restartServer(downtimeMs);
    this.server.restoreLatestBackup();
    this.auditor.recordRestore();
  }

  private readonly fetch = async (request, { signal }) => {
    const phone = this.phones.find(({ serverUrl }) => request.url.startsWith(`${serverUrl}/`));
    const { status, headers, body } = await this.network.sendRequest(
      phone,
      {
        method: request.method,
        url: request.url.slice(phone.serverUrl.length),
        headers: Object.fromEntries(request.headers.entries()),
        body: await request.text(),
      },
      signal,
    );
    return new Response(body, { status, headers });
  };
}
