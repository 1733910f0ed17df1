import { createListSchema, idParams } from '../../http/fields.js';
import { definePublicRoute, defineRoute } from '../../http/route.js';
import { renderHtml } from '../../pages/layout.js';
import { projectSchema } from '../projects/schemas.js';
import { acceptInvite, acceptReceivedInvite } from './acceptance.js';
import { createInvitePage } from './content.js';
import { getInviteSummary, previewInvite } from './preview.js';
import { listReceivedInvites } from './received.js';
import {
  createInviteSchema,
  invitePreviewSchema,
  inviteSchema,
  inviteSuggestionSchema,
  inviteTokenSchema,
  inviteWithUrlSchema,
  receivedInviteSchema,
} from './schemas.js';
import { createInvite, listInvites, resendInvite, revokeInvite, shareInvite } from './service.js';
import { listInviteSuggestions } from './suggestions.js';

const pageStatusCodes = {
  pending: 200,
  accepted: 410,
  expired: 410,
  revoked: 410,
  replaced: 410,
  unknown: 404,
};

export const inviteRoutes = [
  defineRoute({
    method: 'get',
    path: '/projects/:id/invites',
    summary: "List a project's pending and expired invites",
    params: idParams,
    reply: createListSchema(inviteSchema),
    handle: ({ context, caller, params }) => ({ items: listInvites(context, caller, params.id) }),
  }),
  defineRoute({
    method: 'post',
    path: '/projects/:id/invites',
    summary: 'Invite an e-mail address to a project, or resend its open invite',
    params: idParams,
    body: createInviteSchema,
    reply: inviteWithUrlSchema,
    status: 201,
    handle: ({ context, caller, params, body }) => createInvite(context, caller, params.id, body),
  }),
  defineRoute({
    method: 'get',
    path: '/projects/:id/invite-suggestions',
    summary: 'List people from the other projects in which the caller is a Pro',
    params: idParams,
    reply: createListSchema(inviteSuggestionSchema),
    handle: ({ context, caller, params }) => ({
      items: listInviteSuggestions(context, caller, params.id),
    }),
  }),
  defineRoute({
    method: 'post',
    path: '/invites/:id/resend',
    summary: 'Send an invite again with a new link and 7 more days',
    params: idParams,
    reply: inviteWithUrlSchema,
    handle: ({ context, caller, params }) => resendInvite(context, caller, params.id),
  }),
  defineRoute({
    method: 'post',
    path: '/invites/:id/share',
    summary: 'Issue another link to an invite without sending an e-mail',
    params: idParams,
    reply: inviteWithUrlSchema,
    handle: ({ context, caller, params }) => shareInvite(context, caller, params.id),
  }),
  defineRoute({
    method: 'delete',
    path: '/invites/:id',
    summary: 'Revoke an invite',
    params: idParams,
    handle: ({ context, caller, params }) => revokeInvite(context, caller, params.id),
  }),
  definePublicRoute({
    method: 'post',
    path: '/invites/preview',
    summary: 'Describe the invite of a token without consuming it',
    body: inviteTokenSchema,
    reply: invitePreviewSchema,
    handle: ({ context, body }) => previewInvite(context, body.token),
  }),
  defineRoute({
    method: 'post',
    path: '/invites/accept',
    summary: 'Join the project of an invite',
    body: inviteTokenSchema,
    reply: projectSchema,
    handle: ({ context, caller, body }) => acceptInvite(context, caller, body.token),
  }),
  defineRoute({
    method: 'get',
    path: '/me/invites',
    summary: "List the pending invites to the caller's address, once it is confirmed",
    reply: createListSchema(receivedInviteSchema),
    handle: ({ context, caller }) => ({
      items: listReceivedInvites(context, caller.userId).map(invite => ({
        id: invite.id,
        expiresAt: invite.expiresAt,
        ...getInviteSummary(context, invite),
      })),
    }),
  }),
  defineRoute({
    method: 'post',
    path: '/me/invites/:id/accept',
    summary: 'Join the project of such an invite',
    params: idParams,
    reply: projectSchema,
    handle: ({ context, caller, params }) => acceptReceivedInvite(context, caller, params.id),
  }),
  definePublicRoute({
    method: 'get',
    path: '/invite/:token',
    summary: 'Show the page that opens an invite in the app',
    params: inviteTokenSchema,
    replyType: 'text/html',
    handle({ context, params: { token }, response }) {
      const preview = previewInvite(context, token);
      const appUrl = `${context.config.appLinkPrefix}invite/${encodeURIComponent(token)}`;
      const html = renderHtml(createInvitePage(preview, appUrl, context.config));
      response.status(pageStatusCodes[preview.status]).send(html);
    },
  }),
];
