import type { ErrorRequestHandler, Response } from 'express';
import type { Logger } from 'pino';
import { z } from 'zod';
import { RepeatedRequestError } from '../database/write.js';
import { limits } from '../limits.js';
import { createStorageFullError, HttpError } from './errors.js';

/** The shape of the 4xx errors that Express and its body parser raise. */
const requestErrorSchema = z.object({ status: z.number().min(400).max(499), message: z.string() });
/** How `sendFile` reports a missing blob. Its message holds the server's path. */
const missingBlobErrorSchema = z.object({ status: z.literal(404), code: z.literal('ENOENT') });
const diskFullErrorSchema = z.object({ code: z.enum(['ENOSPC', 'EDQUOT', 'SQLITE_FULL']) });

function toHttpError(error: unknown): HttpError {
  if (error instanceof HttpError) return error;
  if (missingBlobErrorSchema.safeParse(error).success) {
    return new HttpError(404, {
      code: 'blob_missing',
      message: "The file's content is missing from DATA_DIRECTORY",
      userMessage: 'This file is missing from the server. Tell the person who runs it.',
    });
  }
  const requestError = requestErrorSchema.safeParse(error).data;
  if (requestError?.status === 413) {
    return new HttpError(413, {
      code: 'body_too_large',
      message: `The JSON body exceeds ${limits.jsonBodyBytes} bytes`,
      userMessage: 'That is too much to send at once. The limit is 256 KB.',
    });
  }
  if (requestError) {
    return new HttpError(requestError.status, {
      code: 'invalid_request',
      message: requestError.message,
      userMessage: "The server couldn't read that request.",
    });
  }
  if (diskFullErrorSchema.safeParse(error).success) return createStorageFullError();
  return new HttpError(500, {
    code: 'internal_error',
    message: 'Unexpected error; the server log has the details',
    userMessage: 'Something went wrong on our side. Please try again.',
  });
}

function sendJsonError({ details }: HttpError, response: Response): void {
  response.type('json').json({ error: details });
}

export function createErrorHandler(logger: Logger, sendError = sendJsonError): ErrorRequestHandler {
  return (error: unknown, request, response, _next) => {
    if (response.headersSent || response.destroyed) {
      logger.warn({ err: error, requestId: request.id }, 'Reply was interrupted');
      return void response.destroy();
    }
    if (error instanceof RepeatedRequestError) return void response.status(204).end();
    const httpError = toHttpError(error);
    const { status, details } = httpError;
    if (status >= 500) logger.error({ err: error, requestId: request.id }, 'Request failed');
    if (details.code === 'blob_missing') logger.warn({ err: error }, 'A blob is missing');
    response.removeHeader('Content-Disposition');
    sendError(httpError, response.status(status).set('Cache-Control', 'no-store'));
  };
}
