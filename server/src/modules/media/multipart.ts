import path from 'node:path';
import { finished } from 'node:stream/promises';
import { promisify } from 'node:util';
import type { Request, Response } from 'express';
import multer from 'multer';
import type { Context } from '../../context.js';
import { createValidationError, HttpError } from '../../http/errors.js';
import { limits } from '../../limits.js';
import { removeTemporaryFile } from '../images/temporaryFiles.js';

export interface ReceivedFile {
  temporaryPath: string;
  originalName: string;
}

/** Far exceeds the size of the text fields and part headers that accompany a file. */
const MAX_MULTIPART_OVERHEAD_BYTES = 1024 * 1024;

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
  if (isSystemError) return error;
  return createValidationError(
    'file',
    `The multipart body is invalid: ${String(error)}`,
    "The upload didn't arrive whole. Please try again.",
  );
}

/** Streams the `file` part to a temporary file, passes it to `use`, and then removes it. */
export async function withReceivedFile<Result>(
  { context, request, response }: { context: Context; request: Request; response: Response },
  use: (file: ReceivedFile, fields: unknown) => Promise<Result>,
): Promise<Result> {
  await checkContentLength(request, response);
  const temporaryPath = context.blobStore.createTemporaryPath();
  const readBody = multer({
    storage: multer.diskStorage({
      destination: (_request, _file, callback) => callback(null, path.dirname(temporaryPath)),
      filename: (_request, _file, callback) => callback(null, path.basename(temporaryPath)),
    }),
    defParamCharset: 'utf8',
    limits: { fileSize: limits.fileBytes, files: 1, fields: 20, fieldSize: 4096 },
  }).single('file');
  try {
    await promisify(readBody)(request, response).catch((error: unknown) => {
      throw toUploadError(error);
    });
    if (!request.file)
      throw createValidationError('file', 'The "file" part is missing', 'Choose a file to upload.');
    return await use({ temporaryPath, originalName: request.file.originalname }, request.body);
  } finally {
    await removeTemporaryFile(temporaryPath);
  }
}
