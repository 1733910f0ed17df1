import type { RequestHandler } from 'express';

/** Raising the major part makes every installed app stop syncing and ask for an update. */
export const API_VERSION = '1.1.0';

/** The app accepts only replies with this header, which a login page or a proxy does not send. */
export const addVersionHeader: RequestHandler = (_request, response, next) => {
  response.set('Kingpost-Version', API_VERSION);
  next();
};
