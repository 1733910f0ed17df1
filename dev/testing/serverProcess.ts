import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

const SERVER_DIRECTORY = path.resolve('server');
const POLL_INTERVAL_MS = 100;

export async function findFreePort() {
  const listener = createServer().listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const { port } = listener.address();
  await once(listener.close(), 'close');
  return port;
}

/** The real server, started from its development entry in a child process on a temporary directory. */
export class ServerProcess {
  dataDirectory = mkdtempSync(path.join(tmpdir(), 'kingpost-server-'));

  constructor(private environment = {}) {}

  get url() {
    return `http://127.0.0.1:${this.port}`;
  }

  async start() {
    this.port ??= await findFreePort();
    this.mailPagePort ??= await findFreePort();
    this.child = spawn(process.execPath, ['--import', 'tsx', 'dev/main.ts'], {
      cwd: SERVER_DIRECTORY,
      stdio: ['ignore', 'inherit', 'inherit'],
      env: {
        ...process.env,
        HOST: '127.0.0.1',
        PORT: this.port,
        MAIL_PAGE_PORT: this.mailPagePort,
        DATA_DIRECTORY: this.dataDirectory,
        SEED: 'false',
        ...this.environment,
      },
    });
    while (!(await fetch(`${this.url}/health`).catch(() => undefined))) {
      if (this.child.exitCode !== null)
        throw new Error(`The server exited with code ${this.child.exitCode}`);
      await sleep(POLL_INTERVAL_MS);
    }
    return this;
  }

  async stop(signal = 'SIGTERM') {
    if (this.child.kill(signal)) await once(this.child, 'exit');
  }

  async restart() {
    await this.stop();
    await this.start();
  }

  async dispose() {
    await this.stop('SIGKILL');
    rmSync(this.dataDirectory, { recursive: true, force: true });
  }

  /** Lists the messages that reached the SMTP catcher for an address. */
  async listMail(address) {
    const messages = await (await fetch(`http://127.0.0.1:${this.mailPagePort}/messages`)).json();
    return messages.filter(message => message.to === address);
  }
}
