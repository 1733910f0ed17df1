import { z } from 'zod';

export const errorSchema = z
  .object({
    error: z.object({
      code: z.string(),
      message: z.string().describe('Technical description that names the parameter and value'),
      userMessage: z.string().describe('Text that the app shows'),
      field: z.string().optional().describe('The request field that was refused'),
    }),
  })
  .meta({ id: 'Error' });

type ErrorDetails = z.infer<typeof errorSchema>['error'];

export class HttpError extends Error {
  constructor(
    readonly status: number,
    readonly details: ErrorDetails,
  ) {
    super(details.message);
  }
}

export function createValidationError(field: string, message: string, userMessage: string) {
  return new HttpError(400, { code: 'invalid_input', message, userMessage, field });
}

export function createUnauthorizedError(message: string, userMessage = 'Please sign in again.') {
  return new HttpError(401, { code: 'unauthorized', message, userMessage });
}

export function createForbiddenError(action: string, role: string) {
  return new HttpError(403, {
    code: 'forbidden',
    message: `Role "${role}" is not permitted to perform "${action}" on this resource`,
    userMessage: "Your role in this project doesn't allow that.",
  });
}

export function createNotFoundError(resource: string, id: string) {
  return new HttpError(404, {
    code: 'not_found',
    message: `No ${resource} matches "${id}"`,
    userMessage: 'This is no longer available.',
  });
}

export function createConflictError(code: string, message: string, userMessage: string) {
  return new HttpError(409, { code, message, userMessage });
}

export function createDeletedError(resource: string, id: string) {
  return new HttpError(410, {
    code: 'deleted',
    message: `The ${resource} with id "${id}" is deleted`,
    userMessage: 'This item was deleted',
  });
}

export function createStorageFullError() {
  return new HttpError(507, {
    code: 'storage_full',
    message: 'DATA_DIRECTORY has no free space beyond its reserve',
    userMessage: 'The server has run out of storage space. Tell the person who runs it.',
  });
}
