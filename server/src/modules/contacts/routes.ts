import { createListSchema, idParams } from '../../http/fields.js';
import { defineRoute } from '../../http/route.js';
import { requireMember } from '../members/access.js';
import { listContacts, serializeContact } from '../members/contacts.js';
import { contactSchema } from '../members/schemas.js';
import { contactSuggestionSchema, createContactSchema, updateContactSchema } from './schemas.js';
import { createContact, removeContact, updateContact } from './service.js';
import { listContactSuggestions } from './suggestions.js';

export const contactRoutes = [
  defineRoute({
    method: 'get',
    path: '/projects/:id/contacts',
    summary: "List a project's contacts and invited people",
    params: idParams,
    reply: createListSchema(contactSchema),
    handle({ context, caller, params }) {
      const member = requireMember(context, params.id, caller.userId);
      return { items: listContacts(context, params.id).map(row => serializeContact(row, member)) };
    },
  }),
  defineRoute({
    method: 'post',
    path: '/projects/:id/contacts',
    summary: 'Add a person who has no account, whose id is a valid assigneeId',
    params: idParams,
    body: createContactSchema,
    reply: contactSchema,
    status: 201,
    handle: ({ context, caller, params, body }) => createContact(context, caller, params.id, body),
  }),
  defineRoute({
    method: 'get',
    path: '/projects/:id/contact-suggestions',
    summary: 'List contacts from the other projects in which the caller is a Pro',
    params: idParams,
    reply: createListSchema(contactSuggestionSchema),
    handle: ({ context, caller, params }) => ({
      items: listContactSuggestions(context, caller, params.id),
    }),
  }),
  defineRoute({
    method: 'patch',
    path: '/contacts/:id',
    summary: 'Change the given fields of a contact',
    params: idParams,
    body: updateContactSchema,
    reply: contactSchema,
    handle: ({ context, caller, params, body }) => updateContact(context, caller, params.id, body),
  }),
  defineRoute({
    method: 'delete',
    path: '/contacts/:id',
    summary: 'Remove a contact, end its job link and unassign its open tasks',
    params: idParams,
    handle: ({ context, caller, params }) => removeContact(context, caller, params.id),
  }),
];
