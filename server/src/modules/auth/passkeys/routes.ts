import { createListSchema, idParams } from '../../../http/fields.js';
import { definePublicRoute, defineRoute } from '../../../http/route.js';
import { createAddressLimiter } from '../rateLimits.js';
import { sessionSchema } from '../schemas.js';
import {
  assertionSchema,
  attestationSchema,
  creationOptionsSchema,
  passkeySchema,
  requestOptionsSchema,
} from './schemas.js';
import {
  addPasskey,
  issueCreationOptions,
  issueRequestOptions,
  listPasskeys,
  removePasskey,
  signInWithPasskey,
} from './service.js';

export const passkeyRoutes = [
  definePublicRoute({
    method: 'post',
    path: '/auth/passkey/options',
    summary: 'Get a single-use challenge for signing in with a passkey',
    reply: requestOptionsSchema,
    createMiddleware: context => [createAddressLimiter(context)],
    handle: ({ context }) => issueRequestOptions(context),
  }),
  definePublicRoute({
    method: 'post',
    path: '/auth/passkey',
    summary: 'Start a session with a passkey',
    body: assertionSchema,
    reply: sessionSchema,
    createMiddleware: context => [createAddressLimiter(context)],
    handle: ({ context, body }) => signInWithPasskey(context, body),
  }),
  defineRoute({
    method: 'get',
    path: '/me/passkeys',
    summary: "List the caller's passkeys",
    reply: createListSchema(passkeySchema),
    handle: ({ context, caller }) => ({ items: listPasskeys(context, caller.userId) }),
  }),
  defineRoute({
    method: 'post',
    path: '/me/passkeys/options',
    summary: 'Get a single-use challenge for adding a passkey',
    reply: creationOptionsSchema,
    handle: ({ context, caller }) => issueCreationOptions(context, caller.userId),
  }),
  defineRoute({
    method: 'post',
    path: '/me/passkeys',
    summary: 'Add a passkey',
    body: attestationSchema,
    reply: passkeySchema,
    status: 201,
    handle: ({ context, caller, body }) => addPasskey(context, caller, body),
  }),
  defineRoute({
    method: 'delete',
    path: '/me/passkeys/:id',
    summary: "Remove one of the caller's passkeys",
    params: idParams,
    handle: ({ context, caller, params }) => removePasskey(context, caller, params.id),
  }),
];
