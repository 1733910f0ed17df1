import { appendFileSync } from 'node:fs';
import type { PushGateway, PushPayload } from '../src/modules/notifications/pushGateway.js';

/** Records each send, then passes it to `delegate`, so that the preview still receives pushes. */
export class FakePushGateway implements PushGateway {
  readonly sends: { userId: string; payload: PushPayload }[] = [];

  /** With `logPath`, each send is also appended to that file as a line of JSON. */
  constructor(
    private readonly delegate: PushGateway,
    private readonly logPath?: string,
  ) {}

  register(token: string, sessionId: string): Promise<void> {
    return this.delegate.register(token, sessionId);
  }

  send(userId: string, payload: PushPayload): Promise<void> {
    this.sends.push({ userId, payload });
    if (this.logPath) appendFileSync(this.logPath, `${JSON.stringify({ userId, payload })}\n`);
    return this.delegate.send(userId, payload);
  }
}
