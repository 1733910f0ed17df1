import { createUnauthorizedError, HttpError } from '../../http/errors.js';

export function createWrongCredentialsError(): HttpError {
  return createUnauthorizedError(
    'email and password match no account',
    "That e-mail and password don't match.",
  );
}

/** Refuses the password that a signed-in user gave in `field`. */
export function createWrongPasswordError(field: string): HttpError {
  return new HttpError(401, {
    code: 'wrong_password',
    message: `${field} does not match the account's password`,
    userMessage: "That isn't your current password.",
    field,
  });
}
