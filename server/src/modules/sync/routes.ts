import { LRUCache } from 'lru-cache';
import { z } from 'zod';
import { collections, type Collection } from '../../database/tables/collections.js';
import { insertIdempotencyKey } from '../../database/write.js';
import { idParams } from '../../http/fields.js';
import { defineRoute, type JsonBytes, type Route } from '../../http/route.js';
import { getAudience } from '../../policy.js';
import { requireMember } from '../members/access.js';
import type { CollectionDefinitions } from './definitions.js';
import { readPage, resolvePosition } from './pages.js';
import { encodePosition } from './positions.js';

const pageQuerySchema = z.object({
  since: z.string().max(200).optional().describe('The syncToken of the previous pull'),
  cursor: z.string().max(200).optional().describe('The nextCursor of the previous page'),
  limit: z.coerce.number().int().min(1).max(1000).default(200),
});

/**
 * After a write, the members of a project all ask for the same page. A key holds the project's
 * newest revision id, so every write makes the earlier entries unreachable.
 */
export type PageCache = LRUCache<string, JsonBytes>;

export function createPageCache(): PageCache {
  return new LRUCache({
    max: 2000,
    maxSize: 16 * 1024 * 1024,
    sizeCalculation: bytes => bytes.length,
  });
}

/** Defines the list route of a collection, which is also its sync route. */
function defineCollectionRoute<Name extends Collection>(
  definitions: CollectionDefinitions,
  collection: Name,
): Route {
  const { itemSchema, serializeRow } = definitions[collection];
  return defineRoute({
    method: 'get',
    path: `/projects/:id/${collection}`,
    summary: `List a project's ${collection}, or the changes since a sync token`,
    params: idParams,
    query: pageQuerySchema,
    reply: z.object({
      items: z.array(itemSchema),
      deletedIds: z.array(z.string()),
      nextCursor: z.string().nullable(),
      syncToken: z.string(),
      isReset: z.boolean(),
    }),
    handle({ context, caller, params, query }) {
      const member = requireMember(context, params.id, caller.userId);
      const start = resolvePosition(context, member, query);
      const key = [
        member.projectId,
        collection,
        getAudience(member.role),
        query.limit,
        start.isReset,
        encodePosition(start.position),
      ].join();
      let bytes = context.pageCache.get(key);
      if (!bytes) {
        const { rows, ...page } = readPage(context, member, collection, start, query.limit);
        bytes = Buffer.from(
          JSON.stringify({ items: rows.map(row => serializeRow(row, member.role)), ...page }),
        );
        context.pageCache.set(key, bytes);
      }
      return bytes;
    },
  });
}

const idempotencyKeyRoute = defineRoute({
  method: 'put',
  path: '/idempotency-keys/:key',
  summary: "Record one of the caller's Idempotency-Keys, so that a late request applies nothing",
  params: z.object({ key: z.string().min(1).max(200) }),
  reply: z.object({
    isRecorded: z.boolean().describe('Whether a write or an earlier call had recorded the key'),
  }),
  handle: ({ context, caller, params }) => ({
    isRecorded: !insertIdempotencyKey(context, caller.userId, params.key),
  }),
});

export function createSyncRoutes(definitions: CollectionDefinitions): Route[] {
  return [
    ...collections.map(name => defineCollectionRoute(definitions, name)),
    idempotencyKeyRoute,
  ];
}
