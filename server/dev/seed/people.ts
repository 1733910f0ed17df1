import { hash } from '@node-rs/argon2';
import type { Context } from '../../src/context.js';
import type { Caller } from '../../src/http/route.js';
import { insertUser } from '../../src/modules/auth/users.js';
import logins from './logins.json' with { type: 'json' };

export type People = Record<keyof typeof logins.accounts, Caller>;

export async function createPeople(context: Context): Promise<People> {
  const passwordHash = await hash(logins.password);
  const entries = Object.entries(logins.accounts).map(([key, { name, email }]) => {
    const user = insertUser(context, { name, email, passwordHash, isEmailConfirmed: true });
    return [key, { userId: user.id }];
  });
  return Object.fromEntries(entries) as People;
}
