import { collectionDefinitions } from './collections.js';
import type { Route } from './http/route.js';
import { accountRoutes } from './modules/account/routes.js';
import { authRoutes } from './modules/auth/routes.js';
import { batchRoutes } from './modules/batches/routes.js';
import { calendarRoutes } from './modules/calendars/routes.js';
import { commentRoutes } from './modules/comments/routes.js';
import { contactRoutes } from './modules/contacts/routes.js';
import { healthRoutes } from './modules/health/routes.js';
import { inviteRoutes } from './modules/invites/routes.js';
import { jobLinkRoutes } from './modules/jobLinks/routes.js';
import { labelRoutes } from './modules/labels/routes.js';
import { mediaRoutes } from './modules/media/routes.js';
import { notificationRoutes } from './modules/notifications/routes.js';
import { planRoutes } from './modules/plans/routes.js';
import { postRoutes } from './modules/posts/routes.js';
import { privacyRoutes } from './modules/privacy/routes.js';
import { projectRoutes } from './modules/projects/routes.js';
import { registrationRoutes } from './modules/registration/routes.js';
import { reminderRoutes } from './modules/reminders/routes.js';
import { reportRoutes } from './modules/reports/routes.js';
import { roleRoutes } from './modules/roles/routes.js';
import { createSyncRoutes } from './modules/sync/routes.js';
import { taskRoutes } from './modules/tasks/routes.js';
import { deletedProjectRoutes } from './modules/trash/projectRoutes.js';
import { trashRoutes } from './modules/trash/routes.js';

export const routes: Route[] = [
  ...healthRoutes,
  ...privacyRoutes,
  ...authRoutes,
  ...registrationRoutes,
  ...accountRoutes,
  ...projectRoutes,
  ...labelRoutes,
  ...roleRoutes,
  ...inviteRoutes,
  ...contactRoutes,
  ...jobLinkRoutes,
  ...postRoutes,
  ...taskRoutes,
  ...batchRoutes,
  ...commentRoutes,
  ...mediaRoutes,
  ...planRoutes,
  ...createSyncRoutes(collectionDefinitions),
  ...trashRoutes,
  ...deletedProjectRoutes,
  ...notificationRoutes,
  ...reminderRoutes,
  ...calendarRoutes,
  ...reportRoutes,
];
