import { rm } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import type { Request, Response } from 'express';
import multer from 'multer';
import type { Context } from '../../context.js';
import { createValidationError, HttpError } from '../../http/errors.js';
import { limits } from '../../limits.js';

export interface ReceivedFile {
  temporaryPath: string;
  originalName: string;
}

function toUploadError(error: unknown): unknown {
  if (error instanceof multer.MulterError && error.code === 'LIMIT_FILE_SIZE') {
    return new HttpError(413, {
      code: 'file_too_large',
      message: `file exceeds ${limits.fileBytes} bytes`,
      userMessage: 'Files must be 50 MB or smaller',
    });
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
    await rm(temporaryPath, { force: true });
  }
}
