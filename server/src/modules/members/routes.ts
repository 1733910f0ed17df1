import { idParams } from '../../http/fields.js';
import { defineRoute } from '../../http/route.js';
import { requireMember } from './access.js';
import { listContacts, serializeContact } from './contacts.js';
import { listFormerMembers, listMembersFor } from './directory.js';
import { memberListSchema } from './schemas.js';

export const memberRoutes = [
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
      };
    },
  }),
];
