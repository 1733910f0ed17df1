import { z } from 'zod';
import { idParams, roleSchema } from '../../http/fields.js';
import { defineRoute } from '../../http/route.js';
import { requireMember } from './access.js';
import { listFormerMembers, listMembers } from './directory.js';
import { memberListSchema, memberParams, memberSchema } from './schemas.js';
import { changeMembership } from './service.js';

export const memberRoutes = [
  defineRoute({
    method: 'get',
    path: '/projects/:id/members',
    summary: "List a project's members and former members",
    params: idParams,
    reply: memberListSchema,
    handle({ context, caller, params }) {
      requireMember(context, params.id, caller.userId);
      return {
        items: listMembers(context, params.id),
        formerMembers: listFormerMembers(context, params.id),
      };
    },
  }),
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
