import { z } from 'zod';
import { MINUTE_MS, type Context } from '../../context.js';
import { createRateLimiter } from '../../http/rateLimiter.js';

export const tokenParams = z.object({ token: z.string() });
export const itemParams = tokenParams.extend({ id: z.string() });

/** A job link has no account to count by, so each route counts by network address. */
export function createJobMiddleware({ config }: Context) {
  return [
    createRateLimiter({
      windowMs: MINUTE_MS,
      limit: config.rateLimitPerMinute,
      userMessage: 'That is a lot at once. Wait a minute and try again.',
    }),
  ];
}

export const pageOptions = { replyType: 'text/html', createMiddleware: createJobMiddleware };
