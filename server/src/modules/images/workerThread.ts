import { once } from 'node:events';
import path from 'node:path';
import { Worker } from 'node:worker_threads';
import sharp, { type Sharp } from 'sharp';
import type { Bitmap } from './worker.js';

export interface WorkerTask {
  /** The module that exports the task. Get it from `resolveWorkerModule`. */
  moduleUrl: string;
  /** The exported function, which takes `input` and resolves with an object. */
  name: string;
  input: object;
  /** The limit of the WebAssembly heap. Exceeding it fails the task with an out-of-memory error. */
  heapBytes: number;
}

const extension = path.extname(import.meta.filename);

/** Returns the URL of the module `name` beside `importerUrl`, in the source or in the build. */
export function resolveWorkerModule(name: string, importerUrl: string): string {
  return new URL(`${name}${extension}`, importerUrl).href;
}

/** Outside the build the worker is TypeScript, and on Node 20 `--import tsx` skips worker threads. */
function getTypeScriptLoaderArguments(): string[] {
  const script = `import { register } from "${import.meta.resolve('tsx/esm/api')}"; register();`;
  return ['--import', `data:text/javascript,${encodeURIComponent(script)}`];
}

/**
 * Runs one task in a new thread, from within a decoding job. WebAssembly memory never shrinks, so
 * the thread has ended when the promise settles. A result's `pixels` are transferred, not copied,
 * and must not be a view of the WebAssembly heap.
 */
export async function runInWorker<Result>(
  task: WorkerTask,
  { signal, timeoutMs }: { signal: AbortSignal; timeoutMs: number },
): Promise<Result> {
  signal.throwIfAborted();
  const worker = new Worker(new URL(resolveWorkerModule('workerMain', import.meta.url)), {
    workerData: task,
    execArgv: extension === '.ts' ? getTypeScriptLoaderArguments() : [],
  });
  // Without a listener, an error after the result or the abort would end the process.
  worker.on('error', () => undefined);
  const timer = setTimeout(
    () => worker.emit('error', new Error(`${task.name} exceeded timeoutMs=${timeoutMs}`)),
    timeoutMs,
  );
  try {
    const [result] = (await once(worker, 'message', { signal })) as [Result];
    return result;
  } finally {
    clearTimeout(timer);
    await worker.terminate();
  }
}

export function openBitmap({ pixels, width, height, channels = 4 }: Bitmap): Sharp {
  return sharp(pixels, { raw: { width, height, channels }, limitInputPixels: false });
}
