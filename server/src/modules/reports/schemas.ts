import { z } from 'zod';
import { taskStatusSchema } from '../tasks/schemas.js';

/** A query parameter that can be repeated. Its values combine with OR. */
function createRepeatedSchema<Value extends string>(valueSchema: z.ZodType<Value>) {
  return z.union([valueSchema, z.array(valueSchema).max(250)]).optional();
}

export const reportQuerySchema = z.object({
  assigneeId: createRepeatedSchema(z.string()).describe('User ids, or "unassigned"'),
  status: createRepeatedSchema(taskStatusSchema),
  tag: createRepeatedSchema(z.string()),
  roomId: createRepeatedSchema(z.string()),
  includeTeamOnly: z.stringbool().default(false).describe('Ignored for a client'),
});

export const punchListQuerySchema = reportQuerySchema.extend({
  groupBy: z.enum(['room', 'assignee']).default('room'),
});

export type ReportQuery = z.infer<typeof reportQuerySchema>;
export type PunchListQuery = z.infer<typeof punchListQuerySchema>;
