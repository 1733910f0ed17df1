import pLimit from 'p-limit';
import { ApiError, CancellationError, NetworkError } from '../api/errors';
import { readJson, writeJson, type KeyValueStore } from '../ports/keyValueStore';
import type { Logger } from '../ports/logger';

const STORAGE_KEY = 'diagnosticLog';
export const MAX_ENTRY_COUNT = 100;
const MAX_FRAME_COUNT = 5;

/** Omits `error.message`, which can quote a post, a file name or a token. */
function formatError(error: unknown): string {
  if (error instanceof ApiError) return `ApiError ${error.status} ${error.code ?? ''}`;
  if (!(error instanceof Error)) return `Thrown ${typeof error}`;
  const frames = (error.stack ?? '')
    .replace(`: ${error.message}`, '')
    .split('\n')
    .filter(line => /^\s+at /.test(line));
  return [error.name, ...frames.slice(0, MAX_FRAME_COUNT)].join('\n');
}

/** Stores the latest failures. A lost connection and a cancellation are expected, and skipped. */
export function createDiagnosticLog(storage: KeyValueStore): Logger {
  const runExclusively = pLimit(1);
  const readEntries = async () => (await readJson<string[]>(storage, STORAGE_KEY)) ?? [];
  const appendEntry = async (entry: string) =>
    writeJson(storage, STORAGE_KEY, [...(await readEntries()), entry].slice(-MAX_ENTRY_COUNT));

  return {
    logError(event, error) {
      if (error instanceof NetworkError || error instanceof CancellationError) return;
      const entry = `${new Date().toISOString()} ${event} ${formatError(error)}`;
      runExclusively(appendEntry, entry).catch((storageError: unknown) =>
        console.warn(`Storing the log entry "${entry}" failed`, storageError),
      );
    },
    readLog: async () => (await runExclusively(readEntries)).join('\n'),
  };
}
