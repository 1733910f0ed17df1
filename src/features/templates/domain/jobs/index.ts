import type { JobName } from '../../../../shared/navigation/templateRoutes';
import type { TemplateTask } from '../template';
import { additionTasks } from './addition';
import { bathroomTasks } from './bathroom';
import { deckTasks } from './deck';
import { kitchenTasks } from './kitchen';

export const jobTemplates: Record<JobName, TemplateTask[]> = {
  Kitchen: kitchenTasks,
  Bathroom: bathroomTasks,
  Addition: additionTasks,
  Deck: deckTasks,
};

export const jobNames = Object.keys(jobTemplates) as JobName[];
