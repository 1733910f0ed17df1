import { EventEmitter } from 'node:events';

/** The first character of a Socket.IO packet. */
const packetTypes = { connect: '0', disconnect: '1', event: '2', connectError: '4' };

const HANDSHAKE_TIMEOUT_MS = 20_000;

/**
 * The part of a socket.io-client socket that the app uses. It exchanges Socket.IO packets with the
 * real server over the simulated network.
 */
export class SimulatedSocket extends EventEmitter {
  connected = false;
  /** False after the server refused the handshake. */
  active = false;
  private connection;

  constructor(
    private readonly phone,
    private readonly options,
  ) {
    super();
  }

  connect(): void {
    const { network, scheduler } = this.phone.world;
    if (this.connection) throw new Error('connect was called on a socket that is already open');
    this.active = true;
    const connection = this.createConnection();
    this.connection = connection;
    scheduler.setTimeout(() => {
      if (this.connection !== connection) return;
      if (!network.isServerUp || this.phone.linkState !== 'up')
        return this.dropConnection(this.phone.linkState === 'stalled' ? HANDSHAKE_TIMEOUT_MS : 0);
      this.phone.world.server.acceptSocket(connection);
      this.options.auth(auth =>
        connection.emit('data', packetTypes.connect + JSON.stringify(auth)),
      );
    }, network.drawLatency());
  }

  disconnect(): void {
    const { connection, connected: wasConnected } = this;
    this.connection = undefined;
    this.connected = this.active = false;
    connection?.close();
    if (wasConnected) this.emit('disconnect');
  }

  /** Ends the connection. The phone notices after `delayMs`, and loses the events until then. */
  dropConnection(delayMs = 0): void {
    const { connection } = this;
    if (connection?.readyState !== 'open') return;
    connection.close();
    this.phone.world.scheduler.setTimeout(() => {
      if (this.connection === connection) this.handleClosure();
    }, delayMs);
  }

  private handleClosure(): void {
    const eventName = this.connected ? 'disconnect' : 'connect_error';
    this.connection.close();
    this.connection = undefined;
    this.connected = false;
    this.emit(eventName);
  }

  private createConnection() {
    const { network, scheduler, auditor } = this.phone.world;
    let arrivalMs = 0;
    const connection = Object.assign(new EventEmitter(), {
      protocol: 4,
      readyState: 'open',
      transport: { writable: true },
      write: packet => {
        if (packet[0] === packetTypes.event)
          auditor.inspectEvent(this.phone.user, ...JSON.parse(packet.slice(1)));
        // Packets of one connection keep their order.
        arrivalMs = Math.max(arrivalMs, scheduler.nowMs + network.drawLatency());
        scheduler.setTimeout(() => {
          const isOpen = this.connection === connection && connection.readyState === 'open';
          if (isOpen) this.receivePacket(packet);
        }, arrivalMs - scheduler.nowMs);
      },
      close() {
        if (connection.readyState !== 'open') return;
        connection.readyState = 'closed';
        connection.emit('close', 'transport close');
      },
    });
    return connection;
  }

  private receivePacket(packet: string): void {
    if (packet[0] === packetTypes.event) {
      this.emit(...JSON.parse(packet.slice(1)));
    } else if (packet[0] === packetTypes.connect) {
      this.connected = true;
      this.emit('connect');
    } else {
      this.active = false;
      this.handleClosure();
    }
  }
}
