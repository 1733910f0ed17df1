import compression from 'compression';
import express, { type Express, type Response } from 'express';
import helmet from 'helmet';
import type { Context } from './context.js';
import { createErrorHandler } from './http/errorHandler.js';
import { createNotFoundError } from './http/errors.js';
import { createRequestLogger } from './http/requestLogger.js';
import { createRouter } from './http/router.js';
import { addVersionHeader } from './http/version.js';
import { authenticateAccessToken } from './modules/auth/sessions.js';
import { sendJobErrorPage } from './modules/jobLinks/routes.js';
import { routes } from './routes.js';

function isCompressed(response: Response): boolean {
  return /^(application\/json|text\/html)/.test(response.get('Content-Type') ?? '');
}

export function createApp(context: Context): Express {
  const app = express();
  app.set('trust proxy', context.config.trustedProxyCount);
  app.set('etag', false);
  app.use(createRequestLogger(context.logger));
  app.use(addVersionHeader);
  app.use(helmet());
  // Files are excluded: their Content-Length drives the app's progress bars and Range requests.
  app.use(compression({ filter: (_request, response) => isCompressed(response) }));
  app.use(createRouter(context, routes, authenticateAccessToken));
  app.use(request => {
    throw createNotFoundError('route', `${request.method} ${request.path}`);
  });
  app.use(
    '/job/:token',
    createErrorHandler(context.logger, (error, response) =>
      sendJobErrorPage(context, error, response),
    ),
  );
  app.use(createErrorHandler(context.logger));
  return app;
}
