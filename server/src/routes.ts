import type { Route } from './http/route.js';
import { authRoutes } from './modules/auth/routes.js';
import { commentRoutes } from './modules/comments/routes.js';
import { healthRoutes } from './modules/health/routes.js';
import { inviteRoutes } from './modules/invites/routes.js';
import { mediaRoutes } from './modules/media/routes.js';
import { memberRoutes } from './modules/members/routes.js';
import { postRoutes } from './modules/posts/routes.js';
import { projectRoutes } from './modules/projects/routes.js';
import { taskRoutes } from './modules/tasks/routes.js';

export const routes: Route[] = [
  ...healthRoutes,
  ...authRoutes,
  ...projectRoutes,
  ...memberRoutes,
  ...inviteRoutes,
  ...postRoutes,
  ...taskRoutes,
  ...commentRoutes,
  ...mediaRoutes,
];
