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

/** The server did not answer, the connection stalled, or something else answered in its place. */
export class NetworkError extends UserFacingError {
  constructor(
    message: string,
    userMessage = 'This needs a connection. Check your signal and try again.',
  ) {
    super(message, userMessage);
  }
}

/** The server's API is newer than this app supports. As without a connection, nothing is lost. */
export class UpdateRequiredError extends NetworkError {
  constructor(serverVersion: string) {
    super(
      `The app does not support server version ${serverVersion}`,
      'Update Kingpost to continue. Your work is saved on this phone.',
    );
  }
}

/** The refresh token cannot be read for now, as while the phone is locked after a restart. */
export class CredentialError extends Error {}

/** The system suspended the app during a transfer, which is no fault of the file or the server. */
export class SuspensionError extends NetworkError {}

/** The caller aborted the request. */
export class CancellationError extends Error {}

/** The server answered with an error status. */
export class ApiError extends UserFacingError {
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
