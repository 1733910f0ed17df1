import { z } from 'zod';
import { emailSchema, idParams, idSchema, roleSchema, timestampSchema } from '../../http/fields.js';
import { defineRoute } from '../../http/route.js';
import { projectSchema } from '../projects/schemas.js';
import { acceptInvite, createInvite } from './service.js';

export const inviteRoutes = [
  defineRoute({
    method: 'post',
    path: '/projects/:id/invites',
    summary: 'Invite an e-mail address to a project',
    params: idParams,
    body: z.object({ email: emailSchema, role: roleSchema }),
    reply: z.object({
      id: idSchema,
      email: z.string(),
      role: roleSchema,
      expiresAt: timestampSchema,
      url: z.string(),
    }),
    status: 201,
    handle: ({ context, caller, params, body }) => createInvite(context, caller, params.id, body),
  }),
  defineRoute({
    method: 'post',
    path: '/invites/accept',
    summary: 'Join the project of an invite',
    body: z.object({ token: z.string().max(200) }),
    reply: projectSchema,
    handle: ({ context, caller, body }) => acceptInvite(context, caller, body.token),
  }),
];
