import { SERVER_HEADERS } from '../serverReplies';

const ERROR_STATUSES = [500, 503, 429];
/** The statuses with which a Wi-Fi login page or a proxy answers in place of the server. */
const FOREIGN_STATUSES = [200, 302, 401, 403, 502];
const LATE_REQUEST_DELAY_MS = 40_000;

/** What can happen to one request. A `stall` leaves the phone waiting instead of failing at once. */
export const faults = [
  'dropRequest',
  'dropReply',
  'stallRequest',
  'stallReply',
  'errorBeforeCommit',
  'errorAfterCommit',
  'delayRequest',
  'delayReply',
  'foreignReply',
] as const;

/** Carries the phones' requests to the server in virtual time, and injects faults. */
export class Network {
  isServerUp = true;
  faultProbability = 0;
  /** Caps the `limit` of list requests, so that short lists have several pages. */
  pageSize = 1000;
  /** Every request that a phone sent, for assertions. */
  readonly requests = [];
  private serverEpoch = 0;
  private readonly scriptedFaults = [];

  constructor(private readonly world) {}

  drawLatency(): number {
    return 10 + this.world.random.nextInteger(150);
  }

  /** Applies `fault` to the next request whose method and path match `pattern`. */
  scriptFault(pattern: RegExp, fault: (typeof faults)[number], status = 503): void {
    this.scriptedFaults.push({ pattern, fault, status });
  }

  /** Loses the replies in flight and closes every socket. */
  stopServer(): void {
    this.isServerUp = false;
    this.serverEpoch++;
    for (const phone of this.world.phones) phone.socket?.dropConnection();
  }

  sendRequest(phone, request, signal) {
    const { scheduler } = this.world;
    const url = request.url.replace(/limit=\d+/, `limit=${this.pageSize}`);
    const name = `${request.method} ${url}`;
    const { fault, status } = this.drawFault(phone, name);
    const errorReply = { status, headers: SERVER_HEADERS, body: '' };
    this.requests.push({ phone, name });
    return new Promise((resolve, reject) => {
      const fail = () => reject(new TypeError('Network request failed'));
      if (signal.aborted) return fail();
      // An aborted request is already on its way, so it still reaches the server.
      signal.addEventListener('abort', fail);
      if (fault === 'stallRequest') return;
      const deliver = async () => {
        if (fault === 'dropRequest' || !this.isServerUp) return fail();
        if (fault === 'errorBeforeCommit') return resolve(errorReply);
        if (fault === 'foreignReply') return resolve({ status, body: '<h1>Guest Wi-Fi</h1>' });
        const reply = await this.world.serveRequest(phone.user, { ...request, url });
        const { serverEpoch } = this;
        scheduler.setTimeout(
          () => {
            if (fault === 'stallReply' || phone.linkState === 'stalled') return;
            const isLost = phone.linkState === 'down' || serverEpoch !== this.serverEpoch;
            if (fault === 'dropReply' || isLost) fail();
            else resolve(fault === 'errorAfterCommit' ? errorReply : reply);
          },
          fault === 'delayReply' ? 3000 : this.drawLatency(),
        );
      };
      scheduler.setTimeout(
        deliver,
        fault === 'delayRequest' ? LATE_REQUEST_DELAY_MS : this.drawLatency(),
      );
    });
  }

  private drawFault(phone, name: string) {
    const { random } = this.world;
    if (phone.linkState !== 'up')
      return { fault: phone.linkState === 'down' ? 'dropRequest' : 'stallRequest' };
    const index = this.scriptedFaults.findIndex(({ pattern }) => pattern.test(name));
    if (index >= 0) return this.scriptedFaults.splice(index, 1)[0];
    // Writes are few and matter most, so they fail more often than reads.
    const probability = this.faultProbability * (name.startsWith('GET') ? 1 : 6);
    if (!random.isChosen(probability)) return {};
    const fault = random.pickItem([...faults]);
    const statuses = fault === 'foreignReply' ? FOREIGN_STATUSES : ERROR_STATUSES;
    return { fault, status: random.pickItem(statuses) };
  }
}
