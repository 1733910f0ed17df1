import type { Context } from '../../src/context.js';
import type { Caller } from '../../src/http/route.js';
import { createUser } from '../../src/modules/auth/users.js';
import logins from './logins.json' with { type: 'json' };

export type People = Record<keyof typeof logins.accounts, Caller>;

export async function createPeople(context: Context): Promise<People> {
  const entries = Object.entries(logins.accounts).map(async ([key, { name, email }]) => {
    const user = await createUser(context, { name, email, password: logins.password });
    return [key, { userId: user.id }];
  });
  return Object.fromEntries(await Promise.all(entries)) as People;
}
