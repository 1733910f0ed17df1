// The WebAssembly decoders are synchronous, so their tasks run in worker threads. See workerThread.ts.
import { readFile } from 'node:fs/promises';

export interface Bitmap {
  /** RGBA, 8 bits per channel. */
  pixels: Uint8Array | Uint8ClampedArray;
  width: number;
  height: number;
}

export interface HeicTask {
  sourcePath: string;
}

export interface PdfTask {
  sourcePath: string;
  longestSide: number;
}

/** libheif applies the container's rotation and ignores the EXIF orientation that repeats it. */
export async function decodeHeic({ sourcePath }: HeicTask): Promise<Bitmap> {
  const { default: decode } = await import('heic-decode');
  const { data, width, height } = await decode({ buffer: await readFile(sourcePath) });
  return { pixels: data, width, height };
}

/** Renders the first page. */
export async function renderPdfPage({ sourcePath, longestSide }: PdfTask): Promise<Bitmap> {
  const { PDFiumLibrary } = await import('@hyzyla/pdfium');
  const library = await PDFiumLibrary.init();
  const page = (await library.loadDocument(await readFile(sourcePath))).getPage(0);
  const { originalWidth, originalHeight } = page.getOriginalSize();
  const scale = longestSide / Math.max(originalWidth, originalHeight);
  const { data, width, height } = await page.render({ scale, render: 'bitmap' });
  return { pixels: data, width, height };
}
