import type { Context } from '../../context.js';
import type { UserRow } from '../../database/tables/auth.js';
import { verifyPassword } from './passwords.js';
import type { LoginInput } from './schemas.js';
import { findUserByEmail } from './users.js';

export interface Authenticator {
  /** Returns the user that the credentials identify, or undefined. */
  verifyCredentials(context: Context, credentials: LoginInput): Promise<UserRow | undefined>;
}

export const passwordAuthenticator: Authenticator = {
  async verifyCredentials(context, { email, password }) {
    const user = findUserByEmail(context, email);
    return (await verifyPassword(user?.passwordHash, password)) ? user : undefined;
  },
};
