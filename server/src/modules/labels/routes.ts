import { z } from 'zod';
import { idParams, idSchema } from '../../http/fields.js';
import { defineRoute } from '../../http/route.js';
import {
  labelKindSchema,
  labelNameSchema,
  labelParams,
  labelSchema,
  labelUsageSchema,
} from './schemas.js';
import { createLabel, deleteLabel, getLabelUsage, renameLabel } from './service.js';

export const labelRoutes = [
  defineRoute({
    method: 'post',
    path: '/projects/:id/labels',
    summary: 'Add a room or category',
    params: idParams,
    body: z.object({ kind: labelKindSchema, name: labelNameSchema }),
    reply: labelSchema,
    status: 201,
    handle: ({ context, caller, params, body }) => createLabel(context, caller, params.id, body),
  }),
  defineRoute({
    method: 'patch',
    path: '/projects/:id/labels/:labelId',
    summary: 'Rename a room or category',
    params: labelParams,
    body: z.object({ name: labelNameSchema }),
    reply: labelSchema,
    handle: ({ context, caller, params, body }) =>
      renameLabel(context, caller, params.id, params.labelId, body.name),
  }),
  defineRoute({
    method: 'get',
    path: '/projects/:id/labels/:labelId/usage',
    summary: 'Count the items that use a room or category',
    params: labelParams,
    reply: labelUsageSchema,
    handle: ({ context, caller, params }) =>
      getLabelUsage(context, caller, params.id, params.labelId),
  }),
  defineRoute({
    method: 'delete',
    path: '/projects/:id/labels/:labelId',
    summary: 'Delete a room or category',
    params: labelParams,
    query: z.object({
      replacementId: idSchema
        .optional()
        .describe('The label that its items move to; required while it is in use'),
    }),
    handle: ({ context, caller, params, query }) =>
      deleteLabel(context, caller, params.id, params.labelId, query.replacementId),
  }),
];
