import { parseConfig } from './config.js';
import { createContext } from './createContext.js';
import { scheduleJobs } from './jobs/scheduler.js';
import { startServer, stopOnSignals } from './server.js';

const context = createContext(parseConfig(process.env));
const server = await startServer(context);
stopOnSignals(scheduleJobs(context), server);
