import { hash, verify } from '@node-rs/argon2';
import type { Context } from '../../context.js';
import type { UserRow } from '../../database/tables/auth.js';
import type { LoginInput } from './schemas.js';
import { findUserByEmail } from './users.js';

export interface Authenticator {
  /** Returns the user that the credentials identify, or undefined. */
  verifyCredentials(context: Context, credentials: LoginInput): Promise<UserRow | undefined>;
}

export const passwordAuthenticator: Authenticator = {
  async verifyCredentials(context, { email, password }) {
    const user = findUserByEmail(context, email);
    if (!user?.passwordHash) {
      // Hashing makes an unknown address take as long as a wrong password.
      await hash(password);
      return undefined;
    }
    return (await verify(user.passwordHash, password)) ? user : undefined;
  },
};
