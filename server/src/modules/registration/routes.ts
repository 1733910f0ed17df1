import type { RequestHandler } from 'express';
import { z } from 'zod';
import { HOUR_MS, type Context } from '../../context.js';
import { createRateLimiter } from '../../http/rateLimiter.js';
import { definePublicRoute } from '../../http/route.js';
import { requireUserByResetToken } from '../auth/passwordReset/service.js';
import { createAddressLimiter } from '../auth/rateLimits.js';
import { linkTokenSchema, sessionSchema, signUpSchema, takeoverSchema } from '../auth/schemas.js';
import { listMembershipsOfUser } from '../members/access.js';
import { isInvitedAddress, signUp } from './signUp.js';
import { takeOverAddress } from './takeover.js';

const resetLinkSchema = z.object({
  email: z.string(),
  unconfirmedAccount: z
    .object({ name: z.string(), projectCount: z.int() })
    .nullable()
    .describe('Someone else may have registered the address. Null if it is confirmed'),
});

/** Counts the valid sign-ups from one IP address, except those of invited people. */
function createSignUpLimiter(context: Context): RequestHandler {
  return createRateLimiter({
    windowMs: HOUR_MS,
    limit: context.config.signUpLimitPerHour,
    skip(request) {
      const email = signUpSchema.safeParse(request.body).data?.email;
      return !email || isInvitedAddress(context, email);
    },
    userMessage: 'Too many new accounts from this network. Try again in an hour.',
  });
}

export const registrationRoutes = [
  definePublicRoute({
    method: 'post',
    path: '/auth/signup',
    summary: 'Create an account, mail its confirmation link and start a session',
    body: signUpSchema,
    reply: sessionSchema,
    status: 201,
    createMiddleware: context => [createAddressLimiter(context), createSignUpLimiter(context)],
    handle: ({ context, body }) => signUp(context, body),
  }),
  definePublicRoute({
    method: 'post',
    path: '/auth/reset-password/check',
    summary: "Describe a reset token's account, without consuming the token",
    body: linkTokenSchema,
    reply: resetLinkSchema,
    createMiddleware: context => [createAddressLimiter(context)],
    handle({ context, body }) {
      const { id, email, name, isEmailConfirmed } = requireUserByResetToken(context, body.token);
      const projectCount = listMembershipsOfUser(context, id).length;
      return {
        email: email ?? '',
        unconfirmedAccount: isEmailConfirmed ? null : { name, projectCount },
      };
    },
  }),
  definePublicRoute({
    method: 'post',
    path: '/auth/take-over',
    summary: "Replace a reset token's unconfirmed account with a new one, and start a session",
    body: takeoverSchema,
    reply: sessionSchema,
    status: 201,
    createMiddleware: context => [createAddressLimiter(context)],
    handle: ({ context, body }) => takeOverAddress(context, body),
  }),
];
