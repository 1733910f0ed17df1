import type { AccessTokens } from '../api/accessTokens';
import type { Api } from '../api/client';
import type { CoreServices } from '../ports/services';
import { Cache } from './cache';
import { listCascadedIds, readParentId } from './cascades';
import type { Change } from './changes';
import { Outbox, type NewOperation } from './outbox';
import { OutboxSender } from './outboxSender';
import { Puller } from './puller';
import { createQueryClient } from './queryClient';
import { discardOperation, mergeBody, requeueOperation } from './queueEdits';
import { RealtimeConnection, type SocketFactory } from './realtime';
import { Transport } from './transport';

/** The cache, outbox and connection of one signed-in user. It does not depend on React. */
export class SyncClient {
  readonly queryClient = createQueryClient();
  readonly transport: Transport;
  readonly api: Api;
  readonly cache: Cache;
  readonly outbox: Outbox;
  readonly sender: OutboxSender;
  readonly puller: Puller;
  readonly realtime: RealtimeConnection;
  private latestAppend = Promise.resolve();
  private unsubscribeFromConnectivity: (() => void) | undefined;

  constructor(
    private readonly services: CoreServices,
    readonly userId: string,
    tokens: AccessTokens,
    createSocket?: SocketFactory,
  ) {
    this.transport = new Transport(services, tokens);
    this.api = this.transport.api;
    this.cache = new Cache(
      services,
      userId,
      this.api,
      this.queryClient,
      (projectId, name) => void this.puller.pullProject(projectId, [name]),
    );
    this.outbox = new Outbox(services, userId);
    this.puller = new Puller(this.cache, this.outbox);
    this.sender = new OutboxSender(
      this.outbox,
      this.transport,
      projectId => void this.puller.pullProject(projectId, []),
    );
    this.realtime = new RealtimeConnection(
      services.serverUrl,
      tokens,
      {
        onConnect: () => void this.synchronize(),
        // The result of this request tells a lost socket from a lost network.
        onConnectionLost: () => void this.transport.reachability.probe(),
        onProjectEvent: ({ projectId, resources }) =>
          void this.puller.handleProjectEvent(projectId, resources),
      },
      createSocket,
    );
    this.transport.connection.subscribe(({ isOffline }) => {
      if (isOffline) this.realtime.dropConnection();
      else void this.resume();
    });
  }

  /** Loads the outbox, then connects in the background. */
  async start(): Promise<void> {
    // The sender repeats a load that failed, so a storage fault does not block the app.
    await this.outbox.load().catch(() => undefined);
    this.unsubscribeFromConnectivity = this.services.connectivity.subscribe(isConnected => {
      if (isConnected) void this.resume();
      else this.transport.reachability.recordOutage();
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
    // The sender pauses while offline, and the pull may have found the server again.
    await this.sender.flush();
  }

  /** Resolves once the changes are stored on the phone. They are sent in the background. */
  async enqueue(...changes: Change[]): Promise<void> {
    const { cache, outbox } = this;
    const append = async () => {
      const newOperations: NewOperation[] = [];
      for (const change of changes) {
        const cascadedIds = await listCascadedIds(cache, outbox.operations, change);
        const parentId = await readParentId(cache, outbox.operations, change);
        newOperations.push({ change, parentId, cascadedIds });
      }
      await outbox.append(newOperations);
    };
    // A deletion reads the cache first, and a later call must not overtake it.
    this.latestAppend = this.latestAppend.then(append, append);
    await this.latestAppend;
    void this.sender.flush();
  }

  /** Sends a failed operation again, with `fields` replacing those of its body. */
  async retryOperation(operationId: string, fields?: object): Promise<void> {
    await this.outbox.mutate(operations => {
      const edited = operations.map(operation =>
        fields && operation.id === operationId && operation.state === 'failed'
          ? mergeBody(operation, fields)
          : operation,
      );
      return requeueOperation(edited, operationId);
    });
    void this.sender.flush();
  }

  /** With `isFileKept`, the caller takes over the files of the operation's attachments. */
  async discardOperation(operationId: string, options?: { isFileKept: boolean }): Promise<void> {
    await this.outbox.mutate(operations => discardOperation(operations, operationId), options);
    void this.sender.flush();
  }

  stop(): void {
    this.unsubscribeFromConnectivity?.();
    this.realtime.stop();
    this.sender.stop();
    this.puller.stop();
    this.cache.dispose();
    this.transport.stop();
  }
}
