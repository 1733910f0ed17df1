import { createListSchema, idParams } from '../../http/fields.js';
import { defineRoute } from '../../http/route.js';
import {
  createProjectSchema,
  projectSchema,
  projectSummarySchema,
  updateProjectSchema,
} from './schemas.js';
import { createProject, markProjectRead, updateProject } from './service.js';
import { getProject, listProjects } from './summary.js';

export const projectRoutes = [
  defineRoute({
    method: 'get',
    path: '/projects',
    summary: "List the caller's projects",
    reply: createListSchema(projectSummarySchema),
    handle: ({ context, caller }) => ({ items: listProjects(context, caller.userId) }),
  }),
  defineRoute({
    method: 'post',
    path: '/projects',
    summary: 'Create a project with the caller as its Pro',
    body: createProjectSchema,
    reply: projectSchema,
    status: 201,
    handle: ({ context, caller, body }) => createProject(context, caller, body),
  }),
  defineRoute({
    method: 'get',
    path: '/projects/:id',
    summary: 'Get a project with its rooms and categories',
    params: idParams,
    reply: projectSchema,
    handle: ({ context, caller, params }) => getProject(context, params.id, caller.userId),
  }),
  defineRoute({
    method: 'patch',
    path: '/projects/:id',
    summary: "Change a project's settings, or archive it",
    params: idParams,
    body: updateProjectSchema,
    reply: projectSchema,
    handle: ({ context, caller, params, body }) => updateProject(context, caller, params.id, body),
  }),
  defineRoute({
    method: 'post',
    path: '/projects/:id/read',
    summary: "Set the caller's lastReadAt to the current time",
    params: idParams,
    handle: ({ context, caller, params }) => markProjectRead(context, caller, params.id),
  }),
];
