import { z } from 'zod';
import { idParams, roleSchema } from '../../http/fields.js';
import { defineRoute } from '../../http/route.js';
import { requireMember } from '../members/access.js';
import { listContacts, serializeContact } from '../members/contacts.js';
import { listFormerMembers, listMembers, listMembersFor } from '../members/directory.js';
import { memberListSchema, memberParams, memberSchema } from '../members/schemas.js';
import { getSyncToken } from '../sync/pages.js';
import { changeMembership } from './service.js';

export const roleRoutes = [
  defineRoute({
    method: 'get',
    path: '/projects/:id/members',
    summary: "List a project's members, former members and contacts",
    params: idParams,
    reply: memberListSchema,
    handle({ context, caller, params }) {
      const member = requireMember(context, params.id, caller.userId);
      return {
        items: listMembersFor(context, member),
        formerMembers: listFormerMembers(context, params.id),
        contacts: listContacts(context, params.id).map(row => serializeContact(row, member)),
        syncToken: getSyncToken(context, params.id),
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
