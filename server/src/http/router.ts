import express, { Router, type RequestHandler, type Response } from 'express';
import { z } from 'zod';
import type { Context } from '../context.js';
import { assertNotRepeated } from '../database/write.js';
import { limits } from '../limits.js';
import { createRateLimiter } from './rateLimiter.js';
import type { Caller, Route } from './route.js';
import { parseInput } from './validation.js';

export const idempotencyKeySchema = z.string().min(1).max(200).optional();

/** Returns the caller of a route defined with `defineRoute`, for use in its middleware. */
export function getCaller(response: Response): Caller {
  return response.locals.caller as Caller;
}

/** Returns the session of `accessToken`, or throws 401. */
type Authenticate = (context: Context, accessToken?: string) => Caller;

function createAuthentication(context: Context, authenticate: Authenticate): RequestHandler {
  return (request, response, next) => {
    const accessToken = request.get('Authorization')?.replace(/^Bearer /i, '');
    const caller = authenticate(context, accessToken);
    if (request.method !== 'GET') {
      const header = request.get('Idempotency-Key');
      caller.idempotencyKey = parseInput(idempotencyKeySchema, header, 'Idempotency-Key');
      assertNotRepeated(context, caller);
    }
    response.locals.caller = caller;
    next();
  };
}

function createHandler(context: Context, route: Route): RequestHandler {
  return async (request, response) => {
    response.setHeader('Cache-Control', 'no-store');
    const reply = await route.run({ context, caller: getCaller(response), request, response });
    if (Buffer.isBuffer(reply)) response.type('json').send(reply);
    else if (route.reply) response.status(route.status ?? 200).json(reply);
    else if (!route.replyType) response.status(204).end();
  };
}

export function createRouter(
  context: Context,
  routes: Route[],
  authenticate: Authenticate,
): Router {
  const router = Router();
  const readJson = express.json({ limit: limits.jsonBodyBytes });
  const readForm = express.urlencoded({ limit: limits.jsonBodyBytes });
  const authenticatedMiddleware = [
    createAuthentication(context, authenticate),
    createRateLimiter({
      windowMs: 60_000,
      limit: context.config.rateLimitPerMinute,
      keyGenerator: (_request, response) => getCaller(response).userId,
      userMessage: `Too many requests. The limit is ${context.config.rateLimitPerMinute.toLocaleString('en-US')} a minute. Please wait and try again.`,
    }),
  ];
  for (const route of routes) {
    router[route.method](
      route.path,
      ...(route.isPublic ? [] : authenticatedMiddleware),
      ...(route.body ? [route.isFormBody ? readForm : readJson] : []),
      ...(route.createMiddleware?.(context) ?? []),
      createHandler(context, route),
    );
  }
  return router;
}
