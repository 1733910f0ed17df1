import { createWriteStream } from 'node:fs';
import { finished, pipeline } from 'node:stream/promises';
import { promisify } from 'node:util';
import type { Request, Response } from 'express';
import multer from 'multer';
import { MINUTE_MS, type Context } from '../../context.js';
import { createDisconnectSignal } from '../../http/disconnection.js';
import { createValidationError, HttpError } from '../../http/errors.js';
import { limits } from '../../limits.js';
import { assertFreeSpace } from '../../storage/freeSpace.js';
import { removeTemporaryFile } from '../images/temporaryFiles.js';

export interface ReceivedFile {
  temporaryPath: string;
  originalName: string;
  /** Aborts when the uploader disconnects. */
  signal?: AbortSignal;
}

/** Far exceeds the size of the text fields and part headers that accompany a file. */
const MAX_MULTIPART_OVERHEAD_BYTES = 1024 * 1024;
const FREE_SPACE_CHECK_INTERVAL_BYTES = 1024 * 1024;
const INACTIVITY_TIMEOUT_MS = MINUTE_MS;

function createFileSizeError(): HttpError {
  return new HttpError(413, {
    code: 'file_too_large',
    message: `file exceeds ${limits.fileBytes} bytes`,
    userMessage: 'Files must be 50 MB or smaller',
  });
}

/** Throws 413, without storing the body, when Content-Length proves that the file is too large. */
async function checkContentLength(request: Request, response: Response): Promise<void> {
  const contentLength = Number(request.get('Content-Length') ?? 0);
  if (contentLength <= limits.fileBytes + MAX_MULTIPART_OVERHEAD_BYTES) return;
  // Closing a connection with unread bytes resets it, which can discard the reply.
  if (!response.shouldKeepAlive) await finished(request.resume());
  throw createFileSizeError();
}

function toUploadError(error: unknown): unknown {
  if (error instanceof multer.MulterError && error.code === 'LIMIT_FILE_SIZE') {
    return createFileSizeError();
  }
  const isSystemError = error instanceof Error && 'syscall' in error;
  if (isSystemError || error instanceof HttpError) return error;
  return createValidationError(
    'file',
    `The multipart body is invalid: ${String(error)}`,
    "The upload didn't arrive whole. Please try again.",
  );
}

/** Writes a file part to `filePath`, and fails when the disk reaches its reserve meanwhile. */
function createStorage(context: Context, filePath: string): multer.StorageEngine {
  async function* checkFreeSpace(chunks: AsyncIterable<Buffer>) {
    let uncheckedBytes = Infinity;
    for await (const chunk of chunks) {
      if (uncheckedBytes >= FREE_SPACE_CHECK_INTERVAL_BYTES) {
        await assertFreeSpace(context);
        uncheckedBytes = 0;
      }
      uncheckedBytes += chunk.length;
      yield chunk;
    }
  }
  return {
    _handleFile(_request, file, callback) {
      // Multer would report a destroyed part in place of the error that stopped the write.
      const chunks = file.stream.iterator({ destroyOnReturn: false });
      pipeline(checkFreeSpace(chunks), createWriteStream(filePath)).then(
        () => callback(null, {}),
        callback,
      );
    },
    // `withReceivedFile` removes the file.
    _removeFile: (_request, _file, callback) => callback(null),
  };
}

/** Streams the `file` part to a temporary file, passes it to `use`, and then removes it. */
export async function withReceivedFile<Result>(
  { context, request, response }: { context: Context; request: Request; response: Response },
  use: (file: ReceivedFile, fields: unknown) => Promise<Result>,
): Promise<Result> {
  await checkContentLength(request, response);
  const signal = createDisconnectSignal(response);
  const temporaryPath = context.blobStore.createTemporaryPath();
  const readBody = multer({
    storage: createStorage(context, temporaryPath),
    defParamCharset: 'utf8',
    limits: { fileSize: limits.fileBytes, files: 1, fields: 20, fieldSize: 4096 },
  }).single('file');
  try {
    // Node destroys the socket when it is inactive for this long.
    request.setTimeout(INACTIVITY_TIMEOUT_MS);
    await promisify(readBody)(request, response).catch((error: unknown) => {
      throw toUploadError(error);
    });
    request.setTimeout(0);
    if (!request.file)
      throw createValidationError('file', 'The "file" part is missing', 'Choose a file to upload.');
    const originalName = request.file.originalname;
    return await use({ temporaryPath, originalName, signal }, request.body);
  } finally {
    await removeTemporaryFile(temporaryPath);
  }
}
