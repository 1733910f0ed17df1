import path from 'node:path';
import { pino } from 'pino';
import { parseConfig } from '../src/config.js';
import { createContext } from '../src/createContext.js';
import { scheduleJobs } from '../src/jobs/scheduler.js';
import { startServer, stopOnSignals } from '../src/server.js';
import { lockDirectory } from '../src/storage/directoryLock.js';
import { acceptAnyAuthenticator } from './acceptAnyAuthenticator.js';
import { FakePushGateway } from './fakePushGateway.js';
import { startMailCatcher } from './mailCatcher.js';
import { seedDemoData } from './seed/index.js';

const {
  PREVIEW_PORT = '5173',
  MAIL_PAGE_PORT = '8025',
  LOG_LEVEL = 'warn',
  SEED = 'true',
} = process.env;
const previewUrl = `http://localhost:${PREVIEW_PORT}`;

const { smtpUrl } = await startMailCatcher(Number(MAIL_PAGE_PORT));
const config = parseConfig({
  DATA_DIRECTORY: '.data',
  PUBLIC_URL: previewUrl,
  MAIL_FROM: 'Kingpost <kingpost@example.com>',
  SIGN_UP_LIMIT_PER_HOUR: '10000',
  ...process.env,
  SMTP_URL: smtpUrl,
});
// Links open the preview, unless PUBLIC_URL is set for a phone.
if (config.publicUrl === previewUrl) config.appLinkPrefix = `${previewUrl}/app/#`;

lockDirectory(config.dataDirectory, 'server');
const context = createContext(config, { logger: pino({ level: LOG_LEVEL }) });
context.pushGateway = new FakePushGateway(
  context.pushGateway,
  path.join(config.dataDirectory, 'pushes.jsonl'),
);
if (process.env.AUTHENTICATOR === 'accept-any') context.authenticator = acceptAnyAuthenticator;
if (SEED === 'true') await seedDemoData(context);
const server = await startServer(context);
stopOnSignals(scheduleJobs(context), server);
