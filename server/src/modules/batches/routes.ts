import { createListSchema, idParams } from '../../http/fields.js';
import { defineRoute } from '../../http/route.js';
import { taskSchema } from '../tasks/schemas.js';
import { taskBatchSchema } from './schemas.js';
import { runTaskBatch } from './service.js';

export const batchRoutes = [
  defineRoute({
    method: 'post',
    path: '/projects/:id/tasks/batch',
    summary: 'Create, restore, change and delete tasks in one transaction',
    params: idParams,
    body: taskBatchSchema,
    reply: createListSchema(taskSchema),
    handle: ({ context, caller, params, body }) => ({
      items: runTaskBatch(context, caller, params.id, body),
    }),
  }),
];
