import type { Response } from 'express';
import type { UserRow } from '../../../database/tables/auth.js';
import { definePublicRoute, defineRoute } from '../../../http/route.js';
import { renderHtml } from '../../../pages/layout.js';
import { createAddressLimiter, createConfirmationRequestLimiter } from '../rateLimits.js';
import { linkTokenSchema } from '../schemas.js';
import { confirmedPage, createConfirmationPage, expiredConfirmationPage } from './content.js';
import { confirmEmail, findUserByConfirmationToken, resendConfirmationLink } from './service.js';

function sendConfirmationPage(response: Response, user: UserRow | undefined): void {
  if (!user) response.status(410).send(renderHtml(expiredConfirmationPage));
  else if (user.isEmailConfirmed) response.send(renderHtml(confirmedPage));
  else response.send(renderHtml(createConfirmationPage(user.name)));
}

export const confirmationRoutes = [
  definePublicRoute({
    method: 'post',
    path: '/auth/verify-email',
    summary: 'Confirm an e-mail address with the token of its mailed link',
    body: linkTokenSchema,
    createMiddleware: context => [createAddressLimiter(context)],
    handle: ({ context, body }) => confirmEmail(context, body.token),
  }),
  defineRoute({
    method: 'post',
    path: '/me/confirmation-link',
    summary: "E-mail another confirmation link to the caller's unconfirmed address",
    createMiddleware: () => [createConfirmationRequestLimiter()],
    handle: ({ context, caller }) => resendConfirmationLink(context, caller),
  }),
  definePublicRoute({
    method: 'get',
    path: '/verify-email/:token',
    summary: 'The page behind the confirmation e-mail. Opening it changes nothing',
    params: linkTokenSchema,
    replyType: 'text/html',
    handle: ({ context, params: { token }, response }) =>
      sendConfirmationPage(response, findUserByConfirmationToken(context, token)),
  }),
  definePublicRoute({
    method: 'post',
    path: '/verify-email/:token',
    summary: "Confirm an e-mail address from that page's form",
    params: linkTokenSchema,
    replyType: 'text/html',
    handle({ context, params: { token }, response }) {
      if (findUserByConfirmationToken(context, token)) confirmEmail(context, token);
      sendConfirmationPage(response, findUserByConfirmationToken(context, token));
    },
  }),
];
