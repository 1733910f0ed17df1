import type { Request, RequestHandler, Response } from 'express';
import type { z } from 'zod';
import type { Context } from '../context.js';
import { parseInput } from './validation.js';

/** The authenticated user of a request. */
export interface Caller {
  userId: string;
  sessionId?: string;
  idempotencyKey?: string;
}

interface RouteSchemas<Params, Query, Body, Reply> {
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  path: string;
  summary: string;
  params?: Params;
  query?: Query;
  /** Schema of the JSON body. */
  body?: Body;
  /** Whether `body` arrives from an HTML form instead of as JSON. */
  isFormBody?: boolean;
  /** Schema of a multipart body, which the handler reads and validates itself. */
  multipartBody?: z.ZodObject;
  /** Schema of the JSON reply. Without `reply` and `replyType` the route answers 204. */
  reply?: Reply;
  /** Media type of a reply that the handler writes to `response` itself. */
  replyType?: string;
  status?: 200 | 201;
  /** Creates middleware, such as a rate limiter, that runs after the body is read. */
  createMiddleware?: (context: Context) => RequestHandler[];
}

interface RouteArguments<CallerType> {
  context: Context;
  caller: CallerType;
  request: Request;
  response: Response;
}

/** A reply that is already serialized as JSON. */
export type JsonBytes = Buffer;

type Awaitable<Value> = Value | Promise<Value>;

interface RouteDefinition<CallerType, Params, Query, Body, Reply> extends RouteSchemas<
  Params,
  Query,
  Body,
  Reply
> {
  handle(
    input: RouteArguments<CallerType> & {
      params: z.output<Params>;
      query: z.output<Query>;
      body: z.output<Body>;
    },
  ): Awaitable<Reply extends z.ZodType ? z.output<Reply> | JsonBytes : void>;
}

export interface Route extends RouteSchemas<z.ZodObject, z.ZodObject, z.ZodType, z.ZodType> {
  isPublic: boolean;
  run(input: RouteArguments<Caller | undefined>): unknown;
}

function createRouteDefiner<CallerType extends Caller | undefined>(isPublic: boolean) {
  return <
    Params extends z.ZodObject,
    Query extends z.ZodObject,
    Body extends z.ZodType,
    Reply extends z.ZodType | undefined = undefined,
  >(
    definition: RouteDefinition<CallerType, Params, Query, Body, Reply>,
  ): Route => ({
    ...definition,
    isPublic,
    run({ context, caller, request, response }) {
      const { params, query, body } = definition;
      return definition.handle({
        context,
        caller: caller as CallerType,
        request,
        response,
        params: (params && parseInput(params, request.params, 'params')) as z.output<Params>,
        query: (query && parseInput(query, request.query, 'query')) as z.output<Query>,
        body: (body && parseInput(body, request.body ?? {}, 'body')) as z.output<Body>,
      });
    },
  });
}

/** Defines a route that requires an access token. Its schemas give validation, types and OpenAPI. */
export const defineRoute = createRouteDefiner<Caller>(false);

/** Defines a route that needs no access token. */
export const definePublicRoute = createRouteDefiner<undefined>(true);
