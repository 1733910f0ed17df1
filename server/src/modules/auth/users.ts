import { randomUUID } from 'node:crypto';
import { hash } from '@node-rs/argon2';
import { eq } from 'drizzle-orm';
import type { z } from 'zod';
import { getTimestamp, type Context } from '../../context.js';
import { users, type UserRow } from '../../database/tables/auth.js';
import { createNotFoundError, HttpError } from '../../http/errors.js';
import type { SignUpInput, userSchema } from './schemas.js';

export function getAvatarUrl({ id, avatarKey }: Pick<UserRow, 'id' | 'avatarKey'>): string | null {
  return avatarKey && `/users/${id}/avatar/${avatarKey}`;
}

export function serializeUser(user: UserRow): z.infer<typeof userSchema> {
  const { id, email, name, createdAt } = user;
  return { id, email: email ?? '', name, avatarUrl: getAvatarUrl(user), createdAt };
}

export function getUser({ database }: Context, userId: string): UserRow {
  const user = database.select().from(users).where(eq(users.id, userId)).get();
  if (!user) throw createNotFoundError('user', userId);
  return user;
}

export function findUserByEmail({ database }: Context, email: string): UserRow | undefined {
  return database.select().from(users).where(eq(users.email, email)).get();
}

export async function createUser(
  context: Context,
  { email, name, password }: SignUpInput,
): Promise<UserRow> {
  const passwordHash = await hash(password);
  if (findUserByEmail(context, email)) {
    throw new HttpError(409, {
      code: 'email_taken',
      message: `An account with email "${email}" exists`,
      userMessage: 'This e-mail already has an account. Sign in instead.',
      field: 'email',
    });
  }
  const values = { id: randomUUID(), email, name, passwordHash, createdAt: getTimestamp(context) };
  return context.database.insert(users).values(values).returning().get();
}
