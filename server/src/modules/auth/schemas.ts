import { z } from 'zod';
import {
  countCodePoints,
  createRequiredTextSchema,
  emailSchema,
  idSchema,
  timestampSchema,
} from '../../http/fields.js';
import { limits } from '../../limits.js';

export const userNameSchema = createRequiredTextSchema('Your name', limits.userNameLength);

export const passwordSchema = z
  .string()
  .refine(password => countCodePoints(password) <= limits.passwordLength, {
    error: `Use ${limits.passwordLength} characters or fewer.`,
  });

export const newPasswordSchema = passwordSchema.refine(
  password => countCodePoints(password) >= limits.passwordMinLength,
  { error: `Use at least ${limits.passwordMinLength} characters.` },
);

export const userSchema = z
  .object({
    id: idSchema,
    email: z.string(),
    isEmailConfirmed: z.boolean(),
    name: z.string(),
    phone: z.string().nullable(),
    avatarUrl: z.string().nullable().describe('A path on this server'),
    companyName: z.string().nullable(),
    companyLogoUrl: z.string().nullable().describe('A path on this server'),
    createdAt: timestampSchema,
  })
  .meta({ id: 'User' });

export const tokenPairSchema = z.object({ accessToken: z.string(), refreshToken: z.string() });
export const sessionSchema = tokenPairSchema.extend({ user: userSchema }).meta({ id: 'Session' });
export const signUpSchema = z.object({
  email: emailSchema,
  password: newPasswordSchema,
  name: userNameSchema,
  inviteToken: z.string().max(200).optional().describe('A mailed invite confirms the address'),
});
export const loginSchema = z.object({ email: emailSchema, password: passwordSchema });
export const refreshTokenSchema = z.object({ refreshToken: z.string().max(200) });
export const emailAddressSchema = z.object({ email: emailSchema });
export const linkTokenSchema = z.object({ token: z.string().max(200) });
export const resetPasswordSchema = linkTokenSchema.extend({ password: newPasswordSchema });
export const takeoverSchema = resetPasswordSchema.extend({ name: userNameSchema });

export type ResetPasswordInput = z.infer<typeof resetPasswordSchema>;
export type SignUpInput = z.infer<typeof signUpSchema>;
export type LoginInput = z.infer<typeof loginSchema>;
