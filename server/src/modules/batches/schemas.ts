import { z } from 'zod';
import { createTextSchema, idSchema } from '../../http/fields.js';
import { limits } from '../../limits.js';
import { createTaskSchema, updateTaskSchema } from '../tasks/schemas.js';
import { performedAtSchema } from '../writes/performedAt.js';

const LIMIT_MESSAGE = `You can change up to ${limits.batchTaskCount} tasks at once.`;

function createEntriesSchema<Entry extends z.ZodType>(entrySchema: Entry) {
  return z.array(entrySchema).max(limits.batchTaskCount, LIMIT_MESSAGE).optional();
}

export const taskBatchSchema = z
  .object({
    creations: createEntriesSchema(createTaskSchema),
    updates: createEntriesSchema(updateTaskSchema.extend({ id: idSchema })),
    deletions: createEntriesSchema(idSchema),
    restorations: createEntriesSchema(idSchema),
    reason: createTextSchema('The reason', limits.batchReasonLength).nullish(),
    performedAt: performedAtSchema,
  })
  .refine(
    ({ creations = [], updates = [], deletions = [], restorations = [] }) =>
      [creations, updates, deletions, restorations].flat().length <= limits.batchTaskCount,
    LIMIT_MESSAGE,
  )
  .meta({ id: 'TaskBatch' });

export type TaskBatch = z.infer<typeof taskBatchSchema>;
