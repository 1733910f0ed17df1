import { z } from 'zod';
import { audiences } from '../../policy.js';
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

export const taskListQuerySchema = reportQuerySchema.extend({
  groupBy: z.enum(['room', 'assignee']).default('room'),
});

/** It takes no filter, because its rows add up to the project's running total. */
export const changeOrdersQuerySchema = reportQuerySchema.pick({ includeTeamOnly: true });

export const exportQuerySchema = z.object({
  audience: z.enum(audiences).default('team').describe('"client" gives the close-out packet'),
});

export type ReportQuery = z.infer<typeof reportQuerySchema>;
export type TaskListQuery = z.infer<typeof taskListQuerySchema>;
