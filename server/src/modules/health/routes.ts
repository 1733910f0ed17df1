import { projects } from '../../database/tables/projects.js';
import { definePublicRoute } from '../../http/route.js';

export const healthRoutes = [
  definePublicRoute({
    method: 'get',
    path: '/health',
    summary: 'Check that the server can read its database',
    handle({ context }) {
      context.database.select({ id: projects.id }).from(projects).limit(1).get();
    },
  }),
];
