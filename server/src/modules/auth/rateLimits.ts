import type { Request, RequestHandler, Response } from 'express';
import { ipKeyGenerator } from 'express-rate-limit';
import { HOUR_MS, MINUTE_MS, type Context } from '../../context.js';
import { createRateLimiter } from '../../http/rateLimiter.js';
import { getCaller } from '../../http/router.js';
import { emailAddressSchema } from './schemas.js';
import { findUserByEmail, getUser } from './users.js';

/** Many users can share one IP address, so its limit is a fifth of RATE_LIMIT_PER_MINUTE. */
const ADDRESS_LIMIT_DIVISOR = 5;
const MIN_ADDRESS_LIMIT = 20;
export const RESET_REQUESTS_PER_HOUR = 5;
const CONFIRMATION_REQUESTS_PER_HOUR = 3;
const FAILED_PASSWORD_LIMIT = 10;

/** A request counts while it runs, so that concurrent attempts cannot exceed the limit. */
const failedPasswordOptions = {
  windowMs: 15 * MINUTE_MS,
  limit: FAILED_PASSWORD_LIMIT,
  skipSuccessfulRequests: true,
  requestWasSuccessful: (_request: Request, response: Response) => response.statusCode !== 401,
};

function getRequestEmail(request: Request): string | undefined {
  return emailAddressSchema.safeParse(request.body).data?.email;
}

/** Limits the requests of one IP address to one public route. */
export function createAddressLimiter({ config }: Context): RequestHandler {
  return createRateLimiter({
    windowMs: MINUTE_MS,
    limit: Math.max(
      Math.ceil(config.rateLimitPerMinute / ADDRESS_LIMIT_DIVISOR),
      MIN_ADDRESS_LIMIT,
    ),
    userMessage: 'Too many attempts from this network. Wait a minute and try again.',
  });
}

/**
 * The key includes the IP address, so that failures from another address do not lock the account,
 * and the password's hash, so that a reset lifts the lock.
 */
export function createFailedSignInLimiter(context: Context): RequestHandler {
  return createRateLimiter({
    ...failedPasswordOptions,
    keyGenerator(request) {
      const email = getRequestEmail(request) ?? '';
      const passwordHash = findUserByEmail(context, email)?.passwordHash;
      return `${email} ${ipKeyGenerator(request.ip ?? '')} ${passwordHash}`;
    },
    userMessage: `Too many wrong passwords (the limit is ${FAILED_PASSWORD_LIMIT}). Try again in 15 minutes, or reset your password.`,
  });
}

export function createConfirmationRequestLimiter(): RequestHandler {
  return createRateLimiter({
    windowMs: HOUR_MS,
    limit: CONFIRMATION_REQUESTS_PER_HOUR,
    keyGenerator: (_request, response) => getCaller(response).userId,
    userMessage: `You can ask for ${CONFIRMATION_REQUESTS_PER_HOUR} links an hour. Use one that we sent, or try again later.`,
  });
}

/** Counts unknown addresses too, so that the reply does not reveal which have an account. */
export function createResetRequestLimiter(): RequestHandler {
  return createRateLimiter({
    windowMs: HOUR_MS,
    limit: RESET_REQUESTS_PER_HOUR,
    skip: request => getRequestEmail(request) === undefined,
    keyGenerator: request => getRequestEmail(request) ?? '',
    userMessage: `You can ask for ${RESET_REQUESTS_PER_HOUR} links an hour. Use one that we sent, or try again later.`,
  });
}

const passwordCheckLimiters = new WeakMap<Context, RequestHandler>();

/** Returns the limiter that all routes share that check a signed-in user's password. */
export function getPasswordCheckLimiter(context: Context): RequestHandler {
  const limiter =
    passwordCheckLimiters.get(context) ??
    createRateLimiter({
      ...failedPasswordOptions,
      keyGenerator(_request, response) {
        const { id, passwordHash } = getUser(context, getCaller(response).userId);
        return `${id} ${passwordHash}`;
      },
      userMessage: `Too many wrong passwords (the limit is ${FAILED_PASSWORD_LIMIT}). Try again in 15 minutes.`,
    });
  passwordCheckLimiters.set(context, limiter);
  return limiter;
}
