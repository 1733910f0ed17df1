import type { Schemas } from './types';

const UNEXPECTED_ERROR_MESSAGE = 'Something went wrong. Please try again.';

/** An error with a message for the user beside the technical one. */
export class UserFacingError extends Error {
  constructor(
    message: string,
    readonly userMessage: string,
  ) {
    super(message);
  }
}

/** The server did not answer, or the connection stalled. */
export class NetworkError extends UserFacingError {
  constructor(message: string) {
    super(message, 'This needs a connection. Check your signal and try again.');
  }
}

/** The caller aborted the request. */
export class CancellationError extends Error {}

/** The server answered with an error status. */
export class ApiError extends UserFacingError {
  /** Undefined when a proxy answered instead of the server. */
  readonly code: string | undefined;
  readonly field: string | undefined;

  constructor(
    readonly status: number,
    body: unknown,
  ) {
    const details = (body as Partial<Schemas['Error']> | undefined)?.error;
    super(
      details?.message ?? `The request failed with status ${status}`,
      details?.userMessage ?? UNEXPECTED_ERROR_MESSAGE,
    );
    this.code = details?.code;
    this.field = details?.field;
  }
}

export function hasStatus(error: unknown, status: number): error is ApiError {
  return error instanceof ApiError && error.status === status;
}

export function getUserMessage(error: unknown): string {
  return error instanceof UserFacingError ? error.userMessage : UNEXPECTED_ERROR_MESSAGE;
}
