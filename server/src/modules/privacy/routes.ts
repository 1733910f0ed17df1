import { definePublicRoute } from '../../http/route.js';
import { renderPrivacyPage } from './page.js';

export const privacyRoutes = [
  definePublicRoute({
    method: 'get',
    path: '/privacy',
    summary: 'Show the privacy policy',
    replyType: 'text/html',
    handle({ context, response }) {
      response.send(renderPrivacyPage(context.config));
    },
  }),
];
