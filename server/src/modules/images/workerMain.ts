// The entry point of a worker thread, which runs one task.
import { parentPort, workerData } from 'node:worker_threads';
import type { WorkerTask } from './workerThread.js';

interface WasmMemory {
  buffer: ArrayBuffer;
  grow: (this: WasmMemory, pageCount: number) => number;
}
declare const WebAssembly: { Memory: { prototype: WasmMemory } };

const WASM_PAGE_BYTES = 65_536;

const { moduleUrl, name, input, heapBytes } = workerData as WorkerTask;

// A file decides how much its decoder allocates, and Node's `resourceLimits` exclude WebAssembly.
// A refused growth makes `malloc` return null, which the decoders handle.
let isHeapExhausted = false;
const { grow } = WebAssembly.Memory.prototype;
WebAssembly.Memory.prototype.grow = function (pageCount) {
  isHeapExhausted = true;
  if (this.buffer.byteLength + pageCount * WASM_PAGE_BYTES > heapBytes) throw new RangeError();
  const previousPageCount = grow.call(this, pageCount);
  isHeapExhausted = false;
  return previousPageCount;
};

function assertHeapSufficed(): void {
  if (isHeapExhausted) throw new Error(`${name} ran out of memory with heapBytes=${heapBytes}`);
}

const tasks = (await import(moduleUrl)) as Record<string, (input: unknown) => Promise<object>>;
// PDFium omits an image that it cannot allocate, so a result alone does not prove success.
const result = await tasks[name]!(input).finally(assertHeapSufficed);
const pixels = 'pixels' in result ? result.pixels : undefined;
parentPort!.postMessage(result, ArrayBuffer.isView(pixels) ? [pixels.buffer as ArrayBuffer] : []);
