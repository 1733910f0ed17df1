import type { Logger } from '../ports/logger';

let installedLogger: Logger | undefined;

/** The entry point calls this once, with `services.logger`. */
export function installLogger(logger: Logger): void {
  installedLogger = logger;
}

/** Calls `Logger.logError` from code that receives no services, such as an event handler. */
export function logError(event: string, error: unknown): void {
  installedLogger?.logError(event, error);
}

/** Returns a `catch` callback that logs the rejection and resolves to undefined. */
export function logRejection(event: string): (error: unknown) => undefined {
  return error => void logError(event, error);
}
