import { countCodePoints } from '../src/http/fields.js';
import { limits } from '../src/limits.js';
import type { Authenticator } from '../src/modules/auth/authenticator.js';
import { createUser, findUserByEmail } from '../src/modules/auth/users.js';

/** Signs in any address whose password is long enough, creating the account on first use. */
export const acceptAnyAuthenticator: Authenticator = {
  async verifyCredentials(context, { email, password }) {
    if (countCodePoints(password) < limits.passwordMinLength) return undefined;
    return (
      findUserByEmail(context, email) ??
      createUser(context, { email, password, name: email.split('@')[0]! })
    );
  },
};
