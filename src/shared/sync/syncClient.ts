import pLimit from 'p-limit';
import type { AccessTokens } from '../api/accessTokens';
import type { Api } from '../api/client';
import type { ProjectSummary } from '../api/types';
import { logRejection } from '../logging/logError';
import type { CoreServices } from '../ports/services';
import { Cache } from './cache';
import { listCascadedIds, readParentId } from './cascades';
import type { Change } from './changes';
import { moveDraftsToOutbox, preserveUnsentWork } from './lostProjects';
import { Outbox, type NewOperation } from './outbox';
import { OutboxSender } from './outboxSender';
import { Puller } from './puller';
import { createQueryClient } from './queryClient';
import { discardOperation, mergeBody, requeueOperation } from './queueEdits';
import { RealtimeConnection, type SocketFactory } from './realtime';
import { addRevealedContent } from './revealedContent';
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
  /** An operation is prepared from the cache, and a later one must not overtake it meanwhile. */
  private readonly runInOrder = pLimit(1);
  /** The projects that were archived at the latest pull of the list. */
  private archivedIds: string[] = [];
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
    this.puller = new Puller(
      this.cache,
      this.outbox,
      projectId => this.eraseProject(projectId),
      projects => this.moveArchivedDrafts(projects),
    );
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
    await this.outbox.load().catch(logRejection('outbox.load'));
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
    await this.runInOrder(async () => this.outbox.append(await this.prepareOperations(changes)));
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

  /** With `shouldRetainFiles`, the caller takes over the files of the operation's attachments. */
  async discardOperation(
    operationId: string,
    options?: { shouldRetainFiles: boolean },
  ): Promise<void> {
    await this.outbox.mutate(operations => discardOperation(operations, operationId), options);
    void this.sender.flush();
  }

  /** Sends `changes` instead of a failed edit, ahead of the operations that wait for that edit. */
  async replaceOperation(operationId: string, ...changes: Change[]): Promise<void> {
    await this.runInOrder(async () =>
      this.outbox.replace(operationId, await this.prepareOperations(changes)),
    );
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

  private async prepareOperations(changes: Change[]): Promise<NewOperation[]> {
    const { cache, outbox } = this;
    const newOperations: NewOperation[] = [];
    for (const change of changes) {
      const parentId = await readParentId(cache, outbox.operations, change);
      const cascadedIds = await listCascadedIds(cache, outbox.operations, change);
      newOperations.push({
        change: await addRevealedContent(cache, outbox.operations, change),
        parentId,
        cascadedIds,
      });
    }
    return newOperations;
  }

  /** An archived project opens no editor, so Unsent changes is the only way to its drafts. */
  private async moveArchivedDrafts(projects: ProjectSummary[]): Promise<void> {
    const previousIds = this.archivedIds;
    this.archivedIds = projects.flatMap(({ id, archived }) => (archived ? id : []));
    for (const id of this.archivedIds.filter(other => !previousIds.includes(other)))
      await moveDraftsToOutbox(this.services.storage, this.outbox, id);
  }

  private async eraseProject(id: string): Promise<void> {
    const { value: project } = await this.cache.getProjectSources(id).project.load();
    await preserveUnsentWork(this.services.storage, this.outbox, { id, name: project?.name });
    await this.cache.eraseProject(id);
  }
}
