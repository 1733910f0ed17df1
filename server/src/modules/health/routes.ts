import { projects } from '../../database/tables/projects.js';
import { definePublicRoute } from '../../http/route.js';
import { limits } from '../../limits.js';
import { hasFreeSpace } from '../../storage/freeSpace.js';

export const healthRoutes = [
  definePublicRoute({
    method: 'get',
    path: '/health',
    summary:
      'Check the server. 204 means healthy, and 200 that uploads are refused for lack of space',
    replyType: 'application/json',
    async handle({ context, response }) {
      context.database.select({ id: projects.id }).from(projects).limit(1).get();
      // A phone or a load balancer would take an error status to mean that the server is down.
      if (await hasFreeSpace(context, limits.fileBytes)) response.status(204).end();
      else response.json({ status: 'storage_full' });
    },
  }),
];
