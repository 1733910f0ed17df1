import { idParams } from '../../http/fields.js';
import { defineRoute } from '../../http/route.js';
import { requireMember } from './access.js';
import { listFormerMembers, listMembers } from './directory.js';
import { memberListSchema } from './schemas.js';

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
];
