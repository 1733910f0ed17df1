import { definePublicRoute } from '../../http/route.js';
import { associationRoutes } from './associationRoutes.js';
import { confirmationRoutes } from './confirmation/routes.js';
import { createWrongCredentialsError } from './errors.js';
import { passkeyRoutes } from './passkeys/routes.js';
import { passwordResetRoutes } from './passwordReset/routes.js';
import { createAddressLimiter, createFailedSignInLimiter } from './rateLimits.js';
import { loginSchema, refreshTokenSchema, sessionSchema, tokenPairSchema } from './schemas.js';
import { endSession, refreshSession, startSession } from './sessions.js';

export const authRoutes = [
  definePublicRoute({
    method: 'post',
    path: '/auth/login',
    summary: 'Start a session with an e-mail address and a password',
    body: loginSchema,
    reply: sessionSchema,
    createMiddleware: context => [
      createAddressLimiter(context),
      createFailedSignInLimiter(context),
    ],
    async handle({ context, body }) {
      const user = await context.authenticator.verifyCredentials(context, body);
      if (!user) throw createWrongCredentialsError();
      return startSession(context, user);
    },
  }),
  definePublicRoute({
    method: 'post',
    path: '/auth/refresh',
    summary: 'Get a new access token',
    body: refreshTokenSchema,
    reply: tokenPairSchema,
    handle: ({ context, body }) => refreshSession(context, body.refreshToken),
  }),
  definePublicRoute({
    method: 'post',
    path: '/auth/logout',
    summary: 'End a session',
    body: refreshTokenSchema,
    handle: ({ context, body }) => endSession(context, body.refreshToken),
  }),
  ...confirmationRoutes,
  ...passwordResetRoutes,
  ...passkeyRoutes,
  ...associationRoutes,
];
