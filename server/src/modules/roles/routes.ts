import { z } from 'zod';
import { roleSchema } from '../../http/fields.js';
import { defineRoute } from '../../http/route.js';
import { listMembers } from '../members/directory.js';
import { memberParams, memberSchema } from '../members/schemas.js';
import { changeMembership } from './service.js';

export const roleRoutes = [
  defineRoute({
    method: 'patch',
    path: '/projects/:id/members/:userId',
    summary: "Change a member's role",
    params: memberParams,
    body: z.object({ role: roleSchema }),
    reply: memberSchema,
    handle({ context, caller, params, body }) {
      changeMembership(context, caller, params.id, params.userId, body.role);
      return listMembers(context, params.id).find(member => member.userId === params.userId)!;
    },
  }),
  defineRoute({
    method: 'delete',
    path: '/projects/:id/members/:userId',
    summary: 'Remove a member, or leave the project',
    params: memberParams,
    handle: ({ context, caller, params }) =>
      changeMembership(context, caller, params.id, params.userId, null),
  }),
];
