import type { Logger } from 'pino';
import type { Config } from './config.js';
import type { Database } from './database/database.js';
import type { BackgroundTasks } from './jobs/backgroundTasks.js';
import type { MailTransport } from './mail/transport.js';
import type { Authenticator } from './modules/auth/authenticator.js';
import type { PushGateway } from './modules/notifications/pushGateway.js';
import type { OverviewCache } from './modules/projects/summary.js';
import type { CollectionDefinitions } from './modules/sync/definitions.js';
import type { PageCache } from './modules/sync/routes.js';
import type { Realtime } from './realtime/realtime.js';
import type { BlobStore } from './storage/blobStore.js';

interface Clock {
  now(): number;
}

/** Everything that services receive from the entry point. */
export interface Context {
  config: Config;
  clock: Clock;
  logger: Logger;
  database: Database;
  collectionDefinitions: CollectionDefinitions;
  pageCache: PageCache;
  overviewCache: OverviewCache;
  backgroundTasks: BackgroundTasks;
  blobStore: BlobStore;
  mailTransport: MailTransport;
  realtime: Realtime;
  pushGateway: PushGateway;
  authenticator: Authenticator;
}

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Returns the current time plus `offsetMs` in the ISO 8601 form that the database stores. */
export function getTimestamp({ clock }: Context, offsetMs = 0): string {
  return new Date(clock.now() + offsetMs).toISOString();
}
