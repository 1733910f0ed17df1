import { hash } from '@node-rs/argon2';
import { countCodePoints } from '../src/http/fields.js';
import { limits } from '../src/limits.js';
import type { Authenticator } from '../src/modules/auth/authenticator.js';
import { findUserByEmail, insertUser } from '../src/modules/auth/users.js';

/** Signs in any address whose password is long enough, creating the account on first use. */
export const acceptAnyAuthenticator: Authenticator = {
  async verifyCredentials(context, { email, password }) {
    if (countCodePoints(password) < limits.passwordMinLength) return undefined;
    const account = { email, name: email.split('@')[0]!, passwordHash: await hash(password) };
    return (
      findUserByEmail(context, email) ?? insertUser(context, { ...account, isEmailConfirmed: true })
    );
  },
};
