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

interface Exchange {
  context: Context;
  request: Request;
  response: Response;
}

/** The name of the parts that hold files, and how many of them a request may have. */
interface FilePart {
  name: string;
  maxCount: number;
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
async function checkContentLength(
  request: Request,
  response: Response,
  fileCount: number,
): Promise<void> {
  const contentLength = Number(request.get('Content-Length') ?? 0);
  if (contentLength <= limits.fileBytes * fileCount + MAX_MULTIPART_OVERHEAD_BYTES) return;
  // Closing a connection with unread bytes resets it, which can discard the reply.
  if (!response.shouldKeepAlive) await finished(request.resume());
  throw createFileSizeError();
}

function toUploadError(error: unknown, { name, maxCount }: FilePart): unknown {
  if (error instanceof multer.MulterError && error.code === 'LIMIT_FILE_COUNT') {
    return createValidationError(
      name,
      `The multipart body has more than ${maxCount} files`,
      `Choose up to ${maxCount} at a time.`,
    );
  }
  if (error instanceof multer.MulterError && error.code === 'LIMIT_FILE_SIZE') {
    return createFileSizeError();
  }
  const isSystemError = error instanceof Error && 'syscall' in error;
  if (isSystemError || error instanceof HttpError) return error;
  return createValidationError(
    name,
    `The multipart body is invalid: ${String(error)}`,
    "The upload didn't arrive whole. Please try again.",
  );
}

/** Writes each file part to the path that `addFile` returns, and fails when the disk reaches its reserve meanwhile. */
function createStorage(context: Context, addFile: (name: string) => string): multer.StorageEngine {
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
      pipeline(checkFreeSpace(chunks), createWriteStream(addFile(file.originalname))).then(
        () => callback(null, {}),
        callback,
      );
    },
    // `withReceivedFiles` removes the file.
    _removeFile: (_request, _file, callback) => callback(null),
  };
}

/** Streams the file parts to temporary files, passes them to `use`, and then removes them. */
export async function withReceivedFiles<Result>(
  { context, request, response }: Exchange,
  part: FilePart,
  use: (files: ReceivedFile[], fields: unknown) => Promise<Result>,
): Promise<Result> {
  await checkContentLength(request, response, part.maxCount);
  const signal = createDisconnectSignal(response);
  const files: ReceivedFile[] = [];
  const storage = createStorage(context, originalName => {
    const temporaryPath = context.blobStore.createTemporaryPath();
    files.push({ temporaryPath, originalName, signal });
    return temporaryPath;
  });
  const readBody = multer({
    storage,
    defParamCharset: 'utf8',
    limits: { fileSize: limits.fileBytes, files: part.maxCount, fields: 20, fieldSize: 4096 },
  }).array(part.name);
  try {
    // Node destroys the socket when it is inactive for this long.
    request.setTimeout(INACTIVITY_TIMEOUT_MS);
    await promisify(readBody)(request, response).catch((error: unknown) => {
      throw toUploadError(error, part);
    });
    request.setTimeout(0);
    return await use(files, request.body);
  } finally {
    for (const { temporaryPath } of files) await removeTemporaryFile(temporaryPath);
  }
}

/** `withReceivedFiles` for the one required part named `file`. */
export function withReceivedFile<Result>(
  exchange: Exchange,
  use: (file: ReceivedFile, fields: unknown) => Promise<Result>,
): Promise<Result> {
  return withReceivedFiles(exchange, { name: 'file', maxCount: 1 }, ([file], fields) => {
    if (!file)
      throw createValidationError('file', 'The "file" part is missing', 'Choose a file to upload.');
    return use(file, fields);
  });
}
