import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { LRUCache } from 'lru-cache';

/** A compiled WebAssembly module. Threads that receive one share its optimized machine code. */
export type PdfiumCode = object;

// Node's type definitions omit this global.
declare const WebAssembly: { compile(bytes: Uint8Array): Promise<PdfiumCode> };

const WASM_PATH = createRequire(import.meta.url).resolve('@hyzyla/pdfium/pdfium.wasm');

/** Releases the code's memory a minute after its last use. */
const compilations = new LRUCache<string, PdfiumCode>({
  max: 1,
  ttl: 60_000,
  ttlAutopurge: true,
  updateAgeOnGet: true,
  fetchMethod: async path => WebAssembly.compile(await readFile(path)),
});

/** Compiling PDFium in each page's thread would take as long as rendering the page. */
export function compilePdfium(): Promise<PdfiumCode> {
  return compilations.forceFetch(WASM_PATH);
}
