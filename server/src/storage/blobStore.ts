import { randomUUID } from 'node:crypto';
import { mkdirSync, rmSync, statSync } from 'node:fs';
import { link, mkdir, open, rename, rm, statfs } from 'node:fs/promises';
import path from 'node:path';

export const BLOB_DIRECTORY_NAME = 'blobs';

/** Postpones the removal of blobs that a long reader, such as an export, has yet to open. */
export interface BlobLease {
  /** Returns the blob's size in bytes, or undefined when it is missing. */
  add(key: string): number | undefined;
  release(): Promise<void>;
}

/** Immutable files, addressed by a random key. */
export interface BlobStore {
  /** Returns an unused path for a file that is later stored or removed. */
  createTemporaryPath(): string;
  /** Moves a temporary file into the store. The blob is durable when the promise resolves. */
  store(temporaryPath: string): Promise<string>;
  /** Stores the bytes of `key` under a new key. */
  copy(key: string): Promise<string>;
  getPath(key: string): string;
  remove(key: string): Promise<void>;
  createLease(): BlobLease;
  getDiskSpace(): Promise<{ totalBytes: number; freeBytes: number }>;
}

export function getBlobPath(blobDirectory: string, key: string): string {
  return path.join(blobDirectory, key.slice(0, 2), key);
}

export async function flushToDisk(filePath: string): Promise<void> {
  const handle = await open(filePath, 'r');
  try {
    await handle.sync();
  } finally {
    await handle.close();
  }
}

export class DiskBlobStore implements BlobStore {
  private readonly blobDirectory: string;
  private readonly temporaryDirectory: string;
  private readonly leases = new Set<Set<string>>();
  /** Blobs whose removal is running, or is waiting for a lease. */
  private readonly removedKeys = new Set<string>();

  constructor(dataDirectory: string) {
    this.blobDirectory = path.resolve(dataDirectory, BLOB_DIRECTORY_NAME);
    this.temporaryDirectory = path.resolve(dataDirectory, 'temporary');
    rmSync(this.temporaryDirectory, { recursive: true, force: true });
    mkdirSync(this.temporaryDirectory, { recursive: true });
    mkdirSync(this.blobDirectory, { recursive: true });
  }

  createTemporaryPath(): string {
    return path.join(this.temporaryDirectory, randomUUID());
  }

  async store(temporaryPath: string): Promise<string> {
    await flushToDisk(temporaryPath);
    return this.createBlob(blobPath => rename(temporaryPath, blobPath));
  }

  copy(key: string): Promise<string> {
    // Blobs never change, so a hard link is an independent copy.
    return this.createBlob(blobPath => link(this.getPath(key), blobPath));
  }

  getPath(key: string): string {
    return getBlobPath(this.blobDirectory, key);
  }

  async remove(key: string): Promise<void> {
    this.removedKeys.add(key);
    if ([...this.leases].some(leasedKeys => leasedKeys.has(key))) return;
    await rm(this.getPath(key), { force: true }).finally(() => this.removedKeys.delete(key));
  }

  createLease(): BlobLease {
    const leasedKeys = new Set<string>();
    this.leases.add(leasedKeys);
    return {
      add: key => {
        if (this.removedKeys.has(key)) return undefined;
        leasedKeys.add(key);
        return statSync(this.getPath(key), { throwIfNoEntry: false })?.size;
      },
      release: async () => {
        this.leases.delete(leasedKeys);
        for (const key of leasedKeys) if (this.removedKeys.has(key)) await this.remove(key);
      },
    };
  }

  async getDiskSpace() {
    const { bsize, blocks, bavail } = await statfs(this.blobDirectory);
    return { totalBytes: bsize * blocks, freeBytes: bsize * bavail };
  }

  private async createBlob(createFile: (blobPath: string) => Promise<void>): Promise<string> {
    const key = randomUUID();
    const directory = path.dirname(this.getPath(key));
    const createdDirectory = await mkdir(directory, { recursive: true });
    if (createdDirectory) await flushToDisk(this.blobDirectory);
    await createFile(this.getPath(key));
    await flushToDisk(directory);
    return key;
  }
}
