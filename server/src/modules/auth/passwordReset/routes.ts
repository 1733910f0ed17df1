import { z } from 'zod';
import { definePublicRoute } from '../../../http/route.js';
import { createAddressLimiter, createResetRequestLimiter } from '../rateLimits.js';
import { emailAddressSchema, resetPasswordSchema, sessionSchema } from '../schemas.js';
import { renderExpiredResetPage, renderResetPage } from './content.js';
import { findUserByResetToken, requestPasswordReset, resetPassword } from './service.js';

export const passwordResetRoutes = [
  definePublicRoute({
    method: 'post',
    path: '/auth/forgot-password',
    summary: 'E-mail a reset link. The reply is the same for an unknown address',
    body: emailAddressSchema,
    createMiddleware: context => [createAddressLimiter(context), createResetRequestLimiter()],
    handle: ({ context, body }) => requestPasswordReset(context, body.email),
  }),
  definePublicRoute({
    method: 'post',
    path: '/auth/reset-password',
    summary: 'Set a new password, end all sessions, remove all passkeys and start a session',
    body: resetPasswordSchema,
    reply: sessionSchema,
    createMiddleware: context => [createAddressLimiter(context)],
    handle: ({ context, body }) => resetPassword(context, body),
  }),
  definePublicRoute({
    method: 'get',
    path: '/reset-password/:token',
    summary: 'The page behind the reset e-mail, which opens the app',
    params: z.object({ token: z.string() }),
    replyType: 'text/html',
    handle({ context, params: { token }, response }) {
      if (findUserByResetToken(context, token)) {
        response.send(renderResetPage(context.config, token));
      } else {
        response.status(410).send(renderExpiredResetPage());
      }
    },
  }),
];
