import { Blob } from 'node:buffer';

/** Android's AsyncStorage cannot read a larger value. */
const MAX_READABLE_LENGTH = 2 * 1024 * 1024;

export class MemoryKeyValueStore {
  entries = new Map();

  async getMany(keys) {
    const oversizedKey = keys.find(key => this.entries.get(key)?.length > MAX_READABLE_LENGTH);
    if (oversizedKey) throw new Error(`The value of "${oversizedKey}" is too large to read`);
    return Object.fromEntries(keys.map(key => [key, this.entries.get(key) ?? null]));
  }

  async setMany(entries) {
    for (const [key, value] of Object.entries(entries)) this.entries.set(key, value);
  }

  async removeMany(keys) {
    for (const key of keys) this.entries.delete(key);
  }

  async getAllKeys() {
    return [...this.entries.keys()];
  }
}

export class MemorySecretStore {
  secret = null;

  async read() {
    return this.secret;
  }

  async write(secret) {
    this.secret = secret;
  }

  async clear() {
    this.secret = null;
  }
}

function createReply(response, body) {
  return { status: response.status, body, getHeader: name => response.headers.get(name) };
}

/** Stores files as buffers, and transfers them with the global `fetch`. */
export class MemoryFileStore {
  files = new Map();
  /** Picked files by URI, as the system holds them before `importFile`. */
  temporaryFiles = new Map();

  async importFile(sourceUri, path) {
    this.files.set(path, this.temporaryFiles.get(sourceUri));
    this.temporaryFiles.delete(sourceUri);
    return this.files.get(path).length;
  }

  async getUri(path) {
    return this.files.has(path) ? `memory://${path}` : null;
  }

  async remove(path) {
    for (const key of this.files.keys()) {
      if (key === path || key.startsWith(`${path}/`)) this.files.delete(key);
    }
  }

  async download({ url, headers, path, signal, verifyContent }) {
    const response = await fetch(url, { headers, signal });
    if (response.status !== 200) return createReply(response, await response.text());
    const content = Buffer.from(await response.arrayBuffer());
    verifyContent(createReply(response, ''), content.length);
    this.files.set(path, content);
    return createReply(response, '');
  }

  async upload({ url, headers, path, fields, signal }) {
    const body = new FormData();
    for (const [name, value] of Object.entries(fields)) body.append(name, value);
    body.append('file', new Blob([this.files.get(path)]), 'file');
    const response = await fetch(url, { method: 'POST', headers, body, signal });
    return createReply(response, await response.text());
  }
}

export class MemoryLogger {
  entries = [];

  logError(event, error) {
    this.entries.push({ event, error });
  }

  async readLog() {
    return this.entries.map(({ event }) => event).join('\n');
  }
}

/** Returns the core services of one phone, held in memory. */
export function createMemoryServices(serverUrl) {
  return {
    serverUrl,
    storage: new MemoryKeyValueStore(),
    secrets: new MemorySecretStore(),
    files: new MemoryFileStore(),
    logger: new MemoryLogger(),
    connectivity: { subscribe: () => () => {} },
  };
}
