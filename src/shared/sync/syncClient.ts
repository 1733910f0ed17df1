import { QueryClient } from '@tanstack/react-query';
import type { AccessTokens } from '../api/accessTokens';
import type { Api } from '../api/client';
import type { CoreServices } from '../ports/services';
import { Cache } from './cache';
import type { Change } from './changes';
import { Outbox } from './outbox';
import { OutboxSender } from './outboxSender';
import { Puller } from './puller';
import { RealtimeConnection } from './realtime';
import { Transport } from './transport';

/** The cache, outbox and connection of one signed-in user. It does not depend on React. */
export class SyncClient {
  /** Direct calls fail at once without a connection, instead of pausing or retrying. */
  readonly queryClient = new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false },
      mutations: { networkMode: 'always' },
    },
  });
  readonly transport: Transport;
  readonly api: Api;
  readonly cache: Cache;
  readonly outbox: Outbox;
  readonly sender: OutboxSender;
  readonly puller: Puller;
  readonly realtime: RealtimeConnection;
  private unsubscribeFromConnectivity: (() => void) | undefined;

  constructor(
    private readonly services: CoreServices,
    readonly userId: string,
    tokens: AccessTokens,
  ) {
    this.transport = new Transport(services, tokens);
    this.api = this.transport.api;
    this.cache = new Cache(services, userId, this.api, this.queryClient);
    this.outbox = new Outbox(services, userId);
    this.puller = new Puller(this.cache, this.outbox);
    this.sender = new OutboxSender(
      this.outbox,
      this.transport,
      projectId => void this.puller.pullProject(projectId, []),
    );
    this.realtime = new RealtimeConnection(services.serverUrl, tokens, {
      onConnect: () => void this.synchronize(),
      // The result of this request tells a lost socket from a lost network.
      onConnectionLost: () => void this.puller.pullProjectList(),
      onProjectEvent: ({ projectId, resources }) =>
        void this.puller.handleProjectEvent(projectId, resources),
    });
  }

  /** Loads the outbox, then connects in the background. */
  async start(): Promise<void> {
    await this.outbox.load();
    this.unsubscribeFromConnectivity = this.services.connectivity.subscribe(isConnected => {
      if (isConnected) void this.resume();
      else this.transport.setOffline(true);
    });
    void this.resume();
  }

  /** The one path for start-up, foreground and a returning network. */
  async resume(): Promise<void> {
    await Promise.all([this.realtime.connect(), this.synchronize()]);
  }

  /** Sends what is waiting and pulls what changed. */
  async synchronize(): Promise<void> {
    await Promise.all([this.sender.flush(), this.puller.pullAll()]);
  }

  /** Resolves once the changes are stored on the phone. They are sent in the background. */
  async enqueue(...changes: Change[]): Promise<void> {
    await this.outbox.append(changes);
    void this.sender.flush();
  }

  async retryOperation(operationId: string): Promise<void> {
    await this.outbox.requeue(operationId);
    void this.sender.flush();
  }

  async discardOperation(operationId: string): Promise<void> {
    await this.outbox.discard(operationId);
    void this.sender.flush();
  }

  stop(): void {
    this.unsubscribeFromConnectivity?.();
    this.realtime.stop();
    this.sender.stop();
    this.puller.stop();
    this.cache.dispose();
  }
}
