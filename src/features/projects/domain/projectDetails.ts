import { z } from 'zod';
import { createTextSchema } from '../../../shared/api/fields';
import { limits } from '../../../shared/api/generated/rules';

export const projectDetailsSchema = z.object({
  name: createTextSchema(limits.projectNameLength).min(1, 'Give the project a name.'),
  siteLabel: createTextSchema(limits.siteLabelLength),
  timeZone: z.string(),
});

export type ProjectDetails = z.infer<typeof projectDetailsSchema>;
