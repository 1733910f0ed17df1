import { z } from 'zod';
import { labelKinds } from '../../database/tables/projects.js';
import { createRequiredTextSchema, idSchema } from '../../http/fields.js';
import { limits } from '../../limits.js';

export const labelSchema = z.object({ id: idSchema, name: z.string() }).meta({ id: 'Label' });

export const labelNameSchema = createRequiredTextSchema('The name', limits.labelNameLength);

export const labelKindSchema = z.enum(labelKinds).meta({ id: 'LabelKind' });
export const labelParams = z.object({ id: z.string(), labelId: z.string() });

export const labelUsageSchema = z
  .object({
    postCount: z.int(),
    taskCount: z.int(),
    fileCount: z.int(),
    unlistedCount: z.int().describe('Deleted items and unclaimed attachments'),
  })
  .meta({ id: 'LabelUsage' });
