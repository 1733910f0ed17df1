import { parseConfig } from './config.js';
import { createContext } from './createContext.js';
import { scheduleJobs } from './jobs/scheduler.js';
import { startServer, stopOnSignals } from './server.js';
import { lockDirectory } from './storage/directoryLock.js';

const config = parseConfig(process.env);
lockDirectory(config.dataDirectory, 'server');
const context = createContext(config);
const server = await startServer(context);
stopOnSignals(scheduleJobs(context), server);
