import { z } from 'zod';
import { reminderKinds } from '../../database/tables/reminders.js';
import { idParams, idSchema, timestampSchema } from '../../http/fields.js';
import { defineRoute } from '../../http/route.js';
import { getNextReminder } from './service.js';

const reminderSchema = z
  .object({
    kind: z.enum(reminderKinds),
    userId: idSchema.describe('The recipient'),
    sendAt: timestampSchema.describe('A past time means within the next minute'),
  })
  .meta({ id: 'Reminder' });

export const reminderRoutes = [
  defineRoute({
    method: 'get',
    path: '/tasks/:id/next-reminder',
    summary: "Get the time and recipient of a task's next reminder",
    params: idParams,
    reply: z.object({ reminder: reminderSchema.nullable() }),
    handle: ({ context, caller, params }) => ({
      reminder: getNextReminder(context, caller.userId, params.id),
    }),
  }),
];
