import { mkdirSync } from 'node:fs';
import path from 'node:path';
import { pino } from 'pino';
import { collectionDefinitions } from './collections.js';
import type { Config } from './config.js';
import type { Context } from './context.js';
import { DATABASE_FILE_NAME, openDatabase } from './database/database.js';
import { BackgroundTasks } from './jobs/backgroundTasks.js';
import { createSmtpTransport } from './mail/transport.js';
import { passwordAuthenticator } from './modules/auth/authenticator.js';
import { createSocketPushGateway } from './modules/notifications/pushGateway.js';
import { createOverviewCache } from './modules/projects/summary.js';
import { createPageCache } from './modules/sync/routes.js';
import { Realtime } from './realtime/realtime.js';
import { DiskBlobStore } from './storage/blobStore.js';

/** Builds the production dependencies, except for those given in `overrides`. */
export function createContext(config: Config, overrides: Partial<Context> = {}): Context {
  mkdirSync(config.dataDirectory, { recursive: true });
  const database =
    overrides.database ?? openDatabase(path.join(config.dataDirectory, DATABASE_FILE_NAME));
  const logger = overrides.logger ?? pino();
  const realtime = new Realtime();
  return {
    config,
    clock: Date,
    logger,
    database,
    collectionDefinitions,
    pageCache: createPageCache(),
    overviewCache: createOverviewCache(),
    backgroundTasks: new BackgroundTasks(logger),
    blobStore: new DiskBlobStore(config.dataDirectory),
    mailTransport: createSmtpTransport(config),
    realtime,
    pushGateway: createSocketPushGateway(database, realtime),
    authenticator: passwordAuthenticator,
    ...overrides,
  };
}
