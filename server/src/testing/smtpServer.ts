import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { onTestFinished } from 'vitest';
import { createSmtpTransport } from '../mail/transport.js';

/** Returns the error with which a handler of smtp-server sends `reply`, such as "550 No such user". */
export function createSmtpError(reply) {
  return Object.assign(new Error(reply.slice(4)), { responseCode: Number(reply.slice(0, 3)) });
}

export function createTestTransport(smtpUrl) {
  return createSmtpTransport({ smtpUrl, mailFrom: 'kingpost@example.com' });
}

/** Starts an SMTP server on loopback that collects its messages, until the test finishes. */
export async function startSmtpServer(options = {}) {
  const messages = [];
  const server = new SMTPServer({
    disabledCommands: ['STARTTLS', 'AUTH'],
    disableReverseLookup: true,
    closeTimeout: 1,
    async onData(stream, _session, callback) {
      messages.push(await simpleParser(stream));
      callback();
    },
    ...options,
  });
  // A client that distrusts the certificate ends the connection during the handshake.
  server.on('error', () => undefined);
  const listener = server.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  onTestFinished(() => new Promise(resolve => server.close(resolve)));
  const { port } = listener.address();
  return { port, messages, mailTransport: createTestTransport(`smtp://127.0.0.1:${port}`) };
}
