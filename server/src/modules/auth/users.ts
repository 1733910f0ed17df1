import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import type { z } from 'zod';
import { getTimestamp, type Context } from '../../context.js';
import { users, type UserRow } from '../../database/tables/auth.js';
import { createNotFoundError } from '../../http/errors.js';
import type { userSchema } from './schemas.js';

export function getAvatarUrl({ id, avatarKey }: Pick<UserRow, 'id' | 'avatarKey'>): string | null {
  return avatarKey && `/users/${id}/avatar/${avatarKey}`;
}

export function serializeUser(user: UserRow): z.infer<typeof userSchema> {
  const { id, email, isEmailConfirmed, name, phone, createdAt } = user;
  return {
    id,
    email: email ?? '',
    isEmailConfirmed,
    name,
    phone,
    avatarUrl: getAvatarUrl(user),
    companyName: user.companyName,
    companyLogoUrl: user.companyLogoKey && `/me/company-logo/${user.companyLogoKey}`,
    createdAt,
  };
}

export function getUser({ database }: Context, userId: string): UserRow {
  const user = database.select().from(users).where(eq(users.id, userId)).get();
  if (!user) throw createNotFoundError('user', userId);
  return user;
}

export function findUserByEmail({ database }: Context, email: string): UserRow | undefined {
  return database.select().from(users).where(eq(users.email, email)).get();
}

export function insertUser(
  context: Context,
  account: Pick<UserRow, 'email' | 'isEmailConfirmed' | 'name' | 'passwordHash'>,
): UserRow {
  const values = { ...account, id: randomUUID(), createdAt: getTimestamp(context) };
  return context.database.insert(users).values(values).returning().get();
}
