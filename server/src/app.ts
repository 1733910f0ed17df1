import express, { type Express } from 'express';
import helmet from 'helmet';
import type { Context } from './context.js';
import { createErrorHandler } from './http/errorHandler.js';
import { createNotFoundError } from './http/errors.js';
import { createRequestLogger } from './http/requestLogger.js';
import { createRouter } from './http/router.js';
import { routes } from './routes.js';

export function createApp(context: Context): Express {
  const app = express();
  app.set('trust proxy', context.config.trustedProxyCount);
  app.set('etag', false);
  app.use(createRequestLogger(context.logger));
  app.use(helmet());
  app.use(createRouter(context, routes));
  app.use(request => {
    throw createNotFoundError('route', `${request.method} ${request.path}`);
  });
  app.use(createErrorHandler(context.logger));
  return app;
}
