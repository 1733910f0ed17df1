import { randomUUID } from 'node:crypto';
import { AccessTokens } from '../../../src/shared/api/accessTokens';
import { createApi } from '../../../src/shared/api/client';
import { readRows } from '../../../src/shared/sync/cascades';
import { storagePaths } from '../../../src/shared/sync/keys';
import { SyncClient } from '../../../src/shared/sync/syncClient';
import { MemoryFileStore, MemoryKeyValueStore } from '../memoryServices';
import { encodeMultipart } from './requests';
import { SimulatedSocket } from './socket';

/** Socket.IO's ping interval plus its ping timeout. */
const HEARTBEAT_TIMEOUT_MS = 45_000;

/** One phone: storage that survives restarts, a network link, and the app's real sync code. */
export class Phone {
  readonly storage = new MemoryKeyValueStore();
  readonly files = new MemoryFileStore();
  /** `down` is airplane mode. `stalled` passes nothing while the system reports a connection. */
  linkState: 'up' | 'down' | 'stalled' = 'up';
  /** The time that an upload spends in progress before it reaches the network. */
  uploadDurationMs = 0;
  killCount = 0;
  sync: SyncClient;
  socket: SimulatedSocket;
  private connectivityListener;

  constructor(
    readonly world,
    readonly user,
    /** Never dialled: the world's `fetch` finds the phone by it. */
    readonly serverUrl: string,
  ) {}

  get operations() {
    return this.sync.outbox.operations;
  }

  async startApp(): Promise<void> {
    const tokens = new AccessTokens({
      publicApi: createApi(this.serverUrl),
      readRefreshToken: async () => this.user.refreshToken,
      onSessionExpired: () => this.world.auditor.report(`${this.user.name} was signed out`),
    });
    const createSocket = (_url, options) => (this.socket = new SimulatedSocket(this, options));
    this.sync = new SyncClient(this.createServices(), this.user.id, tokens, createSocket);
    this.world.auditor.watchOutbox(this);
    await this.world.scheduler.waitFor(this.sync.start());
  }

  /** Ends the app at once. None of its pending storage calls returns. */
  killApp(): void {
    this.killCount++;
    this.sync.stop();
  }

  async restartApp(): Promise<void> {
    this.killApp();
    await this.startApp();
  }

  setLinkState(linkState: Phone['linkState']): void {
    const isChangeReported = linkState === 'down' || this.linkState === 'down';
    this.linkState = linkState;
    if (linkState !== 'up') this.socket.dropConnection(HEARTBEAT_TIMEOUT_MS);
    if (isChangeReported) this.connectivityListener?.(linkState !== 'down');
  }

  /** Returns the rows that a screen would show now. */
  listRows(projectId: string, collection) {
    const { cache } = this.sync;
    return this.world.scheduler.waitFor(readRows(cache, this.operations, projectId, collection));
  }

  enqueue(...changes): Promise<void> {
    return this.world.scheduler.waitFor(this.sync.enqueue(...changes));
  }

  /** Picks a file and moves it to durable storage, as the editors do. */
  async importFile(name: string, content = Buffer.from(name), mime = 'text/plain') {
    const path = `${storagePaths.uploads(this.user.id)}/${randomUUID()}`;
    this.files.temporaryFiles.set(name, content);
    return { path, name, mime, sizeBytes: await this.files.importFile(name, path) };
  }

  private createServices() {
    const { storage, files, killCount } = this;
    const { scheduler, random } = this.world;
    const isAlive = () => this.killCount === killCount;
    // A call takes effect at once and returns later, so a kill can fall between the two.
    const addLatency = call => async argument => {
      if (!isAlive()) return new Promise(() => {});
      const result = await call(argument);
      await scheduler.sleep(random.nextInteger(8));
      return isAlive() ? result : new Promise(() => {});
    };
    return {
      serverUrl: this.serverUrl,
      storage: Object.fromEntries(
        ['getMany', 'setMany', 'removeMany', 'getAllKeys'].map(name => [
          name,
          addLatency(argument => storage[name](argument)),
        ]),
      ),
      files: {
        remove: addLatency(path => files.remove(path)),
        upload: request => this.uploadFile(request),
      },
      connectivity: {
        subscribe: listener => {
          this.connectivityListener = listener;
          return () => (this.connectivityListener = undefined);
        },
      },
    };
  }

  private async uploadFile({ url, path, fields, headers, signal, onProgress }) {
    const content = this.files.files.get(path);
    if (!content) this.world.auditor.report(`The queued file "${fields.fileName}" is missing`);
    const { body, contentType } = encodeMultipart(fields, content);
    const request = {
      method: 'POST',
      url: url.slice(this.serverUrl.length),
      headers: {
        authorization: headers.Authorization,
        'idempotency-key': headers['Idempotency-Key'],
        'content-type': contentType,
      },
      body,
    };
    const { scheduler, network } = this.world;
    for (let elapsedMs = 0; elapsedMs < this.uploadDurationMs; elapsedMs += 1000) {
      onProgress(elapsedMs / this.uploadDurationMs);
      await scheduler.sleep(1000);
    }
    const reply = await network.sendRequest(this, request, signal);
    return { ...reply, getHeader: name => new Headers(reply.headers).get(name) };
  }
}
