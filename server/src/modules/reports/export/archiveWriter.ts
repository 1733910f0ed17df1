import { createReadStream, type ReadStream } from 'node:fs';
import { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import type { Response } from 'express';
import { ZipFile } from 'yazl';
import type { Context } from '../../../context.js';
import { mapInSlices } from '../../../jobs/timeSlices.js';
import type { BlobLease } from '../../../storage/blobStore.js';

async function* streamTexts(texts: string[]) {
  for (const text of texts) {
    yield Buffer.from(text);
    await yieldToEventLoop();
  }
}

/** Writes a ZIP. Entries are uncompressed, so the total size is known for progress. */
export class ArchiveWriter {
  private readonly zip = new ZipFile();
  private readonly lease: BlobLease;
  private openFile?: ReadStream;

  constructor(private readonly context: Context) {
    this.lease = context.blobStore.createLease();
  }

  /** Returns false for a missing blob. One that is moved or purged from now on is still written. */
  addBlob(archivePath: string, key: string, createdAt: string): boolean {
    const size = this.lease.add(key);
    if (size === undefined) {
      this.context.logger.warn({ key }, 'A blob is missing');
      return false;
    }
    const options = { size, mtime: new Date(createdAt), compress: false };
    this.zip.addReadStreamLazy(archivePath, options, provideStream => {
      this.openFile = createReadStream(this.context.blobStore.getPath(key));
      this.openFile.on('error', error => this.zip.emit('error', error));
      provideStream(null, this.openFile);
    });
    return true;
  }

  addBuffer(archivePath: string, bytes: Buffer): void {
    this.zip.addBuffer(bytes, archivePath, { compress: false });
  }

  /** Adds the concatenation of `texts`, which is never built, because it can be tens of megabytes. */
  async addText(archivePath: string, texts: string[]): Promise<void> {
    let size = 0;
    await mapInSlices(texts, text => (size += Buffer.byteLength(text)));
    this.zip.addReadStreamLazy(archivePath, { size, compress: false }, provideStream =>
      provideStream(null, Readable.from(streamTexts(texts))),
    );
  }

  async send(response: Response): Promise<void> {
    this.zip.on('error', (error: Error) => response.destroy(error));
    // Without ZIP64, yazl predicts 76 bytes too many once the central directory exceeds 64 KB.
    this.zip.end({ forceZip64Format: true, comment: '' }, (totalBytes?: number) =>
      response.setHeader('Content-Length', String(totalBytes)),
    );
    await pipeline(this.zip.outputStream, response);
  }

  close(): Promise<void> {
    this.openFile?.destroy();
    return this.lease.release();
  }
}
