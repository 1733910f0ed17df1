import { z } from 'zod';
import { activityFields, type ActivityRow } from '../../database/tables/activities.js';
import { idSchema, timestampSchema, visibilitySchema } from '../../http/fields.js';

export const activitySchema = z
  .object({
    id: idSchema,
    projectId: idSchema,
    taskId: idSchema,
    actorId: idSchema.nullable().describe('Null for a change that the server made'),
    field: z.enum(activityFields),
    oldValue: z.string().nullable(),
    newValue: z.string().nullable(),
    reason: z.string().nullable(),
    isOverwrite: z.boolean().describe('Whether the actor replaced text that they never saw'),
    visibility: visibilitySchema,
    performedAt: timestampSchema,
    createdAt: timestampSchema,
  })
  .meta({ id: 'Activity' });

export function serializeActivity(row: ActivityRow): z.infer<typeof activitySchema> {
  return {
    id: row.id,
    projectId: row.projectId,
    taskId: row.taskId,
    actorId: row.actorId,
    field: row.field,
    oldValue: row.oldValue,
    newValue: row.newValue,
    reason: row.reason,
    isOverwrite: row.isOverwrite,
    visibility: row.visibility,
    performedAt: row.performedAt,
    createdAt: row.createdAt,
  };
}
