import { z } from 'zod';
import { createTextSchema, idSchema, phoneSchema } from '../../http/fields.js';
import { limits } from '../../limits.js';
import { newPasswordSchema, passwordSchema, userNameSchema } from '../auth/schemas.js';
import { memberSchema } from '../members/schemas.js';

export const updateProfileSchema = z.object({
  name: userNameSchema.optional(),
  companyName: createTextSchema('The company name', limits.companyNameLength)
    .transform(name => name || null)
    .nullish(),
  phone: phoneSchema.transform(phone => phone || null).nullish(),
});
export const avatarUploadSchema = z.object({ file: z.string().meta({ format: 'binary' }) });
export const avatarParams = z.object({ id: z.string(), key: z.string() });
export const changePasswordSchema = z.object({
  currentPassword: passwordSchema,
  newPassword: newPasswordSchema,
});
export const deleteAccountSchema = z.object({ password: passwordSchema });

export const soleProProjectSchema = z
  .object({ id: idSchema, name: z.string(), otherMembers: z.array(memberSchema) })
  .meta({ id: 'SoleProProject' });

export type ChangePasswordInput = z.infer<typeof changePasswordSchema>;
