import { z } from 'zod';
import { createListSchema, idParams, idSchema, timestampSchema } from '../../http/fields.js';
import { defineRoute } from '../../http/route.js';
import { projectSchema } from '../projects/schemas.js';
import { deleteProject, listDeletedProjects, restoreProject } from './projects.js';

const deletedProjectSchema = z
  .object({
    id: idSchema,
    name: z.string(),
    deletedAt: timestampSchema,
    expiresAt: timestampSchema,
  })
  .meta({ id: 'DeletedProject' });

export const deletedProjectRoutes = [
  defineRoute({
    method: 'delete',
    path: '/projects/:id',
    summary: 'Delete an archived project for every member. It can be restored for 30 days',
    params: idParams,
    body: z.object({ name: z.string().max(1000).describe("The project's name, as confirmation") }),
    handle: ({ context, caller, params, body }) =>
      deleteProject(context, caller, params.id, body.name),
  }),
  defineRoute({
    method: 'get',
    path: '/deleted-projects',
    summary: 'List the deleted projects that the caller can restore',
    reply: createListSchema(deletedProjectSchema),
    handle: ({ context, caller }) => ({ items: listDeletedProjects(context, caller.userId) }),
  }),
  defineRoute({
    method: 'post',
    path: '/projects/:id/restore',
    summary: 'Restore a deleted project, which stays archived',
    params: idParams,
    reply: projectSchema,
    handle: ({ context, caller, params }) => restoreProject(context, caller, params.id),
  }),
];
