import { z } from 'zod';
import { idempotencyKeys } from '../../database/tables.js';
import { defineRoute } from '../../http/route.js';

export const syncRoutes = [
  defineRoute({
    method: 'put',
    path: '/idempotency-keys/:key',
    summary: "Record one of the caller's Idempotency-Keys, so that a late request applies nothing",
    params: z.object({ key: z.string().min(1).max(200) }),
    reply: z.object({
      isRecorded: z.boolean().describe('Whether a write or an earlier call had recorded the key'),
    }),
    handle({ context, caller, params }) {
      const { changes } = context.database
        .insert(idempotencyKeys)
        .values({ userId: caller.userId, key: params.key })
        .onConflictDoNothing()
        .run();
      return { isRecorded: changes === 0 };
    },
  }),
];
