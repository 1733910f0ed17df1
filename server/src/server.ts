import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { createApp } from './app.js';
import { HOUR_MS, type Context } from './context.js';
import { acceptConnections } from './realtime/connections.js';
import { removeOrphanBlobs } from './storage/orphanBlobs.js';

const SHUTDOWN_TIMEOUT_MS = 20_000;
/** Allows a 50 MB upload on a weak signal; Node's default is 5 minutes. */
const REQUEST_TIMEOUT_MS = HOUR_MS;
/** Longer than a proxy's idle timeout, so that the proxy never reuses a closing connection. */
const KEEP_ALIVE_TIMEOUT_MS = 125_000;
/** All phones reconnect at once after a restart; Node's default is 511. */
const CONNECTION_BACKLOG = 4096;

export interface Stoppable {
  stop(): Promise<void>;
}

interface RunningServer extends Stoppable {
  port: number;
}

export async function startServer(context: Context): Promise<RunningServer> {
  await removeOrphanBlobs(context);
  const httpServer = createServer(
    { requestTimeout: REQUEST_TIMEOUT_MS, keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS },
    createApp(context),
  );
  acceptConnections(context, httpServer);
  httpServer.listen(context.config.port, context.config.host, CONNECTION_BACKLOG);
  await once(httpServer, 'listening');
  const { port } = httpServer.address() as AddressInfo;
  context.logger.info({ host: context.config.host, port }, 'Server is listening');
  return {
    port,
    async stop() {
      const timer = setTimeout(() => httpServer.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
      // A keep-alive connection becomes idle only when its running request ends.
      const idleTimer = setInterval(() => httpServer.closeIdleConnections(), 50);
      // Closing Socket.IO also closes the HTTP server and waits for running requests.
      await context.realtime.io.close();
      clearTimeout(timer);
      clearInterval(idleTimer);
      await context.backgroundTasks.stop();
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
