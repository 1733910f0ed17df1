import { io, type Socket } from 'socket.io-client';
import type { AccessTokens } from '../api/accessTokens';
import { logError } from '../logging/logError';
import type { Collection } from './collections';
import { RetryTimer } from './retryTimer';

/** What an event asks the phone to pull: a collection, or the project with its members. */
export type Resource = Collection | 'project';

export interface ProjectEvent {
  projectId: string;
  /** Absent when the whole project must be pulled. */
  resources?: Resource[];
}

const PROJECT_EVENT_NAMES = ['post:new', 'comment:new', 'task:updated', 'project:changed'];

export type SocketFactory = typeof io;

interface RealtimeHandlers {
  onConnect: () => void;
  onConnectionLost: () => void;
  onProjectEvent: (event: ProjectEvent) => void;
}

/** The Socket.IO connection. It reconnects with backoff and refreshes a rejected token. */
export class RealtimeConnection {
  private readonly socket: Socket;
  private readonly retryTimer = new RetryTimer(() => void this.connect());
  private token: string | undefined;
  private rejectedToken: string | undefined;
  /** True from the start of a connection attempt until the connection ends. */
  private isActive = false;
  private isStopped = false;

  constructor(
    serverUrl: string,
    private readonly tokens: AccessTokens,
    private readonly handlers: RealtimeHandlers,
    createSocket: SocketFactory = io,
  ) {
    this.socket = createSocket(serverUrl, {
      transports: ['websocket'],
      autoConnect: false,
      forceNew: true,
      // Socket.IO does not retry after a rejected token, so one timer handles every case.
      reconnection: false,
      auth: send => send({ token: this.token }),
    });
    this.socket.on('connect', () => {
      this.retryTimer.reset();
      handlers.onConnect();
    });
    this.socket.on('connect_error', () => {
      if (!this.socket.active) this.rejectedToken = this.token;
      this.handleConnectionLoss();
    });
    this.socket.on('disconnect', () => this.handleConnectionLoss());
    for (const name of PROJECT_EVENT_NAMES) this.socket.on(name, handlers.onProjectEvent);
  }

  async connect(): Promise<void> {
    // The server closes a connection that sends a second handshake.
    if (this.isActive || this.isStopped) return;
    this.isActive = true;
    try {
      this.token = await this.tokens.getToken(this.rejectedToken);
      if (!this.isStopped) this.socket.connect();
    } catch (error) {
      logError('realtime.connect', error);
      this.handleConnectionLoss();
    }
  }

  /** Closes a connection that may be half-open. The next attempt follows with backoff. */
  dropConnection(): void {
    if (this.socket.connected) this.socket.disconnect();
  }

  /** Listens to an event of the socket; `connect` fires after every reconnection. */
  subscribe<Payload>(eventName: string, listener: (payload: Payload) => void): () => void {
    this.socket.on(eventName, listener);
    return () => this.socket.off(eventName, listener);
  }

  stop(): void {
    this.isStopped = true;
    this.retryTimer.reset();
    this.socket.disconnect();
  }

  private handleConnectionLoss(): void {
    this.isActive = false;
    if (this.isStopped) return;
    this.retryTimer.schedule();
    this.handlers.onConnectionLost();
  }
}
