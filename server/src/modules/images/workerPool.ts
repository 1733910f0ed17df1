import path from 'node:path';
import { Piscina } from 'piscina';
import sharp, { type Sharp } from 'sharp';
import { DECODING_CONCURRENCY } from './decodingQueue.js';
import type { Bitmap, HeicTask, PdfTask } from './worker.js';

const HEIC_TIMEOUT_MS = 120_000;
const PDF_TIMEOUT_MS = 15_000;
const IDLE_TIMEOUT_MS = 10_000;

const extension = path.extname(import.meta.filename);

/** Outside the build the worker is TypeScript, and on Node 20 `--import tsx` skips worker threads. */
function getTypeScriptLoaderArguments(): string[] {
  const script = `import { register } from "${import.meta.resolve('tsx/esm/api')}"; register();`;
  return ['--import', `data:text/javascript,${encodeURIComponent(script)}`];
}

// Workers start on demand and end when idle, because WebAssembly memory never shrinks.
const pool = new Piscina<HeicTask | PdfTask, Bitmap>({
  filename: path.join(import.meta.dirname, `worker${extension}`),
  execArgv: extension === '.ts' ? getTypeScriptLoaderArguments() : [],
  minThreads: 0,
  maxThreads: DECODING_CONCURRENCY,
  idleTimeout: IDLE_TIMEOUT_MS,
});

// A crashed worker rejects its task and is replaced. Without a listener, one that crashes while idle
// would end the process.
pool.on('error', (error: Error) => process.emitWarning(error));

async function runTask(name: string, task: HeicTask | PdfTask, timeoutMs: number): Promise<Sharp> {
  const { pixels, width, height } = await pool.run(task, {
    name,
    signal: AbortSignal.timeout(timeoutMs),
  });
  return sharp(pixels, { raw: { width, height, channels: 4 }, limitInputPixels: false });
}

export function decodeHeic(task: HeicTask): Promise<Sharp> {
  return runTask('decodeHeic', task, HEIC_TIMEOUT_MS);
}

/** Renders the first page. */
export function renderPdfPage(task: PdfTask): Promise<Sharp> {
  return runTask('renderPdfPage', task, PDF_TIMEOUT_MS);
}
