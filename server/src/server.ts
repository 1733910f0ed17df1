import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { createApp } from './app.js';
import type { Context } from './context.js';
import { acceptConnections } from './realtime/connections.js';

export interface Stoppable {
  stop(): Promise<void>;
}

export interface RunningServer extends Stoppable {
  port: number;
}

export async function startServer(context: Context): Promise<RunningServer> {
  const httpServer = createServer(createApp(context));
  acceptConnections(context, httpServer);
  httpServer.listen(context.config.port, context.config.host);
  await once(httpServer, 'listening');
  const { port } = httpServer.address() as AddressInfo;
  context.logger.info({ host: context.config.host, port }, 'Server is listening');
  return {
    port,
    async stop() {
      // Closing Socket.IO also closes the HTTP server and waits for running requests.
      await context.realtime.io.close();
      context.database.$client.close();
    },
  };
}

/** Stops the components in the given order on SIGINT or SIGTERM, then exits. */
export function stopOnSignals(...components: Stoppable[]): void {
  async function stopComponents() {
    for (const component of components) await component.stop();
    process.exit(0);
  }
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => void stopComponents());
}
