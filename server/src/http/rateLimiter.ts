import { rateLimit, type Options } from 'express-rate-limit';
import { HttpError } from './errors.js';

interface RateLimiterOptions extends Partial<Options> {
  windowMs: number;
  limit: number;
  userMessage: string;
}

export function createRateLimiter({ userMessage, ...options }: RateLimiterOptions) {
  const message = `The limit of ${options.limit} requests in ${options.windowMs} ms is exceeded`;
  return rateLimit({
    ...options,
    standardHeaders: true,
    legacyHeaders: false,
    handler: (_request, _response, next) =>
      next(new HttpError(429, { code: 'rate_limited', message, userMessage })),
  });
}
