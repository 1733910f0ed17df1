import { z } from 'zod';
import {
  createDocument,
  type ZodOpenApiOperationObject,
  type ZodOpenApiPathsObject,
} from 'zod-openapi';
import { acceptedFileTypes } from '../acceptedFileTypes.js';
import { limits } from '../limits.js';
import { permissionTable } from '../policy.js';
import { errorSchema } from './errors.js';
import type { Route } from './route.js';
import { idempotencyKeySchema } from './router.js';
import { API_VERSION } from './version.js';

function buildRequestBody({ body, isFormBody, multipartBody }: Route) {
  const bodyType = isFormBody ? 'application/x-www-form-urlencoded' : 'application/json';
  if (body) return { required: true, content: { [bodyType]: { schema: body } } };
  if (multipartBody) {
    return { required: true, content: { 'multipart/form-data': { schema: multipartBody } } };
  }
  return undefined;
}

function buildSuccessResponse({ reply, replyType, status = 200 }: Route) {
  if (reply) {
    return {
      [status]: { description: 'Success', content: { 'application/json': { schema: reply } } },
    };
  }
  if (replyType) return { [status]: { description: 'Success', content: { [replyType]: {} } } };
  return { 204: { description: 'Success' } };
}

function buildOperation(route: Route): ZodOpenApiOperationObject {
  const isIdempotent = !route.isPublic && route.method !== 'get';
  return {
    summary: route.summary,
    security: route.isPublic ? [] : [{ accessToken: [] }],
    requestParams: {
      ...(route.params && { path: route.params }),
      ...(route.query && { query: route.query }),
      ...(isIdempotent && { header: z.object({ 'Idempotency-Key': idempotencyKeySchema }) }),
    },
    requestBody: buildRequestBody(route),
    responses: {
      ...buildSuccessResponse(route),
      default: { description: 'Error', content: { 'application/json': { schema: errorSchema } } },
    },
  };
}

export function createOpenApiDocument(routes: Route[]) {
  const paths: ZodOpenApiPathsObject = {};
  for (const route of routes) {
    const path = route.path.replace(/:(\w+)/g, '{$1}');
    paths[path] = { ...paths[path], [route.method]: buildOperation(route) };
  }
  return createDocument({
    openapi: '3.1.0',
    info: {
      title: 'Kingpost API',
      version: API_VERSION,
      description: 'A write that repeats an Idempotency-Key answers 204 and applies nothing.',
    },
    components: { securitySchemes: { accessToken: { type: 'http', scheme: 'bearer' } } },
    paths,
    'x-file-types': acceptedFileTypes,
    'x-limits': limits,
    'x-permissions': permissionTable,
  });
}
