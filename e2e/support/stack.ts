import { findFreePort, ServerProcess } from '../../dev/testing/serverProcess';

/** Starts the real server and serves the built preview in front of it, on free ports. */
export async function startStack(environment = {}) {
  const [{ preview }, { createProxy }] = await Promise.all([
    import('vite'),
    import('../../vite.config.mjs'),
  ]);
  const port = await findFreePort();
  const server = await new ServerProcess({ PREVIEW_PORT: port, ...environment }).start();
  const previewServer = await preview({
    logLevel: 'silent',
    preview: { port, proxy: createProxy(server.port) },
  });
  return {
    server,
    appUrl: `http://localhost:${port}/app/`,
    async stop() {
      await server.dispose();
      await previewServer.close();
    },
  };
}
