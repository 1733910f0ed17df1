import { z } from 'zod';
import { createListSchema, idParams, timestampSchema } from '../../http/fields.js';
import { defineRoute } from '../../http/route.js';
import {
  createProjectSchema,
  projectDefaultsSchema,
  projectSchema,
  projectSummarySchema,
  threadReadSchema,
  timeZoneSchema,
  updateProjectSchema,
} from './schemas.js';
import { createProject, defaultLabelNames, markProjectRead, updateProject } from './service.js';
import { getProject, listProjects } from './summary.js';
import { markThreadRead } from './threadReads.js';
import { listTimeZones } from './timeZones.js';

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
    summary: "Advance the caller's lastReadAt",
    params: idParams,
    body: z.object({ readAt: timestampSchema.optional().describe('Defaults to the current time') }),
    handle: ({ context, caller, params, body }) =>
      markProjectRead(context, caller, params.id, body.readAt),
  }),
  defineRoute({
    method: 'post',
    path: '/projects/:id/thread-reads',
    summary: 'Mark one post or task as read, with its comments',
    params: idParams,
    body: threadReadSchema,
    handle: ({ context, caller, params, body }) => markThreadRead(context, caller, params.id, body),
  }),
  defineRoute({
    method: 'get',
    path: '/project-defaults',
    summary: 'Get the rooms and categories that a new project starts with',
    reply: projectDefaultsSchema,
    handle: () => defaultLabelNames,
  }),
  defineRoute({
    method: 'get',
    path: '/time-zones',
    summary: 'List the time zones that a project can use',
    reply: createListSchema(timeZoneSchema),
    handle: () => ({ items: listTimeZones() }),
  }),
];
